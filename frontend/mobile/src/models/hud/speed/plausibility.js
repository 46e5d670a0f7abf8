import { SECOND_MS } from '@/utils/time';
import { GRAVITY_MPS2 } from '@/utils/units';

const HARDEST_MPS2 = 1.3 * GRAVITY_MPS2;
const NOISE_MPS = 2;
const UNFELT_JUMP_MPS = 4;

const isReachable = (from, to) =>
  Math.abs(to.speedMps - from.speedMps) <=
  NOISE_MPS + (HARDEST_MPS2 * (to.atMs - from.atMs)) / SECOND_MS;

/**
 * Whether a measured speed can follow the `last`. It cannot if no car changes speed so fast, or
 * if it jumps far from what the accelerometer expected (null when that cannot tell).
 */
export function isPlausible(measured, last, expectedMps = null) {
  const farFrom = mps => Math.abs(measured.speedMps - mps) > UNFELT_JUMP_MPS;
  const unfelt =
    expectedMps !== null && farFrom(last.speedMps) && farFrom(expectedMps);
  return isReachable(last, measured) && !unfelt;
}
