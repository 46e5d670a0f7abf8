import { readPaceTable } from '@/models/status/tables';
import { repositoryOf } from '@/repositories/core/repository';

const table = repositoryOf(readPaceTable);

export const readPaceRepository = {
  ...table,
  forVehicle: table.oneBy('vehicleId'),
};
