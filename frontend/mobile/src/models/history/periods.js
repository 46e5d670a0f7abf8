import dayjs from 'dayjs';
import { historyStartMs } from '@/models/plan/allowance';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

export const WEEK_MS = 7 * DAY_MS;

// The short ones list what the car did, and can be stepped back through.
export const PERIODS = {
  day: { label: 'Day', days: 1, hasTimeline: true },
  week: { label: '7 days', days: 7, hasTimeline: true },
  month: { label: '30 days', days: 30 },
  year: { label: '1 year', days: 365 },
  all: { label: 'All', days: null },
};

const MOST_BUCKETS = 200;

// The app reads only while it is open, so what counts as a gap grows with the span in view:
// a night without readings is a hole in a day's chart and nothing in a month's.
const RESOLUTIONS = [
  { upToDays: 1, bucketMs: 5 * MINUTE_MS, gapMs: 2.5 * HOUR_MS },
  { upToDays: 7, bucketMs: 20 * MINUTE_MS, gapMs: 6 * HOUR_MS },
  { upToDays: 45, bucketMs: 4 * HOUR_MS, gapMs: DAY_MS },
  { upToDays: 150, bucketMs: DAY_MS, gapMs: WEEK_MS },
];

function resolutionFor(spanMs) {
  const bucketMs = Math.ceil(spanMs / MOST_BUCKETS / WEEK_MS) * WEEK_MS;
  // A day on which the clocks go back has 25 hours.
  const days = Math.round(spanMs / DAY_MS);
  return (
    RESOLUTIONS.find(({ upToDays }) => days <= upToDays) ?? {
      bucketMs,
      gapMs: 2 * bucketMs,
    }
  );
}

function spanOf(period, { firstMs, nowMs, stepsBack }) {
  if (period === 'all') {
    return [Math.min(firstMs, nowMs - DAY_MS), nowMs];
  }
  if (period === 'day') {
    const day = dayjs(nowMs).subtract(stepsBack, 'day');
    return [day.startOf('day').valueOf(), day.endOf('day').valueOf()];
  }
  const lengthMs = PERIODS[period].days * DAY_MS;
  return [nowMs - (stepsBack + 1) * lengthMs, nowMs - stepsBack * lengthMs];
}

/**
 * The times that a period's charts cover, `stepsBack` such periods ago, and how finely. `firstMs` dates the oldest
 * snapshot. `limited` says that the plan cut the period short.
 */
export function chartWindow(period, { allowance, ...times }) {
  const [wantedMs, toMs] = spanOf(period, times);
  const allowedMs = historyStartMs(allowance, times.nowMs);
  const fromMs = Math.min(toMs, Math.max(wantedMs, allowedMs));
  const { bucketMs, gapMs } = resolutionFor(toMs - fromMs);
  const limited = fromMs > wantedMs;
  return {
    fromMs,
    toMs,
    limited,
    hasEarlier: !limited && times.firstMs < fromMs,
    // Counted from a midnight, buckets keep their readings as the clock moves on.
    originMs: dayjs(fromMs).startOf('day').valueOf(),
    bucketMs,
    gapMs,
  };
}

/** Capacity moves over months and single days are noisy, so its chart takes a week or more at a time. */
export function capacityWindow(window) {
  const bucketMs = Math.max(window.bucketMs, WEEK_MS);
  return { ...window, bucketMs, gapMs: 3 * bucketMs };
}

/** A day is too short to measure parked drain over, and a year would hide how the car behaves now. */
export const drainDaysFor = ({ fromMs, toMs }) =>
  toMs - fromMs > PERIODS.week.days * DAY_MS
    ? PERIODS.month.days
    : PERIODS.week.days;
