import { createLaunchTimer, isOver } from '@/models/launch/launchTimer';
import { GRAVITY_MPS2, KMH_PER_MPS } from '@/utils/units';
import { sensorEvents } from '../../../../tools/drive/sensorEvents';

const STEP_S = 0.002;
const STANDING_S = 5;
const LIFT_OVER_S = 0.4;
const COASTING_MPS2 = -1.5;

const share = (elapsedS, overS) => Math.min(1, Math.max(0, elapsedS / overS));

function drive({ gripMps2, targetMps, pedalS, powerFromMps, liftAfterS }) {
  const steps = [];
  let speedMps = 0;
  let startS = null;
  let targetS = Infinity;
  for (let atS = 0; atS < targetS + 8; atS += STEP_S) {
    const pullMps2 =
      gripMps2 * share(atS, pedalS) * Math.min(1, powerFromMps / speedMps);
    const lifted = share(atS - targetS - liftAfterS, LIFT_OVER_S);
    const forwardMps2 = pullMps2 + (COASTING_MPS2 - pullMps2) * lifted;
    steps.push({ speedMps, forwardMps2, lateralMps2: 0 });
    speedMps += forwardMps2 * STEP_S;
    startS ??= forwardMps2 > 0.1 * GRAVITY_MPS2 ? atS : null;
    targetS = Math.min(targetS, speedMps >= targetMps ? atS : Infinity);
  }
  return { steps, seconds: targetS - startS };
}

/**
 * A car that stands, then reaches the target in about `aboutS`: held back first by grip and
 * then by power. `seconds` is its exact time from passing 0.1 g.
 */
export function launchDrive({ between }, aboutS, targetKmh) {
  const car = {
    targetMps: targetKmh / KMH_PER_MPS,
    pedalS: between(0.1, 0.6),
    powerFromMps: between(12, 25),
    liftAfterS: between(0.3, 2),
  };
  const trialMps2 = car.targetMps / aboutS;
  const gripMps2 =
    (trialMps2 * drive({ ...car, gripMps2: trialMps2 }).seconds) / aboutS;
  const { steps, seconds } = drive({ ...car, gripMps2 });
  return {
    seconds,
    peakG: gripMps2 / GRAVITY_MPS2,
    durationS: STANDING_S + (steps.length - 1) * STEP_S,
    carAt: atS => steps[Math.max(0, Math.round((atS - STANDING_S) / STEP_S))],
  };
}

/** What an armed timer shows every 0.1 s of a recorded drive, until its attempt is over. */
export function timeLaunch(recording, targetKmh) {
  const timer = createLaunchTimer(targetKmh);
  const states = [];
  for (const event of sensorEvents(recording)) {
    event.handTo(timer);
    if (event.atMs >= states.length * 100) {
      states.push(timer.read(event.atMs));
      if (isOver(states.at(-1))) {
        break;
      }
    }
  }
  return states;
}
