// One Kalman filter for the model
//
//   acceleration = axis · (what the phone feels) + offset + drift
//
// The axis is the car's forward direction along the phone's axes. The offset holds gravity's
// share and the road's slope. The drift is whatever is left, and fades. The model is linear in
// all six unknowns, so the filter learns the mounting as it goes. With no accelerometer only
// the speed and the drift remain.
import { sum } from 'd3-array';
import { createBelief, evolve, loosen, observe, weigh } from './belief';
import { dot, lengthOf, PHONE_AXES, unit } from './vector';

const [SPEED, DRIFT, OFFSET, ...AXIS] = [0, 1, 2, 3, 4, 5];

const DRIFT_FADES_IN_S = 3;
const UNKNOWN_SPEED_MPS = 100;

// Standard deviations: of the wander in one second, and of three facts about the axis.
const OFFSET_WANDER_MPS2 = 0.04;
const AXIS_WANDER = 0.002;
const AXIS_IS_LEVEL_WITHIN = 0.1;
const AXIS_IS_UNIT_WITHIN = 0.7;
const AXIS_IS_FIRST_PUSH_WITHIN = 0.2;

// The lag is known only so well, which blurs a fix the more the faster the speed changes.
const TIMING_WITHIN_S = 0.1;

// Misses follow Student's t, so that one wild fix does not rule a filter out.
const DEGREES_OF_FREEDOM = 6;

// A miss of more than three standard deviations counts for less the larger it is.
const ORDINARY_SURPRISE = 3 ** 2;

const axisMix = ({ x, y, z }) => [0, 0, 0, x, y, z];
const driftLeft = seconds => Math.exp(-seconds / DRIFT_FADES_IN_S);

const speedMix = ({ seconds, gained }) => [
  1,
  DRIFT_FADES_IN_S * (1 - driftLeft(seconds)),
  seconds,
  gained.x,
  gained.y,
  gained.z,
];

// A `state` holds the six unknowns. A `span` is `{seconds, gained}`: a stretch of time, and the
// speed gained in it along each of the phone's axes.

export const axisOf = ([, , , x, y, z]) => ({ x, y, z });

export const speedAfter = (state, span) => weigh(speedMix(span), state);

export const stateAfter = (state, span) => [
  speedAfter(state, span),
  state[DRIFT] * driftLeft(span.seconds),
  ...state.slice(OFFSET),
];

export const withDriftWithin = ([speedMps, driftMps2, ...rest], limitMps2) => [
  speedMps,
  Math.max(-limitMps2, Math.min(limitMps2, driftMps2)),
  ...rest,
];

function firstBelief(up) {
  if (!up) {
    return createBelief([UNKNOWN_SPEED_MPS, 1, 0, 0, 0, 0]);
  }
  const belief = createBelief([UNKNOWN_SPEED_MPS, 0.2, 2, 0.7, 0.7, 0.7]);
  observe(belief, axisMix(up), 0, AXIS_IS_LEVEL_WITHIN ** 2);
  return belief;
}

/**
 * A filter that expects `noiseMps` of a fix, and the drift to wander by `wanderMps2` in a
 * second. `up` is the unit vector against gravity, or null to go by GPS alone.
 */
export function createSpeedFilter({ noiseMps, wanderMps2 }, up) {
  const belief = firstBelief(up);
  let blurMps = 0;

  function advance(span) {
    const { seconds } = span;
    const gainMps = speedAfter(belief.mean, span) - belief.mean[SPEED];
    const halfWander = (wanderMps2 ** 2 * seconds) / 2;
    loosen(belief, DRIFT, halfWander);
    evolve(belief, SPEED, speedMix(span));
    evolve(belief, DRIFT, [0, driftLeft(seconds)]);
    loosen(belief, DRIFT, halfWander);
    if (up) {
      blurMps =
        (gainMps / Math.max(seconds, TIMING_WITHIN_S)) * TIMING_WITHIN_S;
      loosen(belief, OFFSET, OFFSET_WANDER_MPS2 ** 2 * seconds);
      AXIS.forEach(index => loosen(belief, index, AXIS_WANDER ** 2 * seconds));
    }
  }

  function stretchAxis() {
    const axis = axisOf(belief.mean);
    // A short axis has no direction worth stretching along.
    if (lengthOf(axis) > 0.5) {
      observe(belief, axisMix(unit(axis)), 1, AXIS_IS_UNIT_WITHIN ** 2);
    }
  }

  /** Returns how likely this filter found the measurement. */
  function correct({ speedMps, extraNoiseMps }) {
    const variance = noiseMps ** 2 + extraNoiseMps ** 2 + blurMps ** 2;
    const spread = belief.covariance[SPEED][SPEED] + variance;
    const surprise = (speedMps - belief.mean[SPEED]) ** 2 / spread;
    const excess = spread * Math.max(0, surprise / ORDINARY_SURPRISE - 1);
    // Receivers cling to zero as the car pulls away, which must not unteach the axis.
    const heldFrom = speedMps === 0 ? AXIS[0] : undefined;
    observe(belief, [1], speedMps, variance + excess, heldFrom);
    // The fault may be the filter's own, so the next fix gets more say.
    loosen(belief, SPEED, excess);
    stretchAxis();
    return (
      (1 + surprise / DEGREES_OF_FREEDOM) ** (-(DEGREES_OF_FREEDOM + 1) / 2) /
      Math.sqrt(spread)
    );
  }

  /** For a speed that may be stale: it counts only so far as it agrees. */
  function nudge({ speedMps }) {
    const missMps = speedMps - belief.mean[SPEED];
    observe(belief, [1], speedMps, 1 + (2 * missMps) ** 2);
  }

  /** Takes a speed on trust, and learns nothing else from it. */
  function restart({ speedMps, extraNoiseMps }) {
    evolve(belief, SPEED, []);
    loosen(belief, SPEED, noiseMps ** 2 + extraNoiseMps ** 2);
    belief.mean[SPEED] = speedMps;
    belief.mean[DRIFT] = 0;
  }

  const aim = forward =>
    PHONE_AXES.forEach(along =>
      observe(
        belief,
        axisMix(along),
        dot(forward, along),
        AXIS_IS_FIRST_PUSH_WITHIN ** 2,
      ),
    );

  const axisVariance = () =>
    sum(AXIS, index => belief.covariance[index][index]);

  return {
    state: belief.mean,
    axisVariance,
    aim,
    advance,
    correct,
    nudge,
    restart,
  };
}
