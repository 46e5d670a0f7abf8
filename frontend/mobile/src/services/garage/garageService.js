import { clock } from '@/device/clock';
import {
  allowanceFor,
  allowsVehicles,
  vehicleChoice,
} from '@/models/plan/allowance';
import { databaseFor, ownerDatabase } from '@/repositories/core/database';
import { vehicleRepository } from '@/repositories/garage/vehicleRepository';
import { expenseRepository } from '@/repositories/ledger/expenseRepository';
import { billing } from '@/services/plan/billingService';
import {
  loadSettings,
  saveSettings,
} from '@/services/settings/settingsService';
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
  const chosenId = settings.demoVehicleId ?? settings.activeVehicleId;
  const vehicle =
    vehicles.find(({ id }) => id === chosenId) ?? vehicles[0] ?? null;
  const allowance = allowanceFor(entitlement, isDemo);
  const pinned = settings.vehiclePinned && vehicle?.id === chosenId;
  return {
    settings,
    entitlement,
    allowance,
    vehicles,
    vehicle,
    vehicleChoice: vehicleChoice(allowance, vehicles.length, pinned),
    scope: { vehicleId: vehicle?.id ?? null, isDemo },
  };
}

/** The owner's cars, also during the demo. */
export const loadOwnVehicles = () => vehicleRepository.all(ownerDatabase);

export async function chooseVehicle({ id, isDemo }) {
  if (isDemo) {
    return saveSettings({ demoVehicleId: id });
  }
  const garage = await loadGarage();
  if (garage.vehicleChoice === 'made' && id !== garage.vehicle.id) {
    throw new UserFacingError(
      'The free plan follows one car. Upgrade to switch.',
    );
  }
  return saveSettings({
    activeVehicleId: id,
    vehiclePinned: garage.vehicleChoice !== 'open',
  });
}

/** Adds the cars that are not yet in the garage. The first takes any expenses entered without a car. */
export const addVehicles = cars =>
  ownerDatabase.commit(async () => {
    const known = await loadOwnVehicles();
    const added = cars
      .filter(car => !known.some(({ id }) => id === car.id))
      .map((car, index) => ({
        ...car,
        isDemo: false,
        addedAtMs: clock.now() + index,
      }));
    if (added.length === 0) {
      return [];
    }
    const allowance = await allowanceIn({ isDemo: false });
    if (!allowsVehicles(allowance, known.length + added.length)) {
      throw new UserFacingError(
        'The free plan follows one car. Upgrade to add more.',
      );
    }
    return [
      ...vehicleRepository.saveAll(added),
      expenseRepository.assignUnowned(added[0].id),
    ];
  });

/** Changes a car's `displayName` or `wrapId`. */
export const updateVehicle = ({ id, isDemo, ...changes }) =>
  databaseFor({ isDemo }).commit(async db => [
    vehicleRepository.save({
      ...(await vehicleRepository.byId(db, id)),
      ...changes,
    }),
  ]);

/** Removes a car with everything recorded for it. */
export const removeVehicle = ({ id, isDemo }) =>
  databaseFor({ isDemo }).commit(() => vehicleRepository.removeWithRecords(id));
