import dayjs from 'dayjs';
import { historyStartMs } from '@/models/plan/allowance';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

export const PERIODS = {
  day: { label: '24 h', days: 1 },
  week: { label: '7 days', days: 7 },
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
];

function resolutionFor(spanMs) {
  const bucketMs = Math.ceil(spanMs / MOST_BUCKETS / DAY_MS) * DAY_MS;
  return (
    RESOLUTIONS.find(({ upToDays }) => spanMs <= upToDays * DAY_MS) ?? {
      bucketMs,
      gapMs: Math.max(7 * DAY_MS, 2 * bucketMs),
    }
  );
}

/**
 * The times that a period's charts cover, and how finely. `firstMs` dates the oldest snapshot.
 * `limited` says that the plan cut the period short.
 */
export function chartWindow(period, { allowance, firstMs, nowMs }) {
  const { days } = PERIODS[period];
  const wantedMs =
    days === null ? Math.min(firstMs, nowMs - DAY_MS) : nowMs - days * DAY_MS;
  const fromMs = Math.max(wantedMs, historyStartMs(allowance, nowMs));
  const { bucketMs, gapMs } = resolutionFor(nowMs - fromMs);
  return {
    fromMs,
    toMs: nowMs,
    limited: fromMs > wantedMs,
    // Counted from a midnight, buckets keep their readings as the clock moves on.
    originMs: dayjs(fromMs).startOf('day').valueOf(),
    bucketMs,
    gapMs,
  };
}

/** Capacity moves over months and single days are noisy, so its chart takes a week or more at a time. */
export function capacityWindow(window) {
  const bucketMs = Math.max(window.bucketMs, 7 * DAY_MS);
  return { ...window, bucketMs, gapMs: 3 * bucketMs };
}

/** A day is too short to measure parked drain over, and a year would hide how the car behaves now. */
export const drainDaysFor = ({ fromMs, toMs }) =>
  toMs - fromMs > PERIODS.week.days * DAY_MS
    ? PERIODS.month.days
    : PERIODS.week.days;
