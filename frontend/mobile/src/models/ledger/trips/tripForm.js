import { object } from 'yup';
import { endField, numberField, pastField } from '@/utils/formFields';
import { toTypedNumber } from '@/utils/typedNumber';
import { fromKm, toKm } from '@/utils/units';

export const DISTANCE_SPELLINGS = {
  km: ['km', 'kms', 'kilometres', 'kilometers'],
  mi: ['mi', 'mile', 'miles'],
};

export const tripSchema = units =>
  object({
    distance: numberField({
      min: 0.01,
      max: 100_000,
      decimals: 2,
      units: DISTANCE_SPELLINGS[units.distance],
      ifEmpty: 'Enter the distance.',
    }),
    energyKwh: numberField({ max: 50_000, decimals: 2, units: ['kWh'] }),
    startAtMs: pastField(),
    endAtMs: endField(1),
  });

export const tripValues = (
  { distanceKm = null, energyKwh = null, startAtMs, endAtMs },
  units,
) => ({
  distance: toTypedNumber(distanceKm && fromKm(distanceKm, units), 2),
  energyKwh: toTypedNumber(energyKwh, 2),
  startAtMs,
  endAtMs,
});

export const tripChanges = ({ distance, ...others }, units) => ({
  ...others,
  ...(distance && { distanceKm: toKm(distance, units) }),
});
