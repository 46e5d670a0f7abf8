import dayjs from 'dayjs';
import { countOf } from './text';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Gives the function that writes a time in UTC as the phone's locale does, for `Intl.DateTimeFormat` options. */
export function utcFormat(options) {
  let formatter;
  return ms =>
    (formatter ??= new Intl.DateTimeFormat(undefined, {
      ...options,
      timeZone: 'UTC',
    })).format(ms);
}

/** The same in the phone's time zone. A formatter is slow to make, and would keep the zone that it was made in. */
export function localFormat(options) {
  const format = utcFormat(options);
  return when => {
    const moment = dayjs(when);
    return format(moment.valueOf() + moment.utcOffset() * MINUTE_MS);
  };
}

export const DAY_AND_MONTH = { day: 'numeric', month: 'short' };

export const formatClock = localFormat({ timeStyle: 'short' });
export const formatWeekday = localFormat({ weekday: 'short' });
export const formatDayAndMonth = localFormat(DAY_AND_MONTH);
export const formatWeekdayAndDate = localFormat({
  ...DAY_AND_MONTH,
  weekday: 'short',
});
export const formatDate = localFormat({ ...DAY_AND_MONTH, year: 'numeric' });

export const calendarDaysBetween = (fromMs, toMs) =>
  Math.round(
    (dayjs(toMs).startOf('day') - dayjs(fromMs).startOf('day')) / DAY_MS,
  );

const NEARBY_DAYS = { [-1]: 'yesterday ', 0: '', 1: 'tomorrow ' };

/** "14:02" today; any other day is named: "yesterday 14:02", "Mon 4 Jan 14:02". */
export function formatMoment(ms, nowMs) {
  const days = calendarDaysBetween(nowMs, ms);
  const formatDay = Math.abs(days) < 180 ? formatWeekdayAndDate : formatDate;
  return (NEARBY_DAYS[days] ?? `${formatDay(ms)} `) + formatClock(ms);
}

/** "just now", "5 min ago", "3 h ago", "2 days ago". */
export function formatAge(ms, nowMs) {
  const ageMs = nowMs - ms;
  if (ageMs < MINUTE_MS) {
    return 'just now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  }
  return ageMs < 2 * DAY_MS
    ? `${Math.floor(ageMs / HOUR_MS)} h ago`
    : `${countOf(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}

export const formatAsOf = (ms, nowMs) =>
  `as of ${formatMoment(ms, nowMs)} · ${formatAge(ms, nowMs)}`;

/** "45 min", "2 h", "2 h 5 min". */
export function formatDuration(ms) {
  const total = Math.round(ms / MINUTE_MS);
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "45 min", "41 h", "3 days". */
export function formatRoughDuration(ms) {
  if (ms >= 2 * DAY_MS) {
    return `${Math.round(ms / DAY_MS)} days`;
  }
  const unitMs = ms < HOUR_MS ? MINUTE_MS : HOUR_MS;
  return formatDuration(Math.max(1, Math.round(ms / unitMs)) * unitMs);
}
