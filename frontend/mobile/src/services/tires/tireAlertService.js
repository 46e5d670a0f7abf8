import { mergeLatest } from '@/models/status/latestReading';
import { LEAK_WINDOW_MS } from '@/models/tires/leakRule';
import { reviewTires } from '@/models/tires/tireAlerts';
import { databaseFor } from '@/repositories/core/database';
import { latestReadingRepository } from '@/repositories/status/latestReadingRepository';
import { tireAlertRepository } from '@/repositories/tires/tireAlertRepository';
import { tirePressureRepository } from '@/repositories/tires/tirePressureRepository';
import { logError } from '@/utils/errors';
import { notifyOfTireAlerts } from './tireNoticeService';

/** The alert writes that follow from a reading not yet stored. Call `announce` once they are committed. */
export async function tireAlertWrites(db, vehicle, reading) {
  const [outline, alerts, previous] = await Promise.all([
    tirePressureRepository.outline(
      db,
      vehicle.id,
      reading.takenAtMs - LEAK_WINDOW_MS,
    ),
    tireAlertRepository.newest(db, vehicle.id),
    latestReadingRepository.forVehicle(db, vehicle.id),
  ]);
  // A reply that lacks the recommended pressures must not move the limit for low.
  const { recommendedFrontPsi, recommendedRearPsi } = mergeLatest(
    previous,
    reading,
  );
  const { raised, changed, withdrawn } = reviewTires(
    [
      ...outline.filter(({ takenAtMs }) => takenAtMs < reading.takenAtMs),
      { ...reading, recommendedFrontPsi, recommendedRearPsi },
    ],
    alerts,
  );
  return {
    statements: [
      ...tireAlertRepository.saveAll([...raised, ...changed]),
      ...withdrawn.map(({ id }) => tireAlertRepository.remove(id)),
    ],
    // Not awaited: the question about notifications may stay open for long.
    announce() {
      notifyOfTireAlerts(vehicle, reading, raised).catch(logError);
    },
  };
}

export const loadOpenTireAlerts = scope =>
  tireAlertRepository.open(databaseFor(scope), scope.vehicleId);

export function dismissTireAlerts(scope, alerts) {
  const ids = alerts.map(({ id }) => id);
  return databaseFor(scope).commit(() => [
    tireAlertRepository.dismiss(scope.vehicleId, ids),
  ]);
}
