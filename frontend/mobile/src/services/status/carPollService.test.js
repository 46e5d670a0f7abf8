import { refresh } from '@/store/slices/liveSlice';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';
import { setAppState } from '@test/appState';
import { MODEL_Y, OLD_MODEL_S } from '@test/carCloud';
import { ownerScope, VIN } from '@test/fixtures';
import {
  failNext,
  givenCar,
  openCockpit,
  pass,
  readMinutes,
  START_MS,
  withFakeClock,
} from '@test/polledCar';
import { pollCar } from './carPollService';
import { loadStoredStatus } from './storedStatusService';

withFakeClock();

describe('with the app open', () => {
  test('an idle car is read once, then left to fall asleep', async () => {
    const { cloud, car } = await givenCar(MODEL_Y);
    openCockpit();
    await pass(HOUR_MS);
    expect(readMinutes(cloud)).toEqual([0]);
    expect(cloud.count('state')).toBe(61);
    expect(car.summary().state).toBe('asleep');
  });

  test('a car that stays awake for nothing is read ever more seldom', async () => {
    const { cloud } = await givenCar({ ...MODEL_Y, sleepAfterS: 86_400 });
    openCockpit();
    await pass(7 * HOUR_MS);
    expect(readMinutes(cloud)).toEqual([0, 25, 75, 175, 295, 415]);
  });

  test.each([
    ['driven', car => car.drive(), 3, [0, 1, 2, 3]],
    ['on a fast charger', car => car.charge('fast'), 10, [0, 5, 10]],
    ['on a slow charger', car => car.charge('slow'), 31, [0, 15, 30]],
  ])('a car that is %s is followed', async (name, use, minutes, expected) => {
    const { cloud, car } = await givenCar({ ...MODEL_Y, socPct: 20 });
    use(car);
    openCockpit();
    await pass(minutes * MINUTE_MS);
    expect(readMinutes(cloud)).toEqual(expected);
  });

  test('an early Model S that shows online for 2 minutes each hour is never read', async () => {
    const { cloud, car } = await givenCar(OLD_MODEL_S);
    openCockpit(OLD_MODEL_S.vin);
    await pass(3 * HOUR_MS + 10 * MINUTE_MS);
    expect(readMinutes(cloud)).toEqual([]);

    car.setState('online');
    await pass(10 * MINUTE_MS);
    expect(readMinutes(cloud)).toEqual([195]);
  });

  test('nor is it read when the app is opened during two of those spells', async () => {
    const { cloud } = await givenCar(OLD_MODEL_S);
    for (const minute of [59, 119]) {
      jest.setSystemTime(START_MS + minute * MINUTE_MS);
      expect(await pollCar(OLD_MODEL_S.vin, 'open')).toEqual({
        carState: 'online',
        read: false,
      });
    }
    expect(cloud.count('data')).toBe(0);
  });

  test('a 408 from an online car starts no retry loop and no wake', async () => {
    const { cloud } = await givenCar({ ...MODEL_Y, sleepAfterS: 86_400 });
    cloud.intercept = ({ kind }, reply) =>
      kind === 'data' ? { status: 408 } : reply;
    openCockpit();
    await pass(HOUR_MS);
    expect(readMinutes(cloud)).toEqual([0, 25]);
    expect(cloud.count('wake')).toBe(0);
  });

  test('a driven car that loses its signal is tried each minute at first, then ever more seldom', async () => {
    const { cloud, car } = await givenCar(MODEL_Y);
    car.drive();
    openCockpit();
    await pass(0);
    failNext(cloud, 'data', { status: 408 }, Infinity);
    await pass(HOUR_MS);
    expect(readMinutes(cloud)).toEqual([0, 1, 2, 3, 4, 5, 14, 52]);
  });

  test('reopening the app again and again reads only once more, but Refresh does', async () => {
    const { cloud } = await givenCar(MODEL_Y);
    for (let time = 0; time < 10; time++) {
      openCockpit();
      await pass(MINUTE_MS);
    }
    expect(readMinutes(cloud)).toEqual([0, 5]);
    await pollCar(VIN, 'refresh');
    expect(readMinutes(cloud)).toEqual([0, 5, 10]);
  });

  test('polling stops in the background and resumes on return', async () => {
    const { cloud } = await givenCar(MODEL_Y);
    openCockpit();
    await pass(0);
    setAppState('background');
    await pass(HOUR_MS);
    expect(cloud.count('state')).toBe(1);
    setAppState('active');
    await pass(0);
    expect(cloud.count('state')).toBe(2);
  });
});

describe('Refresh', () => {
  test('shows a reading under way, and no failure, while the car takes 3 s to answer', async () => {
    const { cloud } = await givenCar(MODEL_Y);
    const { dispatch, live } = openCockpit();
    await pass(0);
    cloud.intercept = ({ kind }, reply) =>
      kind === 'data'
        ? new Promise(resolve => setTimeout(resolve, 3 * SECOND_MS, reply))
        : reply;

    dispatch(refresh(VIN));
    await pass(2 * SECOND_MS, SECOND_MS);
    expect(await live()).toMatchObject({ isReading: true, notice: null });
    expect((await loadStoredStatus(ownerScope)).pace.reason).toBe('unanswered');
    await pass(SECOND_MS, SECOND_MS);
    expect(await live()).toMatchObject({ isReading: false, busy: null });
  });

  test('three times over does not lengthen the wait, so a drive that follows is found', async () => {
    const { cloud, car } = await givenCar(MODEL_Y);
    const { dispatch } = openCockpit();
    await pass(0);
    for (let tap = 0; tap < 3; tap++) {
      await dispatch(refresh(VIN));
    }
    car.drive();
    await pass(27 * MINUTE_MS);
    expect(readMinutes(cloud)).toEqual([0, 0, 0, 0, 25, 26, 27]);
  });
});
