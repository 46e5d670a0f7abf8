// Over a few points, the car's time to its limit is mostly rounding.
const LEAST_POINTS_TO_GO = 5;

export const outlookQueries = {
  /** The answered state checks after a time, oldest first. */
  async checksAfter(db, vehicleId, afterMs) {
    const rows = await db.query(
      `SELECT atMs, cause, result FROM car_request
       WHERE vehicleId = ? AND atMs > ? AND kind = 'state' AND result IN ('online', 'asleep', 'offline')
       ORDER BY atMs`,
      [vehicleId, afterMs],
    );
    return rows.map(({ atMs, cause, result }) => ({
      atMs,
      awake: result === 'online',
      inBackground: cause === 'background',
    }));
  },

  /** The time from which a car has `count` snapshots, or 0 if it has fewer. */
  async startOfNewest(db, vehicleId, count) {
    const row = await db.first(
      'SELECT takenAtMs FROM snapshot WHERE vehicleId = ? ORDER BY takenAtMs DESC LIMIT 1 OFFSET ?',
      [vehicleId, count - 1],
    );
    return row?.takenAtMs ?? 0;
  },

  /** The newest snapshot that shows how quickly the car charges away from fast chargers, or null. */
  lastSlowCharge: (db, vehicleId, sinceMs) =>
    db.first(
      `SELECT socPct, chargeLimitPct, minutesToLimit FROM snapshot
       WHERE vehicleId = ? AND takenAtMs >= ? AND chargingState = 'Charging' AND fastCharger IS NOT 1
         AND minutesToLimit > 0 AND chargeLimitPct - socPct >= ${LEAST_POINTS_TO_GO}
       ORDER BY takenAtMs DESC LIMIT 1`,
      [vehicleId, sinceMs],
    ),
};
