// A track is one wheel's samples, oldest first. A sample is `{atMs, psi, othersPsi}`.
import { median } from 'd3-array';
import { WHEELS } from '@/models/status/reading';

// Sensors report in steps of 0.36 psi, so these lie just over two steps and just under four.
export const NOISE_PSI = 0.75;
export const TOP_UP_PSI = 1.4;

const OTHERS = [0, 1, 2];

/** A sensor with nothing to say reports null or 0. */
export const isKnown = psi => psi > 0;

export const sampleOf = (tirePsi, wheel, atMs) => ({
  atMs,
  psi: tirePsi[wheel],
  othersPsi: WHEELS.filter(other => other !== wheel).map(
    other => tirePsi[other],
  ),
});

/** A parked car repeats what its sensors last said; each such value counts once, when first seen. */
export function trackOf(readings, wheel) {
  const repeats = (reading, before) =>
    before &&
    reading.tireSeenAtMs[wheel] !== null &&
    reading.tireSeenAtMs[wheel] === before.tireSeenAtMs[wheel] &&
    reading.tirePsi[wheel] === before.tirePsi[wheel];

  return readings
    .filter(({ tirePsi }) => isKnown(tirePsi[wheel]))
    .filter((reading, index, known) => !repeats(reading, known[index - 1]))
    .map(({ tirePsi, takenAtMs }) => sampleOf(tirePsi, wheel, takenAtMs))
    .filter(({ othersPsi }) => othersPsi.filter(isKnown).length >= 2);
}

/** How each other wheel known in both samples changed between them. */
export const othersChangePsi = (from, to) =>
  OTHERS.filter(
    other => isKnown(from.othersPsi[other]) && isKnown(to.othersPsi[other]),
  ).map(other => to.othersPsi[other] - from.othersPsi[other]);

/** The least and the most that the wheel gained on any other. Weather moves all four, and so cancels out. */
export function gainPsi(from, to) {
  const gains = othersChangePsi(from, to).map(
    change => to.psi - from.psi - change,
  );
  return gains.length === 0
    ? { least: 0, most: 0 }
    : { least: Math.min(...gains), most: Math.max(...gains) };
}

/** Whether air was added to this wheel. Sun and driving warm two or four together. */
export function toppedUp(from, to) {
  if (to.psi - from.psi <= NOISE_PSI) {
    return false;
  }
  const { least, most } = gainPsi(from, to);
  return least > NOISE_PSI && most >= TOP_UP_PSI;
}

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

/** The loss against the middle one of the others, so that a second faulty tire does not hide it. */
export const typicalLossPsi = track => median(comparisonsIn(track), fittedFall);

/** Whether the wheel lost `psi` or more over the track against each of the others. */
export function lostAgainstEach(track, psi) {
  const comparisons = comparisonsIn(track);
  // A line fitted across a step overshoots it, so the loss must also have been seen.
  const seenToFall = points => {
    const lastPsi = points.at(-1).leadPsi;
    return points.some(({ leadPsi }) => leadPsi - lastPsi >= psi);
  };
  return (
    comparisons.length >= 2 &&
    comparisons.every(seenToFall) &&
    comparisons.every(points => fittedFall(points) >= psi)
  );
}
