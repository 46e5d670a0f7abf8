import { SECOND_MS } from '@/utils/time';
import { createFilterGroup } from './filterGroup';
import { stateAfter, withDriftWithin } from './speedFilter';
import { ZERO } from './vector';

const TEMPERS = [
  { noiseMps: 0.15, wanderMps2: 0.5 },
  { noiseMps: 0.3, wanderMps2: 3 },
  { noiseMps: 1.2, wanderMps2: 0.5 },
];

// Hard acceleration ends without warning, so a fix is never carried forward faster than this.
const BLIND_LIMIT_MPS2 = 2.5;

const blindSpan = ms => ({
  seconds: Math.max(0, ms) / SECOND_MS,
  gained: ZERO,
});

/** The speed by the fixes and their trend, with the lag bank's steps. */
export function createGpsAlone(odds) {
  const group = createFilterGroup(TEMPERS, null);
  let lastMs = Infinity;

  const atFix = step => measured => {
    group.advance(blindSpan(measured.atMs - lastMs));
    lastMs = measured.atMs;
    return group[step](measured);
  };

  return {
    correct: atFix('correct'),
    nudge: atFix('nudge'),
    restart: atFix('restart'),
    missMps: ({ speedMps }) => Math.abs(group.state()[0] - speedMps),

    /** The state as the last fix arrived, carried across the likely lag by the trend. */
    state: () =>
      stateAfter(
        withDriftWithin(group.state(), BLIND_LIMIT_MPS2),
        blindSpan(odds.likelyLagMs()),
      ),
  };
}
