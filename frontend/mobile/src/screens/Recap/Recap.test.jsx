import { act, screen } from '@testing-library/react-native';
import { ownerDatabase as db } from '@/repositories/core/database';
import { geofenceRepository } from '@/repositories/ledger/geofenceRepository';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import { saveReading } from '@/services/status/readingService';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';
import { placeAt } from '@test/drives/straightRoad';
import { aReading, VIN } from '@test/fixtures';
import {
  closeHud,
  openHud,
  press,
  road,
  switchTo,
  untilClosed,
  withOwnerOnTheRoad,
} from '@test/hudSteps';
import {
  emitFix,
  gps,
} from '@test/natives/@react-native-community/geolocation';
import { display } from '@test/natives/@sayem314/react-native-keep-awake';
import { openApp, untilGone } from '@test/openApp';
import { sqliteDisk } from '@test/sqliteModule';

const QUESTION = 'Keep this drive?';

withOwnerOnTheRoad();

/** With no motion sensor. */
const drive = (kmh, seconds) =>
  act(async () => {
    for (let second = 0; second < seconds; second++) {
      emitFix({ ...placeAt(road.metres), speed: kmh / 3.6, heading: 0 });
      jest.advanceTimersByTime(1000);
      road.metres += kmh / 3.6;
    }
  });

async function lockPhone(minutes, kmh = 0) {
  await switchTo('background');
  jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
  road.metres += (kmh * minutes) / 0.06;
  await switchTo('active');
}

/** The owner's car, `km` from where it was parked. It uses 150 Wh for each. */
const readCar = (km, gear, agoMs = 0) =>
  act(() =>
    saveReading(
      aReading(Date.now() - agoMs, {
        odometerKm: 12_000 + km,
        rangeKm: 341 - km,
        energyAddedKwh: 30,
        rangeAddedKm: 200,
        gear,
      }),
    ),
  );

const trips = () =>
  act(() => db.readConsistently(() => tripRepository.forVehicle(db, VIN)));
const untilAnswered = () => untilGone(() => screen.queryByText('Your drive'));

async function restartAt(path) {
  screen.unmount();
  await openApp(path);
}

describe('on leaving the HUD', () => {
  test.each([
    ['Keep trip', ['30.0']],
    ['Discard', []],
  ])(
    '"%s" applies to the whole drive, with its 16 minutes in another app',
    async (answer, distances) => {
      await openHud();
      await drive(90, 30);
      await lockPhone(16, 106.9);
      await drive(90, 30);
      await closeHud();
      expect(await screen.findByText(/^30.0 km .* Juniper/)).toBeOnTheScreen();
      await press(answer);
      await untilClosed();
      expect((await trips()).map(trip => trip.distanceKm.toFixed(1))).toEqual(
        distances,
      );
      expect([gps.watches.size, display.keptAwake]).toEqual([0, false]);
      expect(screen.queryByText(QUESTION)).toBeNull();
    },
  );

  test('a drive in the owner’s car, last read 23 minutes before, is one trip with energy, cost and route', async () => {
    await db.commit(() => [
      geofenceRepository.save({
        id: 'home',
        name: 'Home',
        ...placeAt(0),
        radiusM: 100,
        type: 'home',
        pricePerKwh: 0.4,
        currency: 'USD',
      }),
    ]);
    await readCar(0, 'P', 23 * MINUTE_MS);
    await openHud();
    await drive(90, 60);
    await readCar(1.5, 'D');
    await drive(90, 40);
    await drive(0, 20);
    await readCar(2.5, 'P');
    await closeHud();
    for (const figure of [
      'Distance, 2.5 km',
      'Time, 2 min',
      'Top speed, 90 km/h',
      /^Peak, 0.00 g/,
      /^Energy, 0.4 kWh/,
      /^Estimated cost, .*0\.15/,
    ]) {
      expect(await screen.findByLabelText(figure)).toBeOnTheScreen();
    }
    await press('Keep trip');
    await untilClosed();
    const listed = await trips();
    expect(listed).toMatchObject([{ distanceKm: expect.closeTo(2.5) }]);

    await restartAt(`trips/${listed[0].id}`);
    expect(await screen.findByLabelText('Top speed, 90 km/h')).toBeVisible();
    expect(screen.getAllByTestId('map-line')).not.toHaveLength(0);
  });

  test('a drive that cannot be stored is reported, and can be stored on another try', async () => {
    await openHud();
    sqliteDisk.beforeStatement = sql => {
      if (/INTO trip\b/.test(sql)) {
        throw new Error('disk is full');
      }
    };
    await drive(90, 40);
    await closeHud();
    await press('Keep trip');
    expect(await screen.findByLabelText('Leave anyway')).toBeOnTheScreen();

    sqliteDisk.beforeStatement = null;
    await press('Keep trip');
    await untilClosed();
    expect(await trips()).toHaveLength(1);
  });

  test.each([-1, 1])(
    'a clock set by %d h on the way leaves one trip of the right duration',
    async hours => {
      await openHud();
      await drive(90, 60);
      jest.setSystemTime(Date.now() + hours * HOUR_MS);
      await drive(90, 60);
      await closeHud();
      await press('Keep trip');
      await untilClosed();
      expect(
        (await trips()).map(trip => [
          trip.distanceKm.toFixed(1),
          trip.endAtMs - trip.startAtMs,
        ]),
      ).toEqual([['3.0', 2 * MINUTE_MS]]);
    },
  );
});

describe('a ride that ends with the phone locked', () => {
  beforeEach(async () => {
    await readCar(0, 'P', HOUR_MS);
    await openHud();
    await drive(90, 40);
    await drive(0, 5);
    await lockPhone(20);
  });

  test('is asked about in the HUD, which makes way when the car moves', async () => {
    await drive(0, 5);
    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
    await drive(30, 3);
    await untilAnswered();
  });

  test('is asked about at each start and return, until it is answered', async () => {
    await restartAt('');
    await press('Close the recap');
    await untilAnswered();
    await lockPhone(1);
    await press('Keep trip');
    await untilAnswered();

    await lockPhone(1);
    expect(await trips()).toHaveLength(1);
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test('is dropped without a question if the odometer has not moved', async () => {
    await readCar(0, 'P');
    await restartAt('');
    expect(
      await screen.findByText('This drive was in another car'),
    ).toBeOnTheScreen();
    expect(await trips()).toEqual([]);
    expect(screen.queryByLabelText('Keep trip')).toBeNull();
    await press('Done');
    await untilAnswered();
  });
});
