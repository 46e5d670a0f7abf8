// A trip or session keeps what its source recorded beside what the owner made of it. Later readings can then still
// add to it, and nothing counts twice when they are gone through again.
//
// `recordedStartMs` and `recordedEndMs` are null unless another time is shown in their place.

export const isFromCar = ({ source }) =>
  source === 'readings' || source === 'gap';

export const recordedStart = record =>
  record.recordedStartMs ?? record.startAtMs;

export const recordedEnd = record => record.recordedEndMs ?? record.endAtMs;

/** Below 0 for records that lie apart. */
export const sharedMs = (one, other) =>
  Math.min(recordedEnd(one), recordedEnd(other)) -
  Math.max(recordedStart(one), recordedStart(other));

/** The fields that give a record new times from its source, behind any that the owner has edited. */
export function recordedTimes(record, startAtMs, endAtMs) {
  const times = {
    startAtMs: record.startAtMs,
    endAtMs: record.endAtMs,
    [record.recordedStartMs === null ? 'startAtMs' : 'recordedStartMs']:
      startAtMs,
    [record.recordedEndMs === null ? 'endAtMs' : 'recordedEndMs']: endAtMs,
  };
  return { ...times, endAtMs: Math.max(times.startAtMs, times.endAtMs) };
}

/** The fields that put the times among the owner's `changes` in front of the recorded ones. */
export function editedTimes(record, { startAtMs, endAtMs }) {
  const ifRecorded = ms => (record.source === 'manual' ? null : ms);
  return {
    ...(startAtMs !== undefined && {
      startAtMs,
      recordedStartMs: ifRecorded(recordedStart(record)),
    }),
    ...(endAtMs !== undefined && {
      endAtMs,
      recordedEndMs: ifRecorded(recordedEnd(record)),
    }),
  };
}

/** The same readings always give the same ids. The whole VIN stays out, as ids are exported. */
export const derivedId = (vehicleId, kind, atMs) =>
  `${kind}-${vehicleId.slice(-6)}-${atMs}`;
