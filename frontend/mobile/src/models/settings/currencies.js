import CURRENCY_OF_REGION from 'country-to-currency';
import ISO_4217 from 'currency-codes/data';

// The standard also lists metals and funds, which no country pays with.
const CURRENCIES = [...new Set(Object.values(CURRENCY_OF_REGION))]
  .sort()
  .map(code => {
    const { currency: name = code, countries = [] } =
      ISO_4217.find(entry => entry.code === code) ?? {};
    return {
      code,
      name,
      words: ` ${[code, name, ...countries].join(' ')}`.toUpperCase(),
    };
  });

/** The currencies with a code, name or country that starts as `typed`. A matching code leads, or else the `chosen` one. */
export function findCurrencies(typed, chosen) {
  const wanted = typed.trim().toUpperCase();
  const found = CURRENCIES.filter(({ words }) => words.includes(` ${wanted}`));
  const leads = ({ code }) => code.startsWith(wanted || chosen);
  return [
    ...found.filter(leads),
    ...found.filter(currency => !leads(currency)),
  ];
}
