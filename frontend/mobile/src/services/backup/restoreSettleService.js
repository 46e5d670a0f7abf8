// Records, photos and settings are stored apart, so no one transaction can replace all three. The database's decides:
// before it a restore has touched nothing of the owner's, and after it the rest is carried out, if need be at the next start.
import { Mutex } from 'async-mutex';
import {
  cachePath,
  keptPath,
  listFiles,
  moveFile,
  removeFile,
} from '@/device/files';
import { photoStore } from '@/device/photoStore';
import { restoreRepository } from '@/repositories/backup/restoreRepository';
import { ownerDatabase } from '@/repositories/core/database';
import { leaveDemo } from '@/services/demo/demoService';
import {
  loadSettings,
  saveSettings,
} from '@/services/settings/settingsService';
import { logError } from '@/utils/errors';

const turn = new Mutex();

export const unpackingFolder = () => cachePath('restore');
// Not in the cache, which the system may empty before the next start.
export const waitingPhotosFolder = () => keptPath('restored-photos');

async function placePhotos(stalePhotos) {
  // These go first, which makes room on a full disk.
  for (const name of stalePhotos) {
    await photoStore.remove(name);
  }
  for (const name of await listFiles(waitingPhotosFolder())) {
    await moveFile(`${waitingPhotosFolder()}/${name}`, photoStore.pathOf(name));
  }
}

/** A backup's settings wait inside the owner's. The write that takes them also ends their wait, so no retry undoes a later choice. */
export const keepSettingsWaiting = waiting => saveSettings({ waiting });

async function settleSettings(replaced) {
  const { waiting, demoVehicleId } = await loadSettings();
  if (!waiting) {
    return;
  }
  await saveSettings({ ...(replaced && waiting), waiting: undefined });
  if (replaced && demoVehicleId !== null) {
    await leaveDemo();
  }
}

/** Finishes a restore that has replaced the tables, and clears away one that has not. Every step can be repeated. */
export async function settleRestore(db) {
  const restore = await restoreRepository.underWay(db);
  if (restore === null) {
    return;
  }
  await removeFile(unpackingFolder());
  await settleSettings(restore.replaced);
  if (restore.replaced) {
    await placePhotos(await restoreRepository.stalePhotos(db));
  }
  await removeFile(waitingPhotosFolder());
  await db.commit(() => restore.clear);
}

/** For where a failure must hold nothing up: the next start, backup or restore tries again. */
export const settleRestoreIfPossible = db => settleRestore(db).catch(logError);

/** Runs one backup or restore at a time, each after settling a restore that was cut off. */
export const withRestoreSettled = (db, work) =>
  turn.runExclusive(async () => {
    await settleRestore(db);
    return work();
  });

export const resumeRestore = () =>
  turn.runExclusive(() => settleRestoreIfPossible(ownerDatabase));
