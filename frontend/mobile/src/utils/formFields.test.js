import { object } from 'yup';
import { amountField, currencyField, priceField } from './formFields';

const read = (field, text, currency) =>
  object({ figure: field, currency: currencyField() }).validateSync({
    figure: text,
    currency,
  }).figure;

test.each([
  ['12 Euros', ' eur', 12],
  ['12 dollars', 'CAD', 12],
  ['1.200', 'JPY', 1200],
])('reads the amount "%s" in %s', (text, currency, value) => {
  expect(read(amountField(), text, currency)).toBe(value);
});

test.each([
  ['1,799 €/Liter', 'EUR', 1.799],
  ['4100', 'COP', 4100],
])('reads the price "%s" in %s', (text, currency, value) => {
  expect(read(priceField(['L', 'liter']), text, currency)).toBe(value);
});

test.each([
  ['1,500', 'IDR', 'can be read two ways'],
  ['0.15', 'UDS', 'Use a code such as USD.'],
  ['15p', 'GBP', 'Enter this in GBP, not “p”.'],
])('refuses the price "%s" in %s', (text, currency, message) => {
  expect(() => read(priceField(['kWh']), text, currency)).toThrow(message);
});
