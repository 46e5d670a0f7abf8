// A fix tells the speed of some time ago, and its timestamp does not say how long ago. A receiver
// is late partly by a plain delay, and partly because it averages over a fading past.
import { cross } from 'd3-array';
import { normalized } from './filterGroup';
import { weightedSum } from './kalman';

const LAGS_MS = [100, 350, 550, 750, 1050, 1400, 1700, 2000, 2350, 2750, 3300];
const AVERAGING_SHARES = [0.2, 0.75];

// A longer average would be favoured merely for smoothing a shaky mount.
const LONGEST_AVERAGE_MS = 1400;

// The mean age of each quarter of a fading average, in time constants.
const QUARTER_AGES = [0.137, 0.477, 1, 2.386];

// Lags are taken to be log-normal.
const USUAL_LAG_MS = 750;
const LOG_LAG_DEVIATION = 0.9;

// Old evidence fades over some five minutes, in case the receiver changes its ways.
const FORGETTING_FACTOR = 0.997;

/** The candidates. Each reports the mean of the speeds `agesMs` ago, which is `lagMs` on average. */
export const RECEIVERS = cross(LAGS_MS, AVERAGING_SHARES, (lagMs, share) => {
  const averageMs = Math.min(lagMs * share, LONGEST_AVERAGE_MS);
  const delayMs = lagMs - averageMs;
  return { lagMs, agesMs: QUARTER_AGES.map(age => delayMs + age * averageMs) };
});

const LAG_OF_EACH_MS = RECEIVERS.map(({ lagMs }) => lagMs);
const LOG_PRIOR = LAG_OF_EACH_MS.map(
  lagMs => -((Math.log(lagMs / USUAL_LAG_MS) / LOG_LAG_DEVIATION) ** 2) / 2,
);

function probabilitiesGiven(logLikelihoods) {
  const scores = logLikelihoods.map((score, index) => score + LOG_PRIOR[index]);
  const best = Math.max(...scores);
  return normalized(scores.map(score => Math.exp(score - best)));
}

/** How likely each candidate is to be this phone's receiver, which outlasts a mounting. */
export function createReceiverPosterior() {
  let logLikelihoods = RECEIVERS.map(() => 0);
  let probabilities = probabilitiesGiven(logLikelihoods);

  return {
    probabilities: () => probabilities,
    meanLagMs: () => weightedSum(probabilities, LAG_OF_EACH_MS),
    update(likelihoods) {
      logLikelihoods = logLikelihoods.map(
        (score, index) =>
          score * FORGETTING_FACTOR + Math.log(likelihoods[index]),
      );
      probabilities = probabilitiesGiven(logLikelihoods);
    },
  };
}
