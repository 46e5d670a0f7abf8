import { LEAK_WINDOW_MS } from '@/models/tires/leakRule';
import { reviewTires } from '@/models/tires/tireAlerts';
import { databaseFor } from '@/repositories/database';
import { tireAlertRepository } from '@/repositories/tireAlertRepository';
import { tirePressureRepository } from '@/repositories/tirePressureRepository';
import { notifyOfTireAlerts } from './tireNoticeService';

/** The alert writes that follow from a reading not yet stored. Call `announce` once they are committed. */
export async function planTireAlerts(db, vehicle, reading) {
  const [earlier, alerts] = await Promise.all([
    tirePressureRepository.outline(
      db,
      vehicle.id,
      reading.takenAtMs - LEAK_WINDOW_MS,
    ),
    tireAlertRepository.newest(db, vehicle.id),
  ]);
  const { raised, changed, withdrawn } = reviewTires(
    [...earlier, reading],
    alerts,
  );
  return {
    statements: [
      ...tireAlertRepository.saveAll([...raised, ...changed]),
      ...withdrawn.map(({ id }) => tireAlertRepository.remove(id)),
    ],
    // The alert is stored and on screen, so a notification that fails loses nothing.
    announce: () =>
      notifyOfTireAlerts(vehicle, reading, raised).catch(() => {}),
  };
}

export const loadOpenTireAlerts = scope =>
  tireAlertRepository.open(databaseFor(scope), scope.vehicleId);

export function dismissTireAlerts(scope, alerts) {
  const db = databaseFor(scope);
  const ids = alerts.map(({ id }) => id);
  // Waits its turn, or a reading being saved could write the alert back undismissed.
  return db.exclusive(() =>
    db.write([tireAlertRepository.dismiss(scope.vehicleId, ids)]),
  );
}
