import { exportCsv } from '@/services/csvExportService';
import useLongAction from './useLongAction';

export default function useCsvExport() {
  return useLongAction(exportCsv);
}
