import { carStateTable } from '@/models/status/tables';
import { repositoryOf } from '@/repositories/core/repository';

const table = repositoryOf(carStateTable);

export const carStateRepository = {
  ...table,
  forVehicle: table.oneBy('vehicleId'),
};
