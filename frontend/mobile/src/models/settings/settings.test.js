import { findCurrencies } from './currencies';
import { defaultSettings } from './defaultSettings';

test.each([
  ['en-US', 'mi F psi USD'],
  ['es-US', 'mi F psi USD'],
  ['en-GB', 'mi C psi GBP'],
  ['en-CA', 'km C psi CAD'],
  ['fr_CA', 'km C psi CAD'],
  ['en-AU', 'km C psi AUD'],
  ['de-DE', 'km C bar EUR'],
  ['de-CH', 'km C bar CHF'],
  ['gsw-CH', 'km C bar CHF'],
  ['nb-NO', 'km C bar NOK'],
  ['ja-JP', 'km C kPa JPY'],
  ['ja-JP-u-ca-japanese', 'km C kPa JPY'],
  ['zh-Hant-TW', 'km C psi TWD'],
  ['zh-Hans', 'km C bar CNY'],
  ['en-US-u-rg-nozzzz', 'km C bar NOK'],
  ['en_US@rg=gbzzzz', 'mi C psi GBP'],
  ['de-u-ca-gregory', 'km C bar EUR'],
  ['sv', 'km C bar SEK'],
  ['pl', 'km C bar PLN'],
  ['en', 'mi F psi USD'],
  ['und', 'km C bar USD'],
])('a phone set to %s starts with %s', (locale, expected) => {
  const { units, currency } = defaultSettings(locale);
  expect(
    `${units.distance} ${units.temperature} ${units.pressure} ${currency}`,
  ).toBe(expected);
});

test.each([
  ['', 'JPY'],
  [' nok ', 'NOK'],
  ['switz', 'CHF'],
  ['Euro', 'EUR'],
  ['pound st', 'GBP'],
  ['canada  dollar', 'CAD'],
  ['uk', 'GBP'],
  ['€', 'EUR'],
  ['türkiye', 'TRY'],
  ['zzz', undefined],
])('a search for %j leads with the currency %s', (typed, code) => {
  expect(findCurrencies(typed, 'JPY')[0]?.code).toBe(code);
});
