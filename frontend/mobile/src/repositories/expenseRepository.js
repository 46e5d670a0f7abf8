import { defineLedgerTable } from './ledgerTable';

export const expenseRepository = {
  ...defineLedgerTable('expense', {
    columns: [
      'id',
      'vehicleId',
      'date',
      'category',
      'amountMinor',
      'currency',
      'note',
    ],
    datedBy: 'date',
  }),

  /** `{currency, minor}` for one category in a month ("2026-10"). */
  sumsIn: (db, vehicleId, month, category) =>
    db.query(
      `SELECT currency, SUM(amountMinor) AS minor FROM expense
       WHERE vehicleId = ? AND category = ? AND date BETWEEN ? AND ? GROUP BY currency`,
      [vehicleId, category, `${month}-01`, `${month}-31`],
    ),
};
