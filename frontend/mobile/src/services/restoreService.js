import { difference } from 'd3-array';
import { pickFile } from '@/device/filePicker';
import { photoStore } from '@/device/photoStore';
import { TABLE_NAMES } from '@/models/backup/tables';
import { ownerDatabase as db } from '@/repositories/database';
import { restoreRepository } from '@/repositories/restoreRepository';
import { failure } from '@/utils/failure';
import { startStep } from '@/utils/progress';
import {
  keepSettingsWaiting,
  settleRestore,
  settleRestoreIfPossible,
  withRestoreSettled,
} from './restoreSettleService';
import { stageBackup } from './restoreStageService';

const replaceRecords = ({ photoNames, settings, holdings }) =>
  db.exclusive(async () => {
    await keepSettingsWaiting({
      ...settings,
      demoVehicleId: null,
      // With no car the app would go back to Welcome, and seem to have restored nothing.
      withoutCar: settings.withoutCar || holdings.cars === 0,
    });
    const stalePhotos = [...difference(await photoStore.list(), photoNames)];
    await db.write(
      await restoreRepository.replaceTables(db, TABLE_NAMES, stalePhotos),
    );
  });

async function replaceIfConfirmed(picked, onProgress, confirm) {
  const staged = await stageBackup(picked, onProgress);
  const { createdAtMs, holdings } = staged;
  if (!(await confirm({ createdAtMs, holdings }))) {
    return false;
  }
  startStep(onProgress, 'Replacing your data');
  await replaceRecords(staged);
  return true;
}

async function restoreFrom(picked, onProgress, confirm) {
  const replaced = await replaceIfConfirmed(picked, onProgress, confirm).catch(
    async cause => {
      await settleRestoreIfPossible();
      throw failure('Nothing was changed.', cause);
    },
  );
  await settleRestore().catch(cause => {
    if (replaced) {
      throw failure(
        'Your records are restored. Restart the app to finish with the photos and settings.',
        cause,
      );
    }
  });
  return replaced;
}

/**
 * Has the owner pick a backup, checks all of it and asks `confirm({createdAtMs, holdings})`.
 * Resolves to whether it then replaced the owner's data.
 */
export async function restoreBackup(onProgress, confirm) {
  const picked = await pickFile();
  return (
    picked !== null &&
    withRestoreSettled(() => restoreFrom(picked, onProgress, confirm))
  );
}
