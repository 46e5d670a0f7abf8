import { mergeLatest } from '@/models/status/latestReading';
import { DAY_MS, HOUR_MS } from '@/utils/time';
import { aReading } from '@test/fixtures';
import { describeTodaysDrives } from './driveWords';
import { insightsFrom } from './insights';
import { describePlace, mayBeHome } from './place';
import { timeSeenMs } from './sleep';
import { describeUsualDays, usualPctPerDay } from './usualUse';
import { warningsAbout } from './warnings';

const nowMs = new Date(2026, 5, 3, 17).getTime();
const units = { distance: 'km' };
const latest = changes => mergeLatest(null, aReading(nowMs, changes));

describe('a usual day', () => {
  /** One snapshot a day of a car rated at 5 km a percent, charged to 80% before each. */
  function chargedNightly(distances) {
    let odometerKm = 1000;
    return [0, ...distances].map((km, day) =>
      aReading(day * DAY_MS, {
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

  test('takes what the car really used, where that is above its rating', () => {
    const winter = [0, 1, 2, 3].map(day =>
      aReading(day * DAY_MS, {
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
  const words = (...trips) => describeTodaysDrives(trips, { units, nowMs });
  expect(words(seen, seen)).toBe('2 drives, 51 km · 9.0 kWh');
  expect(words(seen, { ...seen, energyKwh: null })).toBe('2 drives, 51 km');
  expect(words(seen, overnight)).toBe(
    'About 51 km driven since yesterday 17:00',
  );
});

test('sleep is counted across one missed check, and no more', () => {
  const asleep = { seen: 'asleep', slots: 1 };
  const missed = slots => ({ seen: 'unchecked', slots });
  expect(
    timeSeenMs([asleep, missed(1), asleep, missed(2), asleep], 'asleep'),
  ).toBe(HOUR_MS);
});
