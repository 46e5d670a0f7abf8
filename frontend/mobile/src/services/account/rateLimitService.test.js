import { writeValue } from '@/device/keyValue';
import { waitEndsAtMs } from '@/models/status/rateLimit';
import { runBackgroundCheck } from '@/services/status/backgroundCheckService';
import { pollCar } from '@/services/status/carPollService';
import { wakeConfirmedCar } from '@/services/status/wakeService';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';
import { MODEL_3, MODEL_Y } from '@test/carCloud';
import { VIN } from '@test/fixtures';
import {
  failNext,
  givenCar,
  goToMinute,
  openCockpit,
  pass,
  START_MS,
  withFakeClock,
} from '@test/polledCar';
import { loadWaits } from './rateLimitService';

withFakeClock();

const RATE_LIMITED = { kind: 'rateLimited' };
const TEN_HOURS = { status: 429, headers: { 'retry-after': '36000' } };
const IN_AN_HOUR_MS = START_MS + HOUR_MS;

const stateWaitEndsAtMs = async () =>
  waitEndsAtMs(
    await loadWaits(),
    { kind: 'state', vehicleId: VIN },
    Date.now(),
  );

test.each([
  ['no advice', {}, 60],
  ['a shorter Retry-After', { headers: { 'retry-after': '5' } }, 60],
  ['a Retry-After of 10 hours', TEN_HOURS, 36_000],
  [
    'a Retry-After of a year',
    { headers: { 'retry-after': '31536000' } },
    12 * 3600,
  ],
  [
    'a Retry-After that is no number',
    { headers: { 'retry-after': 'soon' } },
    60,
  ],
  [
    'a date',
    { headers: { 'retry-after': new Date(IN_AN_HOUR_MS).toUTCString() } },
    3600,
  ],
  ['a RateLimit-Reset', { headers: { 'ratelimit-reset': '300' } }, 300],
  [
    'a reset in epoch seconds',
    { headers: { 'ratelimit-reset': String(IN_AN_HOUR_MS / 1000) } },
    3600,
  ],
  [
    'a reset in epoch milliseconds',
    { headers: { 'ratelimit-reset': String(IN_AN_HOUR_MS) } },
    3600,
  ],
  [
    'a reset that has passed',
    { headers: { 'ratelimit-reset': '1700000000' } },
    60,
  ],
  [
    'one quota of two used up',
    {
      headers: {
        'ratelimit-minute-remaining': '0',
        'ratelimit-minute-reset': '90',
        'ratelimit-day-remaining': '150',
        'ratelimit-day-reset': '30000',
      },
    },
    90,
  ],
  ['plain text', { data: 'Retry in 37829 seconds' }, 37_829],
])(
  'a 429 with %s binds Refresh and the background until it ends',
  async (name, advice, seconds) => {
    const { cloud } = await givenCar(MODEL_Y);
    failNext(cloud, 'state', { status: 429, ...advice });
    await expect(pollCar(VIN, 'open')).rejects.toMatchObject(RATE_LIMITED);
    expect(await stateWaitEndsAtMs()).toBe(START_MS + seconds * SECOND_MS);

    for (const afterS of [59, seconds - 1]) {
      jest.setSystemTime(START_MS + afterS * SECOND_MS);
      await runBackgroundCheck();
      await expect(pollCar(VIN, 'refresh')).rejects.toMatchObject(RATE_LIMITED);
    }
    expect([cloud.count('state'), cloud.count('data')]).toEqual([1, 0]);

    jest.setSystemTime(START_MS + seconds * SECOND_MS);
    await pollCar(VIN, 'open');
    expect(cloud.count('state')).toBe(2);
  },
);

test('a long wait stops every call for a minute, and then only that kind of call to that car', async () => {
  const { cloud } = await givenCar(MODEL_Y, { ...MODEL_3, state: 'online' });
  failNext(cloud, 'data', TEN_HOURS);
  await expect(pollCar(VIN, 'refresh')).rejects.toMatchObject(RATE_LIMITED);
  await expect(pollCar(MODEL_3.vin, 'refresh')).rejects.toMatchObject(
    RATE_LIMITED,
  );
  expect(cloud.log).toHaveLength(2);

  goToMinute(1);
  await pollCar(MODEL_3.vin, 'refresh');
  await expect(pollCar(VIN, 'refresh')).rejects.toMatchObject(RATE_LIMITED);
  expect(cloud.log.slice(2)).toMatchObject([
    { kind: 'state', vin: MODEL_3.vin },
    { kind: 'data', vin: MODEL_3.vin },
    { kind: 'state', vin: VIN },
  ]);
});

test.each([
  ['state', 'asleep', 'wait', false],
  ['data', 'online', 'take no readings of this car', true],
  ['wake', 'asleep', 'send this car no wakes', true],
])(
  'after a restart, a long wait on %s calls says what it binds and until when',
  async (kind, state, words, canAsk) => {
    const { cloud } = await givenCar({ ...MODEL_Y, state });
    failNext(cloud, kind, TEN_HOURS);
    await expect(wakeConfirmedCar(VIN)).rejects.toMatchObject(RATE_LIMITED);

    goToMinute(2);
    const { live } = openCockpit();
    await pass(0);
    expect(await live()).toMatchObject({
      notice: {
        message: `The car service asked the app to ${words} until 19:00.`,
      },
      canAsk,
      canWake: false,
    });
  },
);

test('a long wait for new tokens shows only once the old ones have run out', async () => {
  const { cloud } = await givenCar(MODEL_Y);
  failNext(cloud, 'token', TEN_HOURS);
  goToMinute(60);
  const { live } = openCockpit();
  await pass(2 * MINUTE_MS);
  expect((await live()).notice).toBeNull();

  goToMinute(8 * 60);
  await pass(MINUTE_MS);
  expect((await live()).notice.message).toMatch(/wait until 20:00/);
  expect(cloud.count('token')).toBe(1);
});

test('a clock that is set back does not stretch a wait', async () => {
  const { cloud } = await givenCar(MODEL_Y);
  failNext(cloud, 'state', { status: 429 });
  await expect(pollCar(VIN, 'open')).rejects.toMatchObject(RATE_LIMITED);

  goToMinute(-600);
  expect(await stateWaitEndsAtMs()).toBe(Date.now() + MINUTE_MS);
  goToMinute(-599);
  expect(await stateWaitEndsAtMs()).toBeNull();
});

test.each([
  [
    'by the first release, until 2084,',
    { fromMs: START_MS, waitMs: START_MS },
    START_MS + MINUTE_MS,
  ],
  ['as nothing', null, null],
  ['as something else', ['soon', 7, {}], null],
])(
  'a wait stored %s holds for a minute at most',
  async (name, stored, endMs) => {
    await writeValue('backOff', stored);
    expect(await stateWaitEndsAtMs()).toBe(endMs);
  },
);
