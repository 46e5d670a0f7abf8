// Everything is stored in km, °C and psi. `units` is the owner's choice from the settings.
import { formatNumber, UNKNOWN } from './text';

export const KM_PER_MILE = 1.609344;
export const PSI_PER_BAR = 14.5038;
export const KMH_PER_MPS = 3.6;
export const GRAVITY_MPS2 = 9.80665;

export const UNIT_CHOICES = {
  distance: ['km', 'mi'],
  temperature: ['C', 'F'],
  pressure: ['psi', 'bar', 'kPa'],
};

const KM_PER_UNIT = { km: 1, mi: KM_PER_MILE };
const PSI_PER_UNIT = { psi: 1, bar: PSI_PER_BAR, kPa: PSI_PER_BAR / 100 };
const PRESSURE_DECIMALS = { psi: 1, bar: 2, kPa: 0 };

export const fromKm = (km, units) => km / KM_PER_UNIT[units.distance];
export const toKm = (distance, units) => distance * KM_PER_UNIT[units.distance];
export const fromPsi = (psi, units) => psi / PSI_PER_UNIT[units.pressure];
export const fromCelsius = (celsius, units) =>
  units.temperature === 'F' ? celsius * 1.8 + 32 : celsius;

const orUnknown =
  format =>
  (value, ...rest) =>
    value === null || value === undefined ? UNKNOWN : format(value, ...rest);

/** The number alone, for layouts that set the unit apart. */
export const distanceFigure = orUnknown((km, units, decimals = 0) =>
  formatNumber(fromKm(km, units), decimals),
);
export const pressureFigure = orUnknown((psi, units) =>
  formatNumber(fromPsi(psi, units), PRESSURE_DECIMALS[units.pressure]),
);

export const formatDistance = orUnknown(
  (km, units, decimals) =>
    `${distanceFigure(km, units, decimals)} ${units.distance}`,
);
export const formatPressure = orUnknown(
  (psi, units) => `${pressureFigure(psi, units)} ${units.pressure}`,
);
export const formatTemperature = orUnknown(
  (celsius, units) =>
    `${formatNumber(fromCelsius(celsius, units), units.temperature === 'F' ? 0 : 1)} °${units.temperature}`,
);
