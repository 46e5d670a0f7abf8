import { expenseTable } from '@/models/ledger/tables';
import { ledgerRepositoryOf } from './ledgerRepository';

/** The `vehicleId` of an expense entered before there was a car. */
export const NO_VEHICLE = '';

const table = ledgerRepositoryOf(expenseTable, 'date');

export const expenseRepository = {
  ...table,

  assignUnowned: vehicleId =>
    table.statement('UPDATE expense SET vehicleId = ? WHERE vehicleId = ?', [
      vehicleId,
      NO_VEHICLE,
    ]),

  /** A null category is all of them. */
  pageIn: (db, vehicleId, category, cursor) =>
    table.page(db, vehicleId, {
      cursor,
      matching: category && { 'category = ?': category },
    }),

  /** `{heading, currency, minor}` for a month ("2026-10"). The heading is the category, as in the all-time sums. */
  sumsIn: (db, vehicleId, month) =>
    db.query(
      `SELECT category AS heading, currency, SUM(amountMinor) AS minor FROM expense INDEXED BY expense_date
       WHERE vehicleId = ? AND date BETWEEN ? AND ? GROUP BY category, currency`,
      [vehicleId, `${month}-01`, `${month}-31`],
    ),
};
