import { clock } from '@/device/clock';
import { WHEELS } from '@/models/status/reading';
import { databaseFor } from '@/repositories/database';
import { tirePressureRepository } from '@/repositories/tirePressureRepository';
import { DAY_MS } from '@/utils/time';
import { allowanceIn } from './garageService';

const POINTS_PER_WHEEL = 30;

/** Each wheel's `{atMs, psi}` points over as many days as the plan allows. */
export async function loadTireTrend(scope) {
  const { tireTrendDays: days } = await allowanceIn(scope);
  const untilMs = clock.now();
  const sinceMs = untilMs - days * DAY_MS;
  const bucketMs = DAY_MS / Math.round(POINTS_PER_WHEEL / days);
  const wheels = await Promise.all(
    WHEELS.map(async wheel => ({
      wheel,
      points: await tirePressureRepository.trend(
        databaseFor(scope),
        scope.vehicleId,
        wheel,
        { sinceMs, bucketMs },
      ),
    })),
  );
  return { days, sinceMs, untilMs, wheels };
}
