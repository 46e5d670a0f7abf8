import { zoneNamed } from '@/models/import/time/zones';
import { CURRENCIES_IN_USE } from '@/utils/money';
import { replayFiles } from './import/replay';
import { applyPrices, PRICE_OPTIONS, readArguments } from './readings/options';

const DATE_ORDERS = { 'month-first': 'monthFirst', 'day-first': 'dayFirst' };

const OPTIONS = {
  ...PRICE_OPTIONS,
  zone: { type: 'string', default: 'UTC' },
  currency: { type: 'string', default: 'USD' },
  dates: { type: 'string' },
  car: { type: 'string' },
};

function answersFrom({ zone, currency, dates }) {
  if (!zoneNamed(zone)) {
    throw new Error(`--zone takes a name such as Europe/Oslo, not “${zone}”.`);
  }
  if (!CURRENCIES_IN_USE.has(currency.toUpperCase())) {
    throw new Error(`--currency takes a code such as EUR, not “${currency}”.`);
  }
  if (dates && !Object.hasOwn(DATE_ORDERS, dates)) {
    throw new Error('--dates takes month-first or day-first.');
  }
  return {
    zone,
    currency: currency.toUpperCase(),
    dateOrder: DATE_ORDERS[dates] ?? null,
  };
}

async function main(argv) {
  const { values, positionals: files } = readArguments(argv, OPTIONS);
  if (files.length === 0) {
    throw new Error(
      'Usage: npm run -s replay:import -- FILE... [--zone NAME] [--currency CODE] [--dates month-first|day-first] [--car NAME|VIN] [--home LAT,LNG,PRICE] [--away-price PRICE]',
    );
  }
  const answers = answersFrom(values);
  await applyPrices(values, answers.currency);
  const report = await replayFiles(files, answers, values.car, console.error);
  console.log(JSON.stringify(report, null, 2));
}

main(process.argv.slice(2)).catch(({ message }) => {
  console.error(message);
  process.exitCode = 1;
});
