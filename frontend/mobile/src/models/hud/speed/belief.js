// The steps of a Kalman filter. A belief is the `mean` and `covariance` of a few unknowns,
// and a `mix` is a weight for each of them. Steps change the belief in place.

export function weigh(mix, values) {
  let sum = 0;
  for (let index = 0; index < mix.length; index++) {
    sum += mix[index] * values[index];
  }
  return sum;
}

/** Independent unknowns, each 0 give or take its deviation. */
export const createBelief = deviations => ({
  mean: deviations.map(() => 0),
  covariance: deviations.map((deviation, row) =>
    deviations.map((_, column) => (row === column ? deviation ** 2 : 0)),
  ),
});

/** Makes one unknown less certain. */
export function loosen({ covariance }, index, variance) {
  covariance[index][index] += variance;
}

/** Replaces one unknown by a mix of them all. */
export function evolve({ mean, covariance }, index, mix) {
  const shared = covariance.map(row => weigh(mix, row));
  shared[index] = weigh(mix, shared);
  mean[index] = weigh(mix, mean);
  covariance[index] = shared;
  for (let row = 0; row < shared.length; row++) {
    covariance[row][index] = shared[row];
  }
}

/**
 * Learns that a mix was measured as `value`, with an error of this variance. Unknowns from
 * `heldFrom` on are allowed for, but left as they are (a Schmidt filter).
 */
export function observe(
  { mean, covariance },
  mix,
  value,
  variance,
  heldFrom = mean.length,
) {
  const shared = covariance.map(row => weigh(mix, row));
  const spread = weigh(mix, shared) + variance;
  const miss = value - weigh(mix, mean);
  for (let row = 0; row < shared.length; row++) {
    const gain = shared[row] / spread;
    const held = row >= heldFrom;
    const columns = held ? heldFrom : shared.length;
    mean[row] += held ? 0 : gain * miss;
    for (let column = 0; column < columns; column++) {
      covariance[row][column] -= gain * shared[column];
    }
  }
}
