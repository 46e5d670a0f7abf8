// The ways in which owners charge. A habit holds the odds of each, which every sighting and every gap moves.
import { sum } from 'd3-array';

// Each gives the chance of plugging in on one day, at a `level` that is a share of the charge limit.
const below = (middle, level) => 1 / (1 + Math.exp(12 * (level - middle)));
const never = () => 0.002;
const rarely = () => 0.006;
const whenLow = level => 0.01 + 0.9 * below(0.48, level);
const someDays = level => 0.3 + 0.6 * below(0.35, level);
const daily = () => 0.92;

/**
 * The chances at `home`, at a public or workplace charger while `parked`, and at a `fast` one though the battery would
 * last. `usual` is the odds that the app starts from, which are assumed and not surveyed.
 */
export const ROUTINES = [
  { home: daily, parked: rarely, fast: rarely, usual: 0.36 },
  { home: someDays, parked: rarely, fast: rarely, usual: 0.23 },
  { home: whenLow, parked: rarely, fast: rarely, usual: 0.08 },
  { home: daily, parked: someDays, fast: rarely, usual: 0.03 },
  { home: someDays, parked: someDays, fast: rarely, usual: 0.05 },
  { home: whenLow, parked: rarely, fast: whenLow, usual: 0.01 },
  { home: never, parked: rarely, fast: whenLow, usual: 0.17 },
  { home: never, parked: someDays, fast: rarely, usual: 0.07 },
];

// Owners move house and change jobs, so no routine is ever ruled out.
const CHANGE = 0.002;

export const usualOdds = () => ROUTINES.map(({ usual }) => usual);

export const usesHome = routine => routine.home !== never;

/** Moves the odds by how likely each routine makes what was seen: `likelihoodOf(routine, index)`. */
export function weighRoutines(habit, likelihoodOf) {
  const odds = ROUTINES.map(
    (routine, index) => habit.routineOdds[index] * likelihoodOf(routine, index),
  );
  const total = sum(odds);
  if (total > 0) {
    habit.routineOdds = ROUTINES.map(
      ({ usual }, index) =>
        (odds[index] / total) * (1 - CHANGE) + usual * CHANGE,
    );
  }
}

/** The mean of `valueOf(routine)` at a habit's odds. */
export const expected = ({ routineOdds }, valueOf) =>
  sum(ROUTINES, (routine, index) => valueOf(routine) * routineOdds[index]);

/** A car that was once seen charging at home may always have done so again. */
export const isHomeRuledOut = habit =>
  !habit.hasHomeCharger && expected(habit, usesHome) < 0.5;
