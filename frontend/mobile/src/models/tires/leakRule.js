// A loss is `{lostPsi, lostOverMs}`.
import { DAY_MS, HOUR_MS } from '@/utils/time';
import { lostAgainstEach, lostAgainstTwo, typicalLossPsi } from './fittedLoss';
import { SUDDEN_MS, withoutOddSamples } from './oddSamples';
import {
  gainPsi,
  isBehindOthers,
  NOISE_PSI,
  othersSteady,
  rotated,
  ROUNDING_PSI,
  samplesSince,
  STEADY_PSI,
  TOP_UP_PSI,
  toppedUp,
} from './tireTrack';

export const LEAK_WINDOW_MS = 7 * DAY_MS;

const LEAK_PSI = 2 - ROUNDING_PSI;
// More than sun gives one side, or a load one axle.
const PAIR_LEAK_PSI = 3 - ROUNDING_PSI;
// Too much to wait for a second value, whatever the other wheels did.
const URGENT_PSI = 5;
const PUNCTURE_PSI_PER_MS = 0.5 / HOUR_MS;

// The shorter spans find a leak that began late in the week.
const FITTED_SPANS_MS = [
  Infinity,
  LEAK_WINDOW_MS,
  4 * DAY_MS,
  2 * DAY_MS,
  DAY_MS,
];
const HOLDING_MS = 5 * DAY_MS;

export const isPuncture = ({ lostPsi, lostOverMs }) =>
  lostPsi >= Math.max(LEAK_PSI, PUNCTURE_PSI_PER_MS * lostOverMs);

/** A puncture is worse than any slow leak. */
export const isWorse = (loss, other) =>
  (isPuncture(loss) - isPuncture(other) || loss.lostPsi - other.lostPsi) > 0;

export const worstOf = losses =>
  losses
    .filter(Boolean)
    .reduce(
      (worst, loss) => (worst && isWorse(worst, loss) ? worst : loss),
      null,
    );

/** A limit for a week, stretched to samples that lie further apart. */
const proRata = (psi, from, to) =>
  psi * Math.max(1, (to.atMs - from.atMs) / LEAK_WINDOW_MS);

// A parked car's value can be days older than the reading that brought it.
const lossBetween = (from, to, lostPsi) => ({
  lostPsi,
  lostOverMs: Math.max(to.atMs - from.atMs, to.sensedAtMs - from.sensedAtMs),
});

/** Falls of 2 psi a week or more to the newest sample while the other wheels moved by half a psi or less. */
function plainLosses(track) {
  const newest = track.at(-1);
  return track
    .filter(
      from =>
        from.psi - newest.psi >= proRata(LEAK_PSI, from, newest) &&
        othersSteady(from, newest),
    )
    .map(from => lossBetween(from, newest, from.psi - newest.psi));
}

const othersToppedUp = (from, to) =>
  to.atMs - from.atMs < SUDDEN_MS &&
  from.psi - to.psi <= NOISE_PSI &&
  gainPsi(from, to).most <= -TOP_UP_PSI;

/** The samples since the last top-up or rotation. No line can be fitted across one. */
function sinceServiced(track) {
  const start = track.findLastIndex(
    (sample, index) =>
      index === 0 ||
      [toppedUp, othersToppedUp, rotated].some(happened =>
        happened(track[index - 1], sample),
      ),
  );
  return track.slice(start);
}

const leaksAlone = track =>
  lostAgainstEach(track, proRata(LEAK_PSI, track[0], track.at(-1)));

// Its own fall tells this from air added to the other two, and ending behind them from sun that has gone.
function leaksWithAnother(track) {
  const newest = track.at(-1);
  const psi = proRata(PAIR_LEAK_PSI, track[0], newest);
  return (
    track[0].psi - newest.psi >= psi &&
    isBehindOthers(newest) &&
    lostAgainstTwo(track, psi)
  );
}

/** The loss from each sample to the newest, against the other wheel that `rank` names in `gainPsi`. */
const lossesAgainst = (rank, track) =>
  track.map(from =>
    lossBetween(from, track.at(-1), -gainPsi(from, track.at(-1))[rank]),
  );

/** Falls against the other wheels, which still show when the weather moves all four. */
function relativeLosses(track) {
  const spans = FITTED_SPANS_MS.map(spanMs =>
    samplesSince(track, track.at(-1).atMs - spanMs),
  );
  if (spans.some(leaksAlone)) {
    return lossesAgainst('most', track);
  }
  return spans.some(leaksWithAnother)
    ? lossesAgainst('secondLeast', track)
    : [];
}

/** The worst loss that counts as a leak in a track without odd samples, or null. */
export const findLeak = track =>
  track.length < 2
    ? null
    : worstOf([...plainLosses(track), ...relativeLosses(sinceServiced(track))]);

/** The same for losses that take the newest sample at its word, since the next may be days away. */
export function findUnconfirmedLeak(track) {
  const believed = [
    ...withoutOddSamples(track.slice(0, -1)),
    ...track.slice(-1),
  ];
  const urgent = lossesAgainst('most', sinceServiced(believed)).filter(
    loss => loss.lostPsi >= URGENT_PSI && isPuncture(loss),
  );
  return worstOf([...plainLosses(believed), ...urgent]);
}

/** Whether the wheel has kept up with the others for most of a week, with no air added. */
export function holdsPressure(track) {
  const untouched = sinceServiced(track);
  return (
    untouched.length >= 2 &&
    untouched.at(-1).atMs - untouched[0].atMs >= HOLDING_MS &&
    typicalLossPsi(untouched) < STEADY_PSI
  );
}
