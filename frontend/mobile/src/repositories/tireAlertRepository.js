import { defineTable } from './table';

const table = defineTable('tire_alert', {
  columns: [
    'id',
    'vehicleId',
    'wheel',
    'kind',
    'detectedAtMs',
    'dismissed',
    'resolvedAtMs',
    'tirePsi',
    'resolvedTirePsi',
    'lostPsi',
    'lostOverMs',
  ],
  booleans: ['dismissed'],
  json: ['tirePsi', 'resolvedTirePsi'],
});

const select = async (db, sql, values) =>
  (await db.query(sql, values)).map(table.fromRow);

export const tireAlertRepository = {
  ...table,

  /** Every alert, oldest first. */
  forVehicle: (db, vehicleId) =>
    select(
      db,
      'SELECT * FROM tire_alert WHERE vehicleId = ? ORDER BY detectedAtMs, id',
      [vehicleId],
    ),

  open: (db, vehicleId) =>
    select(
      db,
      'SELECT * FROM tire_alert WHERE vehicleId = ? AND resolvedAtMs IS NULL ORDER BY wheel, kind',
      [vehicleId],
    ),

  /** The newest alert of each wheel and kind. */
  newest: (db, vehicleId) =>
    select(
      db,
      `SELECT tire_alert.* FROM (
         SELECT id, MAX(detectedAtMs) FROM tire_alert WHERE vehicleId = ? GROUP BY wheel, kind
       ) JOIN tire_alert USING (id)`,
      [vehicleId],
    ),

  dismiss: (vehicleId, ids) => [
    `UPDATE tire_alert SET dismissed = 1
     WHERE vehicleId = ? AND id IN (${ids.map(() => '?').join(', ')})`,
    [vehicleId, ...ids],
  ],
};
