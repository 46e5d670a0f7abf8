// The car has one charge counter. It restarts at plug-in, adds up over pauses, sags while the car stands, and mostly
// keeps its value after unplugging. The energy balance tells which plug-in a count belongs to.
import { moved, stayedPut } from './observation';

const SAME_COUNT_KWH = 0.005;
const SAG_KWH = 1;
// An unchanged count is of a second charge only if the balance agrees this closely.
const REPEAT_SHARE = 0.2;
// What a full car on its cable may add to stay so.
const UPKEEP_KWH = 5;
// The range of a charging car wavers by less.
const LEAST_UNCOUNTED_KWH = 0.5;

/**
 * The car's last known plug-in.
 * - `countedKwh`: what the counter last showed
 * - `creditedKwh`: what its session, `sessionId`, has been given, from the counter or, if it `isUncounted`, the balance
 * - `ended`: whether the car has been unplugged since
 */
export const newPlugIn = fields => ({
  countedKwh: 0,
  creditedKwh: 0,
  isUncounted: false,
  ended: false,
  sessionId: null,
  ...fields,
});

const countRose = (plugIn, { countKwh }) =>
  countKwh - plugIn.countedKwh > SAME_COUNT_KWH;

/** The most that a plug-in can have added since the observation `last`, under the higher of the two limits. */
const mostRiseKwh = (last, seen, kwhPerKm) =>
  last.roomKm === null || seen.roomKm === null
    ? Infinity
    : Math.max(last.roomKm, seen.rangeKm + seen.roomKm - last.rangeKm) *
        kwhPerKm +
      UPKEEP_KWH;

/**
 * Whether the count in `seen` is of a later plug-in. `gainedKwh` is what the balance says went into the battery since
 * the observation `last`, or null; `dueKwh` is what the earlier plug-in still had to add.
 */
function counterRestarted({ plugIn, kwhPerKm }, last, seen, gainedKwh, dueKwh) {
  const { countKwh } = seen;
  if (countKwh === null) {
    return false;
  }
  const riseKwh = countKwh - plugIn.countedKwh;
  const left = plugIn.ended || moved(last, seen);
  if (Math.abs(riseKwh) <= SAME_COUNT_KWH) {
    return (
      left &&
      seen.hasCharged &&
      Math.abs(gainedKwh - countKwh) < countKwh * REPEAT_SHARE
    );
  }
  const isFirstCount =
    !last.charging && plugIn.countedKwh + plugIn.creditedKwh === 0;
  if (
    isFirstCount ||
    (left && seen.hasCharged) ||
    (plugIn.ended && riseKwh > SAG_KWH) ||
    (left &&
      last.state === 'Complete' &&
      riseKwh > mostRiseKwh(last, seen, kwhPerKm))
  ) {
    return true;
  }
  if (gainedKwh === null || (last.charging && !left)) {
    return -riseKwh > SAG_KWH;
  }
  return (
    (left || Math.abs(riseKwh) > SAG_KWH || gainedKwh > SAG_KWH) &&
    Math.abs(gainedKwh - dueKwh - countKwh) < Math.abs(gainedKwh - riseKwh)
  );
}

/**
 * Shares what the battery gained between the plug-in that was known (`earlierKwh`) and one that `isNew` since
 * (`latestKwh`). Each gets its count. One that was seen charging but `isUncounted` gets what the balance shows.
 */
export function shareGain(book, last, seen, gainedKwh) {
  const { plugIn, kwhPerKm } = book;
  const wasRunning = last.charging && !plugIn.ended;
  const dueKwh = wasRunning ? last.roomKm * kwhPerKm : 0;
  const left = plugIn.ended || moved(last, seen);
  const restarted = counterRestarted(book, last, seen, gainedKwh, dueKwh);
  const isNew = restarted || (left && seen.charging);
  const latestKwh = restarted ? seen.countKwh : 0;
  const shares = { isNew, earlierKwh: 0, latestKwh, isUncounted: false };

  const restKwh = gainedKwh - latestKwh;
  if (!restarted && !plugIn.ended && countRose(plugIn, seen)) {
    shares.earlierKwh = Math.max(0, seen.countKwh - plugIn.creditedKwh);
  } else if (restKwh > LEAST_UNCOUNTED_KWH) {
    shares.isUncounted = true;
    if (wasRunning) {
      const mayBeOthers = (left || restarted) && last.roomKm !== null;
      shares.earlierKwh = Math.min(restKwh, mayBeOthers ? dueKwh : Infinity);
    } else if (!restarted && seen.charging && stayedPut(last, seen)) {
      shares[isNew ? 'latestKwh' : 'earlierKwh'] = restKwh;
    }
  }
  return shares;
}
