import { Platform } from 'react-native';
import { setAppState } from '@test/appState';
import { MODEL_3, MODEL_Y } from '@test/carCloud';
import {
  scheduler,
  startColdRun,
} from '@test/natives/react-native-background-fetch';
import { givenCar, goToMinute, withFakeClock } from '@test/polledCar';
import { schedulePeriodicRefresh } from './periodicRefresh';

withFakeClock();

beforeEach(() => setAppState('background'));
afterEach(() => jest.restoreAllMocks());

test.each(['android', 'ios'])(
  'on %s, a run that starts the closed app checks the car and does not cancel its own job',
  async system => {
    const { cloud } = await givenCar(MODEL_Y);
    jest.replaceProperty(Platform, 'OS', system);

    await startColdRun('job', schedulePeriodicRefresh);

    expect(cloud.log).toMatchObject([{ kind: 'state' }]);
    expect(scheduler).toMatchObject({ cancelled: [], finished: ['job'] });
  },
);

test('on Android, the job is configured once, when the app first comes to the front', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  schedulePeriodicRefresh();
  expect(scheduler.configurations).toBe(0);

  ['active', 'background', 'active'].forEach(setAppState);
  expect(scheduler.configurations).toBe(1);
});

test('a run checks every followed car, unless it follows another within 15 minutes', async () => {
  const { cloud } = await givenCar(MODEL_Y, MODEL_3);
  schedulePeriodicRefresh();

  const checksSoFar = [];
  for (const minute of [0, 1, 14, 15, 29, -120]) {
    goToMinute(minute);
    await scheduler.onEvent('job');
    checksSoFar.push(cloud.count('state'));
  }
  expect(checksSoFar).toEqual([2, 2, 2, 4, 4, 6]);
  expect(scheduler.finished).toHaveLength(6);
});

test('a run leaves an expired token for the foreground to renew', async () => {
  const { cloud } = await givenCar(MODEL_Y);
  goToMinute(9 * 60);
  schedulePeriodicRefresh();
  await scheduler.onEvent('job');
  expect(cloud.log).toEqual([]);
});
