import { odometerRulesOut } from '@/models/hud/driveRecap';
import { recordedEnd, recordedStart } from '@/models/ledger/recorded';
import { ownerDatabase as db } from '@/repositories/core/database';
import { vehicleRepository } from '@/repositories/garage/vehicleRepository';
import { tripRouteRepository } from '@/repositories/hud/tripRouteRepository';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import { latestReadingRepository } from '@/repositories/status/latestReadingRepository';
import { snapshotRepository } from '@/repositories/status/snapshotRepository';
import { previewHudTrip } from '@/services/ledger/hudTripService';
import { loadUsualPrices } from '@/services/ledger/priceService';
import { toMinor } from '@/utils/money';

export const loadTripRoute = id => tripRouteRepository.byId(db, id);

/** The oldest drive that the owner has yet to keep or discard, or null. */
export async function loadUnansweredDrive() {
  const route = await tripRouteRepository.firstUnanswered(db);
  const trip = route && (await tripRepository.byId(db, route.id));
  return (
    trip && {
      ...trip,
      startAtMs: recordedStart(trip),
      endAtMs: recordedEnd(trip),
      distanceKm: trip.recordedKm,
      route,
    }
  );
}

/** What the car's records add to a drive: `{carName, isRuledOut, distanceKm, energyKwh, cost}`. */
export async function loadCarFacts(drive) {
  const { vehicleId, startAtMs } = drive;
  const [vehicle, trip, before, latest, { typical }] = await Promise.all([
    vehicleRepository.byId(db, vehicleId),
    previewHudTrip(drive),
    snapshotRepository.odometerAsOf(db, vehicleId, startAtMs),
    latestReadingRepository.forVehicle(db, vehicleId),
    loadUsualPrices({ vehicleId, isDemo: false }),
  ]);
  const energyKwh = trip.energyKwh || null;
  return {
    carName: vehicle?.displayName,
    isRuledOut: odometerRulesOut(drive, before, latest),
    distanceKm: trip.distanceKm || drive.distanceKm,
    energyKwh,
    cost: energyKwh &&
      typical && {
        minor: toMinor(energyKwh * typical.pricePerKwh, typical.currency),
        currency: typical.currency,
      },
  };
}
