import { least } from 'd3-array';
import { MINUTE_MS } from '@/utils/time';
import { fullRangeKmOf } from './capacity';
import {
  durationOf,
  happensBetween,
  readingsBeside,
  readingsDuring,
} from './spans';

// Records follow every reading, but only one in five minutes is a snapshot.
const SAME_MOMENT_MS = 6 * MINUTE_MS;

const apartMs = (reading, atMs) => Math.abs(reading.takenAtMs - atMs);
const nearestTo = (atMs, readings) =>
  least(readings, reading => apartMs(reading, atMs));

/** Carries a reading that was taken during a charge along that charge, at its average pace. */
function alongCharge(atMs, { readings, moves, kwhPerRangeKm }) {
  const charge = moves.find(
    ({ kind, estimated, startAtMs, endAtMs }) =>
      kind === 'charge' && !estimated && startAtMs <= atMs && atMs <= endAtMs,
  );
  const reading = charge && nearestTo(atMs, readingsDuring(charge, readings));
  const capacityKwh = reading && fullRangeKmOf(reading) * kwhPerRangeKm;
  if (!capacityKwh) {
    return null;
  }
  const share = (atMs - reading.takenAtMs) / durationOf(charge);
  const pct =
    reading.socPct + (100 * share * charge.sessions[0].kwh) / capacityKwh;
  return { pct: Math.round(Math.min(100, Math.max(0, pct))), measured: false };
}

/**
 * The charge at a time as `{pct, measured}`, or null. `known` holds the `readings` that have a level, the `moves`
 * (every event but parking) and the car's `kwhPerRangeKm`.
 */
export function chargeLevelAt(atMs, known) {
  const isMeasured = reading => apartMs(reading, atMs) <= SAME_MOMENT_MS;
  const onlyParkedSince = ({ takenAtMs }) =>
    !happensBetween(
      known.moves,
      Math.min(takenAtMs, atMs),
      Math.max(takenAtMs, atMs),
    );
  const nearest = nearestTo(
    atMs,
    readingsBeside(atMs, known.readings).filter(
      reading => reading && (isMeasured(reading) || onlyParkedSince(reading)),
    ),
  );
  return nearest
    ? { pct: nearest.socPct, measured: isMeasured(nearest) }
    : alongCharge(atMs, known);
}
