import { SECOND_MS } from '@/utils/time';
import { lengthOf, levelled, unit } from './vector';

// However late the receiver, the car still stood this long before the first fix that moves.
const PUSH_MS = 5 * SECOND_MS;
const SHORTEST_PUSH_MS = 3 * SECOND_MS;
const REST_MS = { most: 2 * SECOND_MS, least: 500 };
const WEAKEST_PUSH_MPS2 = 0.15;

const FASTEST_REVERSING_MPS = 3.5;

/** Follows how the car first moves with the phone in one place, from the `first` measured speed on. */
export function createFirstMove(trail, first) {
  let fastestMps = first.speedMps;

  function pushUntil(atMs) {
    const restMs = Math.max(first.atMs, atMs - PUSH_MS - REST_MS.most);
    const pushMs = Math.max(restMs + REST_MS.least, atMs - PUSH_MS);
    if (atMs - pushMs < SHORTEST_PUSH_MS) {
      return null;
    }
    const up = unit(trail.meanBetween(restMs, pushMs));
    const push = levelled(trail.meanBetween(pushMs, atMs), up);
    return lengthOf(push) > WEAKEST_PUSH_MPS2
      ? { forward: unit(push), stoodAtMs: [restMs, pushMs] }
      : null;
  }

  return {
    /**
     * A car cannot corner before it has speed, so its first push points ahead. For the first
     * measurement that moves, returns that direction and two moments of the standstill before.
     */
    add({ atMs, speedMps }) {
      const setsOff = fastestMps === 0 && speedMps > 0;
      fastestMps = Math.max(fastestMps, speedMps);
      return setsOff ? pushUntil(atMs) : null;
    },

    /** A car that stops after no more than a crawl may have been backing out of its space. */
    mayHaveReversed: ({ speedMps }) =>
      speedMps === 0 && fastestMps > 0 && fastestMps < FASTEST_REVERSING_MPS,
  };
}
