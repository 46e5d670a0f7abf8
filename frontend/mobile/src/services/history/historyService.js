import { clock } from '@/device/clock';
import { measureParkedDrain } from '@/models/history/parkedDrain';
import { chartWindow } from '@/models/history/periods';
import { historyStartMs } from '@/models/plan/allowance';
import { databaseFor } from '@/repositories/core/database';
import { snapshotStatistics } from '@/repositories/history/snapshotStatistics';
import { snapshotRepository } from '@/repositories/status/snapshotRepository';
import { allowanceIn } from '@/services/garage/garageService';
import { DAY_MS } from '@/utils/time';

const PAGE_SIZE = 50;

/** The `chartWindow` of a period under the owner's plan, with the newest snapshot's time. Null with no snapshot. */
export async function loadChartWindow(scope, period) {
  const [allowance, { firstMs, lastMs }] = await Promise.all([
    allowanceIn(scope),
    snapshotStatistics.extent(databaseFor(scope), scope.vehicleId),
  ]);
  if (firstMs === null) {
    return null;
  }
  const nowMs = clock.now();
  return { ...chartWindow(period, { allowance, firstMs, nowMs }), lastMs };
}

export async function loadHistory({ scope, period }) {
  const window = await loadChartWindow(scope, period);
  return (
    window && {
      ...window,
      buckets: await snapshotStatistics.buckets(
        databaseFor(scope),
        scope.vehicleId,
        window,
      ),
    }
  );
}

const allowedSinceMs = async scope =>
  historyStartMs(await allowanceIn(scope), clock.now());

/** Over the last `days`, or as many of them as the plan shows. */
export async function loadParkedDrain({ scope, days }) {
  const sinceMs = Math.max(
    clock.now() - days * DAY_MS,
    await allowedSinceMs(scope),
  );
  return measureParkedDrain(
    await snapshotRepository.batteryTrail(
      databaseFor(scope),
      scope.vehicleId,
      sinceMs,
    ),
  );
}

/** Newest first. `olderLocked` says that snapshots are kept which the plan does not show. */
export async function loadSnapshotPage(scope, cursor) {
  const db = databaseFor(scope);
  const sinceMs = await allowedSinceMs(scope);
  const [found, { firstMs }] = await Promise.all([
    snapshotRepository.page(db, scope.vehicleId, {
      sinceMs,
      beforeMs: cursor ?? undefined,
      limit: PAGE_SIZE + 1,
    }),
    snapshotStatistics.extent(db, scope.vehicleId),
  ]);
  const items = found.slice(0, PAGE_SIZE);
  return {
    items,
    nextCursor: found.length > PAGE_SIZE ? items.at(-1).takenAtMs : null,
    olderLocked: firstMs !== null && firstMs < sinceMs,
  };
}
