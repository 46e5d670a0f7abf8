// Every fix passes through here, so that speed, distance, top speed and the launch timer
// agree on which ones count.
import { createPositionCheck } from './positionCheck';
import { createTimelinessCheck, isFresh } from './timeliness';

const WEAK_BEYOND_M = 25;

// Fixes coarser than this come from masts and Wi-Fi, or from reflected signals.
const COARSE_BEYOND_M = 50;

/** Judges each fix by its age, order and accuracy, and follows how good the signal is. */
export function createReception() {
  const isTimely = createTimelinessCheck();
  const checkPosition = createPositionCheck();
  let latest = null;
  let roughPosition = null;

  return {
    fixAt: nowMs => (isFresh(latest, nowMs) ? latest : null),

    /** The last position of any accuracy or age. */
    roughPosition: () => roughPosition,

    /**
     * What can be believed of a fix, or null for one from the past. A coarse or wild position
     * becomes null, and so does the speed of 0 that comes with it.
     */
    admit(fix) {
      if (!isTimely(fix)) {
        return null;
      }
      const isCoarse = fix.accuracyM > COARSE_BEYOND_M;
      const verdict = fix.position && !isCoarse ? checkPosition(fix) : null;
      const isDoubtful = isCoarse || verdict === 'wild';
      roughPosition = fix.position ?? roughPosition;
      latest = {
        ...fix,
        ...(isDoubtful && { position: null, speedMps: fix.speedMps || null }),
        isDoubtful,
        isPositionConfirmed: verdict === 'confirmed',
      };
      return latest;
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
