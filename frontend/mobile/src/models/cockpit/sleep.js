import { sum } from 'd3-array';
import { SLOT_MS } from '@/models/status/requestRecord';
import { DAY_MS, HOUR_MS } from '@/utils/time';

/** A woken car stays awake for longer than a slot, so it slept through a single unchecked one between two asleep. */
export const bridgeSleep = runs =>
  runs.map((run, index) =>
    run.seen === 'unchecked' &&
    run.slots === 1 &&
    runs[index - 1]?.seen === 'asleep' &&
    runs[index + 1]?.seen === 'asleep'
      ? { ...run, seen: 'asleep' }
      : run,
  );

/** For how long the car was `seen` 'online' or 'asleep', or went 'unchecked'. */
export const timeSeenMs = (runs, seen) =>
  SLOT_MS * sum(bridgeSleep(runs), run => (run.seen === seen ? run.slots : 0));

const FEWEST_LOOKS_TOLD = 3;

/** The last 24 hours in a line. Hours would make a seldom checked car seem sleepless, so then its checks are counted. */
export function describeSleep(runs) {
  if (timeSeenMs(runs, 'unchecked') < DAY_MS / 2) {
    const hours = Math.floor(timeSeenMs(runs, 'asleep') / HOUR_MS);
    return hours > 0 ? `Asleep at least ${hours} h of the last 24` : 'Sleep';
  }
  const [asleep, awake] = ['asleep', 'online'].map(seen =>
    sum(runs, run => (run.seen === seen ? run.slots : 0)),
  );
  return asleep + awake < FEWEST_LOOKS_TOLD
    ? 'Sleep'
    : `Found asleep ${asleep} of ${asleep + awake} times`;
}
