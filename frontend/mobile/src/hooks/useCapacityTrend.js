import { useCapacityTrendQuery } from '@/store/queries/historyQueries';
import useGarage from './useGarage';

export default function useCapacityTrend() {
  return useCapacityTrendQuery(useGarage().scope);
}
