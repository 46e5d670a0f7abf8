import { array, mixed, number, object, string } from 'yup';
import { EXPENSE_CATEGORIES } from '@/models/expenses/expense';
import { blankReading, perWheel } from '@/models/status/reading';
import {
  between,
  checkByName,
  holdsJson,
  isDay,
  isNumber,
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
const isFigureOrFlag = value => isNumber(value) || typeof value === 'boolean';

const latestReading = object({
  // A reading that an earlier version of the app stored lacks the fields added since.
  ...fieldsOf(Object.keys(blankReading()), name =>
    nullOr(
      value =>
        value === undefined || (checkByName(name) ?? isFigureOrFlag)(value),
    ),
  ),
  ...fieldsOf(['vehicleId', 'carState', 'chargingState', 'gear'], () =>
    string().nullable(),
  ),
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

/**
 * The tables that a backup holds. `checks` says what a column's value must be, beyond what its type, its name and
 * the schema's constraints demand. The columns of `together` are all null or all set.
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
  car_request: {
    checks: {
      kind: oneOf(['state', 'data', 'wake']),
    },
  },
  tire_alert: {
    checks: {
      tirePsi: holdsJson(wheelFigures),
      resolvedTirePsi: holdsJson(wheelFigures),
    },
    together: ['resolvedAtMs', 'resolvedTirePsi'],
  },
  trip: { checks: { source: oneOf(['readings', 'hud', 'gap', 'manual']) } },
  charge_session: {
    checks: {
      siteType: oneOf(['home', 'public', 'unknown']),
      source: oneOf(['readings', 'gap', 'manual']),
    },
    together: ['costMinor', 'currency'],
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
  inspection_report: {},
  inspection_item: {
    checks: {
      photoName: name => isText(name) && /^[\w-]+\.(jpg|png)$/.test(name),
    },
  },
};

export const TABLE_NAMES = Object.keys(BACKUP_TABLES);
