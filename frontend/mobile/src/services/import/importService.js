import { groups, sum } from 'd3-array';
import { clock } from '@/device/clock';
import { unlinkedVehicle } from '@/models/garage/following';
import { holdsBills } from '@/models/import/bills';
import { NEW_CAR } from '@/models/import/cars';
import { ownerDatabase as db } from '@/repositories/core/database';
import { lastImportRepository } from '@/repositories/import/lastImportRepository';
import {
  loadOwnVehicles,
  newVehicleWrites,
} from '@/services/garage/garageService';
import { UserFacingError, withOutcome } from '@/utils/errors';
import { startStep } from '@/utils/progress';
import { importBills } from './billImportService';
import { importLogs } from './logImportService';
import { inImportTurn } from './stagingService';

/** The vehicles that the files' cars go to, as `{vehicle, addedCar, sources}`. */
function destinationsOf(cars, { carIds }, vehicles) {
  const chosen = cars.filter(({ key }) => carIds[key]);
  return groups(chosen, car =>
    carIds[car.key] === NEW_CAR ? car : carIds[car.key],
  ).map(([id, alike], index) => {
    const stored = vehicles.find(vehicle => vehicle.id === id);
    const { vin, name } = alike.find(car => car.vin === id) ?? alike[0];
    const displayName = name ?? 'My Tesla';
    return {
      vehicle:
        stored ?? unlinkedVehicle({ vin, displayName }, clock.now() + index),
      addedCar: !stored,
      sources: alike.flatMap(({ sources }) => sources),
    };
  });
}

async function importCar(job, { vehicle, addedCar, sources }) {
  const vehicleId = vehicle.id;
  await job.write(addedCar ? newVehicleWrites([vehicle]) : []);
  const logs = await importLogs(
    job,
    vehicleId,
    sources.filter(source => !holdsBills(source)),
  );
  if (logs.conflictCount > logs.readingCount) {
    throw new UserFacingError(
      `The odometer in these files does not fit what is stored for ${vehicle.displayName}. Check the car and the time zone.`,
    );
  }
  const bills = await importBills(job, vehicleId, sources.filter(holdsBills));
  const { snapshotCount, periods, replacedReading } = logs;
  await job.write([
    lastImportRepository.save({
      vehicleId,
      importedAtMs: clock.now(),
      addedCar,
      snapshotCount,
      periods,
      replacedReading,
      billFingerprints: bills.fingerprints,
    }),
  ]);
  return {
    isNew: periods.length > 0 || bills.fingerprints.length > 0,
    mistimedCount: logs.mistimedCount + bills.mistimedCount,
    conflictCount: logs.conflictCount,
    unmatchedBillCount: bills.unmatchedCount,
  };
}

async function importCars(job, cars) {
  const results = [];
  await job.write(lastImportRepository.forget());
  for (const destination of destinationsOf(
    cars,
    job.answers,
    await loadOwnVehicles(),
  )) {
    results.push(await importCar(job, destination));
  }
  const total = name => sum(results, result => result[name]);
  const outcome = {
    isNew: results.some(({ isNew }) => isNew),
    mistimedCount: total('mistimedCount'),
    conflictCount: total('conflictCount'),
    unmatchedBillCount: total('unmatchedBillCount'),
  };
  if (!outcome.isNew) {
    // Rolling back keeps the import before this one as the one to undo.
    throw Object.assign(new Error('Nothing new'), { nothingNew: outcome });
  }
  // Also the last chance to cancel.
  startStep(job.onProgress, 'Finishing');
  return outcome;
}

/**
 * Stores a draft, all or nothing. `answers` are `{carIds, zone, currency, dateOrder}`; a car with no id is left out.
 * To cancel, throw from `onProgress`. Resolves to whether anything `isNew`, with the counts of what was left out:
 * `mistimedCount`, `conflictCount` and `unmatchedBillCount`.
 */
export function runImport(onProgress, { cars, staging }, answers) {
  const rowCount = sum(
    cars.flatMap(car => (answers.carIds[car.key] ? car.sources : [])),
    ({ days }) => sum(days.values(), day => day.rowCount),
  );
  return inImportTurn(() =>
    db.commitInPieces(write => {
      const advance = startStep(onProgress, 'Storing your history', rowCount);
      return importCars({ staging, answers, onProgress, advance, write }, cars);
    }),
  ).catch(cause => {
    if (cause.nothingNew) {
      return cause.nothingNew;
    }
    throw withOutcome('Nothing was imported.', cause);
  });
}
