// One group of filters runs for each candidate receiver, as far behind the accelerometer as that
// receiver would be. The right one predicts the fixes best, and gains the most weight.
import { SECOND_MS } from '@/utils/time';
import { createFilterGroup, meanState, mixtureOf } from './filterGroup';
import { weightedSum } from './kalman';
import { RECEIVERS } from './receivers';
import { speedAfter, stateAfter } from './speedFilter';
import { meanOf, minus, unit } from './vector';

const NOISE_MODELS = [
  { measurementNoiseMps: 0.07, driftNoiseMps2: 0.1, biasNoiseMps2: 0.025 },
  { measurementNoiseMps: 0.07, driftNoiseMps2: 0.3, biasNoiseMps2: 0.04 },
  { measurementNoiseMps: 0.2, driftNoiseMps2: 0.1, biasNoiseMps2: 0.04 },
  { measurementNoiseMps: 0.2, driftNoiseMps2: 0.3, biasNoiseMps2: 0.04 },
  { measurementNoiseMps: 0.5, driftNoiseMps2: 0.1, biasNoiseMps2: 0.04 },
  { measurementNoiseMps: 0.5, driftNoiseMps2: 0.3, biasNoiseMps2: 0.04 },
];

// What is left of the axis's variance while one level direction is still unexplored.
const UNLEARNT_AXIS_VARIANCE = 0.4;

const spanBetween = (from, to) => ({
  seconds: Math.max(0, to.atMs - from.atMs) / SECOND_MS,
  deltaV: minus(to.deltaV, from.deltaV),
});

/** The filters for one mounting of the phone, from its `first` measured speed on. */
export function createLagBank(trail, posterior, first) {
  const markFor = (fixMs, { lagMs, agesMs }) => ({
    atMs: fixMs - lagMs,
    deltaV: meanOf(agesMs.map(ageMs => trail.deltaVAt(fixMs - ageMs))),
  });

  const candidates = RECEIVERS.map(receiver => ({
    receiver,
    group: createFilterGroup(NOISE_MODELS, unit(trail.resting)),
    mark: markFor(first.atMs, receiver),
  }));

  const posteriorMean = valueOf =>
    weightedSum(posterior.probabilities(), candidates.map(valueOf));

  /** Brings each group to the moment that it takes the fix to be from, and applies `step`. */
  const atFix = step => measured =>
    candidates.map(candidate => {
      const mark = markFor(measured.atMs, candidate.receiver);
      candidate.group.predict(spanBetween(candidate.mark, mark));
      candidate.mark = mark;
      return candidate.group[step](measured);
    });

  const reset = atFix('reset');
  reset(first);

  return {
    reset,
    updateWeakly: atFix('updateWeakly'),
    updateAxis: forward =>
      candidates.forEach(({ group }) => group.updateAxis(forward)),

    /** Returns how likely the bank found the measurement. */
    update(measured) {
      const likelihoods = atFix('update')(measured);
      const likelihood = weightedSum(posterior.probabilities(), likelihoods);
      // Receivers cling to zero, which would pass for a longer lag.
      if (measured.speedMps > 0) {
        posterior.update(likelihoods);
      }
      return likelihood;
    },

    /** How well the forward axis is known, from 0 to 1. */
    certainty: () =>
      Math.max(
        0,
        1 -
          posteriorMean(({ group }) => group.axisVariance()) /
            UNLEARNT_AXIS_VARIANCE,
      ),

    /** What a fix that arrives at this moment should say. */
    expectedMps: fixMs =>
      posteriorMean(({ group, mark, receiver }) =>
        speedAfter(group.state(), spanBetween(mark, markFor(fixMs, receiver))),
      ),

    /** The standard deviation of the speed at a moment, with no fix since the last. */
    speedDeviationAt(atMs) {
      const now = { atMs, deltaV: trail.deltaVAt(atMs) };
      const forecasts = candidates.map(({ group, mark }) =>
        group.forecast(spanBetween(mark, now)),
      );
      return Math.sqrt(
        mixtureOf(forecasts, posterior.probabilities()).variance,
      );
    },

    /** The blended state, carried across each lag by the accelerometer. */
    stateAt(atMs) {
      const now = { atMs, deltaV: trail.deltaVAt(atMs) };
      return meanState(
        candidates.map(({ group, mark }) =>
          stateAfter(group.state(), spanBetween(mark, now)),
        ),
        posterior.probabilities(),
      );
    },
  };
}
