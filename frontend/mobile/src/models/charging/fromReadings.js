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

const sightingOf = (reading, mark) => ({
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
  sessionId: mark?.sessionId ?? null,
});

const isCleared = seen => seen.countedKwh < SMALLEST_SESSION_KWH;
const hasLeft = (mark, seen) => seen.ended || moved(mark, seen);

const msToAdd = (kwh, { charging, chargerKw }) =>
  charging && chargerKw > 0 ? Math.round((kwh / chargerKw) * HOUR_MS) : null;

/** The sightings that were made where the car charged. */
function madeAtCharger(mark, seen, { shownSocPct, chargeLimitPct }) {
  if (stayedPut(mark, seen)) {
    return [seen, mark];
  }
  const stillFull = chargeLimitPct !== null && shownSocPct === chargeLimitPct;
  const wasWaiting = mark.pluggedIn && mark.ended;
  return seen.pluggedIn
    ? [seen]
    : [wasWaiting && mark, stillFull && seen].filter(Boolean);
}

function openSession(mark, seen, reading, identity) {
  const place = madeAtCharger(mark ?? seen, seen, reading).find(
    ({ lat }) => lat !== null,
  );
  const sinceMs =
    seen.atMs - (msToAdd(seen.countedKwh, seen) ?? (mark ? Infinity : 0));
  return newSession({
    ...identity,
    startAtMs: Math.max(sinceMs, mark?.atMs ?? 0),
    endAtMs: seen.atMs,
    kwh: seen.countedKwh,
    ...(place && { lat: place.lat, lng: place.lng }),
    fastCharger: seen.pluggedIn ? reading.fastCharger : null,
    source: seen.charging ? 'readings' : 'gap',
  });
}

function extendSession(session, mark, seen, reading) {
  const addedKwh = seen.countedKwh - session.kwh;
  const place =
    seen.pluggedIn && !moved(mark, seen) && session.lat === null
      ? reading
      : session;
  return {
    ...session,
    kwh: seen.countedKwh,
    endAtMs: seen.charging
      ? seen.atMs
      : Math.min(seen.atMs, mark.atMs + (msToAdd(addedKwh, mark) ?? Infinity)),
    lat: place.lat,
    lng: place.lng,
  };
}

const nothingAdded = mark => ({ mark, session: null, addedKwh: 0 });

const pluggedInAnew = (mark, seen, reading, identity) => ({
  mark: { ...seen, sessionId: identity.id },
  session: openSession(mark, seen, reading, identity),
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
const clearCount = (mark, seen) =>
  nothingAdded({
    ...seen,
    countedKwh: mark.countedKwh,
    ended: true,
    mayReturn: (mark.mayReturn || !mark.ended) && !hasLeft(mark, seen),
  });

function advanceCount(mark, seen, reading, context) {
  const { lastSession, kwhPerRangeKm, identity } = context;
  const returned =
    mark.mayReturn &&
    stayedPut(mark, seen) &&
    includesEarlierCount(mark, seen, kwhPerRangeKm);
  const ended = mark.ended && !returned;
  if (isAnotherPlugIn({ ...mark, ended }, seen, kwhPerRangeKm)) {
    return pluggedInAnew(mark, seen, reading, identity);
  }
  if (ended || !countChanged(mark, seen)) {
    return nothingAdded({ ...seen, ended: ended || hasLeft(mark, seen) });
  }
  const grows =
    lastSession && !lastSession.edited && seen.countedKwh > lastSession.kwh;
  return {
    mark: seen,
    session: grows ? extendSession(lastSession, mark, seen, reading) : null,
    addedKwh: Math.max(0, seen.countedKwh - mark.countedKwh),
  };
}

/**
 * Turns the charge counter's advance since `mark` into a session, or adds it to `lastSession`, the stored one that
 * `mark.sessionId` names. Gives `{mark, session, addedKwh}`; the session is null when there is none to save.
 */
export function followCounter(mark, reading, context) {
  if (reading.energyAddedKwh === null) {
    return nothingAdded(mark);
  }
  const seen = sightingOf(reading, mark);
  if (!mark) {
    return startCounting(seen, reading, context.identity);
  }
  const countedKwh = isCleared(seen)
    ? countFromRange(mark, seen, context.kwhPerRangeKm)
    : seen.countedKwh;
  return countedKwh === null
    ? clearCount(mark, seen)
    : advanceCount(mark, { ...seen, countedKwh }, reading, context);
}
