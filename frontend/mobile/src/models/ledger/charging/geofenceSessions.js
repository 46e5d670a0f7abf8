import { geofenceAt, isPlaceInDoubt, isSameName } from './session';

// A car that was seen charging this often, and never at a new home, probably did not charge there unseen. It takes
// less where the readings did not point to a home either.
const TELLING_SESSIONS = { againstGuess: 2, otherwise: 1 };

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
  const wasSeenThere = located.some(liesInside);
  const mayHaveBeenThere = session =>
    geofence.type === 'home' &&
    isPlaceInDoubt(session) &&
    (wasSeenThere ||
      located.length <
        TELLING_SESSIONS[
          session.placedBy === 'guess' ? 'againstGuess' : 'otherwise'
        ]);
  const taken = sessions
    .filter(
      session =>
        session.geofenceId === null &&
        (liesInside(session) ||
          isSameName(session.stationName, geofence.name) ||
          mayHaveBeenThere(session)),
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
