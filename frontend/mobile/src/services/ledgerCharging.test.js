import { at, editFirst, sessions, typeSession } from '@test/chargeLog';
import { aReading, givenOwner, ownerScope as scope } from '@test/fixtures';
import { clock } from '@/device/clock';
import { ELSEWHERE } from '@/models/charging/chargingForms';
import { deleteSession } from './chargeLogService';
import { deleteGeofence, loadGeofences, saveGeofence } from './geofenceService';
import { saveReading } from './readingService';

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
    await typeSession({ kwh: 32 });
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
});
