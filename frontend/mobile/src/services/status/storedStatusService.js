import { databaseFor } from '@/repositories/core/database';
import { carStateRepository } from '@/repositories/status/carStateRepository';
import { latestReadingRepository } from '@/repositories/status/latestReadingRepository';
import { readPaceRepository } from '@/repositories/status/readPaceRepository';

/** What the phone already knows of a car, with no request. Each part is null until first seen. */
export async function loadStoredStatus(scope) {
  const db = databaseFor(scope);
  const [reading, state, pace] = await Promise.all([
    latestReadingRepository.forVehicle(db, scope.vehicleId),
    carStateRepository.forVehicle(db, scope.vehicleId),
    readPaceRepository.forVehicle(db, scope.vehicleId),
  ]);
  return { reading, state, pace };
}
