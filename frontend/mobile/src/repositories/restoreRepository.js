// A backup's rows wait in copies of the owner's tables, until one transaction puts them all in place.
import { defineTable } from './table';
import { countHoldings, countRows } from './wholeTables';

const PREFIX = 'restore_';
// Exists only between that transaction and the end of the restore.
const REMAINDER = `${PREFIX}remainder`;

export const restoreRepository = {
  /** The copies have their originals' constraints, so a row that they take cannot fail later. */
  async createCopies(db, tables) {
    const definitions = await db.query(
      "SELECT name, sql FROM sqlite_master WHERE type = 'table'",
    );
    return definitions
      .filter(({ name }) => tables.includes(name))
      .map(({ name, sql }) => [sql.replace(name, PREFIX + name), []]);
  },

  saveAll: ({ name, columns }, rows) =>
    defineTable(PREFIX + name, { columns }).saveAll(rows),
  countRows: (db, table) => countRows(db, [PREFIX + table]),
  countHoldings: db => countHoldings(db, PREFIX),

  /** `remainder` notes what is then left to do outside the database. */
  replaceTables: (tables, remainder) => [
    ...tables.flatMap(table => [
      [`DELETE FROM ${table}`, []],
      [`INSERT INTO ${table} SELECT * FROM ${PREFIX}${table}`, []],
    ]),
    [`CREATE TABLE ${REMAINDER} (remainder TEXT NOT NULL)`, []],
    [`INSERT INTO ${REMAINDER} VALUES (?)`, [JSON.stringify(remainder)]],
  ],

  /** Null with no restore under way. Else its `remainder`, null until the tables are replaced, and the statements that `clear` it away. */
  async underWay(db) {
    const tables = await db.query(
      `SELECT name FROM sqlite_master WHERE type = 'table' AND name GLOB '${PREFIX}*'`,
    );
    if (tables.length === 0) {
      return null;
    }
    const replaced = tables.some(({ name }) => name === REMAINDER);
    return {
      remainder: replaced
        ? JSON.parse((await db.first(`SELECT * FROM ${REMAINDER}`)).remainder)
        : null,
      clear: tables.map(({ name }) => [`DROP TABLE ${name}`, []]),
    };
  },
};
