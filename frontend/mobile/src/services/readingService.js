import { mergeLatest } from '@/models/status/latestReading';
import { ownerDatabase as db } from '@/repositories/database';
import { latestReadingRepository } from '@/repositories/latestReadingRepository';
import { snapshotRepository } from '@/repositories/snapshotRepository';
import { vehicleRepository } from '@/repositories/vehicleRepository';
import { MINUTE_MS } from '@/utils/time';

const SNAPSHOT_SPACING_MS = 5 * MINUTE_MS;

async function historyWrites(reading) {
  const recent = await snapshotRepository.page(db, reading.vehicleId, {
    sinceMs: reading.takenAtMs - SNAPSHOT_SPACING_MS + 1,
    limit: 1,
  });
  return recent.length === 0 ? [snapshotRepository.save(reading)] : [];
}

/** Stores a reading and all that follows from it in one batch. One that is not the newest changes nothing. */
export const saveReading = reading =>
  db.exclusive(async () => {
    const { vehicleId } = reading;
    const [vehicle, previous] = await Promise.all([
      vehicleRepository.byId(db, vehicleId),
      latestReadingRepository.forVehicle(db, vehicleId),
    ]);
    if (!vehicle || reading.takenAtMs <= previous?.takenAtMs) {
      return;
    }
    await db.write([
      latestReadingRepository.save({
        vehicleId,
        reading: mergeLatest(previous, reading),
      }),
      ...(await historyWrites(reading)),
    ]);
  });
