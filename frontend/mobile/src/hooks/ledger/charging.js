import useAction from '@/hooks/common/useAction';
import usePages from '@/hooks/common/usePages';
import { useScope } from '@/hooks/garage';
import {
  addSession,
  deleteSession,
  editSession,
  findRecordedTwin,
  loadSession,
  loadSessionPage,
  loadStationRanking,
} from '@/services/ledger/chargeLogService';
import {
  countUnpricedInside,
  deleteGeofence,
  loadGeofences,
  loadUnplacedSessions,
  locatePhone,
  saveGeofence,
} from '@/services/ledger/geofenceService';
import { definePagedQuery, defineQuery } from '@/store/records';

const useSessionsQuery = definePagedQuery('sessions', loadSessionPage, [
  'charge_session',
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

/** `{query, items, totals, locked}`. */
export const useSessions = month =>
  usePages(useSessionsQuery({ scope: useScope(), month }));

export const useStationRanking = () => useStationRankingQuery(useScope());

/** One session or, without an id, a new one. */
export function useSession(id) {
  const scope = useScope();
  return {
    query: useSessionQuery({ scope, id }),
    findTwin: values => findRecordedTwin(scope, values),
    add: (values, replacedId) => addSession(scope, values, replacedId),
    edit: form => editSession(scope, id, form),
    remove: () => deleteSession(scope, id),
  };
}

export function useGeofences() {
  const scope = useScope();
  return {
    query: useGeofencesQuery(scope),
    countUnpricedInside: geofence => countUnpricedInside(scope, geofence),
    save: (geofence, options) => saveGeofence(scope, geofence, options),
    remove: id => deleteGeofence(scope, id),
  };
}

/** Recent sessions outside every geofence: where a new one is likely to go. */
export const useUnplacedSessions = () =>
  useUnplacedSessionsQuery(useScope()).currentData ?? [];

export const usePhonePosition = () => useAction(locatePhone);
