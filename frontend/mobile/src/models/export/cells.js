// Each takes the name of a record's field and gives the function that makes its cell. Unknown stays empty.
import { fromMinor } from '@/utils/money';
import { fromCelsius, fromKm, fromPsi } from '@/utils/units';

const cell = convert => field => record =>
  record[field] === null || record[field] === undefined
    ? null
    : convert(record[field], record);

const round = (value, decimals) =>
  Math.round(value * 10 ** decimals) / 10 ** decimals;

export const plain = cell(value => value);
export const flag = cell(Boolean);
export const time = cell(ms => new Date(ms).toISOString());
export const decimal = cell(value => round(value, 3));
export const price = cell(value => round(value, 4));
export const degrees = cell(value => round(value, 6));
export const money = cell((minor, { currency }) => fromMinor(minor, currency));

/** Each of these gives one column, in the owner's unit and with that unit in its heading. */
export function measuredColumns(units) {
  const column = (unit, convert) => (heading, field) => ({
    [`${heading}_${unit.toLowerCase()}`]: cell(convert)(field),
  });
  return {
    distance: column(units.distance, km => round(fromKm(km, units), 3)),
    temperature: column(units.temperature, celsius =>
      round(fromCelsius(celsius, units), 1),
    ),
    // Three digits are what the screens show in each unit: 42.1 psi, 2.90 bar, 290 kPa.
    pressure: column(units.pressure, psi =>
      Number(fromPsi(psi, units).toPrecision(3)),
    ),
  };
}
