import { object } from 'yup';
import { isNumber, nullOr } from '@/models/storage/valueChecks';
import { READING_FIELDS } from './readingFields';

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

const UNKNOWN_FIELDS = Object.fromEntries(
  Object.keys(READING_FIELDS).map(field => [field, null]),
);
const UNKNOWN_WHEELS = perWheel(() => null);

/** A reading is what one data reply said, dated by the car. Null is unknown. */
export const blankReading = (vehicleId, takenAtMs) => ({
  ...UNKNOWN_FIELDS,
  vehicleId,
  takenAtMs,
  carState: 'online',
  tirePsi: { ...UNKNOWN_WHEELS },
  tireSeenAtMs: { ...UNKNOWN_WHEELS },
});

export const isDriving = ({ gear }) =>
  gear === 'D' || gear === 'R' || gear === 'N';

export const isCharging = ({ chargingState }) =>
  chargingState === 'Charging' || chargingState === 'Starting';
