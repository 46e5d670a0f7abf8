import { speedIn } from './speedUnits';

// A speed that hovers between two numbers must not flip between them.
const DIGIT_DEADBAND = 0.7;
// Figures that change faster than this cannot be read.
const FIGURE_HOLD_MS = 200;

const NO_FORCE = { forwardG: 0, lateralG: 0 };

export const totalG = ({ forwardG, lateralG }) => {
  'worklet';
  return Math.hypot(forwardG, lateralG);
};

/** What the instrument should show. `speed` is a whole number in the owner's unit, or null. */
export const BLANK_GAUGE = {
  status: 'searching',
  speed: null,
  unitLabel: null,
  tooFast: false,
  // How many characters wide the speed is, and its share of the dial.
  digitSpan: 2,
  sweep: 0,
  headingDeg: null,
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

/** The gauge after one more sample of the speed feed. `warnAbove` is in `unit`, or null. */
export function nextGauge(gauge, sample, { unit, warnAbove }) {
  const { atMs, status, speedMps, headingDeg, forwardG, lateralG } = sample;
  const exact = speedMps === null ? null : speedIn(unit, speedMps);
  // Absolute, because the wall clock can be set back.
  const heldMs = Math.abs(atMs - gauge.heldAtMs);
  const mayChange = heldMs >= FIGURE_HOLD_MS || unit.label !== gauge.unitLabel;
  const speed = steadySpeed(gauge.speed, exact, mayChange);
  const force = { forwardG, lateralG };
  // At a standstill, a force is the owner's hand on the phone.
  const isPeak = speed > 0 && totalG(force) > totalG(gauge.peakForce);

  return {
    status,
    speed,
    unitLabel: unit.label,
    tooFast: warnAbove !== null && speed > warnAbove,
    digitSpan: speed === null ? BLANK_GAUGE.digitSpan : String(speed).length,
    sweep: Math.min(1, (exact ?? 0) / unit.fullScale),
    headingDeg: speed === null ? null : headingDeg,
    ...force,
    heldForce: mayChange ? force : gauge.heldForce,
    peakForce: isPeak ? force : gauge.peakForce,
    heldAtMs: mayChange ? atMs : gauge.heldAtMs,
  };
}
