import { sum } from 'd3-array';
import { createSpeedFilter } from './speedFilter';

// The chance, at each fix, that conditions have changed in another filter's favour.
const SWITCH_PROBABILITY = 0.02;

export function normalized(weights) {
  const total = sum(weights);
  return weights.map(weight => weight / total);
}

export const meanState = (states, weights) =>
  states[0].map((_, variable) =>
    states.reduce(
      (total, state, index) => total + state[variable] * weights[index],
      0,
    ),
  );

/** The `{mean, variance}` of a weighted mixture of such pairs. */
export function mixtureOf(parts, weights) {
  const expected = valueOf =>
    sum(parts, (part, index) => valueOf(part) * weights[index]);
  const mean = expected(part => part.mean);
  return {
    mean,
    variance: expected(part => part.variance + (part.mean - mean) ** 2),
  };
}

/** One filter for each noise model, used as a single filter. Each is weighted by its recent likelihoods. */
export function createFilterGroup(noiseModels, up) {
  const filters = noiseModels.map(model => createSpeedFilter(model, up));
  const states = filters.map(filter => filter.state);
  let weights = normalized(filters.map(() => 1));

  const inEach = step => input =>
    filters.forEach(filter => filter[step](input));

  return {
    state: () => meanState(states, weights),
    axisVariance: () =>
      sum(filters, (filter, index) => filter.axisVariance() * weights[index]),
    forecast: span =>
      mixtureOf(
        filters.map(filter => filter.forecast(span)),
        weights,
      ),
    predict: inEach('predict'),
    updateWeakly: inEach('updateWeakly'),
    updateAxis: inEach('updateAxis'),
    reset: inEach('reset'),

    /** Returns the measurement's likelihood. */
    update(measured) {
      const joint = filters.map(
        (filter, index) =>
          filter.update(measured) * (weights[index] + SWITCH_PROBABILITY),
      );
      weights = normalized(joint);
      return sum(joint);
    },
  };
}
