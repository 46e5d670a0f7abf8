import { SNAPSHOT_SPACING_MS } from '@/models/status/snapshotRules';
import { MINUTE_MS } from '@/utils/time';
import { mergeByTime, neighbours } from './overlap';

const LOG_COVERS_MS = 15 * MINUTE_MS;
// The counter sags by less while the car stands.
const RESTART_KWH = 1;

const readingOf = ({ read, counters }) => ({ ...read(), ...counters });

const turnsBetween = (earlier, later) =>
  !earlier ||
  !later ||
  earlier.gear !== later.gear ||
  earlier.chargingState !== later.chargingState ||
  earlier.energyAddedKwh - later.energyAddedKwh > RESTART_KWH ||
  later.takenAtMs - earlier.takenAtMs > SNAPSHOT_SPACING_MS;

/**
 * The log's own reading for the time of a stored snapshot, in a list that is empty unless the log covers that time.
 * The two may differ in clock and counter, and one snapshot out of step would look like a second charge.
 */
function standInFor({ takenAtMs }, entries) {
  const { before, after } = neighbours(entries, { takenAtMs });
  const reading =
    after?.takenAtMs - before?.takenAtMs <= LOG_COVERS_MS && readingOf(before);
  return reading.odometerKm && reading.rangeKm
    ? [{ ...reading, takenAtMs }]
    : [];
}

/**
 * What trips and charges need from a page of entries beyond its snapshots: the readings on both sides of each start,
 * stop and gap, and those with metered counters, which are an estimate and so are in no snapshot.
 */
export function turningPoints(entries, stored) {
  const turning = entries.filter(
    (entry, at) =>
      entry.counters ||
      turnsBetween(entries[at - 1], entry) ||
      turnsBetween(entry, entries[at + 1]),
  );
  return mergeByTime(
    turning.map(readingOf),
    stored.flatMap(snapshot => standInFor(snapshot, entries)),
  );
}
