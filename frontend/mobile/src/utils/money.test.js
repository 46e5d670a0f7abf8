import { CURRENCIES_IN_USE, decimalsOf } from './money';

// Stored amounts are minor units, so an update of the library that changed any of these would need a migration.
test.each([
  [0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'],
  [3, 'BHD IQD JOD KWD LYD OMR TND'],
])(
  'the currencies with %i decimals are those of the first release',
  (decimals, codes) => {
    expect(
      [...CURRENCIES_IN_USE]
        .filter(code => decimalsOf(code) === decimals)
        .sort(),
    ).toEqual(codes.split(' '));
  },
);
