import { groups, sum } from 'd3-array';
import dayjs from 'dayjs';

/**
 * Trips, newest first, with a heading `{id, dayMs, count, distanceKm}` before those of each day. The oldest day has no
 * totals while `hasOlder` trips may belong to it.
 */
export const withDayHeadings = (trips, hasOlder) =>
  groups(trips, trip => dayjs(trip.startAtMs).startOf('day').valueOf()).flatMap(
    ([dayMs, own], index, days) => [
      {
        id: `day-${dayMs}`,
        dayMs,
        ...(!(hasOlder && index === days.length - 1) && {
          count: own.length,
          distanceKm: sum(own, trip => trip.distanceKm),
        }),
      },
      ...own,
    ],
  );
