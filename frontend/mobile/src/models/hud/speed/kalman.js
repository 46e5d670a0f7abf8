// The steps of a Kalman filter. An estimate is a `state` vector and its `covariance`, and each
// step changes it in place.

export function weightedSum(weights, values) {
  let sum = 0;
  for (let index = 0; index < weights.length; index++) {
    sum += weights[index] * values[index];
  }
  return sum;
}

/** Independent state variables with mean 0 and these standard deviations. */
export const createEstimate = deviations => ({
  state: deviations.map(() => 0),
  covariance: deviations.map((deviation, row) =>
    deviations.map((_, column) => (row === column ? deviation ** 2 : 0)),
  ),
});

const times = (matrix, vector) => matrix.map(row => weightedSum(vector, row));

/** The variance of `row · state`. */
export const varianceOf = ({ covariance }, row) =>
  weightedSum(row, times(covariance, row));

export function addProcessNoise({ covariance }, index, variance) {
  covariance[index][index] += variance;
}

/** Applies the row of the transition matrix that gives one state variable. */
export function predictRow({ state, covariance }, index, transitionRow) {
  const crossCovariance = times(covariance, transitionRow);
  crossCovariance[index] = weightedSum(transitionRow, crossCovariance);
  state[index] = weightedSum(transitionRow, state);
  covariance[index] = crossCovariance;
  for (let row = 0; row < state.length; row++) {
    covariance[row][index] = crossCovariance[row];
  }
}

/**
 * The update for a scalar `measurement` of `observationRow · state`. State variables from
 * `consideredFrom` on add their uncertainty but are not updated (a Schmidt-Kalman filter).
 */
export function measurementUpdate(
  { state, covariance },
  observationRow,
  measurement,
  noiseVariance,
  consideredFrom = state.length,
) {
  const crossCovariance = times(covariance, observationRow);
  const innovation = measurement - weightedSum(observationRow, state);
  const innovationVariance =
    weightedSum(observationRow, crossCovariance) + noiseVariance;
  for (let row = 0; row < state.length; row++) {
    const gain = crossCovariance[row] / innovationVariance;
    const isConsidered = row >= consideredFrom;
    const columns = isConsidered ? consideredFrom : state.length;
    state[row] += isConsidered ? 0 : gain * innovation;
    for (let column = 0; column < columns; column++) {
      covariance[row][column] -= gain * crossCovariance[column];
    }
  }
}
