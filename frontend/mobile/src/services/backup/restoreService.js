import { difference } from 'd3-array';
import { pickFiles } from '@/device/filePicker';
import { photoStore } from '@/device/photoStore';
import { restoreRepository } from '@/repositories/backup/restoreRepository';
import { ownerDatabase, spareDatabase } from '@/repositories/core/database';
import { handOverIfCsv } from '@/services/import/handOverService';
import { balanceOldHistory } from '@/services/ledger/rederiveService';
import { logError, withOutcome } from '@/utils/errors';
import { startStep } from '@/utils/progress';
import {
  keepSettingsWaiting,
  settleRestore,
  settleRestoreIfPossible,
  withRestoreSettled,
} from './restoreSettleService';
import { stageBackup } from './restoreStageService';

const replaceRecords = (db, { photoNames, settings, holdings }) =>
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

async function replaceIfConfirmed(db, picked, onProgress, confirm) {
  const staged = await stageBackup(db, picked, onProgress);
  const { createdAtMs, holdings } = staged;
  if (!(await confirm({ createdAtMs, holdings }))) {
    return false;
  }
  startStep(onProgress, 'Replacing your data');
  await replaceRecords(db, staged);
  if (db !== ownerDatabase) {
    await ownerDatabase.setAside(db);
  }
  await balanceOldHistory().catch(logError);
  return true;
}

async function restoreFrom(db, picked, onProgress, confirm) {
  const replaced = await replaceIfConfirmed(
    db,
    picked,
    onProgress,
    confirm,
  ).catch(async cause => {
    await settleRestoreIfPossible(db);
    throw withOutcome('Nothing was changed.', cause);
  });
  await settleRestore(replaced ? ownerDatabase : db).catch(cause => {
    if (replaced) {
      throw withOutcome(
        'Your records are restored. Restart the app to finish with the photos and settings.',
        cause,
      );
    }
  });
  return replaced;
}

/** Nothing can be relied on in a damaged file, so a new one takes the backup and then its place. */
async function databaseToFill() {
  if (await ownerDatabase.isSound()) {
    return ownerDatabase;
  }
  await spareDatabase.erase();
  return spareDatabase;
}

/**
 * Has the owner pick a backup, checks all of it and asks `confirm({createdAtMs, holdings})`.
 * Resolves to whether it then replaced the owner's data. Given `onCsv`, a CSV file is left for the import, and that is called.
 */
export async function restoreBackup(onProgress, confirm, onCsv) {
  const [picked] = await pickFiles({ several: false });
  if (!picked) {
    return false;
  }
  if (onCsv && handOverIfCsv(picked)) {
    onCsv();
    return false;
  }
  startStep(onProgress, 'Preparing');
  const db = await databaseToFill();
  return withRestoreSettled(db, () =>
    restoreFrom(db, picked, onProgress, confirm),
  );
}
