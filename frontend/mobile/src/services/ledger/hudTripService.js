import { newTrip } from '@/models/ledger/trips/trip';
import { ownerDatabase as db } from '@/repositories/core/database';
import { tripRouteRepository } from '@/repositories/hud/tripRouteRepository';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import { tripWrites } from './tripWriteService';

/** Saves a HUD drive as a trip, with its `route`, and gives its id. Saving it again, grown longer, updates that trip. */
export async function saveHudTrip({
  vehicleId,
  startAtMs,
  endAtMs,
  distanceKm,
  start,
  end,
  route,
  id = `hud-${Math.round(startAtMs)}`,
}) {
  const trip = newTrip({
    id,
    vehicleId,
    startAtMs: Math.round(startAtMs),
    endAtMs: Math.round(endAtMs),
    distanceKm,
    ...(start && { startLat: start.lat, startLng: start.lng }),
    ...(end && { endLat: end.lat, endLng: end.lng }),
    source: 'hud',
  });
  await db.commit(async () => {
    const saved = await tripRepository.byId(db, id);
    return [
      ...(saved?.edited ? [] : await tripWrites(db, { added: [trip] })),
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
