// The one rule for charging that nobody saw: what went into the battery between two readings is the change in its
// level, plus what driving and parking took. All of it is reckoned in kilometres of rated range.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';
import {
  learn,
  spentDrivingKm,
  spentKm,
  uncertaintyKm,
  USUAL_CONSUMPTION,
} from './consumption';
import { moved } from './observation';
import { joined, unexplainedKm } from './stretch';

// What is left unexplained proves a charge beyond `km` of range, which a resting pack can find again, and beyond a
// `share` of the expected use, which a gentle driver can save. Below `cleanShare` it is taken for no charge at all.
// Where one of several nights is known to have had a charge, it takes less to believe that another had.
const NOISE = { km: 20, share: 0.3, cleanShare: 0.25, deviations: 2.5 };
const NOISE_BESIDE_CHARGE = {
  km: 10,
  share: 0.2,
  cleanShare: 0.05,
  deviations: 1,
};
// The shortest gaps with room for another night's charge, beside one that is running or over.
const ROOM_FOR_ANOTHER_MS = { running: 12 * HOUR_MS, over: 30 * HOUR_MS };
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

const noiseOf = ({ isBesideCharge }) =>
  isBesideCharge ? NOISE_BESIDE_CHARGE : NOISE;

function provesCharge(balance, stretch) {
  const { consumption } = balance;
  const { load, recoverableKm } = stretch;
  const km = unexplainedKm(balance, stretch) - recoverableKm;
  const noise = noiseOf(stretch);
  if (km <= noise.km) {
    return false;
  }
  const expectedKm = spentKm(consumption, load);
  const drainKm = expectedKm - spentDrivingKm(consumption, load);
  const deviationKm = uncertaintyKm(consumption, load);
  return (
    // Drain alone proves nothing: Sentry may have been off all the while.
    km - drainKm > noise.km &&
    (km > NOISE.deviations * deviationKm ||
      km > Math.max(noise.deviations * deviationKm, expectedKm * noise.share))
  );
}

function carry(balance, stretch) {
  const { consumption } = balance;
  const { load, startAtMs, endAtMs, creditedKm, gainedKm } = stretch;
  const expectedKm = spentKm(consumption, load);
  const teaches =
    expectedKm > LESSON_KM.least &&
    unexplainedKm(balance, stretch) < expectedKm * noiseOf(stretch).cleanShare;
  balance.carried = teaches || expectedKm > LESSON_KM.most ? null : stretch;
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

const isWatched = (anchor, seen) =>
  seen.atMs - anchor.atMs <= WATCHED.withinMs ||
  (seen.countKwh !== null && seen.countKwh === anchor.countKwh);

/** Moves the balance on to an observation, over the stretch to it. Gives the stretch that proves an unseen charge, or null. */
export function closeStretch(balance, seen, stretch) {
  if (seen.rangeKm === null || seen.odometerKm === null) {
    return null;
  }
  const { anchor, creditedKm, recoverableKm } = balance;
  balance.anchor = seen;
  balance.creditedKm = 0;
  balance.recoverableKm = seen.heldBackKm;
  if (!stretch) {
    return null;
  }
  stretch.creditedKm = creditedKm;
  stretch.isBesideCharge =
    creditedKm > 0 &&
    seen.atMs - anchor.atMs >
      ROOM_FOR_ANOTHER_MS[seen.charging ? 'running' : 'over'];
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
  return judge(balance, stretch);
}
