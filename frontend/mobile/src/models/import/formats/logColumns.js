// The kinds of column in a log. `read(cell, decimalMark)` gives the value as written, and `convert` gives it as stored.
import { CHARGING_STATES } from '@/models/status/reading';
import { KM_PER_MILE, PSI_PER_BAR } from '@/utils/units';
import { isUnknown, readFlag, readNumber } from '../csv/cells';

const asIs = value => value;
const times = factor => value => value * factor;

export const figure = (convert = asIs) => ({ read: readNumber, convert });

/** A column for each unit that a quantity may be written in, by the unit's name in lower case. */
export const DISTANCE = {
  mi: figure(times(KM_PER_MILE)),
  miles: figure(times(KM_PER_MILE)),
  km: figure(),
};
export const TEMPERATURE = {
  c: figure(),
  f: figure(degrees => (degrees - 32) / 1.8),
};
export const PRESSURE = {
  bar: figure(times(PSI_PER_BAR)),
  kpa: figure(times(PSI_PER_BAR / 100)),
  psi: figure(),
};

export const percent = figure(Math.round);
export const hours = figure(times(60));
export const flag = { read: readFlag, convert: asIs };

function oneOf(words) {
  const byLowerCase = new Map(words.map(word => [word.toLowerCase(), word]));
  return cell => byLowerCase.get(cell.trim().toLowerCase()) ?? null;
}

export const chargingState = { read: oneOf(CHARGING_STATES), convert: asIs };

const readGear = oneOf(['P', 'R', 'N', 'D']);
export const gear = {
  read: cell => (isUnknown(cell) ? null : readGear(cell.trim()[0])),
  convert: asIs,
};

const RESTING = /^\s*(asleep|offline)/i;

/** The test for a row of a car that was not awake. Any values in it are repeated from before. */
export const restingTest = state => cells =>
  state !== undefined && RESTING.test(cells[state.index]);

/** Of `{field: [kind, ...keys]}`, the columns that `find(key)` has a heading for. */
export const columnsFound = (wanted, find) =>
  Object.entries(wanted).flatMap(([field, [kind, ...keys]]) => {
    const heading = keys.map(find).find(Boolean);
    return heading ? [{ ...heading, field, kind }] : [];
  });
