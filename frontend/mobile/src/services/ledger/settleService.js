import { max, min } from 'd3-array';
import {
  isFromCar,
  recordedEnd,
  recordedStart,
  sharedMs,
} from '@/models/ledger/recorded';

/**
 * The stored trips or sessions that a change to `changed` can affect: those within `apartMs` of them, directly or
 * through one another. The car's own records take nothing from each other.
 */
export async function recordsAround(db, repository, changed, apartMs = 0) {
  const linked = new Map();
  for (let latest = changed; latest.length > 0;) {
    const records = latest;
    const claims = records.filter(record => !isFromCar(record));
    const nearby = await repository.overlapping(db, {
      vehicleId: records[0].vehicleId,
      startAtMs: min(records, recordedStart) - apartMs,
      endAtMs: max(records, recordedEnd) + apartMs,
    });
    latest = nearby.filter(
      other =>
        !linked.has(other.id) &&
        (isFromCar(other) ? claims : records).some(
          record => sharedMs(record, other) >= -apartMs,
        ),
    );
    latest.forEach(record => linked.set(record.id, record));
  }
  return [...linked.values()];
}

/**
 * The records to settle again once some are `removed` and others `added` or changed. `before` holds changed ones as
 * they were, since they may have moved.
 */
export async function recordsAfter(db, repository, change, apartMs) {
  const { removed = [], added = [], before = [] } = change;
  const changed = [...removed, ...added, ...before];
  const ids = new Set(changed.map(({ id }) => id));
  const around = await recordsAround(db, repository, changed, apartMs);
  return [...around.filter(({ id }) => !ids.has(id)), ...added];
}
