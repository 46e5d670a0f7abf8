import { snapshotTable } from '@/models/status/tables';
import { repositoryOf } from '@/repositories/core/repository';

const table = repositoryOf(snapshotTable);

function withTiresByWheel({
  flPsi,
  frPsi,
  rlPsi,
  rrPsi,
  flSeenAtMs,
  frSeenAtMs,
  rlSeenAtMs,
  rrSeenAtMs,
  ...rest
}) {
  return {
    ...rest,
    tirePsi: { fl: flPsi, fr: frPsi, rl: rlPsi, rr: rrPsi },
    tireSeenAtMs: {
      fl: flSeenAtMs,
      fr: frSeenAtMs,
      rl: rlSeenAtMs,
      rr: rrSeenAtMs,
    },
  };
}

export const snapshotRepository = {
  ...table,

  /** The last `{odometerKm}` that was read by a moment, or null. */
  odometerAsOf: (db, vehicleId, atMs) =>
    db.first(
      `SELECT odometerKm FROM snapshot WHERE vehicleId = ? AND takenAtMs <= ? AND odometerKm > 0
       ORDER BY takenAtMs DESC LIMIT 1`,
      [vehicleId, atMs],
    ),

  /** Newest first, from `sinceMs` up to but not including `beforeMs`. */
  async page(
    db,
    vehicleId,
    { sinceMs = 0, beforeMs = Number.MAX_SAFE_INTEGER, limit },
  ) {
    const rows = await table.select(
      db,
      `SELECT * FROM snapshot WHERE vehicleId = ? AND takenAtMs >= ? AND takenAtMs < ?
       ORDER BY takenAtMs DESC LIMIT ?`,
      [vehicleId, sinceMs, beforeMs, limit],
    );
    return rows.map(withTiresByWheel);
  },

  /** Whether one lies strictly between two times. */
  existsBetween: async (db, vehicleId, afterMs, beforeMs) =>
    (await db.first(
      'SELECT 1 FROM snapshot WHERE vehicleId = ? AND takenAtMs > ? AND takenAtMs < ? LIMIT 1',
      [vehicleId, afterMs, beforeMs],
    )) !== null,

  /** Oldest first, with only the fields that say what the battery held and why that changed. */
  batteryTrail: (db, vehicleId, sinceMs) =>
    table.select(
      db,
      `SELECT takenAtMs, rangeKm, shownRangeKm, socPct, shownSocPct, usableSocPct, chargingState,
         energyAddedKwh, odometerKm, gear, fastCharger, climateOn, locked, sentryOn
       FROM snapshot WHERE vehicleId = ? AND takenAtMs >= ? ORDER BY takenAtMs`,
      [vehicleId, sinceMs],
    ),
};
