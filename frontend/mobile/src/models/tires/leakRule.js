import { DAY_MS } from '@/utils/time';
import {
  gainPsi,
  lostAgainstEach,
  NOISE_PSI,
  othersChangePsi,
  TOP_UP_PSI,
  toppedUp,
  typicalLossPsi,
} from './tireTrack';

export const LEAK_WINDOW_MS = 7 * DAY_MS;

// The limits are inclusive, and 42.3 - 40.3 is a hair under 2 in floating point.
const ROUNDING_PSI = 1e-6;
const LEAK_PSI = 2 - ROUNDING_PSI;
const STEADY_PSI = 0.5 + ROUNDING_PSI;

// The shorter spans find a leak that began late in the week.
const FITTED_SPANS_MS = [LEAK_WINDOW_MS, 4 * DAY_MS, 2 * DAY_MS, DAY_MS];
// Across a longer gap than this, a slow leak looks like a jump.
const SUDDEN_MS = 1.5 * DAY_MS;
// A jump is doubted for longer when the other wheels moved too, since the plain rule then has no claim.
const DOUBTED_MS = 3 * DAY_MS;
const HOLDING_MS = 5 * DAY_MS;

const isWithin = (spanMs, from, to) => Math.abs(to.atMs - from.atMs) < spanMs;

const othersSteady = (from, to) =>
  othersChangePsi(from, to).every(change => Math.abs(change) <= STEADY_PSI);

/** How far this wheel alone rose (positive) or fell (negative): 0 if any other kept up with it. */
function loneMovePsi(from, to) {
  const { least, most } = gainPsi(from, to);
  return Math.max(least, 0) + Math.min(most, 0);
}

const jumps = (from, to) =>
  Math.abs(loneMovePsi(from, to)) > NOISE_PSI &&
  isWithin(othersSteady(from, to) ? SUDDEN_MS : DOUBTED_MS, from, to);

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

const lossBetween = (from, to, lostPsi) => ({
  lostPsi,
  lostOverMs: to.atMs - from.atMs,
});

/** Falls of 2 psi or more to the newest sample while the other wheels moved by half a psi or less. */
function plainLosses(track) {
  const newest = track.at(-1);
  return track
    .filter(
      from => from.psi - newest.psi >= LEAK_PSI && othersSteady(from, newest),
    )
    .map(from => lossBetween(from, newest, from.psi - newest.psi));
}

const othersToppedUp = (from, to) =>
  isWithin(SUDDEN_MS, from, to) &&
  from.psi - to.psi <= NOISE_PSI &&
  gainPsi(from, to).most <= -TOP_UP_PSI;

function sinceTopUp(track) {
  const start = track.findLastIndex(
    (sample, index) =>
      index === 0 ||
      toppedUp(track[index - 1], sample) ||
      othersToppedUp(track[index - 1], sample),
  );
  return track.slice(start);
}

/** Falls against each other wheel, which still show when the weather moves all four. */
function relativeLosses(track) {
  const newest = track.at(-1);
  const leaking = FITTED_SPANS_MS.some(spanMs =>
    lostAgainstEach(
      track.filter(({ atMs }) => newest.atMs - atMs <= spanMs),
      LEAK_PSI,
    ),
  );
  return leaking
    ? track.map(from => lossBetween(from, newest, -gainPsi(from, newest).most))
    : [];
}

const largest = losses =>
  losses.reduce(
    (worst, loss) => (worst?.lostPsi > loss.lostPsi ? worst : loss),
    null,
  );

/** The largest `{lostPsi, lostOverMs}` that counts as a leak in a week's track, or null. */
export function findLeak(track) {
  if (track.length < 2) {
    return null;
  }
  return largest([...plainLosses(track), ...relativeLosses(sinceTopUp(track))]);
}

/** The plain rule takes the newest sample at its word, since the next may be days away. */
export const findUnconfirmedLeak = track =>
  largest(
    plainLosses([...withoutOddSamples(track.slice(0, -1)), ...track.slice(-1)]),
  );

/** Whether the wheel has kept up with the others for most of a week. */
export const holdsPressure = track =>
  track.length >= 2 &&
  track.at(-1).atMs - track[0].atMs >= HOLDING_MS &&
  typicalLossPsi(track) < STEADY_PSI;
