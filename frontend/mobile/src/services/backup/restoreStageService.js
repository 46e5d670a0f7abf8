import { chunk } from 'simple-statistics';
import { moveFile, removeFile } from '@/device/files';
import { partsOf, photoNameOf } from '@/models/backup/manifest';
import { pageChecker } from '@/models/backup/pages';
import { damaged } from '@/models/backup/refusals';
import { readSettings } from '@/models/backup/settings';
import { restoreRepository } from '@/repositories/backup/restoreRepository';
import { startStep } from '@/utils/progress';
import { openBackup } from './backupReadService';
import { unpackingFolder, waitingPhotosFolder } from './restoreSettleService';

// Each commit waits for the disk.
const PAGES_PER_COMMIT = 5;

const stageRows = (db, table, rows) =>
  db
    .commit(() => restoreRepository.saveAll(table, rows))
    .catch(error => {
      throw /constraint/i.test(error.cause?.message)
        ? damaged(`a row of its ${table.name} table is not valid`)
        : error;
    });

async function stageTable(db, backup, table, advance) {
  const checkPage = pageChecker(table);
  async function rowsOf(page) {
    const rows = await backup.jsonOf(page);
    checkPage(rows, page.file);
    return rows;
  }

  // SQLite stores some pages while the next are read and checked.
  let storing;
  for (const pages of chunk(table.pages, PAGES_PER_COMMIT)) {
    const [checked] = await Promise.all([
      Promise.all(pages.map(rowsOf)),
      storing,
    ]);
    storing = stageRows(db, table, checked.flat());
    advance(pages.length);
  }
  await storing;
  if ((await restoreRepository.countRows(db, table)) !== table.rowCount) {
    throw damaged(`rows of its ${table.name} table are missing or doubled`);
  }
}

/** Checks all of a backup while laying it ready beside the owner's data. */
export async function stageBackup(db, picked, onProgress) {
  startStep(onProgress, 'Unpacking');
  // First, because the copies also tell the next start that there are files to clear away.
  await db.commit(restoreRepository.createCopies);
  const backup = await openBackup(picked, unpackingFolder());
  const { manifest } = backup;

  const advance = startStep(
    onProgress,
    'Checking the backup',
    partsOf(manifest).length,
  );
  const settings = readSettings(await backup.jsonOf(manifest.settings));
  advance();
  for (const table of manifest.tables) {
    await stageTable(db, backup, table, advance);
  }
  for (const photo of manifest.photos) {
    await moveFile(
      await backup.pathOf(photo),
      `${waitingPhotosFolder()}/${photoNameOf(photo.file)}`,
    );
    advance();
  }
  await removeFile(unpackingFolder());
  return {
    createdAtMs: Date.parse(manifest.createdAt),
    photoNames: manifest.photos.map(({ file }) => photoNameOf(file)),
    settings,
    holdings: await restoreRepository.countHoldings(db),
  };
}
