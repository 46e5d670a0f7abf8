import { fetchCarState } from '@/api/carState';
import { clock } from '@/device/clock';
import { stateAfterCheck } from '@/models/status/readPolicy';
import { ownerDatabase as db } from '@/repositories/core/database';
import { carStateRepository } from '@/repositories/status/carStateRepository';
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
