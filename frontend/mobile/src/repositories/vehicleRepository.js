import { defineTable } from './table';

const table = defineTable('vehicle', {
  columns: [
    'id',
    'displayName',
    'model',
    'year',
    'isDemo',
    'wrapId',
    'addedAtMs',
  ],
  booleans: ['isDemo'],
});

export const vehicleRepository = {
  ...table,

  all: async db =>
    (await db.query('SELECT * FROM vehicle ORDER BY addedAtMs, id')).map(
      table.fromRow,
    ),

  /** Asks the schema which tables hold a car's records, so that a new table cannot be forgotten. */
  async removeWithRecords(db, id) {
    const tables = await db.query(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND sql LIKE '%vehicleId%'",
    );
    return [
      ...tables.map(({ name }) => [
        `DELETE FROM ${name} WHERE vehicleId = ?`,
        [id],
      ]),
      table.remove(id),
    ];
  },
};
