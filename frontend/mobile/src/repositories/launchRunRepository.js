import { defineTable } from './table';

const table = defineTable('launch_run', {
  columns: ['id', 'atMs', 'targetKmh', 'seconds', 'peakG', 'samples'],
  json: ['samples'],
});

export const launchRunRepository = {
  ...table,

  /** Every run without its trace, newest first. */
  summaries: db =>
    db.query(
      'SELECT id, atMs, targetKmh, seconds, peakG FROM launch_run ORDER BY atMs DESC, id DESC',
    ),
};
