/** A car's all-time sums. Triggers keep them, so there is nothing to write, export or back up. */
export const ledgerTotalRepository = {
  /**
   * One line per `ledger` (a table's name), `heading` (a geofence id, station name or category) and currency.
   * `quantity` is km for trips and kWh for sessions. Unpriced lines have a null currency.
   */
  forVehicle: (db, vehicleId) =>
    db.query(
      `SELECT ledger, heading, NULLIF(currency, '') AS currency, count, thousandths / 1000.0 AS quantity, minor
       FROM ledger_total WHERE vehicleId = ?`,
      [vehicleId],
    ),
};
