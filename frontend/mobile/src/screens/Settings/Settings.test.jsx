import { screen, waitFor } from '@testing-library/react-native';
import { keychain } from 'react-native-keychain';
import { clock } from '@/device/clock';
import { demoDatabase } from '@/repositories/core/database';
import { openAccount } from '@/services/account/accountService';
import { loadHoldings } from '@/services/backup/backupService';
import { enterDemo } from '@/services/demo/demoService';
import { DAY_MS } from '@/utils/time';
import { setAppState } from '@test/appState';
import { givenOwner, givenPaidPlan, VIN } from '@test/fixtures';
import {
  button,
  openApp,
  radio,
  restartApp,
  seeText,
  untilGone,
} from '@test/openApp';
import { givenHistory } from '@test/ownerHistory';

afterEach(() => {
  clock.now = Date.now;
});

test('units and currency are kept across a restart', async () => {
  await givenOwner();
  const user = await openApp('units');
  for (const unit of ['mi', '°F', 'kPa']) {
    await user.press(await radio(unit));
  }
  await user.press(screen.getByLabelText('Back'));
  await user.press(await screen.findByText('Currency'));
  await user.paste(await screen.findByLabelText('Search currencies'), 'norway');
  await user.press(await radio('NOK, Norwegian Krone'));
  await seeText('Plan and purchase');

  await restartApp('settings');
  await seeText('mi · °F · kPa');
  await seeText('NOK');
});

test('a car is renamed, and another removed with its records', async () => {
  await givenPaidPlan();
  await givenHistory();
  await givenOwner({
    id: VIN.replace('482913', '000001'),
    displayName: 'Comet',
  });
  const user = await openApp('settings');

  await user.press(await screen.findByText('Comet'));
  await user.paste(await screen.findByLabelText('Name'), '  ');
  await user.press(await button('Save car'));
  await seeText('Give the car a name.');
  await user.paste(screen.getByLabelText('Name'), ' Halley ');
  await user.press(await button('Save car'));
  await seeText('Halley');

  await user.press(screen.getByText('Juniper'));
  await user.press(await button('Delete car'));
  await user.press(await button('Delete'));
  await seeText('Halley');
  await untilGone(() => screen.queryByText('Juniper'));
  expect(await loadHoldings()).toMatchObject({
    cars: 1,
    snapshots: 0,
    inspections: 1,
  });
});

test('a second car on the free plan leads to the plans', async () => {
  await givenOwner();
  const user = await openApp('settings');
  await user.press(await screen.findByText('Add a car'));
  await seeText('Your plan: Free');
});

test('signing out asks, then deletes the tokens', async () => {
  await openAccount({
    region: 'na',
    tokens: { accessToken: 'a', refreshToken: 'r' },
  });
  const user = await openApp('settings');
  await user.press(await button('Sign out'));
  expect(keychain.entries.size).toBe(1);
  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await untilGone(() =>
    screen.queryByText('Signed in.', { includeHiddenElements: true }),
  );
  expect(keychain.entries.size).toBe(0);
});

test('the demo shows the true plan, and leaving it brings back the owner’s car', async () => {
  await givenOwner({ displayName: 'Mine' });
  await enterDemo();
  const user = await openApp('settings');
  await seeText('Free');
  await user.press(await button('Leave demo'));
  await seeText('Mine');

  await user.press(screen.getByText('About'));
  await seeText(/not affiliated with or endorsed by Tesla/);
});

test('a demo that grew old in the background is made again on return', async () => {
  const tomorrowMs = Date.now() + DAY_MS;
  await enterDemo();
  await openApp('settings');
  await button('Leave demo');
  setAppState('background');
  clock.now = () => tomorrowMs;
  setAppState('active');
  await waitFor(async () =>
    expect(
      await demoDatabase.query('SELECT DISTINCT checkedAtMs FROM car_state'),
    ).toEqual([{ checkedAtMs: tomorrowMs }]),
  );
});

test('the demo is priced again in a newly chosen currency', async () => {
  await enterDemo();
  const user = await openApp('currency');
  await user.press(await radio(/^AED/));
  await waitFor(async () =>
    expect(
      await demoDatabase.query('SELECT DISTINCT currency FROM expense'),
    ).toEqual([{ currency: 'AED' }]),
  );
});
