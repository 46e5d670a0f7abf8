import { greatest, groups, sort, sum } from 'd3-array';
import { isSameName } from './session';
import { averagePrice } from './usualPrices';

const countIn = lines => sum(lines, line => line.count);
const kwhIn = lines => sum(lines, line => line.quantity);

/** A line's heading is the id of a geofence or a station's name, which may be that of a geofence too. */
const geofenceOf = ({ heading }, geofences) =>
  geofences.find(({ id }) => id === heading) ??
  geofences.find(({ name }) => isSameName(name, heading));

function stationOf(lines, geofence) {
  const [{ heading }] = lines;
  // Unpriced energy is not free energy, and currencies are never mixed: the average is of the main one.
  const [currency] =
    greatest(
      groups(
        lines.filter(line => line.currency !== null),
        line => line.currency,
      ),
      ([, own]) => kwhIn(own),
    ) ?? [];
  return {
    id: heading,
    name: geofence?.name ?? heading,
    siteType: geofence?.type ?? 'unknown',
    count: countIn(lines),
    kwh: kwhIn(lines),
    currency: null,
    pricePerKwh: null,
    ...(currency && averagePrice(lines, currency)),
  };
}

/** Stations `{byCost, byUse, unnamedCount}` from a car's all-time session sums. Prices rank within their currency. */
export function rankStations(lines, geofences, usualCurrency) {
  const named = lines.filter(line => line.heading !== '');
  const stations = groups(
    named,
    line => geofenceOf(line, geofences) ?? line.heading.toLowerCase(),
  ).map(([, own]) => stationOf(own, geofenceOf(own[0], geofences)));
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
