import { defineTable } from './table';

const table = defineTable('latest_reading', {
  columns: ['vehicleId', 'reading'],
  json: ['reading'],
});

export const latestReadingRepository = {
  ...table,

  async forVehicle(db, vehicleId) {
    const row = await db.first(
      'SELECT * FROM latest_reading WHERE vehicleId = ?',
      [vehicleId],
    );
    return table.fromRow(row)?.reading ?? null;
  },
};
