import { greatest, sum } from 'd3-array';
import { fromMinor } from '@/utils/money';

/** What a kWh cost on average in all-time sums of one currency, or null. */
export function averagePrice(lines, currency) {
  const own = lines.filter(line => line.currency === currency);
  const kwh = sum(own, line => line.quantity);
  const cost = fromMinor(
    sum(own, line => line.minor),
    currency,
  );
  // Each cost was rounded to the cent, so a fourth decimal would be noise.
  return kwh > 0
    ? { pricePerKwh: Number((cost / kwh).toFixed(3)), currency }
    : null;
}

/**
 * From a car's all-time session sums, prices `{pricePerKwh, currency}` or null: what its energy costs in general
 * (`typical`), and what to expect where no tariff is known (`away`). `awayIsStated` if the owner has said the latter.
 */
export function usualPrices(lines, geofences, { awayPrice, currency }) {
  const isHome = ({ heading }) =>
    geofences.some(({ id, type }) => id === heading && type === 'home');
  const tariffs = geofences
    .filter(geofence => geofence.currency === currency)
    .map(({ pricePerKwh }) => ({ pricePerKwh, currency }));
  const paidAway = lines.filter(line => !isHome(line) && line.minor > 0);
  // Energy is never assumed to be free.
  const likelyAway = [
    averagePrice(paidAway, currency),
    greatest(tariffs, tariff => tariff.pricePerKwh),
  ].find(price => price?.pricePerKwh > 0);
  return {
    typical: averagePrice(lines, currency) ?? tariffs[0] ?? awayPrice ?? null,
    away: awayPrice ?? likelyAway ?? null,
    awayIsStated: Boolean(awayPrice),
  };
}
