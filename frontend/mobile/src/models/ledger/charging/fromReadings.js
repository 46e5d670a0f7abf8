// Turns readings into sessions. The counter speaks for the plug-in that it belongs to, and the balance for the rest.
// These functions change the `book` that they are given; see ../fold.js.
import {
  derivedId,
  recordedEnd,
  recordedStart,
} from '@/models/ledger/recorded';
import { HOUR_MS } from '@/utils/time';
import { closeStretch, stretchTo, unexplainedKm } from './balance';
import { spentDrivingKm } from './consumption';
import { moved, observe, stayedPut } from './observation';
import { placeCharges, placeOf } from './placing';
import { counterRestarted, countRose, newPlugIn } from './plugIn';
import { newSession, placedAt, withRecorded } from './session';
import { noteDriving } from './whereabouts';

// No current has flowed yet, so the counter may still be that of the plug-in before.
const BEFORE_CURRENT = ['NoPower', 'Starting'];
// The range of a charging car wavers by less.
const LEAST_UNCOUNTED_KWH = 0.5;

const msToAdd = (kwh, { charging, chargerKw }) =>
  charging && chargerKw > 0 ? Math.round((kwh / chargerKw) * HOUR_MS) : null;

function addSession(book, kind, seen, fields) {
  const { vehicleId } = book;
  const id = derivedId(vehicleId, kind, seen.atMs);
  book.sessions.set(id, newSession({ ...fields, id, vehicleId }));
  return id;
}

const basisOf = (plugIn, seen, fromBalance) => {
  if (seen.charging && !plugIn.ended) {
    return 'partial';
  }
  return fromBalance ? 'balance' : 'counter';
};

function openSession(book, last, seen, kwh, details) {
  const sinceMs = seen.atMs - (msToAdd(kwh, seen) ?? (last ? Infinity : 0));
  book.plugIn.creditedKwh += kwh;
  book.plugIn.sessionId = addSession(book, 'charge', seen, {
    startAtMs: Math.max(sinceMs, last?.atMs ?? 0),
    endAtMs: seen.atMs,
    kwh,
    source: seen.charging ? 'readings' : 'gap',
    ...details,
  });
}

