import { array, mixed, number, object, string } from 'yup';
import { EXPENSE_CATEGORIES } from '@/models/expenses/expense';
import { blankReading, perWheel } from '@/models/status/reading';
import { originLabel } from '@/models/trips/origin';
import {
  between,
  checkByName,
  holdsJson,
  isDay,
  isNumber,
  isPhotoName,
  isText,
  oneOf,
} from './valueChecks';

const fieldsOf = (names, schemaFor) =>
  Object.fromEntries(names.map(name => [name, schemaFor(name)]));
const nullOr = check =>
  mixed()
    .nullable()
    .test(value => value === null || check(value));
const figure = nullOr(isNumber);

const wheelFigures = object(perWheel(() => figure)).required();
const isCarState = oneOf(['online', 'asleep', 'offline']);
const isSource = source => isText(originLabel({ source }));

const NAMED_WITH_UNIT = /(Km|Pct|Kwh|KwhEst|Kw|C|Psi)$|^minutes/;
const isSingleValue = value => typeof value !== 'object';

function readingField(name) {
  const check =
    checkByName(name) ??
    (NAMED_WITH_UNIT.test(name) ? isNumber : isSingleValue);
  // A reading that an earlier version of the app stored lacks the fields added since.
  return nullOr(value => value === undefined || check(value));
}

const latestReading = object({
  ...fieldsOf(Object.keys(blankReading()), readingField),
  takenAtMs: mixed().test(checkByName('takenAtMs')),
  tirePsi: wheelFigures,
  tireSeenAtMs: wheelFigures,
  openings: array(string().required()).nullable().defined(),
  carriedFromMs: object()
    .required()
    .test(times => Object.values(times ?? {}).every(isNumber)),
});

const sighting = object({
  atMs: number().required(),
  ...fieldsOf(['odometerKm', 'rangeKm', 'lat', 'lng'], () => figure),
});

const speedTrace = array(
  object({
    atS: number().required(),
    speedKmh: number().required(),
  }).required(),
).required();

/**
 * The tables that a backup holds. `checks` says what a column's value must be, beyond what its type, its name and
 * the schema's constraints demand. A column in `neededWith` must be set wherever the other one is.
 */
export const BACKUP_TABLES = {
  vehicle: {
    checks: {
      // The id becomes part of a request's address.
      id: id => isText(id) && /^[A-Z\d]{17}$/.test(id),
      isDemo: oneOf([0]),
    },
  },
  snapshot: { checks: { carState: isCarState } },
  latest_reading: { checks: { reading: holdsJson(latestReading) } },
  car_state: { checks: { carState: isCarState } },
  read_pace: {},
  car_request: {},
  tire_alert: {
    checks: {
      tirePsi: holdsJson(wheelFigures),
      resolvedTirePsi: holdsJson(wheelFigures),
    },
    neededWith: { resolvedTirePsi: 'resolvedAtMs' },
  },
  trip: { checks: { source: isSource } },
  charge_session: {
    checks: {
      siteType: oneOf(['home', 'public', 'unknown']),
      source: isSource,
    },
    neededWith: { currency: 'costMinor' },
  },
  geofence: {
    checks: { radiusM: between(50, 1000), type: oneOf(['home', 'public']) },
  },
  expense: { checks: { date: isDay, category: oneOf(EXPENSE_CATEGORIES) } },
  ledger_mark: {
    checks: {
      odometer: holdsJson(sighting),
      counter: holdsJson(sighting.shape({ countedKwh: number().required() })),
    },
  },
  launch_run: { checks: { samples: holdsJson(speedTrace) } },
  inspection_report: {},
  inspection_item: { checks: { photoName: isPhotoName } },
};

export const TABLE_NAMES = Object.keys(BACKUP_TABLES);
