import { defineTable } from './table';

// kind: 'state', 'data' or 'wake'. cause: 'open', 'refresh', 'wake' or 'background'.
// result: the car's state, 'read' or 'sent' for the three kinds; else a kind of fault, or 'unanswered'.
export const carRequestRepository = {
  ...defineTable('car_request', {
    columns: ['vehicleId', 'atMs', 'kind', 'cause', 'result'],
  }),

  answer: ({ vehicleId, atMs, kind, cause }, result) => [
    `UPDATE car_request SET result = ?
     WHERE vehicleId = ? AND atMs = ? AND kind = ? AND cause = ? AND result = 'unanswered'`,
    [result, vehicleId, atMs, kind, cause],
  ],

  // Naming the cars lets the index find the rows.
  removeBefore: atMs => [
    'DELETE FROM car_request WHERE vehicleId IN (SELECT id FROM vehicle) AND atMs < ?',
    [atMs],
  ],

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
