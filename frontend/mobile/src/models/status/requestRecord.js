import { sum } from 'd3-array';
import { MINUTE_MS } from '@/utils/time';

export const RECORD_DAYS = 7;
// As often as the system lets the background check run. Every time zone's midnight starts a slot.
export const SLOT_MS = 15 * MINUTE_MS;

/** The results of a wake that may have reached the car. With any other but 'withheld', the service refused it. */
export const WAKE_MAY_HAVE_ARRIVED = [
  'sent',
  'unanswered',
  'unreachable',
  'carSilent',
];

const stateSeenIn = slot =>
  (slot?.online && 'online') || (slot?.resting && 'asleep') || 'unchecked';

/** The totals of a span, and its `runs`: stretches of 'online', 'asleep' or 'unchecked', counted in slots. */
export function summarizeSpan(slots, fromMs, toMs) {
  const within = slots.filter(
    ({ startMs }) => startMs >= fromMs && startMs < toMs,
  );
  const byStart = new Map(within.map(slot => [slot.startMs, slot]));
  const runs = [];
  for (let startMs = fromMs; startMs < toMs; startMs += SLOT_MS) {
    const seen = stateSeenIn(byStart.get(startMs));
    if (runs.at(-1)?.seen === seen) {
      runs.at(-1).slots += 1;
    } else {
      runs.push({ startMs, seen, slots: 1 });
    }
  }
  return {
    fromMs,
    runs,
    checks: sum(within, slot => slot.checks),
    readings: sum(within, slot => slot.readings),
    wakes: sum(within, slot => slot.wakes),
    refusedWakes: sum(within, slot => slot.refusedWakes),
  };
}
