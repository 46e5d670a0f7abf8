import { sum } from 'd3-array';
import { SLOT_MS } from '@/models/status/requestRecord';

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
