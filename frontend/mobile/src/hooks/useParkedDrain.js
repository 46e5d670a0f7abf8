import { useParkedDrainQuery } from '@/store/queries/historyQueries';
import useGarage from './useGarage';

/** The query for the shown car's `measureParkedDrain` over the last `days`. */
export default function useParkedDrain(days = 7) {
  return useParkedDrainQuery({ scope: useGarage().scope, days });
}
