// Work on any table as a whole, for export, backup, restore and the demo. Rows come as they are stored.

const PAGE_ROWS = 1000;

// Each order is unique and has an index, so that a page costs the same wherever it starts. The rest go by rowid.
const ORDERS = {
  snapshot: ['vehicleId', 'takenAtMs'],
  trip: ['vehicleId', 'startAtMs', 'id'],
  charge_session: ['vehicleId', 'startAtMs', 'id'],
  expense: ['vehicleId', 'date', 'id'],
};

const HOLDINGS = {
  cars: 'vehicle',
  snapshots: 'snapshot',
  trips: 'trip WHERE distanceKm > 0',
  sessions: 'charge_session',
  places: 'geofence',
  expenses: 'expense',
  tireAlerts: 'tire_alert',
  launchRuns: 'launch_run',
  inspections: 'inspection_report',
  photos: 'inspection_item WHERE photoName IS NOT NULL',
};

/** How many there are of each thing that an owner knows, in the tables whose names start with `prefix`. */
export function countHoldings(db, prefix = '') {
  const counts = Object.entries(HOLDINGS).map(
    ([name, rows]) => `(SELECT COUNT(*) FROM ${prefix}${rows}) AS ${name}`,
  );
  return db.first(`SELECT ${counts.join(', ')}`);
}

export async function countRows(db, tables) {
  const counts = tables.map(table => `(SELECT COUNT(*) FROM ${table})`);
  return (await db.first(`SELECT ${counts.join(' + ')} AS total`)).total;
}

/** The statements that empty every table. */
export const emptyAll = async db =>
  (await db.query("SELECT name FROM sqlite_master WHERE type = 'table'")).map(
    ({ name }) => [`DELETE FROM ${name}`, []],
  );

export const columnsOf = async (db, table) =>
  (await db.query(`PRAGMA table_info(${table})`)).map(
    ({ name, type, notnull }) => ({ name, type, required: notnull === 1 }),
  );

/** Hands `take` a table's rows a page at a time. SQLite reads one page ahead meanwhile, and no further. */
export async function eachPage(db, table, take) {
  const order = ORDERS[table] ?? ['rowid'];
  const select = `SELECT ${ORDERS[table] ? '*' : 'rowid AS rowid, *'} FROM ${table}`;
  const pageAfter = last =>
    db.query(
      `${select} ${last ? `WHERE (${order}) > (${order.map(() => '?')})` : ''} ORDER BY ${order} LIMIT ${PAGE_ROWS}`,
      last ? order.map(column => last[column]) : [],
    );

  let page = pageAfter(null);
  let rows = await page;
  while (rows.length > 0) {
    const nextPage = pageAfter(rows.at(-1));
    [rows] = await Promise.all([nextPage, page.then(take)]);
    page = nextPage;
  }
}
