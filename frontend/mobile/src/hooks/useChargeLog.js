import {
  addSession,
  deleteSession,
  editSession,
  findRecordedTwin,
} from '@/services/chargeLogService';
import {
  useSessionQuery,
  useSessionsInfiniteQuery,
  useStationRankingQuery,
} from '@/store/queries/ledgerQueries';
import useGarage from './useGarage';
import usePages from './usePages';

/** `{query, items, totals, locked}`. */
export const useSessions = month =>
  usePages(useSessionsInfiniteQuery({ scope: useGarage().scope, month }));

export const useStationRanking = () =>
  useStationRankingQuery(useGarage().scope);

/** One session or, without an id, a new one. */
export function useSession(id) {
  const { scope } = useGarage();
  return {
    query: useSessionQuery({ scope, id }),
    findTwin: values => findRecordedTwin(scope, values),
    add: (values, replacedId) => addSession(scope, values, replacedId),
    edit: form => editSession(scope, id, form),
    remove: () => deleteSession(scope, id),
  };
}
