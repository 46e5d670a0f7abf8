import { WAKE_MAY_HAVE_ARRIVED } from '@/models/status/requestRecord';
import { carRequestTable } from '@/models/status/tables';
import { repositoryOf } from '@/repositories/core/repository';
import { DAY_MS } from '@/utils/time';

const table = repositoryOf(carRequestTable);

const DAY = `atMs / ${DAY_MS}`;
const ARRIVED = WAKE_MAY_HAVE_ARRIVED.map(result => `'${result}'`).join();

export const carRequestRepository = {
  ...table,

  answer: ({ vehicleId, atMs, kind, cause }, result) =>
    table.statement(
      `UPDATE car_request SET result = ?
     WHERE vehicleId = ? AND atMs = ? AND kind = ? AND cause = ? AND result = 'unanswered'`,
      [result, vehicleId, atMs, kind, cause],
    ),

  /** Keeps the days on which the newest requests were made. It goes by their order, so that a wrong clock cannot age them. */
  keepNewestDays: days =>
    table.statement(
      `DELETE FROM car_request WHERE ${DAY} NOT IN
         (SELECT ${DAY} FROM car_request GROUP BY 1 ORDER BY MAX(rowid) DESC LIMIT ?)`,
      [days],
    ),

  newest: (db, { vehicleId, kind, cause, afterMs, untilMs }) =>
    db.first(
      `SELECT atMs, result FROM car_request
       WHERE vehicleId = ? AND atMs > ? AND atMs <= ? AND kind = ? AND cause = ?
       ORDER BY atMs DESC LIMIT 1`,
      [vehicleId, afterMs, untilMs, kind, cause],
    ),

  /** What was asked and seen in each slot of `slotMs` that holds a request. */
  slots: (db, vehicleId, { sinceMs, slotMs }) =>
    db.query(
      `SELECT atMs - atMs % CAST(? AS INTEGER) AS startMs,
         SUM(result IN ('online', 'read')) AS online,
         SUM(result IN ('asleep', 'offline')) AS resting,
         SUM(kind = 'state') AS checks,
         SUM(result = 'read') AS readings,
         SUM(kind = 'wake' AND result IN (${ARRIVED})) AS wakes,
         SUM(kind = 'wake' AND result NOT IN (${ARRIVED}, 'withheld')) AS refusedWakes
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
