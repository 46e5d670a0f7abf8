import { min, sum } from 'd3-array';
import dayjs from 'dayjs';
import { isEstimate } from '@/models/ledger/trips/origin';
import { formatKwh } from '@/utils/energy';
import { countOf } from '@/utils/text';
import { formatMoment } from '@/utils/time';
import { formatDistance } from '@/utils/units';

export const formatShortDistance = (km, units) =>
  formatDistance(km, units, km < 10 ? 1 : 0);

/**
 * The `title` and `description` of the trips that reach into today, such as "Today" and "2 drives, 51 km · 9.1 kWh".
 * An estimate may hold any number of drives, some of them from before today.
 */
export function describeTodaysDrives(trips, { units, nowMs }) {
  const distance = formatShortDistance(
    sum(trips, trip => trip.distanceKm),
    units,
  );
  const today = description => ({ title: 'Today', description });
  const estimates = trips.filter(isEstimate);
  if (estimates.length > 0) {
    const sinceMs = min(estimates, trip => trip.startAtMs);
    const description = `About ${distance} driven`;
    return dayjs(sinceMs).isSame(nowMs, 'day')
      ? today(description)
      : { title: `Since ${formatMoment(sinceMs, nowMs)}`, description };
  }
  const energy = trips.every(trip => trip.energyKwh !== null)
    ? ` · ${formatKwh(sum(trips, trip => trip.energyKwh))}`
    : '';
  return today(`${countOf(trips.length, 'drive')}, ${distance}${energy}`);
}
