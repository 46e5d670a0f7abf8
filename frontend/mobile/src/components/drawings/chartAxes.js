// An x axis is `{ticks(from, to, count), describe(x)}`: the labels under a chart, and the words of its readout.
import { ticks as roundNumbers } from 'd3-array';
import { scaleTime } from 'd3-scale';
import dayjs from 'dayjs';
import {
  DAY_MS,
  formatClock,
  formatDayAndMonth,
  formatWeekday,
  formatWeekdayAndDate,
  localFormat,
} from '@/utils/time';

const formatShortMonth = localFormat({ month: 'short' });
const formatYear = localFormat({ year: 'numeric' });
const formatMonthAndYear = ms =>
  `${formatShortMonth(ms)} ’${dayjs(ms).format('YY')}`;
const withClock = formatDay => ms => `${formatDay(ms)} ${formatClock(ms)}`;

function tickFormat(moments, spanMs) {
  const allStart = unit =>
    moments.every(moment => moment.isSame(moment.startOf(unit)));
  if (!allStart('day')) {
    return spanMs > 2 * DAY_MS ? withClock(formatWeekday) : formatClock;
  }
  if (spanMs <= 8 * DAY_MS) {
    return formatWeekday;
  }
  if (spanMs <= 60 * DAY_MS || !allStart('month')) {
    return formatDayAndMonth;
  }
  if (spanMs <= 400 * DAY_MS) {
    return formatShortMonth;
  }
  return allStart('year') ? formatYear : formatMonthAndYear;
}

/** Epoch milliseconds, in the phone's time zone. */
export const timeAxis = {
  ticks(fromMs, toMs, count) {
    const days = (toMs - fromMs) / DAY_MS;
    // Asked for fewer, d3 takes the odd days of the month, which are uneven at its end.
    const wanted = days > 3 && days <= 8 ? days : count;
    const moments = scaleTime([fromMs, toMs], [0, 1])
      .ticks(wanted)
      .map(date => dayjs(date));
    const format = tickFormat(moments, toMs - fromMs);
    return moments.map(moment => ({
      x: moment.valueOf(),
      label: format(moment.valueOf()),
    }));
  },
  describe: withClock(formatWeekdayAndDate),
};

/** Any other quantity, such as the seconds of a launch. */
export const numberAxis = (formatTick, describe = formatTick) => ({
  ticks: (from, to, count) =>
    roundNumbers(from, to, count).map(x => ({ x, label: formatTick(x) })),
  describe,
});
