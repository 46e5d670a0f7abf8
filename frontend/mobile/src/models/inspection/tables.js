import { column } from '@/models/storage/columns';
import { describeTable } from '@/models/storage/describeTable';
import { isPhotoName } from '@/models/storage/valueChecks';

// The two share one CSV file, which also lists the untouched items.

export const inspectionReportTable = describeTable('inspection_report', {
  counted: 'inspections',
  columns: {
    carName: column.text({ csv: 'car', required: true }),
    vinEnd: column.text({ csv: 'vin_end' }),
    createdAtMs: column.time({ csv: 'created', required: true }),
    id: column.text({ csv: 'report_id', required: true }),
  },
});

export const inspectionItemTable = describeTable('inspection_item', {
  alsoCounted: { photos: 'photoName IS NOT NULL' },
  columns: {
    reportId: column.text({ csv: false, required: true }),
    itemNo: column.integer({ csv: 'item_no', required: true }),
    status: column.text({ csv: 'status' }),
    note: column.text({ csv: 'note' }),
    photoName: column.text({ csv: 'photo', isValid: isPhotoName }),
  },
});
