import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { ownerDatabase as db } from '@/repositories/core/database';
import { saveReading } from '@/services/status/readingService';
import { prepareStorage } from '@/services/storage/startupService';
import { givenDatabasesOnDisk } from '@test/databaseFiles';
import { givenOwner } from '@test/fixtures';
import { teslaFiTable } from '@test/imports/exportFiles';
import { everyRow, importFiles, offerFiles } from '@test/imports/importing';
import { loggedReadings } from '@test/imports/loggedDays';
import { sampleReadings } from '@test/imports/sampleHour';
import { sqliteDisk } from '@test/sqliteModule';
import { draftImport, pickImportFiles } from './fileReadService';

const logOf = readings => ({ 'TeslaFi.csv': teslaFiTable(readings) });

describe('all or nothing', () => {
  /** Imports with a fault at each step in turn, until one gets through. Gives how many were stopped. */
  async function failAtEachStep(importWith) {
    await givenOwner();
    await saveReading(sampleReadings()[40]);
    const stored = await everyRow();
    for (let failAt = 0; ; failAt++) {
      let step = 0;
      const error = await importWith(() => {
        if (step++ === failAt) {
          throw new Error('database or disk is full');
        }
      }).then(
        () => null,
        failure => failure,
      );
      if (!error) {
        return failAt;
      }
      expect(error.message).toContain('is full');
      expect(await everyRow()).toEqual(stored);
    }
  }

  test('when cancelled at any step', async () => {
    expect(
      await failAtEachStep(takeStep =>
        importFiles(logOf(sampleReadings()), {}, takeStep),
      ),
    ).toBeGreaterThan(5);
  });

  test('when any write fails', async () => {
    expect(
      await failAtEachStep(takeStep => {
        sqliteDisk.beforeStatement = sql =>
          /^(INSERT|DELETE|COMMIT)/.test(sql) && takeStep();
        return importFiles(logOf(sampleReadings()));
      }),
    ).toBeGreaterThan(10);
  });

  test('when the app is killed', async () => {
    await givenDatabasesOnDisk();
    const countsOnDisk = new Set();
    function openAsLeft() {
      const copy = `${sqliteDisk.folder}-as-left`;
      fs.rmSync(copy, { recursive: true, force: true });
      fs.cpSync(sqliteDisk.folder, copy, { recursive: true });
      const file = new Database(path.join(copy, 'owner.db'));
      countsOnDisk.add(
        file.prepare('SELECT COUNT(*) FROM snapshot').pluck().get(),
      );
      file.close();
    }
    // So small a cache makes SQLite write to the file before the commit, as a long import does.
    await db.query('PRAGMA cache_size = 2');

    await importFiles(logOf(loggedReadings(6)), {}, openAsLeft);

    expect([...countsOnDisk]).toEqual([0]);
  });

  test('and the next start clears away what was read', async () => {
    await givenDatabasesOnDisk();
    offerFiles(logOf(sampleReadings()));
    await draftImport(() => {}, await pickImportFiles());
    expect(fs.readdirSync(sqliteDisk.folder)).toContain('import.db');

    await prepareStorage();

    expect(fs.readdirSync(sqliteDisk.folder)).not.toContain('import.db');
  });
});
