import { clock } from '@/device/clock';
import { perWheel } from '@/models/status/reading';
import { saveReading } from '@/services/status/readingService';
import { DAY_MS, HOUR_MS } from '@/utils/time';
import {
  aReading,
  givenOwner,
  givenPaidPlan,
  ownerScope,
} from '@test/fixtures';
import { loadTireTrend } from './tireTrendService';

const NOW_MS = Date.UTC(2026, 2, 30, 12);

const read = (agoMs, psi, seenAtMs = null) =>
  saveReading(
    aReading(NOW_MS - agoMs, {
      tirePsi: perWheel(() => psi),
      tireSeenAtMs: perWheel(() => seenAtMs),
    }),
  );

const frontLeftTrend = async () =>
  (await loadTireTrend(ownerScope)).wheels[0].points.map(({ psi }) => psi);

beforeEach(() => {
  jest.spyOn(clock, 'now').mockReturnValue(NOW_MS);
  return givenOwner();
});

test('covers 7 days on the free plan and 30 on a paid one', async () => {
  await read(31 * DAY_MS, 44);
  await read(29 * DAY_MS, 43);
  await read(8 * DAY_MS, 42);
  await read(6 * DAY_MS, 41);
  expect(await frontLeftTrend()).toEqual([41]);

  await givenPaidPlan();
  expect(await frontLeftTrend()).toEqual([43, 42, 41]);
});

test('a tire at null or 0 is no point', async () => {
  await read(3 * DAY_MS, null);
  await read(2 * DAY_MS, 0);
  await read(2 * HOUR_MS, 0);
  await read(HOUR_MS, 42);
  expect(await frontLeftTrend()).toEqual([42]);
});

test('a value that the parked car repeats is one point', async () => {
  for (const days of [4, 3, 2]) {
    await read(days * DAY_MS, 42, NOW_MS - 4 * DAY_MS);
  }
  await read(DAY_MS, 42, NOW_MS - DAY_MS);
  expect(await frontLeftTrend()).toEqual([42, 42]);
});
