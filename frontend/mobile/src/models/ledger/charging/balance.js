// The one rule for charging that nobody saw: what went into the battery between two readings is the change in its
// level, plus what driving and parking took. All of it is reckoned in kilometres of rated range.
import { canFollow } from '@/models/ledger/trips/fromReadings';
import { DAY_MS, HOUR_MS } from '@/utils/time';
import {
  learn,
  loadOf,
  spentDrivingKm,
  spentKm,
  uncertaintyKm,
  USUAL_CONSUMPTION,
} from './consumption';
import { moved } from './observation';

// A resting pack can find this much range again.
const NOISE = { km: 20, deviations: 2.5 };
// A stretch teaches once it is long enough. While it might hide a small charge it waits for more, but not for ever.
const LESSON_KM = { least: 30, most: 500 };

/**
 * - `anchor`: the last observation that had both range and odometer
 * - `creditedKm`: what sessions have been given since
 * - `recoverableKm`: range that had gone there without cause, as in the cold, and may come back without a charge
 * - `carried`: the stretches before it that were too slight to judge, as one
 */
export const openBalance = () => ({
  anchor: null,
  creditedKm: 0,
  recoverableKm: 0,
  carried: null,
  consumption: USUAL_CONSUMPTION,
});

/** What the car did from the anchor to an observation, or null if they cannot be compared. */
export function stretchTo({ anchor, creditedKm, recoverableKm }, seen) {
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
  return {
    startAtMs: anchor.atMs,
    endAtMs: seen.atMs,
    load: loadOf({
      km: hasOdometer ? Math.max(0, seen.odometerKm - anchor.odometerKm) : 0,
      outsideC:
        anchor.outsideC === null
          ? seen.outsideC
          : (anchor.outsideC + seen.outsideC) / 2,
      hours: onMains ? 0 : (seen.atMs - anchor.atMs) / HOUR_MS,
      sentryShare: (anchor.sentryOn + seen.sentryOn) / 2,
    }),
    gainedKm: seen.rangeKm - anchor.rangeKm,
    creditedKm,
    recoverableKm,
  };
}

/** What was charged in a stretch that no session holds. */
export const unexplainedKm = ({ consumption }, stretch) =>
  stretch.gainedKm + spentKm(consumption, stretch.load) - stretch.creditedKm;

function provesCharge(balance, stretch) {
  const { consumption } = balance;
  const { load, creditedKm, recoverableKm } = stretch;
  const km = unexplainedKm(balance, stretch) - recoverableKm;
  if (km <= NOISE.km) {
    return false;
  }
  // Drain alone proves nothing: Sentry may have been off all the while.
  const drainKm =
    spentKm(consumption, load) - spentDrivingKm(consumption, load);
  return (
    km + creditedKm - drainKm > NOISE.km &&
    km > NOISE.deviations * uncertaintyKm(consumption, load)
  );
}

const joined = (earlier, later) => ({
  startAtMs: Math.min(earlier.startAtMs, later.startAtMs),
  endAtMs: later.endAtMs,
  load: earlier.load.map((amount, index) => amount + later.load[index]),
  gainedKm: earlier.gainedKm + later.gainedKm,
  creditedKm: earlier.creditedKm + later.creditedKm,
  recoverableKm: earlier.recoverableKm,
});

function carry(balance, stretch) {
  const { consumption } = balance;
  const { load, startAtMs, endAtMs, creditedKm, gainedKm } = stretch;
  const expectedKm = spentKm(consumption, load);
  const teaches =
    expectedKm > LESSON_KM.most ||
    (expectedKm > LESSON_KM.least &&
      unexplainedKm(balance, stretch) < uncertaintyKm(consumption, load));
  balance.carried = teaches ? null : stretch;
  if (teaches) {
    const days = (endAtMs - startAtMs) / DAY_MS;
    balance.consumption = learn(consumption, load, creditedKm - gainedKm, days);
  }
}

function judge(balance, stretch) {
  if (provesCharge(balance, stretch)) {
    return stretch;
  }
  const whole = balance.carried ? joined(balance.carried, stretch) : stretch;
  if (provesCharge(balance, whole)) {
    balance.carried = null;
    return whole;
  }
  carry(balance, whole);
  return null;
}

/** Moves the balance on to an observation. Gives the stretch in which that proves an unseen charge, or null. */
export function closeStretch(balance, seen) {
  if (seen.rangeKm === null || seen.odometerKm === null) {
    return null;
  }
  const stretch = stretchTo(balance, seen);
  const stood = stretch && !moved(balance.anchor, seen) && !seen.charging;
  balance.recoverableKm = Math.max(
    seen.heldBackKm,
    stood ? balance.recoverableKm - unexplainedKm(balance, stretch) : 0,
  );
  balance.anchor = seen;
  balance.creditedKm = 0;
  return stretch && judge(balance, stretch);
}
