import { exportInspection } from '@/services/inspectionExportService';
import {
  deleteInspection,
  editInspection,
  passUnchecked,
} from '@/services/inspectionService';
import { useInspectionQuery } from '@/store/queries/inspectionQueries';
import useAction from './useAction';

export default function useInspection(reportId) {
  return {
    query: useInspectionQuery(reportId),
    edit: details => editInspection(reportId, details),
    passRest: useAction(sectionId => passUnchecked(reportId, sectionId)),
    exportPdf: useAction(() => exportInspection(reportId)),
    remove: () => deleteInspection(reportId),
  };
}
