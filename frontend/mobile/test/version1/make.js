// Writes the two fixtures beside it from today's schema. Once version 1 is released, they never change.
import fs from 'node:fs';
import path from 'node:path';
import { clock } from '@/device/clock';
import { ownerDatabase } from '@/repositories/database';
import { takeBackup } from '../backups';
import { givenHistory, HISTORY_END_MS } from '../ownerHistory';
import { sqliteDisk } from '../sqliteModule';

async function make() {
  fs.rmSync(path.join(__dirname, 'owner.db'), { force: true });
  sqliteDisk.folder = __dirname;
  clock.now = () => HISTORY_END_MS;
  await givenHistory();
  fs.writeFileSync(path.join(__dirname, 'backup.zip'), await takeBackup());
  // Small pages keep the file small.
  await ownerDatabase.query('PRAGMA page_size = 512');
  await ownerDatabase.query('VACUUM');
}

make();
