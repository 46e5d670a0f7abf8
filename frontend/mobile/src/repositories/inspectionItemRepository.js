import { defineTable } from './table';

export const inspectionItemRepository = {
  ...defineTable('inspection_item', {
    columns: ['reportId', 'itemNo', 'status', 'note', 'photoName'],
  }),

  forReport: (db, reportId) =>
    db.query('SELECT * FROM inspection_item WHERE reportId = ?', [reportId]),

  allStatuses: db => db.query('SELECT reportId, status FROM inspection_item'),

  removeForReport: reportId => [
    'DELETE FROM inspection_item WHERE reportId = ?',
    [reportId],
  ],
};
