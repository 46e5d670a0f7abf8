import { MIN_CHARGE_KWH } from '@/models/history/capacity';
import { dropImpossibleValues, perWheel } from '@/models/status/reading';
import { snapshotRepository } from '@/repositories/status/snapshotRepository';

const PAGE_SIZE = 500;
const NO_TIRES = {
  tirePsi: perWheel(() => null),
  tireSeenAtMs: perWheel(() => null),
};

async function select(db, vehicleId, clause, values) {
  const rows = await snapshotRepository.where(
    db,
    `vehicleId = ? AND ${clause}`,
    [vehicleId, ...values],
  );
  // Version 1 stored whatever the car sent.
  return rows.map(row => dropImpossibleValues(Object.assign(row, NO_TIRES)));
}

const timeOf = async (db, vehicleId, aggregate, condition, ms) =>
  (
    await db.first(
      `SELECT ${aggregate}(takenAtMs) AS ms FROM snapshot WHERE vehicleId = ? AND takenAtMs ${condition} ?`,
      [vehicleId, ms],
    )
  ).ms;

/** Snapshots as the source of trips and sessions. Pages are oldest first. */
export const ledgerSnapshotRepository = {
  lastTimeUpTo: (db, vehicleId, ms) => timeOf(db, vehicleId, 'MAX', '<=', ms),
  firstTimeFrom: (db, vehicleId, ms) => timeOf(db, vehicleId, 'MIN', '>=', ms),

  pageUpTo: async (db, vehicleId, ms) =>
    (
      await select(
        db,
        vehicleId,
        'takenAtMs <= ? ORDER BY takenAtMs DESC LIMIT ?',
        [ms, PAGE_SIZE],
      )
    ).reverse(),

  pageAfter: (db, vehicleId, afterMs, untilMs) =>
    select(
      db,
      vehicleId,
      'takenAtMs > ? AND takenAtMs <= ? ORDER BY takenAtMs LIMIT ?',
      [afterMs, untilMs, PAGE_SIZE],
    ),

  /** The first whose counters can rate the car, if any. */
  firstWithCharge: async (db, vehicleId) =>
    (
      await select(
        db,
        vehicleId,
        'energyAddedKwh >= ? AND rangeAddedKm > 0 ORDER BY takenAtMs LIMIT 1',
        [MIN_CHARGE_KWH],
      )
    )[0],
};
