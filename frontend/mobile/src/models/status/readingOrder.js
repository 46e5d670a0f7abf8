// An older reading never replaces a newer one, and no wrong clock keeps a later one out.
import { SECOND_MS } from '@/utils/time';
import { hasMovedSince } from './reading';

// The most by which the delays of two replies can differ.
const DELAY_SPREAD_MS = 30 * SECOND_MS;

/** A stored reading dated in the future shows that a clock was wrong, so it outranks none that has just arrived. */
export const replacesLatest = (reading, latest, nowMs) =>
  latest === null ||
  reading.takenAtMs > latest.takenAtMs ||
  (reading.takenAtMs <= nowMs && nowMs < latest.takenAtMs);

/**
 * Dates by the request a reading that only a slow clock in the car makes look old. That shows in an odometer that has
 * advanced, or in a clock that has kept step with the phone's since the reply before, whose time is `pace.carTimeMs`.
 */
export function correctForSlowClock(reading, { previous, pace, nowMs }) {
  const carElapsedMs = reading.takenAtMs - (pace?.carTimeMs ?? Infinity);
  const clockRuns =
    carElapsedMs > 0 &&
    Math.abs(nowMs - pace.askedAtMs - carElapsedMs) < DELAY_SPREAD_MS;
  return reading.takenAtMs <= previous?.takenAtMs &&
    (clockRuns || hasMovedSince(previous, reading))
    ? { ...reading, takenAtMs: Math.max(reading.takenAtMs, nowMs) }
    : reading;
}
