// One Kalman filter for the model
//
//   acceleration = axis · (accelerometer) + bias + drift
//
// The axis is the car's forward direction along the phone's axes. The bias holds gravity's
// share and the road's slope. The drift is whatever is left, and decays. The model is linear in
// all six state variables, so the filter learns the mounting as it goes. With no accelerometer
// only the speed and the drift remain.
import { sum } from 'd3-array';
import {
  addProcessNoise,
  createEstimate,
  measurementUpdate,
  predictRow,
  varianceOf,
  weightedSum,
} from './kalman';
import { dot, lengthOf, PHONE_AXES, unit } from './vector';

const [SPEED, DRIFT, BIAS, ...AXIS] = [0, 1, 2, 3, 4, 5];

const DRIFT_TIME_CONSTANT_S = 3;
const UNKNOWN_SPEED_MPS = 100;

// Standard deviations: of the axis's process noise in one second, and of three facts about it.
const AXIS_NOISE = 0.002;
const AXIS_IS_LEVEL_WITHIN = 0.1;
const AXIS_IS_UNIT_WITHIN = 0.7;
const AXIS_IS_FIRST_PUSH_WITHIN = 0.2;

// The lag is known only so well, which adds the more noise to a fix the faster the speed changes.
const TIMING_WITHIN_S = 0.1;

// Innovations follow Student's t, so that one wild fix does not rule a filter out.
const DEGREES_OF_FREEDOM = 6;

// Beyond three standard deviations, an innovation counts for less the larger it is.
const OUTLIER_NIS = 3 ** 2;

const axisRow = ({ x, y, z }) => [0, 0, 0, x, y, z];
const driftDecay = seconds => Math.exp(-seconds / DRIFT_TIME_CONSTANT_S);

const speedRow = ({ seconds, deltaV }) => [
  1,
  DRIFT_TIME_CONSTANT_S * (1 - driftDecay(seconds)),
  seconds,
  deltaV.x,
  deltaV.y,
  deltaV.z,
];

// A `span` is `{seconds, deltaV}`: a stretch of time, and the accelerometer's integral over it.

export const axisOf = ([, , , x, y, z]) => ({ x, y, z });

export const speedAfter = (state, span) => weightedSum(speedRow(span), state);

export const stateAfter = (state, span) => [
  speedAfter(state, span),
  state[DRIFT] * driftDecay(span.seconds),
  ...state.slice(BIAS),
];

export const withDriftWithin = ([speedMps, driftMps2, ...rest], limitMps2) => [
  speedMps,
  Math.max(-limitMps2, Math.min(limitMps2, driftMps2)),
  ...rest,
];

function priorFor(up) {
  if (!up) {
    return createEstimate([UNKNOWN_SPEED_MPS, 1, 0, 0, 0, 0]);
  }
  const prior = createEstimate([UNKNOWN_SPEED_MPS, 0.2, 2, 0.7, 0.7, 0.7]);
  measurementUpdate(prior, axisRow(up), 0, AXIS_IS_LEVEL_WITHIN ** 2);
  return prior;
}

/**
 * A filter with this noise model: the standard deviations of a fix's speed, and of the process noise
 * in one second. `up` is the unit vector against gravity, or null to go by GPS alone.
 */
export function createSpeedFilter(
  { measurementNoiseMps, driftNoiseMps2, biasNoiseMps2 },
  up,
) {
  const estimate = priorFor(up);
  const { state, covariance } = estimate;
  let timingNoiseMps = 0;

  function predict(span) {
    const { seconds } = span;
    const changeMps = speedAfter(state, span) - state[SPEED];
    const halfNoise = (driftNoiseMps2 ** 2 * seconds) / 2;
    addProcessNoise(estimate, DRIFT, halfNoise);
    predictRow(estimate, SPEED, speedRow(span));
    predictRow(estimate, DRIFT, [0, driftDecay(seconds)]);
    addProcessNoise(estimate, DRIFT, halfNoise);
    if (up) {
      timingNoiseMps =
        (changeMps / Math.max(seconds, TIMING_WITHIN_S)) * TIMING_WITHIN_S;
      addProcessNoise(estimate, BIAS, biasNoiseMps2 ** 2 * seconds);
      AXIS.forEach(index =>
        addProcessNoise(estimate, index, AXIS_NOISE ** 2 * seconds),
      );
    }
  }

  function constrainAxisLength() {
    const axis = axisOf(state);
    // A short axis has no direction worth stretching along.
    if (lengthOf(axis) > 0.5) {
      const row = axisRow(unit(axis));
      measurementUpdate(estimate, row, 1, AXIS_IS_UNIT_WITHIN ** 2);
    }
  }

  /** Returns the measurement's likelihood. */
  function update({ speedMps, extraNoiseMps }) {
    const variance =
      measurementNoiseMps ** 2 + extraNoiseMps ** 2 + timingNoiseMps ** 2;
    const innovationVariance = covariance[SPEED][SPEED] + variance;
    // The normalised innovation squared.
    const nis = (speedMps - state[SPEED]) ** 2 / innovationVariance;
    const inflation = innovationVariance * Math.max(0, nis / OUTLIER_NIS - 1);
    // Receivers cling to zero as the car pulls away, which must not unteach the axis.
    const consideredFrom = speedMps === 0 ? AXIS[0] : undefined;
    const inflated = variance + inflation;
    measurementUpdate(estimate, [1], speedMps, inflated, consideredFrom);
    // The fault may be the filter's own, so the next fix gets more weight.
    addProcessNoise(estimate, SPEED, inflation);
    constrainAxisLength();
    return (
      (1 + nis / DEGREES_OF_FREEDOM) ** (-(DEGREES_OF_FREEDOM + 1) / 2) /
      Math.sqrt(innovationVariance)
    );
  }

  /** For a speed that may be stale: it counts only so far as it agrees. */
  function updateWeakly({ speedMps }) {
    const innovation = speedMps - state[SPEED];
    measurementUpdate(estimate, [1], speedMps, 1 + (2 * innovation) ** 2);
  }

  /** Takes a speed on trust, and learns nothing else from it. */
  function reset({ speedMps, extraNoiseMps }) {
    const variance = measurementNoiseMps ** 2 + extraNoiseMps ** 2;
    predictRow(estimate, SPEED, []);
    addProcessNoise(estimate, SPEED, variance);
    state[SPEED] = speedMps;
    state[DRIFT] = 0;
  }

  const updateAxis = forward =>
    PHONE_AXES.forEach(along =>
      measurementUpdate(
        estimate,
        axisRow(along),
        dot(forward, along),
        AXIS_IS_FIRST_PUSH_WITHIN ** 2,
      ),
    );

  const axisVariance = () => sum(AXIS, index => covariance[index][index]);

  /** The `{mean, variance}` of the speed after a span with no fix. */
  function forecast(span) {
    const { seconds } = span;
    const row = speedRow(span);
    // The process noise, integrated over the span.
    const decayS = row[DRIFT];
    const driftVariance =
      (driftNoiseMps2 * DRIFT_TIME_CONSTANT_S) ** 2 *
      (seconds - decayS - decayS ** 2 / (2 * DRIFT_TIME_CONSTANT_S));
    const biasVariance = (biasNoiseMps2 ** 2 * seconds ** 3) / 3;
    return {
      mean: weightedSum(row, state),
      variance: varianceOf(estimate, row) + driftVariance + biasVariance,
    };
  }

  return {
    state,
    forecast,
    axisVariance,
    predict,
    update,
    updateWeakly,
    updateAxis,
    reset,
  };
}
