import { groups, max, sum } from 'd3-array';
import dayjs from 'dayjs';
import { isEstimate } from './origin';

function totalsOf(dayMs, trips) {
  const estimates = trips.filter(isEstimate);
  return {
    count: trips.length,
    // An estimate may stand for several drives, and for later days too.
    mayBeMore: estimates.length > 0,
    days:
      1 + (max(estimates, trip => dayjs(trip.endAtMs).diff(dayMs, 'day')) ?? 0),
    distanceKm: sum(trips, trip => trip.distanceKm),
  };
}

/**
 * Trips, newest first, with a heading `{id, dayMs, totals}` before those of each day. The oldest day has no
 * totals while `hasOlder` trips may belong to it.
 */
export const withDayHeadings = (trips, hasOlder) =>
  groups(trips, trip => dayjs(trip.startAtMs).startOf('day').valueOf()).flatMap(
    ([dayMs, own], index, days) => [
      {
        id: `day-${dayMs}`,
        dayMs,
        totals:
          hasOlder && index === days.length - 1 ? null : totalsOf(dayMs, own),
      },
      ...own,
    ],
  );
