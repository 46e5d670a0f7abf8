import { chunk } from 'simple-statistics';

// The most values that Android's SQLite binds to one statement.
const MAX_BOUND_VALUES = 999;

/** The fewest statements that store `rows`, each a list of values in the order of `columns`. */
export function saveRows(table, columns, rows) {
  const insert = `INSERT OR REPLACE INTO ${table} (${columns.join(', ')}) VALUES `;
  const placeholders = `(${columns.map(() => '?')})`;
  const rowsPerStatement = Math.floor(MAX_BOUND_VALUES / columns.length);
  return chunk(rows, rowsPerStatement).map(some => [
    insert + some.map(() => placeholders),
    [].concat(...some),
  ]);
}

/**
 * Maps records to the rows of a table whose columns are named like the record's fields.
 * Writes come back as `[sql, values]` statements, for a service to commit in one batch.
 */
export function defineTable(name, { columns, booleans = [], json = [] }) {
  const encoders = new Map([
    ...booleans.map(column => [column, Number]),
    ...json.map(column => [column, JSON.stringify]),
  ]);
  const decoders = [
    ...booleans.map(column => [column, Boolean]),
    ...json.map(column => [column, JSON.parse]),
  ];

  const valuesOf = record =>
    columns.map(column => {
      const value = record[column] ?? null;
      return value !== null && encoders.has(column)
        ? encoders.get(column)(value)
        : value;
    });

  const saveAll = records => saveRows(name, columns, records.map(valuesOf));

  function fromRow(row) {
    if (row === null) {
      return null;
    }
    const record = { ...row };
    for (const [column, decode] of decoders) {
      record[column] = row[column] === null ? null : decode(row[column]);
    }
    return record;
  }

  return {
    name,
    booleans,
    fromRow,
    saveAll,
    save: record => saveAll([record])[0],

    // For a table with an `id` column.
    byId: async (db, id) =>
      fromRow(await db.first(`SELECT * FROM ${name} WHERE id = ?`, [id])),
    remove: id => [`DELETE FROM ${name} WHERE id = ?`, [id]],
  };
}
