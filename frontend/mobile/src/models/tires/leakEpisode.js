import { DAY_MS } from '@/utils/time';
import { isOpen, OPEN, resolvedWithin } from './episode';
import {
  findLeak,
  findUnconfirmedLeak,
  holdsPressure,
  isWorse,
  worstOf,
} from './leakRule';
import { withoutOddSamples } from './oddSamples';
import {
  isBehindOthers,
  isKnown,
  sampleOf,
  samplesSince,
  toppedUp,
} from './tireTrack';

const RESUMES_WITHIN_MS = 3 * DAY_MS;

/** A gain on a later, lower sample counts only if it caught up with the others, since that sample may have been odd. */
const refilledSince = (alert, sample, track) =>
  toppedUp(sampleOf(alert.tirePsi, alert.wheel, alert.detectedAtMs), sample) ||
  (!isBehindOthers(sample) &&
    samplesSince(track, alert.detectedAtMs).some(
      from => from.atMs < sample.atMs && toppedUp(from, sample),
    ));

function restedOnOddSample(alert, track) {
  const earlier = track.slice(0, -1);
  const sample = earlier.at(-1);
  return (
    sample?.psi === alert.tirePsi[alert.wheel] &&
    !withoutOddSamples(earlier).includes(sample)
  );
}

function reviewOpenLeak(alert, now, track) {
  if (refilledSince(alert, now, track)) {
    return restedOnOddSample(alert, track)
      ? { withdraw: true }
      : { resolve: true };
  }
  const believed = withoutOddSamples(track);
  const leak = worstOf([findUnconfirmedLeak(track), findLeak(believed)]);
  if (leak) {
    return isWorse(leak, alert) ? { change: leak } : null;
  }
  return { resolve: holdsPressure(believed) };
}

function refillWasOneOddSample(alert, now, believed) {
  if (!resolvedWithin(alert, now, RESUMES_WITHIN_MS)) {
    return false;
  }
  const before = believed.findLast(({ atMs }) => atMs < alert.resolvedAtMs);
  const showsRefill = sample =>
    refilledSince(alert, sample, believed) ||
    (before && toppedUp(before, sample));
  return (
    ![...samplesSince(believed, alert.resolvedAtMs), now].some(showsRefill) &&
    findLeak(believed) !== null
  );
}

export function reviewLeak(last, { now, track }) {
  if (!isKnown(now.psi)) {
    return null;
  }
  if (isOpen(last)) {
    return reviewOpenLeak(last, now, track);
  }
  const believed = withoutOddSamples(track);
  const leak = findLeak(samplesSince(believed, last?.resolvedAtMs));
  if (!leak && refillWasOneOddSample(last, now, believed)) {
    return { change: OPEN };
  }
  const unconfirmed = findUnconfirmedLeak(
    samplesSince(track, last?.resolvedAtMs),
  );
  return { raise: worstOf([unconfirmed, leak]) };
}
