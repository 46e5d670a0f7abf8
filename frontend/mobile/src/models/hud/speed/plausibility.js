import { SECOND_MS } from '@/utils/time';
import { GRAVITY_MPS2 } from '@/utils/units';
import { isFresh } from './timeliness';

const HARDEST_MPS2 = 1.3 * GRAVITY_MPS2;
const NOISE_MPS = 2;
const UNFELT_JUMP_MPS = 4;

const OUTAGE_MS = 5 * SECOND_MS;
const MOTORWAY_MPS = 36;
const UNSEEN_GAIN_MPS = 10;

// How many fixes in a row must agree on a speed that the last accepted one does not lead to.
const AGREEING_FIXES = { accurate: 2, doubtful: 4 };

const isReachable = (from, to) =>
  Math.abs(to.speedMps - from.speedMps) <=
  NOISE_MPS + (HARDEST_MPS2 * (to.atMs - from.atMs)) / SECOND_MS;

/**
 * A speed cannot follow the `last` if no car changes speed so fast. Nor can it jump if its fix is
 * doubtful, or if the accelerometer expected otherwise (null when that cannot tell).
 */
function canFollow(last, measured, expectedMps = null) {
  const farFrom = mps => Math.abs(measured.speedMps - mps) > UNFELT_JUMP_MPS;
  const mayJump =
    expectedMps === null
      ? !measured.isDoubtful && !last.isDoubtful
      : !farFrom(expectedMps);
  return isReachable(last, measured) && (mayJump || !farFrom(last.speedMps));
}

/** Whether the first speed after an outage can be shown before the next fix bears it out. */
const standsAlone = ({ speedMps, isDoubtful }, last) =>
  !isDoubtful && speedMps <= (last?.speedMps ?? MOTORWAY_MPS) + UNSEEN_GAIN_MPS;

/**
 * Returns a function that says whether a measured speed 'follows' from the `last` one accepted,
 * must be taken 'afresh', or is 'doubted' until more fixes agree.
 */
export function createSpeedCheck() {
  let doubted = [];

  function verdictOn(measured, last, expectedMps) {
    const isOutage = !last || Math.abs(measured.atMs - last.atMs) > OUTAGE_MS;
    if (!isOutage && canFollow(last, measured, expectedMps)) {
      return 'follows';
    }
    const needed =
      AGREEING_FIXES[measured.isDoubtful ? 'doubtful' : 'accurate'];
    return doubted.length >= needed || (isOutage && standsAlone(measured, last))
      ? 'afresh'
      : 'doubted';
  }

  return (measured, last, expectedMps) => {
    const previous = doubted.at(-1) ?? null;
    const agrees =
      isFresh(previous, measured.atMs) && canFollow(previous, measured);
    doubted = agrees ? [...doubted, measured] : [measured];
    const verdict = verdictOn(measured, last, expectedMps);
    doubted = verdict === 'doubted' ? doubted : [];
    return verdict;
  };
}
