import { ownerDatabase } from '@/repositories/core/database';
import { DAY_MS } from '@/utils/time';
import { MODEL_Y } from '@test/carCloud';
import { ownerScope, VIN } from '@test/fixtures';
import { givenCar, goToMinute, START_MS, withFakeClock } from '@test/polledCar';
import { runBackgroundCheck } from './backgroundCheckService';
import { pollCar } from './carPollService';
import { pollOnOpening } from './openingService';
import { loadRecentRequests, loadRequestPage } from './requestRecordService';

withFakeClock();

const recorded = async () =>
  (await loadRequestPage({ scope: ownerScope, withChecks: true }, null)).items;

async function openOnDays(days) {
  for (const day of days) {
    jest.setSystemTime(START_MS + day * DAY_MS);
    await pollOnOpening();
  }
}

const daysOnRecord = async () =>
  (await ownerDatabase.query('SELECT atMs FROM car_request ORDER BY atMs')).map(
    ({ atMs }) => (atMs - START_MS) / DAY_MS,
  );

test('the record holds each request with its cause and result, newest first', async () => {
  const { cloud, car } = await givenCar(MODEL_Y);
  await pollCar(VIN, 'refresh');
  goToMinute(60);
  car.setState('asleep');
  await runBackgroundCheck();
  goToMinute(75);
  cloud.intercept = () => ({ status: 503 });
  await runBackgroundCheck();

  expect(
    (await recorded()).map(({ kind, cause, result }) => [kind, cause, result]),
  ).toEqual([
    ['state', 'background', 'outage'],
    ['state', 'background', 'asleep'],
    ['data', 'refresh', 'read'],
    ['state', 'refresh', 'online'],
  ]);
  const { today, lastDay } = await loadRecentRequests(ownerScope);
  expect(today).toMatchObject({ checks: 3, readings: 1, wakes: 0 });
  expect(lastDay.runs.map(({ seen, slots }) => [seen, slots])).toEqual([
    ['unchecked', 90],
    ['online', 1],
    ['unchecked', 3],
    ['asleep', 1],
    ['unchecked', 1],
  ]);
});

test('the record keeps the last ten days of use', async () => {
  await givenCar({ ...MODEL_Y, state: 'asleep' });
  await openOnDays([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
  expect(await daysOnRecord()).toEqual([2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
  expect(await recorded()).toHaveLength(7);
});

test('a clock that is set forward erases none of the week, and its own day goes in turn', async () => {
  await givenCar({ ...MODEL_Y, state: 'asleep' });
  await openOnDays([0, 1, 2, 3, 4, 5, 6, 400]);
  expect(await daysOnRecord()).toEqual([0, 1, 2, 3, 4, 5, 6, 400]);

  await openOnDays([7, 8, 9, 10, 11, 12, 13, 14, 15, 16]);
  expect(await daysOnRecord()).not.toContain(400);
});
