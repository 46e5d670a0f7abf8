import { isCharging } from '@/models/status/reading';
import { MINUTE_MS } from '@/utils/time';

// A longer gap may hide a charge, or hours of standing.
const LONGEST_GAP_MS = 10 * MINUTE_MS;

/** The rated range that the car has spent over `km` of this drive. */
export const NO_RANGE_USE = { km: 0, rangeKm: 0 };

const isMeasured = reading =>
  ['odometerKm', 'rangeKm'].every(
    field => reading[field] !== null && !(field in reading.carriedFromMs),
  );

function onlyDroveBetween(earlier, later) {
  const gapMs = later.takenAtMs - earlier.takenAtMs;
  return (
    [earlier, later].every(each => isMeasured(each) && !isCharging(each)) &&
    earlier.energyAddedKwh === later.energyAddedKwh &&
    later.odometerKm >= earlier.odometerKm &&
    gapMs <= LONGEST_GAP_MS
  );
}

/** The use with the way between two readings added, unless something else may have moved the range. */
export const extendRangeUse = (use, earlier, later) =>
  earlier && later && onlyDroveBetween(earlier, later)
    ? {
        km: use.km + later.odometerKm - earlier.odometerKm,
        rangeKm: use.rangeKm + earlier.rangeKm - later.rangeKm,
      }
    : use;
