import { withEveryField } from '@/models/status/latestReading';
import { latestReadingTable } from '@/models/status/tables';
import { repositoryOf } from '@/repositories/core/repository';

const table = repositoryOf(latestReadingTable);

export const latestReadingRepository = {
  ...table,

  async forVehicle(db, vehicleId) {
    const row = await table.oneBy('vehicleId')(db, vehicleId);
    return row && withEveryField(row.reading);
  },

  removeFor: vehicleId =>
    table.statement('DELETE FROM latest_reading WHERE vehicleId = ?', [
      vehicleId,
    ]),
};
