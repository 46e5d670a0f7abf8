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

/** "2024 Model Y · 482913". */
export const describeVehicle = ({ id, model, year }) =>
  `${[year, model].filter(Boolean).join(' ')} · ${id.slice(-6)}`;
