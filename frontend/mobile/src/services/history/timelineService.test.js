import { range, sum } from 'd3-array';
import { clock } from '@/device/clock';
import { addTrip, deleteTrip } from '@/services/ledger/tripService';
import { saveReading } from '@/services/status/readingService';
import { seededRandom } from '@/utils/random';
import { DAY_MS, HOUR_MS } from '@/utils/time';
import { at, givenWatchedDay, NOW_MS, readAt } from '@test/carDays';
import { aReading, givenOwner, ownerScope as scope } from '@test/fixtures';
import { loadHistory, loadOpeningPeriod } from './historyService';

const eventsOf = async (period, stepsBack) =>
  (await loadHistory({ scope, period, stepsBack })).timeline.events;
const outline = async (...choice) =>
  (await eventsOf(...choice))
    .map(
      ({ kind, from, to }) => `${kind} ${from?.pct ?? '?'}-${to?.pct ?? '?'}`,
    )
    .reverse();

beforeEach(async () => {
  jest.spyOn(clock, 'now').mockReturnValue(NOW_MS);
  await givenOwner();
});

test('a watched day is its drives, stays and charge, and History opens on it', async () => {
  expect(await loadOpeningPeriod(scope)).toBe('week');
  await givenWatchedDay();
  expect(await outline('day')).toEqual([
    'drive 80-74',
    'parked 74-70',
    'drive 70-63',
    'charge 63-80',
    'unseen 80-?',
  ]);
  expect(await loadOpeningPeriod(scope)).toBe('day');
});

test('a day with no reading has the gap that it lies in', async () => {
  await readAt(at('12:00', 4), 78);
  await readAt(at('12:00', 1), 60, { odometerKm: 12_080 });
  expect(await outline('day', 2)).toEqual(['unseen 78-60']);
  expect(await outline('day', 0)).toEqual(['unseen 60-?']);
  expect(await outline('day', 5)).toEqual([]);
});

test('the same odometer days apart is one stay, and an unknown one proves nothing', async () => {
  await readAt(at('12:00', 6), 78);
  await readAt(at('12:00', 4), 77);
  await readAt(at('12:00', 2), 75);
  await readAt(NOW_MS, 75, { odometerKm: null });
  expect(await outline('week')).toEqual(['parked 78-75', 'unseen 75-75']);
});

test('a typed trip that explains a gap turns the rest of it into parking, with estimated levels', async () => {
  await readAt(at('08:00', 1), 70);
  await readAt(NOW_MS, 60, { odometerKm: 12_045 });
  await addTrip(scope, {
    startAtMs: at('09:00'),
    endAtMs: at('10:00'),
    distanceKm: 45,
  });
  expect(await outline('week')).toEqual([
    'parked 70-70',
    'drive 70-60',
    'parked 60-60',
  ]);
  expect((await eventsOf('week'))[1]).toMatchObject({
    from: { measured: false },
    to: { measured: false },
  });
});

test('a charge that was read once, half-way, has estimated ends, and the drive before it gains nothing', async () => {
  await readAt(at('18:00'), 42);
  await readAt(NOW_MS, 60, {
    odometerKm: 12_008,
    chargingState: 'Charging',
    chargerKw: 10,
    energyAddedKwh: 15,
    rangeAddedKm: 100,
  });
  expect(await outline('day')).toEqual(['drive 42-40', 'charge 40-60']);
});

test('a deleted trip is not listed, and its time is not called parking', async () => {
  await readAt(at('08:00', 1), 70);
  await readAt(NOW_MS, 60, { odometerKm: 12_045 });
  const [{ trips }] = await eventsOf('week');
  await deleteTrip(scope, trips[0].id);
  expect(await eventsOf('week')).toMatchObject([{ kind: 'unseen', trips: [] }]);
});

test('free cannot step back past its 7 days', async () => {
  for (const daysAgo of [12, 10, 7, 1]) {
    await readAt(at('08:00', daysAgo), 70);
  }
  const dayOf = stepsBack => loadHistory({ scope, period: 'day', stepsBack });
  expect(await dayOf(6)).toMatchObject({ limited: false, hasEarlier: true });
  expect(await dayOf(7)).toMatchObject({
    limited: true,
    hasEarlier: false,
    buckets: [],
  });
  expect(await dayOf(10)).toMatchObject({ buckets: [], timeline: null });
});

test.each(range(8))(
  'however rarely the car is read, no hour and no kilometre is missing (seed %i)',
  async seed => {
    const random = seededRandom(seed);
    let odometerKm = 12_000;
    let atMs = NOW_MS - 6.9 * DAY_MS;
    await saveReading(aReading(atMs));
    while (
      (atMs += Math.round(random.between(1, 9 + 9 * seed) * HOUR_MS)) < NOW_MS
    ) {
      odometerKm += random.pick([0, 0, 12, 90]);
      await readAt(atMs, random.pick([40, 41, 60, 80]), { odometerKm });
    }
    const events = await eventsOf('week');
    const trips = events.flatMap(event => event.trips);
    expect(sum(trips, trip => trip.distanceKm)).toBeCloseTo(
      odometerKm - 12_000,
    );

    let coveredMs = NOW_MS - 6.9 * DAY_MS;
    for (const { startAtMs, endAtMs } of [
      ...events.reverse(),
      { startAtMs: NOW_MS },
    ]) {
      expect(startAtMs - coveredMs).toBeLessThan(HOUR_MS);
      coveredMs = Math.max(coveredMs, endAtMs);
    }
  },
);
