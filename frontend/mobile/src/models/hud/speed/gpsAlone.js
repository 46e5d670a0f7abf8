import { SECOND_MS } from '@/utils/time';
import { createFilterGroup } from './filterGroup';
import { stateAfter, withDriftWithin } from './speedFilter';
import { ZERO } from './vector';

const NOISE_MODELS = [
  { measurementNoiseMps: 0.15, driftNoiseMps2: 0.5 },
  { measurementNoiseMps: 0.3, driftNoiseMps2: 3 },
  { measurementNoiseMps: 1.2, driftNoiseMps2: 0.5 },
];

// Hard acceleration ends without warning, so a fix is never carried forward faster than this.
const BLIND_LIMIT_MPS2 = 2.5;

const blindSpan = ms => ({
  seconds: Math.max(0, ms) / SECOND_MS,
  deltaV: ZERO,
});

/** The speed by the fixes and their trend, with the lag bank's steps. */
export function createGpsAlone(posterior) {
  const group = createFilterGroup(NOISE_MODELS, null);
  let lastMs = Infinity;

  const atFix = step => measured => {
    group.predict(blindSpan(measured.atMs - lastMs));
    lastMs = measured.atMs;
    return group[step](measured);
  };

  return {
    update: atFix('update'),
    updateWeakly: atFix('updateWeakly'),
    reset: atFix('reset'),
    residualMps: ({ speedMps }) => Math.abs(group.state()[0] - speedMps),

    /** The state as the last fix arrived, carried across the likely lag by the trend. */
    state: () =>
      stateAfter(
        withDriftWithin(group.state(), BLIND_LIMIT_MPS2),
        blindSpan(posterior.meanLagMs()),
      ),
  };
}
