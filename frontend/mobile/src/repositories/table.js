// The most values that Android's SQLite binds to one statement.
const MAX_BOUND_VALUES = 999;

/**
 * Maps records to the rows of a table whose columns are named like the record's fields.
 * Writes come back as `[sql, values]` statements, for a service to commit in one batch.
 */
export function defineTable(name, { columns, booleans = [], json = [] }) {
  const insert = `INSERT OR REPLACE INTO ${name} (${columns.join(', ')}) VALUES `;
  const placeholders = `(${columns.map(() => '?').join(',')})`;
  const rowsPerStatement = Math.floor(MAX_BOUND_VALUES / columns.length);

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

  function saveAll(records) {
    const statements = [];
    for (let start = 0; start < records.length; start += rowsPerStatement) {
      const rows = records.slice(start, start + rowsPerStatement).map(valuesOf);
      statements.push([
        insert + rows.map(() => placeholders).join(','),
        [].concat(...rows),
      ]);
    }
    return statements;
  }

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
    columns,
    booleans,
    json,
    fromRow,
    saveAll,
    save: record => saveAll([record])[0],
  };
}
