import { cachePath, removeFile } from '@/device/files';

// What was shared stays until the next time, because the app that receives it may read it much later.
export const csvFolder = () => cachePath('csv');
export const backupFolder = () => cachePath('backup');

/** For when the owner deletes a car, whose VIN and positions these files still hold. */
export const discardSharedCopies = () =>
  Promise.all([csvFolder(), backupFolder()].map(removeFile));
