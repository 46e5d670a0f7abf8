import { vehicleTable } from '@/models/garage/tables';
import { repositoryOf } from '@/repositories/core/repository';
import {
  moveRowsOfCar,
  removeRowsOfCar,
} from '@/repositories/core/wholeTables';

const table = repositoryOf(vehicleTable);

export const vehicleRepository = {
  ...table,

  all: db => table.select(db, 'SELECT * FROM vehicle ORDER BY addedAtMs, id'),

  changeId: (id, newId) => [
    ...moveRowsOfCar(id, newId),
    table.statement('UPDATE vehicle SET id = ? WHERE id = ?', [newId, id]),
  ],

  removeWithRecords: id => [...removeRowsOfCar(id), table.remove(id)],
};
