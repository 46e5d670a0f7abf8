import fs from 'node:fs';
import { keptPath } from '@/device/files';
import { previewOf } from '@/models/import/preview';
import { BACKED_UP_TABLES } from '@/models/storage/tables';
import { ownerDatabase as db } from '@/repositories/core/database';
import { loadOwnVehicles } from '@/services/garage/garageService';
import {
  draftImport,
  pickImportFiles,
} from '@/services/import/fileReadService';
import { runImport } from '@/services/import/importService';
import { clearStaging } from '@/services/import/stagingService';
import { reportOf } from '../../../../tools/readings/report';
import { documentPicker } from '../natives/@react-native-documents/picker';
import { csvOf } from './exportFiles';

/** Has the picker give these files: tables, text or bytes, by name. */
export function offerFiles(files) {
  documentPicker.file = Object.entries(files).map(([name, content]) => {
    fs.writeFileSync(
      keptPath(name),
      Array.isArray(content) ? csvOf(content) : content,
    );
    return keptPath(name);
  });
}

/** Imports what the picker gives, in UTC unless `answers` say otherwise. Gives `{preview, outcome}`. */
export async function importPicked(given = {}, onProgress = () => {}) {
  const draft = await draftImport(onProgress, await pickImportFiles());
  const answers = { ...draft.answers, zone: 'UTC', currency: 'USD', ...given };
  const outcome = await runImport(onProgress, draft, answers).finally(
    clearStaging,
  );
  return { preview: previewOf(draft, answers), outcome };
}

export function importFiles(files, answers, onProgress) {
  offerFiles(files);
  return importPicked(answers, onProgress);
}

/** What the replay commands would print for the first car. */
export const firstCarsReport = async () =>
  reportOf((await loadOwnVehicles())[0].id);

/** The report after importing into an empty app. */
export async function reportOfImport(files, answers) {
  await db.erase();
  await importFiles(files, answers);
  return firstCarsReport();
}

/** Every stored row, in an order that does not depend on when it was written. */
export const everyRow = async () =>
  (
    await Promise.all(
      BACKED_UP_TABLES.map(({ name }) => db.query(`SELECT * FROM ${name}`)),
    )
  )
    .flat()
    .map(row => JSON.stringify(row))
    .sort();
