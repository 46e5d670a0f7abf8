import { sum } from 'd3-array';
import { createSpeedFilter } from './speedFilter';

// The chance, at each fix, that conditions have changed in another filter's favour.
const SWITCH_CHANCE = 0.02;

export function asShares(weights) {
  const total = sum(weights);
  return weights.map(weight => weight / total);
}

export const blend = (states, shares) =>
  states[0].map((_, unknown) =>
    states.reduce(
      (total, state, index) => total + state[unknown] * shares[index],
      0,
    ),
  );

/**
 * One filter for each temper (a guess at how noisy the sensors are), used as a single filter.
 * Each has a say in proportion to how well it has foretold the fixes.
 */
export function createFilterGroup(tempers, up) {
  const filters = tempers.map(temper => createSpeedFilter(temper, up));
  const states = filters.map(filter => filter.state);
  let shares = asShares(filters.map(() => 1));

  return {
    state: () => blend(states, shares),
    axisVariance: () =>
      sum(filters, (filter, index) => filter.axisVariance() * shares[index]),
    aim: forward => filters.forEach(filter => filter.aim(forward)),
    advance: span => filters.forEach(filter => filter.advance(span)),
    nudge: measured => filters.forEach(filter => filter.nudge(measured)),
    restart: measured => filters.forEach(filter => filter.restart(measured)),

    correct(measured) {
      const weights = filters.map(
        (filter, index) =>
          filter.correct(measured) * (shares[index] + SWITCH_CHANCE),
      );
      shares = asShares(weights);
      return sum(weights);
    },
  };
}
