import { newTrip } from '@/models/ledger/trips/trip';
import { ownerDatabase as db } from '@/repositories/core/database';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import { tripWrites } from './tripWriteService';

/** Saves a HUD drive as a trip and gives its id. Saving it again, grown longer, updates that trip. */
export async function saveHudTrip({
  vehicleId,
  startAtMs,
  endAtMs,
  distanceKm,
  start,
  end,
}) {
  const trip = newTrip({
    id: `hud-${Math.round(startAtMs)}`,
    vehicleId,
    startAtMs: Math.round(startAtMs),
    endAtMs: Math.round(endAtMs),
    distanceKm,
    ...(start && { startLat: start.lat, startLng: start.lng }),
    ...(end && { endLat: end.lat, endLng: end.lng }),
    source: 'hud',
  });
  await db.commit(async () => {
    const saved = await tripRepository.byId(db, trip.id);
    return saved?.edited ? [] : tripWrites(db, { added: [trip] });
  });
  return trip.id;
}

/** Forgets a drive that was made in another car. What the odometer showed for that time counts again. */
export const discardHudTrip = id =>
  db.commit(async () => {
    const trip = await tripRepository.byId(db, id);
    return trip ? tripWrites(db, { removed: [trip] }) : [];
  });
