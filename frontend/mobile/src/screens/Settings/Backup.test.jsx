import fs from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { shareSheet } from 'react-native-share';
import { clock } from '@/device/clock';
import { ownerDatabase } from '@/repositories/core/database';
import { loadHoldings } from '@/services/backup/backupService';
import { deleteExpense } from '@/services/ledger/expenseService';
import { saveSettings } from '@/services/settings/settingsService';
import { arbitraryOwner, becomeOwner } from '@test/arbitraryOwner';
import {
  lastSharedPaths,
  offerFile,
  restoreFrom,
  takeBackup,
} from '@test/backups';
import { givenOwner, givenPaidPlan, ownerScope } from '@test/fixtures';
import { button, openApp, restartApp, seeText, untilGone } from '@test/openApp';
import { givenExpense, givenHistory } from '@test/ownerHistory';

afterEach(() => {
  clock.now = Date.now;
});

test('acceptance check 10: Backup round trip', async () => {
  const notes = ['Wipers', 'Alignment', 'Cabin filter'];
  clock.now = () => Date.UTC(2026, 2, 15);
  await givenOwner();
  await Promise.all(notes.map(note => givenExpense({ id: note, note })));
  const user = await openApp('backup');
  await user.press(await button('Back up now'));
  await waitFor(() => expect(shareSheet.opened).toHaveLength(1));
  offerFile(fs.readFileSync(lastSharedPaths()[0]));

  await act(() => Promise.all(notes.map(id => deleteExpense(ownerScope, id))));
  await user.press(await button('Restore a backup'));
  expect(await screen.findByLabelText('Expenses, 3 (now 0)')).toBeOnTheScreen();
  await user.press(await button('Replace'));
  await seeText('Backup restored');

  await restartApp('expenses');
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
  for (const owner of fc.sample(arbitraryOwner(), {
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
  ownerDatabase.readConsistently(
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
