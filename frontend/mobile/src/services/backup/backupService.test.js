import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { disk } from 'react-native-blob-util';
import { shareSheet } from 'react-native-share';
import { portableSettings } from '@/models/backup/settings';
import { BACKED_UP_TABLES, tableNamed } from '@/models/storage/tables';
import {
  demoDatabase,
  ownerDatabase as db,
} from '@/repositories/core/database';
import { snapshotRepository } from '@/repositories/status/snapshotRepository';
import {
  closeAccount,
  loadAccount,
  openAccount,
} from '@/services/account/accountService';
import { enterDemo, leaveDemo } from '@/services/demo/demoService';
import { loadGarage } from '@/services/garage/garageService';
import { billing, forgetPlan } from '@/services/plan/billingService';
import { onStoredChange } from '@/services/storage/changeService';
import { arbitraryOwner, becomeOwner } from '@test/arbitraryOwner';
import { ownerData, restoreFrom, takeBackup } from '@test/backups';
import { aReading, givenOwner, givenPaidPlan, rowWrites } from '@test/fixtures';
import { givenExpense, givenHistory, HISTORY_END_MS } from '@test/ownerHistory';
import { backUp } from './backupService';
import { restoreBackup } from './restoreService';

const TABLE_NAMES = BACKED_UP_TABLES.map(({ name }) => name);

const textIn = zip => Buffer.concat(Object.values(unzipSync(zip))).toString();

async function expectRoundTrip() {
  const before = await ownerData();
  const zip = await takeBackup();
  await db.erase();
  await restoreFrom(zip);
  expect(await ownerData()).toEqual(before);
}

test('a backup holds every table and setting, except those left out on purpose', async () => {
  await givenHistory();
  const { tables, settings } = await ownerData();

  // The totals and weekly sums are worked out again from the rows.
  expect([...TABLE_NAMES, 'ledger_total', 'snapshot_week'].sort()).toEqual(
    Object.keys(tables).sort(),
  );
  expect({
    ...portableSettings(settings),
    demoVehicleId: null,
    firstSteps: null,
    statusNotices: false,
  }).toEqual(settings);
  expect(TABLE_NAMES.filter(name => tables[name].length === 0)).toEqual([]);
  await expectRoundTrip();
});

test('restores leave the tables, indexes and triggers as the migrations made them', async () => {
  // SQLite quotes the name of a table that it renames.
  const schema = () =>
    db.query(
      `SELECT name, REPLACE(sql, '"', '') AS sql FROM sqlite_master ORDER BY name`,
    );
  await givenHistory();
  const [migrated, zip] = [await schema(), await takeBackup()];
  await restoreFrom(zip);
  await restoreFrom(zip);

  expect(await schema()).toEqual(migrated);
});

test('any owner’s backup, restored over any other’s data, gives back every row, photo and setting', async () => {
  const owner = arbitraryOwner();
  await fc.assert(
    fc.asyncProperty(owner, owner, async (original, other) => {
      await becomeOwner(original);
      const before = await ownerData();
      const zip = await takeBackup();
      await becomeOwner(other);

      expect(await restoreFrom(zip)).toBe(true);
      expect(await ownerData()).toEqual(before);
    }),
    { seed: 7, numRuns: 40 },
  );
});

test('four cars’ months of records, as the app’s own rules make them, come back unchanged', async () => {
  await givenOwner();
  await enterDemo();
  for (const name of TABLE_NAMES.filter(table => table !== 'vehicle')) {
    const rows = await demoDatabase.query(`SELECT * FROM ${name}`);
    await db.commit(() => rowWrites(tableNamed(name), rows));
  }
  await leaveDemo();

  expect((await ownerData()).tables.snapshot.length).toBeGreaterThan(1000);
  await expectRoundTrip();
});

test('a long history is read in pages, and progress rises to the end', async () => {
  await givenOwner();
  await db.commit(() =>
    snapshotRepository.saveAll(
      Array.from({ length: 1999 }, (_, index) =>
        aReading(HISTORY_END_MS + index),
      ),
    ),
  );
  const reports = [];
  await backUp(report => reports.push(report));

  expect(
    reports
      .filter(({ step }) => step === 'Copying records')
      .map(({ fraction }) => fraction),
  ).toEqual([0, 1 / 2000, 1001 / 2000, 1]);
});

test('tokens, the account and the plan stay out of a backup, and a restore brings none back', async () => {
  await givenOwner();
  await givenPaidPlan();
  await openAccount({
    region: 'na',
    tokens: { accessToken: 'secret-access', refreshToken: 'secret-refresh' },
  });
  const zip = await takeBackup();
  expect(textIn(zip)).not.toMatch(/secret|token|linked|lifetime|tier/i);

  await restoreFrom(zip);
  expect(await loadAccount()).toMatchObject({ status: 'linked' });
  expect(await billing.currentEntitlement()).toMatchObject({ tier: 'pro' });

  await closeAccount();
  await forgetPlan();
  await restoreFrom(zip);
  expect(await loadAccount()).toEqual({ status: 'signedOut' });
  expect(await billing.currentEntitlement()).toMatchObject({ tier: 'free' });
});

test('in the demo, a backup holds the owner’s data alone, and restoring it shows that data', async () => {
  await givenHistory();
  const before = await ownerData();
  await enterDemo();
  const zip = await takeBackup();
  expect(textIn(zip)).not.toContain('DEMO');

  await restoreFrom(zip);
  expect(await ownerData()).toEqual(before);
  expect((await loadGarage()).scope.isDemo).toBe(false);
});

test('a restore says what the backup holds, and changes nothing unless the owner agrees', async () => {
  await givenHistory();
  const zip = await takeBackup();
  await givenExpense();
  const before = await ownerData();
  const decline = jest.fn(() => false);

  expect(await restoreFrom(zip, decline)).toBe(false);
  expect(decline.mock.calls[0][0].holdings).toMatchObject({
    cars: 1,
    snapshots: 3,
    trips: 1,
    sessions: 1,
    expenses: 1,
    photos: 1,
  });
  expect(await ownerData()).toEqual(before);
});

test('a declined restore gives back the room that it took', async () => {
  await givenHistory();
  const size = await db.first('PRAGMA page_count');
  await restoreFrom(await takeBackup(), () => false);
  expect(await db.first('PRAGMA page_count')).toEqual(size);
});

test('backing out of the file picker is no error', async () => {
  expect(await restoreBackup(jest.fn(), jest.fn())).toBe(false);
});

test('a restore announces every table and the settings, also those that it empties', async () => {
  const empty = await takeBackup();
  await givenHistory();
  const announced = [];
  const stop = onStoredChange(names => announced.push(...names));
  await restoreFrom(empty);
  stop();

  expect(announced).toEqual(
    expect.arrayContaining([...TABLE_NAMES, 'settings']),
  );
});

test('a full disk gives no backup and no restore, and says why', async () => {
  await givenHistory();
  const zip = await takeBackup();
  disk.full = true;

  await expect(takeBackup()).rejects.toThrow(
    'No backup was made. This phone’s storage is full',
  );
  expect(shareSheet.opened).toHaveLength(1);
  await expect(restoreFrom(zip)).rejects.toThrow(
    'Nothing was changed. This phone’s storage is full',
  );
});
