import dayjs from 'dayjs';
import { capitalize } from '@/utils/text';
import { formatClock, formatMoment, HOUR_MS, MINUTE_MS } from '@/utils/time';

const LABELS = {
  readings: 'From the car',
  hud: 'HUD drive',
  gap: 'Estimated',
  manual: 'Added by hand',
  billed: 'From a bill',
};

export const SOURCES = Object.keys(LABELS);

/** Whether a trip or session was worked out across a gap in the readings, so that its times are only a window. */
export const isEstimate = ({ source, recordedStartMs, recordedEndMs }) =>
  source === 'gap' && !recordedStartMs && !recordedEndMs;

/** How much of a record lies before a time. An estimate is spread over its window; any other goes by its start. */
export function shareBefore(record, ms) {
  const { startAtMs, endAtMs } = record;
  if (startAtMs >= ms) {
    return 0;
  }
  return isEstimate(record) && endAtMs > ms
    ? (ms - startAtMs) / (endAtMs - startAtMs)
    : 1;
}

export const shareIn = (record, { fromMs, untilMs }) =>
  shareBefore(record, untilMs) - shareBefore(record, fromMs);

export const originLabel = ({ source, edited }) =>
  edited && source !== 'manual' ? 'Edited' : LABELS[source];

/** "Today 08:10 to 08:42", or for an estimate "Between yesterday 18:00 and today 07:30". */
export function describeTimes(record, nowMs) {
  const { startAtMs, endAtMs } = record;
  const dated = ms =>
    (dayjs(ms).isSame(nowMs, 'day') ? 'today ' : '') + formatMoment(ms, nowMs);
  const start = dated(startAtMs);
  const end = dayjs(endAtMs).isSame(startAtMs, 'day')
    ? formatClock(endAtMs)
    : dated(endAtMs);
  if (isEstimate(record)) {
    return endAtMs > startAtMs
      ? `Between ${start} and ${end}`
      : `Before ${start}`;
  }
  return capitalize(endAtMs > startAtMs ? `${start} to ${end}` : start);
}

/** The times that a trip or session added by hand starts with: the past hour, kept within today. */
export function usualTimes(nowMs) {
  const minuteMs = dayjs(nowMs).startOf('minute').valueOf();
  const startAtMs = Math.max(
    minuteMs - HOUR_MS,
    dayjs(nowMs).startOf('day').valueOf(),
  );
  return { startAtMs, endAtMs: Math.max(minuteMs, startAtMs + MINUTE_MS) };
}
