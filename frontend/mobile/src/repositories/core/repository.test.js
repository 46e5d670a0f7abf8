import { mergeLatest } from '@/models/status/latestReading';
import { column } from '@/models/storage/columns';
import { describeTable } from '@/models/storage/describeTable';
import { storedThings, TABLES } from '@/models/storage/tables';
import { vehicleRepository } from '@/repositories/garage/vehicleRepository';
import { latestReadingRepository } from '@/repositories/status/latestReadingRepository';
import { saveReading } from '@/services/status/readingService';
import { loadStoredStatus } from '@/services/status/storedStatusService';
import { aReading, givenOwner, ownerScope, VIN } from '@test/fixtures';
import { ownerDatabase as db, tablesChanged } from './database';

const NOON_MS = Date.UTC(2026, 2, 4, 12);

test('the descriptors match the migrated schema in tables, columns, types and what is required', async () => {
  const migrated = [];
  for (const table of await db.query(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  )) {
    for (const { name, type, notnull } of await db.query(
      `PRAGMA table_info(${table.name})`,
    )) {
      migrated.push(`${table.name}.${name} ${type} ${notnull === 1}`);
    }
  }
  const described = TABLES.flatMap(table =>
    Object.entries(table.columns).map(
      ([name, { sqlType, required }]) =>
        `${table.name}.${name} ${sqlType} ${required}`,
    ),
  );

  expect(described.sort()).toEqual(migrated.sort());
});

test('a mistyped field or table throws', () => {
  expect(() => vehicleRepository.save({ id: VIN, wrapID: 'x' })).toThrow(
    'no field called wrapID',
  );
  expect(() => storedThings(['trip', 'settings', 'trips'])).toThrow(
    'no table called trips',
  );
});

test('a column cannot be left out of a CSV file by oversight', () => {
  expect(() =>
    describeTable('toll', { csv: 'tolls', columns: { road: column.text() } }),
  ).toThrow('toll.road needs a CSV heading');
});

test('a commit names the tables that it changed, and a failing effect does not undo it', async () => {
  await givenOwner();
  const changed = jest.fn();
  const stop = tablesChanged.listen(changed);
  await db.commit((_, afterCommit) => {
    afterCommit(() => Promise.reject(new Error('The file is busy')));
    return [vehicleRepository.remove(VIN)];
  });
  stop();

  expect(changed.mock.calls).toEqual([[['vehicle']]]);
  expect(await vehicleRepository.all(db)).toEqual([]);
});

test('a commit in pieces reads its own writes, and stores all of them or none', async () => {
  await givenOwner();
  const removeCar = async write => {
    await write([vehicleRepository.remove(VIN)]);
    return vehicleRepository.all(db);
  };

  await expect(
    db.commitInPieces(async write => {
      await removeCar(write);
      throw new Error('Cancelled');
    }),
  ).rejects.toThrow('Cancelled');
  expect(await vehicleRepository.all(db)).toHaveLength(1);

  expect(await db.commitInPieces(removeCar)).toEqual([]);
  expect(await vehicleRepository.all(db)).toEqual([]);
});

test('a field that the stored latest reading lacks is unknown, and is not carried forward', async () => {
  await givenOwner();
  const { cabinC, ...reading } = mergeLatest(null, aReading(NOON_MS));
  await db.commit(() => [
    latestReadingRepository.save({ vehicleId: VIN, reading }),
  ]);
  expect((await loadStoredStatus(ownerScope)).reading.cabinC).toBeNull();

  await saveReading(aReading(NOON_MS + 1, { cabinC: null }));
  const latest = (await loadStoredStatus(ownerScope)).reading;
  expect([latest.cabinC, latest.carriedFromMs]).toEqual([null, {}]);
});
