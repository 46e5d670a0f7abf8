import { estimateCapacityKwh } from '@/models/battery/capacity';
import { mergeLatest } from '@/models/status/latestReading';
import { ownerDatabase as db } from '@/repositories/database';
import { latestReadingRepository } from '@/repositories/latestReadingRepository';
import { snapshotRepository } from '@/repositories/snapshotRepository';
import { vehicleRepository } from '@/repositories/vehicleRepository';
import { MINUTE_MS } from '@/utils/time';
import { planLedgerWrites } from './ledgerService';
import { planTireAlerts } from './tireAlertService';

const SNAPSHOT_SPACING_MS = 5 * MINUTE_MS;

async function planSnapshot(reading) {
  const recent = await snapshotRepository.page(db, reading.vehicleId, {
    sinceMs: reading.takenAtMs - SNAPSHOT_SPACING_MS + 1,
    limit: 1,
  });
  return recent.length === 0 ? [snapshotRepository.save(reading)] : [];
}

/** Stores a reading and all that follows from it in one batch. One that is not the newest changes nothing. */
export const saveReading = reported =>
  db.exclusive(async () => {
    const { vehicleId } = reported;
    const [vehicle, previous] = await Promise.all([
      vehicleRepository.byId(db, vehicleId),
      latestReadingRepository.forVehicle(db, vehicleId),
    ]);
    if (!vehicle || reported.takenAtMs <= previous?.takenAtMs) {
      return;
    }
    const reading = {
      ...reported,
      batteryCapKwhEst: estimateCapacityKwh(reported),
    };
    const tireAlerts = await planTireAlerts(db, vehicle, reading);
    await db.write([
      latestReadingRepository.save({
        vehicleId,
        reading: mergeLatest(previous, reading),
      }),
      ...(await planSnapshot(reading)),
      ...tireAlerts.statements,
      ...(await planLedgerWrites(db, reading)),
    ]);
    tireAlerts.announce();
  });
