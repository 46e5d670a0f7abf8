import { inspectionItemTable } from '@/models/inspection/tables';
import { repositoryOf } from '@/repositories/core/repository';

const table = repositoryOf(inspectionItemTable);

export const inspectionItemRepository = {
  ...table,

  forReport: (db, reportId) =>
    db.query('SELECT * FROM inspection_item WHERE reportId = ?', [reportId]),

  allStatuses: db => db.query('SELECT reportId, status FROM inspection_item'),

  removeForReport: reportId =>
    table.statement('DELETE FROM inspection_item WHERE reportId = ?', [
      reportId,
    ]),
};
