import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { unzipSync, zipSync } from 'fflate';
import { cachePath } from '@/device/files';
import { photoStore } from '@/device/photoStore';
import { MANIFEST_FILE, partsOf } from '@/models/backup/manifest';
import { ownerDatabase as db } from '@/repositories/core/database';
import { backUp } from '@/services/backup/backupService';
import { restoreBackup } from '@/services/backup/restoreService';
import { loadSettings } from '@/services/settings/settingsService';
import { documentPicker } from './natives/@react-native-documents/picker';
import { shareSheet } from './natives/react-native-share';

export const lastSharedPaths = () =>
  shareSheet.opened.at(-1).urls.map(url => fileURLToPath(url));

/** The bytes of a new backup. */
export async function takeBackup() {
  await backUp(() => {});
  return fs.readFileSync(lastSharedPaths()[0]);
}

/** Has the owner's next pick be a file of these bytes. */
export function offerFile(bytes) {
  documentPicker.file = cachePath('My backup (1).zip');
  fs.writeFileSync(documentPicker.file, bytes);
}

export function restoreFrom(bytes, confirm = () => true) {
  offerFile(bytes);
  return restoreBackup(() => {}, confirm);
}

/** A backup whose JSON files `change(files, manifest)` has altered, with checksums to match. */
export function alterBackup(bytes, change) {
  const entries = unzipSync(bytes);
  const files = Object.fromEntries(
    Object.keys(entries)
      .filter(file => file.endsWith('.json'))
      .map(file => [file, JSON.parse(Buffer.from(entries[file]))]),
  );
  const manifest = files[MANIFEST_FILE];
  const parts = partsOf(manifest).filter(({ file }) => file in files);
  change(files, manifest);
  for (const part of parts) {
    entries[part.file] = Buffer.from(JSON.stringify(files[part.file]));
    part.sha256 = createHash('sha256').update(entries[part.file]).digest('hex');
  }
  return zipSync({
    ...entries,
    [MANIFEST_FILE]: Buffer.from(JSON.stringify(manifest)),
  });
}

/** Every table in the owner's database, every photo and the settings, read without the backup's code. */
export async function ownerData() {
  const data = { tables: {}, photos: {}, settings: await loadSettings() };
  for (const { name } of await db.query(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  )) {
    const rows = await db.query(`SELECT * FROM ${name}`);
    data.tables[name] = rows.map(row => JSON.stringify(row)).sort();
  }
  for (const name of await photoStore.list()) {
    data.photos[name] = await photoStore.read(name);
  }
  return data;
}
