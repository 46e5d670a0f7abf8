// The two CSV files that are not simply a table.
import {
  inspectionItemTable,
  inspectionReportTable,
} from '@/models/inspection/tables';
import { column } from '@/models/storage/columns';

const { id, ...report } = inspectionReportTable.columns;
const { itemNo, ...item } = inspectionItemTable.columns;

export const inspectionsFile = {
  csv: 'inspections',
  columns: {
    ...report,
    itemNo,
    text: column.text({ csv: 'item' }),
    ...item,
    id,
  },
};

export const comparisonFile = {
  csv: 'statement_settings',
  columns: {
    gasPricePerL: column.price({ csv: 'gasoline_price_per_l' }),
    compareLPer100km: column.decimal({ csv: 'comparison_l_per_100km' }),
    premiumMinor: column.money({ csv: 'price_premium' }),
    currency: column.currency({ csv: 'currency' }),
  },
};
