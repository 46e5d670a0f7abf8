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
import { ownerDatabase as db } from '@/repositories/database';
import { restoreRepository } from '@/repositories/restoreRepository';
import { leaveDemo } from './demoService';
import { saveSettings } from './settingsService';

const turn = new Mutex();

export const unpackingFolder = () => cachePath('restore');
// Not in the cache, which the system may empty before the next start.
export const waitingPhotosFolder = () => keptPath('restored-photos');

// Every step can be repeated.
async function carryOut({ settings, stalePhotos }) {
  for (const name of await listFiles(waitingPhotosFolder())) {
    await moveFile(`${waitingPhotosFolder()}/${name}`, photoStore.pathOf(name));
  }
  for (const name of stalePhotos) {
    await photoStore.remove(name);
  }
  await saveSettings(settings);
  await leaveDemo();
}

/** Finishes a restore that has replaced the tables, and clears away one that has not. */
export async function settleRestore() {
  const restore = await restoreRepository.underWay(db);
  if (restore === null) {
    return;
  }
  if (restore.remainder) {
    await carryOut(restore.remainder);
  }
  await removeFile(unpackingFolder());
  await removeFile(waitingPhotosFolder());
  await db.write(restore.clear);
}

/** Runs one backup or restore at a time, each after settling a restore that was cut off. */
export const withRestoreSettled = work =>
  turn.runExclusive(async () => {
    await settleRestore();
    return work();
  });

/** For the app's start, which a failure must not hold up: the next start, backup or restore tries again. */
export const resumeRestore = () =>
  turn.runExclusive(settleRestore).catch(() => {});
