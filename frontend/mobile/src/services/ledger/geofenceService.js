import { v4 as newId } from 'uuid';
import { currentPosition } from '@/device/location';
import { requestPermission } from '@/device/permissions';
import { assignTo, geofenceAt } from '@/models/ledger/charging/session';
import { databaseFor } from '@/repositories/core/database';
import { chargeSessionRepository as sessions } from '@/repositories/ledger/chargeSessionRepository';
import { geofenceRepository } from '@/repositories/ledger/geofenceRepository';
import { UserFacingError } from '@/utils/errors';

const MOST_POINTS_ON_MAP = 50;

export const loadGeofences = scope =>
  geofenceRepository.all(databaseFor(scope));

/** Where cars lately charged outside every geofence. */
export const loadUnplacedSessions = scope =>
  sessions.unplaced(databaseFor(scope), MOST_POINTS_ON_MAP);

async function unplacedInside(db, geofence) {
  const others = (await geofenceRepository.all(db)).filter(
    ({ id }) => id !== geofence.id,
  );
  const geofences = [geofence, ...others];
  return (await sessions.unplaced(db)).filter(
    session => geofenceAt(session, geofences) === geofence,
  );
}

/** How many unpriced sessions a geofence would hold, were it saved. */
export async function countUnpricedInside(scope, geofence) {
  const inside = await unplacedInside(databaseFor(scope), geofence);
  return inside.filter(session => session.costMinor === null).length;
}

/**
 * Saves a geofence, and takes in the sessions of unknown place inside it; the unpriced ones only with `priceSessions`.
 * A session that has a cost keeps it.
 */
export const saveGeofence = (scope, fields, { priceSessions = false } = {}) =>
  databaseFor(scope).commit(async db => {
    const geofence = { ...fields, id: fields.id ?? newId() };
    const taken = (await unplacedInside(db, geofence)).filter(
      session => priceSessions || session.costMinor !== null,
    );
    return [
      geofenceRepository.save(geofence),
      sessions.relabelFor(geofence),
      ...sessions.saveAll(taken.map(session => assignTo(session, geofence))),
    ];
  });

/** Its sessions keep their name, site type and cost. */
export const deleteGeofence = (scope, id) =>
  databaseFor(scope).commit(() => [
    geofenceRepository.remove(id),
    sessions.detachFrom(id),
  ]);

export async function locatePhone() {
  if ((await requestPermission('location')) !== 'granted') {
    throw new UserFacingError(
      'This needs your precise location. Allow it in the phone’s settings, or type the coordinates.',
    );
  }
  return currentPosition();
}
