// An x axis is `{ticks(from, to, count), describe(x)}`: the labels under a chart, and the words of its readout.
import { ticks as roundNumbers } from 'd3-array';
import { scaleTime } from 'd3-scale';
import dayjs from 'dayjs';
import { DAY_MS } from '@/utils/time';

function tickFormat(moments, spanMs) {
  const allStart = unit =>
    moments.every(moment => moment.isSame(moment.startOf(unit)));
  if (!allStart('day')) {
    return spanMs > 2 * DAY_MS ? 'ddd HH:mm' : 'HH:mm';
  }
  if (spanMs <= 8 * DAY_MS) {
    return 'ddd';
  }
  if (spanMs <= 60 * DAY_MS || !allStart('month')) {
    return 'D MMM';
  }
  if (spanMs <= 400 * DAY_MS) {
    return 'MMM';
  }
  return allStart('year') ? 'YYYY' : 'MMM ’YY';
}

/** Epoch milliseconds, in the phone's time zone. */
export const timeAxis = {
  ticks(fromMs, toMs, count) {
    const moments = scaleTime([fromMs, toMs], [0, 1])
      .ticks(count)
      .map(date => dayjs(date));
    const format = tickFormat(moments, toMs - fromMs);
    return moments.map(moment => ({
      x: moment.valueOf(),
      label: moment.format(format),
    }));
  },
  describe: ms => dayjs(ms).format('ddd D MMM HH:mm'),
};

/** Any other quantity, such as the seconds of a launch. */
export const numberAxis = (formatTick, describe = formatTick) => ({
  ticks: (from, to, count) =>
    roundNumbers(from, to, count).map(x => ({ x, label: formatTick(x) })),
  describe,
});
