import {
  loadBatteryHealth,
  loadCapacityTrend,
} from '@/services/history/batteryHealthService';
import {
  loadHistory,
  loadParkedDrain,
  loadSnapshotPage,
} from '@/services/history/historyService';
import { definePagedQuery, defineQuery } from '@/store/records';
import { useScope } from './garage';

const WITHIN_PLAN = ['snapshot', 'entitlement'];

const useHealthQuery = defineQuery('batteryHealth', loadBatteryHealth, [
  'snapshot',
]);
const useCapacityQuery = defineQuery(
  'capacityTrend',
  loadCapacityTrend,
  WITHIN_PLAN,
);
const useHistoryQuery = defineQuery('history', loadHistory, WITHIN_PLAN);
const useDrainQuery = defineQuery('parkedDrain', loadParkedDrain, WITHIN_PLAN);
const useSnapshotsQuery = definePagedQuery(
  'snapshots',
  loadSnapshotPage,
  WITHIN_PLAN,
);

export const useBatteryHealth = () => useHealthQuery(useScope());

export const useCapacityTrend = () => useCapacityQuery(useScope());

/** The charts over one of `PERIODS`. Its data is null until a snapshot is stored. */
export const useHistory = period =>
  useHistoryQuery({ scope: useScope(), period });

export const useParkedDrain = (days = 7) =>
  useDrainQuery({ scope: useScope(), days });

export const useSnapshots = () => useSnapshotsQuery(useScope());
