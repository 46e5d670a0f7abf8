import ISO_4217 from 'currency-codes/data';
import { CURRENCIES_IN_USE } from '@/utils/money';

// What people type that the standard's names lack.
const EVERYDAY_WORDS = {
  EUR: '€ Holland',
  GBP: '£ UK British England Scotland Wales',
  JPY: '¥ Japanese',
  KRW: '₩ South Korean',
  PLN: 'złoty Polish',
  TRY: '₺ Turkey Turkish Turkiye Türkiye',
  USD: '$ USA American',
};

const CURRENCIES = [...CURRENCIES_IN_USE].sort().map(code => {
  const { currency: name = code, countries = [] } =
    ISO_4217.find(entry => entry.code === code) ?? {};
  return {
    code,
    name,
    words:
      ` ${[code, name, ...countries, EVERYDAY_WORDS[code]].join(' ')}`.toUpperCase(),
  };
});

/** The currencies whose code, name or countries have a word that starts like each one `typed`. A matching code leads, or else the `chosen` one. */
export function findCurrencies(typed, chosen) {
  const wanted = typed.trim().toUpperCase();
  const starts = wanted.split(/\s+/);
  const found = CURRENCIES.filter(({ words }) =>
    starts.every(start => words.includes(` ${start}`)),
  );
  const leads = ({ code }) => code.startsWith(wanted || chosen);
  return [
    ...found.filter(leads),
    ...found.filter(currency => !leads(currency)),
  ];
}
