// One group of filters runs for each candidate receiver, as far behind the accelerometer as that
// receiver would be. The right one foretells the fixes best, and gains the most weight.
import { cross } from 'd3-array';
import { SECOND_MS } from '@/utils/time';
import { weigh } from './belief';
import { blend, createFilterGroup } from './filterGroup';
import { RECEIVERS } from './receivers';
import { speedAfter, stateAfter } from './speedFilter';
import { meanOf, minus, unit } from './vector';

const TEMPERS = cross([0.07, 0.2, 0.5], [0.1, 0.3], (noiseMps, wanderMps2) => ({
  noiseMps,
  wanderMps2,
}));

// What is left of the axis's variance while one level direction is still unexplored.
const UNLEARNT_AXIS_VARIANCE = 0.4;

const spanBetween = (from, to) => ({
  seconds: Math.max(0, to.atMs - from.atMs) / SECOND_MS,
  gained: minus(to.gained, from.gained),
});

/** The filters for one mounting of the phone, from its `first` measured speed on. */
export function createLagBank(trail, odds, first) {
  const markFor = (fixMs, { lagMs, agesMs }) => ({
    atMs: fixMs - lagMs,
    gained: meanOf(agesMs.map(ageMs => trail.gainedBy(fixMs - ageMs))),
  });

  const candidates = RECEIVERS.map(receiver => ({
    receiver,
    group: createFilterGroup(TEMPERS, unit(trail.resting)),
    mark: markFor(first.atMs, receiver),
  }));

  const meanByOdds = valueOf => weigh(odds.shares(), candidates.map(valueOf));

  /** Brings each group to the moment that it takes the fix to be from, and applies `step`. */
  const atFix = step => measured =>
    candidates.map(candidate => {
      const mark = markFor(measured.atMs, candidate.receiver);
      candidate.group.advance(spanBetween(candidate.mark, mark));
      candidate.mark = mark;
      return candidate.group[step](measured);
    });

  const restart = atFix('restart');
  restart(first);

  return {
    restart,
    nudge: atFix('nudge'),
    aim: forward => candidates.forEach(({ group }) => group.aim(forward)),

    /** Returns how likely the bank found the measurement. */
    correct(measured) {
      const likelihoods = atFix('correct')(measured);
      const likelihood = weigh(odds.shares(), likelihoods);
      // Receivers cling to zero, which would pass for a longer lag.
      if (measured.speedMps > 0) {
        odds.learn(likelihoods);
      }
      return likelihood;
    },

    /** How well the forward axis is known, from 0 to 1. */
    certainty: () =>
      Math.max(
        0,
        1 -
          meanByOdds(({ group }) => group.axisVariance()) /
            UNLEARNT_AXIS_VARIANCE,
      ),

    /** What a fix that arrives at this moment should say. */
    expectedMps: fixMs =>
      meanByOdds(({ group, mark, receiver }) =>
        speedAfter(group.state(), spanBetween(mark, markFor(fixMs, receiver))),
      ),

    /** The blended state, carried across each lag by the accelerometer. */
    stateAt(atMs) {
      const now = { atMs, gained: trail.gainedBy(atMs) };
      return blend(
        candidates.map(({ group, mark }) =>
          stateAfter(group.state(), spanBetween(mark, now)),
        ),
        odds.shares(),
      );
    },
  };
}
