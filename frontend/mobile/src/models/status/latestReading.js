import { formatMoment } from '@/utils/time';
import { blankReading, WHEELS } from './reading';
import { READING_FIELDS } from './readingFields';

const LASTING = Object.keys(READING_FIELDS).filter(
  field => READING_FIELDS[field].lasting,
);

/** A latest reading as it was stored, with the fields added since then unknown. */
export const withEveryField = stored => ({ ...blankReading(), ...stored });

/**
 * The newest reading, with what it lacks filled in from the one before.
 * `carriedFromMs` dates each value filled in that way, by field or wheel.
 */
export function mergeLatest(previous, reading) {
  const latest = {
    ...reading,
    tirePsi: { ...reading.tirePsi },
    tireSeenAtMs: { ...reading.tireSeenAtMs },
    carriedFromMs: {},
  };
  if (!previous) {
    return latest;
  }
  for (const field of LASTING) {
    if (reading[field] === null && previous[field] !== null) {
      latest[field] = previous[field];
      latest.carriedFromMs[field] = knownAtMs(previous, field);
    }
  }
  for (const wheel of WHEELS) {
    if (reading.tirePsi[wheel] === null && previous.tirePsi[wheel] !== null) {
      latest.tirePsi[wheel] = previous.tirePsi[wheel];
      latest.tireSeenAtMs[wheel] = previous.tireSeenAtMs[wheel];
      latest.carriedFromMs[wheel] = knownAtMs(previous, wheel);
    }
  }
  return latest;
}

/** When the car last reported a field or wheel of the latest reading. */
export const knownAtMs = (latest, field) =>
  latest.carriedFromMs[field] ?? latest.takenAtMs;

/** "as of 14:02" for a value that is older than the reading, else null. */
export const carriedNote = ({ carriedFromMs }, field, nowMs) =>
  field in carriedFromMs
    ? `as of ${formatMoment(carriedFromMs[field], nowMs)}`
    : null;
