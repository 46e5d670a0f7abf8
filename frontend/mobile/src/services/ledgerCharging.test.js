import {
  aReading,
  givenOwner,
  givenPaidPlan,
  ownerScope as scope,
  VIN,
} from '@test/fixtures';
import { clock } from '@/device/clock';
import {
  ELSEWHERE,
  sessionSchema,
  sessionValues,
} from '@/models/charging/chargingForms';
import { comparisonFrom } from '@/models/statement/comparison';
import { chargeSessionRepository } from '@/repositories/chargeSessionRepository';
import { ownerDatabase as db } from '@/repositories/database';
import { DAY_MS, HOUR_MS } from '@/utils/time';
import {
  addSession,
  deleteSession,
  editSession,
  loadSessionPage,
  loadStationRanking,
} from './chargeLogService';
import { saveExpense } from './expenseService';
import { deleteGeofence, loadGeofences, saveGeofence } from './geofenceService';
import { removeVehicle } from './garageService';
import { saveReading } from './readingService';
import { loadStatement, saveComparison } from './statementService';
import { addTrip } from './tripService';

const month = '2026-03';
const at = hour => Date.UTC(2026, 2, 10) + hour * HOUR_MS;
const HERE = { lat: 52.5, lng: 13.4 };
const AWAY = { lat: 53, lng: 13, odometerKm: 12_060 };
const HOME = {
  id: 'home',
  name: 'Home',
  type: 'home',
  ...HERE,
  radiusM: 100,
  pricePerKwh: 0.15,
  currency: 'USD',
};

const read = (hour, chargingState, kwh, rangeKm, others) =>
  saveReading(
    aReading(at(hour), {
      ...HERE,
      chargingState,
      chargerKw: 10,
      energyAddedKwh: kwh,
      rangeAddedKm: kwh / 0.15,
      rangeKm,
      ...others,
    }),
  );

const sessions = () => chargeSessionRepository.forVehicle(db, VIN);

const type = values =>
  addSession(scope, {
    kwh: 20,
    startAtMs: at(1),
    endAtMs: at(2),
    geofenceId: ELSEWHERE,
    cost: null,
    currency: 'USD',
    ...values,
  });

async function editFirst(changes) {
  const [session] = await sessions();
  const shown = sessionSchema.cast(sessionValues(session, 'USD'));
  await editSession(scope, session.id, {
    values: { ...shown, ...changes },
    changes,
  });
}

beforeEach(async () => {
  jest.spyOn(clock, 'now').mockReturnValue(at(100));
  await givenOwner();
});

