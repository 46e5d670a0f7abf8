import { extent, range } from 'd3-array';
import { pointFrom } from '@/utils/mapFrame';
import { seededRandom } from '@/utils/random';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';
import { fixesAlong, logFixes, placeAt } from '@test/drives/straightRoad';
import { averageMps, isUnderWay, recordOf } from './drive';

const at90 = seconds => fixesAlong(seconds, () => 25);

const during = (fixes, fromS, seconds, change) =>
  fixes.map((fix, atS) =>
    atS >= fromS && atS < fromS + seconds ? change(fix, atS) : fix,
  );

const summed = ({ drives }) =>
  drives
    .filter(isUnderWay)
    .map(recordOf)
    .map(drive => ({
      km: drive.distanceKm.toFixed(1),
      minutes: Math.round((drive.endAtMs - drive.startAtMs) / MINUTE_MS),
      topKmh: Math.round(drive.route.topKmh),
    }));

const shownKmh = ({ readings }) =>
  extent(readings, ({ speedMps }) => speedMps && Math.round(speedMps * 3.6));

describe('4 km at 90 km/h stay just that', () => {
  const road = at90(160);
  const afterSilence = change =>
    during(
      during(road, 60, 30, () => null),
      90,
      1,
      fix => ({ ...fix, ...change }),
    );
  const inTunnel = change =>
    during(road, 60, 40, fix => ({
      ...fix,
      position: placeAt(2000, 21_000),
      ...change,
    }));

  test.each([
    [
      'coarse fixes 21 km off in a tunnel',
      inTunnel({ speedMps: null, accuracyM: 2000 }),
    ],
    [
      'the same with Android’s speed of 0',
      inTunnel({ speedMps: 0, accuracyM: 2000 }),
    ],
    ['the same, claiming to be accurate', inTunnel({ speedMps: 0 })],
    [
      'a coarse 306 km/h after a silence',
      afterSilence({ speedMps: 85, accuracyM: 120 }),
    ],
    ['an accurate 306 km/h after a silence', afterSilence({ speedMps: 85 })],
    [
      'a position 2 km off after a silence',
      afterSilence({ position: placeAt(2250, 2000) }),
    ],
    ...[2, 20].map(count => [
      `${count} fixes from 32 s earlier delivered again`,
      during(road, 80, count, ({ atMs }, atS) => ({
        ...road[atS - 32],
        speedMps: 8,
        atMs,
      })),
    ]),
    [
      'a phone whose clock is an hour off the receiver’s',
      road.map(fix => ({ ...fix, fixedAtMs: fix.fixedAtMs - HOUR_MS })),
    ],
    [
      'one fix dated an hour ahead',
      during(road, 80, 1, fix => ({
        ...fix,
        fixedAtMs: fix.fixedAtMs + HOUR_MS,
      })),
    ],
  ])('through %s', (_, fixes) => {
    const log = logFixes(fixes);
    expect(summed(log)).toEqual([{ km: '4.0', minutes: 3, topKmh: 90 }]);
    expect(shownKmh(log)).toEqual([90, 90]);
  });
});

test('one fix that is too fast, but possible, sets no top speed', () => {
  const fixes = during(at90(60), 30, 1, fix => ({ ...fix, speedMps: 34 }));
  expect(summed(logFixes(fixes))).toMatchObject([{ topKmh: 90 }]);
});

test.each([
  ['the receiver’s too', HOUR_MS],
  ['but not the receiver’s', 0],
])(
  'the duration is right when the phone’s clock goes back, %s',
  (_, backMs) => {
    const fixes = during(at90(3000), 2400, Infinity, fix => ({
      ...fix,
      atMs: fix.atMs - HOUR_MS,
      fixedAtMs: fix.fixedAtMs - backMs,
    }));
    expect(summed(logFixes(fixes))).toEqual([
      { km: '75.0', minutes: 50, topKmh: 90 },
    ]);
  },
);

describe('a spell in another app', () => {
  const away = (fixes, fromS, seconds) =>
    summed(logFixes(during(fixes, fromS, seconds, () => 'away')));

  test('on the way is part of the drive', () => {
    expect(away(at90(1200), 20, 16 * 60)).toEqual([
      { km: '30.0', minutes: 20, topKmh: 90 },
    ]);
  });

  test('in which the clock goes back takes as long as its distance needs', () => {
    const fixes = during(at90(1200), 500, Infinity, fix => ({
      ...fix,
      atMs: fix.atMs - HOUR_MS,
      fixedAtMs: fix.fixedAtMs - HOUR_MS,
    }));
    expect(away(fixes, 20, 16 * 60)).toEqual([
      { km: '30.0', minutes: 20, topKmh: 90 },
    ]);
  });

  test('that the car spent parked parts two drives', () => {
    const fixes = fixesAlong(1500, atS => (atS > 120 && atS < 1380 ? 0 : 10));
    expect(away(fixes, 130, 20 * 60)).toEqual(
      Array(2).fill({ km: '1.2', minutes: 2, topKmh: 36 }),
    );
  });

  test('that the owner spent walking adds nothing', () => {
    const walkingMps = atS => (atS > 140 && atS < 580 ? 1.4 : 0);
    const fixes = fixesAlong(600, atS => (atS < 120 ? 10 : walkingMps(atS)));
    expect(away(fixes, 130, 460)).toEqual([
      { km: '1.2', minutes: 2, topKmh: 36 },
    ]);
  });
});

test('the average holds while the signal is lost', () => {
  const { drives } = logFixes(during(at90(160), 60, Infinity, () => null));
  expect(averageMps(drives[0])).toBeCloseTo(25);
});

test.each([0, null])(
  'at rest with a speed of %s, positions that jitter by 3 m give a steady 0 and no drive',
  speedMps => {
    const { normal } = seededRandom(1);
    const log = logFixes(
      fixesAlong(600, () => 0).map(fix => ({
        ...fix,
        speedMps,
        position: placeAt(normal(0, 3), normal(0, 3)),
      })),
    );
    const settled = log.readings.slice(12);
    expect(new Set(settled.map(reading => reading.speedMps))).toEqual(
      new Set([0]),
    );
    expect(summed(log)).toEqual([]);
  },
);

describe('the route', () => {
  test('of a steady straight road is thinned to its ends and the edges of a gap', () => {
    const { drives } = logFixes(during(at90(160), 60, 40, () => null));
    expect(drives[0].route.map(({ atS, speedKmh }) => [atS, speedKmh])).toEqual(
      [
        [1, null],
        [2, 90],
        [59, 90],
        [101, null],
        [102, 90],
        [160, 90],
      ],
    );
  });

  test('of a long winding road keeps every bend within 300 points', () => {
    const fixes = at90(1800).map((fix, atS) => ({
      ...fix,
      position: pointFrom(fix.position, {
        northM: 0,
        eastM: 150 * Math.sin((Math.PI * atS) / 20),
      }),
    }));
    const [{ route }] = logFixes(fixes).drives;
    expect(route).toHaveLength(300);
    const isKept = apexS => route.some(({ atS }) => Math.abs(atS - apexS) <= 4);
    expect(range(10, 1800, 20).filter(apexS => !isKept(apexS))).toEqual([]);
  });
});
