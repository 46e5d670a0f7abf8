import { chargeSessionTable } from '@/models/ledger/tables';
import { ledgerRepositoryOf } from './ledgerRepository';

const table = ledgerRepositoryOf(chargeSessionTable, 'startAtMs');

export const chargeSessionRepository = {
  ...table,

  /** Ends included, as a session may be an instant. The plus keeps SQLite on the index of end times. */
  overlapping: (db, { vehicleId, startAtMs, endAtMs }) =>
    table.where(
      db,
      'vehicleId = ? AND endAtMs >= ? AND +startAtMs <= CAST(? AS INTEGER)',
      [vehicleId, startAtMs, endAtMs],
    ),

  pageBetween: (db, vehicleId, { fromMs, untilMs }, cursor) =>
    table.page(db, vehicleId, {
      cursor,
      matching: { 'startAtMs >= ?': fromMs, 'startAtMs < ?': untilMs },
    }),

  /** Every car's sessions that have a position but no site type, newest first. */
  unplaced: (db, limit = -1) =>
    table.where(
      db,
      "siteType = 'unknown' AND lat IS NOT NULL ORDER BY startAtMs DESC LIMIT ?",
      [limit],
    ),

  /** `{siteType, source, edited, currency, count, kwh, minor}` for the sessions that start in a period. */
  sumsBetween: (db, vehicleId, { fromMs, untilMs }) =>
    db.query(
      `SELECT siteType, source, edited, currency, COUNT(*) AS count, SUM(kwh) AS kwh, SUM(costMinor) AS minor
       FROM charge_session WHERE vehicleId = ? AND startAtMs >= ? AND startAtMs < ?
       GROUP BY siteType, source, edited, currency`,
      [vehicleId, fromMs, untilMs],
    ),

  relabelFor: ({ id, name, type }) =>
    table.statement(
      'UPDATE charge_session SET stationName = ?, siteType = ? WHERE geofenceId = ? AND (stationName IS NOT ? OR siteType != ?)',
      [name, type, id, name, type],
    ),

  detachFrom: geofenceId =>
    table.statement(
      'UPDATE charge_session SET geofenceId = NULL WHERE geofenceId = ?',
      [geofenceId],
    ),
};
