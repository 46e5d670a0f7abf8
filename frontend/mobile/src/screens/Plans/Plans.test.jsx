import { screen } from '@testing-library/react-native';
import { clock } from '@/device/clock';
import { loadHoldings } from '@/services/backup/backupService';
import { sandboxStore } from '@/services/plan/billingService';
import { saveReading } from '@/services/status/readingService';
import { DAY_MS } from '@/utils/time';
import { aReading, givenOwner, givenPaidPlan } from '@test/fixtures';
import { button, openApp, radio, restartApp, seeText } from '@test/openApp';
import { givenHistory } from '@test/ownerHistory';

beforeEach(() => {
  sandboxStore.delayMs = 0;
});

afterEach(() => {
  clock.now = Date.now;
});

test('acceptance check 12: Lifetime purchase', async () => {
  await givenOwner();
  await saveReading(aReading(clock.now()));
  const user = await openApp('tires');
  await seeText('Pressure, 7 days');

  await user.press(await button('Upgrade'));
  await seeText(/is a sandbox/);
  await user.press(await button('Buy lifetime'));
  await seeText('Your plan: Pro, lifetime');
  await user.press(screen.getByLabelText('Back'));
  await seeText('Pressure, 30 days');

  await restartApp('tires');
  await seeText('Pressure, 30 days');
});

test('a cancelled or refused purchase says so, and leaves the plan free', async () => {
  const user = await openApp('plans');
  await user.press(await radio('Cancel'));
  await user.press(await button('Buy monthly'));
  await seeText('Cancelled. Your plan is unchanged.');
  await user.press(await radio('Fail'));
  await user.press(await button('Buy lifetime'));
  await seeText('The store refused. Your plan is unchanged.');
  await user.press(await radio('Succeed'));
  await user.press(await button('Restore purchases'));
  await seeText('There is no running purchase to restore.');
  await seeText('Your plan: Free');
});

test('a trial that has run out deletes nothing, and is not offered again', async () => {
  await givenHistory();
  const before = await loadHoldings();
  const user = await openApp('plans');
  await user.press(await button('Start 7-day trial'));
  await seeText(/^Your plan: Plus trial, until/);

  clock.now = () => Date.now() + 8 * DAY_MS;
  await restartApp('plans');
  await seeText('Your plan: Free');
  expect(await button('Buy yearly')).toBeVisible();
  expect(await loadHoldings()).toEqual(before);
});

test('Restore purchases brings back a forgotten plan', async () => {
  await givenOwner();
  await givenPaidPlan();
  const user = await openApp('settings');
  await user.press(await screen.findByText('Plan and purchase'));
  await user.press(await button(/^Forget my plan/));
  await seeText('Your plan: Free');
  await user.press(screen.getByLabelText('Back'));
  await user.press(await button('Restore purchases'));
  await seeText('Unlocked: Pro, lifetime.');
});
