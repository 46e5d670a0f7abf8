import { useLinkTo } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { onNetworkChange } from '@/device/network';
import { connectionTo } from '@/models/status/connectionNotice';
import { SLOT_MS } from '@/models/status/requestRecord';
import { onNoticeTap } from '@/services/status/noticeTapService';
import { startPolling } from '@/services/status/pollTimerService';
import {
  loadRecentRequests,
  loadRequestPage,
  loadRequestWeek,
} from '@/services/status/requestRecordService';
import { setStatusNotices } from '@/services/status/statusNoticeService';
import { loadStoredStatus } from '@/services/status/storedStatusService';
import { definePagedQuery, defineQuery } from '@/store/records';
import {
  appOpened,
  carShown,
  networkChanged,
  poll,
  refresh,
  selectLiveCar,
  selectNetworkUp,
  wakeOnConfirmation,
} from '@/store/slices/liveSlice';
import { useCarAccount } from './account';
import useAction from './common/useAction';
import useNotificationPermission from './common/useNotificationPermission';
import usePages from './common/usePages';
import { useGarage, useScope } from './garage';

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

/** Polls every followed car on opening, and the shown one from then on, whichever screen is up. */
export function useCarPolling() {
  const dispatch = useDispatch();
  const { followed, scope } = useGarage();
  const { linked } = useCarAccount();
  const networkUp = useSelector(selectNetworkUp);
  const carCount = linked && networkUp ? followed.length : 0;
  const shownId = carCount > 0 ? scope.vehicleId : null;
  const isFollowed = followed.some(({ id }) => id === shownId);
  const shown = useRef({ id: null });

  useEffect(
    () => onNetworkChange(up => dispatch(networkChanged(up))),
    [dispatch],
  );

  useEffect(() => {
    const switched = shown.current.id !== null && shown.current.id !== shownId;
    shown.current = { id: shownId, isFollowed };
    if (switched && isFollowed) {
      dispatch(carShown(shownId));
    }
  }, [dispatch, shownId, isFollowed]);

  useEffect(() => {
    if (carCount > 0) {
      return startPolling({
        onOpen: () => dispatch(appOpened()),
        poll: () =>
          shown.current.isFollowed && dispatch(poll(shown.current.id)),
      });
    }
  }, [dispatch, carCount]);
}

const ALL_WELL = { notice: null, canAsk: true, canWake: true };

/** How the link to a car stands, and what the owner can do with it. */
export function useLiveCar({ id, isDemo }, nowMs) {
  const dispatch = useDispatch();
  const { account, linked } = useCarAccount();
  const networkUp = useSelector(selectNetworkUp);
  const { failure, ...live } = useSelector(state => selectLiveCar(state, id));

  return {
    ...live,
    ...(isDemo || !account
      ? ALL_WELL
      : connectionTo(id, { networkUp, account, failure, nowMs })),
    locationOff: !isDemo && linked && !account.mayLocate,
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

/** Whether the silent notices are `on`, or `blocked` by the system though the owner wants them. `turn` is a `useAction`. */
export function useStatusNotices() {
  const wanted = useGarage().settings.statusNotices;
  const { off, refused, ask, openSettings } = useNotificationPermission();
  return {
    on: wanted && !off,
    blocked: refused || (wanted && off),
    turn: useAction(async on => setStatusNotices(on && (await ask()))),
    openSettings,
  };
}

/** Opens the screen that a tapped notification is about. */
export function useNoticeTaps() {
  const linkTo = useLinkTo();
  useEffect(
    () =>
      onNoticeTap(topic => linkTo(topic === 'status' ? '/cockpit' : '/tires')),
    [linkTo],
  );
}
