import { inspectionReportTable } from '@/models/inspection/tables';
import { repositoryOf } from '@/repositories/core/repository';

export const inspectionReportRepository = {
  ...repositoryOf(inspectionReportTable),

  all: db =>
    db.query('SELECT * FROM inspection_report ORDER BY createdAtMs DESC, id'),
};
