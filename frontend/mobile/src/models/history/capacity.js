// The car counts added range in half miles, which is already ±1% of a 5 kWh charge.
export const MIN_CHARGE_KWH = 5;
// The level comes in whole percent, which is ±1.7% of a battery that is 30% full.
export const MIN_LEVEL_PCT = 30;
export const MIN_OUTSIDE_C = 0;
// One point between the shown and the usable level is only rounding.
export const COLD_RESERVE_PCT = 2;
// Every model's rating lies well inside these; outside them the two counters disagree.
const RATED_KWH_PER_KM = { lowest: 0.09, highest: 0.35 };

/** A cold pack holds back part of its charge, so it reads as smaller and emptier than it is. */
export const holdsBackCharge = ({ shownSocPct, usableSocPct }) =>
  usableSocPct !== null && shownSocPct - usableSocPct >= COLD_RESERVE_PCT;

export const isCold = reading =>
  holdsBackCharge(reading) ||
  (reading.outsideC !== null && reading.outsideC < MIN_OUTSIDE_C);

/** The energy in a kilometre of rated range, from the two charge counters, or null. */
export function measureKwhPerRangeKm({ energyAddedKwh, rangeAddedKm }) {
  const kwhPerKm = energyAddedKwh / rangeAddedKm;
  const { lowest, highest } = RATED_KWH_PER_KM;
  const believable = kwhPerKm >= lowest && kwhPerKm <= highest;
  return energyAddedKwh >= MIN_CHARGE_KWH && believable ? kwhPerKm : null;
}

/** The rated range that a reading implies at 100%, or null. */
export const fullRangeKmOf = ({ rangeKm, socPct }) =>
  rangeKm > 0 && socPct > 0 ? (rangeKm * 100) / socPct : null;

/** What a full battery holds, or null if the reading cannot tell. */
export function estimateCapacityKwh(reading) {
  const kwh = fullRangeKmOf(reading) * measureKwhPerRangeKm(reading);
  return kwh > 0 && reading.socPct >= MIN_LEVEL_PCT && !isCold(reading)
    ? Number(kwh.toFixed(2))
    : null;
}
