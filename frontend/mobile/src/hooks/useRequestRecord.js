import { SLOT_MS } from '@/models/status/requestRecord';
import {
  useRecentRequestsQuery,
  useRequestsInfiniteQuery,
  useRequestWeekQuery,
} from '@/store/queries/statusQueries';
import useGarage from './useGarage';
import usePages from './usePages';

/** The query for today's totals and the last 24 hours. It moves on with the clock. */
export function useRecentRequests(nowMs) {
  return useRecentRequestsQuery({
    scope: useGarage().scope,
    slot: Math.floor(nowMs / SLOT_MS),
  });
}

export function useRequestRecord(withChecks) {
  const { scope } = useGarage();
  return {
    week: useRequestWeekQuery(scope),
    ...usePages(useRequestsInfiniteQuery({ scope, withChecks })),
  };
}
