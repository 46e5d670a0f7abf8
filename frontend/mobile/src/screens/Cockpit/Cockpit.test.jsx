import { act, screen } from '@testing-library/react-native';
import { clock } from '@/device/clock';
import { saveReading } from '@/services/status/readingService';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';
import { aReading, givenOwner } from '@test/fixtures';
import { answerSignIn, givenLinkedOwner, withStandIn } from '@test/linkedOwner';
import { setHalfFold } from '@test/natives/@logicwind/react-native-fold-detection';
import { setConnected } from '@test/natives/@react-native-community/netinfo';
import { signInPage } from '@test/natives/react-native-inappbrowser-reborn';
import { button, openApp, restartApp, seeLabel, seeText } from '@test/openApp';

const NOW_MS = new Date(2026, 5, 3, 17, 2).getTime();

const standIn = withStandIn();

const setNow = ms => jest.spyOn(clock, 'now').mockReturnValue(ms);

beforeEach(async () => {
  setNow(NOW_MS);
  await standIn.reset({ nowMs: NOW_MS });
});

async function openWithSleepingCar() {
  await givenLinkedOwner();
  await standIn.car().sleep();
  await saveReading(aReading(NOW_MS - 3 * HOUR_MS));
  const owner = await openApp();
  await seeText('Asleep');
  return owner;
}

describe('a sleeping car', () => {
  test('acceptance check 1: Sleeping car', async () => {
    await openWithSleepingCar();
    await seeLabel('Range 341 km');
    await seeText('72%');
    await seeText('3 h ago · as of 14:02');
    await seeText('No wakes from this app today');
    expect(await standIn.kinds()).toEqual(['state']);
  });

  test('acceptance check 2: Wake confirmation', async () => {
    const owner = await openWithSleepingCar();
    await owner.press(await button('Wake car'));
    await seeText('Wake Juniper?');
    await owner.press(await button('Cancel'));
    expect(screen.queryByText('Wake Juniper?')).toBeNull();
    expect(await standIn.kinds()).toEqual(['state']);
  });

  test('is left alone by Refresh', async () => {
    const owner = await openWithSleepingCar();
    await owner.press(await button('Refresh'));
    await seeText('The car is not awake, so it was left alone.');
    expect(await standIn.kinds()).toEqual(['state', 'state']);
  });

  test('is woken once and then read, after a question that outlasts folding the phone', async () => {
    await standIn.car().adjust({ wakeDelayS: 0 });
    const owner = await openWithSleepingCar();
    await owner.press(await button('Wake car'));
    act(() => setHalfFold('tabletop'));
    expect(
      screen.getByTestId('posture-tabletop', { hidden: true }),
    ).toBeTruthy();
    await owner.press(await button('Wake'));

    await seeText('Waking the car…');
    await seeText('62%');
    await seeText('1 wake today, confirmed by you');
    await seeText(
      /^Since .*\d\d:\d\d: driven 6,479 km, charge down from 72% to 62%/,
    );
    expect(await standIn.kinds()).toEqual([
      'state',
      'state',
      'wake',
      'state',
      'data',
    ]);

    await owner.press(screen.getByText('1 wake today, confirmed by you'));
    await seeText('Sent a wake');
  });

  test('that reports offline and was never read says both, and can be woken', async () => {
    await givenLinkedOwner();
    await standIn.car().goOffline();
    await openApp();
    await seeText('No data yet; open the app while the car is awake.');
    await seeText(/A sleeping car often reports offline/);
    expect(await button('Wake car')).toBeEnabled();
  });
});

describe('a car that was last read while driven', () => {
  beforeEach(async () => {
    await givenLinkedOwner();
    await standIn.car().drive();
    await openApp();
    await seeText('Driving');
    await seeText('On the road');
  });

  test('is not called driving once it sleeps', async () => {
    await standIn.car().sleep();
    setNow(NOW_MS + 4 * MINUTE_MS);
    await restartApp();
    await seeText('Driving when last read');
  });

  test('is not called awake an hour later with no network', async () => {
    setConnected(false);
    setNow(NOW_MS + HOUR_MS);
    await restartApp();
    await seeText(/was being driven at the time/);
    await seeLabel('Car state: Online, 1 h ago');
    expect(screen.queryByText('On the road')).toBeNull();
  });
});

