import { mergeLatest } from '@/models/status/latestReading';
import { DAY_MS, HOUR_MS } from '@/utils/time';
import { aReading } from '@test/fixtures';
import { describeTodaysDrives } from './driveWords';
import { insightsFrom } from './insights';
import { describePlace, mayBeHome } from './place';
import { describeSleep, timeSeenMs } from './sleep';
import { describeUsualDays, usualPctPerDay } from './usualUse';
import { warningsAbout } from './warnings';

const nowMs = new Date(2026, 5, 3, 17).getTime();
const units = { distance: 'km' };
const latest = changes => mergeLatest(null, aReading(nowMs, changes));

describe('a usual day', () => {
  const midnight = day => new Date(2026, 5, 1 + day).getTime();

  /** One snapshot a day of a car rated at 5 km a percent, charged to 80% before each. */
  function chargedNightly(distances) {
    let odometerKm = 1000;
    return [0, ...distances].map((km, day) =>
      aReading(midnight(day), {
        odometerKm: (odometerKm += km),
        socPct: 80,
        rangeKm: 400,
        energyAddedKwh: day,
      }),
    );
  }

  test.each([
    ['counts the days of rest', [70, 70, 70, 70, 70, 0, 0], 10],
    ['leaves a journey out', [50, 50, 600, 50], 10],
    ['is unknown after two days', [50, 50], null],
    ['is unknown for a car that stood still', [0, 0, 0, 0], null],
    ['is unknown from one snapshot', [], null],
  ])('%s', (_, distances, pct) => {
    expect(usualPctPerDay(chargedNightly(distances))).toEqual(
      pct && expect.closeTo(pct),
    );
  });

  test('is the same whatever the hour of the newest reading', () => {
    const trail = chargedNightly([30, 30, 300, 30, 60]);
    const readAgainAt = hour => [
      ...trail,
      { ...trail.at(-1), takenAtMs: midnight(5) + hour * HOUR_MS },
    ];
    expect([8, 16].map(hour => usualPctPerDay(readAgainAt(hour)))).toEqual([
      7.5, 7.5,
    ]);
  });

  test('takes what the car really used, where that is above its rating', () => {
    const winter = [0, 1, 2, 3].map(day =>
      aReading(midnight(day), {
        odometerKm: 1000 + 50 * day,
        socPct: 80 - 15 * day,
        rangeKm: 400 - 75 * day,
      }),
    );
    expect(usualPctPerDay(winter)).toBeCloseTo(15);
  });

  test.each([
    [60, 10, 'Enough for about 5 usual days'],
    [18, 10, 'May not last a usual day'],
    [90, 1, 'Enough for over two usual weeks'],
    [null, 10, null],
    [60, null, null],
  ])('%s%% at %s%% a day: %s', (socPct, pctPerDay, words) => {
    expect(describeUsualDays(socPct, pctPerDay)).toBe(words);
  });
});

test.each([
  [78, 77, 32, false],
  [78, 77, -5, false],
  [78, 75, 32, false],
  [78, 75, -5, true],
  [78, 75, null, true],
])(
  'levels %d and %d at %s °C blame the cold: %s',
  (shownSocPct, usableSocPct, outsideC, cold) => {
    const reading = latest({ shownSocPct, usableSocPct, outsideC });
    expect(insightsFrom({ reading, units }).map(({ icon }) => icon)).toEqual(
      cold ? ['snowflake'] : [],
    );
  },
);

test.each([
  [{ socPct: 14 }, {}, ['Low charge: 14%']],
  [{ socPct: null, locked: null }, {}, []],
  [{ socPct: 14, chargingState: 'Charging' }, {}, []],
  [{ socPct: 14 }, { estimated: true, socPct: 80 }, []],
  [{ socPct: 14 }, { estimated: true, socPct: 80, mayHaveChanged: true }, []],
  [
    { socPct: 14, chargingState: 'Charging' },
    { socPct: 17, mayHaveChanged: true, doubt: { reason: 'chargeCutShort' } },
    ['Low charge: 14%'],
  ],
  [
    { socPct: 23 },
    { estimated: true, socPct: 19 },
    ['Low charge: probably 19%'],
  ],
  [{ locked: false, openings: ['trunk'] }, {}, ['Trunk open', 'Left unlocked']],
  [{ locked: false, userPresent: true }, {}, []],
])(
  'a reading of %j with the outlook %j warns of %j',
  (changes, outlook, titles) => {
    expect(
      warningsAbout(latest(changes), outlook).map(({ title }) => title),
    ).toEqual(titles);
  },
);

describe('the place', () => {
  const home = { name: 'Home', type: 'home', lat: 50, lng: 8, radiusM: 100 };
  const away = { lat: 50.1, lng: 8 };
  const fastCharging = {
    ...away,
    fastCharger: true,
    chargingState: 'Charging',
  };

  test.each([
    [{ lat: 50, lng: 8 }, true, 'Parked at Home'],
    [away, false, 'Last seen 11 km from Home'],
    [fastCharging, false, 'Last seen at a fast charger'],
    [{ ...away, gear: 'D' }, true, 'On the road'],
  ])('of %j, fresh %s, is "%s"', (changes, fresh, words) => {
    expect(
      describePlace({
        reading: latest(changes),
        geofences: [home],
        fresh,
        units,
      }),
    ).toBe(words);
  });

  test('may be home only where the car is parked and there is no home yet', () => {
    expect(mayBeHome(latest(away), [])).toBe(true);
    expect(mayBeHome(latest(away), [home])).toBe(false);
    expect(mayBeHome(latest(fastCharging), [])).toBe(false);
    expect(mayBeHome(mergeLatest(latest(away), aReading(nowMs)), [])).toBe(
      false,
    );
  });
});

test('today’s drives are counted only where they were seen', () => {
  const seen = {
    source: 'readings',
    startAtMs: nowMs - HOUR_MS,
    distanceKm: 25.5,
    energyKwh: 4.5,
  };
  const overnight = { ...seen, source: 'gap', startAtMs: nowMs - DAY_MS };
  const words = (...trips) =>
    Object.values(describeTodaysDrives(trips, { units, nowMs })).join(': ');
  expect(words(seen, seen)).toBe('Today: 2 drives, 51 km · 9.0 kWh');
  expect(words(seen, { ...seen, energyKwh: null })).toBe(
    'Today: 2 drives, 51 km',
  );
  expect(words(seen, overnight)).toBe(
    'Since yesterday 17:00: About 51 km driven',
  );
});

test('sleep is counted across one missed check, and no more', () => {
  const asleep = { seen: 'asleep', slots: 1 };
  const missed = slots => ({ seen: 'unchecked', slots });
  expect(
    timeSeenMs([asleep, missed(1), asleep, missed(2), asleep], 'asleep'),
  ).toBe(HOUR_MS);
});

test.each([
  [
    { asleep: 66, online: 10, unchecked: 20 },
    'Asleep at least 16 h of the last 24',
  ],
  [{ asleep: 11, online: 1, unchecked: 84 }, 'Found asleep 11 of 12 times'],
  [{ asleep: 1, unchecked: 95 }, 'Sleep'],
])('a day of %j quarter hours is "%s"', (slotsBySeen, words) => {
  expect(
    describeSleep(
      Object.entries(slotsBySeen).map(([seen, slots]) => ({ seen, slots })),
    ),
  ).toBe(words);
});
