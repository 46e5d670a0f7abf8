// A track is one wheel's samples, oldest first. A sample is `{atMs, sensedAtMs, psi, othersPsi}`.
import { ascending, mean, median } from 'd3-array';
import { WHEELS } from '@/models/status/reading';

// Sensors report in steps of 0.36 psi, so these lie just over two steps and just under four.
export const NOISE_PSI = 0.75;
export const TOP_UP_PSI = 1.4;
// Sun and driving warm a side or an axle together, so two tires must move more than one.
const PAIR_MOVE_PSI = 2.5;
// Limits are inclusive, and 42.3 - 40.3 is a hair under 2 in floating point.
export const ROUNDING_PSI = 1e-6;
export const STEADY_PSI = 0.5 + ROUNDING_PSI;

export const OTHERS = [0, 1, 2];

/** A sensor with nothing to say reports null or 0. */
export const isKnown = psi => psi > 0;

export const sampleOf = (tirePsi, wheel, atMs, seenAtMs) => ({
  atMs,
  sensedAtMs: seenAtMs ?? atMs,
  psi: tirePsi[wheel],
  othersPsi: WHEELS.filter(other => other !== wheel).map(
    other => tirePsi[other],
  ),
});

/**
 * The samples since `sinceMs` and the last one before, which is all that a rarely read car may have to compare with.
 * A parked car repeats what its sensors last said; each such value counts once.
 */
export function trackOf(readings, wheel, sinceMs) {
  const repeats = (reading, other) =>
    other &&
    reading.tireSeenAtMs[wheel] !== null &&
    reading.tireSeenAtMs[wheel] === other.tireSeenAtMs[wheel] &&
    reading.tirePsi[wheel] === other.tirePsi[wheel];
  const isWanted = (reading, next) =>
    reading.takenAtMs >= sinceMs ||
    (next?.takenAtMs >= sinceMs && !repeats(reading, next));

  return readings
    .filter(({ tirePsi }) => isKnown(tirePsi[wheel]))
    .filter((reading, index, known) => isWanted(reading, known[index + 1]))
    .filter((reading, index, wanted) => !repeats(reading, wanted[index - 1]))
    .map(({ tirePsi, takenAtMs, tireSeenAtMs }) =>
      sampleOf(tirePsi, wheel, takenAtMs, tireSeenAtMs[wheel]),
    )
    .filter(({ othersPsi }) => othersPsi.filter(isKnown).length >= 2);
}

export const samplesSince = (track, sinceMs = -Infinity) =>
  track.filter(({ atMs }) => atMs >= sinceMs);

const othersKnownIn = (from, to) =>
  OTHERS.filter(
    other => isKnown(from.othersPsi[other]) && isKnown(to.othersPsi[other]),
  );

/** How each other wheel known in both samples changed between them. */
export const othersChangePsi = (from, to) =>
  othersKnownIn(from, to).map(
    other => to.othersPsi[other] - from.othersPsi[other],
  );

export const othersSteady = (from, to) =>
  othersChangePsi(from, to).every(change => Math.abs(change) <= STEADY_PSI);

/** What the wheel gained on the others, from the `least` to the `most`. Weather moves all four, and so cancels out. */
export function gainPsi(from, to) {
  const gains = othersChangePsi(from, to)
    .map(change => to.psi - from.psi - change)
    .sort(ascending);
  return {
    least: gains[0] ?? 0,
    secondLeast: gains[1] ?? 0,
    secondMost: gains.at(-2) ?? 0,
    most: gains.at(-1) ?? 0,
  };
}

/** Whether air was added to this wheel, alone or with one other. It may read lower all the same, if it has cooled. */
export function toppedUp(from, to) {
  const { least, secondMost, most } = gainPsi(from, to);
  return (
    (least > NOISE_PSI && most >= TOP_UP_PSI) || secondMost >= PAIR_MOVE_PSI
  );
}

export const isBehindOthers = ({ psi, othersPsi }) =>
  median(othersPsi.filter(isKnown)) - psi > NOISE_PSI;

const spread = values => Math.max(...values) - Math.min(...values);

/** Whether this wheel now carries a softer one of the car's tires: the same pressures are there, in other places. */
export function rotated(from, to) {
  const others = othersKnownIn(from, to);
  const [before, after] = [from, to].map(({ psi, othersPsi }) =>
    [psi, ...others.map(other => othersPsi[other])].sort(ascending),
  );
  const changesByRank = after.map((psi, rank) => psi - before[rank]);
  // Sun that moves to the other side swaps two pairs of pressures too, but by less.
  const fell =
    gainPsi(from, to).most <= -TOP_UP_PSI ||
    to.psi - from.psi - mean(changesByRank) <= -PAIR_MOVE_PSI;
  return (
    fell &&
    spread(othersChangePsi(from, to)) - spread(changesByRank) > NOISE_PSI
  );
}
