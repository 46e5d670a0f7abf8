// A backup's rows wait in copies of the owner's tables, until one transaction puts them all in place.
import { BACKED_UP_TABLES, TABLES } from '@/models/storage/tables';
import { insertsInto, statementOn } from '@/repositories/core/repository';
import { countHoldings, countRows } from '@/repositories/core/wholeTables';

const PREFIX = 'restore_';
// Exists only between that transaction and the end of the restore.
const STALE_PHOTOS = `${PREFIX}stale_photo`;

const onCopy = (sql, values) => statementOn(null, sql, values);
const fillCopy = (...rowsOfTable) =>
  insertsInto(...rowsOfTable).map(insert => onCopy(...insert));

/** The statements that made each table, index and trigger. */
const schemaOf = db =>
  db.query(
    'SELECT type, tbl_name AS tableName, sql FROM sqlite_master WHERE sql IS NOT NULL',
  );

function replaceTable(table, schema) {
  const parts = type =>
    schema.filter(part => part.tableName === table && part.type === type);
  const caches = TABLES.filter(({ cacheOf }) => cacheOf === table);
  // Renaming writes no row a second time, but triggers that keep totals have to see each one.
  return parts('trigger').length > 0 && caches.length === 0
    ? [
        `DELETE FROM ${table}`,
        `INSERT INTO ${table} SELECT * FROM ${PREFIX}${table}`,
      ]
    : [
        `DROP TABLE ${table}`,
        `ALTER TABLE ${PREFIX}${table} RENAME TO ${table}`,
        ...[...parts('index'), ...parts('trigger')].map(({ sql }) => sql),
        ...caches.map(({ name }) => `DELETE FROM ${name}`),
      ];
}

export const restoreRepository = {
  /** The copies have their originals' constraints, so a row that they take cannot fail later. */
  async createCopies(db) {
    return (await schemaOf(db))
      .filter(
        ({ type, tableName }) =>
          type === 'table' &&
          BACKED_UP_TABLES.some(({ name }) => name === tableName),
      )
      .map(({ tableName, sql }) =>
        onCopy(sql.replace(tableName, PREFIX + tableName)),
      );
  },

  saveAll: ({ name, columns }, rows) => fillCopy(PREFIX + name, columns, rows),
  countRows: (db, table) => countRows(db, [table], PREFIX),
  countHoldings: db => countHoldings(db, PREFIX),

  /** `stalePhotos` names the files that belong only to the rows that go. */
  async replaceTables(db, stalePhotos) {
    const schema = await schemaOf(db);
    return [
      ...BACKED_UP_TABLES.flatMap(table =>
        replaceTable(table.name, schema).map(sql => statementOn(table, sql)),
      ),
      onCopy(`CREATE TABLE ${STALE_PHOTOS} (name TEXT NOT NULL)`),
      ...fillCopy(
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
          clear: tables.map(({ name }) => onCopy(`DROP TABLE ${name}`)),
        };
  },
};
