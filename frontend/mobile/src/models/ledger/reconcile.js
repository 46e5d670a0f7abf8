// When readings are gone through again, what they now give (`fresh`) takes the place of what they gave before (`stored`).
// Whatever the owner has edited or deleted stays so, and nothing counts twice.
import { greatest, sort } from 'd3-array';
import { isAboutEqual } from './charging/overlaps';
import { isPooled, withRecorded } from './charging/session';
import { recordedTimes, sharedMs } from './recorded';

// `amount` names what a record recorded. Less than `least` of it is no record.
export const TRIPS = {
  amount: 'recordedKm',
  least: 0.001,
  isOwners: trip => trip.edited || trip.statedKm !== null,
  isSame: (stored, fresh) =>
    Math.abs(stored.recordedKm - fresh.recordedKm) < 0.001,
  renew: (stored, fresh) =>
    stored.edited
      ? stored
      : {
          ...stored,
          ...recordedTimes(stored, fresh.startAtMs, fresh.endAtMs),
          source: fresh.source,
          recordedKwh: fresh.recordedKwh ?? stored.recordedKwh,
        },
  shrink(trip, km) {
    trip.recordedKwh &&= trip.recordedKwh * (1 - km / trip.recordedKm);
    trip.recordedKm -= km;
  },
};

const PLACE_FIELDS = ['lat', 'lng', 'fastCharger', 'placedBy', 'geofenceId'];

const hasKnownPlace = session =>
  session.placedBy === 'owner' ||
  (session.placedBy === null &&
    (session.stationName !== null || session.lat !== null));

function renewedPlace(stored, fresh) {
  const isSamePlace =
    stored.geofenceId !== null && stored.geofenceId === fresh.geofenceId;
  const keepsCost = isSamePlace || stored.costEdited;
  return Object.fromEntries(
    [
      ...PLACE_FIELDS,
      'siteType',
      'stationName',
      ...(keepsCost ? [] : ['pricePerKwh', 'currency', 'costMinor']),
    ].map(field => [field, fresh[field]]),
  );
}

export const SESSIONS = {
  amount: 'recordedKwh',
  least: 0.1,
  isOwners: session =>
    session.edited ||
    session.costEdited ||
    session.statedKwh !== null ||
    session.placedBy === 'owner',
  isSame: (stored, fresh) =>
    (stored.source === 'readings' && fresh.source === 'readings') ||
    (isPooled(stored) === isPooled(fresh) &&
      isAboutEqual(stored.recordedKwh, fresh.recordedKwh)),
  renew: (stored, fresh) =>
    withRecorded(stored, {
      startAtMs: fresh.startAtMs,
      endAtMs: fresh.endAtMs,
      kwh: fresh.recordedKwh,
      source: fresh.source,
      basis: fresh.basis,
      ...(!hasKnownPlace(stored) && renewedPlace(stored, fresh)),
    }),
  shrink(session, kwh) {
    session.recordedKwh -= kwh;
  },
};

const sharesTime = (one, other) =>
  sharedMs(one, other) > 0 ||
  (sharedMs(one, other) === 0 &&
    [one, other].some(record => sharedMs(record, record) === 0));

function takeOut(kept, fresh, { amount, shrink }) {
  let open = kept[amount];
  const overlapped = fresh.filter(record => sharesTime(record, kept));
  for (const record of sort(overlapped, each => -sharedMs(each, kept))) {
    const taken = Math.min(open, record[amount]);
    if (taken > 0) {
      shrink(record, taken);
      open -= taken;
    }
  }
}

/**
 * Gives the stored records that are `kept`, brought up to date, those `removed` and the fresh ones `added`.
 * `storedIds` maps the id of a fresh record to that of the stored one that stands for it.
 */
export function reconcile(stored, fresh, rules) {
  const unmatched = new Set(fresh);
  const result = { kept: [], removed: [], storedIds: new Map() };
  const owners = [];
  for (const record of stored) {
    const twin = greatest(
      fresh.filter(
        other =>
          sharesTime(record, other) &&
          unmatched.has(other) &&
          rules.isSame(record, other),
      ),
      other => sharedMs(record, other),
    );
    if (twin) {
      unmatched.delete(twin);
      result.storedIds.set(twin.id, record.id);
      result.kept.push(rules.renew(record, twin));
    } else {
      (rules.isOwners(record) ? owners : result.removed).push(record);
    }
  }

  const others = [...unmatched];
  owners.forEach(record => takeOut(record, others, rules));
  result.kept.push(...owners);
  const keptIds = new Set(result.kept.map(({ id }) => id));
  const freeId = id => (keptIds.has(id) ? freeId(`${id}-rest`) : id);
  return {
    ...result,
    added: others
      .filter(record => record[rules.amount] >= rules.least)
      .map(record => ({ ...record, id: freeId(record.id) })),
  };
}

/** A fresh session at the tariff that its place had when the session that it replaces was priced. */
export function atEarlierTariff(session, replaced) {
  const earlier = replaced.find(
    other =>
      other.pricePerKwh !== null &&
      other.geofenceId === session.geofenceId &&
      sharesTime(other, session),
  );
  return earlier
    ? {
        ...session,
        pricePerKwh: earlier.pricePerKwh,
        currency: earlier.currency,
      }
    : session;
}
