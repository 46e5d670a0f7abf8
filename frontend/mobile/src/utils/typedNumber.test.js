import fc from 'fast-check';
import { spellingsOf } from './money';
import { readTypedNumber, toTypedNumber } from './typedNumber';

const FIELDS = {
  dollars: { decimals: 2, max: 1e9, units: spellingsOf('USD') },
  kroner: { decimals: 2, max: 1e9, units: spellingsOf('NOK') },
  yen: { decimals: 0, max: 1e9, units: spellingsOf('JPY') },
  price: { decimals: 4, max: 999 },
  'large price': { decimals: 4, max: 99_999 },
  km: { decimals: 2, max: 1e5, units: ['km'] },
  economy: { decimals: 2, max: 50, units: ['L/100 km'] },
};

test.each([
  ['1,80', 'dollars', 1.8],
  ['1.80', 'dollars', 1.8],
  [' 1 234,50 ', 'dollars', 1234.5],
  ['1\u202f234,50', 'dollars', 1234.5],
  ['1.234,50', 'dollars', 1234.5],
  ['1,234.50', 'dollars', 1234.5],
  ['1’234.50', 'dollars', 1234.5],
  ['1.234.567', 'dollars', 1234567],
  ['$12', 'dollars', 12],
  ['$ .5', 'dollars', 0.5],
  ['12 usd', 'dollars', 12],
  ['+12.', 'dollars', 12],
  ['−$3', 'dollars', -3],
  ['3-', 'dollars', -3],
  ['kr. 200,-', 'kroner', 200],
  ['￥１，２００', 'yen', 1200],
  ['1,000 KM', 'km', 1000],
  ['6,5 l/100km', 'economy', 6.5],
  ['1,799', 'price', 1.799],
  ['0,150', 'large price', 0.15],
  ['  ', 'dollars', null],
])('reads "%s" as %s: %d', (text, field, value) => {
  expect(readTypedNumber(text, FIELDS[field])).toEqual({ value });
});

test.each([
  ['1.234', 'dollars', '“1.234” can be read two ways. Type 1234 or 1.23.'],
  ['1.005', 'dollars', '“1.005” can be read two ways. Type 1005 or 1.01.'],
  ['1.000', 'km', '“1.000” can be read two ways. Type 1000 or 1.00.'],
  ['1,700', 'large price', '“1,700” can be read two ways. Type 1700 or 1.7.'],
  ['€12', 'dollars', 'Enter this in USD, not “€”.'],
  ['12 mi', 'km', 'Enter this in km, not “mi”.'],
  ['5k', 'dollars', 'Enter this in USD, not “k”.'],
  ['1e3', 'price', 'Enter the number alone.'],
  ['0.125', 'dollars', 'Use at most 2 decimals.'],
  ['12.5', 'yen', 'Enter a whole number.'],
  ...['twelve', '.', '1,2,3', '12 34', '1.2.3', '9'.repeat(41)].map(text => [
    text,
    'dollars',
    'Enter a number, such as 12.5.',
  ]),
])('refuses "%s" as %s', (text, field, problem) => {
  expect(readTypedNumber(text, FIELDS[field])).toEqual({ problem });
});

test('reads back whatever it offers for editing', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -99_999, max: 99_999 }),
      fc.nat(4),
      (digits, decimals) => {
        const value = digits / 10 ** decimals;
        expect(
          readTypedNumber(toTypedNumber(value, 4), FIELDS['large price']),
        ).toEqual({ value });
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
