// What charts and estimates ask of the snapshot table. SQLite does the summing, so no answer grows with the history.
import { DAY_MS } from '@/utils/time';

// Nearly six days of unbroken reading, and months of ordinary use.
const CAPACITY_READINGS = 1600;

const BUCKET = '(takenAtMs - CAST(? AS INTEGER)) / CAST(? AS INTEGER)';

const spreadOf = column =>
  `AVG(${column}) AS ${column}, MIN(${column}) AS ${column}Low, MAX(${column}) AS ${column}High`;

const capacityDays = order => (db, vehicleId) =>
  db.query(
    `SELECT MAX(takenAtMs) AS atMs, AVG(batteryCapKwhEst) AS capacityKwh,
       AVG(rangeKm * 100 / socPct) AS fullRangeKm
     FROM (
       SELECT takenAtMs, batteryCapKwhEst, rangeKm, socPct
       FROM snapshot INDEXED BY snapshot_capacity
       WHERE vehicleId = ? AND batteryCapKwhEst IS NOT NULL
       ORDER BY takenAtMs ${order} LIMIT ${CAPACITY_READINGS}
     )
     GROUP BY takenAtMs / ${DAY_MS} ORDER BY atMs`,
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

  /** For each bucket that has snapshots: their mean time, and the mean, lowest and highest of each charted value. */
  buckets: (db, vehicleId, { fromMs, originMs, bucketMs }) =>
    db.query(
      `SELECT AVG(takenAtMs) AS atMs, COUNT(*) AS count,
         ${['socPct', 'rangeKm', 'cabinC'].map(spreadOf).join(', ')}
       FROM snapshot WHERE vehicleId = ? AND takenAtMs >= ?
       GROUP BY ${BUCKET} ORDER BY atMs`,
      [vehicleId, fromMs, originMs, bucketMs],
    ),

  capacityBuckets: (db, vehicleId, { fromMs, originMs, bucketMs }) =>
    db.query(
      `SELECT AVG(takenAtMs) AS atMs, ${spreadOf('batteryCapKwhEst')}
       FROM snapshot
       WHERE vehicleId = ? AND takenAtMs >= ? AND batteryCapKwhEst IS NOT NULL
       GROUP BY ${BUCKET} ORDER BY atMs`,
      [vehicleId, fromMs, originMs, bucketMs],
    ),

  earliestCapacityDays: capacityDays('ASC'),
  latestCapacityDays: capacityDays('DESC'),
};
