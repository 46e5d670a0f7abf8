import { defineTable } from './table';

export const inspectionReportRepository = {
  ...defineTable('inspection_report', {
    columns: ['id', 'carName', 'vinEnd', 'createdAtMs'],
  }),

  all: db =>
    db.query('SELECT * FROM inspection_report ORDER BY createdAtMs DESC, id'),
};
