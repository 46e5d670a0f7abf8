// How much rated range this car spends, learnt by a Kalman filter from stretches in which all its charging is known.
// A stretch's `load` and the `rates` are lists in the order of TERMS.
import { sum } from 'd3-array';

const MILD_C = 18;

// `usual` and `spread` describe all cars. `scatter` is how far one stretch strays from its own car's rate, and `drift`
// how far that rate moves in a day.
const TERMS = [
  // A kilometre
  { usual: 1.08, spread: 0.12, scatter: 0.08, drift: 0.008 },
  // A kilometre, for each degree below mild
  { usual: 0.013, spread: 0.005, scatter: 0.002, drift: 0 },
  // An hour
  { usual: 0.17, spread: 0.1, scatter: 0.05, drift: 0.002 },
  // An hour of Sentry Mode
  { usual: 1.4, spread: 0.4, scatter: 0.3, drift: 0.01 },
];
const RANGE_SCATTER_KM = 3;
// Camping with the heating on says little about other days.
const MOST_SURPRISE = 2.5;

export const USUAL_CONSUMPTION = {
  rates: TERMS.map(({ usual }) => usual),
  covariance: TERMS.map((row, index) =>
    TERMS.map((_, other) => (index === other ? row.spread ** 2 : 0)),
  ),
};

export const loadOf = ({ km, outsideC, hours, sentryShare }) => [
  km,
  km * Math.max(0, MILD_C - (outsideC ?? MILD_C)),
  hours,
  hours * sentryShare,
];

const dot = (one, other) =>
  one[0] * other[0] + one[1] * other[1] + one[2] * other[2] + one[3] * other[3];

export const spentKm = ({ rates }, load) => dot(rates, load);

export const spentDrivingKm = (consumption, [km, coldKm]) =>
  spentKm(consumption, [km, coldKm, 0, 0]);

/** The standard deviation of `spentKm`. */
export const uncertaintyKm = ({ covariance }, load) =>
  Math.sqrt(
    RANGE_SCATTER_KM ** 2 +
      sum(
        load,
        (amount, index) =>
          amount * dot(covariance[index], load) +
          (amount * TERMS[index].scatter) ** 2,
      ),
  );

/**
 * The consumption once the car is known to have spent `actualKm` on a load, over so many days. Evidence that only
 * narrows this down leaves a share of the variance as `doubt`.
 */
export function learn(consumption, load, { actualKm, days, doubt = 0 }) {
  const { rates, covariance } = consumption;
  const deviation = uncertaintyKm(consumption, load);
  const surprise = Math.max(
    -MOST_SURPRISE,
    Math.min(
      MOST_SURPRISE,
      (actualKm - spentKm(consumption, load)) / deviation,
    ),
  );
  const gains = covariance.map(row => dot(row, load) / deviation);
  return {
    rates: rates.map((rate, index) =>
      Math.max(0, rate + gains[index] * surprise),
    ),
    covariance: covariance.map((row, index) =>
      row.map(
        (cell, other) =>
          cell -
          gains[index] * gains[other] * (1 - doubt) +
          (index === other ? days * TERMS[index].drift ** 2 : 0),
      ),
    ),
  };
}
