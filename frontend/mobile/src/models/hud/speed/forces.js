// A force is `{forwardG, lateralG}`: the car's acceleration, positive ahead and to the right.
import { shortTurnDeg, toRadians } from '@/utils/angles';
import { SECOND_MS } from '@/utils/time';
import { GRAVITY_MPS2 } from '@/utils/units';

export const NO_FORCE = { forwardG: 0, lateralG: 0 };

export function totalG({ forwardG, lateralG }) {
  'worklet';
  return Math.hypot(forwardG, lateralG);
}

/** The mean force between two measurements, by their speeds and headings. */
export function forceBetween(from, to) {
  const seconds = (to.atMs - from.atMs) / SECOND_MS;
  if (seconds <= 0) {
    return NO_FORCE;
  }
  const turnRadians =
    from.headingDeg === null
      ? 0
      : toRadians(shortTurnDeg(from.headingDeg, to.headingDeg));
  return {
    forwardG: (to.speedMps - from.speedMps) / seconds / GRAVITY_MPS2,
    lateralG: (to.speedMps * turnRadians) / seconds / GRAVITY_MPS2,
  };
}
