import { snapshotRepository } from '@/repositories/status/snapshotRepository';

/** Oldest first, from `sinceMs` up to but not including `beforeMs`. */
export const snapshotsBetween = async (db, vehicleId, sinceMs, beforeMs) =>
  (
    await snapshotRepository.page(db, vehicleId, {
      sinceMs,
      beforeMs,
      limit: -1,
    })
  ).reverse();

/** The nearest `{takenAtMs, odometerKm}` before or after a time, in a list that is empty if there is none. */
export const nearestOdometer = (db, vehicleId, side, atMs) =>
  db.query(
    `SELECT takenAtMs, odometerKm FROM snapshot WHERE vehicleId = ? AND odometerKm IS NOT NULL AND
     ${side === 'before' ? 'takenAtMs < ? ORDER BY takenAtMs DESC' : 'takenAtMs >= ? ORDER BY takenAtMs'} LIMIT 1`,
    [vehicleId, atMs],
  );
