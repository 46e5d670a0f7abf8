export default [
  `CREATE TABLE trip_route (
    id TEXT NOT NULL PRIMARY KEY,
    vehicleId TEXT NOT NULL,
    kept INTEGER NOT NULL,
    topKmh REAL NOT NULL,
    peakG REAL NOT NULL,
    points TEXT NOT NULL
  )`,
  'CREATE INDEX trip_route_unanswered ON trip_route (id) WHERE kept = 0',
];
