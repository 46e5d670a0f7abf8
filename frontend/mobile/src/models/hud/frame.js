import { onCompass, shortTurnDeg } from '@/utils/angles';

const NEEDLE_LAG_MS = 140;
const HEADING_LAG_MS = 450;
const DOT_LAG_MS = 60;
const SPAN_LAG_MS = 90;
const TRAIL_STEP_MS = 80;
export const TRAIL_LENGTH = 48;

/** What a theme draws at one instant: the gauge, and moving parts that glide after it. */
export const restingFrame = gauge => ({
  gauge,
  timeMs: 0,
  sweep: 0,
  digitSpan: 2,
  headingDeg: 0,
  forwardG: 0,
  lateralG: 0,
  // Earlier g-forces, newest first.
  trail: [],
  // 1, or 0 where motion that only decorates is unwanted.
  flourish: 1,
});

function approach(from, to, elapsedMs, lagMs) {
  'worklet';
  return to + (from - to) * Math.exp(-elapsedMs / lagMs);
}

function turnTowards(fromDeg, toDeg, elapsedMs) {
  'worklet';
  const shortWayDeg = shortTurnDeg(fromDeg, toDeg);
  const turnedDeg = approach(0, shortWayDeg, elapsedMs, HEADING_LAG_MS);
  return onCompass(fromDeg + turnedDeg);
}

function extendTrail({ trail, timeMs, forwardG, lateralG }, elapsedMs) {
  'worklet';
  return (timeMs % TRAIL_STEP_MS) + elapsedMs < TRAIL_STEP_MS
    ? trail
    : [{ forwardG, lateralG }].concat(trail.slice(0, TRAIL_LENGTH - 1));
}

/** Runs on the UI thread, once a frame. */
export function nextFrame(frame, gauge, elapsedMs, reducedMotion) {
  'worklet';
  const follow = (field, lagMs) =>
    approach(frame[field], gauge[field], elapsedMs, lagMs);
  return {
    gauge,
    timeMs: frame.timeMs + elapsedMs,
    sweep: follow('sweep', NEEDLE_LAG_MS),
    digitSpan: follow('digitSpan', SPAN_LAG_MS),
    headingDeg: turnTowards(
      frame.headingDeg,
      gauge.headingDeg ?? frame.headingDeg,
      elapsedMs,
    ),
    forwardG: follow('forwardG', DOT_LAG_MS),
    lateralG: follow('lateralG', DOT_LAG_MS),
    trail: reducedMotion ? [] : extendTrail(frame, elapsedMs),
    flourish: reducedMotion ? 0 : 1,
  };
}
