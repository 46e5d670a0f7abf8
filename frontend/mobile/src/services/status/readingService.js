import { clock } from '@/device/clock';
import { mergeLatest } from '@/models/status/latestReading';
import { replacesLatest } from '@/models/status/readingOrder';
import {
  SNAPSHOT_SPACING_MS,
  withEstimates,
} from '@/models/status/snapshotRules';
import { ownerDatabase as db } from '@/repositories/core/database';
import { vehicleRepository } from '@/repositories/garage/vehicleRepository';
import { latestReadingRepository } from '@/repositories/status/latestReadingRepository';
import { snapshotRepository } from '@/repositories/status/snapshotRepository';
import { ledgerWrites } from '@/services/ledger/ledgerService';
import { tireAlertWrites } from '@/services/tires/tireAlertService';

async function snapshotWrites(reading) {
  const { vehicleId, takenAtMs } = reading;
  const hasNeighbour = await snapshotRepository.existsBetween(
    db,
    vehicleId,
    takenAtMs - SNAPSHOT_SPACING_MS,
    takenAtMs + SNAPSHOT_SPACING_MS,
  );
  return hasNeighbour ? [] : [snapshotRepository.save(reading)];
}

/** Stores a reading and all that follows from it in one batch. One that is not the newest changes nothing. */
export const saveReading = reported =>
  db.commit(async (_, afterCommit) => {
    const { vehicleId } = reported;
    const [vehicle, previous] = await Promise.all([
      vehicleRepository.byId(db, vehicleId),
      latestReadingRepository.forVehicle(db, vehicleId),
    ]);
    if (!vehicle || !replacesLatest(reported, previous, clock.now())) {
      return [];
    }
    const reading = withEstimates(reported);
    const tireAlerts = await tireAlertWrites(db, vehicle, reading);
    afterCommit(tireAlerts.announce);
    return [
      latestReadingRepository.save({
        vehicleId,
        reading: mergeLatest(previous, reading),
      }),
      ...(await snapshotWrites(reading)),
      ...tireAlerts.statements,
      ...(await ledgerWrites(db, reading)),
    ];
  });
