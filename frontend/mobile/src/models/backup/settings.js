import { array, boolean, lazy, number, object, string } from 'yup';
import { fits, isText } from '@/models/storage/valueChecks';
import { isCurrency } from '@/utils/money';
import { UNIT_CHOICES } from '@/utils/units';
import { damaged } from './refusals';

const currency = string().required().test(isCurrency);
const unit = quantity => string().oneOf(UNIT_CHOICES[quantity]).required();
const amount = number().min(0).max(Number.MAX_SAFE_INTEGER);

const comparison = object({
  gasPricePerL: amount.required(),
  compareLPer100km: amount.positive().required(),
  premiumMinor: amount.nullable(),
  premiums: object().test(premiums =>
    Object.values(premiums ?? {}).every(fits(amount.nullable())),
  ),
  currency,
});

const settingsSchema = object({
  units: object({
    distance: unit('distance'),
    temperature: unit('temperature'),
    pressure: unit('pressure'),
  }).required(),
  currency,
  // The HUD replaces any choice that it does not know.
  hud: object().required(),
  statement: lazy(statement =>
    statement?.currency === undefined
      ? object().required()
      : comparison.shape({ others: array(comparison) }),
  ),
  awayPrice: object({ pricePerKwh: amount.required(), currency }).nullable(),
  activeVehicleId: string().nullable().defined(),
  vehiclePinned: boolean().required(),
  withoutCar: boolean().required(),
});

/** The settings that travel in a backup: all but the demo's, the first steps and the notices, which belong to each phone. */
export const portableSettings = settings =>
  Object.fromEntries(
    Object.keys(settingsSchema.fields).map(name => [name, settings[name]]),
  );

export function readSettings(settings) {
  if (!fits(settingsSchema)(settings) || !isText(JSON.stringify(settings))) {
    throw damaged('its settings are not valid');
  }
  return portableSettings(settings);
}
