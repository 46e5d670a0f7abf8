import { asShares } from './filterGroup';

// The chance, at each fix, that the phone has come loose or settled.
const SWITCH_CHANCE = 0.002;

// Logs of the odds against the mounting: the most that one fix adds, and where it is given up.
const MOST_DOUBT_A_FIX = 2;
const LOST_AT = 7;

export const BEYOND_DOUBT = 0.9;

/** The accelerometer's `share` of the say against GPS alone, and the `doubt` that its misses have run up. */
export const trustOf = share => ({ share, doubt: 0 });

export const isFirm = ({ share }) => share > BEYOND_DOUBT;
export const isLost = ({ doubt }) => doubt > LOST_AT;

/** After a fix that the accelerometer made `advantage` times as likely as GPS alone did. */
export function trustAfter({ share, doubt }, advantage) {
  const [nextShare] = asShares([
    (share + SWITCH_CHANCE) * advantage,
    1 - share + SWITCH_CHANCE,
  ]);
  const added = Math.min(-Math.log(advantage), MOST_DOUBT_A_FIX);
  return { share: nextShare, doubt: Math.max(0, doubt + added) };
}
