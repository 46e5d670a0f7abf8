import { loadPhotoUri } from '@/services/inspectionPhotoService';
import { listInspections, loadInspection } from '@/services/inspectionService';
import { addEndpoints } from '../records';

const TABLES = ['inspection_report', 'inspection_item'];

export const {
  useInspectionsQuery,
  useInspectionQuery,
  useInspectionPhotoQuery,
} = addEndpoints(({ query }) => ({
  inspections: query(listInspections, TABLES),
  inspection: query(loadInspection, TABLES),
  inspectionPhoto: query(loadPhotoUri, ['inspection_report']),
}));
