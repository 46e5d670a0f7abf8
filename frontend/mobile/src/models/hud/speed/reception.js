import { SECOND_MS } from '@/utils/time';

// Just over three seconds, so that two missed fixes do not blank the display.
const FRESH_MS = 3.2 * SECOND_MS;
const WEAK_BEYOND_M = 25;

/** Also false for a time in the future, which is what a clock set back leaves behind. */
export const isFresh = (event, nowMs) =>
  event !== null && Math.abs(nowMs - event.atMs) <= FRESH_MS;

/** Follows whether fixes are arriving, and how good they are. */
export function createReception() {
  let latest = null;
  let isFirst = true;

  return {
    fixAt: nowMs => (isFresh(latest, nowMs) ? latest : null),

    /** False for a fix from the past: iOS opens with a stored one, and a blind receiver repeats its last. */
    admit(fix) {
      const stored = isFirst && fix.atMs - fix.fixedAtMs > FRESH_MS;
      const reissued =
        fix.fixedAtMs === latest?.fixedAtMs && fix.atMs > latest.atMs;
      isFirst = false;
      if (stored || reissued) {
        return false;
      }
      latest = fix;
      return true;
    },

    statusAt(nowMs, hasSpeed) {
      if (!isFresh(latest, nowMs)) {
        return latest ? 'lost' : 'searching';
      }
      if (latest.accuracyM > WEAK_BEYOND_M) {
        return 'weak';
      }
      return hasSpeed ? 'good' : 'searching';
    },
  };
}
