const MODELS = {
  S: 'Model S',
  X: 'Model X',
  3: 'Model 3',
  Y: 'Model Y',
  C: 'Cybertruck',
  R: 'Roadster',
  T: 'Semi',
};
const YEARS_FROM_2010 = 'ABCDEFGHJKLMNPRSTVWXY123456789';

export const modelOf = vin => MODELS[vin[3]] ?? 'Car';

export function yearOf(vin) {
  const place = YEARS_FROM_2010.indexOf(vin[9]);
  return place < 0 ? null : 2010 + place;
}

/** An S or X from before the 2021 redesign, which began partway through that model year. */
export const isEarlySOrX = vin =>
  'SX'.includes(vin[3]) &&
  (yearOf(vin) < 2021 || (yearOf(vin) === 2021 && '1234'.includes(vin[7])));

// No VIN holds an I or an O.
const NO_VIN = 'NOVIN';

/** An id of a VIN's shape, for a car whose VIN is not known. */
export const idWithoutVin = nowMs =>
  NO_VIN + String(nowMs).padStart(12, '0').slice(-12);

export const hasVin = ({ id }) => !id.startsWith(NO_VIN);

export const describeModel = ({ model, year }) =>
  [year, model].filter(Boolean).join(' ');

/** "2024 Model Y · 482913". */
export const describeVehicle = car =>
  hasVin(car) ? `${describeModel(car)} · ${car.id.slice(-6)}` : 'Imported car';
