import { HOUR_MS } from '@/utils/time';
import { createSetJoiner } from './setJoiner';

// Two loggers' clocks and counters disagree, so a second one only fills a silence of the first.
const SILENCE_MS = HOUR_MS;

const byTime = (a, b) => a.takenAtMs - b.takenAtMs;

/**
 * Puts one car's entries from any number of logs into one line. `add` takes them in any order, and `takeUntil(ms)`
 * gives those before that time, oldest first.
 */
export function createTimeline() {
  const join = createSetJoiner();
  let waiting = [];
  let last = null;

  function withSetsJoined(entries) {
    const isPart = ({ format }) => format === 'tessieSet';
    const joined = join(entries.filter(isPart));
    return joined.length === 0
      ? entries
      : [...entries.filter(entry => !isPart(entry)), ...joined].sort(byTime);
  }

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
      return oneLoggerAtATime(withSetsJoined(due));
    },
  };
}
