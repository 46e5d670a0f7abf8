import { PLUGGED_IN } from '@/models/status/reading';
import { HOUR_MS } from '@/utils/time';
import {
  countChanged,
  countFromRange,
  includesEarlierCount,
  isAnotherPlugIn,
  moved,
  stayedPut,
} from './plugIn';
import { newSession } from './session';

const SMALLEST_SESSION_KWH = 0.1;
// No current has flowed yet, so the counter may still be that of the plug-in before.
const BEFORE_CURRENT = ['NoPower', 'Starting'];

const observationOf = (reading, cursor) => ({
  atMs: reading.takenAtMs,
  countedKwh: reading.energyAddedKwh,
  pluggedIn: PLUGGED_IN.includes(reading.chargingState),
  charging: reading.chargingState === 'Charging',
  hasCharged: ['Charging', 'Complete'].includes(reading.chargingState),
  // Whether the plug-in that `countedKwh` belongs to is known to be over.
  ended: reading.chargingState === 'Disconnected',
  chargerKw: reading.chargerKw,
  odometerKm: reading.odometerKm,
  rangeKm: reading.rangeKm,
  lat: reading.lat,
  lng: reading.lng,
  sessionId: cursor?.sessionId ?? null,
});

const isCleared = seen => seen.countedKwh < SMALLEST_SESSION_KWH;
const hasLeft = (cursor, seen) => seen.ended || moved(cursor, seen);

const msToAdd = (kwh, { charging, chargerKw }) =>
  charging && chargerKw > 0 ? Math.round((kwh / chargerKw) * HOUR_MS) : null;

/** The observations that were made where the car charged. */
function madeAtCharger(cursor, seen, { shownSocPct, chargeLimitPct }) {
  if (stayedPut(cursor, seen)) {
    return [seen, cursor];
  }
  const stillFull = chargeLimitPct !== null && shownSocPct === chargeLimitPct;
  const wasWaiting = cursor.pluggedIn && cursor.ended;
  return seen.pluggedIn
    ? [seen]
    : [wasWaiting && cursor, stillFull && seen].filter(Boolean);
}

function openSession(cursor, seen, reading, identity) {
  const place = madeAtCharger(cursor ?? seen, seen, reading).find(
    ({ lat }) => lat !== null,
  );
  const sinceMs =
    seen.atMs - (msToAdd(seen.countedKwh, seen) ?? (cursor ? Infinity : 0));
  return newSession({
    ...identity,
    startAtMs: Math.max(sinceMs, cursor?.atMs ?? 0),
    endAtMs: seen.atMs,
    kwh: seen.countedKwh,
    ...(place && { lat: place.lat, lng: place.lng }),
    fastCharger: seen.pluggedIn ? reading.fastCharger : null,
    source: seen.charging ? 'readings' : 'gap',
  });
}

function extendSession(session, cursor, seen, reading) {
  const addedKwh = seen.countedKwh - session.kwh;
  const place =
    seen.pluggedIn && !moved(cursor, seen) && session.lat === null
      ? reading
      : session;
  return {
    ...session,
    kwh: seen.countedKwh,
    endAtMs: seen.charging
      ? seen.atMs
      : Math.min(
          seen.atMs,
          cursor.atMs + (msToAdd(addedKwh, cursor) ?? Infinity),
        ),
    lat: place.lat,
    lng: place.lng,
  };
}

const nothingAdded = cursor => ({ cursor, session: null, addedKwh: 0 });

const pluggedInAnew = (cursor, seen, reading, identity) => ({
  cursor: { ...seen, sessionId: identity.id },
  session: openSession(cursor, seen, reading, identity),
  addedKwh: seen.countedKwh,
});

/** A count that is not of the present plug-in is of a charge at an unknown time and place before the app's. */
const startCounting = (seen, reading, identity) =>
  seen.pluggedIn &&
  !isCleared(seen) &&
  !BEFORE_CURRENT.includes(reading.chargingState)
    ? pluggedInAnew(null, seen, reading, identity)
    : nothingAdded({ ...seen, ended: true });

/** A counter at 0 ends the plug-in. If nothing else does, the count `mayReturn`. */
const clearCount = (cursor, seen) =>
  nothingAdded({
    ...seen,
    countedKwh: cursor.countedKwh,
    ended: true,
    mayReturn: (cursor.mayReturn || !cursor.ended) && !hasLeft(cursor, seen),
  });

function advanceCount(cursor, seen, reading, context) {
  const { lastSession, kwhPerRangeKm, identity } = context;
  const returned =
    cursor.mayReturn &&
    stayedPut(cursor, seen) &&
    includesEarlierCount(cursor, seen, kwhPerRangeKm);
  const ended = cursor.ended && !returned;
  if (isAnotherPlugIn({ ...cursor, ended }, seen, kwhPerRangeKm)) {
    return pluggedInAnew(cursor, seen, reading, identity);
  }
  if (ended || !countChanged(cursor, seen)) {
    return nothingAdded({ ...seen, ended: ended || hasLeft(cursor, seen) });
  }
  const grows =
    lastSession && !lastSession.edited && seen.countedKwh > lastSession.kwh;
  return {
    cursor: seen,
    session: grows ? extendSession(lastSession, cursor, seen, reading) : null,
    addedKwh: Math.max(0, seen.countedKwh - cursor.countedKwh),
  };
}

/**
 * Turns the charge counter's advance since `cursor` into a session, or adds it to `lastSession`, the stored one that
 * `cursor.sessionId` names. Gives `{cursor, session, addedKwh}`; the session is null when there is none to save.
 */
export function followCounter(cursor, reading, context) {
  if (reading.energyAddedKwh === null) {
    return nothingAdded(cursor);
  }
  const seen = observationOf(reading, cursor);
  if (!cursor) {
    return startCounting(seen, reading, context.identity);
  }
  const countedKwh = isCleared(seen)
    ? countFromRange(cursor, seen, context.kwhPerRangeKm)
    : seen.countedKwh;
  return countedKwh === null
    ? clearCount(cursor, seen)
    : advanceCount(cursor, { ...seen, countedKwh }, reading, context);
}
