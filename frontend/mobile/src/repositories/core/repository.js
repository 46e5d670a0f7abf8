import { chunk } from 'simple-statistics';

// The most values that Android's SQLite binds to one statement.
const MAX_BOUND_VALUES = 999;

/** A write to a described table, for `commit`. With null, it touches no table that anything shows. */
export const statementOn = (table, sql, values = []) => ({
  table: table === null ? null : table.name,
  sql,
  values,
});

/** The fewest `[sql, values]` that store `rows`, each a list of values in the order of `columns`. */
export function insertsInto(name, columns, rows) {
  const insert = `INSERT OR REPLACE INTO ${name} (${columns.join(', ')}) VALUES `;
  const placeholders = `(${columns.map(() => '?')})`;
  const rowsPerStatement = Math.floor(MAX_BOUND_VALUES / columns.length);
  return chunk(rows, rowsPerStatement).map(some => [
    insert + some.map(() => placeholders),
    [].concat(...some),
  ]);
}

function rowEncoder({ name, columns, notStored }) {
  const knownFields = new Set([...Object.keys(columns), ...notStored]);
  const described = Object.entries(columns).map(([field, column]) => ({
    field,
    ...column,
  }));
  return record => {
    for (const field in record) {
      if (!knownFields.has(field)) {
        throw new Error(`The table ${name} has no field called ${field}`);
      }
    }
    return described.map(({ field, valueIn, encode }) => {
      const value = (valueIn ? valueIn(record) : record[field]) ?? null;
      return value !== null && encode ? encode(value) : value;
    });
  };
}

function rowDecoder({ columns }) {
  const coded = Object.entries(columns).filter(([, { decode }]) => decode);
  return row => {
    const record = { ...row };
    for (const [field, { decode }] of coded) {
      if (field in row && row[field] !== null) {
        record[field] = decode(row[field]);
      }
    }
    return record;
  };
}

/** The reads and writes that every described table has. Writes come back as statements, for a service to commit. */
export function repositoryOf(table) {
  const { name } = table;
  const toRow = rowEncoder(table);
  const fromRow = rowDecoder(table);

  const statement = (sql, values) => statementOn(table, sql, values);
  const saveAll = records =>
    insertsInto(name, Object.keys(table.columns), records.map(toRow)).map(
      insert => statement(...insert),
    );

  const select = async (db, sql, values) =>
    (await db.query(sql, values)).map(fromRow);
  const where = (db, clause, values) =>
    select(db, `SELECT * FROM ${name} WHERE ${clause}`, values);
  const oneBy = field => async (db, value) =>
    (await where(db, `${field} = ?`, [value]))[0] ?? null;

  return {
    name,
    select,
    where,
    oneBy,
    statement,
    saveAll,
    save: record => saveAll([record])[0],

    // For a table with an `id` column.
    byId: oneBy('id'),
    remove: id => statement(`DELETE FROM ${name} WHERE id = ?`, [id]),
  };
}
