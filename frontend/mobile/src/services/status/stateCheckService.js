import { fetchCarState } from '@/api/carState';
import { clock } from '@/device/clock';
import { stateAfterCheck } from '@/models/status/readPolicy';
import { ownerDatabase as db } from '@/repositories/core/database';
import { carStateRepository } from '@/repositories/status/carStateRepository';
import { loadAccess } from '@/services/account/accountService';
import { loadGarage } from '@/services/garage/garageService';
import { ifCarIsKept, makeRequest } from './requestService';

/** Asks whether a car is online and stores the answer. It never makes a reading look newer. */
export async function checkState(vehicleId, cause) {
  // Dated by the question: a suspended app may get its answer hours later.
  const askedAtMs = clock.now();
  const carState = await makeRequest(
    { vehicleId, kind: 'state', cause },
    fetchCarState,
  );
  const state = stateAfterCheck(
    await carStateRepository.forVehicle(db, vehicleId),
    carState,
    askedAtMs,
  );
  await db.commit(
    ifCarIsKept(vehicleId, [carStateRepository.save({ vehicleId, ...state })]),
  );
  return state;
}

/** All that background work may ask. With an expired token it waits for the owner to open the app. */
export async function checkStateInBackground() {
  try {
    const { vehicle } = await loadGarage();
    if (
      vehicle &&
      !vehicle.isDemo &&
      (await loadAccess()).expiresAtMs > clock.now()
    ) {
      await checkState(vehicle.id, 'background');
    }
  } catch (error) {
    // Nobody is there to tell of a known error; a request that failed is in the record.
    if (!error.kind) {
      throw error;
    }
  }
}
