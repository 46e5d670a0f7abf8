import { startInspection } from '@/services/inspectionService';
import { useInspectionsQuery } from '@/store/queries/inspectionQueries';
import useAction from './useAction';

export default function useInspections() {
  return { query: useInspectionsQuery(), start: useAction(startInspection) };
}
