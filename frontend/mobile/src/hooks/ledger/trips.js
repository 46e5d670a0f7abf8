import usePages from '@/hooks/common/usePages';
import { useScope } from '@/hooks/garage';
import {
  addTrip,
  deleteTrip,
  editTrip,
  loadTrip,
  loadTripPage,
} from '@/services/ledger/tripService';
import { definePagedQuery, defineQuery } from '@/store/records';
import { useLastSaved } from './lastSaved';

const WITHIN_PLAN = ['trip', 'entitlement'];

const useTripsQuery = definePagedQuery('trips', loadTripPage, WITHIN_PLAN);
const useTripQuery = defineQuery('trip', loadTrip, WITHIN_PLAN);

/** `{query, items, locked}`. */
export const useTrips = () => usePages(useTripsQuery(useScope()));

/** One trip or, without an id, a new one. */
export function useTrip(id) {
  const scope = useScope();
  const [, setSaved] = useLastSaved('trip');
  return {
    query: useTripQuery({ scope, id }),
    add: fields => addTrip(scope, fields).then(setSaved),
    edit: changes => editTrip(scope, id, changes).then(() => setSaved(id)),
    remove: () => deleteTrip(scope, id),
  };
}
