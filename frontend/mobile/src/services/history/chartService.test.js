import { extent, mean, range } from 'd3-array';
import fc from 'fast-check';
import { clock } from '@/device/clock';
import { ownerDatabase as db } from '@/repositories/core/database';
import { snapshotRepository } from '@/repositories/status/snapshotRepository';
import { backUp } from '@/services/backup/backupService';
import { restoreBackup } from '@/services/backup/restoreService';
import { DAY_MS } from '@/utils/time';
import { lastSharedPaths } from '@test/backups';
import {
  aReading,
  givenOwner,
  givenPaidPlan,
  ownerScope as scope,
} from '@test/fixtures';
import { documentPicker } from '@test/natives/@react-native-documents/picker';
import { sqliteDisk } from '@test/sqliteModule';
import { loadHistory } from './historyService';

// A week starts at this moment, so some snapshots lie on the edge of one.
const NOW_MS = Date.UTC(2026, 5, 18);

const timeOf = daysAgo => NOW_MS - daysAgo * DAY_MS;
const saving = (days, socPct) =>
  snapshotRepository.saveAll(
    days.map(day => aReading(timeOf(day), { socPct })),
  );
const changing = (sql, day) => [
  snapshotRepository.statement(`${sql} WHERE takenAtMs BETWEEN ? AND ?`, [
    timeOf(day + 9),
    timeOf(day),
  ]),
];
const summedWeeks = async () =>
  (await db.first('SELECT COUNT(*) AS count FROM snapshot_week')).count;

async function expectChartToMatchSnapshots() {
  const { buckets } = await loadHistory({ scope, period: 'all' });
  const rows = await db.query(
    'SELECT takenAtMs, socPct FROM snapshot ORDER BY takenAtMs',
  );
  const expected = buckets.map(({ count }) => {
    const own = rows.splice(0, count);
    const levels = own.map(({ socPct }) => socPct);
    return [
      own[0].takenAtMs,
      own.at(-1).takenAtMs,
      mean(levels),
      ...extent(levels),
    ].map(value => value ?? null);
  });
  expect(
    buckets.map(bucket => [
      bucket.atMsLow,
      bucket.atMsHigh,
      bucket.socPct,
      bucket.socPctLow,
      bucket.socPctHigh,
    ]),
  ).toEqual(expected);
  expect(rows).toEqual([]);
}

beforeEach(async () => {
  jest.spyOn(clock, 'now').mockReturnValue(NOW_MS);
  await givenOwner();
  await givenPaidPlan();
  await db.commit(() => saving(range(0, 400, 3), 50));
});

test('the weekly sums follow snapshots that are added, replaced, changed and removed at any time', async () => {
  await expectChartToMatchSnapshots();
  expect(await summedWeeks()).toBe(57);

  const day = fc.nat(300);
  const level = fc.option(fc.nat(100));
  const writes = fc.oneof(
    fc
      .tuple(fc.array(day, { minLength: 1 }), level)
      .map(input => saving(...input)),
    day.map(from => changing('DELETE FROM snapshot', from)),
    day.map(from => changing('UPDATE snapshot SET socPct = 7', from)),
  );
  for (const statements of fc.sample(writes, { seed: 1, numRuns: 40 })) {
    await db.commit(() => statements);
    await expectChartToMatchSnapshots();
  }
});

test('they follow a restore, and what is written after it', async () => {
  await backUp(() => {});
  await db.commit(() => saving([100, 200], 90));
  await expectChartToMatchSnapshots();

  [documentPicker.file] = lastSharedPaths();
  await restoreBackup(
    () => {},
    () => true,
  );
  expect(await db.query('SELECT 1 FROM snapshot WHERE socPct = 90')).toEqual(
    [],
  );
  await expectChartToMatchSnapshots();

  await db.commit(() => saving([250], 10));
  await expectChartToMatchSnapshots();
});

test('the chart is right when the sums cannot be stored', async () => {
  sqliteDisk.beforeStatement = sql => {
    if (sql.startsWith('INSERT INTO snapshot_week')) {
      throw new Error('database or disk is full');
    }
  };
  await expectChartToMatchSnapshots();
  expect(await summedWeeks()).toBe(0);
});
