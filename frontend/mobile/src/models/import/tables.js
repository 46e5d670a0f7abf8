// What the last import added, so that it can be undone.
import { mixed } from 'yup';
import { latestReadingTable } from '@/models/status/tables';
import { column } from '@/models/storage/columns';
import { describeTable } from '@/models/storage/describeTable';
import { isText, isTime } from '@/models/storage/valueChecks';

const listOf = isValid =>
  mixed().test(list => Array.isArray(list) && list.every(isValid));

const isPeriod = period => isTime(period?.fromMs) && isTime(period.untilMs);

export const lastImportTable = describeTable('last_import', {
  columns: {
    vehicleId: column.car(),
    importedAtMs: column.time({ required: true }),
    addedCar: column.flag({ required: true }),
    snapshotCount: column.integer({ required: true }),
    // The stretches of time in which it added readings, oldest first.
    periods: column.json(listOf(isPeriod), { required: true }),
    // The car's latest reading before the import.
    replacedReading: { ...latestReadingTable.columns.reading, required: false },
    billFingerprints: column.json(listOf(isText), { required: true }),
  },
});

export const lastImportPageTable = describeTable('last_import_page', {
  columns: {
    vehicleId: column.car(),
    snapshotTimes: column.json(listOf(isTime), { required: true }),
  },
});