describe('one session a plug-in', () => {
  test.each([
    [
      'a pause',
      [12],
      [
        ['Charging', 3, 220],
        ['Stopped', 6, 240],
        ['Starting', 6, 240],
        ['Charging', 9, 260],
        ['Complete', 12, 280],
      ],
    ],
    [
      'a counter that outlasts unplugging',
      [18],
      [
        ['Charging', 3, 220],
        ['Disconnected', 18, 255, AWAY],
        ['Disconnected', 18, 254, AWAY],
      ],
    ],
    [
      'a counter that sags',
      [30],
      [
        ['Complete', 30, 400],
        ['Complete', 28.5, 390],
        ['Complete', 29.9, 400],
      ],
    ],
    [
      'a counter that blinks to 0',
      [30],
      [
        ['Complete', 30, 400],
        ['Disconnected', 0, 400],
        ['Disconnected', 30, 400],
      ],
    ],
    [
      'a missing counter',
      [9],
      [
        ['Charging', 3, 220],
        [null, null, null],
        ['Charging', 9, 260],
      ],
    ],
    [
      'a stale counter at the next plug-in',
      [18, 3],
      [
        ['Complete', 18, 400],
        ['Stopped', 18, 340, AWAY],
        ['Charging', 3, 360, AWAY],
      ],
    ],
    [
      'a larger charge elsewhere',
      [6, 12],
      [
        ['Complete', 6, 300],
        ['Charging', 12, 320, AWAY],
      ],
    ],
    [
      'two equal charges',
      [9, 9],
      [
        ['Complete', 9, 400],
        ['Complete', 9, 400, AWAY],
      ],
    ],
    [
      'a charge from before the app',
      [],
      [
        ['Disconnected', 21, 400],
        ['Disconnected', 21, 340, AWAY],
      ],
    ],
    [
      'a plug-in without current',
      [],
      [
        ['Stopped', 0, 300],
        ['Disconnected', 0, 300],
      ],
    ],
  ])('with %s: %j kWh', async (_, energies, readings) => {
    for (const [index, reading] of readings.entries()) {
      await read(index * 3, ...reading);
    }
    expect((await sessions()).map(session => session.kwh)).toEqual(energies);
  });

  test('a watched charge is timed by its power and priced by the car’s position', async () => {
    await saveGeofence(scope, HOME);
    await read(0, 'Disconnected', 7, 200);
    await read(5, 'Charging', 10, 267);
    await read(12, 'Complete', 20, 333);
    expect(await sessions()).toMatchObject([
      {
        source: 'readings',
        startAtMs: at(4),
        endAtMs: at(6),
        siteType: 'home',
        costMinor: 300,
      },
    ]);
  });

  test('an unseen charge is an estimate, placed only where the car was seen plugged in', async () => {
    await saveGeofence(scope, HOME);
    await read(0, 'Stopped', 0, 200);
    await read(12, 'Disconnected', 20, 270, AWAY);
    await read(24, 'Disconnected', 33, 400, { odometerKm: 12_150 });
    expect(await sessions()).toMatchObject([
      { source: 'gap', startAtMs: at(0), endAtMs: at(12), siteType: 'home' },
      {
        source: 'gap',
        kwh: 33,
        siteType: 'unknown',
        lat: null,
        costMinor: null,
      },
    ]);
  });

  test('a charge typed from its receipt is not added again by the next reading', async () => {
    await read(0, 'Disconnected', 7, 200);
    await type({ kwh: 32 });
    await read(5, 'Disconnected', 30, 340, AWAY);
    expect(await sessions()).toMatchObject([{ source: 'manual', kwh: 32 }]);
  });

  test('what the owner edits or deletes in mid-charge stays so', async () => {
    await read(0, 'Charging', 3, 220);
    await editFirst({ cost: 5 });
    await read(1, 'Charging', 6, 240);
    expect(await sessions()).toMatchObject([{ kwh: 6, costMinor: 500 }]);

    await editFirst({ kwh: 7 });
    await read(2, 'Charging', 9, 260);
    expect(await sessions()).toMatchObject([{ kwh: 7, costMinor: 500 }]);

    await deleteSession(scope, (await sessions())[0].id);
    await read(3, 'Complete', 12, 280);
    expect(await sessions()).toEqual([]);
  });
});

describe('pricing', () => {
  beforeEach(() => saveGeofence(scope, HOME));

  test('a cost edited from 3.00 to 4.20 outlasts a tariff change; cleared, it is 3.00 again', async () => {
    await type(HERE);
    await editFirst({ cost: 4.2 });
    await saveGeofence(
      scope,
      { ...HOME, pricePerKwh: 0.5 },
      { priceSessions: true },
    );
    expect(await sessions()).toMatchObject([{ costMinor: 420 }]);

    await editFirst({ cost: null });
    expect(await sessions()).toMatchObject([{ costMinor: 300 }]);
  });

  test.each([
    [52.5003, 'home', 300],
    [52.5008, 'public', 800],
    [52.4992, 'home', 300],
    [52.499, 'unknown', null],
  ])(
    'the nearest centre that holds latitude %d is %s',
    async (lat, siteType, costMinor) => {
      await saveGeofence(scope, {
        ...HOME,
        id: 'street',
        type: 'public',
        lat: 52.501,
        pricePerKwh: 0.4,
      });
      await type({ ...HERE, lat });
      expect(await sessions()).toMatchObject([{ siteType, costMinor }]);
    },
  );

  test.each([
    [6.7, 0.15, 'USD', 101],
    [41.3, 0.2874, 'EUR', 1187],
    [10.5, 31, 'JPY', 326],
    [20, 0, 'USD', 0],
  ])(
    '%d kWh at %d %s is %d minor units',
    async (kwh, pricePerKwh, currency, costMinor) => {
      await saveGeofence(scope, { ...HOME, pricePerKwh, currency });
      await type({ kwh, geofenceId: 'home' });
      expect(await sessions()).toMatchObject([{ costMinor, currency }]);
    },
  );

  test('a session moved out of its place loses that place’s price', async () => {
    await type({ geofenceId: 'home' });
    await editFirst({ geofenceId: ELSEWHERE });
    expect(await sessions()).toMatchObject([
      {
        siteType: 'unknown',
        stationName: null,
        costMinor: null,
        currency: null,
      },
    ]);
  });

  test('sessions follow a place’s new name, and keep their cost when it is deleted', async () => {
    await type(HERE);
    await saveGeofence(scope, { ...HOME, name: 'Old flat' });
    await deleteGeofence(scope, 'home');
    expect(await loadGeofences(scope)).toEqual([]);
    expect(await sessions()).toMatchObject([
      { stationName: 'Old flat', siteType: 'home', costMinor: 300 },
    ]);
  });
});

