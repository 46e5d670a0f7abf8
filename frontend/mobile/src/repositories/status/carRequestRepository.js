import { carRequestTable } from '@/models/status/tables';
import { repositoryOf } from '@/repositories/core/repository';

const table = repositoryOf(carRequestTable);

export const carRequestRepository = {
  ...table,

  answer: ({ vehicleId, atMs, kind, cause }, result) =>
    table.statement(
      `UPDATE car_request SET result = ?
     WHERE vehicleId = ? AND atMs = ? AND kind = ? AND cause = ? AND result = 'unanswered'`,
      [result, vehicleId, atMs, kind, cause],
    ),

  // Naming the cars lets the index find the rows.
  removeBefore: atMs =>
    table.statement(
      'DELETE FROM car_request WHERE vehicleId IN (SELECT id FROM vehicle) AND atMs < ?',
      [atMs],
    ),

  /** What was asked and seen in each slot of `slotMs` that holds a request. */
  slots: (db, vehicleId, { sinceMs, slotMs }) =>
    db.query(
      `SELECT atMs - atMs % CAST(? AS INTEGER) AS startMs,
         SUM(result IN ('online', 'read')) AS online,
         SUM(result IN ('asleep', 'offline')) AS resting,
         SUM(kind = 'state') AS checks,
         SUM(result = 'read') AS readings,
         SUM(kind = 'wake' AND result <> 'withheld') AS wakes
       FROM car_request WHERE vehicleId = ? AND atMs >= ? GROUP BY 1 ORDER BY 1`,
      [slotMs, vehicleId, sinceMs],
    ),

  /** Newest first. `before` is the last row of the page before. */
  page: (db, vehicleId, { sinceMs, withChecks, before, limit }) =>
    db.query(
      `SELECT rowid AS id, atMs, kind, cause, result FROM car_request
       WHERE vehicleId = ? AND atMs >= ? ${withChecks ? '' : "AND kind <> 'state'"}
         ${before ? 'AND atMs <= ? AND (atMs < ? OR rowid < ?)' : ''}
       ORDER BY atMs DESC, rowid DESC LIMIT ?`,
      [
        vehicleId,
        sinceMs,
        ...(before ? [before.atMs, before.atMs, before.id] : []),
        limit,
      ],
    ),
};
