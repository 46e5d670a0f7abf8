import { unlinkedVehicle } from '@/models/garage/following';
import { LEFT_OUT } from '@/models/import/cars';
import { describeLeftOut, describeSkipped } from '@/models/import/importWords';
import { previewOf } from '@/models/import/preview';
import { ownerDatabase } from '@/repositories/core/database';
import { newVehicleWrites } from '@/services/garage/garageService';
import { draftImport } from '@/services/import/fileReadService';
import { runImport } from '@/services/import/importService';
import { reportOf } from '../readings/report';
import { diskFile } from './diskFile';
import { oneCarAmong } from './oneCar';

const NOTHING = 'The files hold nothing to import.';

/** Adds the one car, and gives it with the `carIds` that send the files' rows to it. */
async function addCar(cars, wanted, onSkip) {
  const taken = oneCarAmong(cars, wanted);
  const vin = taken.find(car => car.vin)?.vin ?? null;
  // Without a VIN its id follows from the time, which is fixed so that the same files give the same report.
  const vehicle = unlinkedVehicle({ vin, displayName: 'The car' }, 0);
  await ownerDatabase.commit(() => newVehicleWrites([vehicle]));
  const carIds = {};
  for (const car of cars) {
    carIds[car.key] = taken.includes(car) ? vehicle.id : LEFT_OUT;
    if (!taken.includes(car)) {
      onSkip(`Another car. To import it instead, add --car "${car.key}".`);
    }
  }
  return { vehicle, carIds };
}

/** Runs files through the app's importer as one car. `warn(sentence)` hears of what is skipped. */
export async function replayFiles(files, given, wantedCar, warn) {
  const onSkip = words => warn(`Skipped: ${words}`);
  const draft = await draftImport(() => {}, files.map(diskFile));
  const { cars, skipped } = previewOf(draft, { ...draft.answers, ...given });
  describeSkipped(skipped).forEach(onSkip);
  if (cars.length === 0) {
    throw new Error(NOTHING);
  }

  const { vehicle, carIds } = await addCar(cars, wantedCar, onSkip);
  const answers = { ...given, carIds };
  const { unclearDay } = previewOf(draft, answers);
  if (unclearDay && !answers.dateOrder) {
    throw new Error(
      `${unclearDay.fileName}: the day and month of “${unclearDay.date}” are ambiguous. Add --dates month-first or --dates day-first.`,
    );
  }
  const outcome = await runImport(() => {}, draft, answers);
  describeLeftOut(outcome).forEach(onSkip);
  if (!outcome.isNew) {
    throw new Error(NOTHING);
  }
  return reportOf(vehicle.id);
}
