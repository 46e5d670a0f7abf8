import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import {
  chooseClipFolder,
  loadClipEvent,
  loadClipFolder,
} from '@/services/sentry/sentryService';
import { defineQuery, storedChanged } from '@/store/records';
import useLongAction from './common/useLongAction';

const READS = ['clipFolder'];

const useClipFolderQuery = defineQuery('clipFolder', loadClipFolder, READS);

export const useClipEvent = defineQuery('clipEvent', loadClipEvent, READS);

/** The open folder of clips as a query, whose data is null until `choose` has opened one. */
export function useClipFolder() {
  const dispatch = useDispatch();
  const choose = useLongAction(
    useCallback(
      async onProgress => {
        await chooseClipFolder(onProgress);
        dispatch(storedChanged(READS));
      },
      [dispatch],
    ),
  );
  return { query: useClipFolderQuery(), choose };
}
