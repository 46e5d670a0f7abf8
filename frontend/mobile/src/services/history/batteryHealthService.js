import { assessHealth } from '@/models/history/health';
import { capacityWindow } from '@/models/history/periods';
import { databaseFor } from '@/repositories/core/database';
import { snapshotStatistics } from '@/repositories/history/snapshotStatistics';
import { allowanceIn } from '@/services/garage/garageService';
import { loadChartWindow } from './historyService';

/** The current estimate. Every plan gets it, worked out from all that is stored. */
export async function loadBatteryHealth(scope) {
  const db = databaseFor(scope);
  const [earliest, latest] = await Promise.all([
    snapshotStatistics.earliestCapacityDays(db, scope.vehicleId),
    snapshotStatistics.latestCapacityDays(db, scope.vehicleId),
  ]);
  return assessHealth({ earliest, latest });
}

/** Capacity over the car's whole history. Null on a plan that does not show all of it, or with no snapshot. */
export async function loadCapacityTrend(scope) {
  const { historyDays } = await allowanceIn(scope);
  const whole = historyDays === null && (await loadChartWindow(scope, 'all'));
  if (!whole) {
    return null;
  }
  const window = capacityWindow(whole);
  return {
    ...window,
    buckets: await snapshotStatistics.capacityBuckets(
      databaseFor(scope),
      scope.vehicleId,
      window,
    ),
  };
}
