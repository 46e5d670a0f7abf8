const WEEK_MS = 604_800_000;

const summaryOf = value =>
  `${value}Count INTEGER NOT NULL, ${value}Sum REAL, ${value}Low REAL, ${value}High REAL`;

// Later weeks go too, so that what is summed up is always the start of a car's history, with no holes.
const forgetFrom = row =>
  `DELETE FROM snapshot_week WHERE vehicleId = ${row}.vehicleId AND weekMs > ${row}.takenAtMs - ${WEEK_MS};`;

export default [
  'DROP INDEX snapshot_capacity',
  `CREATE TABLE new_range (
    vehicleId TEXT PRIMARY KEY NOT NULL,
    rangeKm REAL NOT NULL
  )`,
  // A cache for the long charts, which fill it.
  `CREATE TABLE snapshot_week (
    vehicleId TEXT NOT NULL,
    weekMs INTEGER NOT NULL,
    ${['atMs', 'socPct', 'rangeKm', 'cabinC', 'fullRangeKm'].map(summaryOf).join(', ')},
    PRIMARY KEY (vehicleId, weekMs)
  ) WITHOUT ROWID`,
  `CREATE TRIGGER snapshot_added AFTER INSERT ON snapshot BEGIN ${forgetFrom('NEW')} END`,
  `CREATE TRIGGER snapshot_removed AFTER DELETE ON snapshot BEGIN ${forgetFrom('OLD')} END`,
  `CREATE TRIGGER snapshot_changed AFTER UPDATE ON snapshot BEGIN ${forgetFrom('OLD')} ${forgetFrom('NEW')} END`,
];
