// The one rule for charging that nobody saw: what went into the battery between two readings is the change in its
// level, plus what driving and parking took. All of it is reckoned in kilometres of rated range.
import { MINUTE_MS } from '@/utils/time';
import {
  learn,
  spentDrivingKm,
  spentKm,
  uncertaintyKm,
  USUAL_CONSUMPTION,
} from './consumption';
import { moved } from './observation';
import { daysOf, joined, unexplainedKm } from './stretch';

// What is left unexplained proves a charge beyond `km` of range, which a resting pack can find again, and beyond
// so many `deviations` of the expected use. Below `cleanShare` of that use it is taken for no charge at all.
const NOISE = { km: 20, cleanShare: 0.25, deviations: 2.5 };
// Where the owner's routine makes a charge this likely, a few kilometres are enough.
const LIKELY = { chance: 0.6, km: 5 };
// Between readings this close, or under a counter that holds its value, only more than this is a charge. Less is a
// descent or gentle driving, however much of it adds up.
const WATCHED = { withinMs: 20 * MINUTE_MS, km: 40, share: 0.6 };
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

/** Notes what a session was given since the anchor. */
export function credit(balance, stretch, km) {
  balance.creditedKm += km;
  if (stretch) {
    stretch.creditedKm = balance.creditedKm;
  }
}

const surplusKm = (balance, stretch) =>
  unexplainedKm(balance, stretch) - stretch.recoverableKm;

export const mayHideCharge = (balance, stretch) =>
  surplusKm(balance, stretch) > NOISE.km;

function provesCharge(balance, stretch) {
  const { consumption } = balance;
  const { load } = stretch;
  const km = surplusKm(balance, stretch);
  if (km <= NOISE.km) {
    return false;
  }
  const expectedKm = spentKm(consumption, load);
  const drainKm = expectedKm - spentDrivingKm(consumption, load);
  const deviationKm = uncertaintyKm(consumption, load);
  return (
    // Drain alone proves nothing: Sentry may have been off all the while.
    km - drainKm > NOISE.km && km > NOISE.deviations * deviationKm
  );
}

function carry(balance, stretch) {
  const { consumption } = balance;
  const { load, creditedKm, gainedKm } = stretch;
  const expectedKm = spentKm(consumption, load);
  const teaches =
    expectedKm > LESSON_KM.least &&
    unexplainedKm(balance, stretch) < expectedKm * NOISE.cleanShare;
  balance.carried = teaches || expectedKm > LESSON_KM.most ? null : stretch;
  if (teaches) {
    balance.consumption = learn(consumption, load, {
      actualKm: creditedKm - gainedKm,
      days: daysOf(stretch),
    });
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

const isWatched = (anchor, seen) =>
  seen.atMs - anchor.atMs <= WATCHED.withinMs ||
  (seen.countKwh !== null && seen.countKwh === anchor.countKwh);

/**
 * Moves the balance on to an observation, over the stretch to it, in which an unseen charge has some `chance`. Gives the
 * stretch that holds one, or null.
 */
export function closeStretch(balance, seen, stretch, chance = 0) {
  if (seen.rangeKm === null || seen.odometerKm === null) {
    return null;
  }
  const { anchor, recoverableKm } = balance;
  balance.anchor = seen;
  balance.creditedKm = 0;
  balance.recoverableKm = seen.heldBackKm;
  if (!stretch) {
    return null;
  }
  if (!moved(anchor, seen) && !seen.charging) {
    const lostKm = recoverableKm - unexplainedKm(balance, stretch);
    balance.recoverableKm = Math.max(seen.heldBackKm, lostKm);
  }
  if (isWatched(anchor, seen)) {
    const km = unexplainedKm(balance, stretch);
    const expectedKm = spentKm(balance.consumption, stretch.load);
    stretch.excusedKm =
      km > Math.max(WATCHED.km, expectedKm * WATCHED.share) ? 0 : km;
  }
  const isLikely =
    chance > LIKELY.chance && surplusKm(balance, stretch) > LIKELY.km;
  return isLikely ? stretch : judge(balance, stretch);
}
