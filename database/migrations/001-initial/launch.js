export default [
  // A run is the owner's, whichever car it was made in.
  `CREATE TABLE launch_run (
    id TEXT PRIMARY KEY NOT NULL,
    atMs INTEGER NOT NULL,
    targetKmh REAL NOT NULL,
    seconds REAL NOT NULL,
    peakG REAL NOT NULL,
    samples TEXT NOT NULL
  )`,
  'CREATE INDEX launch_run_list ON launch_run (atMs, id, targetKmh, seconds, peakG)',
];
