import { mixed, object, string } from 'yup';
import {
  amountField,
  currencyField,
  endField,
  numberField,
  pastField,
  priceField,
  textField,
} from '@/utils/formFields';
import { toTypedAmount, toTypedPrice } from '@/utils/money';
import { toTypedNumber } from '@/utils/typedNumber';
import { toTypedDegrees, withoutCompass } from './coordinates';

/** The place of a session that was in none of the geofences. */
export const ELSEWHERE = '';

const RADIUS_M = { min: 50, max: 1000, usual: 100 };
const MOST_DEGREES = { lat: 90, lng: 180 };

const degreesField = (axis, ifEmpty) =>
  numberField({
    min: -MOST_DEGREES[axis],
    max: MOST_DEGREES[axis],
    decimals: 20,
    units: ['decimal degrees', 'degrees', '°'],
    rewrite: text => withoutCompass(text, axis),
    ifEmpty,
  });

const position = {
  lat: degreesField('lat', 'Enter the latitude.'),
  lng: degreesField('lng', 'Enter the longitude.'),
};

export const positionValues = ({ lat = null, lng = null }) => ({
  lat: toTypedDegrees(lat),
  lng: toTypedDegrees(lng),
});

/** What a new geofence starts as: the owner's home until there is one, and at a session's position if given one. */
export function suggestGeofence(session, geofences, currency) {
  const { lat, lng, stationName, fastCharger } = session ?? {};
  const isHome =
    !stationName &&
    !fastCharger &&
    !geofences.some(({ type }) => type === 'home');
  return {
    name: isHome ? 'Home' : (stationName ?? ''),
    type: isHome ? 'home' : 'public',
    lat,
    lng,
    radiusM: RADIUS_M.usual,
    pricePerKwh: null,
    currency,
  };
}

export const tariffSchema = object({
  pricePerKwh: priceField(['kWh'], {
    ifEmpty: 'Enter the price, or 0 if charging is free.',
  }),
  currency: currencyField(),
});

export const tariffValues = ({ pricePerKwh, currency }) => ({
  pricePerKwh: toTypedPrice(pricePerKwh, currency),
  currency,
});

export const geofenceSchema = object({
  name: textField(60).required('Enter a name.'),
  type: string().oneOf(['home', 'public']),
  ...position,
  radiusM: numberField({
    ...RADIUS_M,
    decimals: 0,
    units: ['metres', 'meters', 'm'],
    ifEmpty: 'Enter the radius.',
  }),
  ...tariffSchema.fields,
});

export const geofenceValues = geofence => ({
  name: geofence.name,
  type: geofence.type,
  ...positionValues(geofence),
  radiusM: String(geofence.radiusM),
  ...tariffValues(geofence),
});

/** The named fields of a half-filled form, cleaned, or null while one of them has an error. */
export function readFields(schema, names, values) {
  const part = schema.pick(names);
  return part.isValidSync(values)
    ? part.validateSync(values, { stripUnknown: true })
    : null;
}

const onlyElsewhere = field =>
  mixed().when('geofenceId', ([id]) =>
    id === ELSEWHERE ? field : mixed().strip(),
  );

const optionalDegrees = (axis, otherAxis) =>
  degreesField(axis).test(
    'pair',
    'Enter both coordinates, or neither.',
    (degrees, { parent }) => degrees !== null || parent[otherAxis] === null,
  );

export const sessionSchema = object({
  kwh: numberField({
    min: 0.001,
    max: 999,
    decimals: 3,
    units: ['kWh'],
    ifEmpty: 'Enter the energy.',
  }),
  startAtMs: pastField(),
  endAtMs: endField(0),
  geofenceId: string(),
  stationName: onlyElsewhere(textField(60)),
  lat: onlyElsewhere(optionalDegrees('lat', 'lng')),
  lng: onlyElsewhere(optionalDegrees('lng', 'lat')),
  cost: amountField(),
  currency: currencyField(),
});

export const sessionValues = (session, usualCurrency) => ({
  kwh: toTypedNumber(session.kwh, 3),
  startAtMs: session.startAtMs,
  endAtMs: session.endAtMs,
  geofenceId: session.geofenceId ?? ELSEWHERE,
  stationName: (session.geofenceId === null && session.stationName) || '',
  ...positionValues(session),
  cost: session.costEdited
    ? toTypedAmount(session.costMinor, session.currency)
    : '',
  currency: session.currency ?? usualCurrency,
});
