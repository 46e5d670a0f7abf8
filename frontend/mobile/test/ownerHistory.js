import { photoStore } from '@/device/photoStore';
import { ownerDatabase as db } from '@/repositories/core/database';
import { newRangeRepository } from '@/repositories/history/newRangeRepository';
import { tripRouteRepository } from '@/repositories/hud/tripRouteRepository';
import { lastImportRepository } from '@/repositories/import/lastImportRepository';
import { launchRunRepository } from '@/repositories/launch/launchRunRepository';
import { geofenceRepository } from '@/repositories/ledger/geofenceRepository';
import { carRequestRepository } from '@/repositories/status/carRequestRepository';
import { carStateRepository } from '@/repositories/status/carStateRepository';
import { readPaceRepository } from '@/repositories/status/readPaceRepository';
import {
  markItem,
  startInspection,
} from '@/services/inspection/inspectionService';
import { saveExpense } from '@/services/ledger/expenseService';
import { saveSettings } from '@/services/settings/settingsService';
import { saveReading } from '@/services/status/readingService';
import { DAY_MS, MINUTE_MS } from '@/utils/time';
import { PSI_PER_BAR } from '@/utils/units';
import { aReading, givenOwner, ownerScope, VIN } from './fixtures';

export const HISTORY_END_MS = Date.UTC(2026, 2, 4, 12);

// One grey pixel.
export const PHOTO =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVQI12OoAwAAgAB/zkuMpAAAAABJRU5ErkJggg==';

const HOME = { lat: -33.8688, lng: -70.6693 };

export const givenExpense = fields =>
  saveExpense(ownerScope, {
    date: '2026-03-02',
    category: 'service',
    amountMinor: 12_345,
    currency: 'USD',
    ...fields,
  });

/** A 40 km drive, a 20 kWh charge at home, and a low tire at the end. */
async function givenReadings() {
  const psi = 2.9 * PSI_PER_BAR;
  const tirePsi = { fl: psi, fr: psi, rl: psi, rr: psi };
  const days = [
    { outsideC: -7.5, locked: null },
    { odometerKm: 12_040, rangeKm: 295 },
    {
      odometerKm: 12_040,
      chargingState: 'Complete',
      energyAddedKwh: 20,
      tirePsi: { ...tirePsi, rl: 35 },
    },
  ];
  for (const [day, changes] of days.entries()) {
    await saveReading(
      aReading(HISTORY_END_MS - (2 - day) * DAY_MS, {
        ...HOME,
        tirePsi,
        energyAddedKwh: 0,
        ...changes,
      }),
    );
  }
}

/** An owner with something in every table, a photo, and settings of their own. */
export async function givenHistory() {
  const vehicleId = VIN;
  const atMs = HISTORY_END_MS;
  await givenOwner();
  await saveSettings({
    hud: { themeId: 'mecha' },
    statement: {
      gasPricePerL: 1.8,
      compareLPer100km: 7,
      premiumMinor: 500_000,
      currency: 'USD',
    },
  });
  await db.commit(() => [
    geofenceRepository.save({
      id: 'home',
      name: 'Home',
      ...HOME,
      radiusM: 100,
      type: 'home',
      pricePerKwh: 0.15,
      currency: 'USD',
    }),
    launchRunRepository.save({
      id: 'run',
      atMs,
      targetKmh: 100,
      seconds: 5,
      peakG: 0.62,
      samples: [
        { atS: 0, speedKmh: 0 },
        { atS: 5, speedKmh: 100 },
      ],
    }),
    lastImportRepository.save({
      vehicleId,
      importedAtMs: atMs,
      addedCar: false,
      snapshotCount: 0,
      periods: [],
      billFingerprints: [],
    }),
    ...lastImportRepository.addSnapshots(vehicleId, []),
    tripRouteRepository.save({
      id: 'drive',
      vehicleId,
      kept: true,
      topKmh: 90,
      peakG: 0.3,
      points: [{ atS: 0, ...HOME, speedKmh: 12 }],
    }),
    newRangeRepository.save({ vehicleId, rangeKm: 514 }),
    carStateRepository.save({
      vehicleId,
      carState: 'online',
      sinceMs: atMs,
      checkedAtMs: atMs,
    }),
    readPaceRepository.save({
      vehicleId,
      askedAtMs: atMs,
      waitMs: MINUTE_MS,
      reason: 'idle',
    }),
    carRequestRepository.save({
      vehicleId,
      atMs,
      kind: 'data',
      cause: 'open',
      result: 'read',
    }),
  ]);
  await givenReadings();
  await givenExpense({ note: 'Wiper blades' });
  const reportId = await startInspection({ carName: 'White Model Y' });
  await photoStore.write('scratch.png', PHOTO);
  await markItem(
    { reportId, itemNo: 20 },
    { status: 'fail', note: 'Scratch', photoName: 'scratch.png' },
  );
}
