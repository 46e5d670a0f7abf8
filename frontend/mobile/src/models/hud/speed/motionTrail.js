import { SECOND_MS } from '@/utils/time';
import { minus, plus, toward, ZERO } from './vector';

const KEPT_MS = 8 * SECOND_MS;
const MARK_EVERY_MS = 100;

/**
 * The last few seconds of a phone that stays in one place in the car. `resting` is a rough
 * guess at what it reads while the car does not accelerate.
 */
export function createMotionTrail(startMs, resting) {
  let lastSample = resting;
  let latest = { atMs: startMs, deltaV: ZERO };
  const marks = [latest];

  function add(sample) {
    const felt = minus(toward(lastSample, sample, 0.5), resting);
    const stepS = (sample.atMs - latest.atMs) / SECOND_MS;
    lastSample = sample;
    latest = { atMs: sample.atMs, deltaV: plus(latest.deltaV, felt, stepS) };
    if (latest.atMs - marks.at(-1).atMs >= MARK_EVERY_MS) {
      marks.push(latest);
    }
    if (latest.atMs - marks[0].atMs > KEPT_MS) {
      marks.shift();
    }
  }

  /** The speed gained along each of the phone's axes, from the trail's start until a moment. */
  function deltaVAt(atMs) {
    if (atMs >= latest.atMs) {
      return latest.deltaV;
    }
    const index = marks.findLastIndex(mark => mark.atMs <= atMs);
    if (index < 0) {
      return marks[0].deltaV;
    }
    const before = marks[index];
    const after = marks[index + 1] ?? latest;
    const share = (atMs - before.atMs) / (after.atMs - before.atMs);
    return toward(before.deltaV, after.deltaV, share);
  }

  const meanBetween = (fromMs, toMs) =>
    plus(
      resting,
      minus(deltaVAt(toMs), deltaVAt(fromMs)),
      SECOND_MS / (toMs - fromMs),
    );

  return { resting, add, deltaVAt, meanBetween };
}
