import fs from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import {
  demoDatabase,
  ownerDatabase as db,
} from '@/repositories/core/database';
import { loadHoldings } from '@/services/backup/backupService';
import { enterDemo } from '@/services/demo/demoService';
import { startLog } from '@/services/log/logService';
import { prepareStorage } from '@/services/storage/startupService';
import { lastSharedPaths, offerFile, takeBackup } from '@test/backups';
import {
  alterFile,
  cutInHalf,
  filesSetAside,
  givenDatabasesOnDisk,
  zeroPage,
} from '@test/databaseFiles';
import { VIN } from '@test/fixtures';
import { asyncStorage } from '@test/natives/@react-native-async-storage/async-storage';
import { button, openApp, restartApp, seeText, untilGone } from '@test/openApp';
import { givenHistory } from '@test/ownerHistory';
import { sqliteDisk } from '@test/sqliteModule';

beforeEach(async () => {
  await givenDatabasesOnDisk();
  await givenHistory();
  await prepareStorage();
});

test.each([
  ['cut in half', cutInHalf, 'Your records are damaged', 1],
  ['of no bytes', () => '', 'Your records are missing', 0],
  ['that has vanished', () => null, 'Your records are missing', 0],
])('a database %s leads to a restore', async (_, change, title, setAside) => {
  offerFile(await takeBackup());
  await alterFile(db, change);
  await openApp();
  await seeText(title);

  const owner = await restartApp();
  await owner.press(await button('Restore a backup'));
  await owner.press(await button('Replace'));

  await seeText('Juniper');
  expect(await loadHoldings()).toMatchObject({ snapshots: 3, expenses: 1 });
  expect(filesSetAside()).toHaveLength(setAside);
});

test('starting afresh keeps the damaged file, and is not asked again', async () => {
  const damaged = await alterFile(db, cutInHalf);
  const owner = await openApp();
  await owner.press(await button('Start afresh'));
  await owner.press(await button('Start'));
  await button('Try demo');

  await restartApp();
  await button('Try demo');
  expect(filesSetAside().map(bytes => bytes.equals(damaged))).toEqual([true]);
});

test('damage in one table leaves the rest usable', async () => {
  const { rootpage } = await db.first(
    "SELECT rootpage FROM sqlite_master WHERE name = 'expense'",
  );
  await alterFile(db, zeroPage(rootpage - 1));
  const owner = await openApp('expenses');
  await owner.press(await button('Use what can be read'));

  await seeText(/records on this phone are damaged/);
  await owner.press(await screen.findByText('Cockpit'));
  await seeText('Juniper');
});

test('a damaged demo is made again', async () => {
  await enterDemo();
  await alterFile(demoDatabase, cutInHalf);
  await openApp();

  expect(await button('Refresh')).toBeOnTheScreen();
  expect(filesSetAside()).toEqual([]);
});

test.each([
  ['settings', /Check your units/],
  ['entitlement', /Restore purchases/],
  ['account', /Sign in to your car account again/],
  ['backOff', /still here\.$/],
])(
  'a cut-off %s value is reset with a notice, and the records stay',
  async (key, advice) => {
    asyncStorage.items.set(key, '{"units":{"dist');
    const owner = await openApp();
    await seeText(advice);
    await owner.press(await button('OK'));

    await untilGone(() => screen.queryByText('A setting was reset'));
    await seeText('Juniper');
    expect(await loadHoldings()).toMatchObject({ snapshots: 3 });
  },
);

test('the owner sees plain words, and can share a log that has the stack and no VIN', async () => {
  startLog();
  sqliteDisk.beforeStatement = sql => {
    if (sql.includes('FROM expense')) {
      throw new TypeError(`SQLITE_BUSY for ${VIN}`);
    }
  };
  await openApp('expenses');
  await seeText('The app ran into a problem. Try again.');

  const owner = await restartApp('log');
  await owner.press(await button('Share the log'));
  const log = await waitFor(() =>
    fs.readFileSync(lastSharedPaths()[0], 'utf8'),
  );
  expect(log).toMatch(/SQLITE_BUSY for \[VIN\]\n +at /);

  await owner.press(await button('Clear the log'));
  await seeText('No problems noted');
});
