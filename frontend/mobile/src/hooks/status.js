import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { onNetworkChange } from '@/device/network';
import { connectionNotice } from '@/models/status/connectionNotice';
import { SLOT_MS } from '@/models/status/requestRecord';
import { startPolling } from '@/services/status/pollTimerService';
import {
  loadRecentRequests,
  loadRequestPage,
  loadRequestWeek,
} from '@/services/status/requestRecordService';
import { loadStoredStatus } from '@/services/status/storedStatusService';
import { definePagedQuery, defineQuery } from '@/store/records';
import {
  networkChanged,
  poll,
  refresh,
  rememberReadingOnOpen,
  selectLiveCar,
  selectNetworkUp,
  wakeOnConfirmation,
} from '@/store/slices/liveSlice';
import { useCarAccount } from './account';
import usePages from './common/usePages';
import { useScope } from './garage';

const useStoredStatusQuery = defineQuery('storedStatus', loadStoredStatus, [
  'latest_reading',
  'car_state',
  'read_pace',
]);
const useRecentRequestsQuery = defineQuery(
  'recentRequests',
  ({ scope }) => loadRecentRequests(scope),
  ['car_request'],
);
const useRequestWeekQuery = defineQuery('requestWeek', loadRequestWeek, [
  'car_request',
]);
const useRequestsQuery = definePagedQuery('requests', loadRequestPage, [
  'car_request',
]);

/** The query for the shown car's `{reading, state}`. It makes no request to the car. */
export const useStoredStatus = () => useStoredStatusQuery(useScope());

/** Follows the shown car on every screen, so that moving between screens asks nothing more. */
export function useCarPolling() {
  const dispatch = useDispatch();
  const { vehicleId, isDemo } = useScope();
  const { linked } = useCarAccount();
  const networkUp = useSelector(selectNetworkUp);
  const polling = vehicleId !== null && !isDemo && linked && networkUp;

  useEffect(
    () => onNetworkChange(up => dispatch(networkChanged(up))),
    [dispatch],
  );

  useEffect(() => {
    if (polling) {
      return startPolling({
        onOpen: () => dispatch(rememberReadingOnOpen(vehicleId)),
        poll: () => dispatch(poll(vehicleId)),
      });
    }
  }, [dispatch, vehicleId, polling]);
}

/** How the link to a car stands, and what the owner can do with it. */
export function useLiveCar({ id, isDemo }, nowMs) {
  const dispatch = useDispatch();
  const { account } = useCarAccount();
  const networkUp = useSelector(selectNetworkUp);
  const { failure, ...live } = useSelector(state => selectLiveCar(state, id));
  const notice =
    isDemo || !account
      ? null
      : connectionNotice({ networkUp, account, failure, nowMs });

  return {
    ...live,
    notice,
    canAsk: !notice?.blocksRequests,
    refresh: () => dispatch(refresh(id)),
    confirmWake: () => dispatch(wakeOnConfirmation(id)),
  };
}

/** The query for today's totals and the last 24 hours. It moves on with the clock. */
export function useRecentRequests(nowMs) {
  return useRecentRequestsQuery({
    scope: useScope(),
    slot: Math.floor(nowMs / SLOT_MS),
  });
}

export function useRequestRecord(withChecks) {
  const scope = useScope();
  return {
    week: useRequestWeekQuery(scope),
    ...usePages(useRequestsQuery({ scope, withChecks })),
  };
}
