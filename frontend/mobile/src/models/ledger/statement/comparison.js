// The gasoline car that the statement compares with: `{gasPricePerL, compareLPer100km, premiumMinor, currency}`.
import { object, string } from 'yup';
import { amountField, numberField, priceField } from '@/utils/formFields';
import {
  formatPrice,
  toMinor,
  toTypedAmount,
  toTypedPrice,
} from '@/utils/money';
import { toTypedNumber } from '@/utils/typedNumber';
import { KM_PER_MILE } from '@/utils/units';

const LITRES_PER_US_GALLON = 3.785411784;
const LITRES_PER_UK_GALLON = 4.54609;

const BY_LITRE = { volume: 'L', volumeNames: ['liter', 'litre'], litres: 1 };
const BY_GALLON = {
  volume: 'gal',
  volumeNames: ['gallon'],
  litres: LITRES_PER_US_GALLON,
};

// `flipEconomy` turns L/100 km into the owner's unit, and that back again.
const PER_100_KM = {
  economy: 'L/100 km',
  shortEconomies: ['L/100', 'L'],
  mostEconomy: 50,
  flipEconomy: same => same,
};
const milesPer = (litres, economy) => ({
  economy,
  shortEconomies: ['mpg'],
  mostEconomy: 250,
  flipEconomy: value => (100 * litres) / KM_PER_MILE / value,
});

export function fuelUnitsFor({ units, currency }) {
  if (units.distance === 'km') {
    return { ...BY_LITRE, ...PER_100_KM };
  }
  // Britain buys fuel by the litre, and counts miles to a larger gallon.
  return currency === 'GBP'
    ? { ...BY_LITRE, ...milesPer(LITRES_PER_UK_GALLON, 'UK mpg') }
    : { ...BY_GALLON, ...milesPer(LITRES_PER_US_GALLON, 'mpg') };
}

/** The demo's comparison, with prices in proportion to its home tariff so that they suit any currency. */
export const sampleComparison = ({ pricePerKwh, currency }) => ({
  gasPricePerL: pricePerKwh * 7,
  compareLPer100km: 8.4,
  premiumMinor: toMinor(pricePerKwh * 30_000, currency),
  currency,
});

// The settings hold the comparison last saved, with each car's own premium in `premiums`. Amounts are never converted,
// so those saved in other currencies wait in `others`.
const everyCurrency = ({ others = [], ...last }) =>
  last.currency ? [last, ...others] : [];

/** A car's comparison in the owner's currency, or null. Version 1 kept one premium for all cars. */
export function comparisonFor({ statement, currency }, vehicleId) {
  const { premiums = {}, ...shared } =
    everyCurrency(statement).find(saved => saved.currency === currency) ?? {};
  const { [vehicleId]: premiumMinor = shared.premiumMinor ?? null } = premiums;
  return shared.currency ? { ...shared, premiumMinor } : null;
}

/** What the settings hold once these fields of a car's comparison have changed. */
export function withComparison(
  statement,
  { premiumMinor, ...shared },
  vehicleId,
) {
  const all = everyCurrency(statement);
  const before = all.find(({ currency }) => currency === shared.currency);
  return {
    ...before,
    ...shared,
    premiums: {
      ...before?.premiums,
      ...(premiumMinor !== undefined && { [vehicleId]: premiumMinor }),
    },
    others: all.filter(saved => saved !== before),
  };
}

export function comparisonSchema(settings) {
  const fuel = fuelUnitsFor(settings);
  return object({
    gasPrice: priceField([fuel.volume, ...fuel.volumeNames], {
      min: 0.0001,
      ifEmpty: 'Enter the gasoline price.',
    }),
    economy: numberField({
      min: 1,
      max: fuel.mostEconomy,
      decimals: 2,
      units: [fuel.economy, ...fuel.shortEconomies],
      ifEmpty: 'Enter the fuel economy.',
    }),
    premium: amountField(),
    currency: string(),
  });
}

export function comparisonValues(comparison, settings) {
  const { currency } = settings;
  const fuel = fuelUnitsFor(settings);
  return {
    gasPrice: toTypedPrice(
      comparison && comparison.gasPricePerL * fuel.litres,
      currency,
    ),
    economy: toTypedNumber(
      comparison && fuel.flipEconomy(comparison.compareLPer100km),
      2,
    ),
    premium: toTypedAmount(comparison && comparison.premiumMinor, currency),
    currency,
  };
}

/** The part of a comparison that these fields of its form give. */
export function comparisonFrom({ gasPrice, economy, premium }, settings) {
  const { currency } = settings;
  const fuel = fuelUnitsFor(settings);
  return {
    ...(gasPrice !== undefined && { gasPricePerL: gasPrice / fuel.litres }),
    ...(economy !== undefined && {
      compareLPer100km: fuel.flipEconomy(economy),
    }),
    ...(premium !== undefined && {
      premiumMinor: premium === null ? null : toMinor(premium, currency),
    }),
    currency,
  };
}

/** "7 L/100 km at $1.80 a liter". */
export function describeComparison(
  { gasPricePerL, compareLPer100km, currency },
  settings,
) {
  const fuel = fuelUnitsFor(settings);
  const economy = toTypedNumber(fuel.flipEconomy(compareLPer100km), 2);
  const pumpPrice = Number((gasPricePerL * fuel.litres).toFixed(3));
  return `${economy} ${fuel.economy} at ${formatPrice(pumpPrice, currency)} a ${fuel.volumeNames[0]}`;
}