describe('a first start', () => {
  test('links a car, reads it once, and shows that reading later with no network', async () => {
    const owner = await openApp();
    await owner.press(await button('Connect car'));
    await owner.press(await screen.findByRole('radio', { name: /Comet/ }));
    await owner.press(screen.getByRole('radio', { name: /Juniper/ }));
    expect(screen.getAllByRole('radio', { checked: true })).toHaveLength(1);
    await owner.press(await button('Continue'));
    await seeText('62%');
    await seeText('Awake now. The app is letting it fall asleep.');

    screen.unmount();
    await standIn.clearLog();
    setConnected(false);
    setNow(NOW_MS + DAY_MS + HOUR_MS / 2);
    await openApp();
    await seeText('62%');
    await seeText(/24 h ago · as of yesterday 17:0\d/);
    await seeText(/This phone has no connection/);
    expect(await button('Refresh')).toBeDisabled();
    expect(await standIn.kinds()).toEqual([]);
  });

  test('says so when access is denied', async () => {
    signInPage.answer = url => answerSignIn(url, { allow: false });
    const owner = await openApp();
    await owner.press(await button('Connect car'));
    await seeText('Access was not allowed, so nothing was connected.');
  });

  test('shows the demo without a request, and offers to clear it once a car is connected', async () => {
    const owner = await openApp();
    await owner.press(await button('Try demo'));
    await owner.press(await button('Juniper'));
    expect(screen.getAllByRole('radio')).toHaveLength(4);
    await owner.press(screen.getByRole('radio', { name: /Atlas/ }));
    await seeText('It stays awake while Sentry is on.');
    expect(await standIn.kinds()).toEqual([]);

    await owner.press(await button('Connect car'));
    await owner.press(await button('Sign in'));
    await owner.press(await button('Continue'));
    await owner.press(await button('Clear demo'));
    await seeText('2024 Model Y · 482913');
    await seeText('62%');
  });
});

describe('a value', () => {
  test('that the newest reply lacks keeps its older time, and one never known is unknown', async () => {
    await givenOwner();
    await saveReading(aReading(NOW_MS - 3 * HOUR_MS, { sentryOn: null }));
    await saveReading(
      aReading(NOW_MS, {
        locked: null,
        sentryOn: null,
        openings: ['driver door', 'trunk'],
      }),
    );
    await openApp();
    await seeLabel('Doors, Locked, as of 14:02');
    await seeLabel('Sentry, Unknown');
    await seeText('Driver door and trunk open');
  });
});

describe('a failure', () => {
  test('of a 408 leaves the stored snapshot, with no error', async () => {
    await givenLinkedOwner();
    await saveReading(aReading(NOW_MS - 3 * HOUR_MS));
    await standIn.fail({ kind: 'data', status: 408 });
    await openApp();
    await seeText(/letting it fall asleep/);
    await seeText('72%');
    expect(screen.queryByText('The car did not answer')).toBeNull();
    expect(await standIn.kinds()).toEqual(['state', 'data']);
  });

  test('of a 429 asking for 10 hours still holds after a restart, and says until when', async () => {
    await givenLinkedOwner();
    await standIn.fail({
      kind: 'state',
      status: 429,
      headers: { 'Retry-After': '36000' },
      once: true,
    });
    await openApp();
    await seeText('Too many requests');

    setNow(NOW_MS + 61 * SECOND_MS);
    await restartApp();
    await seeText(/wait until tomorrow 03:02/);
    expect(await button('Refresh')).toBeDisabled();
    expect(await standIn.kinds()).toEqual(['state']);
  });

  test('of the service shows the offline banner until it answers again', async () => {
    await givenLinkedOwner();
    await standIn.fail({ kind: 'state', status: 503, once: true });
    const owner = await openApp();
    await owner.press(await button('Try again'));
    await seeText('62%');
    expect(screen.queryByText('Offline')).toBeNull();
  });

  test('of a refused refresh asks to reconnect, which resumes the readings', async () => {
    await givenLinkedOwner();
    await standIn.revoke();
    const owner = await openApp();
    await seeText('Reconnect your car account');
    await owner.press(await button('Sign in'));
    await seeText('62%');
  });
});
