// A fix tells the speed of some moment ago, and its timestamp does not say how long ago. So one
// group of filters runs for each candidate lag, that far behind the accelerometer. The group
// with the right lag foretells the fixes best, and gains the most weight.
import { cross, sum } from 'd3-array';
import { SECOND_MS } from '@/utils/time';
import { weigh } from './belief';
import { asShares, blend, createFilterGroup } from './filterGroup';
import { speedAfter, stateAfter } from './speedFilter';
import { meanOf, minus, unit } from './vector';

const LAGS_MS = [
  100, 250, 400, 550, 700, 900, 1150, 1400, 1700, 2000, 2300, 2650, 3000,
];
const USUAL_LAG_MS = 600;

// Old evidence fades over some five minutes, in case the receiver changes its ways.
const EVIDENCE_KEPT = 0.997;

// A receiver is late partly because it averages: over about this share of its lag, either way.
const AVERAGED_SHARE = 0.3;

const TEMPERS = cross([0.07, 0.2, 0.5], [0.1, 0.3], (noiseMps, wanderMps2) => ({
  noiseMps,
  wanderMps2,
}));

/** How likely each candidate lag is. It is the receiver's trait, so it outlasts a mounting. */
export function createLagOdds() {
  const prior = LAGS_MS.map(lagMs => -(Math.log(lagMs / USUAL_LAG_MS) ** 2));
  let evidence = LAGS_MS.map(() => 0);

  function shares() {
    const scores = evidence.map((score, index) => score + prior[index]);
    const best = Math.max(...scores);
    return asShares(scores.map(score => Math.exp(score - best)));
  }

  return {
    shares,
    likelyMs: () => weigh(shares(), LAGS_MS),
    learn(likelihoods) {
      evidence = evidence.map(
        (score, index) => score * EVIDENCE_KEPT + Math.log(likelihoods[index]),
      );
    },
  };
}

/** The filters for one mounting of the phone, from its `first` measured speed on. */
export function createLagBank(trail, odds, first) {
  const markFor = (fixMs, lagMs) => ({
    atMs: fixMs - lagMs,
    gained: meanOf(
      [1 - AVERAGED_SHARE, 1, 1 + AVERAGED_SHARE].map(share =>
        trail.gainedBy(fixMs - lagMs * share),
      ),
    ),
  });

  const spanBetween = (from, to) => ({
    seconds: Math.max(0, to.atMs - from.atMs) / SECOND_MS,
    gained: minus(to.gained, from.gained),
  });

  const candidates = LAGS_MS.map(lagMs => ({
    lagMs,
    group: createFilterGroup(TEMPERS, unit(trail.resting)),
    mark: markFor(first.atMs, lagMs),
  }));

  /** Brings each group to the moment that it takes the fix to be from, and applies `step`. */
  const atFix = step => measured =>
    candidates.map(candidate => {
      const mark = markFor(measured.atMs, candidate.lagMs);
      candidate.group.advance(spanBetween(candidate.mark, mark));
      candidate.mark = mark;
      return candidate.group[step](measured);
    });

  const restart = atFix('restart');
  restart(first);

  return {
    restart,
    nudge: atFix('nudge'),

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

    /** What a fix that arrives at this moment should say. */
    expectedMps(fixMs) {
      const shares = odds.shares();
      return sum(candidates, ({ group, mark, lagMs }, index) => {
        const span = spanBetween(mark, markFor(fixMs, lagMs));
        return shares[index] * speedAfter(group.state(), span);
      });
    },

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
