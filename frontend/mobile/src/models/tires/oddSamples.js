// A sensor now and then sends one wrong value.
import { DAY_MS } from '@/utils/time';
import { lostAgainstEach } from './fittedLoss';
import { gainPsi, NOISE_PSI, othersSteady, STEADY_PSI } from './tireTrack';

// Across a longer gap than this, a slow leak looks like a jump.
export const SUDDEN_MS = 1.5 * DAY_MS;
// A jump is doubted for longer when the other wheels moved too, since the plain rule then has no claim.
const DOUBTED_MS = 3 * DAY_MS;

/** How far this wheel alone rose (positive) or fell (negative): 0 if any other kept up with it. */
function loneMovePsi(from, to) {
  const { least, most } = gainPsi(from, to);
  return Math.max(least, 0) + Math.min(most, 0);
}

const jumps = (from, to) =>
  Math.abs(loneMovePsi(from, to)) > NOISE_PSI &&
  Math.abs(to.atMs - from.atMs) <
    (othersSteady(from, to) ? SUDDEN_MS : DOUBTED_MS);

function isOdd(sample, index, track) {
  const neighbours = [track[index - 1], track[index + 1]].filter(Boolean);
  if (!neighbours.some(neighbour => jumps(neighbour, sample))) {
    return false;
  }
  const moves = neighbours.map(neighbour => loneMovePsi(neighbour, sample));
  if (moves.length === 2) {
    return Math.sign(moves[0]) === Math.sign(moves[1]);
  }
  // Nothing lies beyond an end to confirm it, so it is believed only if the rest falls too.
  return !lostAgainstEach(
    track.filter(other => other !== sample),
    Math.max(STEADY_PSI, Math.abs(moves[0]) / 3),
  );
}

export const withoutOddSamples = track =>
  track.filter((sample, index) => !isOdd(sample, index, track));
