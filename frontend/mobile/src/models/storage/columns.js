import { isCurrency } from '@/utils/money';
import {
  between,
  holdsJson,
  isDay,
  isNumber,
  isText,
  isTime,
  oneOf,
} from './valueChecks';

/**
 * A kind of column: its SQL type, which stored values are valid, and the `format` of its CSV cell. It takes:
 * - `csv`: its heading, less the unit that the format adds, or false to leave it out
 * - `since`: the schema version that added it. Newer columns come last in a CSV file, so that the others keep their places
 * - `required`, or `requiredWith` the name of another column
 */
const kind = (sqlType, isValid, format, codec) => options => ({
  sqlType,
  isValid,
  format,
  required: false,
  ...codec,
  ...options,
});

export const column = {
  text: kind('TEXT', isText, 'text'),
  choice: (choices, options) => kind('TEXT', oneOf(choices), 'text')(options),
  day: kind('TEXT', isDay, 'text'),
  currency: kind('TEXT', value => isText(value) && isCurrency(value), 'text'),
  json: (schema, options) =>
    kind('TEXT', holdsJson(schema), 'text', {
      encode: JSON.stringify,
      decode: JSON.parse,
    })(options),

  /** The car that a row belongs to. The row is removed with it. */
  car: () =>
    kind('TEXT', isText, 'car')({ csv: 'car', required: true, namesCar: true }),

  integer: kind('INTEGER', isNumber, 'integer'),
  flag: kind('INTEGER', isNumber, 'flag', { encode: Number, decode: Boolean }),
  time: kind('INTEGER', isTime, 'time'),
  /** Minor units of the row's `currency`. */
  money: kind('INTEGER', isNumber, 'money'),

  decimal: kind('REAL', isNumber, 'decimal'),
  price: kind('REAL', isNumber, 'price'),
  distance: kind('REAL', isNumber, 'distance'),
  temperature: kind('REAL', isNumber, 'temperature'),
  pressure: kind('REAL', isNumber, 'pressure'),
  latitude: kind('REAL', between(-90, 90), 'degrees'),
  longitude: kind('REAL', between(-180, 180), 'degrees'),
};
