// An amount is a whole number of its currency's minor units. A price per unit is a decimal with four places.
import CURRENCY_OF_REGION from 'country-to-currency';
import ISO_4217 from 'currency-codes/data';
import { UNKNOWN } from './text';
import { toTypedNumber } from './typedNumber';

export const PRICE_DECIMALS = 4;

// Intl's decimals differ between phones, and stored amounts must not.
const ISO_DECIMALS = new Map(
  ISO_4217.map(({ code, digits }) => [code, digits]),
);

// These have decimals on paper, yet a litre of fuel costs hundreds or thousands.
const OTHER_SMALL_UNITS =
  /AMD|ARS|COP|CRC|IDR|IQD|IRR|KHR|LAK|LBP|MMK|MNT|NGN|TZS|UZS/;

// What else people write for a currency, by its code or its sign.
const NICKNAMES = {
  $: ['dollar', 'dollars'],
  CHF: ['Fr'],
  CZK: ['Kč'],
  DKK: ['kr'],
  EUR: ['euro', 'euros'],
  GBP: ['pound', 'pounds'],
  HUF: ['Ft'],
  ISK: ['kr'],
  JPY: ['yen', '円'],
  NOK: ['kr'],
  PLN: ['zł'],
  SEK: ['kr'],
  USD: ['US$'],
};

/** The codes that some country pays with. The standard also lists metals and funds. */
export const CURRENCIES_IN_USE = new Set(Object.values(CURRENCY_OF_REGION));

export const isCurrency = code => /^[A-Z]{3}$/.test(code);

export const decimalsOf = currency => ISO_DECIMALS.get(currency) ?? 2;

/** Whether a kWh or a litre can cost a thousand of this currency. */
export const hasSmallUnit = currency =>
  decimalsOf(currency) === 0 || OTHER_SMALL_UNITS.test(currency);

/** 4.2 dollars are 420. Halves round up, also those that binary fractions put a hair below, such as 1.005. */
export const toMinor = (amount, currency) =>
  Math.round(Number((amount * 10 ** decimalsOf(currency)).toPrecision(15)));

export const fromMinor = (minor, currency) =>
  minor / 10 ** decimalsOf(currency);

// Building a formatter is slow on Hermes, so each is built once.
const formatters = {};

function formatIn(currency, amount, mostDecimals) {
  formatters[currency + mostDecimals] ??= new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalsOf(currency),
    maximumFractionDigits: mostDecimals,
  });
  return formatters[currency + mostDecimals].format(amount);
}

/** "$1,234.50", or a dash for null. */
export const formatMoney = (minor, currency) =>
  minor === null
    ? UNKNOWN
    : formatIn(currency, fromMinor(minor, currency), decimalsOf(currency));

/** A price per unit: "$0.15", "$0.1234". */
export const formatPrice = (price, currency) =>
  formatIn(currency, price, PRICE_DECIMALS);

/** Adds `{currency, minor}` amounts into one per currency. Those without a currency are unpriced, and left out. */
export function subtotals(amounts) {
  const sums = new Map();
  for (const { currency, minor } of amounts) {
    if (currency !== null) {
      sums.set(currency, (sums.get(currency) ?? 0) + minor);
    }
  }
  return [...sums.keys()]
    .sort()
    .map(currency => ({ currency, minor: sums.get(currency) }));
}

/** "€20.00 + NOK 200.00", or a dash for none. */
export const formatSubtotals = amounts =>
  amounts
    .map(({ minor, currency }) => formatMoney(minor, currency))
    .join(' + ') || UNKNOWN;

export const toTypedAmount = (minor, currency) =>
  minor === null
    ? ''
    : toTypedNumber(
        fromMinor(minor, currency),
        decimalsOf(currency),
        decimalsOf(currency),
      );

export const toTypedPrice = (price, currency) =>
  toTypedNumber(price, PRICE_DECIMALS, decimalsOf(currency));

/** What people type beside an amount: for CAD, "CAD", "CA$" and "$". */
export function spellingsOf(currency) {
  const sign = formatMoney(0, currency).replace(/[\d.\s]/g, '');
  return [currency, sign, sign.replace(/[A-Z]/g, '')]
    .filter(Boolean)
    .flatMap(name => [name, ...(NICKNAMES[name] ?? [])]);
}
