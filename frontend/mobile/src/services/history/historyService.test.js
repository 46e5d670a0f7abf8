import { range, sum } from 'd3-array';
import { clock } from '@/device/clock';
import { ownerDatabase } from '@/repositories/core/database';
import { snapshotRepository } from '@/repositories/status/snapshotRepository';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';
import {
  aReading,
  givenOwner,
  givenPaidPlan,
  ownerScope as scope,
} from '@test/fixtures';
import {
  loadHistory,
  loadParkedDrain,
  loadSnapshotPage,
} from './historyService';

const NOW_MS = new Date(2026, 5, 20, 18).getTime();

const daysAgo = (days, changes) =>
  aReading(NOW_MS - Math.round(days * DAY_MS), changes);
const store = readings =>
  ownerDatabase.commit(() => snapshotRepository.saveAll(readings));
const countIn = ({ buckets }) => sum(buckets, bucket => bucket.count);

beforeEach(async () => {
  jest.spyOn(clock, 'now').mockReturnValue(NOW_MS);
  await givenOwner();
});

describe('charts', () => {
  test('there are none before the first snapshot, whatever other cars have', async () => {
    await store([daysAgo(1, { vehicleId: 'another' })]);
    expect(await loadHistory({ scope, period: 'all' })).toBeNull();
  });

  test('a bucket has the mean and spread of its known values', async () => {
    const atMs = NOW_MS - HOUR_MS;
    await store([
      aReading(atMs, { socPct: 61, cabinC: null }),
      aReading(atMs + 5 * MINUTE_MS, { socPct: null, cabinC: null }),
      aReading(atMs + 10 * MINUTE_MS, { socPct: 70, cabinC: null }),
    ]);
    const { buckets } = await loadHistory({ scope, period: 'week' });
    expect(buckets).toMatchObject([
      {
        atMs: atMs + 5 * MINUTE_MS,
        socPct: 65.5,
        socPctLow: 61,
        socPctHigh: 70,
        cabinC: null,
      },
    ]);
  });

  test('free stops at 7 days, and upgrading shows what was kept', async () => {
    await store([1, 6.9, 7.1, 29, 400].map(days => daysAgo(days)));
    const seen = async period => {
      const history = await loadHistory({ scope, period });
      return [countIn(history), history.limited];
    };
    expect(await seen('week')).toEqual([2, false]);
    expect(await seen('month')).toEqual([2, true]);
    expect(await seen('all')).toEqual([2, true]);

    await givenPaidPlan();
    expect(await seen('month')).toEqual([4, false]);
    expect(await seen('all')).toEqual([5, false]);
  });

  test('ten years come as about 200 buckets that hold every snapshot', async () => {
    await givenPaidPlan();
    await store(range(0, 3650, 2).map(days => daysAgo(days)));
    const history = await loadHistory({ scope, period: 'all' });
    expect(history.buckets.length).toBeLessThanOrEqual(201);
    expect(countIn(history)).toBe(1825);
  });
});

describe('the snapshot list', () => {
  test('pages through each allowed snapshot once, newest first', async () => {
    const shown = range(100).map(index => daysAgo(index / 20));
    await store([...shown, daysAgo(8)]);
    const first = await loadSnapshotPage(scope, null);
    const second = await loadSnapshotPage(scope, first.nextCursor);

    const timesOf = readings => readings.map(({ takenAtMs }) => takenAtMs);
    expect(timesOf([...first.items, ...second.items])).toEqual(timesOf(shown));
    expect(second).toMatchObject({ nextCursor: null, olderLocked: true });
  });
});

test('parked drain on free uses only the last 7 days', async () => {
  await store([daysAgo(20, { rangeKm: 341 }), daysAgo(10, { rangeKm: 311 })]);
  expect(await loadParkedDrain({ scope, days: 30 })).toBeNull();
  await givenPaidPlan();
  expect(await loadParkedDrain({ scope, days: 30 })).toMatchObject({
    kmPerDay: 3,
    sentryOff: { kmPerDay: 3 },
  });
});
