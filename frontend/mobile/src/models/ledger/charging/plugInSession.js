// The one session that each plug-in gets in the book; see ../fold.js.
import {
  derivedId,
  recordedEnd,
  recordedStart,
} from '@/models/ledger/recorded';
import { HOUR_MS } from '@/utils/time';
import { placeOf } from './placing';
import { newSession, placedAt, withRecorded } from './session';

const msToAdd = (kwh, { charging, chargerKw }) =>
  charging && chargerKw > 0 ? Math.round((kwh / chargerKw) * HOUR_MS) : null;

function basisOf({ ended, isUncounted, isMetered }, seen) {
  if (seen.charging && !ended) {
    return 'partial';
  }
  if (isMetered) {
    return 'power';
  }
  return isUncounted ? 'balance' : 'counter';
}

/** Adds a session that ends with the observation that showed it, and gives its id. */
export function addSession({ vehicleId, sessions }, kind, seen, fields) {
  const id = derivedId(vehicleId, kind, seen.atMs);
  sessions.set(
    id,
    newSession({ ...fields, endAtMs: seen.atMs, id, vehicleId }),
  );
  return id;
}

export function openSession(book, last, seen, kwh, place) {
  const { plugIn } = book;
  plugIn.isMetered ||= seen.isMetered;
  const sinceMs = seen.atMs - (msToAdd(kwh, seen) ?? (last ? Infinity : 0));
  plugIn.creditedKwh += kwh;
  plugIn.sessionId = addSession(book, 'charge', seen, {
    ...place,
    startAtMs: Math.max(sinceMs, last?.atMs ?? 0),
    kwh,
    source: seen.charging ? 'readings' : 'gap',
    basis: basisOf(plugIn, seen),
  });
}

/** Adds to the session of the plug-in that the car was last seen on, if only the news that it is over. */
export function extendSession(book, last, seen, kwh) {
  const { plugIn, sessions, geofences } = book;
  plugIn.isMetered ||= seen.isMetered;
  const atCharger = plugIn.ended ? last : seen;
  if (!sessions.has(plugIn.sessionId)) {
    if (kwh === 0) {
      return;
    }
    plugIn.sessionId = addSession(book, 'plug-in', last, {
      ...placeOf(atCharger, geofences),
      startAtMs: last.atMs,
      kwh: 0,
      source: last.charging || seen.charging ? 'readings' : 'gap',
    });
  }
  const session = sessions.get(plugIn.sessionId);
  const basis = basisOf(plugIn, seen);
  const doneAtMs =
    kwh > 0
      ? last.atMs + (msToAdd(kwh, last) ?? Infinity)
      : recordedEnd(session);
  plugIn.creditedKwh += kwh;
  sessions.set(
    session.id,
    withRecorded(session, {
      startAtMs: recordedStart(session),
      endAtMs: basis === 'partial' ? seen.atMs : Math.min(seen.atMs, doneAtMs),
      kwh: session.recordedKwh + kwh,
      basis,
      ...(session.lat === null &&
        atCharger.lat !== null &&
        placedAt(session, atCharger)),
    }),
  );
}
