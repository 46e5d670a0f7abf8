import { SECOND_MS } from '@/utils/time';
import { createFixReader } from './fixReader';
import { forceBetween, NO_FORCE, totalG } from './forces';
import { createFusion } from './fusion';
import { createMount } from './mount';
import { isPlausible } from './plausibility';
import { createReception, isFresh } from './reception';

// Apart, so that the display does not flicker between 0 and a crawl.
const STOPS_BELOW_MPS = 0.4;
const STARTS_ABOVE_MPS = 0.7;

// A phone that has felt nothing since the car stopped overrules fixes up to this speed.
const PHANTOM_MPS = 1.5;

const OUTAGE_MS = 5 * SECOND_MS;
const STEADY_G = 0.05;
const RESTING_NOISE_G = 0.02;

/**
 * The car's speed now, from late GPS fixes and an accelerometer in any mounting. It has no clock:
 * give it fixes and samples as they arrive, and read it at any moment from then on. A reading's
 * `sureMps` is the part of its speed that is no guess, for records and warnings.
 */
export function createSpeedEstimator() {
  const reception = createReception();
  const readFix = createFixReader();
  const fusion = createFusion();
  const mount = createMount(fusion.mount);
  let accepted = null;
  let doubted = null;
  let gpsForce = NO_FORCE;
  let steadySinceMs = 0;
  let resting = true;

  function accept(measured, afresh) {
    const { atMs } = measured;
    gpsForce = afresh ? NO_FORCE : forceBetween(accepted, measured);
    if (afresh || totalG(gpsForce) > STEADY_G) {
      steadySinceMs = atMs;
    } else if (atMs - steadySinceMs >= 3 * SECOND_MS) {
      // Whatever the lag, this second lies within the steady stretch.
      mount.levelOver(atMs - 3 * SECOND_MS, atMs - 2 * SECOND_MS);
    }
    fusion.add(measured, afresh);
    accepted = measured;
    doubted = null;
  }

  /** An implausible speed is dropped, unless the next fix bears it out. */
  function judge(measured) {
    const { atMs } = measured;
    if (!accepted || Math.abs(atMs - accepted.atMs) > OUTAGE_MS) {
      accept(measured, true);
    } else if (isPlausible(measured, accepted, fusion.expectedMps(atMs))) {
      // Positions show a start only once the car is well under way, so that step is no acceleration.
      accept(measured, accepted.speedMps === 0 && measured.fromPositions);
    } else if (doubted && isPlausible(measured, doubted)) {
      accept(measured, true);
    } else {
      doubted = measured;
    }
  }

  function addFix(fix) {
    if (!reception.admit(fix)) {
      return;
    }
    const motion = readFix(fix);
    if (!motion) {
      // A speed can be carried through a fix that has none, but a standstill is now in doubt.
      accepted = accepted?.speedMps ? accepted : null;
      return;
    }
    mount.releaseIfSilent(fix.atMs);
    const phantom =
      accepted?.speedMps === 0 &&
      motion.speedMps < PHANTOM_MPS &&
      mount.isStill();
    judge({
      ...motion,
      atMs: fix.atMs,
      speedMps: phantom ? 0 : motion.speedMps,
      headingDeg: motion.headingDeg ?? accepted?.headingDeg ?? null,
    });
  }

  function addMotion(sample) {
    mount.add(sample);
    if (mount.isStill() && !accepted?.speedMps) {
      mount.level();
    }
  }

  function speedAt(atMs) {
    const speedMps = fusion.speedAt(atMs);
    resting = speedMps < (resting ? STARTS_ABOVE_MPS : STOPS_BELOW_MPS);
    return resting ? 0 : speedMps;
  }

  const calmed = g => (resting && Math.abs(g) < RESTING_NOISE_G ? 0 : g);

  function read(atMs) {
    const speedMps = isFresh(accepted, atMs) ? speedAt(atMs) : null;
    const { forwardG, lateralG } =
      mount.forcesAlong(fusion.forwardAxis()) ??
      (speedMps ? gpsForce : NO_FORCE);
    const fix = reception.fixAt(atMs);
    return {
      atMs,
      status: reception.statusAt(atMs, speedMps !== null),
      speedMps,
      sureMps: speedMps && fusion.sureOf(speedMps),
      headingDeg: speedMps === null ? null : accepted.headingDeg,
      forwardG: calmed(forwardG),
      lateralG: calmed(lateralG),
      position: fix?.position ?? null,
      accuracyM: fix?.accuracyM ?? null,
    };
  }

  return { addFix, addMotion, read };
}
