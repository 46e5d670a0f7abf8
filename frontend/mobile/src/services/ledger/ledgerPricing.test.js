import { ELSEWHERE } from '@/models/ledger/charging/chargingForms';
import { editFirst, HERE, HOME, sessions, typeSession } from '@test/chargeLog';
import { givenOwner, givenPaidPlan, ownerScope as scope } from '@test/fixtures';
import { loadStationRanking } from './chargeLogService';
import {
  countPriceable,
  deleteGeofence,
  loadGeofences,
  saveGeofence,
} from './geofenceService';

beforeEach(async () => {
  await givenOwner();
  await saveGeofence(scope, HOME);
});

test('a cost edited from 3.00 to 4.20 outlasts a tariff change; cleared, it is 3.00 again', async () => {
  await typeSession(HERE);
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
    await typeSession({ ...HERE, lat });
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
    await typeSession({ kwh, geofenceId: 'home' });
    expect(await sessions()).toMatchObject([{ costMinor, currency }]);
  },
);

test('a session moved out of its place loses that place’s price', async () => {
  await typeSession({ geofenceId: 'home' });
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
  await typeSession(HERE);
  await saveGeofence(scope, { ...HOME, name: 'Old flat' });
  await deleteGeofence(scope, 'home');
  expect(await loadGeofences(scope)).toEqual([]);
  expect(await sessions()).toMatchObject([
    { stationName: 'Old flat', siteType: 'home', costMinor: 300 },
  ]);
});

test('a corrected tariff reprices the sessions that followed the wrong one, and no others', async () => {
  await typeSession({ ...HERE, kwh: 10 });
  await saveGeofence(scope, { ...HOME, pricePerKwh: 45 });
  await typeSession(HERE);
  await typeSession({ ...HERE, cost: 7 });
  const corrected = { ...HOME, pricePerKwh: 0.45 };
  expect(await countPriceable(scope, corrected)).toEqual({
    unpriced: 0,
    atOldTariff: 1,
  });
  await saveGeofence(scope, corrected, { reprice: true });
  expect((await sessions()).map(({ costMinor }) => costMinor)).toEqual([
    150, 900, 700,
  ]);
});

test('a name given to a session inside the home radius is saved as typed, and stays', async () => {
  await typeSession(HERE);
  await editFirst({ geofenceId: ELSEWHERE, stationName: 'Neighbour' });
  await typeSession({ ...HERE, stationName: 'Neighbour' });
  await saveGeofence(scope, HOME, { priceSessions: true });
  const asTyped = {
    stationName: 'Neighbour',
    geofenceId: null,
    costMinor: null,
  };
  expect(await sessions()).toMatchObject([asTyped, asTyped]);
});

test('a station ranks once, whether it was a name before it was a place or was deleted and added again', async () => {
  await givenPaidPlan();
  await typeSession({ stationName: 'depot' });
  await saveGeofence(scope, { ...HOME, id: 'place', name: 'Depot', lat: 10 });
  await typeSession({ geofenceId: 'place' });
  await typeSession(HERE);
  await deleteGeofence(scope, 'home');
  await saveGeofence(scope, { ...HOME, id: 'again', name: 'House' });
  await typeSession(HERE);
  const { byUse } = await loadStationRanking(scope);
  expect(byUse.map(({ name, count }) => `${name} ${count}`).sort()).toEqual([
    'Depot 2',
    'House 2',
  ]);
});
