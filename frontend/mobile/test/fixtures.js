import { blankReading } from '@/models/status/reading';
import { insertsInto, statementOn } from '@/repositories/core/repository';
import { addVehicles } from '@/services/garage/garageService';
import { billing, sandboxStore } from '@/services/plan/billingService';
import { saveSettings } from '@/services/settings/settingsService';

export const VIN = '7SAYGDEE0RF482913';
export const ownerScope = { vehicleId: VIN, isDemo: false };

/** An owner with one car, metric units and dollars, and no car account linked. */
export async function givenOwner(vehicle = {}) {
  await saveSettings({
    units: { distance: 'km', temperature: 'C', pressure: 'psi' },
    currency: 'USD',
  });
  await addVehicles([
    {
      id: VIN,
      displayName: 'Juniper',
      model: 'Model Y',
      year: 2024,
      ...vehicle,
    },
  ]);
}

export async function givenPaidPlan() {
  sandboxStore.delayMs = 0;
  await billing.purchase('lifetime');
}

/** A parked, locked, unplugged car. */
export const aReading = (takenAtMs, changes = {}) => ({
  ...blankReading(VIN, takenAtMs),
  rangeKm: 341,
  socPct: 72,
  shownSocPct: 72,
  usableSocPct: 72,
  cabinC: 21.5,
  outsideC: 18,
  locked: true,
  sentryOn: false,
  climateOn: false,
  userPresent: false,
  odometerKm: 12000,
  tirePsi: { fl: 42, fr: 42, rl: 42, rr: 42 },
  chargingState: 'Disconnected',
  chargeLimitPct: 80,
  gear: 'P',
  openings: [],
  ...changes,
});

/** The statements that store rows as they are, with no encoding. */
export function rowWrites(table, rows) {
  const columns = Object.keys(table.columns);
  const values = rows.map(row => columns.map(column => row[column]));
  return insertsInto(table.name, columns, values).map(insert =>
    statementOn(table, ...insert),
  );
}
