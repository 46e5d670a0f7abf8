// A backup's rows wait in copies of the owner's tables, until one transaction puts them all in place.
import { saveRows } from './table';
import { countHoldings, countRows } from './wholeTables';

const PREFIX = 'restore_';
// Exists only between that transaction and the end of the restore.
const STALE_PHOTOS = `${PREFIX}stale_photo`;

const withoutValues = sql => [sql, []];

/** The statements that made each table, index and trigger. */
const schemaOf = db =>
  db.query(
    'SELECT type, tbl_name AS tableName, sql FROM sqlite_master WHERE sql IS NOT NULL',
  );

function replaceTable(table, schema) {
  const parts = type =>
    schema.filter(part => part.tableName === table && part.type === type);
  // Renaming writes no row a second time, but triggers have to see each one.
  return parts('trigger').length > 0
    ? [
        `DELETE FROM ${table}`,
        `INSERT INTO ${table} SELECT * FROM ${PREFIX}${table}`,
      ]
    : [
        `DROP TABLE ${table}`,
        `ALTER TABLE ${PREFIX}${table} RENAME TO ${table}`,
        ...parts('index').map(({ sql }) => sql),
      ];
}

export const restoreRepository = {
  /** The copies have their originals' constraints, so a row that they take cannot fail later. */
  async createCopies(db, tables) {
    return (await schemaOf(db))
      .filter(
        ({ type, tableName }) => type === 'table' && tables.includes(tableName),
      )
      .map(({ tableName, sql }) =>
        withoutValues(sql.replace(tableName, PREFIX + tableName)),
      );
  },

  saveAll: ({ name, columns }, rows) => saveRows(PREFIX + name, columns, rows),
  countRows: (db, table) => countRows(db, [PREFIX + table]),
  countHoldings: db => countHoldings(db, PREFIX),

  /** `stalePhotos` names the files that belong only to the rows that go. */
  async replaceTables(db, tables, stalePhotos) {
    const schema = await schemaOf(db);
    return [
      ...tables
        .flatMap(table => replaceTable(table, schema))
        .map(withoutValues),
      withoutValues(`CREATE TABLE ${STALE_PHOTOS} (name TEXT NOT NULL)`),
      ...saveRows(
        STALE_PHOTOS,
        ['name'],
        stalePhotos.map(name => [name]),
      ),
    ];
  },

  stalePhotos: async db =>
    (await db.query(`SELECT name FROM ${STALE_PHOTOS}`)).map(
      ({ name }) => name,
    ),

  /** Null with no restore under way. Else whether it has `replaced` the tables, and the statements that `clear` it away. */
  async underWay(db) {
    const tables = await db.query(
      `SELECT name FROM sqlite_master WHERE type = 'table' AND name GLOB '${PREFIX}*'`,
    );
    return tables.length === 0
      ? null
      : {
          replaced: tables.some(({ name }) => name === STALE_PHOTOS),
          clear: tables.map(({ name }) => withoutValues(`DROP TABLE ${name}`)),
        };
  },
};
