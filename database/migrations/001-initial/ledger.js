/**
 * Triggers that keep a table's all-time sums in `ledger_total`, so that rankings and payback cost the same after ten
 * years as after ten days. `termsOf` gives the SQL for one row's part. Sums are integers, so they cannot drift.
 */
function runningTotals(table, termsOf) {
  const count = (row, sign) => {
    const { heading, currency, quantity, minor } = termsOf(row);
    const line = `vehicleId = ${row}.vehicleId AND ledger = '${table}' AND heading = ${heading} AND currency = ${currency}`;
    return `
      INSERT INTO ledger_total SELECT ${row}.vehicleId, '${table}', ${heading}, ${currency}, 0, 0, 0
        WHERE NOT EXISTS (SELECT 1 FROM ledger_total WHERE ${line});
      UPDATE ledger_total SET
        count = count ${sign} 1,
        thousandths = thousandths ${sign} CAST(ROUND(${quantity} * 1000) AS INTEGER),
        minor = minor ${sign} ${minor}
        WHERE ${line};
      DELETE FROM ledger_total WHERE ${line} AND count <= 0;`;
  };
  return [
    // INSERT OR REPLACE would drop the old row without running the delete trigger.
    `CREATE TRIGGER ${table}_replacing BEFORE INSERT ON ${table} BEGIN DELETE FROM ${table} WHERE id = NEW.id; END`,
    `CREATE TRIGGER ${table}_added AFTER INSERT ON ${table} BEGIN ${count('NEW', '+')} END`,
    `CREATE TRIGGER ${table}_removed AFTER DELETE ON ${table} BEGIN ${count('OLD', '-')} END`,
    `CREATE TRIGGER ${table}_changed AFTER UPDATE ON ${table} BEGIN ${count('OLD', '-')} ${count('NEW', '+')} END`,
  ];
}

export default [
  `CREATE TABLE trip (
    id TEXT PRIMARY KEY NOT NULL,
    vehicleId TEXT NOT NULL,
    startAtMs INTEGER NOT NULL,
    endAtMs INTEGER NOT NULL,
    distanceKm REAL NOT NULL,
    energyKwh REAL,
    startLat REAL,
    startLng REAL,
    endLat REAL,
    endLng REAL,
    source TEXT NOT NULL,
    edited INTEGER NOT NULL,
    recordedKm REAL NOT NULL,
    recordedKwh REAL
  )`,
  'CREATE INDEX trip_start ON trip (vehicleId, startAtMs, id)',
  'CREATE INDEX trip_end ON trip (vehicleId, endAtMs, startAtMs)',
  `CREATE TABLE charge_session (
    id TEXT PRIMARY KEY NOT NULL,
    vehicleId TEXT NOT NULL,
    startAtMs INTEGER NOT NULL,
    endAtMs INTEGER NOT NULL,
    kwh REAL NOT NULL,
    costMinor INTEGER,
    currency TEXT,
    pricePerKwh REAL,
    geofenceId TEXT,
    siteType TEXT NOT NULL,
    stationName TEXT,
    lat REAL,
    lng REAL,
    fastCharger INTEGER,
    source TEXT NOT NULL,
    edited INTEGER NOT NULL,
    costEdited INTEGER NOT NULL
  )`,
  'CREATE INDEX charge_session_start ON charge_session (vehicleId, startAtMs, id)',
  'CREATE INDEX charge_session_end ON charge_session (vehicleId, endAtMs, startAtMs)',
  `CREATE TABLE geofence (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    radiusM INTEGER NOT NULL,
    type TEXT NOT NULL,
    pricePerKwh REAL NOT NULL,
    currency TEXT NOT NULL
  )`,
  `CREATE TABLE expense (
    id TEXT PRIMARY KEY NOT NULL,
    vehicleId TEXT NOT NULL,
    date TEXT NOT NULL,
    category TEXT NOT NULL,
    amountMinor INTEGER NOT NULL,
    currency TEXT NOT NULL,
    note TEXT
  )`,
  'CREATE INDEX expense_date ON expense (vehicleId, date, id)',
  'CREATE INDEX expense_category ON expense (vehicleId, category, date, id)',
  `CREATE TABLE ledger_mark (
    vehicleId TEXT PRIMARY KEY NOT NULL,
    kwhPerRangeKm REAL,
    odometer TEXT,
    counter TEXT
  )`,
  `CREATE TABLE ledger_total (
    vehicleId TEXT NOT NULL,
    ledger TEXT NOT NULL,
    heading TEXT NOT NULL COLLATE NOCASE,
    currency TEXT NOT NULL,
    count INTEGER NOT NULL,
    thousandths INTEGER NOT NULL,
    minor INTEGER NOT NULL,
    PRIMARY KEY (vehicleId, ledger, heading, currency)
  ) WITHOUT ROWID`,
  ...runningTotals('trip', row => ({
    heading: "''",
    currency: "''",
    quantity: `${row}.distanceKm`,
    minor: 0,
  })),
  ...runningTotals('charge_session', row => ({
    heading: `COALESCE(${row}.geofenceId, ${row}.stationName, '')`,
    currency: `COALESCE(${row}.currency, '')`,
    quantity: `${row}.kwh`,
    minor: `COALESCE(${row}.costMinor, 0)`,
  })),
  ...runningTotals('expense', row => ({
    heading: `${row}.category`,
    currency: `${row}.currency`,
    quantity: 0,
    minor: `${row}.amountMinor`,
  })),
];
