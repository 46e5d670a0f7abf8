import { lastImportPageTable, lastImportTable } from '@/models/import/tables';
import { TABLES } from '@/models/storage/tables';
import { repositoryOf } from '@/repositories/core/repository';
import { eachPage } from '@/repositories/core/wholeTables';
import { snapshotRepository } from '@/repositories/status/snapshotRepository';

const table = repositoryOf(lastImportTable);
const pages = repositoryOf(lastImportPageTable);

const removeSnapshots = (vehicleId, times) =>
  snapshotRepository.statement(
    `DELETE FROM snapshot WHERE vehicleId = ? AND takenAtMs IN (${times.map(() => '?')})`,
    [vehicleId, ...times],
  );

export const lastImportRepository = {
  ...table,

  all: db => table.where(db, '1'),

  forget: () =>
    [table, pages].map(({ name, statement }) =>
      statement(`DELETE FROM ${name}`),
    ),

  /** Stores about a day's snapshots of one car, and notes them for undoing. */
  addSnapshots: (vehicleId, snapshots) => [
    ...snapshotRepository.saveAll(snapshots),
    pages.save({
      vehicleId,
      snapshotTimes: snapshots.map(({ takenAtMs }) => takenAtMs),
    }),
  ],

  /** Hands `take(statement, count)` the removal of the imported snapshots, about a day at a time. */
  eachSnapshotRemoval: (db, take) =>
    eachPage(db, lastImportPageTable, async rows => {
      for (const { vehicleId, snapshotTimes } of rows) {
        const times = JSON.parse(snapshotTimes);
        await take(removeSnapshots(vehicleId, times), times.length);
      }
    }),

  /** Whether a car has any record that the owner can see. */
  async carHasRecords(db, vehicleId) {
    const tests = TABLES.filter(
      ({ counted, columns }) => counted && columns.vehicleId,
    ).map(
      ({ name, listedIf }) =>
        `EXISTS (SELECT 1 FROM ${name} WHERE vehicleId = ? AND (${listedIf}))`,
    );
    const { found } = await db.first(
      `SELECT ${tests.join(' OR ')} AS found`,
      tests.map(() => vehicleId),
    );
    return found === 1;
  },
};
