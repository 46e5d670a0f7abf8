import { chargeSessionTable } from '@/models/ledger/tables';
import { timedRepositoryOf } from './timedRepository';

const table = timedRepositoryOf(chargeSessionTable);

export const chargeSessionRepository = {
  ...table,

  /** Those whose energy or place was worked out, not seen. */
  estimates: (db, vehicleId) =>
    table.where(
      db,
      "vehicleId = ? AND (source = 'gap' OR placedBy = 'guess')",
      [vehicleId],
    ),

  bills: (db, vehicleId) =>
    table.where(db, "vehicleId = ? AND source = 'billed'", [vehicleId]),

  /** Every car's sessions that have a position but no site type, newest first. */
  unplaced: (db, limit = -1) =>
    table.where(
      db,
      "siteType = 'unknown' AND lat IS NOT NULL AND kwh > 0 ORDER BY startAtMs DESC LIMIT ?",
      [limit],
    ),

  /** Every car's sessions that belong to this geofence or to none. */
  inOrOutside: (db, geofenceId) =>
    table.where(db, 'geofenceId = ? OR geofenceId IS NULL', [geofenceId]),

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
