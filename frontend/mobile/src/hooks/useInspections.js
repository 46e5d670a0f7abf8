import { startInspection } from '@/services/inspectionService';
import { useInspectionsQuery } from '@/store/queries/inspectionQueries';

export default function useInspections() {
  return { query: useInspectionsQuery(), start: startInspection };
}
