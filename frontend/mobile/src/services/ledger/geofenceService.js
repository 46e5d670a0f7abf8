import { v4 as newId } from 'uuid';
import { currentPosition } from '@/device/location';
import { requestPermission } from '@/device/permissions';
import { sessionsAffected } from '@/models/ledger/charging/geofenceSessions';
import { assignTo } from '@/models/ledger/charging/session';
import { databaseFor } from '@/repositories/core/database';
import { chargeSessionRepository as sessions } from '@/repositories/ledger/chargeSessionRepository';
import { geofenceRepository } from '@/repositories/ledger/geofenceRepository';
import { UserFacingError } from '@/utils/errors';
import { sessionWrites } from './sessionWriteService';

const MOST_POINTS_ON_MAP = 50;

export const loadGeofences = scope =>
  geofenceRepository.all(databaseFor(scope));

/** Where cars lately charged outside every geofence. */
export const loadUnplacedSessions = scope =>
  sessions.unplaced(databaseFor(scope), MOST_POINTS_ON_MAP);

async function affectedBy(db, geofence) {
  const [stored, geofences] = await Promise.all([
    sessions.inOrOutside(db, geofence.id),
    geofenceRepository.all(db),
  ]);
  return sessionsAffected(geofence, geofences, stored);
}

const withId = fields => ({ ...fields, id: fields.id ?? newId() });

/** How many sessions a geofence could price, were it saved: `unpriced` ones, and those still `atOldTariff`. */
export async function countPriceable(scope, fields) {
  const affected = await affectedBy(databaseFor(scope), withId(fields));
  const listed = some => some.filter(({ kwh }) => kwh > 0).length;
  return {
    unpriced: listed(affected.unpriced),
    atOldTariff: listed(affected.atOldTariff),
  };
}

/**
 * Saves a geofence, and takes in the sessions that belong to it; the unpriced ones only with `priceSessions`. A session
 * that has a cost keeps it, unless it follows the geofence's old tariff and the owner wants to `reprice`.
 */
export const saveGeofence = (scope, fields, { priceSessions, reprice } = {}) =>
  databaseFor(scope).commit(async db => {
    const geofence = withId(fields);
    const { priced, unpriced, atOldTariff } = await affectedBy(db, geofence);
    const taken = [
      ...priced,
      ...(priceSessions ? unpriced : []),
      ...(reprice
        ? atOldTariff.map(session => ({ ...session, costMinor: null }))
        : []),
    ];
    return [
      geofenceRepository.save(geofence),
      ...(await sessionWrites(db, {
        added: taken.map(session => assignTo(session, geofence)),
      })),
      sessions.relabelFor(geofence),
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
