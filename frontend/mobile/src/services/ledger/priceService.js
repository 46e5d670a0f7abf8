import { usualPrices } from '@/models/ledger/charging/usualPrices';
import { databaseFor } from '@/repositories/core/database';
import { chargeSessionRepository } from '@/repositories/ledger/chargeSessionRepository';
import { geofenceRepository } from '@/repositories/ledger/geofenceRepository';
import { ledgerTotalRepository } from '@/repositories/ledger/ledgerTotalRepository';
import {
  loadSettings,
  saveSettings,
} from '@/services/settings/settingsService';

/** See `usualPrices`. */
export async function loadUsualPrices(scope) {
  const db = databaseFor(scope);
  const [lines, geofences, settings] = await Promise.all([
    ledgerTotalRepository.of(db, scope.vehicleId, chargeSessionRepository),
    geofenceRepository.all(db),
    loadSettings(),
  ]);
  return usualPrices(lines, geofences, settings);
}

/** `{pricePerKwh, currency}`. */
export const saveAwayPrice = awayPrice => saveSettings({ awayPrice });
