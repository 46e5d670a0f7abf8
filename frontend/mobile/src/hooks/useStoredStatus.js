import { useStoredStatusQuery } from '@/store/queries/garageQueries';
import useGarage from './useGarage';

/** The query for the shown car's `{reading, state}`. It makes no request to the car. */
export default function useStoredStatus() {
  return useStoredStatusQuery(useGarage().scope);
}
