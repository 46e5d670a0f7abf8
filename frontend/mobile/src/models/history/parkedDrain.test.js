import { range } from 'd3-array';
import { HOUR_MS } from '@/utils/time';
import { aReading } from '@test/fixtures';
import { drainToShow, measureParkedDrain } from './parkedDrain';

const at = (hour, rangeKm, changes) =>
  aReading(hour * HOUR_MS, {
    rangeKm,
    socPct: 80,
    shownSocPct: 80,
    usableSocPct: 80,
    energyAddedKwh: 20,
    ...changes,
  });

test('2 km in 12 hours is 4 km, or 0.8% of 500, a day', () => {
  expect(measureParkedDrain([at(0, 400), at(12, 398)])).toMatchObject({
    kmPerDay: 4,
    pctPerDay: 0.8,
    parkedMs: 12 * HOUR_MS,
    spanCount: 1,
  });
});

test('frequent readings of one stay give the same figure as its two ends', () => {
  const hourly = range(13).map(hour => at(hour, 400 - hour / 6));
  expect(measureParkedDrain(hourly)).toEqual(
    measureParkedDrain([hourly[0], hourly[12]]),
  );
});

test.each([
  ['the car moved', at(12, 380, { odometerKm: 12_015 })],
  ['the odometer is unknown', at(12, 380, { odometerKm: null })],
  ['it is in gear', at(12, 396, { gear: 'D' })],
  ['it is charging', at(12, 399, { chargingState: 'Charging' })],
  ['it draws from the wall', at(12, 400, { chargingState: 'Complete' })],
  ['the charge counter changed', at(12, 399, { energyAddedKwh: 1 })],
  ['its range rose as from a charge', at(12, 440)],
  ['the pack went cold', at(12, 385, { socPct: 77, usableSocPct: 77 })],
  ['its range is unknown', at(12, null)],
  ['the stay was short', at(5, 399)],
])('gives no figure when %s', (name, after) => {
  expect(measureParkedDrain([at(0, 400), after])).toBeNull();
});

test('leaves out the drive between two stays, and a short stop', () => {
  const drain = measureParkedDrain([
    at(0, 400),
    at(12, 399),
    at(13, 370, { odometerKm: 12_025 }),
    at(14, 366, { odometerKm: 12_025 }),
    at(15, 340, { odometerKm: 12_050 }),
    at(27, 338, { odometerKm: 12_050 }),
  ]);
  expect(drain).toMatchObject({ kmPerDay: 3, spanCount: 2 });
});

test('tells stays with sentry from those without', () => {
  const guarding = { odometerKm: 12_030, sentryOn: true };
  const drain = measureParkedDrain([
    at(0, 400),
    at(12, 399),
    at(13, 360, guarding),
    at(21, 348, guarding),
  ]);
  expect([drain.sentryOff.kmPerDay, drain.sentryOn.kmPerDay]).toEqual([2, 36]);
});

test('does not call a stay sentry-free that began before the car was locked', () => {
  const drain = measureParkedDrain([
    at(0, 400, { locked: false }),
    at(12, 382),
  ]);
  expect(drain).toMatchObject({ kmPerDay: 36, sentryOff: null });
});

test('a car that found a little range again lost nothing', () => {
  expect(measureParkedDrain([at(0, 400), at(12, 402)]).kmPerDay).toBe(0);
});

test('what the climate used is not drain', () => {
  const level = socPct => ({
    socPct,
    shownSocPct: socPct,
    usableSocPct: socPct,
  });
  const drain = measureParkedDrain([
    at(0, 275, level(55)),
    at(24, 265, level(53)),
    at(24.5, 255, { ...level(51), climateOn: true }),
  ]);
  expect(drain.pctPerDay).toBeCloseTo(2);
});

test('gives the loss in the range that the car shows', () => {
  expect(
    measureParkedDrain([
      at(0, 400, { shownRangeKm: 320 }),
      at(24, 395, { shownRangeKm: 316 }),
    ]),
  ).toMatchObject({ kmPerDay: 4, pctPerDay: 1 });
});

describe('the one figure to show', () => {
  const guarding = { odometerKm: 12_030, sentryOn: true };
  const resting = [at(0, 400), at(12, 399)];
  const guarded = [at(13, 360, guarding), at(21, 348, guarding)];
  const armedOnLeaving = [
    at(13, 360, { ...guarding, locked: false, sentryOn: false }),
    guarded[1],
  ];
  const noSentryFitted = resting.map(one => ({ ...one, sentryOn: null }));

  test.each([
    ['with Sentry on', [...resting, ...guarded], true, 'Sentry drain', 36],
    ['with Sentry off', [...resting, ...guarded], false, 'Parked drain', 2],
    ['measured only with Sentry', guarded, false, 'Sentry drain', 36],
    ['armed after the first reading', armedOnLeaving, true, 'Sentry drain', 36],
    ['of a car without Sentry', noSentryFitted, null, 'Parked drain', 2],
  ])('%s', (name, snapshots, sentryOn, label, kmPerDay) => {
    expect(drainToShow(measureParkedDrain(snapshots), sentryOn)).toMatchObject({
      label,
      kmPerDay,
    });
  });
});
