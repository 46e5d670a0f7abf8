// The car has one charge counter. It restarts at plug-in, adds up over pauses, sags while the car stands, and mostly
// keeps its value after unplugging. From two observations of it, this tells one plug-in from the next.

const SAME_COUNT_KWH = 0.005;
const SAG = { kwh: 1, share: 0.15 };
const MOVED_KM = 0.1;
// The rated range that a kilometre takes. These bound the charge worked out from the range.
const RANGE_KM_PER_KM = { gentle: 0.85, hard: 1.6 };
// Stands in until a charge has shown the car's own rating.
const THRIFTY_KWH_PER_RANGE_KM = 0.13;
const RANGE_NOISE = { kwh: 2, share: 0.1 };

export const countChanged = (earlier, later) =>
  Math.abs(later.countedKwh - earlier.countedKwh) > SAME_COUNT_KWH;

const drivenKm = (earlier, later) =>
  earlier.odometerKm && later.odometerKm
    ? later.odometerKm - earlier.odometerKm
    : null;

export const moved = (earlier, later) => drivenKm(earlier, later) > MOVED_KM;

/** Without both odometers, a car has neither moved nor stayed put. */
export const stayedPut = (earlier, later) =>
  drivenKm(earlier, later) !== null && !moved(earlier, later);

/** The `{least, most}` kWh that went into the battery, judged by its range. Null without both ranges. */
function gainOf(earlier, later, kwhPerRangeKm) {
  const gainedKwh = rangeKmPerKm =>
    (later.rangeKm -
      earlier.rangeKm +
      (drivenKm(earlier, later) ?? 0) * rangeKmPerKm) *
    (kwhPerRangeKm ?? THRIFTY_KWH_PER_RANGE_KM);
  return earlier.rangeKm === null || later.rangeKm === null
    ? null
    : {
        least: gainedKwh(RANGE_KM_PER_KM.gentle),
        most: gainedKwh(RANGE_KM_PER_KM.hard),
      };
}

const marginKwh = earlier => Math.max(RANGE_NOISE.kwh, earlier.countedKwh / 2);

/** Whether a count must include the earlier one, as the battery gained far less than it says. */
export function includesEarlierCount(earlier, later, kwhPerRangeKm) {
  const gain = gainOf(earlier, later, kwhPerRangeKm);
  return (
    gain !== null &&
    drivenKm(earlier, later) !== null &&
    later.countedKwh > earlier.countedKwh / 2 &&
    later.countedKwh > gain.most + marginKwh(earlier)
  );
}

/** What a counter that was cleared after a watched charge would show, or null if the range cannot tell. */
export function countFromRange(earlier, later, kwhPerRangeKm) {
  const gain = gainOf(earlier, later, kwhPerRangeKm);
  return earlier.charging &&
    !earlier.ended &&
    stayedPut(earlier, later) &&
    gain?.least > RANGE_NOISE.kwh
    ? Number((earlier.countedKwh + gain.least).toFixed(2))
    : null;
}

/** Whether the battery gained more than the same plug-in can explain. Null without the figures to tell. */
function rangeShowsAnotherCharge(earlier, later, kwhPerRangeKm) {
  const gain = gainOf(earlier, later, kwhPerRangeKm);
  const explainedKwh =
    Math.max(0, later.countedKwh - earlier.countedKwh) *
    (1 + RANGE_NOISE.share);
  return gain && gain.least > explainedKwh + marginKwh(earlier);
}

const couldHaveSagged = (earlier, later) =>
  later.countedKwh < earlier.countedKwh &&
  (moved(earlier, later)
    ? !earlier.ended && !later.hasCharged
    : !later.charging);

/** In doubt it is the same plug-in: a missed kWh can be added by hand, while one counted twice goes unnoticed. */
export function isAnotherPlugIn(earlier, later, kwhPerRangeKm) {
  if (
    couldHaveSagged(earlier, later) &&
    includesEarlierCount(earlier, later, kwhPerRangeKm)
  ) {
    return false;
  }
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
