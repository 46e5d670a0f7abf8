import {
  loadBatteryHealth,
  loadCapacityTrend,
} from '@/services/batteryHealthService';
import {
  loadHistory,
  loadParkedDrain,
  loadSnapshotPage,
} from '@/services/historyService';
import { addEndpoints } from '../records';

const WITHIN_PLAN = ['snapshot', 'entitlement'];

export const {
  useBatteryHealthQuery,
  useCapacityTrendQuery,
  useHistoryQuery,
  useParkedDrainQuery,
  useSnapshotsInfiniteQuery,
} = addEndpoints(({ query, pages }) => ({
  batteryHealth: query(loadBatteryHealth, ['snapshot']),
  capacityTrend: query(loadCapacityTrend, WITHIN_PLAN),
  history: query(loadHistory, WITHIN_PLAN),
  parkedDrain: query(loadParkedDrain, WITHIN_PLAN),
  snapshots: pages(loadSnapshotPage, WITHIN_PLAN),
}));
