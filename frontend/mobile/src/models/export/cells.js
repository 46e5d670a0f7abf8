// Each takes the name of a record's field and gives the function that makes its cell. Unknown stays empty.
import { fromMinor, PRICE_DECIMALS } from '@/utils/money';
import { fromCelsius, fromKm, fromPsi } from '@/utils/units';
import { escaped } from './csvText';

/** Most values repeat from one row to the next, so a column remembers its last cell. */
export const cell = convert => field => {
  let value = null;
  let text = '';
  return record => {
    if (record[field] !== value) {
      value = record[field];
      text = value === null || value === undefined ? '' : `${convert(value)}`;
    }
    return text;
  };
};

function roundedTo(decimals) {
  const scale = 10 ** decimals;
  return value => Math.round(value * scale) / scale;
}
const toTenths = roundedTo(1);
const toThousandths = roundedTo(3);

// Only text can need escaping, which would otherwise be most of an export's time.
export const plain = cell(value =>
  typeof value === 'string' ? escaped(value) : value,
);
export const flag = cell(Boolean);
export const time = cell(ms => new Date(ms).toISOString());
export const decimal = cell(toThousandths);
export const price = cell(roundedTo(PRICE_DECIMALS));
export const degrees = cell(roundedTo(6));
export const money =
  field =>
  ({ [field]: minor = null, currency }) =>
    minor === null ? '' : fromMinor(minor, currency);

/** Each of these gives one column, in the owner's unit and with that unit in its heading. */
export function measuredColumns(units) {
  const column = (unit, convert) => (heading, field) => ({
    [`${heading}_${unit.toLowerCase()}`]: cell(convert)(field),
  });
  return {
    distance: column(units.distance, km => toThousandths(fromKm(km, units))),
    temperature: column(units.temperature, celsius =>
      toTenths(fromCelsius(celsius, units)),
    ),
    // Three digits are what the screens show in each unit: 42.1 psi, 2.90 bar, 290 kPa.
    pressure: column(units.pressure, psi =>
      Number(fromPsi(psi, units).toPrecision(3)),
    ),
  };
}
