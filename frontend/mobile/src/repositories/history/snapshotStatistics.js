// What History and Battery health ask of the snapshot table. No answer grows with the history.
import {
  COLD_RESERVE_PCT,
  MIN_LEVEL_PCT,
  MIN_OUTSIDE_C,
} from '@/models/history/capacity';
import { MOST_DAYS } from '@/models/history/health';
import { snapshotRepository } from '@/repositories/status/snapshotRepository';

/** A snapshot's rated range at 100%. Null where the battery was too cold or too low to tell. */
export const FULL_RANGE_KM = `CASE
  WHEN outsideC < ${MIN_OUTSIDE_C} OR shownSocPct - usableSocPct >= ${COLD_RESERVE_PCT} THEN NULL
  WHEN socPct >= ${MIN_LEVEL_PCT} AND rangeKm > 0 THEN rangeKm * 100 / socPct END`;

const midnightOf = (ms, daysOn) =>
  `1000 * STRFTIME('%s', ${ms} / 1000, 'unixepoch', 'localtime', 'start of day', '+${daysOn} days', 'utc')`;
const [DAY_START, DAY_END] = [0, 1].map(daysOn => midnightOf('day.ms', daysOn));

/** Hops from one local day that has a usable snapshot to the next, in the given order. */
function batteryDays(order, beyondDay) {
  const nextUsable = condition => `(
    SELECT takenAtMs FROM snapshot WHERE vehicleId = ? AND ${condition} AND ${FULL_RANGE_KM} IS NOT NULL
    ORDER BY takenAtMs ${order} LIMIT 1
  )`;
  const sql = `
    WITH RECURSIVE day (ms) AS (
      SELECT ${nextUsable('1')}
      UNION ALL SELECT ${nextUsable(beyondDay)} FROM day WHERE ms IS NOT NULL LIMIT ${MOST_DAYS}
    )
    SELECT day.ms AS atMs, AVG(${FULL_RANGE_KM}) AS fullRangeKm, AVG(batteryCapKwhEst) AS capacityKwh
    FROM day CROSS JOIN snapshot ON vehicleId = ? AND takenAtMs >= ${DAY_START} AND takenAtMs < ${DAY_END}
    GROUP BY day.ms ORDER BY day.ms`;
  return (db, vehicleId) => db.query(sql, [vehicleId, vehicleId, vehicleId]);
}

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
      `SELECT takenAtMs, socPct, rangeKm, odometerKm, gear, chargingState, sentryOn, climateOn, lat, lng FROM snapshot
       WHERE vehicleId = ? AND takenAtMs
         BETWEEN COALESCE((SELECT MAX(takenAtMs) FROM snapshot WHERE vehicleId = ? AND takenAtMs < ?), 0)
         AND COALESCE((SELECT MIN(takenAtMs) FROM snapshot WHERE vehicleId = ? AND takenAtMs > ?), CAST(? AS INTEGER))
       ORDER BY takenAtMs`,
      [vehicleId, vehicleId, fromMs, vehicleId, toMs, toMs],
    ),

  earliestBatteryDays: batteryDays('ASC', `takenAtMs >= ${DAY_END}`),
  latestBatteryDays: batteryDays('DESC', `takenAtMs < ${DAY_START}`),
};
