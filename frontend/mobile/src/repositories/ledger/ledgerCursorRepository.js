import { ledgerCursorTable } from '@/models/ledger/tables';
import { repositoryOf } from '@/repositories/core/repository';

const table = repositoryOf(ledgerCursorTable);

export const ledgerCursorRepository = {
  ...table,
  forVehicle: table.oneBy('vehicleId'),
};
