import { knownAtMs } from '@/models/status/latestReading';
import { ownerDatabase as db } from '@/repositories/core/database';
import { snapshotRepository } from '@/repositories/status/snapshotRepository';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';
import { aReading, givenOwner, ownerScope, VIN } from '@test/fixtures';
import { sqliteDisk } from '@test/sqliteModule';
import { saveReading } from './readingService';
import { loadStoredStatus } from './storedStatusService';

const START_MS = Date.UTC(2026, 5, 1);
const at = (minute, changes) =>
  aReading(START_MS + minute * MINUTE_MS, changes);
const latest = async () => (await loadStoredStatus(ownerScope)).reading;
const snapshots = () => snapshotRepository.page(db, VIN, { limit: 100 });

async function everythingStored() {
  const tables = await db.query(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  return Promise.all(
    tables.map(({ name }) => db.query(`SELECT * FROM ${name}`)),
  );
}

beforeEach(() => givenOwner());

test('every reading becomes the latest, and one in five minutes a snapshot', async () => {
  for (let minute = 0; minute <= 12; minute++) {
    await saveReading(at(minute, { socPct: 50 + minute }));
  }
  expect((await latest()).socPct).toBe(62);
  expect((await snapshots()).map(({ socPct }) => socPct)).toEqual([60, 55, 50]);
});

test('an older reading never replaces a newer one', async () => {
  await saveReading(at(10, { socPct: 60 }));
  await saveReading(at(0, { socPct: 70 }));
  expect((await latest()).socPct).toBe(60);
});

test('a missing value keeps its own age in the latest reading, and stays unknown in the snapshot', async () => {
  await saveReading(at(0, { locked: true }));
  await saveReading(at(10, { locked: null }));
  await saveReading(at(20, { locked: null }));
  const reading = await latest();
  expect([reading.locked, knownAtMs(reading, 'locked')]).toEqual([
    true,
    START_MS,
  ]);
  expect((await snapshots())[0].locked).toBeNull();
});

test.each([false, true])(
  'a full disk at any statement is reported and changes nothing (SQLite rolls back by itself: %s)',
  async rollsBack => {
    await saveReading(at(0));
    const before = await everythingStored();
    const eventful = aReading(START_MS + 5 * HOUR_MS, {
      odometerKm: 12080,
      chargingState: 'Charging',
      energyAddedKwh: 12,
      tirePsi: { fl: 30, fr: 42, rl: 42, rr: 42 },
    });

    let failures = 0;
    for (let saved = false; !saved; failures++) {
      let writes = 0;
      sqliteDisk.beforeStatement = (sql, name, file) => {
        if (
          /^\s*(INSERT|UPDATE|DELETE|COMMIT)/.test(sql) &&
          writes++ === failures
        ) {
          if (rollsBack) {
            file.exec('ROLLBACK');
          }
          throw new Error('database or disk is full');
        }
      };
      saved = await saveReading(eventful).then(
        () => true,
        async error => {
          expect(error.message).toMatch(/storage is full/);
          expect(await everythingStored()).toEqual(before);
        },
      );
    }
    expect(failures).toBeGreaterThan(5);
    expect((await latest()).odometerKm).toBe(12080);
  },
);
