// A curve is a list of `{atS, speedMps}`, timed from the start of the run.
import { bisector, max, pairs } from 'd3-array';

const PEAK_OVER_S = 0.3;

const indexAfter = bisector(point => point.atS).right;

/** The speed at a moment, which before and after the curve is that of its nearest end. */
export function speedOn(curve, atS) {
  const index = indexAfter(curve, atS, 1, curve.length - 1);
  const [before, after] = [curve[index - 1], curve[index]];
  const share = (atS - before.atS) / (after.atS - before.atS || 1);
  return (
    before.speedMps +
    (after.speedMps - before.speedMps) * Math.min(1, Math.max(0, share))
  );
}

/** When the curve first reaches a speed, or null. */
export function secondsTo(curve, speedMps) {
  const index = curve.findIndex(point => point.speedMps >= speedMps);
  if (index < 1) {
    return null;
  }
  const [before, after] = [curve[index - 1], curve[index]];
  const share =
    (speedMps - before.speedMps) / (after.speedMps - before.speedMps);
  return before.atS + (after.atS - before.atS) * share;
}

/** The furthest that the speed ever falls below its highest so far. */
export function deepestDropMps(curve) {
  let highestMps = 0;
  return (
    max(pairs(curve), ([before, { speedMps }]) => {
      highestMps = Math.max(highestMps, before.speedMps);
      return highestMps - speedMps;
    }) ?? 0
  );
}

/** The hardest acceleration, smoothed so that a bump in the road cannot be the peak. */
export const peakMps2 = curve =>
  max(
    curve,
    ({ atS, speedMps }) => speedMps - speedOn(curve, atS - PEAK_OVER_S),
  ) / PEAK_OVER_S;
