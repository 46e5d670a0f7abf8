import { HOUR_MS } from '@/utils/time';
import { isPartOfSet } from '../formats/tessie';
import { createSetJoiner } from './setJoiner';

// Two loggers' clocks and counters disagree, so a second one only fills a silence of the first.
const SILENCE_MS = HOUR_MS;

const byTime = (a, b) => a.takenAtMs - b.takenAtMs;
const merged = (some, others) => [...some, ...others].sort(byTime);
const isOfSet = ({ format }) => format === 'tessieSet';

/**
 * Puts the entries of one car's `sources` into one line. `add` takes them in any order, and `takeUntil(ms)`
 * gives those before that time, oldest first.
 */
export function createTimeline(sources) {
  const holds = format =>
    sources.some(({ layout }) => layout.format === format);
  const onlyAddsToLogs =
    isPartOfSet(sources) || (holds('tessieSet') && !holds('teslaFi'));
  const join = createSetJoiner();
  let waiting = [];
  let last = null;

  function oneLoggerAtATime(entries) {
    const taken = [];
    for (const entry of entries) {
      const stepMs = last ? byTime(entry, last) : Infinity;
      if (stepMs >= SILENCE_MS || entry.format === last.format) {
        // Without seconds, rows share their minute.
        taken[taken.length - (stepMs === 0 ? 1 : 0)] = entry;
        last = entry;
      }
    }
    return taken;
  }

  return {
    add: entry => waiting.push(entry),

    takeUntil(untilMs) {
      const isDue = ({ takenAtMs }) => takenAtMs < untilMs;
      const due = waiting.filter(isDue).sort(byTime);
      waiting = waiting.filter(entry => !isDue(entry));
      const parts = due.filter(isOfSet);
      const wholes = due.filter(entry => !isOfSet(entry));
      // Beside TeslaFi a whole set is a second logger. Less of one, or one beside Tessie's own log, completes the readings.
      return onlyAddsToLogs
        ? join(merged(oneLoggerAtATime(wholes), parts))
        : oneLoggerAtATime(merged(wholes, join(parts)));
    },
  };
}
