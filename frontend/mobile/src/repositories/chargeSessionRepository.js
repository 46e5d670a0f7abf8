import { defineLedgerTable } from './ledgerTable';

const table = defineLedgerTable('charge_session', {
  columns: [
    'id',
    'vehicleId',
    'startAtMs',
    'endAtMs',
    'kwh',
    'costMinor',
    'currency',
    'pricePerKwh',
    'geofenceId',
    'siteType',
    'stationName',
    'lat',
    'lng',
    'fastCharger',
    'source',
    'edited',
    'costEdited',
  ],
  booleans: ['fastCharger', 'edited', 'costEdited'],
  datedBy: 'startAtMs',
});

export const chargeSessionRepository = {
  ...table,

  overlapping: (db, { vehicleId, startAtMs, endAtMs }) =>
    table.where(db, 'vehicleId = ? AND endAtMs >= ? AND startAtMs <= ?', [
      vehicleId,
      startAtMs,
      endAtMs,
    ]),

  /** Every car's sessions that have a position but belong to no geofence, newest first. */
  unplaced: db =>
    table.where(
      db,
      'geofenceId IS NULL AND lat IS NOT NULL ORDER BY startAtMs DESC',
    ),

  /** `{siteType, source, currency, count, kwh, minor}` for the sessions that start in a period. */
  sumsBetween: (db, vehicleId, { fromMs, untilMs }) =>
    db.query(
      `SELECT siteType, source, currency, COUNT(*) AS count, SUM(kwh) AS kwh, SUM(costMinor) AS minor
       FROM charge_session WHERE vehicleId = ? AND startAtMs >= ? AND startAtMs < ?
       GROUP BY siteType, source, currency`,
      [vehicleId, fromMs, untilMs],
    ),

  relabelFor: ({ id, name, type }) => [
    'UPDATE charge_session SET stationName = ?, siteType = ? WHERE geofenceId = ?',
    [name, type, id],
  ],

  detachFrom: geofenceId => [
    'UPDATE charge_session SET geofenceId = NULL WHERE geofenceId = ?',
    [geofenceId],
  ],
};
