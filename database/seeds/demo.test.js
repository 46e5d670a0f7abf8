import { max, min, pairs, range, sum } from 'd3-array';
import { measureParkedDrain } from '@/models/history/parkedDrain';
import { isEstimate } from '@/models/ledger/trips/origin';
import { toMinor } from '@/utils/money';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';
import { generateDemo } from '.';
import { DEMO_CARS } from './cars';

const FIRST_MS = new Date(2026, 0, 5, 0, 20).getTime();
// Steps of 15 days and an hour visit every hour, weekday and season.
const MOMENTS = range(24).map(
  step => FIRST_MS + step * (15 * DAY_MS + HOUR_MS),
);

const isPlaced = ({ geofenceId }) => geofenceId !== null;
const demoAt = (nowMs, currency = 'USD') => generateDemo({ nowMs, currency });

test('the same moment gives the same demo', () => {
  expect(JSON.stringify(demoAt(FIRST_MS))).toBe(
    JSON.stringify(demoAt(FIRST_MS)),
  );
});

test('prices are in the owner’s currency, at a familiar size', () => {
  const { geofences, cars } = demoAt(FIRST_MS, 'JPY');
  const priced = cars.flatMap(car => [
    ...car.chargeSessions.filter(isPlaced),
    ...car.expenses,
  ]);
  expect(new Set(priced.map(({ currency }) => currency))).toEqual(
    new Set(['JPY']),
  );
  expect(geofences[0]).toMatchObject({ type: 'home', pricePerKwh: 23 });
});

describe.each(MOMENTS.map(ms => [new Date(ms).toString().slice(0, 21), ms]))(
  'opened on %s',
  (name, nowMs) => {
    let cars;
    let geofences;
    const lastWeekOf = snapshots =>
      snapshots.filter(({ takenAtMs }) => nowMs - takenAtMs < 7 * DAY_MS);
    beforeAll(() => {
      ({ cars, geofences } = demoAt(nowMs));
    });

    test('each car is doing something else, and only Juniper leaks', () => {
      expect(cars).toMatchObject([
        {
          state: { carState: 'asleep' },
          tireAlerts: [{ kind: 'slowLeak', wheel: 'fl' }],
        },
        {
          state: { carState: 'online' },
          latest: { reading: { chargingState: 'Charging', takenAtMs: nowMs } },
          tireAlerts: [],
        },
        {
          state: { carState: 'online' },
          latest: { reading: { sentryOn: true, takenAtMs: nowMs } },
          tireAlerts: [],
        },
        { state: { carState: 'offline' }, tireAlerts: [] },
      ]);
    });

    test('snapshots and requests are ones that the app could have made', () => {
      cars.forEach(({ snapshots, requests }, index) => {
        const { rarelyRead } = DEMO_CARS[index];
        const times = snapshots.map(({ takenAtMs }) => takenAtMs);
        expect(nowMs - times[0]).toBeGreaterThan(119 * DAY_MS);
        expect(times.at(-1)).toBeGreaterThan(
          nowMs - (rarelyRead ? 5 : 1) * DAY_MS,
        );
        expect(times.at(-1)).toBeLessThanOrEqual(nowMs);
        expect(times.every(Number.isInteger)).toBe(true);
        expect(min(pairs(times, (a, b) => b - a))).toBeGreaterThanOrEqual(
          5 * MINUTE_MS,
        );
        expect(min(snapshots, ({ socPct }) => socPct)).toBeGreaterThan(5);
        expect(max(snapshots, ({ socPct }) => socPct)).toBeLessThanOrEqual(90);

        const beforeReads = pairs(requests).filter(
          ([, { kind }]) => kind !== 'state',
        );
        expect(
          beforeReads.map(([{ result }, { kind }]) => `${result} ${kind}`),
        ).toEqual(lastWeekOf(snapshots).map(() => 'online data'));
      });
    });

    test('drain shows on the cars that are read often, and the last one is read about once a day', () => {
      for (const { snapshots } of cars.slice(0, 3)) {
        expect(
          measureParkedDrain(lastWeekOf(snapshots)).pctPerDay,
        ).toBeGreaterThan(0.3);
      }
      expect(cars[3].snapshots.length).toBeLessThan(120);
    });

    test('trips and charges account for the odometer, the battery and the costs', () => {
      cars.forEach(({ snapshots, trips, chargeSessions }, index) => {
        const gained = field => snapshots.at(-1)[field] - snapshots[0][field];
        expect(sum(trips, trip => trip.distanceKm)).toBeCloseTo(
          gained('odometerKm'),
          1,
        );

        const { ratedKwhPerKm, guardsAwayFromHome, rarelyRead } =
          DEMO_CARS[index];
        const parkedKwh =
          sum(chargeSessions, session => session.kwh) -
          sum(trips, trip => trip.energyKwh) -
          gained('rangeKm') * ratedKwhPerKm;
        // An estimated trip takes in what the car lost while parked in its window.
        expect(parkedKwh / 120).toBeGreaterThan(rarelyRead ? -0.1 : 0.2);
        expect(parkedKwh / 120).toBeLessThan(guardsAwayFromHome ? 2.5 : 0.6);

        const tariffAt = ({ geofenceId }) =>
          geofences.find(({ id }) => id === geofenceId).pricePerKwh;
        const placed = rarelyRead
          ? chargeSessions.filter(isPlaced)
          : chargeSessions;
        expect(placed.map(session => session.costMinor)).toEqual(
          placed.map(session =>
            toMinor(session.kwh * tariffAt(session), 'USD'),
          ),
        );
        expect(
          new Set(chargeSessions.map(session => session.stationName)).size,
        ).toBeGreaterThanOrEqual(rarelyRead ? 1 : 4);
        expect(trips.some(isEstimate)).toBe(Boolean(rarelyRead));
      });
    });
  },
);
