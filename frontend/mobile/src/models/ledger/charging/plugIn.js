// The car has one charge counter. It restarts at plug-in, adds up over pauses, sags while the car stands, and mostly
// keeps its value after unplugging. The energy balance tells which plug-in a count belongs to.
import { moved } from './observation';

const SAME_COUNT_KWH = 0.005;
const SAG_KWH = 1;
const REPEAT_SHARE = 0.2;

/**
 * The car's last known plug-in.
 * - `countedKwh`: what the counter last showed
 * - `creditedKwh`: what its session, `sessionId`, has been given, from the counter or the balance
 * - `ended`: whether the car has been unplugged since
 */
export const newPlugIn = fields => ({
  countedKwh: 0,
  creditedKwh: 0,
  ended: false,
  sessionId: null,
  ...fields,
});

export const countRose = (plugIn, { countKwh }) =>
  countKwh - plugIn.countedKwh > SAME_COUNT_KWH;

/**
 * Whether the count in `seen` is of a later plug-in. `gainedKwh` is what the balance says went into the battery since
 * the observation `last`, or null; `dueKwh` is what the earlier plug-in still had to add.
 */
export function counterRestarted(plugIn, last, seen, gainedKwh, dueKwh) {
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
  if ((left && seen.hasCharged) || (plugIn.ended && riseKwh > SAG_KWH)) {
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
