import dayjs from 'dayjs';
import { clock } from '@/device/clock';
import { copyFile, removeFile, sha256Of, writeFile } from '@/device/files';
import { photoStore } from '@/device/photoStore';
import { shareFiles } from '@/device/share';
import { listZip, zipFolder } from '@/device/zip';
import { checkLimits } from '@/models/backup/archive';
import {
  MANIFEST_FILE,
  manifestText,
  pageFile,
  photoFile,
  SETTINGS_FILE,
} from '@/models/backup/manifest';
import { pageText } from '@/models/backup/pages';
import { portableSettings } from '@/models/backup/settings';
import { BACKED_UP_TABLES } from '@/models/storage/tables';
import { ownerDatabase as db } from '@/repositories/core/database';
import {
  countHoldings,
  countRows,
  eachPage,
} from '@/repositories/core/wholeTables';
import { loadSettings } from '@/services/settings/settingsService';
import { withOutcome } from '@/utils/errors';
import { startStep } from '@/utils/progress';
import { withRestoreSettled } from './restoreSettleService';
import { backupFolder } from './sharedCopyService';

const contents = () => `${backupFolder()}/contents`;
const pathOf = file => `${contents()}/${file}`;

export const loadHoldings = () => countHoldings(db);

const sealed = async file => ({ file, sha256: await sha256Of(pathOf(file)) });

async function addText(file, text) {
  await writeFile(pathOf(file), text, 'utf8');
  return sealed(file);
}

async function addTable(described, advance) {
  const { name } = described;
  const columns = Object.keys(described.columns);
  const table = { name, columns, rowCount: 0, pages: [] };
  await eachPage(db, described, async rows => {
    table.pages.push(
      await addText(
        pageFile(name, table.pages.length + 1),
        pageText(rows, columns),
      ),
    );
    table.rowCount += rows.length;
    advance(rows.length);
  });
  return table;
}

async function addTables(onProgress) {
  const advance = startStep(
    onProgress,
    'Copying records',
    await countRows(db, BACKED_UP_TABLES),
  );
  const tables = [];
  for (const table of BACKED_UP_TABLES) {
    tables.push(await addTable(table, advance));
  }
  return tables;
}

async function addPhotos(onProgress) {
  const names = await photoStore.list();
  const advance = startStep(onProgress, 'Copying photos', names.length);
  const photos = [];
  for (const name of names) {
    await copyFile(photoStore.pathOf(name), pathOf(photoFile(name)));
    photos.push(await sealed(photoFile(name)));
    advance();
  }
  return photos;
}

async function addContents(onProgress) {
  const settings = await addText(
    SETTINGS_FILE,
    JSON.stringify(portableSettings(await loadSettings())),
  );
  const tables = await addTables(onProgress);
  const photos = await addPhotos(onProgress);
  await addText(
    MANIFEST_FILE,
    manifestText({ settings, tables, photos }, clock.now()),
  );
}

async function writeZip(onProgress) {
  const path = `${backupFolder()}/ev-telemetry-backup-${dayjs(clock.now()).format('YYYY-MM-DD-HHmm')}.zip`;
  try {
    await removeFile(backupFolder());
    await db.readConsistently(() => addContents(onProgress));
    startStep(onProgress, 'Packing');
    await zipFolder(contents(), path);
    // A backup that no restore would take is worse than none.
    checkLimits(await listZip(path));
    await removeFile(contents());
    return path;
  } catch (cause) {
    await removeFile(backupFolder());
    throw withOutcome('No backup was made.', cause);
  }
}

/** Shares one zip of all the owner's records, settings and photos, whatever the plan and never the demo's. */
export async function backUp(onProgress) {
  startStep(onProgress, 'Preparing');
  const path = await withRestoreSettled(db, () => writeZip(onProgress));
  await shareFiles({
    paths: [path],
    mimeType: 'application/zip',
    title: 'EV Telemetry backup',
  });
}
