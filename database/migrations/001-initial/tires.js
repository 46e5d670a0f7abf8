export default [
  // One row an episode. It is open while resolvedAtMs is null.
  // tirePsi and resolvedTirePsi hold the four pressures at its start and end, as JSON.
  `CREATE TABLE tire_alert (
    id TEXT PRIMARY KEY NOT NULL,
    vehicleId TEXT NOT NULL,
    wheel TEXT NOT NULL CHECK (wheel IN ('fl', 'fr', 'rl', 'rr')),
    kind TEXT NOT NULL CHECK (kind IN ('slowLeak', 'low')),
    detectedAtMs INTEGER NOT NULL,
    dismissed INTEGER NOT NULL,
    resolvedAtMs INTEGER,
    tirePsi TEXT NOT NULL,
    resolvedTirePsi TEXT,
    lostPsi REAL,
    lostOverMs INTEGER
  )`,
  'CREATE INDEX tire_alert_episode ON tire_alert (vehicleId, wheel, kind, detectedAtMs)',
];
