// Ranges are stored and compared as rated, so that switching the car's display is no ageing, and given as the car shows them.
import { assessHealth } from '@/models/history/health';
import { capacityWindow } from '@/models/history/periods';
import { rangeToShowKm } from '@/models/status/reading';
import { databaseFor } from '@/repositories/core/database';
import { newRangeRepository } from '@/repositories/history/newRangeRepository';
import { snapshotStatistics } from '@/repositories/history/snapshotStatistics';
import { latestReadingRepository } from '@/repositories/status/latestReadingRepository';
import { allowanceIn } from '@/services/garage/garageService';
import { loadBuckets, loadChartWindow } from './chartService';

const loadLatestReading = scope =>
  latestReadingRepository.forVehicle(databaseFor(scope), scope.vehicleId);

const shownPerRatedKm = reading =>
  (reading?.rangeKm && rangeToShowKm(reading) / reading.rangeKm) || 1;

/** `assessHealth`'s result and the owner's `newRangeKm`. Every plan gets it, worked out from all that is stored. */
export async function loadBatteryHealth(scope) {
  const db = databaseFor(scope);
  const [earliest, latest, reading, whenNew] = await Promise.all([
    snapshotStatistics.earliestBatteryDays(db, scope.vehicleId),
    snapshotStatistics.latestBatteryDays(db, scope.vehicleId),
    loadLatestReading(scope),
    newRangeRepository.forVehicle(db, scope.vehicleId),
  ]);
  const scale = shownPerRatedKm(reading);
  const asShown = day => ({ ...day, fullRangeKm: day.fullRangeKm * scale });
  return {
    ...assessHealth({
      earliest: earliest.map(asShown),
      latest: latest.map(asShown),
      reading: reading && { ...reading, rangeKm: rangeToShowKm(reading) },
    }),
    newRangeKm: whenNew && whenNew.rangeKm * scale,
  };
}

/** Null forgets it. */
export const saveNewRange = (scope, shownKm) =>
  databaseFor(scope).commit(async () => [
    shownKm === null
      ? newRangeRepository.clear(scope.vehicleId)
      : newRangeRepository.save({
          vehicleId: scope.vehicleId,
          rangeKm: shownKm / shownPerRatedKm(await loadLatestReading(scope)),
        }),
  ]);

/** The range at 100% over the car's whole history. Null on a plan that does not show all of it, or with no snapshot. */
export async function loadCapacityTrend(scope) {
  const { historyDays } = await allowanceIn(scope);
  const whole = historyDays === null && (await loadChartWindow(scope, 'all'));
  if (!whole) {
    return null;
  }
  const window = capacityWindow(whole);
  const [buckets, reading] = await Promise.all([
    loadBuckets(scope, window, ['fullRangeKm']),
    loadLatestReading(scope),
  ]);
  return { ...window, buckets, shownPerRatedKm: shownPerRatedKm(reading) };
}
