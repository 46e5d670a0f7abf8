// yup schemas for the kinds of field that forms share. Each takes the typed text and gives the clean value.
import { mixed, number, string } from 'yup';
import {
  CURRENCIES_IN_USE,
  decimalsOf,
  hasSmallUnit,
  PRICE_DECIMALS,
  spellingsOf,
} from './money';
import { DAY_MS, MINUTE_MS } from './time';
import { readTypedNumber } from './typedNumber';

const LARGEST_AMOUNT = 1e9;
const EARLIEST_YEAR = 2008;
// The car's clock, which dates its records, may run ahead of the phone's.
const CLOCK_SLACK_MS = 10 * MINUTE_MS;

const isInUse = currency => CURRENCIES_IN_USE.has(currency);

function problemWith(text, { min = 0, ...rules }) {
  const { value, problem } = readTypedNumber(text, rules);
  if (problem || value === null) {
    return problem;
  }
  if (value < min) {
    return min > 0 && min < 1 ? 'Enter more than 0.' : `Enter ${min} or more.`;
  }
  return value > rules.max
    ? `Enter ${rules.max.toLocaleString('en-US')} or less.`
    : undefined;
}

/**
 * A number within `{min, max, decimals, units}`. Empty is null, or else the error `ifEmpty`.
 * `rewrite` turns a notation of the field's own into a number's.
 */
export const numberField = ({ ifEmpty, rewrite = text => text, ...rules }) =>
  mixed()
    .nullable()
    .transform(text => readTypedNumber(rewrite(text), rules).value ?? null)
    .test((value, { originalValue, createError }) => {
      const message =
        problemWith(rewrite(originalValue), rules) ??
        (value === null ? ifEmpty : undefined);
      // As a function, the message is not searched for yup's placeholders.
      return message ? createError({ message: () => message }) : true;
    });

const inFormCurrency = rulesFor =>
  mixed().when('currency', ([currency]) =>
    isInUse(currency) ? numberField(rulesFor(currency)) : mixed(),
  );

/** Money in the form's `currency`, as a decimal. */
export const amountField = rules =>
  inFormCurrency(currency => ({
    max: LARGEST_AMOUNT,
    decimals: decimalsOf(currency),
    units: spellingsOf(currency),
    ...rules,
  }));

/** A price in the form's `currency`, for a unit that people spell as `unitNames`. */
export const priceField = (unitNames, rules) =>
  inFormCurrency(currency => ({
    // Under a thousand, a pump price such as 1,799 has only one reading.
    max: hasSmallUnit(currency) ? 99_999 : 999,
    decimals: PRICE_DECIMALS,
    units: [...spellingsOf(currency), ''].flatMap(money => [
      money,
      ...unitNames.flatMap(unit => [
        `${money}/${unit}`,
        `${money} per ${unit}`,
      ]),
    ]),
    ...rules,
  }));

export const currencyField = () =>
  string()
    .trim()
    .uppercase()
    .test('currency', 'Use a code such as USD.', isInUse);

/** Trimmed text. Empty is null. */
export const textField = longest =>
  string()
    .transform(text => text.trim() || null)
    .nullable()
    .max(longest, `Use at most ${longest} characters.`);

const momentField = () => number().required('Enter a whole date.');

/** A time in ms that has come. The form's context gives `now()`. */
export const pastField = () =>
  momentField()
    .min(
      Date.UTC(EARLIEST_YEAR, 0),
      `Choose a date in ${EARLIEST_YEAR} or later.`,
    )
    .test(
      'past',
      'This lies in the future.',
      (ms, { options }) => ms <= options.context.now() + CLOCK_SLACK_MS,
    );

/** A time in ms at least `leastMs` after the form's `startAtMs`. */
export const endField = leastMs =>
  momentField()
    .test(
      'order',
      'The end must come after the start.',
      (ms, { parent }) => ms >= parent.startAtMs + leastMs,
    )
    .test(
      'soon',
      'This lies in the future.',
      (ms, { options }) => ms <= options.context.now() + DAY_MS,
    );
