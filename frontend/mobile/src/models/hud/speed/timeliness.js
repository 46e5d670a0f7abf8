import { SECOND_MS } from '@/utils/time';

const FRESH_MS = 3 * SECOND_MS;

// Fixes that keep one delay show that the receiver's clock and the phone's differ by that much.
// Old fixes delivered again keep one too, so it takes many to change what is known.
const SAME_DELAY_MS = 800;
const FIXES_TO_SHOW_IT = { atFirst: 2, later: 12 };

/** Also false for a time in the future, which is what a clock set back leaves behind. */
export const isFresh = (event, nowMs) =>
  event !== null && Math.abs(nowMs - event.atMs) <= FRESH_MS;

const delayOf = ({ atMs, fixedAtMs }) => atMs - fixedAtMs;

const hasDelayOf = (other, fix, withinMs) =>
  other !== null && Math.abs(delayOf(fix) - delayOf(other)) <= withinMs;

/**
 * Returns a function that tells whether a fix is recent and newer than those before it. iOS opens
 * with a stored fix, a blind receiver repeats its last, and Android may deliver old ones again.
 */
export function createTimelinessCheck() {
  let latest = null;
  let previous = null;
  let evenlyDelayed = 0;

  return fix => {
    if (fix.atMs < latest?.atMs) {
      latest = null;
    }
    evenlyDelayed =
      isFresh(previous, fix.atMs) && hasDelayOf(previous, fix, SAME_DELAY_MS)
        ? evenlyDelayed + 1
        : 1;
    previous = fix;

    const isPrompt = Math.abs(delayOf(fix)) <= FRESH_MS;
    const clocksDiffer =
      evenlyDelayed >= FIXES_TO_SHOW_IT[latest ? 'later' : 'atFirst'];
    const isNewer = latest === null || fix.fixedAtMs > latest.fixedAtMs;
    const isTimely = isNewer
      ? isPrompt || clocksDiffer || hasDelayOf(latest, fix, FRESH_MS)
      : isPrompt && clocksDiffer;
    latest = isTimely ? fix : latest;
    return isTimely;
  };
}
