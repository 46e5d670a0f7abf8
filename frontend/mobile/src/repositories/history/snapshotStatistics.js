// What History and Battery health ask of the snapshot table. No answer grows with the history.
import {
  COLD_RESERVE_PCT,
  MIN_LEVEL_PCT,
  MIN_OUTSIDE_C,
} from '@/models/history/capacity';
import { snapshotRepository } from '@/repositories/status/snapshotRepository';

// Nearly six days of unbroken reading, and months of ordinary use.
const BATTERY_READINGS = 1600;

/** A snapshot's rated range at 100%. Null where the battery was too cold or too low to tell. */
export const FULL_RANGE_KM = `CASE
  WHEN outsideC < ${MIN_OUTSIDE_C} OR shownSocPct - usableSocPct >= ${COLD_RESERVE_PCT} THEN NULL
  WHEN socPct >= ${MIN_LEVEL_PCT} AND rangeKm > 0 THEN rangeKm * 100 / socPct END`;

const batteryDays = order => (db, vehicleId) =>
  db.query(
    `SELECT MAX(takenAtMs) AS atMs, AVG(fullRangeKm) AS fullRangeKm, AVG(batteryCapKwhEst) AS capacityKwh
     FROM (
       SELECT takenAtMs, batteryCapKwhEst, ${FULL_RANGE_KM} AS fullRangeKm
       FROM snapshot WHERE vehicleId = ? AND fullRangeKm IS NOT NULL
       ORDER BY takenAtMs ${order} LIMIT ${BATTERY_READINGS}
     )
     GROUP BY DATE(takenAtMs / 1000, 'unixepoch', 'localtime') ORDER BY atMs`,
    [vehicleId],
  );

export const snapshotStatistics = {
  /** `{firstMs, lastMs}`, both null for a car with no snapshot. */
  extent: (db, vehicleId) =>
    db.first(
      `SELECT (SELECT MIN(takenAtMs) FROM snapshot WHERE vehicleId = ?) AS firstMs,
         (SELECT MAX(takenAtMs) FROM snapshot WHERE vehicleId = ?) AS lastMs`,
      [vehicleId, vehicleId],
    ),

  /** What the car was doing at each snapshot of a span, and at the nearest one on either side. Oldest first. */
  around: (db, vehicleId, { fromMs, toMs }) =>
    snapshotRepository.select(
      db,
      `SELECT takenAtMs, socPct, rangeKm, odometerKm, gear, sentryOn, climateOn, lat, lng FROM snapshot
       WHERE vehicleId = ? AND takenAtMs
         BETWEEN COALESCE((SELECT MAX(takenAtMs) FROM snapshot WHERE vehicleId = ? AND takenAtMs < ?), 0)
         AND COALESCE((SELECT MIN(takenAtMs) FROM snapshot WHERE vehicleId = ? AND takenAtMs > ?), CAST(? AS INTEGER))
       ORDER BY takenAtMs`,
      [vehicleId, vehicleId, fromMs, vehicleId, toMs, toMs],
    ),

  // Days are the phone's own.
  earliestBatteryDays: batteryDays('ASC'),
  latestBatteryDays: batteryDays('DESC'),
};
