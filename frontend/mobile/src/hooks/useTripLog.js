import { addTrip, deleteTrip, editTrip } from '@/services/tripService';
import {
  useTripQuery,
  useTripsInfiniteQuery,
} from '@/store/queries/ledgerQueries';
import useGarage from './useGarage';
import usePages from './usePages';

/** `{query, items, locked}`. */
export const useTrips = () =>
  usePages(useTripsInfiniteQuery(useGarage().scope));

/** One trip or, without an id, a new one. */
export function useTrip(id) {
  const { scope } = useGarage();
  return {
    query: useTripQuery({ scope, id }),
    add: fields => addTrip(scope, fields),
    edit: changes => editTrip(scope, id, changes),
    remove: () => deleteTrip(scope, id),
  };
}
