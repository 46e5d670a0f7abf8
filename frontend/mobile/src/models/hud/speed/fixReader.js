import { onCompass, shortTurnDeg, toRadians } from '@/utils/angles';
import { metresBetween } from '@/utils/geo';
import { SECOND_MS } from '@/utils/time';

// A resting receiver reports up to about this much.
const NOISE_FLOOR_MPS = 0.5;

// Positions coarser than this come from masts and Wi-Fi, and say nothing about speed.
const COARSEST_POSITION_M = 50;

const KEPT_MS = 4.5 * SECOND_MS;
const STEP_MS = 0.9 * SECOND_MS;

// How fast positions must keep advancing to overrule a reported speed of 0.
const ADVANCING_MPS = 2;

const STANDING = { speedMps: 0, headingDeg: null, extraNoiseMps: 0 };

function bearingDeg(from, to) {
  const east = shortTurnDeg(from.lng, to.lng) * Math.cos(toRadians(from.lat));
  return onCompass((Math.atan2(east, to.lat - from.lat) * 180) / Math.PI);
}

function moveBetween(from, to) {
  const metres = metresBetween(from.position, to.position);
  const speedMps = (metres * SECOND_MS) / (to.fixedAtMs - from.fixedAtMs);
  return {
    speedMps,
    headingDeg: bearingDeg(from.position, to.position),
    extraNoiseMps: 0.3 + 0.03 * speedMps,
    fromPositions: true,
    beyondError: metres > Math.max(from.accuracyM, to.accuracyM),
  };
}

/**
 * Returns a function that gives a fix's `{speedMps, headingDeg, extraNoiseMps}`, or null if its
 * speed cannot be known. A missing speed, which Android reports as 0, is worked out from positions.
 */
export function createFixReader() {
  let trail = [];

  const stepBefore = fix =>
    trail.findLast(({ fixedAtMs }) => fix.fixedAtMs - fixedAtMs >= STEP_MS);

  function fromPositions(fix) {
    const previous = stepBefore(fix);
    if (!previous) {
      return null;
    }
    if (moveBetween(previous, fix).speedMps < NOISE_FLOOR_MPS) {
      return STANDING;
    }
    const earlier = stepBefore(previous);
    if (moveBetween(trail[0], fix).beyondError) {
      return moveBetween(earlier ?? previous, fix);
    }
    return earlier ? STANDING : null;
  }

  function fromZero(fix) {
    const previous = stepBefore(fix) ?? trail[0];
    // One position alone cannot tell a standstill from Android's unknown.
    if (previous.fixedAtMs === fix.fixedAtMs) {
      return null;
    }
    const step = moveBetween(previous, fix);
    if (step.speedMps < ADVANCING_MPS) {
      return STANDING;
    }
    const unlessFar = step.beyondError ? null : STANDING;
    // The last metres before a stop.
    if (previous.speedMps) {
      return unlessFar;
    }
    const earlier = stepBefore(previous);
    if (!earlier) {
      return null;
    }
    const move = moveBetween(earlier, fix);
    // One jump of the position halves over two steps; real movement keeps its pace.
    const keepsPace = Math.abs(move.speedMps / step.speedMps - 1) < 0.25;
    if (!keepsPace) {
      return unlessFar;
    }
    return moveBetween(trail[0], fix).beyondError ? move : null;
  }

  return fix => {
    const { position, fixedAtMs, speedMps, headingDeg = null } = fix;
    const coarse = fix.accuracyM > COARSEST_POSITION_M;
    const placed = position && !coarse;
    if (placed) {
      trail = [...trail, fix].filter(
        kept =>
          kept.fixedAtMs <= fixedAtMs && fixedAtMs - kept.fixedAtMs <= KEPT_MS,
      );
    }
    if (speedMps > 0) {
      return speedMps < NOISE_FLOOR_MPS
        ? STANDING
        : { speedMps, headingDeg, extraNoiseMps: 0 };
    }
    if (placed) {
      return speedMps === 0 ? fromZero(fix) : fromPositions(fix);
    }
    return speedMps === 0 && !coarse ? STANDING : null;
  };
}
