import { newTrip } from '@/models/trips/trip';
import { ownerDatabase as db } from '@/repositories/database';
import { tripRepository } from '@/repositories/tripRepository';
import { planTripChange } from './tripWriteService';

/** Saves a HUD drive as a trip and gives its id. Saving it again, grown longer, updates that trip. */
export const saveHudDrive = ({
  vehicleId,
  startAtMs,
  endAtMs,
  distanceKm,
  start,
  end,
}) =>
  db.exclusive(async () => {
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
    const saved = await tripRepository.byId(db, trip.id);
    if (!saved?.edited) {
      await db.write(await planTripChange(db, { added: [trip] }));
    }
    return trip.id;
  });

/** Forgets a drive that was made in another car. What the odometer showed for that time counts again. */
export const discardHudDrive = id =>
  db.exclusive(async () => {
    const trip = await tripRepository.byId(db, id);
    if (trip) {
      await db.write(await planTripChange(db, { removed: [trip] }));
    }
  });
