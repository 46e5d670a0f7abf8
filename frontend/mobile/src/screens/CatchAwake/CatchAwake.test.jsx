import { clock } from '@/device/clock';
import { loadGarage } from '@/services/garage/garageService';
import { runBackgroundCheck } from '@/services/status/backgroundCheckService';
import { setAppState } from '@test/appState';
import { givenOwner, givenPaidPlan } from '@test/fixtures';
import { givenLinkedOwner, VINS, withStandIn } from '@test/linkedOwner';
import {
  AuthorizationStatus,
  notifications,
  tapNotification,
} from '@test/natives/@notifee/react-native';
import { button, openApp, restartApp, seeText } from '@test/openApp';

const standIn = withStandIn();

const NOON_MS = new Date(2026, 5, 1, 12).getTime();

beforeEach(() => {
  const leadMs = NOON_MS - Date.now();
  jest.spyOn(clock, 'now').mockImplementation(() => Date.now() + leadMs);
  return standIn.reset({ nowMs: NOON_MS });
});

test('an owner opts in from Settings, and a tap on a notice opens and reads that car', async () => {
  await givenPaidPlan();
  await givenLinkedOwner();
  await givenOwner({ id: VINS.model3, displayName: 'Comet' });
  await standIn.car().sleep();
  const user = await openApp('settings');
  await user.press(await button(/Catch it awake/));
  await user.press(await button('Turn on notifications'));
  await seeText('Silent notifications are on');

  setAppState('background');
  await standIn.car(VINS.model3).goOnline();
  await runBackgroundCheck();
  expect(notifications.shown).toMatchObject([
    { title: 'Comet is awake: tap to update' },
  ]);
  expect(await standIn.kinds()).not.toContain('data');

  tapNotification(notifications.shown[0]);
  setAppState('active');
  await seeText('48%');
  expect((await loadGarage()).vehicle.displayName).toBe('Comet');
  expect(await standIn.kinds()).not.toContain('wake');
});

test('the choice outlasts a restart, and can be undone', async () => {
  await givenOwner();
  await (
    await openApp('catch-awake')
  ).press(await button('Turn on notifications'));
  await seeText('Silent notifications are on');

  await (
    await restartApp('catch-awake')
  ).press(await button('Turn off notifications'));
  await seeText('Silent notifications are off');
});

test('when the system refuses, they stay off and the way to its settings shows', async () => {
  await givenOwner();
  notifications.answer = AuthorizationStatus.DENIED;
  const user = await openApp('catch-awake');
  await user.press(await button('Turn on notifications'));

  await seeText('Notifications are blocked');
  await seeText('Silent notifications are off');
  expect(await button('Open settings')).toBeOnTheScreen();
});
