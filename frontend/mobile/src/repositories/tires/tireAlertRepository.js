import { tireAlertTable } from '@/models/tires/tables';
import { repositoryOf } from '@/repositories/core/repository';

const table = repositoryOf(tireAlertTable);

export const tireAlertRepository = {
  ...table,

  /** Every alert, oldest first. */
  forVehicle: (db, vehicleId) =>
    table.select(
      db,
      'SELECT * FROM tire_alert WHERE vehicleId = ? ORDER BY detectedAtMs, id',
      [vehicleId],
    ),

  open: (db, vehicleId) =>
    table.select(
      db,
      'SELECT * FROM tire_alert WHERE vehicleId = ? AND resolvedAtMs IS NULL ORDER BY wheel, kind',
      [vehicleId],
    ),

  /** Of each wheel and kind, the open alert, or else the last to have ended. */
  newest: (db, vehicleId) =>
    table.select(
      db,
      `SELECT tire_alert.* FROM (
         SELECT id, MAX(COALESCE(resolvedAtMs, ${Number.MAX_SAFE_INTEGER}))
         FROM tire_alert WHERE vehicleId = ? GROUP BY wheel, kind
       ) JOIN tire_alert USING (id)`,
      [vehicleId],
    ),

  dismiss: (vehicleId, ids) =>
    table.statement(
      `UPDATE tire_alert SET dismissed = 1
     WHERE vehicleId = ? AND id IN (${ids.map(() => '?').join(', ')})`,
      [vehicleId, ...ids],
    ),
};
