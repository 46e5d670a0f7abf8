import { clock } from '@/device/clock';
import { USUAL_FROM_DAYS, usualPctPerDay } from '@/models/cockpit/usualUse';
import { databaseFor } from '@/repositories/core/database';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import { snapshotRepository } from '@/repositories/status/snapshotRepository';
import { loadOutlookFacts } from '@/services/outlook/outlookService';
import { loadStoredStatus } from '@/services/status/storedStatusService';
import { loadOpenTireAlerts } from '@/services/tires/tireAlertService';
import { DAY_MS } from '@/utils/time';

export const loadUsualPctPerDay = async scope =>
  usualPctPerDay(
    await snapshotRepository.batteryTrail(
      databaseFor(scope),
      scope.vehicleId,
      clock.now() - USUAL_FROM_DAYS * DAY_MS,
    ),
  );

export const loadTripsSince = ({ scope, sinceMs }) =>
  tripRepository.reaching(databaseFor(scope), scope.vehicleId, {
    fromMs: sinceMs,
    untilMs: clock.now(),
  });

/** From storage alone, and in one piece, so that a reading never shows without the doubts about it. */
export async function loadCarStatus(scope) {
  const [status, alerts, outlookFacts] = await Promise.all([
    loadStoredStatus(scope),
    loadOpenTireAlerts(scope),
    loadOutlookFacts(scope),
  ]);
  return {
    ...status,
    reading: outlookFacts?.reading ?? null,
    alerts,
    outlookFacts,
  };
}
