import { sum } from 'd3-array';
import dayjs from 'dayjs';
import { durationOf } from '@/models/history/spans';
import { isApproximate } from '@/models/ledger/charging/session';
import { shareIn } from '@/models/ledger/trips/origin';
import { capitalize, formatNumber } from '@/utils/text';
import {
  calendarDaysBetween,
  DAY_MS,
  formatDate,
  formatDayAndMonth,
  formatWeekdayAndDate,
  localFormat,
} from '@/utils/time';
import { formatDistance } from '@/utils/units';

const formatLongDay = localFormat({
  weekday: 'long',
  day: 'numeric',
  month: 'long',
});

function nameDay(ms, nowMs, format) {
  const daysAgo = calendarDaysBetween(ms, nowMs);
  return (
    ['today', 'yesterday'][daysAgo] ?? (daysAgo < 180 ? format : formatDate)(ms)
  );
}

const nameDays = (fromMs, toMs, nowMs, formatEach) =>
  capitalize(
    dayjs(fromMs).isSame(toMs, 'day')
      ? nameDay(fromMs, nowMs, formatLongDay)
      : [fromMs, toMs].map(ms => nameDay(ms, nowMs, formatEach)).join(' to '),
  );

export const namePeriod = ({ fromMs, toMs, nowMs }) =>
  nameDays(fromMs, toMs, nowMs, formatDayAndMonth);

/** A night's stay or charge belongs to its evening. An estimate, or what lasts over a day, names its first and last. */
export function nameDaysOf(event, nowMs) {
  const { startAtMs, endAtMs } = event;
  const isSpread = event.estimated || durationOf(event) > DAY_MS;
  return nameDays(
    startAtMs,
    isSpread ? endAtMs : startAtMs,
    nowMs,
    formatWeekdayAndDate,
  );
}

/** "51 km driven · 13 kWh charged". An estimate that reaches beyond the period counts by its share. */
export function describeTotals({ timeline, fromMs, toMs }, units) {
  const share = record => shareIn(record, { fromMs, untilMs: toMs + 1 });
  function totalOf(records, field, format, isUnsure = () => false) {
    const counted = records.filter(record => share(record) > 0);
    const about = counted.some(record => share(record) < 1 || isUnsure(record));
    const total = sum(counted, record => record[field] * share(record));
    return counted.length > 0 && (about ? 'about ' : '') + format(total);
  }
  const totals = [
    totalOf(
      timeline.events.flatMap(event => event.trips),
      'distanceKm',
      km => `${formatDistance(km, units)} driven`,
    ),
    totalOf(
      timeline.events.flatMap(event => event.sessions),
      'kwh',
      kwh => `${formatNumber(kwh, kwh < 10 ? 1 : 0)} kWh charged`,
      isApproximate,
    ),
  ].filter(Boolean);
  return capitalize(totals.join(' · ') || 'No drive or charge recorded');
}
