import { ownerDatabase } from '@/repositories/core/database';
import { carRequestRepository } from '@/repositories/status/carRequestRepository';
import { wakeOnConfirmation } from '@/store/slices/liveSlice';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';
import { setAppState } from '@test/appState';
import { MODEL_Y, OLD_MODEL_S } from '@test/carCloud';
import { ownerScope, VIN } from '@test/fixtures';
import {
  failNext,
  givenCar,
  goToMinute,
  latestReading,
  openCockpit,
  pass,
  START_MS,
  withFakeClock,
} from '@test/polledCar';
import { loadRecentRequests } from './requestRecordService';
import { wakeConfirmedCar } from './wakeService';

withFakeClock();

const ASLEEP = { ...MODEL_Y, state: 'asleep' };
const passSeconds = seconds => pass(seconds * SECOND_MS, 3 * SECOND_MS);
const wakesAndReads = cloud => [cloud.count('wake'), cloud.count('data')];

async function confirmWakeOnCockpit(profile) {
  const { cloud } = await givenCar(profile);
  const { dispatch, live } = openCockpit(profile.vin);
  await pass(0);
  dispatch(wakeOnConfirmation(profile.vin));
  await pass(0);
  return { cloud, live };
}

describe('a confirmed wake', () => {
  test('gets its reading from a car that is online from 25 s to 90 s', async () => {
    const { cloud } = await givenCar({
      ...ASLEEP,
      wakeDelayS: 25,
      sleepAfterS: 65,
    });
    const waking = wakeConfirmedCar(VIN);
    await passSeconds(30);
    expect(await waking).toEqual({ carState: 'online', read: true });
    expect(wakesAndReads(cloud)).toEqual([1, 1]);
    expect((await latestReading()).socPct).toBe(62);
  });

  test('that times out says so, and is neither sent nor waited for again', async () => {
    const { cloud, live } = await confirmWakeOnCockpit({
      ...ASLEEP,
      wakeDelayS: null,
    });
    await passSeconds(120);
    setAppState('background');
    setAppState('active');
    await pass(0);

    expect(await live()).toMatchObject({
      busy: null,
      notice: { title: 'The car did not wake in time' },
    });
    expect(cloud.count('wake')).toBe(1);
  });

  test('is not spent on a car that has woken by itself', async () => {
    const { cloud } = await givenCar(MODEL_Y);
    await wakeConfirmedCar(VIN);
    expect(cloud.log.map(({ kind }) => kind)).toEqual(['state', 'data']);
  });

  test('blames the service when its checks meet 503s to the end', async () => {
    const { cloud, live } = await confirmWakeOnCockpit(ASLEEP);
    failNext(cloud, 'state', { status: 503 }, Infinity);
    await passSeconds(78);
    expect((await live()).notice.message).toMatch(
      /^The car service is not answering/,
    );
  });

  test('outlasts a few 503s', async () => {
    const { cloud, live } = await confirmWakeOnCockpit(ASLEEP);
    failNext(cloud, 'state', { status: 503 }, 6);
    await passSeconds(24);
    expect(await live()).toMatchObject({ busy: null, notice: null });
    expect(wakesAndReads(cloud)).toEqual([1, 1]);
  });

  test('that the service refuses is counted apart', async () => {
    const { cloud } = await givenCar({ ...ASLEEP, wakeDelayS: null });
    for (const status of [403, 503, 429, 408]) {
      failNext(cloud, 'wake', { status });
      const waking = wakeConfirmedCar(VIN).catch(error => error.kind);
      await pass(90 * SECOND_MS, 30 * SECOND_MS);
      await waking;
    }
    const { today } = await loadRecentRequests(ownerScope);
    expect(today).toMatchObject({ wakes: 1, refusedWakes: 3 });
  });
});

describe('the wait for a wake', () => {
  test('goes on after a few seconds in another app, with no request meanwhile', async () => {
    const { cloud, live } = await confirmWakeOnCockpit(ASLEEP);
    const requestCount = cloud.log.length;
    setAppState('background');
    await passSeconds(6);
    expect(cloud.log).toHaveLength(requestCount);

    setAppState('active');
    expect(await live()).toMatchObject({
      busy: 'wake',
      wakeStartedAtMs: START_MS,
    });
    await passSeconds(9);
    expect(await live()).toMatchObject({
      busy: null,
      wakeStartedAtMs: null,
      notice: null,
    });
    expect(wakesAndReads(cloud)).toEqual([1, 1]);
  });

  test('goes on after a restart', async () => {
    const { cloud, car } = await givenCar(ASLEEP);
    car.wake();
    await ownerDatabase.commit(() => [
      carRequestRepository.save({
        vehicleId: VIN,
        atMs: START_MS,
        kind: 'wake',
        cause: 'wake',
        result: 'sent',
      }),
    ]);
    await passSeconds(3);

    const { live } = openCockpit();
    await pass(0);
    expect(await live()).toMatchObject({
      busy: 'wake',
      wakeStartedAtMs: START_MS,
    });
    await passSeconds(12);
    expect(wakesAndReads(cloud)).toEqual([0, 1]);
  });

  test('ends in a reading when the owner returns after minutes, even to an early Model S', async () => {
    const { cloud } = await confirmWakeOnCockpit(OLD_MODEL_S);
    setAppState('background');
    await pass(3 * MINUTE_MS);
    setAppState('active');
    await pass(0);
    expect(wakesAndReads(cloud)).toEqual([1, 1]);
  });

  test('does not blame a car that had time to fall asleep again while the app was suspended', async () => {
    const { cloud, live } = await confirmWakeOnCockpit(ASLEEP);
    setAppState('background');
    goToMinute(60);
    setAppState('active');
    await passSeconds(3);

    expect(await live()).toMatchObject({ busy: null, notice: null });
    expect(
      cloud.log.findLast(({ kind }) => kind === 'state').atMs,
    ).toBeGreaterThan(START_MS + HOUR_MS);
    expect(wakesAndReads(cloud)).toEqual([1, 0]);
  });
});
