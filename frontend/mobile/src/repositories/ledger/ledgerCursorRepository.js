import { ledgerCursorTable } from '@/models/ledger/tables';
import { repositoryOf } from '@/repositories/core/repository';

const table = repositoryOf(ledgerCursorTable);

export const ledgerCursorRepository = {
  ...table,
  forVehicle: table.oneBy('vehicleId'),

  /** Those that version 1 left. */
  unbalanced: db => table.where(db, 'charging IS NULL'),

  removeFor: vehicleId =>
    table.statement('DELETE FROM ledger_mark WHERE vehicleId = ?', [vehicleId]),
};
