import { tripTable } from '@/models/ledger/tables';
import { ledgerRepositoryOf } from './ledgerRepository';

const table = ledgerRepositoryOf(tripTable, 'startAtMs');

export const tripRepository = {
  ...table,

  /** Listed or not. The plus keeps SQLite on the index of end times, where recent trips are a short range. */
  overlapping: (db, { vehicleId, startAtMs, endAtMs }) =>
    table.where(
      db,
      'vehicleId = ? AND endAtMs > ? AND +startAtMs < CAST(? AS INTEGER)',
      [vehicleId, startAtMs, endAtMs],
    ),

  /** `{source, edited, distanceKm}` for the trips that start in a period. */
  sumsBetween: (db, vehicleId, { fromMs, untilMs }) =>
    db.query(
      `SELECT source, edited, SUM(distanceKm) AS distanceKm FROM trip
       WHERE vehicleId = ? AND startAtMs >= ? AND startAtMs < ? GROUP BY source, edited`,
      [vehicleId, fromMs, untilMs],
    ),
};
