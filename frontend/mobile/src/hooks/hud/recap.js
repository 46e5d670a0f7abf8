import {
  loadCarFacts,
  loadTripRoute,
  loadUnansweredDrive,
} from '@/services/hud/recapService';
import { discardHudTrip, keepHudTrip } from '@/services/ledger/hudTripService';
import { defineQuery } from '@/store/records';

export const useTripRoute = defineQuery('tripRoute', loadTripRoute, [
  'trip_route',
]);

const useUnansweredQuery = defineQuery('unansweredDrive', loadUnansweredDrive, [
  'trip_route',
]);

const useCarFactsQuery = defineQuery('driveCarFacts', loadCarFacts, [
  'trip',
  'latest_reading',
]);

/** The oldest `drive` that waits for the owner's answer, with the two answers. */
export function useUnansweredDrive() {
  const { data, isFetching } = useUnansweredQuery(null);
  return {
    drive: isFetching ? null : (data ?? null),
    keep: keepHudTrip,
    discard: discardHudTrip,
  };
}

/** Until the car's records are read, the drive's own distance stands and the rest is unknown. */
export function useCarFacts({ id, vehicleId, startAtMs, endAtMs, distanceKm }) {
  const { data } = useCarFactsQuery({
    id,
    vehicleId,
    startAtMs,
    endAtMs,
    distanceKm,
  });
  return data ?? { distanceKm };
}
