const addColumns = (table, columns) =>
  columns.map(column => `ALTER TABLE ${table} ADD COLUMN ${column}`);

const RECORDED_TIMES = ['recordedStartMs INTEGER', 'recordedEndMs INTEGER'];

/** Adds a session to the all-time sums, or takes it out. One with no energy left is covered or deleted, and is in none. */
function countSession(row, sign) {
  const heading = `COALESCE(${row}.geofenceId, ${row}.stationName, '')`;
  const currency = `COALESCE(${row}.currency, '')`;
  const line = `vehicleId = ${row}.vehicleId AND ledger = 'charge_session' AND heading = ${heading} AND currency = ${currency}`;
  return `
    INSERT INTO ledger_total SELECT ${row}.vehicleId, 'charge_session', ${heading}, ${currency}, 0, 0, 0
      WHERE NOT EXISTS (SELECT 1 FROM ledger_total WHERE ${line});
    UPDATE ledger_total SET
      count = count ${sign} 1,
      thousandths = thousandths ${sign} CAST(ROUND(${row}.kwh * 1000) AS INTEGER),
      minor = minor ${sign} COALESCE(${row}.costMinor, 0)
      WHERE ${line} AND ${row}.kwh > 0;
    DELETE FROM ledger_total WHERE ${line} AND count <= 0;`;
}

const replaceTrigger = (name, event, body) => [
  `DROP TRIGGER ${name}`,
  `CREATE TRIGGER ${name} AFTER ${event} ON charge_session BEGIN ${body} END`,
];

export default [
  ...addColumns('trip', [...RECORDED_TIMES, 'statedKm REAL', 'statedKwh REAL']),
  ...addColumns('charge_session', [
    ...RECORDED_TIMES,
    'recordedKwh REAL',
    'statedKwh REAL',
    'separate INTEGER',
    'basis TEXT',
    'placedBy TEXT',
  ]),
  ...addColumns('ledger_mark', ['charging TEXT']),
  'CREATE INDEX trip_edited ON trip (vehicleId) WHERE edited = 1',
  'CREATE INDEX charge_session_edited ON charge_session (vehicleId) WHERE edited = 1',
  ...replaceTrigger('charge_session_added', 'INSERT', countSession('NEW', '+')),
  ...replaceTrigger(
    'charge_session_removed',
    'DELETE',
    countSession('OLD', '-'),
  ),
  ...replaceTrigger(
    'charge_session_changed',
    'UPDATE',
    countSession('OLD', '-') + countSession('NEW', '+'),
  ),
];
