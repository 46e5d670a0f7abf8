// A driver's day, on the phone's clock. It ends in the small hours.
import { range } from 'd3-array';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

const HOURS = { night: 3, firstOut: 7, evening: 17, lastOut: 20 };
// Counted from 1 January 1970, a Thursday.
const SATURDAY_AND_SUNDAY = [2, 3];
const LEAST_SHARE = 0.02;

// Every reading of an import passes here, for which dayjs is too slow.
const localMs = ({ atMs }) =>
  atMs - new Date(atMs).getTimezoneOffset() * MINUTE_MS;

const dayOf = observation =>
  Math.floor((localMs(observation) - HOURS.night * HOUR_MS) / DAY_MS);

const hourOf = observation =>
  (localMs(observation) - dayOf(observation) * DAY_MS) / HOUR_MS;

export const nightsBetween = (last, seen) =>
  Math.max(0, dayOf(seen) - dayOf(last));

const shareOfDayUntil = hour =>
  Math.max(
    0,
    Math.min(1, (hour - HOURS.firstOut) / (HOURS.lastOut - HOURS.firstOut)),
  );

/** The days between two observations, each with the `share` of its hours for driving that lies between them. */
export function daysBetween(last, seen) {
  const nights = nightsBetween(last, seen);
  return range(nights + 1).map(index => {
    const fromHour = index === 0 ? hourOf(last) : 0;
    const untilHour = index === nights ? hourOf(seen) : Infinity;
    return {
      share: Math.max(
        LEAST_SHARE,
        shareOfDayUntil(untilHour) - shareOfDayUntil(fromHour),
      ),
      hasEvening: untilHour > HOURS.evening,
      isWeekend: SATURDAY_AND_SUNDAY.includes((dayOf(last) + index) % 7),
    };
  });
}
