// Work on any described table as a whole, for export, backup, restore and the demo. Rows come as they are stored.
import { TABLES } from '@/models/storage/tables';
import { statementOn } from './repository';

const PAGE_ROWS = 1000;

/** How many there are of each thing that an owner knows, in the tables whose names start with `prefix`. */
export function countHoldings(db, prefix = '') {
  const counts = TABLES.flatMap(({ name, counted, listedIf, alsoCounted }) =>
    Object.entries({
      ...(counted && { [counted]: listedIf }),
      ...alsoCounted,
    }).map(
      ([thing, condition]) =>
        `(SELECT COUNT(*) FROM ${prefix}${name} WHERE ${condition}) AS ${thing}`,
    ),
  );
  return db.first(`SELECT ${counts.join(', ')}`);
}

export async function countRows(db, tables, prefix = '') {
  const counts = tables.map(
    ({ name }) => `(SELECT COUNT(*) FROM ${prefix}${name})`,
  );
  return (await db.first(`SELECT ${counts.join(' + ')} AS total`)).total;
}

export const emptyAll = () =>
  TABLES.map(table => statementOn(table, `DELETE FROM ${table.name}`));

const carColumns = tables =>
  tables.flatMap(table =>
    Object.keys(table.columns)
      .filter(field => table.columns[field].namesCar)
      .map(field => ({ table, field })),
  );

/** The statements that remove a car's rows from every table. */
export const removeRowsOfCar = vehicleId =>
  carColumns(TABLES).map(({ table, field }) =>
    statementOn(table, `DELETE FROM ${table.name} WHERE ${field} = ?`, [
      vehicleId,
    ]),
  );

/** The statements that give a car's rows to an id that has none. Derived tables follow by themselves. */
export const moveRowsOfCar = (fromId, toId) =>
  carColumns(TABLES.filter(({ derived }) => !derived)).map(({ table, field }) =>
    statementOn(
      table,
      `UPDATE ${table.name} SET ${field} = ? WHERE ${field} = ?`,
      [toId, fromId],
    ),
  );

/** Hands `take` a table's rows a page at a time. SQLite reads one page ahead meanwhile, and no further. */
export async function eachPage(
  db,
  table,
  take,
  { select = Object.keys(table.columns), where = '1' } = {},
) {
  const order = table.order ?? ['rowid'];
  const named = table.order ?? ['rowid AS rowid'];
  const rowsWanted = `SELECT ${[...new Set([...named, ...select])]} FROM ${table.name} WHERE ${where}`;
  const pageAfter = last =>
    db.query(
      `${rowsWanted} ${last ? `AND (${order}) > (${order.map(() => '?')})` : ''} ORDER BY ${order} LIMIT ${PAGE_ROWS}`,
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
