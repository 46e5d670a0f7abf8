import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { chooseClipFolder } from '@/services/sentryService';
import {
  clipFolderChanged,
  useClipFolderQuery,
} from '@/store/queries/sentryQueries';
import useLongAction from './useLongAction';

/** The open folder of clips as a query, whose data is null until `choose` has opened one. */
export default function useClipFolder() {
  const dispatch = useDispatch();
  const choose = useLongAction(
    useCallback(
      async onProgress => {
        await chooseClipFolder(onProgress);
        dispatch(clipFolderChanged());
      },
      [dispatch],
    ),
  );
  return { query: useClipFolderQuery(), choose };
}
