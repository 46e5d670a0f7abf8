// Version 1 kept no trace of what the owner deleted, nor of what an edit replaced. So all that it stored stays, and
// whatever it must have recorded, but no longer holds, counts as deleted.
import { reconcile, SESSIONS, TRIPS } from './reconcile';
import { sharedMs } from './recorded';

const withOwnersWord = session => ({
  ...session,
  recordedKwh: session.kwh,
  ...(session.edited && {
    statedKwh: session.kwh,
    recordedStartMs: session.startAtMs,
    recordedEndMs: session.endAtMs,
  }),
  ...(session.stationName !== null &&
    (session.lat === null || session.geofenceId === null) && {
      placedBy: 'owner',
    }),
});

const withOwnersTimes = trip =>
  trip.edited
    ? { ...trip, recordedStartMs: trip.startAtMs, recordedEndMs: trip.endAtMs }
    : trip;

/** As `reconcile`, for both kinds. `typed` are the owner's own sessions, and `doneUpToMs` is version 1's last reading. */
export function reconcileVersion1({ stored, fresh }, { typed, doneUpToMs }) {
  const trips = reconcile(stored.trips.map(withOwnersTimes), fresh.trips, {
    ...TRIPS,
    isOwners: () => true,
    isSame: () => false,
  });
  const sessions = reconcile(
    stored.sessions.map(withOwnersWord),
    fresh.sessions,
    {
      ...SESSIONS,
      isOwners: () => true,
    },
  );
  // It also left out a counted charge that looked like a typed one.
  const wasDeleted = session =>
    session.endAtMs <= doneUpToMs &&
    session.basis !== 'balance' &&
    !typed.some(other => sharedMs(other, session) >= 0);

  trips.added
    .filter(trip => trip.startAtMs < doneUpToMs)
    .forEach(trip => (trip.statedKm = 0));
  sessions.added.filter(wasDeleted).forEach(session => (session.statedKwh = 0));
  return { trips, sessions };
}
