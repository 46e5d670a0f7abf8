import { clock } from '@/device/clock';
import { chartWindow, WEEK_MS } from '@/models/history/periods';
import { databaseFor } from '@/repositories/core/database';
import { snapshotBuckets } from '@/repositories/history/snapshotBuckets';
import { snapshotStatistics } from '@/repositories/history/snapshotStatistics';
import { allowanceIn } from '@/services/garage/garageService';
import { logError } from '@/utils/errors';

/** The `chartWindow` of a period under the owner's plan, with the newest snapshot's time. Null with no snapshot. */
export async function loadChartWindow(scope, period, stepsBack = 0) {
  const [allowance, { firstMs, lastMs }] = await Promise.all([
    allowanceIn(scope),
    snapshotStatistics.extent(databaseFor(scope), scope.vehicleId),
  ]);
  if (firstMs === null) {
    return null;
  }
  const nowMs = clock.now();
  return {
    ...chartWindow(period, { allowance, firstMs, nowMs, stepsBack }),
    period,
    stepsBack,
    lastMs,
    nowMs,
  };
}

export async function loadBuckets(scope, window, values) {
  const db = databaseFor(scope);
  if (window.bucketMs >= WEEK_MS && !scope.isDemo) {
    // The chart is right without the sums, so a full disk only makes it slower.
    await db
      .commit(() => [snapshotBuckets.sumUpWeeks(scope.vehicleId)])
      .catch(logError);
  }
  return snapshotBuckets.of(db, scope.vehicleId, window, values);
}
