import { column } from '@/models/storage/columns';
import { describeTable } from '@/models/storage/describeTable';
import { isPhotoName } from '@/models/storage/valueChecks';

// The two share one CSV file, which also lists the untouched items.

export const inspectionReportTable = describeTable('inspection_report', {
  counted: 'inspections',
  columns: {
    carName: column.text({ required: true }),
    vinEnd: column.text(),
    createdAtMs: column.time({ required: true }),
    id: column.text({ required: true }),
  },
});

export const inspectionItemTable = describeTable('inspection_item', {
  alsoCounted: { photos: 'photoName IS NOT NULL' },
  columns: {
    reportId: column.text({ required: true }),
    itemNo: column.integer({ required: true }),
    status: column.text(),
    note: column.text(),
    photoName: column.text({ isValid: isPhotoName }),
  },
});
