import dayjs from 'dayjs';
import { clock } from '@/device/clock';
import { measureParkedDrain } from '@/models/history/parkedDrain';
import { PERIODS } from '@/models/history/periods';
import { historyStartMs } from '@/models/plan/allowance';
import { databaseFor } from '@/repositories/core/database';
import { snapshotStatistics } from '@/repositories/history/snapshotStatistics';
import { snapshotRepository } from '@/repositories/status/snapshotRepository';
import { allowanceIn } from '@/services/garage/garageService';
import { DAY_MS } from '@/utils/time';
import { loadBuckets, loadChartWindow } from './chartService';
import { loadTimeline } from './timelineService';

const PAGE_SIZE = 50;
// With fewer, today is a few dots, and the week says more.
const SNAPSHOTS_OF_A_FULL_DAY = 6;

/** The period that History opens on. */
export async function loadOpeningPeriod(scope) {
  const today = await snapshotRepository.page(
    databaseFor(scope),
    scope.vehicleId,
    {
      sinceMs: dayjs(clock.now()).startOf('day').valueOf(),
      limit: SNAPSHOTS_OF_A_FULL_DAY,
    },
  );
  return today.length === SNAPSHOTS_OF_A_FULL_DAY ? 'day' : 'week';
}

/** A period's chart window with its `buckets` and, if it is short, its `timeline`. Null with no snapshot. */
export async function loadHistory({ scope, period, stepsBack }) {
  const window = await loadChartWindow(scope, period, stepsBack);
  if (!window) {
    return null;
  }
  const hasTimeline =
    PERIODS[period].hasTimeline && window.fromMs < window.toMs;
  const [buckets, timeline] = await Promise.all([
    loadBuckets(scope, window, ['socPct', 'rangeKm', 'cabinC']),
    hasTimeline ? loadTimeline(scope, window) : null,
  ]);
  return { ...window, buckets, timeline };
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
