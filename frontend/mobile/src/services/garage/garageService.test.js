import { clock } from '@/device/clock';
import { unlinkedVehicle } from '@/models/garage/following';
import { TABLES } from '@/models/storage/tables';
import { ownerDatabase as db } from '@/repositories/core/database';
import { loadHoldings } from '@/services/backup/backupService';
import { billing, sandboxStore } from '@/services/plan/billingService';
import { saveReading } from '@/services/status/readingService';
import { DAY_MS, HOUR_MS } from '@/utils/time';
import { aReading, givenOwner, givenPaidPlan, VIN } from '@test/fixtures';
import {
  addVehicles,
  chooseVehicle,
  loadGarage,
  newVehicleWrites,
  stopFollowing,
  updateVehicle,
} from './garageService';

const NOW_MS = Date.UTC(2026, 5, 3, 17);
const JUNIPER = {
  id: VIN,
  displayName: 'Juniper',
  model: 'Model Y',
  year: 2024,
};
const COMET = {
  id: '5YJ3E1EB0NF207356',
  displayName: 'Comet',
  model: 'Model 3',
  year: 2022,
};

const setNow = ms => jest.spyOn(clock, 'now').mockReturnValue(ms);

async function standing() {
  const { vehicle, followed, lockedIds } = await loadGarage();
  return {
    shown: vehicle.id,
    followed: followed.map(({ id }) => id),
    lockedIds,
  };
}

async function givenDrive(vehicleId) {
  await saveReading(aReading(NOW_MS - HOUR_MS, { vehicleId }));
  await saveReading(
    aReading(NOW_MS, { vehicleId, odometerKm: 12040, rangeKm: 300 }),
  );
}

beforeEach(() => setNow(NOW_MS));

describe('on the free plan', () => {
  beforeEach(async () => {
    await givenOwner();
    await givenDrive(VIN);
  });

  test('a sold car makes room for the next and keeps its records', async () => {
    await expect(addVehicles([COMET])).rejects.toThrow('follows one car');
    await stopFollowing(JUNIPER);
    expect(await standing()).toEqual({
      shown: VIN,
      followed: [],
      lockedIds: [],
    });

    await addVehicles([COMET]);
    expect(await standing()).toEqual({
      shown: COMET.id,
      followed: [COMET.id],
      lockedIds: [VIN],
    });
    await expect(chooseVehicle(JUNIPER)).rejects.toThrow('Upgrade');
    expect(await loadHoldings()).toMatchObject({
      cars: 2,
      snapshots: 2,
      trips: 1,
    });

    await givenPaidPlan();
    await chooseVehicle(JUNIPER);
    expect(await standing()).toEqual({
      shown: VIN,
      followed: [COMET.id],
      lockedIds: [],
    });
  });

  test('a car that is followed again keeps the name that its owner gave it', async () => {
    await updateVehicle({ id: VIN, displayName: 'June' });
    await addVehicles([COMET], { replacing: true });
    await addVehicles([JUNIPER], { replacing: true });
    expect((await loadGarage()).followed).toMatchObject([
      { displayName: 'June' },
    ]);
  });
});

test('a paid plan follows every car, and a lapsed one only the picked car until that is sold', async () => {
  sandboxStore.delayMs = 0;
  await billing.purchase('monthly');
  await addVehicles([JUNIPER, COMET]);
  await chooseVehicle(COMET);
  expect((await standing()).followed).toEqual([COMET.id, VIN]);

  setNow(NOW_MS + 40 * DAY_MS);
  await chooseVehicle(COMET);
  await chooseVehicle(COMET);
  expect(await standing()).toEqual({
    shown: COMET.id,
    followed: [COMET.id],
    lockedIds: [VIN],
  });

  await stopFollowing(COMET);
  expect(await standing()).toEqual({
    shown: VIN,
    followed: [VIN],
    lockedIds: [COMET.id],
  });
});

test('a car imported without its VIN hands every record to the car that it is linked as', async () => {
  const imported = unlinkedVehicle({ vin: null, displayName: 'Mine' }, NOW_MS);
  await db.commit(() => newVehicleWrites([imported]));
  await givenDrive(imported.id);
  const records = async () =>
    JSON.stringify(
      await Promise.all(
        TABLES.filter(({ name }) => name !== 'vehicle').map(({ name }) =>
          db.query(`SELECT * FROM ${name}`),
        ),
      ),
    );
  const before = await records();
  expect((await standing()).followed).toEqual([]);

  await addVehicles([JUNIPER], { importedAs: { [VIN]: imported.id } });
  expect(await records()).toBe(before.replaceAll(imported.id, VIN));
  expect(await loadGarage()).toMatchObject({
    vehicles: [JUNIPER],
    followed: [JUNIPER],
  });
});
