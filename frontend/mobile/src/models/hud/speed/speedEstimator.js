import { SECOND_MS } from '@/utils/time';
import { createFixReader } from './fixReader';
import { forceBetween, NO_FORCE, totalG } from './forces';
import { createFusion } from './fusion';
import { createMount } from './mount';
import { createSpeedCheck } from './plausibility';
import { createReception } from './reception';
import { extendRun, sureSpeedOf } from './sureSpeed';
import { isFresh } from './timeliness';

// Apart, so that the display does not flicker between 0 and a crawl.
const STOPS_BELOW_MPS = 0.4;
const STARTS_ABOVE_MPS = 0.7;

// A phone that has felt nothing since the car stopped overrules fixes up to this speed.
const PHANTOM_MPS = 1.5;

const STEADY_G = 0.05;
const RESTING_NOISE_G = 0.02;

/**
 * The car's speed now, from late GPS fixes and an accelerometer in any mounting. It has no clock:
 * give it fixes and samples as they arrive, and read it at any moment from then on. A reading's
 * `sureMps` is the speed that fixes have borne out, for records and warnings, or null. It
 * `isEstimate` while the accelerometer alone carries the speed through a gap in the fixes.
 */
export function createSpeedEstimator() {
  const reception = createReception();
  const readFix = createFixReader();
  const checkSpeed = createSpeedCheck();
  const fusion = createFusion();
  const mount = createMount(fusion.mount);
  let accepted = null;
  let run = [];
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
    run = extendRun(afresh ? [] : run, measured);
    accepted = measured;
  }

  function addFix(received) {
    const fix = reception.admit(received);
    if (!fix) {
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
    const measured = {
      ...motion,
      atMs: fix.atMs,
      isDoubtful: fix.isDoubtful,
      speedMps: phantom ? 0 : motion.speedMps,
      headingDeg: motion.headingDeg ?? accepted?.headingDeg ?? null,
    };
    const verdict = checkSpeed(
      measured,
      accepted,
      fusion.expectedMps(fix.atMs),
    );
    if (verdict !== 'doubted') {
      // Positions show a start only once the car is well under way, so that step is no acceleration.
      const isLateStart = accepted?.speedMps === 0 && measured.fromPositions;
      accept(measured, verdict === 'afresh' || isLateStart);
    }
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
    mount.releaseIfSilent(atMs);
    const isMeasured = isFresh(accepted, atMs);
    const isEstimate =
      !isMeasured && accepted !== null && fusion.canCoastTo(atMs);
    const speedMps = isMeasured || isEstimate ? speedAt(atMs) : null;
    const { forwardG, lateralG } =
      mount.forcesAlong(fusion.forwardAxis()) ??
      (speedMps ? gpsForce : NO_FORCE);
    const fix = reception.fixAt(atMs);
    return {
      atMs,
      status: isEstimate ? 'lost' : reception.statusAt(atMs, isMeasured),
      speedMps,
      isEstimate,
      sureMps: isMeasured ? sureSpeedOf(run) : null,
      headingDeg: speedMps === null ? null : accepted.headingDeg,
      forwardG: calmed(forwardG),
      lateralG: calmed(lateralG),
      position: fix?.isPositionConfirmed ? fix.position : null,
      roughPosition: reception.roughPosition(),
      accuracyM: fix?.accuracyM ?? null,
    };
  }

  return { addFix, addMotion, read };
}
