import { object } from 'yup';
import { isNumber, nullOr } from '@/models/storage/valueChecks';
import { POSSIBLE_PSI, READING_FIELDS } from './readingFields';

export const WHEELS = ['fl', 'fr', 'rl', 'rr'];

export const PLUGGED_IN = [
  'NoPower',
  'Starting',
  'Charging',
  'Complete',
  'Stopped',
  'Calibrating',
];
export const CHARGING_STATES = ['Disconnected', ...PLUGGED_IN];

export const perWheel = valueFor =>
  Object.fromEntries(WHEELS.map(wheel => [wheel, valueFor(wheel)]));

/** The schema of `{fl, fr, rl, rr}` where it is stored as JSON. */
export const wheelFigures = object(perWheel(() => nullOr(isNumber))).required();

const UNKNOWN_WHEELS = perWheel(() => null);
// It has every key, since a copy that gains one is many times slower to make.
const UNKNOWN_READING = {
  vehicleId: null,
  takenAtMs: null,
  carState: 'online',
  ...Object.fromEntries(
    Object.keys(READING_FIELDS).map(field => [field, null]),
  ),
  tirePsi: null,
  tireSeenAtMs: null,
};

/** A reading is what one data reply said, dated by the car. Null is unknown. */
export const blankReading = (vehicleId, takenAtMs) => ({
  ...UNKNOWN_READING,
  vehicleId,
  takenAtMs,
  tirePsi: { ...UNKNOWN_WHEELS },
  tireSeenAtMs: { ...UNKNOWN_WHEELS },
});

const BOUNDED_FIELDS = Object.entries(READING_FIELDS)
  .filter(([, { possible }]) => possible)
  .map(([field, { possible }]) => ({ field, possible }));

const ifWithin = (value, bounds) =>
  value >= bounds[0] && value <= bounds[1] ? value : null;

/** Makes unknown, in a reading just put together, each number that no car can have meant. */
export function dropImpossibleValues(reading) {
  for (const { field, possible } of BOUNDED_FIELDS) {
    reading[field] = ifWithin(reading[field], possible);
  }
  for (const wheel of WHEELS) {
    if (ifWithin(reading.tirePsi[wheel], POSSIBLE_PSI) === null) {
      reading.tirePsi[wheel] = reading.tireSeenAtMs[wheel] = null;
    }
  }
  const { lat, lng } = reading;
  if (lat === null || lng === null || (lat === 0 && lng === 0)) {
    reading.lat = reading.lng = null;
  }
  return reading;
}

/** The range to show the owner. Sums of energy use `rangeKm`, which is always rated. */
export const rangeToShowKm = ({ shownRangeKm, rangeKm }) =>
  shownRangeKm ?? rangeKm;

export const isDriving = ({ gear }) =>
  gear === 'D' || gear === 'R' || gear === 'N';

export const isCharging = ({ chargingState }) =>
  chargingState === 'Charging' || chargingState === 'Starting';

export const hasMovedSince = (previous, reading) =>
  reading.odometerKm > (previous?.odometerKm ?? Infinity);

/** What keeps the car awake in a reading, most telling first. */
export const activitiesOf = reading =>
  Object.entries({
    driving: isDriving(reading),
    occupied: reading.userPresent,
    fastCharging: isCharging(reading) && reading.fastCharger,
    climate: reading.climateOn,
    charging: isCharging(reading) && !reading.fastCharger,
    updating: reading.updating,
    sentry: reading.sentryOn,
  })
    .filter(([, active]) => active)
    .map(([activity]) => activity);
