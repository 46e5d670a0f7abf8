import { metresBetween } from '@/utils/geo';
import { SECOND_MS } from '@/utils/time';
import { isFresh } from './timeliness';

export const FASTEST_MPS = 100;

// So many positions that move on together overrule one from which no car could have reached them.
const OVERRULING_RUN = 5;

export const errorBetween = (from, to) =>
  Math.max(from.accuracyM ?? 0, to.accuracyM ?? 0);

export const isWithinReach = (from, to) =>
  metresBetween(from.position, to.position) <=
  errorBetween(from, to) +
    (FASTEST_MPS * Math.abs(to.fixedAtMs - from.fixedAtMs)) / SECOND_MS;

/**
 * Returns a function that calls an accurate fix's position 'wild' if the car cannot have got there,
 * 'confirmed' if the one before bears it out, and otherwise 'possible'.
 */
export function createPositionCheck() {
  let confirmed = null;
  let run = [];

  const overrules = fix =>
    run.length === OVERRULING_RUN &&
    metresBetween(run[0].position, fix.position) > errorBetween(run[0], fix);

  return fix => {
    const previous = run.at(-1) ?? null;
    const follows = isFresh(previous, fix.atMs) && isWithinReach(previous, fix);
    run = follows ? [...run, fix].slice(-OVERRULING_RUN) : [fix];

    if (confirmed && !isWithinReach(confirmed, fix) && !overrules(fix)) {
      return 'wild';
    }
    if (!follows) {
      return 'possible';
    }
    confirmed = fix;
    return 'confirmed';
  };
}
