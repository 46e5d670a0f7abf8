import { v7 as newId } from 'uuid';
import { withdrawal } from '@/models/ledger/trips/overlaps';
import { newTrip } from '@/models/ledger/trips/trip';
import { databaseFor } from '@/repositories/core/database';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import { allowanceIn } from '@/services/garage/garageService';
import { findRecord, requireRecord } from './ledgerAccess';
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

/** Null for a trip that is gone, or that the plan hides. */
export async function loadTrip({ scope, id }) {
  const { items, locked } = await loadTripPage(scope, null);
  const trip = locked
    ? items.find(listed => listed.id === id)
    : await findRecord(tripRepository, scope, id);
  return trip?.distanceKm > 0 ? trip : null;
}

async function replacementWrites(db, trip, replacements) {
  const { removed, added } = withdrawal(
    trip,
    await tripRepository.overlapping(db, trip),
    newId(),
  );
  return tripWrites(db, { removed, added: [...added, ...replacements] });
}

export const addTrip = (scope, fields) =>
  databaseFor(scope).commit(db =>
    tripWrites(db, {
      added: [
        newTrip({
          ...fields,
          id: newId(),
          vehicleId: scope.vehicleId,
          source: 'manual',
        }),
      ],
    }),
  );

export const editTrip = (scope, id, changes) =>
  databaseFor(scope).commit(async db => {
    const trip = await requireRecord(tripRepository, scope, id);
    // Saving an untouched form must not turn an estimate into the owner's word.
    return Object.keys(changes).length === 0
      ? []
      : replacementWrites(db, trip, [
          newTrip({ ...trip, ...changes, edited: true }),
        ]);
  });

export const deleteTrip = (scope, id) =>
  databaseFor(scope).commit(async db =>
    replacementWrites(db, await requireRecord(tripRepository, scope, id), []),
  );
