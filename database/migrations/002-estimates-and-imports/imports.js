export default [
  `CREATE TABLE last_import (
    vehicleId TEXT PRIMARY KEY NOT NULL,
    importedAtMs INTEGER NOT NULL,
    addedCar INTEGER NOT NULL,
    snapshotCount INTEGER NOT NULL,
    periods TEXT NOT NULL,
    replacedReading TEXT,
    billFingerprints TEXT NOT NULL
  )`,
  `CREATE TABLE last_import_page (
    vehicleId TEXT NOT NULL,
    snapshotTimes TEXT NOT NULL
  )`,
];
