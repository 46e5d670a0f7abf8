import dayjs from 'dayjs';
import { waitEndsAtMs } from '@/models/status/rateLimit';
import { closeAccount } from '@/services/account/accountService';
import { loadWaits } from '@/services/account/rateLimitService';
import { chooseVehicle, removeVehicle } from '@/services/garage/garageService';
import { setAppState } from '@test/appState';
import { linkToCloud, MODEL_3, MODEL_Y, OLD_MODEL_S } from '@test/carCloud';
import { VIN } from '@test/fixtures';
import {
  AndroidImportance,
  AuthorizationStatus,
  notifications,
} from '@test/natives/@notifee/react-native';
import { asyncStorage } from '@test/natives/@react-native-async-storage/async-storage';
import {
  failNext,
  givenCar,
  goToMinute,
  latestReading,
  withFakeClock,
} from '@test/polledCar';
import { runBackgroundCheck } from './backgroundCheckService';
import { pollOnOpening } from './openingService';
import { setStatusNotices } from './statusNoticeService';

withFakeClock();

// The clock starts at 09:00.
const goToHour = hour => goToMinute(Math.round((hour - 9) * 60));

async function givenNotifiedOwner(...profiles) {
  const world = await givenCar(...profiles);
  await setStatusNotices(true);
  return world;
}

function openApp() {
  setAppState('active');
  return pollOnOpening();
}

/** Runs the background check every 20 minutes, and gives the time and title of each notice that it shows. */
async function noticesBetween(fromHour, untilHour, beforeRun = () => {}) {
  setAppState('background');
  const notices = [];
  for (let third = fromHour * 3 + 1; third <= untilHour * 3; third++) {
    goToHour(third / 3);
    await beforeRun();
    const shownBefore = notifications.shown.length;
    await runBackgroundCheck();
    for (const { title } of notifications.shown.slice(shownBefore)) {
      notices.push(`${dayjs().format('HH:mm')} ${title}`);
    }
  }
  return notices;
}

test('there are none until the owner opts in, nor if the system refuses', async () => {
  await givenCar({ ...MODEL_Y, sentry: true });
  notifications.status = AuthorizationStatus.AUTHORIZED;
  expect(await noticesBetween(9, 13)).toEqual([]);

  notifications.status = AuthorizationStatus.DENIED;
  expect(await setStatusNotices(true)).toBe(false);
});

test('a car found awake is announced silently, from state checks alone, and the tap gets a reading', async () => {
  const { cloud, car } = await givenNotifiedOwner(MODEL_Y);
  await openApp();
  cloud.log.length = 0;
  expect(await noticesBetween(9, 12)).toEqual([]);

  car.charge();
  expect(await noticesBetween(12, 13)).toEqual([
    '12:20 Juniper is awake: tap to update',
  ]);
  expect(notifications.shown).toMatchObject([
    {
      body: 'It was last read 3 h ago.',
      data: { topic: 'status', vehicleId: VIN },
      ios: { interruptionLevel: 'passive' },
    },
  ]);
  expect(notifications.channels.get('status').importance).toBe(
    AndroidImportance.LOW,
  );
  expect(cloud.count('state')).toBe(cloud.log.length);

  await openApp();
  expect((await latestReading()).chargingState).toBe('Charging');
  expect(notifications.onShow.size).toBe(0);
});

test('"is awake" is taken back once the car sleeps', async () => {
  const { car } = await givenNotifiedOwner({ ...MODEL_Y, sentry: true });
  await noticesBetween(9, 10);
  expect(notifications.onShow.size).toBe(1);

  car.setState('asleep');
  await noticesBetween(10, 11);
  expect(notifications.onShow.size).toBe(0);
});

test('a deleted car takes its notice along, and leaves its VIN in no stored value', async () => {
  const { cloud } = await givenNotifiedOwner({ ...MODEL_Y, sentry: true });
  const car = { id: VIN, isDemo: false };
  const keysWithVin = () =>
    [...asyncStorage.items].flatMap(([key, text]) =>
      text.includes(VIN) ? key : [],
    );
  await chooseVehicle(car);
  await noticesBetween(9, 10);
  goToHour(11);
  failNext(cloud, 'state', {
    status: 429,
    headers: { 'retry-after': '36000' },
  });
  await runBackgroundCheck();
  expect(keysWithVin().sort()).toEqual(['backOff', 'sentNotices', 'settings']);

  await removeVehicle(car);
  expect(keysWithVin()).toEqual([]);
  expect(notifications.onShow.size).toBe(0);
  expect(waitEndsAtMs(await loadWaits(), { kind: 'list' }, Date.now())).toBe(
    Date.now() + 60_000,
  );
});

test('a car that stays awake is reported once, after 3 hours, with Sentry named', async () => {
  await givenNotifiedOwner({ ...MODEL_Y, sentry: true });
  await openApp();

  expect(await noticesBetween(9, 15)).toEqual([
    '10:00 Juniper is awake: tap to update',
    '12:00 Juniper has been awake for 3 hours',
  ]);
  expect(notifications.shown[1].body).toMatch(/^Sentry was on/);
});

describe('a charge that was read', () => {
  async function givenCharge(startsInS) {
    const { car } = await givenNotifiedOwner({ ...MODEL_Y, socPct: 20 });
    car.charge('slow', startsInS);
    await openApp();
    return car;
  }

  test('explains why the car is awake, and its end is announced once, as an estimate', async () => {
    await givenCharge();

    expect(await noticesBetween(9, 21)).toEqual([
      '13:40 Juniper: the charge should be done',
    ]);
    expect([...notifications.onShow.values()]).toMatchObject([
      { body: 'An estimate: it was due to reach 80% by 13:39.' },
    ]);
  });

  test('is not called done if the car fell asleep too soon', async () => {
    const car = await givenCharge();
    car.setState('asleep');
    expect(await noticesBetween(9, 21)).toEqual([]);
  });

  test('and ends at night is announced in the morning, though the token has expired', async () => {
    goToHour(21);
    await givenCharge();
    expect(await noticesBetween(21, 24 + 12)).toEqual([
      '08:00 Juniper: the charge should be done',
    ]);
  });

  test('is not announced after signing out', async () => {
    await givenCharge();
    await closeAccount();
    expect(await noticesBetween(9, 15)).toEqual([]);
  });
});

test('an early Model S that only shows online in its sleep is not called awake', async () => {
  const { cloud } = await givenNotifiedOwner(OLD_MODEL_S);
  setAppState('background');
  for (const minute of [59, 119, 179, 239]) {
    goToMinute(minute);
    await runBackgroundCheck();
  }
  expect(cloud.count('state')).toBe(4);
  expect(notifications.shown).toEqual([]);
});

test('three restless cars share four notices a day, and none comes at night', async () => {
  await givenNotifiedOwner(
    ...[MODEL_Y, MODEL_3, OLD_MODEL_S].map(profile => ({
      ...profile,
      state: 'online',
      sleepAfterS: 7 * 86_400,
    })),
  );

  for (const day of [1, 2]) {
    const notices = await noticesBetween(day * 24, day * 24 + 24, linkToCloud);
    expect(notices).toHaveLength(4);
    expect(
      notices.filter(notice => notice < '08:00' || notice >= '22:00'),
    ).toEqual([]);
  }
});
