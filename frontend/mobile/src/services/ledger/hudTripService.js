import { newTrip } from '@/models/ledger/trips/trip';
import { ownerDatabase as db } from '@/repositories/core/database';
import { tripRouteRepository } from '@/repositories/hud/tripRouteRepository';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import { settledTrips, tripWrites } from './tripWriteService';

const tripOf = ({
  id,
  vehicleId,
  startAtMs,
  endAtMs,
  distanceKm,
  start,
  end,
}) =>
  newTrip({
    id: id ?? `hud-${Math.round(startAtMs)}`,
    vehicleId,
    startAtMs: Math.round(startAtMs),
    endAtMs: Math.round(endAtMs),
    distanceKm,
    ...(start && { startLat: start.lat, startLng: start.lng }),
    ...(end && { endLat: end.lat, endLng: end.lng }),
    source: 'hud',
  });

/** The trip that a drive makes together with the car's readings, whether or not it is stored yet. */
export async function previewHudTrip(drive) {
  const trips = await settledTrips(db, { added: [tripOf(drive)] });
  return trips.find(({ id }) => id === drive.id);
}

/**
 * Saves a HUD drive as a trip, with its `route`, and gives its id. Saving it again, grown longer, updates that trip.
 * A save that `isSuperseded` by the time that its turn comes is skipped.
 */
export async function saveHudTrip({ route, ...drive }, isSuperseded) {
  const trip = tripOf(drive);
  const { id, vehicleId } = trip;
  await db.commit(async () => {
    if (isSuperseded?.()) {
      return [];
    }
    const saved = await tripRepository.byId(db, id);
    return [
      ...(saved?.edited
        ? []
        : await tripWrites(db, {
            before: saved ? [saved] : [],
            added: [trip],
          })),
      ...(route ? [tripRouteRepository.save({ ...route, id, vehicleId })] : []),
    ];
  });
  return id;
}

export const keepHudTrip = id =>
  db.commit(() => [tripRouteRepository.markKept(id)]);

/** Forgets a drive that was made in another car. What the odometer showed for that time counts again. */
export const discardHudTrip = id =>
  db.commit(async () => {
    const trip = await tripRepository.byId(db, id);
    return trip ? tripWrites(db, { removed: [trip] }) : [];
  });
