import { DAY_MS } from '@/utils/time';
import {
  gainPsi,
  lostAgainstEach,
  NOISE_PSI,
  othersChangePsi,
  TOP_UP_PSI,
  toppedUp,
} from './tireTrack';

export const LEAK_WINDOW_MS = 7 * DAY_MS;

// The limits are inclusive, and 42.3 - 40.3 is a hair under 2 in floating point.
const ROUNDING_PSI = 1e-6;
const LEAK_PSI = 2 - ROUNDING_PSI;
const STEADY_PSI = 0.5 + ROUNDING_PSI;

// The shorter spans find a leak that began late in the week.
const FITTED_SPANS_MS = [LEAK_WINDOW_MS, 4 * DAY_MS, 2 * DAY_MS, DAY_MS];
// Across a longer gap than this, a slow leak looks like a jump.
const SUDDEN_MS = 3 * DAY_MS;
const HOLDING_MS = 5 * DAY_MS;

const isSudden = (from, to) => Math.abs(to.atMs - from.atMs) < SUDDEN_MS;

/** 1 or -1 when this wheel alone is suddenly above or below the neighbouring sample, else 0. */
function jump(neighbour, sample) {
  const { least, most } = gainPsi(neighbour, sample);
  return isSudden(neighbour, sample)
    ? Number(least > NOISE_PSI) - Number(most < -NOISE_PSI)
    : 0;
}

function isOdd(sample, index, track) {
  const jumps = [track[index - 1], track[index + 1]]
    .filter(Boolean)
    .map(neighbour => jump(neighbour, sample));
  if (!jumps.some(Boolean)) {
    return false;
  }
  if (jumps.length === 2) {
    const into = gainPsi(track[index - 1], sample);
    const outOf = gainPsi(sample, track[index + 1]);
    return (
      (into.least > 0 && outOf.most < 0) || (into.most < 0 && outOf.least > 0)
    );
  }
  // Nothing lies beyond an end to confirm it, so it is believed only if the rest falls too.
  const rest = track.filter(other => other !== sample);
  return !lostAgainstEach(rest, STEADY_PSI);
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
      from =>
        from.psi - newest.psi >= LEAK_PSI &&
        othersChangePsi(from, newest).every(
          change => Math.abs(change) <= STEADY_PSI,
        ),
    )
    .map(from => lossBetween(from, newest, from.psi - newest.psi));
}

const othersToppedUp = (from, to) =>
  isSudden(from, to) &&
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

/** The largest `{lostPsi, lostOverMs}` that counts as a leak in a week's track, or null. */
export function findLeak(track) {
  if (track.length < 2) {
    return null;
  }
  return [...plainLosses(track), ...relativeLosses(sinceTopUp(track))].reduce(
    (worst, loss) => (worst?.lostPsi > loss.lostPsi ? worst : loss),
    null,
  );
}

/** Whether the wheel has kept up with the others for most of a week. */
export const holdsPressure = track =>
  track.length >= 2 &&
  track.at(-1).atMs - track[0].atMs >= HOLDING_MS &&
  !lostAgainstEach(track, STEADY_PSI);
