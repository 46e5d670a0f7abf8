// Turns readings into sessions. The counter speaks for the plug-in that it belongs to, and the balance for the rest.
// These functions change the `book` that they are given; see ../fold.js.
import { closeStretch, credit, mayHideCharge } from './balance';
import { learn, spentDrivingKm, spentKm, uncertaintyKm } from './consumption';
import { nightsBetween } from './guessing/days';
import { guessPasts } from './guessing/guess';
import { weighRoutines } from './guessing/routines';
import { chanceOfUnseenCharge, surpriseIn } from './guessing/verdicts';
import { noteDriving } from './habit';
import { moved, observe, stayedPut } from './observation';
import { madeAtCharger, placeCharges, placeOf } from './placing';
import { newPlugIn, shareGain } from './plugIn';
import { addSession, extendSession, openSession } from './plugInSession';
import { noteSighting } from './sightings';
import { daysOf, stretchTo, unexplainedKm } from './stretch';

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
function addNewSessions(book, gap, guess, charges, unseenSinceMs) {
  const { last, seen } = gap;
  const { place, estimates } = placeCharges(gap, guess, charges);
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

function gapOf({ balance, habit, geofences }, last, seen, stretch) {
  const amount = of => (stretch ? of(balance.consumption, stretch.load) : 0);
  return {
    last,
    seen,
    habit,
    geofences,
    drivenKm: amount(spentDrivingKm),
    spentKm: amount(spentKm),
    uncertainKm: amount(uncertaintyKm),
  };
}

/** Null for a gap that leaves nothing to guess, as between the readings of one drive, or nothing to guess from. */
function guessAt({ balance, kwhPerKm }, gap, stretch, shares) {
  const { last, seen, habit } = gap;
  const latestKm = shares.latestKwh / kwhPerKm;
  const countedKm = madeAtCharger(gap) ? 0 : latestKm;
  if (
    !stretch ||
    last.rangeKm === null ||
    stayedPut(last, seen) ||
    !(
      countedKm > 0 ||
      mayHideCharge(balance, stretch) ||
      nightsBetween(last, seen) > 0
    )
  ) {
    return null;
  }
  const guess = guessPasts(gap, {
    earlierKm: shares.earlierKwh / kwhPerKm,
    placedKm: latestKm - countedKm,
    countedKm,
  });
  weighRoutines(habit, (_, index) => guess.likelihoods[index]);
  return guess;
}

/** An owner who charges every night leaves no gap without a charge to learn from. The likely pasts teach instead. */
function learnFromGuess(balance, gap, stretch, guess) {
  const { surprise, doubt } = surpriseIn(guess);
  balance.consumption = learn(balance.consumption, stretch.load, {
    actualKm: gap.spentKm + surprise * gap.uncertainKm,
    days: daysOf(stretch),
    doubt,
  });
}

function advance(book, last, seen) {
  const { balance, habit, kwhPerKm } = book;
  const kwhIn = stretch =>
    stretch && unexplainedKm(balance, stretch) * kwhPerKm;
  const stretch = stretchTo(balance, seen, habit);
  const shares = shareGain(book, last, seen, kwhIn(stretch));
  const { earlierKwh, latestKwh } = shares;
  const creditedKwh = earlierKwh + latestKwh;
  advancePlugIn(book, last, seen, shares);
  credit(balance, stretch, creditedKwh / kwhPerKm);
  // Without a count, a minute's charging is too little to tell. It adds up until it is enough.
  if (last.charging && seen.charging && !shares.isNew && creditedKwh === 0) {
    return 0;
  }

  const gap = gapOf(book, last, seen, stretch);
  const guess = guessAt(book, gap, stretch, shares);
  noteDriving(habit, gap.drivenKm, seen.atMs - last.atMs);
  const unseen = closeStretch(
    balance,
    seen,
    stretch,
    guess ? chanceOfUnseenCharge(guess) : 0,
  );
  if (unseen && guess) {
    learnFromGuess(balance, gap, stretch, guess);
  }
  const unseenKwh = Math.max(0, kwhIn(unseen));
  if (unseenKwh + latestKwh > 0) {
    addNewSessions(
      book,
      gap,
      guess,
      { latestKwh, unseenKwh },
      unseen?.startAtMs,
    );
  }
  return creditedKwh + unseenKwh;
}

/** Enters a reading's charging in the book, and gives the kWh that it added. */
export function followCharging(book, reading) {
  const { lastSeen } = book;
  const seen = observe(reading, lastSeen);
  book.lastSeen = seen;
  noteSighting(book, reading, lastSeen, seen);
  return lastSeen ? advance(book, lastSeen, seen) : startCounting(book, seen);
}
