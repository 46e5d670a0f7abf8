import { launchRunTable } from '@/models/launch/tables';
import { repositoryOf } from '@/repositories/core/repository';

export const launchRunRepository = {
  ...repositoryOf(launchRunTable),

  /** Every run without its trace, newest first. */
  summaries: db =>
    db.query(
      'SELECT id, atMs, targetKmh, seconds, peakG FROM launch_run ORDER BY atMs DESC, id DESC',
    ),
};
