// Distance is the speed summed over time. Wherever the speed was not sure, as in a tunnel or
// another app, the stretch is measured again between the good positions on either side of it.
import { metresBetween } from '@/utils/geo';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';
import { FASTEST_MPS } from './speed/positionCheck';

export const WALKING_MPS = 2;
export const TOWN_MPS = 8;

const LONGEST_STEP_MS = 2 * SECOND_MS;
const LONGEST_UNPLACED_GAP_MS = 3 * MINUTE_MS;

const metresIn = (ms, speedMps) => (speedMps * ms) / SECOND_MS;

/** A leg runs from the last point at which the distance was certain. */
export const legFrom = ({ position, sureMps }) => ({
  position,
  sureMps,
  durationMs: 0,
  // Time that may have passed besides, hidden by a clock that jumped.
  hiddenMs: 0,
  countedM: 0,
  hasGap: false,
});

/** The least that the car can have covered on a leg. */
function leastMetres(leg, { position, speedMps, sureMps }) {
  const { durationMs } = leg;
  const straightM =
    leg.position && position ? metresBetween(leg.position, position) : Infinity;
  if (straightM > metresIn(durationMs + leg.hiddenMs, FASTEST_MPS)) {
    return durationMs <= LONGEST_UNPLACED_GAP_MS
      ? metresIn(durationMs, Math.min(leg.sureMps, sureMps ?? speedMps))
      : 0;
  }
  const wasDriven =
    speedMps > WALKING_MPS || straightM > metresIn(durationMs, WALKING_MPS);
  return wasDriven ? straightM : 0;
}

function endsAt(leg, { position, speedMps }, isSure) {
  if (!position) {
    return isSure && !leg.position;
  }
  const hasMoved =
    position.lat !== leg.position?.lat || position.lng !== leg.position?.lng;
  // A standstill ends no leg, since a speed from positions leaves 0 some metres late.
  return leg.hasGap ? hasMoved || isSure : hasMoved && speedMps > 0;
}

/** As much of a leg's hidden time as its length calls for. */
function hiddenMsOver(leg, metres) {
  const neededMs = (metres / Math.max(leg.sureMps, TOWN_MPS)) * SECOND_MS;
  return Math.min(leg.hiddenMs, Math.max(0, neededMs - leg.durationMs));
}

/**
 * Gives the `leg` after a sample that came `stepMs` after the last, and what the sample adds:
 * `steppedM` by its speed, and the `bridgedM` and `bridgedMs` that a gap had left out.
 */
export function extendLeg(before, sample, { stepMs, jumpMs }) {
  const isUnbroken = stepMs + jumpMs <= LONGEST_STEP_MS;
  const isSure = isUnbroken && sample.sureMps !== null;
  const steppedM = isUnbroken ? metresIn(stepMs, sample.speedMps ?? 0) : 0;
  const leg = {
    ...before,
    durationMs: before.durationMs + stepMs,
    hiddenMs: before.hiddenMs + jumpMs,
    countedM: before.countedM + steppedM,
    hasGap: before.hasGap || !isSure,
  };
  const hasEnded = endsAt(leg, sample, isSure);
  const leastM = hasEnded && leg.hasGap ? leastMetres(leg, sample) : 0;
  return {
    leg: hasEnded ? legFrom(sample) : leg,
    steppedM,
    bridgedM: Math.max(0, leastM - leg.countedM),
    bridgedMs: Math.round(hiddenMsOver(leg, leastM)),
  };
}