describe('totals', () => {
  const comparison = {
    gasPricePerL: 1.8,
    compareLPer100km: 7,
    premiumMinor: 480_000,
    currency: 'USD',
  };
  const drive = distanceKm =>
    addTrip(scope, { startAtMs: at(0), endAtMs: at(1), distanceKm });

  test('20 EUR and 200 NOK are two subtotals, and neither is taken from dollar savings', async () => {
    const costs = [
      { currency: 'EUR', minor: 2000 },
      { currency: 'NOK', minor: 20_000 },
    ];
    await type({ cost: 20, currency: 'EUR' });
    await type({ cost: 200, currency: 'NOK' });
    await type({ kwh: 5 });
    await saveComparison(comparison);
    expect(
      (await loadSessionPage({ scope, month }, null)).totals,
    ).toMatchObject({ kwh: 45, costs, unpricedCount: 1, unpricedKwh: 5 });
    expect((await loadStatement({ scope, month })).versus).toMatchObject({
      savingsMinor: 0,
      leftOut: costs,
    });
  });

  test('stations rank by what priced energy cost, and by use', async () => {
    await type({ stationName: 'Mall', cost: 8 });
    await type({ stationName: 'MALL', cost: 1, kwh: 10 });
    await type({ stationName: 'Mall' });
    await type({ stationName: 'Depot', cost: 5 });
    await type({ stationName: 'Oslo', cost: 1, currency: 'NOK', kwh: 30 });
    await type({});
    expect(await loadStationRanking(scope)).toBeNull();

    await givenPaidPlan();
    const { byCost, byUse, unnamedCount } = await loadStationRanking(scope);
    expect(byCost).toMatchObject([
      { name: 'Depot', pricePerKwh: 0.25 },
      { name: 'Mall', pricePerKwh: 0.3 },
      { name: 'Oslo' },
    ]);
    expect(byUse).toMatchObject([
      { name: 'Mall', count: 3, kwh: 50 },
      { name: 'Oslo' },
      { name: 'Depot' },
    ]);
    expect(unnamedCount).toBe(1);
  });

  test('payback averages all recorded time, and only charging expenses count against it', async () => {
    await saveComparison(comparison);
    await drive(1000);
    await type({ cost: 99 });
    await editFirst({ cost: 20 });
    for (const category of ['charging', 'insurance']) {
      await saveExpense(scope, {
        date: '2026-03-31',
        category,
        amountMinor: 1000,
        currency: 'USD',
      });
    }
    expect(await loadStatement({ scope, month })).toMatchObject({
      versus: { savingsMinor: 9600 },
      payback: null,
    });

    clock.now.mockReturnValue(at(0) + (365.25 / 4) * DAY_MS);
    expect(await loadStatement({ scope, month })).toBeNull();
    await givenPaidPlan();
    expect((await loadStatement({ scope, month })).payback).toMatchObject({
      monthlyMinor: 3200,
      months: 150,
    });
  });

  test.each([
    ['USD', 3.5, 14_000],
    ['GBP', 1, 18_184],
  ])(
    '1,000 miles at 25 mpg in %s, with fuel at %d',
    async (currency, gasPrice, gasolineMinor) => {
      const { compareLPer100km, gasPricePerL } = comparisonFrom(
        { gasPrice, economy: 25, premium: null },
        { units: { distance: 'mi' }, currency },
      );
      await saveComparison({ ...comparison, compareLPer100km, gasPricePerL });
      await drive(1609.344);
      expect(await loadStatement({ scope, month })).toMatchObject({
        versus: { gasolineMinor },
        lacksCharging: true,
      });
    },
  );

  test('a removed car leaves no sums behind', async () => {
    await drive(10);
    await type({ cost: 3 });
    await removeVehicle({ id: VIN, isDemo: false });
    expect(await db.query('SELECT * FROM ledger_total')).toEqual([]);
  });
});
