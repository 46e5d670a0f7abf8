import { newRangeTable } from '@/models/history/tables';
import { repositoryOf } from '@/repositories/core/repository';

const table = repositoryOf(newRangeTable);

export const newRangeRepository = {
  save: table.save,
  forVehicle: table.oneBy('vehicleId'),
  clear: vehicleId =>
    table.statement('DELETE FROM new_range WHERE vehicleId = ?', [vehicleId]),
};
