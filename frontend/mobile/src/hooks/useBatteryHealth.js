import { useBatteryHealthQuery } from '@/store/queries/historyQueries';
import useGarage from './useGarage';

/** The query for the shown car's `assessHealth`. */
export default function useBatteryHealth() {
  return useBatteryHealthQuery(useGarage().scope);
}
