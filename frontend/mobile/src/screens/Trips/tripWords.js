import dayjs from 'dayjs';
import { describeTimes, isEstimate } from '@/models/ledger/trips/origin';
import { efficiencyWhPerKm } from '@/models/ledger/trips/trip';
import { countOf, formatNumber } from '@/utils/text';
import {
  formatClock,
  formatDate,
  formatDuration,
  formatWeekdayAndDate,
} from '@/utils/time';
import { formatDistance, fromKm } from '@/utils/units';

export function formatDay(dayMs, nowMs) {
  const daysAgo = dayjs(nowMs).startOf('day').diff(dayMs, 'day');
  const format = dayjs(dayMs).isSame(nowMs, 'year')
    ? formatWeekdayAndDate
    : formatDate;
  return ['Today', 'Yesterday'][daysAgo] ?? format(dayMs);
}

export function describeDayTotals(totals, units) {
  const distance = formatDistance(totals.distanceKm, units, 1);
  return totals.days > 1
    ? `${distance} over ${totals.days} days`
    : `${totals.mayBeMore ? 'At least ' : ''}${countOf(totals.count, 'trip')} · ${distance}`;
}

/** A trip's times under the heading of its day. An estimate's window may span days. */
export function describeTimeOfDay(trip, nowMs) {
  const { startAtMs, endAtMs } = trip;
  return isEstimate(trip)
    ? describeTimes(trip, nowMs)
    : `${formatClock(startAtMs)} to ${formatClock(endAtMs)} · ${formatDuration(endAtMs - startAtMs)}`;
}

/** "152 Wh/km", or null without an energy. */
export function formatEfficiency(trip, units) {
  const whPerKm = efficiencyWhPerKm(trip);
  return whPerKm === null
    ? null
    : `${formatNumber(whPerKm / fromKm(1, units))} Wh/${units.distance}`;
}

export const TRIP_SOURCES = {
  readings: {
    icon: 'car-connected',
    story:
      'The car was read during this drive. The distance is the odometer’s, and the energy comes from the range used.',
  },
  hud: {
    icon: 'speedometer',
    story:
      'The speed HUD recorded this drive. If it was in another car, delete it: what your odometer shows still counts.',
  },
  gap: {
    icon: 'approximately-equal',
    story:
      'The odometer moved this far between two readings, in one drive or several. The energy comes from the range used, parking included.',
  },
  manual: {
    icon: 'pencil-outline',
    story: 'Where the odometer shows the same driving, it counts once.',
  },
};
