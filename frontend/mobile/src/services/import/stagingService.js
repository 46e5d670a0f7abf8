import { Mutex } from 'async-mutex';
import { closePickedFile } from '@/device/filePicker';
import { readValue, writeValue } from '@/device/keyValue';
import {
  eraseStagedRows,
  openStagedRows,
} from '@/repositories/import/stagedRowRepository';
import { logError } from '@/utils/errors';

const IN_USE_KEY = 'importStaged';

const turn = new Mutex();

async function clear() {
  await closePickedFile();
  await eraseStagedRows();
}

/** Runs one step of an import at a time. */
export const inImportTurn = work => turn.runExclusive(work);

export async function openStaging() {
  await writeValue(IN_USE_KEY, true);
  await clear();
  return openStagedRows();
}

/** Removes all that was read from the owner's files, also by a run of the app that was cut off. */
export const clearStaging = () =>
  inImportTurn(async () => {
    if (await readValue(IN_USE_KEY)) {
      await clear();
      await writeValue(IN_USE_KEY, false);
    }
  }).catch(logError);
