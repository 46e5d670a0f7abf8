import { NO_FORCE, totalG } from '@/models/hud/speed/forces';
import { speedIn, sweepOf } from './speedUnits';

// A speed that hovers between two numbers must not flip between them.
const DIGIT_DEADBAND = 0.7;
// Figures that change faster than this cannot be read.
const FIGURE_HOLD_MS = 200;
// A driver who hovers around the warning speed is cued once, until the car has been this much slower.
const CUE_AGAIN_BELOW = 3;

/** What the instrument should show. `speed` and `top` are whole numbers in the owner's unit. */
export const BLANK_GAUGE = {
  status: 'searching',
  speed: null,
  isEstimate: false,
  top: 0,
  unitLabel: null,
  warnAbove: null,
  tooFast: false,
  hasPassedWarning: false,
  // How many characters wide the speed is, and its share of the dial.
  digitSpan: 2,
  sweep: 0,
  headingDeg: null,
  roughPosition: null,
  ...NO_FORCE,
  heldForce: NO_FORCE,
  peakForce: NO_FORCE,
  heldAtMs: 0,
};

function steadySpeed(shown, exact, mayChange) {
  if (exact === null) {
    return null;
  }
  const stands =
    shown !== null && (!mayChange || Math.abs(exact - shown) < DIGIT_DEADBAND);
  return stands ? shown : Math.round(exact);
}

function nextWarning(gauge, speed, sureSpeed, warnAbove) {
  const isOver = figure => warnAbove !== null && figure > warnAbove;
  // Only a sure speed starts a warning, which then lasts as long as the number shown is over.
  const tooFast = isOver(speed) && (gauge.tooFast || isOver(sureSpeed));
  const staysNear =
    warnAbove === gauge.warnAbove &&
    (speed === null || isOver(speed + CUE_AGAIN_BELOW));
  return {
    warnAbove,
    tooFast,
    hasPassedWarning: tooFast || (gauge.hasPassedWarning && staysNear),
  };
}

/**
 * The gauge after one more sample of the speed feed. `warnAbove` is in `unit`, or null;
 * `topMps` is the drive's top speed so far.
 */
export function nextGauge(gauge, sample, { unit, warnAbove }, topMps = 0) {
  const { atMs, status, speedMps, headingDeg, forwardG, lateralG } = sample;
  const exact = speedMps === null ? null : speedIn(unit, speedMps);
  // Absolute, because the wall clock can be set back.
  const heldMs = Math.abs(atMs - gauge.heldAtMs);
  const mayChange = heldMs >= FIGURE_HOLD_MS || unit.label !== gauge.unitLabel;
  const speed = steadySpeed(gauge.speed, exact, mayChange);
  const whole = mps => Math.round(speedIn(unit, mps));
  const force = { forwardG, lateralG };
  // At a standstill, a force is the owner's hand on the phone.
  const isPeak = speed > 0 && totalG(force) > totalG(gauge.peakForce);

  return {
    status,
    speed,
    isEstimate: sample.isEstimate,
    top: Math.max(
      mayChange ? whole(topMps) : gauge.top,
      sample.sureMps ? speed : 0,
    ),
    unitLabel: unit.label,
    ...nextWarning(gauge, speed, whole(sample.sureMps), warnAbove),
    digitSpan: speed === null ? BLANK_GAUGE.digitSpan : String(speed).length,
    sweep: sweepOf(unit, exact ?? 0),
    headingDeg: speed === null ? null : headingDeg,
    roughPosition: sample.roughPosition,
    ...force,
    heldForce: mayChange ? force : gauge.heldForce,
    peakForce: isPeak ? force : gauge.peakForce,
    heldAtMs: mayChange ? atMs : gauge.heldAtMs,
  };
}
