// The points of the charts. SQLite does the summing, and whole weeks are summed only once, into `snapshot_week`.
import { WEEK_MS } from '@/models/history/periods';
import { statementOn } from '@/repositories/core/repository';
import { FULL_RANGE_KM } from './snapshotStatistics';

// In the order of `snapshot_week`'s columns.
const VALUES = {
  atMs: 'takenAtMs',
  socPct: 'socPct',
  rangeKm: 'COALESCE(shownRangeKm, rangeKm)',
  cabinC: 'cabinC',
  fullRangeKm: FULL_RANGE_KM,
};

const eachValue = (names, sqlFor) =>
  names.map(name => sqlFor(name, VALUES[name])).join(', ');

const ofSnapshots = (name, value) =>
  `AVG(${value}) AS ${name}, MIN(${value}) AS ${name}Low, MAX(${value}) AS ${name}High`;
const ofWeeks = name =>
  `SUM(${name}Sum) / SUM(${name}Count) AS ${name}, MIN(${name}Low) AS ${name}Low, MAX(${name}High) AS ${name}High`;

const weekOf = time => `CAST(${time} AS INTEGER) / ${WEEK_MS} * ${WEEK_MS}`;

/** Rows like `snapshot_week`'s, for the snapshots after its last week and before `until`. It binds the car twice. */
const unsummedWeeks = until => `
  SELECT vehicleId, ${weekOf('takenAtMs')} AS weekMs,
    ${eachValue(Object.keys(VALUES), (_, value) => `COUNT(${value}), TOTAL(${value}), MIN(${value}), MAX(${value})`)}
  FROM snapshot WHERE vehicleId = ?
    AND takenAtMs >= COALESCE((SELECT MAX(weekMs) FROM snapshot_week WHERE vehicleId = ?) + ${WEEK_MS}, 0)
    AND takenAtMs < ${until}
  GROUP BY weekMs`;

export const snapshotBuckets = {
  /**
   * For each bucket of a chart window that has snapshots: their `count`, and the mean, `…Low` and `…High` of `atMs` and
   * of each of the named `values`. Buckets of a week or more hold whole weeks, the one that the window starts in too.
   */
  of(db, vehicleId, { fromMs, toMs, originMs, bucketMs }, values) {
    const names = ['atMs', ...values];
    return bucketMs < WEEK_MS
      ? db.query(
          `SELECT COUNT(*) AS count, ${eachValue(names, ofSnapshots)}
           FROM snapshot WHERE vehicleId = ? AND takenAtMs BETWEEN ? AND ?
           GROUP BY (takenAtMs - CAST(? AS INTEGER)) / CAST(? AS INTEGER) ORDER BY atMs`,
          [vehicleId, fromMs, toMs, originMs, bucketMs],
        )
      : db.query(
          `SELECT SUM(atMsCount) AS count, ${eachValue(names, ofWeeks)}
           FROM (SELECT * FROM snapshot_week WHERE vehicleId = ? UNION ALL ${unsummedWeeks(Number.MAX_SAFE_INTEGER)})
           WHERE weekMs BETWEEN ${weekOf('?')} AND CAST(? AS INTEGER)
           GROUP BY weekMs / CAST(? AS INTEGER) ORDER BY atMs`,
          [vehicleId, vehicleId, vehicleId, fromMs, toMs, bucketMs],
        );
  },

  /** Sums up the weeks before the newest snapshot's. It changes no answer, so no query has to reload. */
  sumUpWeeks: vehicleId =>
    statementOn(
      null,
      `INSERT INTO snapshot_week ${unsummedWeeks(weekOf('(SELECT MAX(takenAtMs) FROM snapshot WHERE vehicleId = ?)'))}`,
      [vehicleId, vehicleId, vehicleId],
    ),
};
