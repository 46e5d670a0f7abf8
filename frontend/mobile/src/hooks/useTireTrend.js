import { useTireTrendQuery } from '@/store/queries/tireQueries';
import useGarage from './useGarage';

/** The query for the shown car's pressure trend. */
export default function useTireTrend() {
  return useTireTrendQuery(useGarage().scope);
}
