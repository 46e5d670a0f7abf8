import { timelineOf } from '@/models/history/timeline';
import { usualKwhPerKm } from '@/models/ledger/fold';
import { databaseFor } from '@/repositories/core/database';
import { snapshotStatistics } from '@/repositories/history/snapshotStatistics';
import { chargeSessionRepository } from '@/repositories/ledger/chargeSessionRepository';
import { geofenceRepository } from '@/repositories/ledger/geofenceRepository';
import { ledgerCursorRepository } from '@/repositories/ledger/ledgerCursorRepository';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import { latestReadingRepository } from '@/repositories/status/latestReadingRepository';
import { loadTripPage } from '@/services/ledger/tripService';
import { DAY_MS } from '@/utils/time';

// So that a night's stay or charge is whole in both of its days.
const MARGIN_MS = DAY_MS;

/** The snapshots around a window, and the latest reading if they reach the newest. */
async function readingsAround(db, vehicleId, { fromMs, toMs, lastMs }, latest) {
  const snapshots = await snapshotStatistics.around(db, vehicleId, {
    fromMs: fromMs - MARGIN_MS,
    toMs: toMs + MARGIN_MS,
  });
  return snapshots.at(-1).takenAtMs === lastMs && latest?.takenAtMs > lastMs
    ? [...snapshots, latest]
    : snapshots;
}

/**
 * What the car did in a chart window: `timelineOf`'s `events`, the `geofences` that name its places, and the charge
 * `before` and `after` it. `openTripIds` holds the trips that the plan shows, or is null if it shows all.
 */
export async function loadTimeline(scope, window) {
  const db = databaseFor(scope);
  const { vehicleId } = scope;
  const { fromMs, toMs, lastMs, nowMs } = window;
  const latest = await latestReadingRepository.forVehicle(db, vehicleId);
  const readings = await readingsAround(db, vehicleId, window, latest);
  const newestMs = readings.at(-1).takenAtMs;
  const untilMs = newestMs < lastMs ? newestMs : Math.max(newestMs, nowMs);
  const span = {
    vehicleId,
    startAtMs: Math.min(fromMs, readings[0].takenAtMs),
    endAtMs: untilMs,
  };
  const [trips, sessions, geofences, listed, cursor] = await Promise.all([
    tripRepository.overlapping(db, span),
    chargeSessionRepository.overlapping(db, span),
    geofenceRepository.all(db),
    loadTripPage(scope, null),
    ledgerCursorRepository.forVehicle(db, vehicleId),
  ]);
  const records = [
    ...trips.filter(({ distanceKm }) => distanceKm > 0),
    ...sessions.filter(({ kwh }) => kwh > 0),
  ];
  const kwhPerRangeKm = cursor?.kwhPerRangeKm ?? usualKwhPerKm(vehicleId);
  const levels = readings.filter(({ socPct }) => socPct !== null);
  return {
    events: timelineOf({ readings, records, untilMs, kwhPerRangeKm }).filter(
      ({ startAtMs, endAtMs }) => endAtMs > fromMs && startAtMs <= toMs,
    ),
    geofences,
    before: levels.findLast(({ takenAtMs }) => takenAtMs < fromMs) ?? null,
    after: levels.find(({ takenAtMs }) => takenAtMs > toMs) ?? null,
    openTripIds: listed.locked ? listed.items.map(({ id }) => id) : null,
  };
}
