import { execFileSync } from 'node:child_process';
import { range } from 'd3-array';
import { clock } from '@/device/clock';
import { ownerDatabase } from '@/repositories/core/database';
import { snapshotRepository } from '@/repositories/status/snapshotRepository';
import { saveReading } from '@/services/status/readingService';
import { DAY_MS } from '@/utils/time';
import { NOW_MS } from '@test/carDays';
import {
  aReading,
  givenOwner,
  givenPaidPlan,
  ownerScope as scope,
} from '@test/fixtures';
import {
  loadBatteryHealth,
  loadCapacityTrend,
  saveNewRange,
} from './batteryHealthService';

const daysAgo = (days, changes) =>
  aReading(NOW_MS - Math.round(days * DAY_MS), changes);

beforeEach(async () => {
  jest.spyOn(clock, 'now').mockReturnValue(NOW_MS);
  await givenOwner();
});

const charged = (days, fullRangeKm, changes) =>
  daysAgo(days, {
    rangeKm: 0.72 * fullRangeKm,
    energyAddedKwh: 30,
    rangeAddedKm: 200,
    ...changes,
  });

test('free gets the estimate from all readings but the cold ones, its capacity from large charges, and no trend', async () => {
  for (const reading of [
    ...[300, 290, 280].map(days => charged(days, 500)),
    ...[20, 15, 10].map(days => charged(days, 480)),
    ...[6, 5, 4].map(days => charged(days, 430, { outsideC: -10 })),
    ...[3, 2, 1].map(days =>
      charged(days, 480, { energyAddedKwh: 0.2, rangeAddedKm: 1 }),
    ),
  ]) {
    await saveReading(reading);
  }
  expect(await loadBatteryHealth(scope)).toMatchObject({
    dayCount: 6,
    estimate: {
      capacityKwh: 72,
      fullRangeKm: expect.closeTo(480),
      retention: { firstKm: 500, pct: expect.closeTo(96) },
    },
  });
  expect(await loadCapacityTrend(scope)).toBeNull();

  await givenPaidPlan();
  const { buckets } = await loadCapacityTrend(scope);
  expect([buckets[0], buckets.at(-1)]).toMatchObject([
    { fullRangeKm: 500 },
    { fullRangeKm: expect.closeTo(480) },
  ]);
});

test('one closely watched charge does not outvote the other days', async () => {
  await ownerDatabase.commit(() =>
    snapshotRepository.saveAll([
      ...[9, 7, 5].map(days => daysAgo(days, { batteryCapKwhEst: 75 })),
      ...range(40).map(index => daysAgo(index / 288, { batteryCapKwhEst: 79 })),
    ]),
  );
  expect((await loadBatteryHealth(scope)).estimate.capacityKwh).toBe(75);
});

test.each([
  ['a usual one', {}, 1, 15],
  ['frost', { outsideC: -5 }, 0, 34],
  ['a pack that holds charge back', { shownSocPct: 75 }, 0, 34],
  ['a low battery', { socPct: 10, rangeKm: 50 }, 0, 40],
])(
  'the first reading gives a figure: %s',
  async (_, changes, dayCount, marginKm) => {
    await saveReading(daysAgo(1, { rangeKm: 360, ...changes }));
    expect(await loadBatteryHealth(scope)).toMatchObject({
      dayCount,
      estimate: {
        fullRangeKm: 500,
        uncertaintyKm: expect.closeTo(marginKm, 0),
      },
    });
  },
);

test('ranges are as the car shows them, and switching its display is no ageing', async () => {
  for (const days of [300, 290, 280]) {
    await saveReading(charged(days, 500));
  }
  await saveNewRange(scope, 525);
  for (const days of [3, 2, 1]) {
    await saveReading(charged(days, 500, { shownRangeKm: 0.72 * 400 }));
  }
  expect(await loadBatteryHealth(scope)).toMatchObject({
    newRangeKm: 420,
    estimate: { fullRangeKm: 400, retention: { pct: 100 } },
  });
  expect(await loadBatteryHealth({ ...scope, vehicleId: 'another' })).toEqual({
    dayCount: 0,
    estimate: null,
    newRangeKm: null,
  });
});

// Jest cannot change its own time zone, so the services run in a process of their own.
const COUNT_DAYS = `
  const { aReading, givenOwner, ownerScope } = require('../../../test/fixtures');
  (async () => {
    await givenOwner();
    for (const time of process.argv.slice(1)) {
      await require('../status/readingService').saveReading(aReading(Date.parse(time)));
    }
    process.stdout.write(String((await require('./batteryHealthService').loadBatteryHealth(ownerScope)).dayCount));
  })();`;

test('days are the phone’s own, on both sides of a change of clocks', () => {
  const times = ['03-06T00:10', '03-06T23:50', '03-10T00:10', '03-10T23:50'];
  const output = execFileSync(
    process.execPath,
    [
      '-r',
      '../../../../../tools/register.js',
      '-e',
      COUNT_DAYS,
      ...times.map(time => `2026-${time}`),
    ],
    {
      cwd: __dirname,
      env: { ...process.env, TZ: 'America/Los_Angeles' },
      encoding: 'utf8',
    },
  );
  expect(output).toBe('2');
});
