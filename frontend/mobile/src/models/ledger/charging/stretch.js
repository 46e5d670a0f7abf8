// A stretch is the time between two observations, in kilometres of rated range: the `load` of driving and parking, what
// the battery `gained`, what sessions were `credited` with, and what is `excused` as no charge.
import { sum } from 'd3-array';
import { canFollow } from '@/models/ledger/trips/fromReadings';
import { DAY_MS, HOUR_MS } from '@/utils/time';
import { loadOf, spentKm } from './consumption';
import { daysBetween, nightsBetween } from './guessing/days';
import { usualSentryShare } from './habit';
import { moved } from './observation';

// Of a car on the move, two readings tell whether Sentry was on for about this long.
const SEEN_HOURS = 4;

function sentryShareOf(anchor, seen, hours, habit) {
  const atEnds = (anchor.sentryOn + seen.sentryOn) / 2;
  if (!moved(anchor, seen)) {
    return atEnds;
  }
  if (hours > SEEN_HOURS && nightsBetween(anchor, seen) > 0) {
    const daysOut = sum(daysBetween(anchor, seen), ({ share }) => share);
    return usualSentryShare(habit, (daysOut * 24) / hours);
  }
  const seenShare = Math.min(1, SEEN_HOURS / hours);
  return seenShare * atEnds + (1 - seenShare) * usualSentryShare(habit);
}

/** What the car did from the balance's anchor to an observation, or null if they cannot be compared. */
export function stretchTo({ anchor, creditedKm, recoverableKm }, seen, habit) {
  const hasOdometer = seen.odometerKm !== null;
  if (
    !anchor ||
    seen.rangeKm === null ||
    (hasOdometer && !canFollow(anchor, seen))
  ) {
    return null;
  }
  const onMains =
    !moved(anchor, seen) &&
    (anchor.charging || (anchor.pluggedIn && seen.pluggedIn));
  const hours = (seen.atMs - anchor.atMs) / HOUR_MS;
  return {
    startAtMs: anchor.atMs,
    endAtMs: seen.atMs,
    excusedKm: 0,
    load: loadOf({
      km: hasOdometer ? Math.max(0, seen.odometerKm - anchor.odometerKm) : 0,
      outsideC:
        anchor.outsideC === null
          ? seen.outsideC
          : (anchor.outsideC + seen.outsideC) / 2,
      hours: onMains ? 0 : hours,
      sentryShare: sentryShareOf(anchor, seen, hours, habit),
    }),
    gainedKm: seen.rangeKm - anchor.rangeKm,
    creditedKm,
    recoverableKm,
  };
}

/** What was charged in a stretch that no session holds. */
export const unexplainedKm = ({ consumption }, stretch) =>
  stretch.gainedKm +
  spentKm(consumption, stretch.load) -
  stretch.creditedKm -
  stretch.excusedKm;

export const daysOf = ({ startAtMs, endAtMs }) =>
  (endAtMs - startAtMs) / DAY_MS;

export const joined = (earlier, later) => ({
  startAtMs: Math.min(earlier.startAtMs, later.startAtMs),
  endAtMs: later.endAtMs,
  load: earlier.load.map((amount, index) => amount + later.load[index]),
  gainedKm: earlier.gainedKm + later.gainedKm,
  creditedKm: earlier.creditedKm + later.creditedKm,
  excusedKm: earlier.excusedKm + later.excusedKm,
  recoverableKm: earlier.recoverableKm,
});
