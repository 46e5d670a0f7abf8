import { useSnapshotsInfiniteQuery } from '@/store/queries/historyQueries';
import useGarage from './useGarage';

export default function useSnapshots() {
  return useSnapshotsInfiniteQuery(useGarage().scope);
}
