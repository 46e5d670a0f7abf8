// How imported readings fit in among a car's stored snapshots. Every list here is oldest first.
import { bisector } from 'd3-array';
import {
  SNAPSHOT_SPACING_MS,
  withEstimates,
} from '@/models/status/snapshotRules';
import { MINUTE_MS } from '@/utils/time';

// A log may round the odometer to whole miles.
const ODOMETER_SLACK_KM = 1;
const LOG_COVERS_MS = 15 * MINUTE_MS;

const timeOf = reading => reading.takenAtMs;
const placeAfter = bisector(timeOf).right;

function neighbours(readings, { takenAtMs }) {
  const place = placeAfter(readings, takenAtMs);
  return { before: readings[place - 1], after: readings[place] };
}

/** The entries that can be true beside the `stored` snapshots: an odometer never runs backwards. */
export function agreeingWith(stored, entries) {
  const marks = stored.filter(({ odometerKm }) => odometerKm !== null);
  function agrees({ reading }) {
    const { before, after } = neighbours(marks, reading);
    const km = reading.odometerKm ?? NaN;
    return !(
      before?.odometerKm - km > ODOMETER_SLACK_KM ||
      km - after?.odometerKm > ODOMETER_SLACK_KM
    );
  }
  return marks.length === 0 ? entries : entries.filter(agrees);
}

/** The snapshots to add, spaced from each other and from the `stored` ones. */
export function snapshotsAmong(entries, stored) {
  const snapshots = [];
  let dueAtMs = -Infinity;
  for (const { reading } of entries) {
    const isNear = other =>
      Math.abs(other?.takenAtMs - reading.takenAtMs) < SNAPSHOT_SPACING_MS;
    if (
      reading.takenAtMs >= dueAtMs &&
      !Object.values(neighbours(stored, reading)).some(isNear)
    ) {
      snapshots.push(withEstimates(reading));
      dueAtMs = reading.takenAtMs + SNAPSHOT_SPACING_MS;
    }
  }
  return snapshots;
}

/**
 * The log's own reading for the time of each `stored` snapshot that it covers. The two may differ in clock and counter,
 * and one snapshot out of step would look like a second charge.
 */
export function standInsFor(stored, readings) {
  const isWhole = reading =>
    reading && reading.odometerKm !== null && reading.rangeKm !== null;
  return stored.flatMap(({ takenAtMs }) => {
    const { before, after } = neighbours(readings, { takenAtMs });
    return [before, after].every(isWhole) &&
      timeOf(after) - timeOf(before) <= LOG_COVERS_MS
      ? [{ ...before, takenAtMs }]
      : [];
  });
}

/** Both lists as one. Of two readings at the same time, the `preferred` one stays. */
export const mergeByTime = (preferred, others) =>
  [...preferred, ...others]
    .sort((a, b) => timeOf(a) - timeOf(b))
    .filter((reading, at, all) => timeOf(reading) !== all[at - 1]?.takenAtMs);
