import { DAY_MS } from '@/utils/time';
import { isOpen, OPEN, resolvedWithin } from './episode';
import {
  gainPsi,
  isKnown,
  sampleOf,
  samplesSince,
  TOP_UP_PSI,
} from './tireTrack';

export const LOW_PSI = 38;
const LOW_SHARE_OF_RECOMMENDED = 0.9;
const RECOVERY_PSI = 1;
const RESUMES_WITHIN_MS = 7 * DAY_MS;

/** The pressure below which a wheel of this car is low. */
export function lowLimitPsi(reading, wheel) {
  const recommendedPsi = wheel.startsWith('f')
    ? reading.recommendedFrontPsi
    : reading.recommendedRearPsi;
  return Math.max(LOW_PSI, LOW_SHARE_OF_RECOMMENDED * (recommendedPsi ?? 0));
}

/** The limit that a low alert's tire fell below, or null if only the car's own warning raised it. */
export function limitPassedPsi({ tirePsi, wheel, limitPsi }) {
  const psi = limitPsi ?? LOW_PSI;
  return isKnown(tirePsi[wheel]) && tirePsi[wheel] < psi ? psi : null;
}

// Driving warms a tire by more than it needs to recover. Cooling with the others is no new fault.
const onlyCooled = (last, now, track) =>
  resolvedWithin(last, now, RESUMES_WITHIN_MS) &&
  [
    sampleOf(last.resolvedTirePsi, last.wheel, last.resolvedAtMs),
    ...samplesSince(track, last.resolvedAtMs),
  ].every(sample => gainPsi(sample, now).most > -TOP_UP_PSI);

export function reviewLow(last, { reading, wheel, now, track }) {
  const limitPsi = lowLimitPsi(reading, wheel);
  const isBelow = psi => isKnown(now.psi) && now.psi < psi;
  const warned = reading.warnedWheels?.includes(wheel);
  if (isOpen(last)) {
    // What raised the alert must be seen to have passed.
    const causeIsKnown =
      limitPassedPsi(last) === null ? warned === false : isKnown(now.psi);
    return {
      resolve: causeIsKnown && !warned && !isBelow(limitPsi + RECOVERY_PSI),
    };
  }
  if (!warned && !isBelow(limitPsi)) {
    return null;
  }
  return onlyCooled(last, now, track)
    ? { change: OPEN }
    : { raise: { limitPsi } };
}
