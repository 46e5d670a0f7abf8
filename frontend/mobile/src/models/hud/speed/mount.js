import { toRadians } from '@/utils/angles';
import { SECOND_MS } from '@/utils/time';
import { GRAVITY_MPS2 } from '@/utils/units';
import { createMotionTrail } from './motionTrail';
import {
  cross,
  dot,
  lengthOf,
  levelled,
  meanOf,
  minus,
  toward,
  unit,
} from './vector';

const SETTLING_MS = 500;
const LONGEST_GAP_MS = 2 * SECOND_MS;
const SMOOTHING_MS = 200;

const STILL_WITHIN_MPS2 = 0.15;
const STILL_AFTER_MS = 3 * SECOND_MS;

// Acceleration swings the felt force too, but lengthens it: by 2 m/s² at this angle.
// A smaller slip is left to the filters, since a false alarm costs all that they have learnt.
const TIPPED_COSINE = Math.cos(toRadians(35));
const TIPPED_WITHIN_MPS2 = 0.3;
const AVERAGED_MS = 30 * SECOND_MS;

const LEARNT_AXIS_LENGTH = 0.4;

// Until the axis is learnt: a standing phone faces the driver, and a flat one points ahead.
const likelyForward = up =>
  Math.abs(up.z) < 0.9 ? { x: 0, y: 0, z: -1 } : { x: 0, y: 1, z: 0 };

const isTipped = (felt, usual) =>
  dot(unit(felt), unit(usual)) < TIPPED_COSINE &&
  lengthOf(felt) < lengthOf(usual) + TIPPED_WITHIN_MPS2;

/**
 * Follows how the phone sits in the car. `onChange` gets a new motion trail each time that
 * the phone settles, and null when it is moved or its accelerometer falls silent.
 */
export function createMount(onChange) {
  let settling = [];
  let trail = null;
  let lastMs = -Infinity;
  let levellings = 0;
  let gravity, smooth, usual, still;

  function release() {
    settling = [];
    levellings = 0;
    if (trail) {
      trail = null;
      onChange(null);
    }
  }

  function settle(sample) {
    settling.push(sample);
    if (sample.atMs - settling[0].atMs >= SETTLING_MS) {
      gravity = smooth = usual = meanOf(settling);
      still = { sinceMs: sample.atMs, around: smooth };
      trail = createMotionTrail(sample.atMs, gravity);
      onChange(trail);
    }
  }

  function follow(sample, stepMs) {
    trail.add(sample);
    smooth = toward(smooth, sample, stepMs / (stepMs + SMOOTHING_MS));
    if (lengthOf(minus(smooth, still.around)) > STILL_WITHIN_MPS2) {
      still = { sinceMs: sample.atMs, around: smooth };
    }
    const ageMs = sample.atMs - settling[0].atMs;
    usual = toward(usual, sample, stepMs / Math.min(ageMs, AVERAGED_MS));
    if (isTipped(smooth, usual)) {
      release();
    }
  }

  function releaseIfSilent(atMs) {
    if (Math.abs(atMs - lastMs) > LONGEST_GAP_MS) {
      lastMs = -Infinity;
      release();
    }
  }

  return {
    releaseIfSilent,

    add(sample) {
      releaseIfSilent(sample.atMs);
      if (sample.atMs > lastMs) {
        (trail ? follow : settle)(sample, sample.atMs - lastMs);
        lastMs = sample.atMs;
      }
    },

    isStill: () => trail !== null && lastMs - still.sinceMs >= STILL_AFTER_MS,

    /** Takes what the phone feels now for gravity alone. */
    level() {
      gravity = toward(gravity, smooth, 0.1);
    },

    /** Leans gravity towards what the phone felt while the car neither turned nor changed speed. */
    levelOver(fromMs, toMs) {
      if (trail) {
        levellings += 1;
        const share = Math.max(1 / levellings, 0.2);
        gravity = toward(gravity, trail.meanBetween(fromMs, toMs), share);
      }
    },

    /** The force on the car, or null while the phone cannot feel it. */
    forcesAlong(forwardAxis) {
      if (!trail) {
        return null;
      }
      const up = unit(gravity);
      const learnt = lengthOf(forwardAxis) > LEARNT_AXIS_LENGTH;
      const ahead = unit(
        levelled(learnt ? forwardAxis : likelyForward(up), up),
      );
      const felt = minus(smooth, gravity);
      return {
        forwardG: dot(felt, ahead) / GRAVITY_MPS2,
        lateralG: dot(felt, cross(ahead, up)) / GRAVITY_MPS2,
      };
    },
  };
}
