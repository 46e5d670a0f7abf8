import { cachePath, removeFile, writeInPieces } from '@/device/files';
import { shareFiles } from '@/device/share';
import { csvFiles } from '@/models/export/csvFiles';
import { csvHeader, csvLines } from '@/models/export/csvText';
import { itemsOf } from '@/models/inspection/checklist';
import { ownerDatabase as db } from '@/repositories/database';
import { vehicleRepository } from '@/repositories/vehicleRepository';
import { countRows, eachPage } from '@/repositories/wholeTables';
import { failure } from '@/utils/failure';
import { startStep } from '@/utils/progress';
import { requireInspection } from './inspectionService';
import { loadSettings } from './settingsService';

const TABLE_OF_FILE = {
  vehicles: 'vehicle',
  snapshots: 'snapshot',
  tire_alerts: 'tire_alert',
  charge_sessions: 'charge_session',
  geofences: 'geofence',
  expenses: 'expense',
  launch_runs: 'launch_run',
};

// The files that are not simply a table. Each hands `take` its records a page at a time.
const OTHER_SOURCES = {
  // A trip that others cover whole counts for nothing, and no list shows it.
  trips: take =>
    eachPage(db, 'trip', trips =>
      take(trips.filter(({ distanceKm }) => distanceKm > 0)),
    ),

  inspections: take =>
    eachPage(db, 'inspection_report', async reports => {
      for (const report of reports) {
        const items = itemsOf(await requireInspection(report.id));
        await take(items.map(item => ({ ...item, ...report })));
      }
    }),

  async statement_settings(take) {
    const { statement } = await loadSettings();
    await take(statement.currency ? [statement] : []);
  },
};

const eachPageOf = (file, take) =>
  file in TABLE_OF_FILE
    ? eachPage(db, TABLE_OF_FILE[file], take)
    : OTHER_SOURCES[file](take);

async function writeCsvFiles(folder, onProgress) {
  const { units } = await loadSettings();
  const advance = startStep(
    onProgress,
    'Writing records',
    await countRows(db, ['trip', ...Object.values(TABLE_OF_FILE)]),
  );
  const paths = [];
  for (const { name, columns } of csvFiles(
    units,
    await vehicleRepository.all(db),
  )) {
    const path = `${folder}/${name}.csv`;
    await writeInPieces(path, async append => {
      await append(csvHeader(columns));
      await eachPageOf(name, async records => {
        await append(csvLines(columns, records));
        advance(records.length);
      });
    });
    paths.push(path);
  }
  return paths;
}

/** Shares all the owner's records, whatever the plan and never the demo's, as one CSV file for each entity. */
export async function exportCsv(onProgress) {
  // The files stay until the next export, because the app that receives them may read them much later.
  const folder = cachePath('csv');
  startStep(onProgress, 'Preparing');
  const paths = await db
    .exclusive(async () => {
      await removeFile(folder);
      return writeCsvFiles(folder, onProgress);
    })
    .catch(async cause => {
      await removeFile(folder);
      throw failure('Nothing was exported.', cause);
    });
  await shareFiles({
    paths,
    mimeType: 'text/csv',
    title: 'EV Telemetry CSV export',
  });
}
