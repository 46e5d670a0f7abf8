import { geofenceAt } from '@/models/ledger/charging/session';

/** "Home → Work", or as much of that as the owner's places tell. Null if they hold neither end. */
export function describeRoute(trip, geofences) {
  const from = geofenceAt(
    { lat: trip.startLat, lng: trip.startLng },
    geofences,
  );
  const to = geofenceAt({ lat: trip.endLat, lng: trip.endLng }, geofences);
  if (from && to) {
    return from === to
      ? `Round trip from ${from.name}`
      : `${from.name} → ${to.name}`;
  }
  return from ? `From ${from.name}` : to && `To ${to.name}`;
}
