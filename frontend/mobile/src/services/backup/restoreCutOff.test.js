import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import BlobUtil from 'react-native-blob-util';
import { listFiles } from '@/device/files';
import { photoStore } from '@/device/photoStore';
import { ownerDatabase as db } from '@/repositories/core/database';
import { saveSettings } from '@/services/settings/settingsService';
import { arbitraryOwner, becomeOwner } from '@test/arbitraryOwner';
import { ownerData, restoreFrom, takeBackup } from '@test/backups';
import { sqliteDisk } from '@test/sqliteModule';
import {
  resumeRestore,
  unpackingFolder,
  waitingPhotosFolder,
} from './restoreSettleService';

const STORAGE_CALLS = [
  [AsyncStorage, 'setItem'],
  ...['readFile', 'hash', 'ls', 'mkdir', 'mv', 'unlink'].map(name => [
    BlobUtil.fs,
    name,
  ]),
];

/**
 * Restores, with a fault at the `step`th SQL statement, file call or settings write. If the app `dies` there, all the
 * later ones fail too. Tells whether the restore got as far as the step, and whether it had replaced the tables.
 */
async function restoreWithFault(zip, step, dies) {
  const run = { steps: 0, replacing: false, replaced: false };
  function takeStep() {
    const index = run.steps++;
    if (dies ? index >= step : index === step) {
      throw new Error('Cut off.');
    }
  }
  for (const [library, name] of STORAGE_CALLS) {
    const call = library[name];
    jest.spyOn(library, name).mockImplementation(async (...values) => {
      takeStep();
      return call(...values);
    });
  }
  sqliteDisk.beforeStatement = sql => {
    // After a crash, SQLite's journal does the rolling back.
    if (sql !== 'ROLLBACK') {
      takeStep();
    }
    run.replaced ||= run.replacing && sql === 'COMMIT';
    run.replacing =
      sql === 'DROP TABLE vehicle' || (run.replacing && sql !== 'ROLLBACK');
  };

  const error = await restoreFrom(zip).then(
    () => null,
    failure => failure,
  );
  jest.restoreAllMocks();
  sqliteDisk.beforeStatement = null;
  return {
    reached: run.steps > step,
    replaced: run.replaced,
    message: error?.message,
  };
}

async function givenBackupOver(current, backedUp) {
  await becomeOwner(backedUp);
  const [zip, restored] = [await takeBackup(), await ownerData()];
  await becomeOwner(current);
  return { zip, restored, old: await ownerData() };
}

/** Cuts a restore off, starts the app again, and expects the old data whole or, past the transaction, the new. */
async function expectAllOrNothing({ zip, restored, old }, step, dies) {
  const run = await restoreWithFault(zip, step, dies);
  await resumeRestore();

  expect(await ownerData()).toEqual(run.replaced ? restored : old);
  expect(run.message ?? '').not.toMatch(
    run.replaced ? 'Nothing was changed' : 'restored',
  );
  expect(await listFiles(unpackingFolder())).toEqual([]);
  expect(await listFiles(waitingPhotosFolder())).toEqual([]);
  return run;
}

/** Two owners who each have a photo of their own, and a different one under the same name. */
async function ownersWithPhotos() {
  const [current, backedUp] = fc.sample(arbitraryOwner(), {
    seed: 3,
    numRuns: 2,
    unbiased: true,
  });
  return [
    { ...current, photos: { 'a.jpg': [1], 'b.png': [2] } },
    { ...backedUp, photos: { 'b.png': [3], 'c.jpg': [4] } },
  ];
}

test('an app that dies at each step of a restore in turn never leaves a mixture', async () => {
  const [current, backedUp] = await ownersWithPhotos();
  const setting = await givenBackupOver(current, backedUp);
  const cuts = { before: 0, after: 0 };

  for (let step = 0, reached = true; reached; step++) {
    const run = await expectAllOrNothing(setting, step, true);
    reached = run.reached;
    cuts[run.replaced ? 'after' : 'before']++;
    if (run.replaced) {
      await becomeOwner(current);
    }
  }
  expect(cuts.before).toBeGreaterThan(100);
  expect(cuts.after).toBeGreaterThan(10);
});

test('a database that runs out of room at any size keeps the old data whole', async () => {
  const { zip, restored, old } = await givenBackupOver(
    ...(await ownersWithPhotos()),
  );
  const { page_count: pagesInUse } = await db.first('PRAGMA page_count');

  let room = 0;
  for (let done = false; !done; room++) {
    await db.query(`PRAGMA max_page_count = ${pagesInUse + room}`);
    done = await restoreFrom(zip).catch(({ message }) =>
      expect(message).toMatch(/^Nothing was changed.* storage is full/),
    );
    expect(await ownerData()).toEqual(done ? restored : old);
  }
  expect(room).toBeGreaterThan(15);
});

test('a restore that could not be cleared away undoes nothing that the owner did afterwards', async () => {
  const { zip, restored } = await givenBackupOver(
    ...(await ownersWithPhotos()),
  );
  sqliteDisk.beforeStatement = sql => {
    if (sql.startsWith('DROP TABLE restore_')) {
      throw new Error('database or disk is full');
    }
  };
  await expect(restoreFrom(zip)).rejects.toThrow('Your records are restored');
  await saveSettings({ currency: 'SEK' });
  await photoStore.write('d.jpg', 'BQ==');

  sqliteDisk.beforeStatement = null;
  await resumeRestore();
  expect(await ownerData()).toEqual({
    tables: restored.tables,
    photos: { ...restored.photos, 'd.jpg': 'BQ==' },
    settings: { ...restored.settings, currency: 'SEK' },
  });
});

test('whatever the data, a fault or a crash at any step leaves all of the old or all of the new', async () => {
  const owner = arbitraryOwner();
  await fc.assert(
    fc.asyncProperty(
      owner,
      owner,
      fc.nat(220),
      fc.boolean(),
      async (current, backedUp, step, dies) => {
        const setting = await givenBackupOver(current, backedUp);
        await expectAllOrNothing(setting, step, dies);
      },
    ),
    { seed: 11, numRuns: 40, unbiased: true },
  );
});
