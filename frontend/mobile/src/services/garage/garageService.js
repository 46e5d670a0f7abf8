import { clock } from '@/device/clock';
import { arrangeGarage, isFollowed } from '@/models/garage/following';
import { allowanceFor, allowsVehicles } from '@/models/plan/allowance';
import { databaseFor, ownerDatabase } from '@/repositories/core/database';
import { vehicleRepository } from '@/repositories/garage/vehicleRepository';
import { expenseRepository } from '@/repositories/ledger/expenseRepository';
import { latestReadingRepository } from '@/repositories/status/latestReadingRepository';
import { forgetWaitsOf } from '@/services/account/rateLimitService';
import { discardSharedCopies } from '@/services/backup/sharedCopyService';
import { billing } from '@/services/plan/billingService';
import {
  loadSettings,
  saveSettings,
} from '@/services/settings/settingsService';
import { forgetNoticesOf } from '@/services/status/statusNoticeService';
import { UserFacingError } from '@/utils/errors';

/** What the plan allows within a scope. Services ask this themselves, so no screen can skip a limit. */
export const allowanceIn = async ({ isDemo }) =>
  allowanceFor(await billing.currentEntitlement(), isDemo);

/** Which cars there are, which is shown, and under what settings and plan. */
export async function loadGarage() {
  const [settings, entitlement] = await Promise.all([
    loadSettings(),
    billing.currentEntitlement(),
  ]);
  const isDemo = settings.demoVehicleId !== null;
  const vehicles = await vehicleRepository.all(databaseFor({ isDemo }));
  const allowance = allowanceFor(entitlement, isDemo);
  const arranged = arrangeGarage({
    vehicles,
    allowance,
    chosenId: settings.demoVehicleId ?? settings.activeVehicleId,
    pinned: settings.vehiclePinned,
  });
  return {
    settings,
    entitlement,
    allowance,
    vehicles,
    ...arranged,
    scope: { vehicleId: arranged.vehicle?.id ?? null, isDemo },
  };
}

/** The owner's cars, also during the demo. */
export const loadOwnVehicles = () => vehicleRepository.all(ownerDatabase);

export async function chooseVehicle({ id, isDemo }) {
  if (isDemo) {
    return saveSettings({ demoVehicleId: id });
  }
  const { lockedIds, pickDue, settings } = await loadGarage();
  if (lockedIds.includes(id)) {
    throw new UserFacingError(
      'The free plan follows one car. Upgrade to switch.',
    );
  }
  if (pickDue || id !== settings.activeVehicleId) {
    await saveSettings({ activeVehicleId: id, vehiclePinned: pickDue });
  }
}

/** Stores cars. The first takes any expenses entered without a car. */
export const newVehicleWrites = vehicles => [
  ...vehicleRepository.saveAll(vehicles),
  expenseRepository.assignUnowned(vehicles[0].id),
];

/** Puts a car that was imported without its VIN, and all its records, under that VIN. */
async function identifyWrites(db, id, vin) {
  const reading = await latestReadingRepository.forVehicle(db, id);
  const latest = { vehicleId: vin, reading: { ...reading, vehicleId: vin } };
  return [
    ...vehicleRepository.changeId(id, vin),
    ...(reading ? [latestReadingRepository.save(latest)] : []),
  ];
}

/**
 * Follows cars of the account, whether new or stored. With `replacing`, the cars followed so far make room.
 * `importedAs` maps a VIN to the id under which that car was imported.
 */
export const addVehicles = (cars, { replacing, importedAs = {} } = {}) =>
  ownerDatabase.commit(async db => {
    const known = await loadOwnVehicles();
    const followed = known.filter(isFollowed);
    const added = cars
      .filter(car => !followed.some(({ id }) => id === car.id))
      .map((car, index) => ({
        ...car,
        isDemo: false,
        addedAtMs: clock.now() + index,
        wrapId: known.find(({ id }) => id === importedAs[car.id])?.wrapId,
        ...known.find(({ id }) => id === car.id),
        unfollowedAtMs: null,
      }));
    if (added.length === 0) {
      return [];
    }
    const displaced = replacing ? followed : [];
    const count = followed.length - displaced.length + added.length;
    if (!allowsVehicles(await allowanceIn({ isDemo: false }), count)) {
      throw new UserFacingError(
        'The free plan follows one car. Upgrade to add more.',
      );
    }
    const identified = await Promise.all(
      Object.entries(importedAs).map(([vin, id]) =>
        identifyWrites(db, id, vin),
      ),
    );
    return [
      ...displaced.map(car =>
        vehicleRepository.save({ ...car, unfollowedAtMs: clock.now() }),
      ),
      ...identified.flat(),
      ...newVehicleWrites(added),
    ];
  });

/** `addVehicles`, after which the first of the cars is shown. A first connection starts Cockpit's first steps. */
export async function connectVehicles(cars, options) {
  const isFirst = !(await loadOwnVehicles()).some(isFollowed);
  await addVehicles(cars, options);
  if (cars.length > 0) {
    await chooseVehicle(cars[0]);
  }
  if (isFirst) {
    await saveSettings({ firstSteps: 'home' });
  }
}

/** Changes some of a car's fields, such as `displayName` or `wrapId`. */
export const updateVehicle = ({ id, isDemo, ...changes }) =>
  databaseFor({ isDemo }).commit(async db => [
    vehicleRepository.save({
      ...(await vehicleRepository.byId(db, id)),
      ...changes,
    }),
  ]);

/** If it was the shown car, one that is still followed takes over. */
async function stopShowing(id) {
  if ((await loadSettings()).activeVehicleId === id) {
    await saveSettings({ activeVehicleId: null, vehiclePinned: false });
  }
}

/** Keeps the car's records. */
export async function stopFollowing({ id, isDemo }) {
  await updateVehicle({ id, isDemo, unfollowedAtMs: clock.now() });
  await stopShowing(id);
}

/** Removes a car with everything recorded for it, and its VIN from whatever is kept outside the database. */
export const removeVehicle = ({ id, isDemo }) =>
  databaseFor({ isDemo }).commit((_, afterCommit) => {
    afterCommit(discardSharedCopies);
    afterCommit(() => stopShowing(id));
    afterCommit(() => forgetWaitsOf(id));
    afterCommit(() => forgetNoticesOf(id));
    return vehicleRepository.removeWithRecords(id);
  });
