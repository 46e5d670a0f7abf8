export const ledgerTotalRepository = {
  /**
   * The sums of a repository's table, one line per `heading` (a geofence id, station name or category) and currency.
   * `quantity` is km for trips and kWh for sessions. Unpriced lines have a null currency.
   */
  of: (db, vehicleId, { name }) =>
    db.query(
      `SELECT heading, NULLIF(currency, '') AS currency, count, thousandths / 1000.0 AS quantity, minor
       FROM ledger_total WHERE vehicleId = ? AND ledger = ?`,
      [vehicleId, name],
    ),
};
