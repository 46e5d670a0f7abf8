import { v7 as newId } from 'uuid';
import { isFromCar } from '@/models/ledger/recorded';
import { deletedWithDrive } from '@/models/ledger/trips/overlaps';
import { deletedTrip, newTrip, reviseTrip } from '@/models/ledger/trips/trip';
import { databaseFor } from '@/repositories/core/database';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import { allowanceIn } from '@/services/garage/garageService';
import { findRecord, requireRecord } from './ledgerAccess';
import { recordsAround } from './settleService';
import { tripWrites } from './tripWriteService';

/** `{items, nextCursor, locked}`. `locked` says that the plan hides older trips. */
export async function loadTripPage(scope, cursor) {
  const { tripCount } = await allowanceIn(scope);
  const page = options =>
    tripRepository.page(databaseFor(scope), scope.vehicleId, options);
  if (tripCount === null) {
    return page({ cursor });
  }
  const { items, nextCursor } = await page({ limit: tripCount });
  return { items, nextCursor: null, locked: nextCursor !== null };
}

// A slip of the date must not put a trip out of its owner's reach.
let lastSavedId = null;

/** Null for a trip that is gone, or that the plan hides. */
export async function loadTrip({ scope, id }) {
  const trip = await findRecord(tripRepository, scope, id);
  if (!(trip?.distanceKm > 0)) {
    return null;
  }
  const { items, locked } = await loadTripPage(scope, null);
  const isOpen =
    !locked || id === lastSavedId || items.some(listed => listed.id === id);
  return isOpen ? trip : null;
}

/** Gives the new trip's id. */
export async function addTrip(scope, fields) {
  const { vehicleId } = scope;
  const trip = newTrip({ ...fields, id: newId(), vehicleId, source: 'manual' });
  lastSavedId = trip.id;
  await databaseFor(scope).commit(db => tripWrites(db, { added: [trip] }));
  return trip.id;
}

export const editTrip = (scope, id, changes) =>
  databaseFor(scope).commit(async db => {
    const trip = await requireRecord(tripRepository, scope, id);
    lastSavedId = id;
    // Saving an untouched form must not turn an estimate into the owner's word.
    return Object.keys(changes).length === 0
      ? []
      : tripWrites(db, { before: [trip], added: [reviseTrip(trip, changes)] });
  });

export const deleteTrip = (scope, id) =>
  databaseFor(scope).commit(async db => {
    const trip = await requireRecord(tripRepository, scope, id);
    if (isFromCar(trip)) {
      return tripWrites(db, { added: [deletedTrip(trip)] });
    }
    const around = await recordsAround(db, tripRepository, [trip]);
    return tripWrites(db, {
      removed: [trip],
      added: deletedWithDrive(id, around),
    });
  });
