import { deviation, mean } from 'd3-array';

// A speed from positions is far noisier than one that the receiver reports.
const FIXES_NEEDED = { reported: 3, fromPositions: 6 };

const NOISE_MPS = 0.5;

/** The unbroken run of accurate measurements, after one more. */
export const extendRun = (run, measured) =>
  measured.isDoubtful
    ? []
    : [...run, measured].slice(-FIXES_NEEDED.fromPositions);

/**
 * The speed that a run bears out, or null while it is too short. The newest fix counts only as far
 * as the two before it lead up to it, so no single fix can set a record.
 */
export function sureSpeedOf(run) {
  const isReported = !run.some(({ fromPositions }) => fromPositions);
  const speeds = run.map(({ speedMps }) => speedMps);
  if (run.length < FIXES_NEEDED[isReported ? 'reported' : 'fromPositions']) {
    return null;
  }
  if (!isReported) {
    // The more they scatter, the less of their mean is sure.
    return Math.max(0, mean(speeds) - deviation(speeds) / 2);
  }
  const [earlier, previous, newest] = speeds.slice(-3);
  const gainMps = Math.max(0, previous - earlier - NOISE_MPS);
  return Math.min(newest, previous + gainMps);
}
