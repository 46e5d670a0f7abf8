import { sum } from 'd3-array';
import { clock } from '@/device/clock';
import { closePickedFile, pickFiles } from '@/device/filePicker';
import { deviceTimeZone } from '@/device/locale';
import { carsIn, likelyChoices } from '@/models/import/cars';
import { createFileReader } from '@/models/import/csv/fileReader';
import { checkFileCount, checkSize } from '@/models/import/limits';
import { loadOwnVehicles } from '@/services/garage/garageService';
import { loadSettings } from '@/services/settings/settingsService';
import { startStep } from '@/utils/progress';
import { clearStaging, inImportTurn, openStaging } from './stagingService';

// Small enough for a phone to parse between two frames or so.
const CHUNK_BYTES = 256 * 1024;

async function readFile({ name, read }, staging, advance) {
  const reader = createFileReader(name, clock.now());
  const chunkAt = start => read(start, start + CHUNK_BYTES);

  async function take(chunk, isLast) {
    const rowsByDay = reader.read(chunk, isLast);
    if (rowsByDay) {
      await staging.add(rowsByDay);
    }
    advance(chunk.length);
    return rowsByDay !== null && !isLast;
  }

  // The disk fetches the next chunk while this one is parsed.
  let chunk = await chunkAt(0);
  for (let start = CHUNK_BYTES, goesOn = true; goesOn; start += CHUNK_BYTES) {
    const isLast = chunk.length < CHUNK_BYTES;
    [chunk, goesOn] = await Promise.all([
      isLast || chunkAt(start),
      take(chunk, isLast),
    ]);
  }
  return reader.summary();
}

async function readFiles(picked, onProgress) {
  const totalBytes = sum(picked, ({ sizeBytes }) => sizeBytes);
  checkFileCount(picked.length);
  checkSize(totalBytes);
  const advance = startStep(onProgress, 'Reading the files', totalBytes);
  const staging = await openStaging();
  const opened = [];
  for (const { name, open } of picked) {
    opened.push({ name, read: await open() });
  }
  const files = [];
  let readBytes = 0;
  for (const file of opened) {
    files.push(
      await readFile(file, staging, bytes => {
        // Not every provider tells a file's size beforehand.
        checkSize((readBytes += bytes));
        advance(bytes);
      }),
    );
  }
  await closePickedFile();
  return { files, staging, cars: carsIn(files) };
}

export const pickImportFiles = () => pickFiles({ several: true });

/**
 * Reads picked files once, and changes nothing. Gives a draft for `runImport`: `{files, cars, vehicles, answers}`,
 * with the owner's `vehicles` and the likeliest `answers` to what the files leave open. End it with `clearStaging`.
 */
export async function draftImport(onProgress, picked) {
  const read = await inImportTurn(() => readFiles(picked, onProgress)).catch(
    async error => {
      await clearStaging();
      throw error;
    },
  );
  const vehicles = await loadOwnVehicles();
  const answers = {
    carIds: likelyChoices(read.cars, vehicles),
    zone: deviceTimeZone(),
    currency: (await loadSettings()).currency,
    dateOrder: null,
  };
  return { ...read, vehicles, answers };
}
