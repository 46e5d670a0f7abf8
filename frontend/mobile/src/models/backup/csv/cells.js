import { fromMinor, PRICE_DECIMALS } from '@/utils/money';
import { fromCelsius, fromKm, fromPsi } from '@/utils/units';
import { escaped } from './csvText';

/** Unknown stays empty. Most values repeat from one row to the next, so a column remembers its last cell. */
function cell(field, convert) {
  let value = null;
  let text = '';
  return record => {
    if (record[field] !== value) {
      value = record[field];
      text = value === null || value === undefined ? '' : `${convert(value)}`;
    }
    return text;
  };
}

function roundedTo(decimals) {
  const scale = 10 ** decimals;
  return value => Math.round(value * scale) / scale;
}
const toTenths = roundedTo(1);
const toThousandths = roundedTo(3);

const format = (convert, unit) => (heading, field) => ({
  [unit ? `${heading}_${unit.toLowerCase()}` : heading]: cell(field, convert),
});

const formatsFor = ({ units, carNames }) => ({
  // Only text can need escaping, which would otherwise be most of an export's time.
  plain: format(value => (typeof value === 'string' ? escaped(value) : value)),
  flag: format(Boolean),
  time: format(ms => new Date(ms).toISOString(), 'utc'),
  decimal: format(toThousandths),
  price: format(roundedTo(PRICE_DECIMALS)),
  degrees: format(roundedTo(6), 'deg'),
  distance: format(km => toThousandths(fromKm(km, units)), units.distance),
  temperature: format(
    celsius => toTenths(fromCelsius(celsius, units)),
    units.temperature,
  ),
  // Three digits are what the screens show in each unit: 42.1 psi, 2.90 bar, 290 kPa.
  pressure: format(
    psi => Number(fromPsi(psi, units).toPrecision(3)),
    units.pressure,
  ),
  money: (heading, field) => ({
    [heading]: ({ [field]: minor = null, currency }) =>
      minor === null ? '' : fromMinor(minor, currency),
  }),
  car: (heading, field) => ({
    [heading]: cell(field, id => escaped(carNames.get(id))),
    vin: cell(field, escaped),
  }),
});

/** For described `columns`, each CSV heading with the function that makes its cell. `owner` is `{units, carNames}`. */
export function cellMakers(columns, owner) {
  const formats = formatsFor(owner);
  return Object.assign(
    ...Object.entries(columns)
      .filter(([, { csv }]) => csv)
      .map(([field, column]) => formats[column.format](column.csv, field)),
  );
}
