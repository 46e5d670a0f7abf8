export default [
  // The id is the VIN: the maker's own ids change, and can exceed 2^53.
  `CREATE TABLE vehicle (
    id TEXT PRIMARY KEY NOT NULL,
    displayName TEXT NOT NULL,
    model TEXT NOT NULL,
    year INTEGER,
    isDemo INTEGER NOT NULL,
    wrapId TEXT,
    addedAtMs INTEGER NOT NULL
  )`,
  `CREATE TABLE snapshot (
    vehicleId TEXT NOT NULL,
    takenAtMs INTEGER NOT NULL,
    carState TEXT NOT NULL,
    rangeKm REAL,
    socPct INTEGER,
    shownSocPct INTEGER,
    usableSocPct INTEGER,
    batteryCapKwhEst REAL,
    chargingState TEXT,
    chargerKw REAL,
    chargeLimitPct INTEGER,
    minutesToLimit INTEGER,
    energyAddedKwh REAL,
    rangeAddedKm REAL,
    fastCharger INTEGER,
    cabinC REAL,
    outsideC REAL,
    climateOn INTEGER,
    locked INTEGER,
    sentryOn INTEGER,
    odometerKm REAL,
    gear TEXT,
    lat REAL,
    lng REAL,
    flPsi REAL,
    frPsi REAL,
    rlPsi REAL,
    rrPsi REAL,
    flSeenAtMs INTEGER,
    frSeenAtMs INTEGER,
    rlSeenAtMs INTEGER,
    rrSeenAtMs INTEGER,
    PRIMARY KEY (vehicleId, takenAtMs)
  ) WITHOUT ROWID`,
  `CREATE INDEX snapshot_capacity ON snapshot (vehicleId, takenAtMs, batteryCapKwhEst)
    WHERE batteryCapKwhEst IS NOT NULL`,
  `CREATE TABLE latest_reading (
    vehicleId TEXT PRIMARY KEY NOT NULL,
    reading TEXT NOT NULL
  )`,
  `CREATE TABLE car_state (
    vehicleId TEXT PRIMARY KEY NOT NULL,
    carState TEXT NOT NULL,
    sinceMs INTEGER NOT NULL,
    checkedAtMs INTEGER NOT NULL,
    restedAtMs INTEGER
  )`,
  `CREATE TABLE read_pace (
    vehicleId TEXT PRIMARY KEY NOT NULL,
    askedAtMs INTEGER NOT NULL,
    waitMs INTEGER NOT NULL,
    reason TEXT NOT NULL
  )`,
  `CREATE TABLE car_request (
    vehicleId TEXT NOT NULL,
    atMs INTEGER NOT NULL,
    kind TEXT NOT NULL,
    cause TEXT NOT NULL,
    result TEXT NOT NULL
  )`,
  'CREATE INDEX car_request_time ON car_request (vehicleId, atMs)',
];
