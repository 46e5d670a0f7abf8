import { clock } from '@/device/clock';
import {
  at,
  editFirst,
  HOME,
  read,
  sessions,
  typeSession,
} from '@test/chargeLog';
import { givenOwner, ownerScope as scope } from '@test/fixtures';
import { deleteSession } from './chargeLogService';
import { saveGeofence } from './geofenceService';

const AWAY = { lat: 53, lng: 13, odometerKm: 12_060 };
const UNPLACED = { lat: null, lng: null, odometerKm: null };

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
      'a deep sag',
      [12],
      [
        ['Complete', 12, 400],
        ['Complete', 9.5, 383],
      ],
    ],
    [
      'a deep sag before driving off',
      [20],
      [
        ['Complete', 20, 400],
        ['Disconnected', 16, 310, AWAY],
      ],
    ],
    [
      'a sag in a charge too small to rate the car',
      [4],
      [
        ['Complete', 4, 400],
        ['Complete', 2.8, 392],
      ],
    ],
    [
      'a sag after unplugging',
      [30],
      [
        ['Complete', 30, 400],
        ['Disconnected', 30, 400],
        ['Disconnected', 28.7, 391],
      ],
    ],
    [
      'a 0 in mid-charge',
      [12],
      [
        ['Charging', 9, 260],
        ['Charging', 0, 265],
        ['Complete', 12, 280],
      ],
    ],
    [
      'a counter cleared before the last count was seen',
      [30],
      [
        ['Charging', 6, 240],
        ['Disconnected', 0, 400],
        ['Disconnected', 0, 399],
      ],
    ],
    [
      'a second plug-in on the same spot',
      [9, 12],
      [
        ['Complete', 9, 260],
        ['Stopped', 0, 260],
        ['Complete', 12, 340],
      ],
    ],
    [
      'a charger that cuts its power',
      [21],
      [
        ['Disconnected', 7, 260],
        ['NoPower', 21, 400],
      ],
    ],
    [
      'a reply without the odometer',
      [6],
      [
        ['Complete', 6, 400],
        ['Disconnected', 6, 340, UNPLACED],
        ['Disconnected', 6, 340, AWAY],
      ],
    ],
    [
      'a stale counter in the first reading',
      [],
      [
        ['Starting', 21, 400],
        ['Disconnected', 21, 400],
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
      'a counter stuck near 0',
      [18.75],
      [
        ['Charging', 0.02, 250],
        ['Charging', 0.02, 251],
        ['Charging', 0.02, 375],
      ],
    ],
    [
      'a counter stuck at its last value',
      [expect.closeTo(15, 0)],
      [
        ['Disconnected', 21, 200],
        ['Charging', 21, 250],
        ['Complete', 21, 300],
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

  test('a charge first seen without odometer or position is not put where the car last stood', async () => {
    await saveGeofence(scope, HOME);
    await read(0, 'Disconnected', 7, 200);
    await read(2, 'Charging', 6, 180, UNPLACED);
    await read(3, 'Charging', 15, 240, AWAY);
    expect(await sessions()).toMatchObject([
      { kwh: 15, lat: AWAY.lat, siteType: 'unknown' },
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
