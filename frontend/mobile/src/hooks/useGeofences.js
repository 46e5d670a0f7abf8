import {
  countUnpricedInside,
  deleteGeofence,
  locatePhone,
  saveGeofence,
} from '@/services/geofenceService';
import {
  useGeofencesQuery,
  useUnplacedSessionsQuery,
} from '@/store/queries/ledgerQueries';
import useAction from './useAction';
import useGarage from './useGarage';

export function useGeofences() {
  const { scope } = useGarage();
  return {
    query: useGeofencesQuery(scope),
    countUnpricedInside: geofence => countUnpricedInside(scope, geofence),
    save: (geofence, options) => saveGeofence(scope, geofence, options),
    remove: id => deleteGeofence(scope, id),
  };
}

/** Recent sessions outside every geofence: where a new one is likely to go. */
export const useUnplacedSessions = () =>
  useUnplacedSessionsQuery(useGarage().scope).currentData ?? [];

export const usePhonePosition = () => useAction(locatePhone);
