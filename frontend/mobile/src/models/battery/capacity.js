// The car counts added range in half miles, which is already ±1% of a 5 kWh charge.
export const MIN_CHARGE_KWH = 5;
// The level comes in whole percent, which is ±1.7% of a battery that is 30% full.
export const MIN_LEVEL_PCT = 30;
export const MIN_OUTSIDE_C = 0;
// One point between the shown and the usable level is only rounding.
const COLD_RESERVE_PCT = 2;
// Every model's rating lies well inside these; outside them the two counters disagree.
const RATED_KWH_PER_KM = { lowest: 0.09, highest: 0.35 };

/** A cold pack holds back part of its charge, so it reads as smaller and emptier than it is. */
export const holdsBackCharge = ({ shownSocPct, usableSocPct }) =>
  usableSocPct !== null && shownSocPct - usableSocPct >= COLD_RESERVE_PCT;

const isCold = reading =>
  holdsBackCharge(reading) ||
  (reading.outsideC !== null && reading.outsideC < MIN_OUTSIDE_C);

/**
 * What a full battery holds, or null if the reading cannot tell. The last charge gives
 * the energy of one rated kilometre; the range and the level give the kilometres at 100%.
 */
export function estimateCapacityKwh(reading) {
  const { energyAddedKwh, rangeAddedKm, rangeKm, socPct } = reading;
  const kwhPerKm = energyAddedKwh / rangeAddedKm;
  const telling =
    energyAddedKwh >= MIN_CHARGE_KWH &&
    kwhPerKm >= RATED_KWH_PER_KM.lowest &&
    kwhPerKm <= RATED_KWH_PER_KM.highest &&
    socPct >= MIN_LEVEL_PCT &&
    rangeKm > 0 &&
    !isCold(reading);
  if (!telling) {
    return null;
  }
  const fullRangeKm = (rangeKm * 100) / socPct;
  return Number((fullRangeKm * kwhPerKm).toFixed(2));
}
