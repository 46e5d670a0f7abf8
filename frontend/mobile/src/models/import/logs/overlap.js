// How imported readings fit in among a car's stored snapshots. Every list here is oldest first.
import { bisector } from 'd3-array';
import {
  SNAPSHOT_SPACING_MS,
  withEstimates,
} from '@/models/status/snapshotRules';

// A log may round the odometer to whole miles.
const ODOMETER_SLACK_KM = 1;

const timeOf = reading => reading.takenAtMs;
const placeAfter = bisector(timeOf).right;

export function neighbours(readings, { takenAtMs }) {
  const place = placeAfter(readings, takenAtMs);
  return { before: readings[place - 1], after: readings[place] };
}

/** The entries that can be true beside the `stored` snapshots: an odometer never runs backwards. */
export function agreeingWith(stored, entries) {
  const marks = stored.filter(({ odometerKm }) => odometerKm !== null);
  function agrees(entry) {
    const { before, after } = neighbours(marks, entry);
    const km = entry.odometerKm || NaN;
    return !(
      before?.odometerKm - km > ODOMETER_SLACK_KM ||
      km - after?.odometerKm > ODOMETER_SLACK_KM
    );
  }
  return marks.length === 0 ? entries : entries.filter(agrees);
}

const isClearOf = (stored, entry) =>
  !Object.values(neighbours(stored, entry)).some(
    other => Math.abs(other?.takenAtMs - entry.takenAtMs) < SNAPSHOT_SPACING_MS,
  );

/** The snapshots to add, spaced from each other and from the `stored` ones. */
export function snapshotsAmong(entries, stored) {
  const snapshots = [];
  let dueAtMs = -Infinity;
  for (const entry of entries) {
    if (entry.takenAtMs >= dueAtMs && isClearOf(stored, entry)) {
      snapshots.push(withEstimates(entry.read()));
      dueAtMs = entry.takenAtMs + SNAPSHOT_SPACING_MS;
    }
  }
  return snapshots;
}

/** Both lists as one. Of two readings at the same time, the `preferred` one stays. */
export const mergeByTime = (preferred, others) =>
  [...preferred, ...others]
    .sort((a, b) => timeOf(a) - timeOf(b))
    .filter((reading, at, all) => timeOf(reading) !== all[at - 1]?.takenAtMs);
