import { greatest, groups, sort, sum } from 'd3-array';
import { isEstimate } from '@/models/ledger/trips/origin';
import { fromMinor, subtotals } from '@/utils/money';

const SITE_TYPES = ['home', 'public', 'unknown'];

const countIn = lines => sum(lines, line => line.count);
const kwhIn = lines => sum(lines, line => line.kwh);

function totalOf(lines) {
  const unpriced = lines.filter(line => line.currency === null);
  return {
    count: countIn(lines),
    kwh: kwhIn(lines),
    costs: subtotals(lines),
    estimatedKwh: kwhIn(lines.filter(isEstimate)),
    unpricedCount: countIn(unpriced),
    unpricedKwh: kwhIn(unpriced),
  };
}

/** A month's total from its summed sessions, and the same for each site type. */
export const chargingTotals = lines => ({
  ...totalOf(lines),
  sites: SITE_TYPES.map(siteType => ({
    siteType,
    ...totalOf(lines.filter(line => line.siteType === siteType)),
  })),
});

// Each cost was rounded to the cent, so a fourth decimal would be noise.
const averagePrice = ({ minor, currency, quantity }) =>
  Number((fromMinor(minor, currency) / quantity).toFixed(3));

function stationOf(lines, geofences) {
  const [{ heading }] = lines;
  const geofence = geofences.find(({ id }) => id === heading);
  // Unpriced energy is not free energy, and currencies are never mixed: the average is of the main one.
  const priced = greatest(
    subtotals(lines).map(cost => ({
      ...cost,
      quantity: sum(lines, line =>
        line.currency === cost.currency ? line.quantity : 0,
      ),
    })),
    cost => cost.quantity,
  );
  return {
    id: heading,
    name: geofence?.name ?? heading,
    siteType: geofence?.type ?? 'unknown',
    count: countIn(lines),
    kwh: sum(lines, line => line.quantity),
    currency: priced?.currency ?? null,
    pricePerKwh: priced ? averagePrice(priced) : null,
  };
}

/** Stations `{byCost, byUse, unnamedCount}` from a car's all-time session sums. Prices rank within their currency. */
export function rankStations(lines, geofences, usualCurrency) {
  const named = lines.filter(line => line.heading !== '');
  const stations = groups(named, line => line.heading.toLowerCase()).map(
    ([, own]) => stationOf(own, geofences),
  );
  const byUse = sort(
    stations,
    station => -station.count,
    station => -station.kwh,
  );
  return {
    byUse,
    byCost: sort(
      byUse,
      station => station.currency === null,
      station => (station.currency === usualCurrency ? '' : station.currency),
      station => station.pricePerKwh,
    ),
    unnamedCount: countIn(lines) - countIn(named),
  };
}
