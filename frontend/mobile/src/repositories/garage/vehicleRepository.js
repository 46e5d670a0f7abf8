import { vehicleTable } from '@/models/garage/tables';
import { repositoryOf } from '@/repositories/core/repository';
import { removeRowsOfCar } from '@/repositories/core/wholeTables';

const table = repositoryOf(vehicleTable);

export const vehicleRepository = {
  ...table,

  all: db => table.select(db, 'SELECT * FROM vehicle ORDER BY addedAtMs, id'),

  removeWithRecords: id => [...removeRowsOfCar(id), table.remove(id)],
};
