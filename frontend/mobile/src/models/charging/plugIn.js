// The car has one charge counter. It restarts at plug-in, adds up over pauses, sags a little while the car stays
// plugged in, and keeps its value after unplugging. From two sightings of it, this tells one plug-in from the next.

const SAME_COUNT_KWH = 0.005;
const SAG = { kwh: 1, share: 0.15 };
const MOVED_KM = 0.1;
// The rated range that a gentle kilometre takes, so that the charge worked out from the range errs low.
const RANGE_KM_PER_GENTLE_KM = 0.85;
const RANGE_NOISE = { kwh: 2, share: 0.1 };

export const countChanged = (earlier, later) =>
  Math.abs(later.countedKwh - earlier.countedKwh) > SAME_COUNT_KWH;

const drivenKm = (earlier, later) =>
  earlier.odometerKm && later.odometerKm
    ? later.odometerKm - earlier.odometerKm
    : 0;

export const moved = (earlier, later) => drivenKm(earlier, later) > MOVED_KM;

/** Whether the battery gained more than the same plug-in can explain. Null without the figures to tell. */
function rangeShowsAnotherCharge(earlier, later, kwhPerRangeKm) {
  if ([earlier.rangeKm, later.rangeKm, kwhPerRangeKm].includes(null)) {
    return null;
  }
  const gainedKm =
    later.rangeKm -
    earlier.rangeKm +
    drivenKm(earlier, later) * RANGE_KM_PER_GENTLE_KM;
  const explainedKwh =
    Math.max(0, later.countedKwh - earlier.countedKwh) *
    (1 + RANGE_NOISE.share);
  return (
    gainedKm * kwhPerRangeKm >
    explainedKwh + Math.max(RANGE_NOISE.kwh, earlier.countedKwh / 2)
  );
}

/** In doubt it is the same plug-in: a missed kWh can be added by hand, while one counted twice goes unnoticed. */
export function isAnotherPlugIn(earlier, later, kwhPerRangeKm) {
  const riseKwh = later.countedKwh - earlier.countedKwh;
  const left = earlier.ended || moved(earlier, later);
  if (
    -riseKwh > Math.max(SAG.kwh, earlier.countedKwh * SAG.share) ||
    (earlier.ended && Math.abs(riseKwh) > SAG.kwh) ||
    (left && later.hasCharged && countChanged(earlier, later))
  ) {
    return true;
  }
  const fell = -riseKwh > SAG.kwh;
  return earlier.charging && !left
    ? fell
    : (rangeShowsAnotherCharge(earlier, later, kwhPerRangeKm) ?? fell);
}
