import { parseArgs } from 'node:util';
import { saveGeofence } from '@/services/ledger/geofenceService';
import { saveAwayPrice } from '@/services/ledger/priceService';
import { saveSettings } from '@/services/settings/settingsService';

export const PRICE_OPTIONS = {
  home: { type: 'string' },
  'away-price': { type: 'string' },
};

/** `{values, positionals}`. parseArgs would take a southern latitude for an option, so it is joined to its own first. */
export function readArguments(argv, options) {
  const args = argv.join('\0').replace(/(--[\w-]+)\0(?=-[\d.])/g, '$1=');
  return parseArgs({
    args: args.split('\0').filter(Boolean),
    options,
    allowPositionals: true,
  });
}

const toNumber = text => (text?.trim() ? Number(text) : NaN);
const isPrice = price => price >= 0 && Number.isFinite(price);

function readHome(text) {
  const [lat, lng, pricePerKwh, ...others] = text.split(',').map(toNumber);
  if (
    !(Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && isPrice(pricePerKwh)) ||
    others.length > 0
  ) {
    throw new Error(
      `--home takes LAT,LNG,PRICE, such as -33.87,151.21,0.15, not "${text}".`,
    );
  }
  return { name: 'Home', type: 'home', lat, lng, radiusM: 100, pricePerKwh };
}

function readAwayPrice(text) {
  const pricePerKwh = toNumber(text.replace(',', '.'));
  if (!isPrice(pricePerKwh)) {
    throw new Error(
      `--away-price takes a price per kWh, such as 0.45, not "${text}".`,
    );
  }
  return pricePerKwh;
}

/** Sets up the home and the usual price away from it that `PRICE_OPTIONS` gave, as an owner would. */
export async function applyPrices(
  { home, 'away-price': away },
  currency = 'USD',
) {
  await saveSettings({ currency });
  if (home !== undefined) {
    await saveGeofence(
      { isDemo: false },
      { ...readHome(home), id: 'home', currency },
    );
  }
  if (away !== undefined) {
    await saveAwayPrice({ pricePerKwh: readAwayPrice(away), currency });
  }
}
