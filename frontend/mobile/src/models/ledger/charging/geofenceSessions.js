import { geofenceAt, isPlaceInDoubt, isSameName } from './session';

// A car that was seen charging this often, and never at a new home, probably does not charge there.
const TELLING_SESSIONS = 2;

/**
 * What saving a geofence means for `sessions`. It takes in those with no place yet that lie inside it, bear its name or
 * may have been at home, `priced` or `unpriced`. Others are `atOldTariff`, if the save changes that.
 */
export function sessionsAffected(geofence, storedGeofences, sessions) {
  const before = storedGeofences.find(({ id }) => id === geofence.id);
  const geofences = [
    geofence,
    ...storedGeofences.filter(other => other !== before),
  ];
  // An owner who said "elsewhere" meant the places that there were.
  const liesInside = session =>
    !(before && session.placedBy === 'owner') &&
    geofenceAt(session, geofences) === geofence;
  const located = sessions.filter(({ lat }) => lat !== null);
  const takesGuesses =
    geofence.type === 'home' &&
    (located.length < TELLING_SESSIONS || located.some(liesInside));
  const taken = sessions
    .filter(
      session =>
        session.geofenceId === null &&
        (liesInside(session) ||
          isSameName(session.stationName, geofence.name) ||
          (isPlaceInDoubt(session) && takesGuesses)),
    )
    .map(session =>
      isPlaceInDoubt(session) ? { ...session, placedBy: 'guess' } : session,
    );
  const hasOldTariff = ({ pricePerKwh, currency }) =>
    pricePerKwh === before.pricePerKwh && currency === before.currency;
  return {
    priced: taken.filter(session => session.costMinor !== null),
    unpriced: taken.filter(session => session.costMinor === null),
    atOldTariff:
      before && !hasOldTariff(geofence)
        ? sessions.filter(
            session =>
              session.geofenceId === geofence.id &&
              !session.costEdited &&
              hasOldTariff(session),
          )
        : [],
  };
}
