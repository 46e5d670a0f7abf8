// What an owner of the first release has must open in every later one.
import fs from 'node:fs';
import path from 'node:path';
import { cachePath } from '@/device/files';
import { ownerDatabase } from '@/repositories/core/database';
import { loadHoldings } from '@/services/backup/backupService';
import { loadStoredStatus } from '@/services/status/storedStatusService';
import { prepareStorage } from '@/services/storage/startupService';
import { ownerData, restoreFrom } from '../backups';
import { ownerScope } from '../fixtures';
import { PHOTO } from '../ownerHistory';
import { sqliteDisk } from '../sqliteModule';

const schema = async () =>
  (
    await ownerDatabase.query(
      'SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY name',
    )
  ).map(({ sql }) => sql.replace(/\s+/g, ' '));

async function openOldDatabase() {
  fs.copyFileSync(path.join(__dirname, 'owner.db'), cachePath('owner.db'));
  sqliteDisk.folder = cachePath('');
  // This drops the database in memory, and opens the one in the folder.
  await ownerDatabase.erase();
  await prepareStorage();
}

test('a version-1 database migrates to the schema of a new one, with its records', async () => {
  const fresh = await schema();
  await openOldDatabase();

  expect(await schema()).toEqual(fresh);
  expect(await loadHoldings()).toMatchObject({
    cars: 1,
    snapshots: 3,
    trips: 1,
    sessions: 1,
    expenses: 1,
  });
  expect((await loadStoredStatus(ownerScope)).reading).toMatchObject({
    rangeKm: 341,
    tirePsi: { rl: 35 },
  });
});

test('a version-1 backup gives the same records as that database, with its photo and settings', async () => {
  await restoreFrom(fs.readFileSync(path.join(__dirname, 'backup.zip')));
  const { tables, photos, settings } = await ownerData();
  await openOldDatabase();

  expect(tables).toEqual((await ownerData()).tables);
  expect(photos).toEqual({ 'scratch.png': PHOTO });
  expect(settings).toMatchObject({
    units: { distance: 'km' },
    hud: { themeId: 'mecha' },
  });
});
