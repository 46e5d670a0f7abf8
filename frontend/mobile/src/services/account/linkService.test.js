import { schedulePeriodicRefresh } from '@/background/periodicRefresh';
import * as host from '@/device/host';
import { ownerDatabase } from '@/repositories/core/database';
import { pollCar } from '@/services/status/carPollService';
import { loadStoredStatus } from '@/services/status/storedStatusService';
import { wakeConfirmedCar } from '@/services/status/wakeService';
import { setAppState } from '@test/appState';
import { givenOwner, ownerScope, VIN } from '@test/fixtures';
import {
  accountStatus,
  answerSignIn,
  failureOf,
  givenLinkedOwner,
  VINS,
  withStandIn,
} from '@test/linkedOwner';
import { scheduler } from '@test/natives/react-native-background-fetch';
import { signInPage } from '@test/natives/react-native-inappbrowser-reborn';
import { keychain } from '@test/natives/react-native-keychain';
import { loadAccount } from './accountService';
import { listAccountCars, signIn } from './linkService';

const standIn = withStandIn();

const storedReading = async () => (await loadStoredStatus(ownerScope)).reading;

describe('signing in', () => {
  test('asks only to read, with PKCE, and lists every page of cars by VIN', async () => {
    let asked;
    signInPage.answer = url => {
      asked = new URL(url).searchParams;
      return answerSignIn(url);
    };
    await standIn.adjustAccount({ pageSize: 2 });
    expect(await signIn()).toBe(true);

    expect(asked.get('scope')).toBe(
      'openid offline_access vehicle_device_data vehicle_location',
    );
    expect(asked.get('code_challenge_method')).toBe('S256');
    expect(await listAccountCars()).toEqual([
      {
        id: VINS.juniper,
        displayName: 'Juniper',
        model: 'Model Y',
        year: 2024,
      },
      { id: VINS.model3, displayName: 'Comet', model: 'Model 3', year: 2022 },
      {
        id: VINS.oldModelS,
        displayName: 'Model S',
        model: 'Model S',
        year: 2018,
      },
    ]);
  });

  test('does nothing when the owner closes the page', async () => {
    signInPage.answer = async () => null;
    expect(await signIn()).toBe(false);
    expect(await accountStatus()).toBe('signedOut');
  });

  test.each([
    ['a denial', url => answerSignIn(url, { allow: false }), /not allowed/],
    [
      'a foreign state',
      async url => (await answerSignIn(url)).replace('state=', 'state=x'),
      /did not belong/,
    ],
  ])('stops at %s, before any exchange', async (name, answer, message) => {
    signInPage.answer = answer;
    await expect(signIn()).rejects.toThrow(message);
    expect(await standIn.kinds()).not.toContain('token');
    expect(keychain.entries.size).toBe(0);
  });

  test('without the location leaves it out of the data request', async () => {
    signInPage.answer = url => answerSignIn(url, { shareLocation: false });
    await givenLinkedOwner();
    await pollCar(VIN, 'open');
    expect(await standIn.kinds()).toEqual(['state', 'data']);
    expect(await storedReading()).toMatchObject({ socPct: 62, lat: null });
  });

  test('is refused by a release build that has no https addresses', async () => {
    host.localOrigin.mockReturnValue(null);
    expect(await failureOf(signIn())).toBe('notConfigured');
  });
});

describe('a reply of', () => {
  beforeEach(() => givenLinkedOwner());

  test.each([
    [400, undefined, 'badRequest'],
    [401, { error: 'mobile_access_disabled' }, 'mobileAccessOff'],
    [402, '', 'publisherLimit'],
    [403, { error: 'account disabled: EXCEEDED_LIMIT' }, 'publisherLimit'],
    [403, undefined, 'missingScope'],
    [404, undefined, 'carGone'],
    [405, undefined, 'inService'],
    [406, undefined, 'badRequest'],
    [408, undefined, 'carSilent'],
    [412, undefined, 'wrongRegion'],
    [
      421,
      {
        error:
          'user out of region, use base URL: https://elsewhere.invalid, see',
      },
      'wrongRegion',
    ],
    [423, undefined, 'accountLocked'],
    [424, undefined, 'outage'],
    [451, undefined, 'privacyBlocked'],
    [499, '', 'outage'],
    [500, 'plain text', 'outage'],
    [503, '', 'outage'],
    [504, undefined, 'outage'],
    [540, undefined, 'carError'],
    [200, '<html>Hotel Wi-Fi</html>', 'unreadable'],
  ])('%i %j is the fault %s, and is not retried', async (code, body, kind) => {
    await standIn.fail({ kind: 'state', status: code, body });
    expect(await failureOf(pollCar(VIN, 'open'))).toBe(kind);
    expect(await standIn.kinds()).toEqual(['state']);
    expect(await accountStatus()).toBe('linked');
  });

  test('421 moves the account to the region that it names', async () => {
    await standIn.adjustAccount({ region: 'eu' });
    await pollCar(VIN, 'open');
    expect((await standIn.log()).map(row => row.status)).toEqual([
      421, 200, 200,
    ]);
  });

  test('403 that names the location drops it from later requests, until the next sign-in', async () => {
    await standIn.withdrawLocation();
    await pollCar(VIN, 'open');
    expect(await storedReading()).toMatchObject({ socPct: 62, lat: null });
    expect((await loadAccount()).mayLocate).toBe(false);

    await signIn();
    await pollCar(VIN, 'refresh');
    expect((await storedReading()).lat).toBe(39.7047);
  });

  test('403 for another reason leaves the location on', async () => {
    await standIn.fail({ kind: 'data', status: 403, once: true });
    expect(await failureOf(pollCar(VIN, 'open'))).toBe('missingScope');
    await pollCar(VIN, 'refresh');
    expect((await storedReading()).lat).toBe(39.7047);
  });

  test('403 to a wake says that waking is not allowed', async () => {
    await standIn.car().sleep();
    await standIn.fail({ kind: 'wake', status: 403 });
    expect(await failureOf(wakeConfirmedCar(VIN))).toBe('wakeNotAllowed');
  });
});

test('history stays with the VIN when the list changes order and ids', async () => {
  await givenLinkedOwner();
  await pollCar(VIN, 'open');
  const summary = vin =>
    `{"id": 26000000000000101, "vin": "${vin}", "state": null}`;
  await standIn.fail({
    kind: 'list',
    status: 200,
    body: `{"response": [${[VINS.model3, VIN].map(summary)}]}`,
  });

  const [, relisted] = await listAccountCars();
  await givenOwner(relisted);
  expect(
    await ownerDatabase.query('SELECT id, displayName FROM vehicle'),
  ).toEqual([{ id: VIN, displayName: 'Juniper' }]);
  expect(await storedReading()).toMatchObject({ socPct: 62 });
});

test('a background run with the car online makes only the state request', async () => {
  await givenLinkedOwner();
  setAppState('background');
  schedulePeriodicRefresh();
  await scheduler.onEvent('suspended');
  await scheduler.onHeadlessEvent({ taskId: 'closed' });

  expect(await standIn.kinds()).toEqual(['state']);
  expect(scheduler.finished).toEqual(['suspended', 'closed']);
  expect(await loadStoredStatus(ownerScope)).toMatchObject({
    reading: null,
    state: { carState: 'online' },
  });
});
