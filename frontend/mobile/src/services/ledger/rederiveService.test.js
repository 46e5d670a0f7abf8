import { sum } from 'd3-array';
import { ownerDatabase as db } from '@/repositories/core/database';
import { statementOn } from '@/repositories/core/repository';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import { snapshotRepository } from '@/repositories/status/snapshotRepository';
import { saveReading } from '@/services/status/readingService';
import { prepareStorage } from '@/services/storage/startupService';
import { restoreFrom, takeBackup } from '@test/backups';
import { HOME, read, sessions } from '@test/chargeLog';
import { givenOwner, ownerScope as scope, VIN } from '@test/fixtures';
import { simulateWeek } from '@test/simulatedWeek';
import { saveGeofence } from './geofenceService';
import { rederiveWrites } from './rederiveService';
import { deleteTrip } from './tripService';

const trips = () => tripRepository.forVehicle(db, VIN);
const loggedKm = async () => sum(await trips(), trip => trip.distanceKm);
const run = (...sql) =>
  db.commit(() => sql.map(each => statementOn(null, each)));

beforeEach(async () => {
  await givenOwner();
  await saveGeofence(scope, HOME);
});

test.each([1, 2])(
  'closer readings inside week %d replace its estimates, and keep a deletion and the tariff of the time',
  async seed => {
    const week = simulateWeek(seed);
    for (const minute of week.sparseMinutes) {
      await saveReading(week.readingAt(minute));
    }
    await deleteTrip(scope, (await trips())[6].id);
    await saveGeofence(scope, { ...HOME, pricePerKwh: 9 });
    const km = await loggedKm();

    const added = week.denseMinutes
      .filter(minute => minute > 3000 && minute < 7000)
      .map(week.readingAt);
    const period = {
      fromMs: added[0].takenAtMs,
      untilMs: added.at(-1).takenAtMs,
    };
    const rederive = async () => {
      await db.commit(() => rederiveWrites(db, VIN, period));
      return [await trips(), await sessions()];
    };
    await db.commit(() => snapshotRepository.saveAll(added));
    const [driven, charged] = await rederive();

    expect(
      driven.filter(({ source }) => source === 'readings').length,
    ).toBeGreaterThan(3);
    expect(await loggedKm()).toBeCloseTo(km, 3);
    expect(
      sum(charged, ({ kwh }) => kwh) / sum(week.plugIns, ({ kwh }) => kwh),
    ).toBeCloseTo(1, 1);
    expect(charged.filter(({ pricePerKwh }) => pricePerKwh === 9)).toEqual([]);
    expect(await rederive()).toEqual([driven, charged]);
  },
);

test.each([
  ['opened', prepareStorage],
  ['restored', async () => restoreFrom(await takeBackup())],
])(
  'a history as version 1 stored it is balanced when %s, and keeps the owner’s word',
  async (_, arrive) => {
    for (const [index, kwh] of [7, 12, 11, 10].entries()) {
      await read(index * 72, 'Disconnected', kwh, 340, {
        odometerKm: 12_000 + 210 * index,
      });
    }
    await read(220, 'Charging', 3, 360, { odometerKm: 12_630 });
    await run(
      "DELETE FROM charge_session WHERE basis = 'balance' OR kwh = 11",
      'UPDATE charge_session SET basis = NULL, recordedKwh = NULL, placedBy = NULL',
      'UPDATE charge_session SET kwh = 13, edited = 1 WHERE kwh = 12',
      'DELETE FROM trip WHERE startAtMs = (SELECT MIN(startAtMs) FROM trip)',
      'UPDATE ledger_mark SET charging = NULL',
    );
    await arrive();
    await read(221, 'Complete', 6, 380, { odometerKm: 12_630 });

    expect((await sessions()).map(({ kwh }) => Math.round(kwh))).toEqual([
      13, 22, 23, 10, 23, 6,
    ]);
    expect(await loggedKm()).toBe(420);
  },
);
