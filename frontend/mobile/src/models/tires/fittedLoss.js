// What a wheel lost against the others over a whole track, by a line that one odd value cannot move.
import { median } from 'd3-array';
import { isKnown, OTHERS } from './tireTrack';

/** Theil and Sen's median slope. Samples close in time would only measure the sensor's steps. */
function fittedFall(points) {
  const spanMs = points.at(-1).atMs - points[0].atMs;
  const falls = [];
  for (const from of points) {
    for (const to of points) {
      const apartMs = to.atMs - from.atMs;
      if (apartMs >= spanMs / 2) {
        falls.push(((from.leadPsi - to.leadPsi) * spanMs) / apartMs);
      }
    }
  }
  return median(falls);
}

/** For each other wheel with a working sensor, this wheel's `{atMs, leadPsi}` over it. */
const comparisonsIn = track =>
  OTHERS.map(other =>
    track
      .filter(({ othersPsi }) => isKnown(othersPsi[other]))
      .map(sample => ({
        atMs: sample.atMs,
        leadPsi: sample.psi - sample.othersPsi[other],
      })),
  ).filter(points => points.length >= 2);

// A line fitted across a step overshoots it, so the loss must also have been seen.
const fellBy = psi => points =>
  points.some(({ leadPsi }) => leadPsi - points.at(-1).leadPsi >= psi) &&
  fittedFall(points) >= psi;

/** The loss against the middle one of the others, so that a second faulty tire does not hide it. */
export const typicalLossPsi = track => median(comparisonsIn(track), fittedFall);

export function lostAgainstEach(track, psi) {
  const comparisons = comparisonsIn(track);
  return comparisons.length >= 2 && comparisons.every(fellBy(psi));
}

export const lostAgainstTwo = (track, psi) =>
  comparisonsIn(track).filter(fellBy(psi)).length >= 2;
