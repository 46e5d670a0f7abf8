import { useHistoryQuery } from '@/store/queries/historyQueries';
import useGarage from './useGarage';

/** The query for the shown car's charts over one of `PERIODS`. Its data is null until a snapshot is stored. */
export default function useHistory(period) {
  return useHistoryQuery({ scope: useGarage().scope, period });
}
