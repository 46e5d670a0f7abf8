import { sum } from 'd3-array';
import { subtotals, toMinor } from '@/utils/money';
import { DAY_MS } from '@/utils/time';

const AVERAGE_MONTH_MS = (365.25 / 12) * DAY_MS;
// No model drives further on less, or holds more.
const LEAST_KWH_PER_KM = 0.11;
const FULLEST_BATTERY_KWH = 125;

/** Whether charges must be missing, as when trips were typed that no reading bears out. */
export const lacksCharging = (distanceKm, chargedKwh) =>
  distanceKm * LEAST_KWH_PER_KM > chargedKwh + FULLEST_BATTERY_KWH;

/** Unpriced energy as an amount `{kwh, minor, currency}` at a price `{pricePerKwh, currency}`, which may be null. */
export const priceRemainder = (kwh, price) =>
  kwh > 0 && price
    ? {
        ...price,
        kwh,
        minor: toMinor(kwh * price.pricePerKwh, price.currency),
        needsPrice: false,
      }
    : { kwh, minor: null, currency: null, needsPrice: kwh > 0 };

/**
 * What a distance cost in energy (`{currency, minor}` amounts) against what it would have in gasoline.
 * Costs in another currency than the comparison's cannot be subtracted, and come back as `leftOut`.
 */
export function compareWithGasoline(
  distanceKm,
  costs,
  { gasPricePerL, compareLPer100km, currency },
) {
  const gasolineMinor = toMinor(
    (distanceKm / 100) * compareLPer100km * gasPricePerL,
    currency,
  );
  const evMinor = sum(costs, cost =>
    cost.currency === currency ? cost.minor : 0,
  );
  return {
    gasolineMinor,
    evMinor,
    savingsMinor: gasolineMinor - evMinor,
    leftOut: subtotals(costs).filter(cost => cost.currency !== currency),
  };
}

/** How many months of average savings repay the premium: null for "no payback". Less than a month counts as one. */
export function paybackOf({ premiumMinor, savingsMinor, recordedMs }) {
  const recordedMonths = Math.max(1, recordedMs / AVERAGE_MONTH_MS);
  const monthlyMinor = Math.round(savingsMinor / recordedMonths) + 0;
  return {
    recordedMonths,
    monthlyMinor,
    months: monthlyMinor > 0 ? premiumMinor / monthlyMinor : null,
  };
}
