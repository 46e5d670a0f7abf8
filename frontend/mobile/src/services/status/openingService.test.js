import { stopFollowing } from '@/services/garage/garageService';
import { refresh } from '@/store/slices/liveSlice';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';
import { MODEL_3, MODEL_Y, OLD_MODEL_S } from '@test/carCloud';
import { VIN } from '@test/fixtures';
import {
  failNext,
  givenCar,
  goToMinute,
  latestReading,
  openCockpit,
  pass,
  readMinutes,
  withFakeClock,
} from '@test/polledCar';
import { runBackgroundCheck } from './backgroundCheckService';
import { pollOnOpening } from './openingService';

withFakeClock();

async function openAt(...minutes) {
  for (const minute of minutes) {
    goToMinute(minute);
    await pollOnOpening();
  }
}

describe('opening the app', () => {
  test.each([MODEL_Y, OLD_MODEL_S])(
    'six minutes into a charge reads a $carType that was last read unplugged',
    async profile => {
      const { car } = await givenCar({ ...profile, state: 'online' });
      await openCockpit(profile.vin).dispatch(refresh(profile.vin));
      await pass(0);
      car.charge();

      await openAt(4);
      expect((await latestReading(profile.vin)).chargingState).toBe(
        'Disconnected',
      );
      await openAt(6);
      expect((await latestReading(profile.vin)).chargingState).toBe('Charging');
    },
  );

  test.each([1, 2, 5, 6, 9, 14, 20])(
    'every %i minutes still lets the slowest car fall asleep',
    async everyMin => {
      const { cloud, car } = await givenCar({
        ...MODEL_Y,
        sleepAfterS: 21 * 60,
      });
      for (let minute = 0; minute <= 90; minute += everyMin) {
        await openAt(minute);
      }
      expect(cloud.count('data')).toBe(2);
      expect(car.summary().state).toBe('asleep');
    },
  );

  test('again and again lets a car sleep whose readings fail, too', async () => {
    const { cloud, car } = await givenCar(MODEL_Y);
    failNext(cloud, 'data', { status: 540 }, Infinity);
    for (let minute = 0; minute <= 60; minute += 5) {
      await openAt(minute);
    }
    expect(readMinutes(cloud)).toEqual([0, 5, 15]);
    expect(car.summary().state).toBe('asleep');
  });

  test('reads a car that is awake anyway every five minutes', async () => {
    const { cloud } = await givenCar({ ...MODEL_Y, sentry: true });
    await openAt(0, 3, 6, 9, 12, 18);
    expect(readMinutes(cloud)).toEqual([0, 6, 12, 18]);
  });

  test.each([32, 300])(
    'is quick again for a car that has had time to sleep and is online at minute %i',
    async minute => {
      const { cloud, car } = await givenCar(MODEL_Y);
      await openAt(0, 6);
      goToMinute(minute);
      car.setState('online');
      await openAt(minute, minute + 6, minute + 12);
      expect(readMinutes(cloud)).toEqual([0, 6, minute, minute + 6]);
    },
  );

  test('reads an early Model S at once if a background check also found it online', async () => {
    const { cloud, car } = await givenCar(OLD_MODEL_S);
    car.charge();
    await runBackgroundCheck();
    await openAt(20);
    expect(readMinutes(cloud)).toEqual([20]);
  });

  test('on a paid plan checks every followed car, reads those online, and then polls only the shown one', async () => {
    const { cloud } = await givenCar(
      MODEL_Y,
      { ...MODEL_3, state: 'online' },
      OLD_MODEL_S,
    );
    const kindsFor = ({ vin }) =>
      cloud.log.filter(request => request.vin === vin).map(({ kind }) => kind);
    openCockpit();
    await pass(0);
    await pass(2 * MINUTE_MS);

    expect(kindsFor(MODEL_Y)).toEqual(['state', 'data', 'state', 'state']);
    expect(kindsFor(MODEL_3)).toEqual(['state', 'data']);
    expect(kindsFor(OLD_MODEL_S)).toEqual(['state']);
    expect((await latestReading(MODEL_3.vin)).socPct).toBe(48);
  });

  test('asks nothing about a car that is no longer followed', async () => {
    const { cloud } = await givenCar(MODEL_Y, MODEL_3);
    await stopFollowing({ id: MODEL_3.vin, isDemo: false });
    await openAt(0);
    await runBackgroundCheck();
    expect(cloud.log.map(({ vin }) => vin)).toEqual([VIN, VIN, VIN]);
  });
});

describe('an ageing token', () => {
  const kinds = cloud => cloud.log.map(({ kind }) => kind);

  test('is renewed after the reading, so background checks last 8 hours from the opening', async () => {
    const { cloud } = await givenCar({ ...MODEL_Y, sentry: true });
    await openAt(60, 70);
    expect(kinds(cloud)).toEqual(['state', 'data', 'token', 'state', 'data']);

    cloud.log.length = 0;
    for (const minute of [8 * 60 + 59, 9 * 60 + 20]) {
      goToMinute(minute);
      await runBackgroundCheck();
    }
    expect(kinds(cloud)).toEqual(['state']);
  });

  test('that cannot be renewed serves on, and the owner hears nothing of it', async () => {
    const { cloud } = await givenCar({ ...MODEL_Y, sentry: true });
    failNext(cloud, 'token', { status: 503 });
    jest.advanceTimersByTime(HOUR_MS);
    const { live } = openCockpit();
    await pass(MINUTE_MS);

    expect(kinds(cloud)).toEqual(['state', 'data', 'token', 'state']);
    expect((await live()).notice).toBeNull();
  });
});
