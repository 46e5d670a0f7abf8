import { SNAPSHOT_SPACING_MS } from '@/models/status/snapshotRules';
import { mergeByTime, standInsFor } from './overlap';

const turnsBetween = (earlier, later) =>
  !earlier ||
  !later ||
  earlier.gear !== later.gear ||
  earlier.chargingState !== later.chargingState ||
  earlier.energyAddedKwh - later.energyAddedKwh > 1 ||
  later.takenAtMs - earlier.takenAtMs > SNAPSHOT_SPACING_MS;

/**
 * What trips and charges need from a page of entries beyond its snapshots: the readings on both sides of each start,
 * stop and gap, and those with metered counters, which are an estimate and so are in no snapshot.
 */
export function turningPoints(entries, stored) {
  const readings = entries.map(({ reading, counters }) =>
    counters ? { ...reading, ...counters } : reading,
  );
  const turning = readings.filter(
    (reading, at) =>
      entries[at].counters ||
      turnsBetween(readings[at - 1], reading) ||
      turnsBetween(reading, readings[at + 1]),
  );
  return mergeByTime(turning, standInsFor(stored, readings));
}
