import useAction from '@/hooks/common/useAction';
import { useScope } from '@/hooks/garage';
import {
  addSession,
  confirmPlace,
  deleteSession,
  editSession,
  findRecordedTwin,
  loadSession,
  loadSessionPage,
  loadStationRanking,
} from '@/services/ledger/chargeLogService';
import {
  countPriceable,
  deleteGeofence,
  loadGeofences,
  loadUnplacedSessions,
  locatePhone,
  saveGeofence,
} from '@/services/ledger/geofenceService';
import { defineQuery } from '@/store/records';
import { useLastSaved } from './lastSaved';

const useSessionsQuery = defineQuery('sessions', loadSessionPage, [
  'charge_session',
  'geofence',
  'settings',
  'entitlement',
]);
const useSessionQuery = defineQuery('session', loadSession, ['charge_session']);
const useStationRankingQuery = defineQuery(
  'stationRanking',
  loadStationRanking,
  ['charge_session', 'geofence', 'settings', 'entitlement'],
);
const useGeofencesQuery = defineQuery('geofences', loadGeofences, ['geofence']);
const useUnplacedSessionsQuery = defineQuery(
  'unplacedSessions',
  loadUnplacedSessions,
  ['charge_session'],
);

/** What `loadSessionPage` gives, with its `query`. */
export function useSessions(month) {
  const scope = useScope();
  const query = useSessionsQuery({ scope, month });
  return {
    ...query.currentData,
    query,
    confirmPlace: geofence => confirmPlace(scope, month, geofence),
  };
}

export const useStationRanking = () => useStationRankingQuery(useScope());

/** One session or, without an id, a new one. */
export function useSession(id) {
  const [, setSaved] = useLastSaved('session');
  const scope = useScope();
  return {
    query: useSessionQuery({ scope, id }),
    findTwin: values => findRecordedTwin(scope, values),
    add: values => addSession(scope, values).then(setSaved),
    edit: form => editSession(scope, id, form).then(() => setSaved(id)),
    remove: () => deleteSession(scope, id),
  };
}

export function useGeofences() {
  const scope = useScope();
  return {
    query: useGeofencesQuery(scope),
    countPriceable: geofence => countPriceable(scope, geofence),
    save: (geofence, options) => saveGeofence(scope, geofence, options),
    remove: id => deleteGeofence(scope, id),
  };
}

/** Recent sessions outside every geofence: where a new one is likely to go. */
export const useUnplacedSessions = () =>
  useUnplacedSessionsQuery(useScope()).currentData ?? [];

export const usePhonePosition = () => useAction(locatePhone);
