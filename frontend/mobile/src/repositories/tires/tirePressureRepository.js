// Reads the tire columns of the snapshot table. SQL thins the rows, so that few cross into JavaScript.
import { perWheel, WHEELS } from '@/models/status/reading';
import { HOUR_MS } from '@/utils/time';

const OUTLINE_BUCKET_MS = 6 * HOUR_MS;
const OUTLINE_NEWEST_COUNT = 4;

const eachWheel = sqlFor => WHEELS.map(sqlFor).join(', ');
const seenAtOf = wheel => `${wheel}SeenAtMs`;
const isKnown = wheel => `${wheel}Psi > 0`;
const meanOf = wheel => `AVG(NULLIF(${wheel}Psi, 0)) AS ${wheel}`;

const TIRE_COLUMNS = eachWheel(wheel => `${wheel}Psi, ${seenAtOf(wheel)}`);
const BUCKET = 'takenAtMs / CAST(? AS INTEGER)';
const IN_SPAN = 'FROM snapshot WHERE vehicleId = ? AND takenAtMs >= ?';
const BEFORE_SPAN = 'FROM snapshot WHERE vehicleId = ? AND takenAtMs < ?';

const newestFew = rows => `SELECT * FROM (
  SELECT takenAtMs, ${TIRE_COLUMNS} ${rows} ORDER BY takenAtMs DESC LIMIT ${OUTLINE_NEWEST_COUNT}
)`;

export const tirePressureRepository = {
  /**
   * Enough of the readings since `sinceMs` to judge a leak, oldest first: the first of every six hours,
   * the newest few, and the last few before. They are real rows, since an average would spread an odd value over its neighbours.
   */
  async outline(db, vehicleId, sinceMs) {
    const span = [vehicleId, sinceMs];
    const rows = await db.query(
      `SELECT MIN(takenAtMs) AS atMs, ${TIRE_COLUMNS} ${IN_SPAN}
       GROUP BY ${BUCKET}, ${eachWheel(isKnown)}
       UNION ${newestFew(IN_SPAN)} UNION ${newestFew(BEFORE_SPAN)} ORDER BY atMs`,
      [...span, OUTLINE_BUCKET_MS, ...span, ...span],
    );
    return rows.map(row => ({
      takenAtMs: row.atMs,
      tirePsi: perWheel(wheel => row[`${wheel}Psi`]),
      tireSeenAtMs: perWheel(wheel => row[seenAtOf(wheel)]),
    }));
  },

  /** The mean `{atMs, fl, fr, rl, rr}` of each bucket. What the sensors only repeated counts once. */
  trend: (db, vehicleId, { sinceMs, bucketMs }) =>
    db.query(
      `SELECT MAX(takenAtMs) AS atMs, ${eachWheel(meanOf)} FROM (
         SELECT MIN(takenAtMs) AS takenAtMs, ${TIRE_COLUMNS} ${IN_SPAN}
         GROUP BY ${TIRE_COLUMNS}, COALESCE(${eachWheel(seenAtOf)}, takenAtMs)
       ) GROUP BY ${BUCKET} ORDER BY atMs`,
      [vehicleId, sinceMs, bucketMs],
    ),
};
