import { normalized } from './filterGroup';

// The chance, at each fix, that the phone has come loose or settled.
const SWITCH_PROBABILITY = 0.002;

// Logs of the odds against the mounting: the most that one fix adds, and where it is given up.
const MOST_DOUBT_A_FIX = 2;
const LOST_AT = 7;

export const BEYOND_DOUBT = 0.9;

/** The accelerometer's `weight` against GPS alone, and the `doubt` that its misses have run up. */
export const trustOf = weight => ({ weight, doubt: 0 });

export const isFirm = ({ weight }) => weight > BEYOND_DOUBT;
export const isLost = ({ doubt }) => doubt > LOST_AT;

/** After a fix that the accelerometer made `likelihoodRatio` times as likely as GPS alone did. */
export function trustAfter({ weight, doubt }, likelihoodRatio) {
  const [nextWeight] = normalized([
    (weight + SWITCH_PROBABILITY) * likelihoodRatio,
    1 - weight + SWITCH_PROBABILITY,
  ]);
  const added = Math.min(-Math.log(likelihoodRatio), MOST_DOUBT_A_FIX);
  return { weight: nextWeight, doubt: Math.max(0, doubt + added) };
}
