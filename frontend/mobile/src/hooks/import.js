import { useCallback, useEffect, useRef, useState } from 'react';
import {
  draftImport,
  pickImportFiles,
} from '@/services/import/fileReadService';
import { takeHandedOverFiles } from '@/services/import/handOverService';
import { runImport } from '@/services/import/importService';
import { clearStaging } from '@/services/import/stagingService';
import { loadLastImport, undoLastImport } from '@/services/import/undoService';
import { defineQuery } from '@/store/records';
import useLongAction from './common/useLongAction';

export const useLastImport = defineQuery('lastImport', loadLastImport, [
  'last_import',
  'vehicle',
]);

export const useUndoImport = () => useLongAction(undoLastImport);

const CANCELLED = new Error('Cancelled');

/** A `useLongAction` that stops at its next step, and gives no value, after `cancel` or once its screen has gone. */
function useCancellable(perform) {
  const cancelled = useRef(false);
  const cancel = useCallback(() => {
    cancelled.current = true;
  }, []);
  useEffect(() => cancel, [cancel]);

  const action = useLongAction(
    useCallback(
      (onProgress, ...values) => {
        cancelled.current = false;
        function goOn(progress) {
          if (cancelled.current) {
            throw CANCELLED;
          }
          onProgress(progress);
        }
        return perform(goOn, ...values).catch(error => {
          if (![error, error.cause].includes(CANCELLED)) {
            throw error;
          }
        });
      },
      [perform],
    ),
  );
  return { ...action, cancel };
}

async function readFiles(onProgress, given) {
  const picked = given ?? (await pickImportFiles());
  return picked.length > 0 ? draftImport(onProgress, picked) : undefined;
}

/**
 * The way from picking files to storing them. `draft` is what was read, while it waits for the owner.
 * `outcome` is what `runImport` last gave.
 */
export function useImport() {
  const reading = useCancellable(readFiles);
  const storing = useCancellable(runImport);
  const [{ draft, outcome }, setStage] = useState({});
  const { run: runReading } = reading;

  const read = useCallback(
    async files => setStage({ draft: (await runReading(files)).value }),
    [runReading],
  );

  useEffect(() => {
    const files = takeHandedOverFiles();
    if (files) {
      read(files);
    }
    return () => {
      clearStaging();
    };
  }, [read]);

  function close(result) {
    setStage({ outcome: result });
    clearStaging();
  }

  async function store(answers) {
    const { value } = await storing.run(draft, answers);
    if (value) {
      close(value);
    }
  }

  return {
    draft,
    outcome,
    reading,
    storing,
    pick: () => read(),
    store,
    startOver: () => close(),
  };
}