/** Adds to the session of the plug-in that the car was last seen on, which may be nothing but the news that it is over. */
function extendSession(book, last, seen, kwh, fromBalance) {
  const { plugIn, sessions } = book;
  const session = sessions.get(plugIn.sessionId);
  const basis = basisOf(plugIn, seen, fromBalance);
  const atCharger = plugIn.ended ? last : seen;
  if (!session) {
    if (kwh > 0) {
      openSession(book, last, seen, kwh, {
        basis,
        ...placeOf(atCharger, book.geofences),
      });
    }
    return;
  }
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

/** A count that is not of the present plug-in is of a charge at an unknown time and place before the app's. */
function startCounting(book, seen) {
  const isPresent = seen.pluggedIn && !BEFORE_CURRENT.includes(seen.state);
  book.plugIn = newPlugIn({
    countedKwh: seen.countKwh ?? 0,
    ended: !isPresent,
  });
  if (isPresent && seen.countKwh !== null) {
    openSession(book, null, seen, seen.countKwh, {
      basis: basisOf(book.plugIn, seen, false),
      ...placeOf(seen, book.geofences),
    });
  }
  closeStretch(book.balance, seen);
  return 0;
}

/**
 * Shares what the battery gained between the plug-in that was known (`earlierKwh`) and one that has begun since
 * (`latestKwh`). Each gets its count. One that was seen charging and has no count gets what the balance shows.
 */
function shareGain(book, last, seen, gainedKwh) {
  const { plugIn, kwhPerKm } = book;
  const wasRunning = last.charging && !plugIn.ended;
  const dueKwh = wasRunning ? last.roomKm * kwhPerKm : 0;
  const restarted = counterRestarted(plugIn, last, seen, gainedKwh, dueKwh);
  const left = plugIn.ended || moved(last, seen);
  const shares = {
    isNew: restarted || (left && seen.charging),
    counted: restarted,
    earlierKwh: 0,
    latestKwh: restarted ? seen.countKwh : 0,
    fromBalance: false,
  };
  const uncountedKwh = gainedKwh - shares.latestKwh;
  if (!restarted && !plugIn.ended && countRose(plugIn, seen)) {
    shares.counted = true;
    shares.earlierKwh = Math.max(0, seen.countKwh - plugIn.creditedKwh);
  } else if (uncountedKwh > LEAST_UNCOUNTED_KWH && wasRunning) {
    const mayBeOthers = (left || restarted) && last.roomKm !== null;
    shares.fromBalance = true;
    shares.earlierKwh = Math.min(uncountedKwh, mayBeOthers ? dueKwh : Infinity);
  } else if (
    uncountedKwh > LEAST_UNCOUNTED_KWH &&
    !restarted &&
    seen.charging &&
    stayedPut(last, seen)
  ) {
    shares[shares.isNew ? 'latestKwh' : 'earlierKwh'] = uncountedKwh;
  }
  return shares;
}

function advance(book, last, seen) {
  const { plugIn, balance, kwhPerKm } = book;
  const stretch = stretchTo(balance, seen);
  const gainedKwh = stretch && unexplainedKm(balance, stretch) * kwhPerKm;
  const { isNew, counted, earlierKwh, latestKwh, fromBalance } = shareGain(
    book,
    last,
    seen,
    gainedKwh,
  );

  const wasRunning = last.charging && !plugIn.ended;
  plugIn.ended ||= isNew || seen.state === 'Disconnected' || moved(last, seen);
  if (earlierKwh > 0 || (wasRunning && (stretch || seen.countKwh !== null))) {
    const isAhead =
      plugIn.creditedKwh > plugIn.countedKwh + LEAST_UNCOUNTED_KWH;
    extendSession(
      book,
      last,
      seen,
      earlierKwh,
      fromBalance || (isAhead && earlierKwh === 0),
    );
  }
  if (isNew) {
    book.plugIn = newPlugIn();
  }
  book.plugIn.countedKwh = seen.countKwh ?? book.plugIn.countedKwh;

  const creditedKwh = earlierKwh + latestKwh;
  balance.creditedKm += creditedKwh / kwhPerKm;
  // Without a count, a minute's charging is too little to tell. It adds up until it is enough.
  if (wasRunning && seen.charging && !isNew && !counted && creditedKwh === 0) {
    return 0;
  }
  const drivenKm = stretch
    ? spentDrivingKm(balance.consumption, stretch.load)
    : 0;
  noteDriving(book.habit, drivenKm, seen.atMs - last.atMs);
  const unseen = closeStretch(balance, seen);
  if (!unseen && latestKwh === 0) {
    return earlierKwh;
  }
  const unseenKwh = unseen ? unexplainedKm(balance, unseen) * kwhPerKm : 0;
  const { place, estimates } = placeCharges(book, last, seen, {
    earlierKwh,
    latestKwh,
    unseenKwh,
    drivenKm,
  });
  estimates.forEach((estimate, index) =>
    addSession(book, `estimate${index + 1}`, seen, {
      ...estimate,
      startAtMs: unseen.startAtMs,
      endAtMs: seen.atMs,
      source: 'gap',
      basis: 'balance',
    }),
  );
  if (latestKwh > 0) {
    const basis = basisOf(book.plugIn, seen, false);
    openSession(book, last, seen, latestKwh, { basis, ...place });
  }
  return creditedKwh + unseenKwh;
}

/** Enters a reading's charging in the book, and gives the kWh that it added. */
export function followCharging(book, reading) {
  const { lastSeen } = book;
  const seen = observe(reading, lastSeen);
  book.lastSeen = seen;
  return lastSeen ? advance(book, lastSeen, seen) : startCounting(book, seen);
}
