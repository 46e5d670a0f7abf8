import fs from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setAppState } from '@test/appState';
import { arbitraryOwner, becomeOwner } from '@test/arbitraryOwner';
import {
  lastSharedPaths,
  offerFile,
  restoreFrom,
  takeBackup,
} from '@test/backups';
import {
  aReading,
  givenOwner,
  givenPaidPlan,
  ownerScope,
  VIN,
} from '@test/fixtures';
import { button, openApp, seeText, untilGone } from '@test/openApp';
import { givenExpense, givenHistory } from '@test/ownerHistory';
import { act, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { keychain } from 'react-native-keychain';
import { shareSheet } from 'react-native-share';
import { clock } from '@/device/clock';
import { demoDatabase, ownerDatabase } from '@/repositories/database';
import { openAccount } from '@/services/accountService';
import { loadHoldings } from '@/services/backupService';
import { sandboxStore } from '@/services/billingService';
import { enterDemo } from '@/services/demoService';
import { deleteExpense } from '@/services/expenseService';
import { saveReading } from '@/services/readingService';
import { saveSettings } from '@/services/settingsService';
import { DAY_MS } from '@/utils/time';

const radio = name => screen.findByRole('radio', { name });

function restartAt(path) {
  screen.unmount();
  return openApp(path);
}

beforeEach(() => {
  sandboxStore.delayMs = 0;
});

afterEach(() => {
  clock.now = Date.now;
});

describe('plans', () => {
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

    await restartAt('tires');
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
    await restartAt('plans');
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
});

describe('settings', () => {
  test('units and currency are kept across a restart', async () => {
    await givenOwner();
    const user = await openApp('units');
    for (const unit of ['mi', '°F', 'kPa']) {
      await user.press(await radio(unit));
    }
    await user.press(screen.getByLabelText('Back'));
    await user.press(await screen.findByText('Currency'));
    await user.paste(
      await screen.findByLabelText('Search currencies'),
      'norway',
    );
    await user.press(await radio('NOK, Norwegian Krone'));
    await seeText('Plan and purchase');

    await restartAt('settings');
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
    await user.press(
      screen.getAllByRole('button', { name: 'Sign out' }).at(-1),
    );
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
});

describe('the owner’s data', () => {
  test('acceptance check 10: Backup round trip', async () => {
    const notes = ['Wipers', 'Alignment', 'Cabin filter'];
    clock.now = () => Date.UTC(2026, 2, 15);
    await givenOwner();
    await Promise.all(notes.map(note => givenExpense({ id: note, note })));
    const user = await openApp('backup');
    await user.press(await button('Back up now'));
    await waitFor(() => expect(shareSheet.opened).toHaveLength(1));
    offerFile(fs.readFileSync(lastSharedPaths()[0]));

    await act(() =>
      Promise.all(notes.map(id => deleteExpense(ownerScope, id))),
    );
    await user.press(await button('Restore a backup'));
    expect(
      await screen.findByLabelText('Expenses, 3 (now 0)'),
    ).toBeOnTheScreen();
    await user.press(await button('Replace'));
    await seeText('Backup restored');

    await restartAt('expenses');
    for (const note of notes) {
      await seeText(new RegExp(note));
    }
  });

  test('a wrong file is refused, and a declined or abandoned restore changes nothing', async () => {
    const empty = await takeBackup();
    await givenHistory();
    const user = await openApp('backup');
    offerFile('not a zip');
    await user.press(await button('Restore a backup'));
    await seeText(/^Nothing was changed\. This file is not a zip/);

    offerFile(empty);
    await user.press(await button('Restore a backup'));
    await user.press(await button('Cancel'));
    await user.press(
      await screen.findByRole('button', {
        name: 'Restore a backup',
        disabled: false,
      }),
    );
    await screen.findByText(/holds your settings and no records/);
    screen.unmount();

    await takeBackup();
    expect(await loadHoldings()).toMatchObject({ cars: 1, snapshots: 3 });
  });

  test('a restore that was cut off after its records is finished at the next start', async () => {
    await givenOwner();
    const zip = await takeBackup();
    await saveSettings({ currency: 'SEK' });
    const { setItem } = AsyncStorage;
    const writing = jest
      .spyOn(AsyncStorage, 'setItem')
      .mockImplementationOnce(setItem)
      .mockRejectedValue(new Error('Cut off.'));
    await expect(restoreFrom(zip)).rejects.toThrow('Restart the app to finish');
    writing.mockRestore();

    await openApp('settings');
    await seeText('USD');
  });

  test('Cockpit opens on any rows that a restore accepts', async () => {
    for (const owner of fc.sample(await arbitraryOwner(), {
      seed: 1,
      numRuns: 4,
      unbiased: true,
    })) {
      await becomeOwner(owner);
      await givenPaidPlan();
      await givenOwner();
      await restoreFrom(await takeBackup());
      await openApp('cockpit');
      expect(await button('Refresh')).toBeOnTheScreen();
      screen.unmount();
    }
  });

  test('an export shows its progress, then opens the share sheet', async () => {
    await givenHistory();
    const user = await openApp('export');
    await screen.findByLabelText('Snapshots, 3');
    let finishSaving;
    ownerDatabase.exclusive(
      () => new Promise(resolve => (finishSaving = resolve)),
    );

    await user.press(await button('Export CSV'));
    await screen.findByText('Exporting');
    finishSaving();
    await untilGone(() => screen.queryByText('Exporting'));
    expect(lastSharedPaths()).toContainEqual(
      expect.stringMatching(/snapshots\.csv$/),
    );
  });
});
