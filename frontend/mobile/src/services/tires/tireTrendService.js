import { clock } from '@/device/clock';
import { WHEELS } from '@/models/status/reading';
import { databaseFor } from '@/repositories/core/database';
import { tirePressureRepository } from '@/repositories/tires/tirePressureRepository';
import { allowanceIn } from '@/services/garage/garageService';
import { DAY_MS } from '@/utils/time';

const POINTS_PER_WHEEL = 30;

/** Each wheel's `{atMs, psi}` points over as many days as the plan allows. */
export async function loadTireTrend(scope) {
  const { tireTrendDays } = await allowanceIn(scope);
  const nowMs = clock.now();
  const span = {
    sinceMs: nowMs - tireTrendDays * DAY_MS,
    bucketMs: DAY_MS / Math.round(POINTS_PER_WHEEL / tireTrendDays),
  };
  const means = await tirePressureRepository.trend(
    databaseFor(scope),
    scope.vehicleId,
    span,
  );
  return {
    ...span,
    // The car's clock can run ahead of the phone's.
    untilMs: Math.max(nowMs, means.at(-1)?.atMs ?? 0),
    wheels: WHEELS.map(wheel => ({
      wheel,
      points: means
        .filter(mean => mean[wheel] !== null)
        .map(mean => ({ atMs: mean.atMs, psi: mean[wheel] })),
    })),
  };
}
