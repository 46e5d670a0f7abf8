import { defineTable } from './table';

// How far a car's odometer and charge counter have been turned into trips and sessions.
const table = defineTable('ledger_mark', {
  columns: ['vehicleId', 'kwhPerRangeKm', 'odometer', 'counter'],
  json: ['odometer', 'counter'],
});

export const ledgerMarkRepository = {
  ...table,

  forVehicle: async (db, vehicleId) =>
    table.fromRow(
      await db.first('SELECT * FROM ledger_mark WHERE vehicleId = ?', [
        vehicleId,
      ]),
    ),
};
