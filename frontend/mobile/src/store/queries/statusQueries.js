import { loadAccount } from '@/services/accountService';
import { waitingUntilMs } from '@/services/backOffService';
import { listAccountCars } from '@/services/linkService';
import {
  loadRecentRequests,
  loadRequestPage,
  loadRequestWeek,
} from '@/services/requestRecordService';
import { addEndpoints } from '../records';

const loadAccountStanding = async () => ({
  status: (await loadAccount()).status,
  waitingUntilMs: await waitingUntilMs(),
});

export const {
  useAccountQuery,
  useAccountCarsQuery,
  useRecentRequestsQuery,
  useRequestWeekQuery,
  useRequestsInfiniteQuery,
} = addEndpoints(({ query, pages }) => ({
  account: query(loadAccountStanding, ['account']),
  accountCars: query(listAccountCars, ['account']),
  recentRequests: query(
    ({ scope }) => loadRecentRequests(scope),
    ['car_request'],
  ),
  requestWeek: query(loadRequestWeek, ['car_request']),
  requests: pages(loadRequestPage, ['car_request']),
}));
