// Turns readings into sessions. The counter speaks for the plug-in that it belongs to, and the balance for the rest.
// These functions change the `book` that they are given; see ../fold.js.
import { isDriving } from '@/models/status/reading';
import { closeStretch } from './balance';
import { spentDrivingKm } from './consumption';
import { noteDriving, noteHomeCharger, noteSentry } from './habit';
import { moved, observe } from './observation';
import { placeCharges, placeOf } from './placing';
import { newPlugIn, shareGain } from './plugIn';
import { addSession, extendSession, openSession } from './plugInSession';
import { stretchTo, unexplainedKm } from './stretch';
import { isAtHome } from './whereabouts';

// No current has flowed yet, so the counter may still be that of the plug-in before.
const BEFORE_CURRENT = ['NoPower', 'Starting'];

/** A count that is not of the present plug-in is of a charge at an unknown time and place before the app's. */
function startCounting(book, seen) {
  const { countKwh, pluggedIn, state } = seen;
  const isPresent = pluggedIn && !BEFORE_CURRENT.includes(state);
  book.plugIn = newPlugIn({ countedKwh: countKwh ?? 0, ended: !isPresent });
  if (isPresent && countKwh !== null) {
    openSession(book, null, seen, countKwh, placeOf(seen, book.geofences));
  }
  closeStretch(book.balance, seen, null);
  return 0;
}

function advancePlugIn(book, last, seen, shares) {
  const { plugIn } = book;
  const { isNew, earlierKwh, isUncounted } = shares;
  const wasRunning = last.charging && !plugIn.ended;
  plugIn.ended ||= isNew || seen.state === 'Disconnected' || moved(last, seen);
  if (earlierKwh > 0) {
    plugIn.isUncounted = isUncounted;
  }
  if (earlierKwh > 0 || wasRunning) {
    extendSession(book, last, seen, earlierKwh);
  }
  book.plugIn = isNew ? newPlugIn() : plugIn;
  book.plugIn.countedKwh = seen.countKwh ?? book.plugIn.countedKwh;
}

/** Adds the sessions that began in a gap: those estimated since `unseenSinceMs`, and that of the latest plug-in. */
function addNewSessions(book, gap, charges, unseenSinceMs) {
  const { last, seen } = gap;
  const { place, estimates } = placeCharges(gap, charges, book.kwhPerKm);
  estimates.forEach((estimate, index) =>
    addSession(book, `estimate${index + 1}`, seen, {
      ...estimate,
      startAtMs: unseenSinceMs,
      source: 'gap',
      basis: 'balance',
    }),
  );
  if (charges.latestKwh > 0) {
    openSession(book, last, seen, charges.latestKwh, place);
  }
}

function advance(book, last, seen) {
  const { balance, habit, geofences, kwhPerKm } = book;
  const kwhIn = stretch =>
    stretch && unexplainedKm(balance, stretch) * kwhPerKm;
  const stretch = stretchTo(balance, seen, habit);
  const shares = shareGain(book, last, seen, kwhIn(stretch));
  const { earlierKwh, latestKwh } = shares;
  const creditedKwh = earlierKwh + latestKwh;
  advancePlugIn(book, last, seen, shares);
  balance.creditedKm += creditedKwh / kwhPerKm;
  // Without a count, a minute's charging is too little to tell. It adds up until it is enough.
  if (last.charging && seen.charging && !shares.isNew && creditedKwh === 0) {
    return 0;
  }

  const drivenKm = stretch
    ? spentDrivingKm(balance.consumption, stretch.load)
    : 0;
  noteDriving(habit, drivenKm, seen.roomKm, seen.atMs - last.atMs);
  const unseen = closeStretch(balance, seen, stretch);
  const unseenKwh = kwhIn(unseen) ?? 0;
  if (unseenKwh + latestKwh > 0) {
    addNewSessions(
      book,
      { last, seen, drivenKm, habit, geofences },
      { earlierKwh, latestKwh, unseenKwh },
      unseen?.startAtMs,
    );
  }
  return creditedKwh + unseenKwh;
}

function noteHabits({ habit, geofences, kwhPerKm }, reading, last, seen) {
  const hasArrived = !last || moved(last, seen);
  if (
    reading.locked &&
    !isDriving(reading) &&
    (hasArrived || seen.sentryOn > last.sentryOn)
  ) {
    noteSentry(habit, isAtHome(seen, geofences), seen.sentryOn);
  }
  if (
    seen.charging &&
    seen.chargerKw > 0 &&
    seen.roomKm > 0 &&
    isAtHome(seen, geofences)
  ) {
    noteHomeCharger(habit, seen.chargerKw / kwhPerKm);
  }
}

/** Enters a reading's charging in the book, and gives the kWh that it added. */
export function followCharging(book, reading) {
  const { lastSeen } = book;
  const seen = observe(reading, lastSeen);
  book.lastSeen = seen;
  noteHabits(book, reading, lastSeen, seen);
  return lastSeen ? advance(book, lastSeen, seen) : startCounting(book, seen);
}
