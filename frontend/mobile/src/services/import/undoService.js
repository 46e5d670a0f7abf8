import { sum } from 'd3-array';
import { isFollowed } from '@/models/garage/following';
import { fingerprintOf } from '@/models/import/bills';
import { ownerDatabase as db } from '@/repositories/core/database';
import { vehicleRepository } from '@/repositories/garage/vehicleRepository';
import { lastImportRepository } from '@/repositories/import/lastImportRepository';
import { chargeSessionRepository } from '@/repositories/ledger/chargeSessionRepository';
import { latestReadingRepository } from '@/repositories/status/latestReadingRepository';
import { billRemovalWrites } from '@/services/ledger/billService';
import { rederiveWrites } from '@/services/ledger/rederiveService';
import { withOutcome } from '@/utils/errors';
import { startStep } from '@/utils/progress';

/** What the last import added, for each car: `{vehicle, importedAtMs, snapshotCount, billCount, periods}`. */
export const loadLastImport = async () =>
  Promise.all(
    (await lastImportRepository.all(db)).map(
      async ({ billFingerprints, replacedReading, ...part }) => ({
        ...part,
        billCount: billFingerprints.length,
        vehicle: await vehicleRepository.byId(db, part.vehicleId),
      }),
    ),
  );

/** The latest reading goes back only if it is still the import's. */
async function latestReadingWrites({ vehicleId, periods, replacedReading }) {
  const latest = await latestReadingRepository.forVehicle(db, vehicleId);
  if (!latest || latest.takenAtMs !== periods.at(-1)?.untilMs) {
    return [];
  }
  const reading = { ...replacedReading, vehicleId };
  return [
    replacedReading
      ? latestReadingRepository.save({ vehicleId, reading })
      : latestReadingRepository.removeFor(vehicleId),
  ];
}

async function uneditedBillWrites({ vehicleId, billFingerprints }) {
  const asImported = new Set(billFingerprints);
  const ids = (await chargeSessionRepository.bills(db, vehicleId))
    .filter(bill => asImported.has(fingerprintOf(bill)))
    .map(({ id }) => id);
  return billRemovalWrites(db, vehicleId, ids);
}

async function undoForCar(write, part) {
  const { vehicleId, periods } = part;
  await write(await uneditedBillWrites(part));
  await write(await latestReadingWrites(part));
  for (const period of periods) {
    await write(await rederiveWrites(db, vehicleId, period));
  }
  const isLeftOver =
    part.addedCar &&
    !isFollowed(await vehicleRepository.byId(db, vehicleId)) &&
    !(await lastImportRepository.carHasRecords(db, vehicleId));
  if (isLeftOver) {
    await write(vehicleRepository.removeWithRecords(vehicleId));
  }
}

/** Takes the last import's snapshots and bills out, and works trips and charges out again. What the owner recorded or edited stays. */
export const undoLastImport = onProgress =>
  db
    .commitInPieces(async write => {
      const parts = await lastImportRepository.all(db);
      const advance = startStep(
        onProgress,
        'Removing what was imported',
        sum(parts, part => part.snapshotCount),
      );
      await lastImportRepository.eachSnapshotRemoval(
        db,
        async (removal, count) => {
          await write([removal]);
          advance(count);
        },
      );
      for (const part of parts) {
        await undoForCar(write, part);
      }
      await write(lastImportRepository.forget());
    })
    .catch(cause => {
      throw withOutcome('Nothing was changed.', cause);
    });
