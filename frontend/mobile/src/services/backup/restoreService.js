import { difference } from 'd3-array';
import { pickFile } from '@/device/filePicker';
import { photoStore } from '@/device/photoStore';
import { restoreRepository } from '@/repositories/backup/restoreRepository';
import { ownerDatabase as db } from '@/repositories/core/database';
import { withOutcome } from '@/utils/errors';
import { startStep } from '@/utils/progress';
import {
  keepSettingsWaiting,
  settleRestore,
  settleRestoreIfPossible,
  withRestoreSettled,
} from './restoreSettleService';
import { stageBackup } from './restoreStageService';

const replaceRecords = ({ photoNames, settings, holdings }) =>
  db.commit(async () => {
    await keepSettingsWaiting({
      ...settings,
      demoVehicleId: null,
      // With no car the app would go back to Welcome, and seem to have restored nothing.
      withoutCar: settings.withoutCar || holdings.cars === 0,
    });
    const stalePhotos = [...difference(await photoStore.list(), photoNames)];
    return restoreRepository.replaceTables(db, stalePhotos);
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
      throw withOutcome('Nothing was changed.', cause);
    },
  );
  await settleRestore().catch(cause => {
    if (replaced) {
      throw withOutcome(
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
