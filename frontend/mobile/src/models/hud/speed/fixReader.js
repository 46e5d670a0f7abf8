import { pairs, sum } from 'd3-array';
import { onCompass, shortTurnDeg, toRadians } from '@/utils/angles';
import { metresBetween } from '@/utils/geo';
import { SECOND_MS } from '@/utils/time';
import { errorBetween, isWithinReach } from './positionCheck';

// A resting receiver reports up to about this speed, and wanders this far whatever accuracy it claims.
const NOISE_FLOOR_MPS = 0.5;
const JITTER_M = 8;

// Jitter doubles back and a car does not, so each metre of detour counts against having moved.
const DETOUR_WEIGHT = 5;

const KEPT_MS = 4.5 * SECOND_MS;
const STEP_MS = 0.9 * SECOND_MS;

// How fast positions must keep advancing to overrule a reported speed of 0.
const ADVANCING_MPS = 2;

const STANDING = { speedMps: 0, headingDeg: null, extraNoiseMps: 0 };

const metresApart = (from, to) => metresBetween(from.position, to.position);

const isBeyondError = (from, to, extraM = 0) =>
  metresApart(from, to) > Math.max(errorBetween(from, to), JITTER_M) + extraM;

function bearingDeg(from, to) {
  const east = shortTurnDeg(from.lng, to.lng) * Math.cos(toRadians(from.lat));
  return onCompass((Math.atan2(east, to.lat - from.lat) * 180) / Math.PI);
}

const paceMps = (from, to) =>
  (metresApart(from, to) * SECOND_MS) / (to.fixedAtMs - from.fixedAtMs);

function moveBetween(from, to) {
  const speedMps = paceMps(from, to);
  return {
    speedMps,
    headingDeg: bearingDeg(from.position, to.position),
    extraNoiseMps: 0.3 + 0.03 * speedMps,
    fromPositions: true,
  };
}

/** Recent fixes about a second apart, the newest first. */
const stepsBack = trail =>
  trail.reduceRight(
    (steps, fix) =>
      steps.at(-1).fixedAtMs - fix.fixedAtMs >= STEP_MS
        ? [...steps, fix]
        : steps,
    [trail.at(-1)],
  );

/** The motion that `steps` show, after a fix that showed `lastMps`. */
function motionOver(steps, lastMps) {
  const [fix, previous, earlier] = steps;
  const saysZero = fix.speedMps === 0;
  // One position alone cannot tell a standstill from Android's unknown.
  if (!previous) {
    return null;
  }
  const stepMps = paceMps(previous, fix);
  if (stepMps < (saysZero ? ADVANCING_MPS : NOISE_FLOOR_MPS)) {
    return STANDING;
  }
  // The last metres before a stop.
  if (saysZero && previous.speedMps) {
    return isBeyondError(previous, fix) ? null : STANDING;
  }

  const oldest = steps.at(-1);
  const move = moveBetween(earlier ?? previous, fix);
  if (lastMps > 0) {
    return isBeyondError(oldest, fix) ? move : STANDING;
  }
  // One jump of the position halves over two steps; real movement keeps its pace.
  const keepsPace = Math.abs(move.speedMps / stepMps - 1) < 0.25;
  const detourM = sum(pairs(steps, metresApart)) - metresApart(oldest, fix);
  const hasLeft = isBeyondError(oldest, fix, DETOUR_WEIGHT * detourM);
  if (hasLeft && keepsPace && (earlier || !saysZero)) {
    return move;
  }
  return lastMps === 0 || !(hasLeft || keepsPace) ? STANDING : null;
}

/**
 * Returns a function that gives an admitted fix's `{speedMps, headingDeg, extraNoiseMps}`, or null if
 * its speed cannot be known. A missing speed, which Android reports as 0, is worked out from positions.
 */
export function createFixReader() {
  let trail = [];
  let motion = null;

  function motionOf({ position, speedMps, headingDeg = null }) {
    if (speedMps >= NOISE_FLOOR_MPS) {
      return { speedMps, headingDeg, extraNoiseMps: 0 };
    }
    if (position && !speedMps) {
      return motionOver(stepsBack(trail), motion?.speedMps);
    }
    return speedMps === null ? null : STANDING;
  }

  return fix => {
    if (fix.position) {
      const leadsTo = kept =>
        kept.fixedAtMs < fix.fixedAtMs &&
        fix.fixedAtMs - kept.fixedAtMs <= KEPT_MS &&
        isWithinReach(kept, fix);
      trail = [...trail.filter(leadsTo), fix];
    }
    motion = motionOf(fix);
    return motion;
  };
}
