import { useCallback } from 'react';
import { chooseClipFolder } from '@/services/sentryService';
import { useClipFolderQuery } from '@/store/queries/sentryQueries';
import useLongAction from './useLongAction';

/** The open folder of clips as a query, whose data is null until `choose` has opened one. */
export default function useClipFolder() {
  const query = useClipFolderQuery();
  const { refetch } = query;
  const choose = useLongAction(
    useCallback(
      onProgress => chooseClipFolder(onProgress).then(refetch),
      [refetch],
    ),
  );
  return { query, choose };
}
