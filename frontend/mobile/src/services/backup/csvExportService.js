import { removeFile, writeInPieces } from '@/device/files';
import { shareFiles } from '@/device/share';
import {
  comparisonColumns,
  inspectionColumns,
} from '@/models/backup/csv/csvFiles';
import { csvHeader, csvLines } from '@/models/backup/csv/csvText';
import { itemsOf } from '@/models/inspection/checklist';
import { inspectionReportTable } from '@/models/inspection/tables';
import { TABLES } from '@/models/storage/tables';
import { csvFileOf } from '@/repositories/backup/csvRepository';
import { ownerDatabase as db } from '@/repositories/core/database';
import { countRows, eachPage } from '@/repositories/core/wholeTables';
import { vehicleRepository } from '@/repositories/garage/vehicleRepository';
import { requireInspection } from '@/services/inspection/inspectionService';
import { loadSettings } from '@/services/settings/settingsService';
import { withOutcome } from '@/utils/errors';
import { startStep } from '@/utils/progress';
import { csvFolder } from './sharedCopyService';

const EXPORTED_TABLES = TABLES.filter(({ csv }) => csv);

const fileOf = (name, columns) => ({
  name,
  headings: Object.keys(columns),
  cells: Object.values(columns),
});

// `eachPage` hands `take` the file's records a page at a time.
const OTHER_FILES = [
  {
    ...fileOf('inspections', inspectionColumns),
    eachPage: take =>
      eachPage(db, inspectionReportTable, async reports => {
        for (const report of reports) {
          const items = itemsOf(await requireInspection(report.id));
          await take(items.map(item => ({ ...item, ...report })));
        }
      }),
  },
  {
    ...fileOf('statement_settings', comparisonColumns),
    async eachPage(take) {
      const { statement } = await loadSettings();
      await take(statement.currency ? [statement] : []);
    },
  },
];

async function writeCsvFiles(folder, onProgress) {
  const { units } = await loadSettings();
  const cars = await vehicleRepository.all(db);
  const carNames = new Map(cars.map(car => [car.id, car.displayName]));
  const advance = startStep(
    onProgress,
    'Writing records',
    await countRows(db, EXPORTED_TABLES),
  );
  const paths = [];
  const tableFiles = EXPORTED_TABLES.map(table =>
    csvFileOf(db, table, { units, carNames }),
  );
  for (const file of [...tableFiles, ...OTHER_FILES]) {
    const path = `${folder}/${file.name}.csv`;
    await writeInPieces(path, async append => {
      await append(csvHeader(file.headings));
      await file.eachPage(async records => {
        await append(csvLines(file.cells, records));
        advance(records.length);
      });
    });
    paths.push(path);
  }
  return paths;
}

/** Shares all the owner's records, whatever the plan and never the demo's, as one CSV file for each entity. */
export async function exportCsv(onProgress) {
  const folder = csvFolder();
  startStep(onProgress, 'Preparing');
  const paths = await db
    .readConsistently(async () => {
      await removeFile(folder);
      return writeCsvFiles(folder, onProgress);
    })
    .catch(async cause => {
      await removeFile(folder);
      throw withOutcome('Nothing was exported.', cause);
    });
  await shareFiles({
    paths,
    mimeType: 'text/csv',
    title: 'EV Telemetry CSV export',
  });
}
