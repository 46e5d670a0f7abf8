// A span is anything with `startAtMs` and `endAtMs`. Readings come oldest first.
import { bisector } from 'd3-array';

export const { right: countUpTo, left: countBefore } = bisector(
  reading => reading.takenAtMs,
);

export const durationOf = ({ startAtMs, endAtMs }) => endAtMs - startAtMs;

export const happensBetween = (spans, fromMs, toMs) =>
  spans.some(span => span.startAtMs < toMs && span.endAtMs > fromMs);

export const readingsDuring = ({ startAtMs, endAtMs }, readings) =>
  readings.slice(
    countBefore(readings, startAtMs),
    countUpTo(readings, endAtMs),
  );

/** The last reading up to a time and the first after it. Either may be missing. */
export function readingsBeside(atMs, readings) {
  const index = countUpTo(readings, atMs);
  return [readings[index - 1], readings[index]];
}
