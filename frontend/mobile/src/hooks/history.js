import {
  loadBatteryHealth,
  loadCapacityTrend,
  saveNewRange,
} from '@/services/history/batteryHealthService';
import {
  loadHistory,
  loadOpeningPeriod,
  loadParkedDrain,
  loadSnapshotPage,
} from '@/services/history/historyService';
import { definePagedQuery, defineQuery } from '@/store/records';
import { MINUTE_MS } from '@/utils/time';
import { useScope } from './garage';

// While the car sleeps, nothing is written that would reload a query.
const AS_TIME_PASSES = { pollingInterval: 5 * MINUTE_MS };
const WITHIN_PLAN = ['snapshot', 'entitlement'];

const useHealthQuery = defineQuery('batteryHealth', loadBatteryHealth, [
  'snapshot',
  'new_range',
]);
const useCapacityQuery = defineQuery(
  'capacityTrend',
  loadCapacityTrend,
  WITHIN_PLAN,
);
const useHistoryQuery = defineQuery('history', loadHistory, [
  ...WITHIN_PLAN,
  'latest_reading',
  'trip',
  'charge_session',
  'geofence',
]);
const useOpeningPeriodQuery = defineQuery(
  'openingPeriod',
  loadOpeningPeriod,
  [],
);
const useDrainQuery = defineQuery('parkedDrain', loadParkedDrain, WITHIN_PLAN);
const useSnapshotsQuery = definePagedQuery(
  'snapshots',
  loadSnapshotPage,
  WITHIN_PLAN,
);

export const useBatteryHealth = () => useHealthQuery(useScope());

export const useCapacityTrend = () => useCapacityQuery(useScope());

export function useNewRangeSaving() {
  const scope = useScope();
  return km => saveNewRange(scope, km);
}

export const useOpeningPeriod = () => useOpeningPeriodQuery(useScope());

/** One of `PERIODS`, `stepsBack` such periods ago. Its data is null until a snapshot is stored. */
export const useHistory = ({ period, stepsBack }) =>
  useHistoryQuery({ scope: useScope(), period, stepsBack }, AS_TIME_PASSES);

export const useParkedDrain = (days = 7) =>
  useDrainQuery({ scope: useScope(), days });

export const useSnapshots = () => useSnapshotsQuery(useScope());
