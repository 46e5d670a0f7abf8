import { max, min } from 'd3-array';
import { settleOverlaps } from '@/models/ledger/trips/overlaps';
import { tripRepository } from '@/repositories/ledger/tripRepository';

/** The stored trips that share time with these, directly or through one another. */
async function tripsAround(db, trips, knownCount = 0) {
  const found = await tripRepository.overlapping(db, {
    vehicleId: trips[0].vehicleId,
    startAtMs: min(trips, trip => trip.startAtMs),
    endAtMs: max(trips, trip => trip.endAtMs),
  });
  return found.length === knownCount
    ? found
    : tripsAround(db, [...trips, ...found], found.length);
}

/** The statements that remove and add trips, with no kilometre counted twice afterwards. */
export async function tripWrites(db, { removed = [], added = [] }) {
  const nearby = await Promise.all(
    [...removed, ...added].map(trip => tripsAround(db, [trip])),
  );
  const trips = new Map(nearby.flat().map(trip => [trip.id, trip]));
  removed.forEach(({ id }) => trips.delete(id));
  added.forEach(trip => trips.set(trip.id, trip));
  return [
    ...removed.map(({ id }) => tripRepository.remove(id)),
    ...tripRepository.saveAll(settleOverlaps([...trips.values()])),
  ];
}
