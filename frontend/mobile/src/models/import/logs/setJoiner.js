// Each file of a set tells of one part of the car, at times of its own.
import {
  blankReading,
  isCharging,
  isDriving,
  WHEELS,
} from '@/models/status/reading';
import { SNAPSHOT_FIELDS } from '@/models/status/readingFields';
import { DAY_MS, MINUTE_MS } from '@/utils/time';
import { createChargeMeter } from './chargeMeter';
import { joinedEntry } from './entries';

const ONE_LOOK_MS = MINUTE_MS;
const FRESH_MS = 15 * MINUTE_MS;
// While the car is parked these get a new row when they change, so the last one still holds.
const STANDING = ['odometerKm', 'lat', 'lng', 'locked', 'sentryOn'];
const STANDS_MS = 7 * DAY_MS;
// What a car may cover before the first row of a drive.
const FIRST_STRETCH_KM = 3;

const FIELDS = Object.keys(SNAPSHOT_FIELDS);

/** Rows of different files that follow each other closely are one look at the car. */
function looksIn(entries) {
  const looks = [];
  let look = [];
  for (const entry of entries) {
    const startsLook =
      look.length === 0 ||
      entry.takenAtMs - look[0].takenAtMs >= ONE_LOOK_MS ||
      look.some(({ source }) => source === entry.source);
    if (startsLook && entry.takenAtMs !== look.at(-1)?.takenAtMs) {
      looks.push((look = []));
    }
    look.push(entry);
  }
  return looks.map(some => some.map(({ read }) => read()));
}

/** For each look, the odometer at it or else at the next that has one. */
function odometersAhead(looks) {
  let aheadKm = null;
  return [...looks]
    .reverse()
    .map(parts => {
      aheadKm =
        parts.findLast(part => part.odometerKm !== null)?.odometerKm ?? aheadKm;
      return aheadKm;
    })
    .reverse();
}

/** A reading with each field's last value that still holds. */
function carriedTo({ vehicleId, takenAtMs }, lastWith, aheadKm) {
  const reading = blankReading(vehicleId, takenAtMs);
  const stop = lastWith.get('odometerKm');
  const hasMoved = aheadKm - stop?.odometerKm > FIRST_STRETCH_KM;
  for (const [field, part] of lastWith) {
    const isTire = WHEELS.includes(field);
    const stands = isTire || (!hasMoved && STANDING.includes(field));
    if (takenAtMs - part.takenAtMs > (stands ? STANDS_MS : FRESH_MS)) {
      continue;
    }
    if (isTire) {
      reading.tirePsi[field] = part.tirePsi[field];
      reading.tireSeenAtMs[field] = part.takenAtMs;
    } else {
      reading[field] = part[field];
    }
  }
  // A file with rows only while driving never tells of the parking.
  if (
    isCharging(reading) &&
    lastWith.get('chargingState').takenAtMs > stop?.takenAtMs
  ) {
    reading.gear = 'P';
  }
  return reading;
}

/** Gives `join(entries)`, which makes entries of whole readings from those of a set's rows. Both are oldest first, from call to call too. */
export function createSetJoiner() {
  // By field or wheel, the last row that held it.
  const lastWith = new Map();
  const meter = createChargeMeter();
  let rangeReadAtKm = null;
  let counters = null;

  function remember(part) {
    for (const field of FIELDS) {
      if (part[field] !== null) {
        lastWith.set(field, part);
      }
    }
    for (const wheel of WHEELS) {
      if (part.tirePsi[wheel] !== null) {
        lastWith.set(wheel, part);
      }
    }
  }

  function entryOf(parts, aheadKm) {
    parts.forEach(remember);
    const reading = carriedTo(parts.at(-1), lastWith, aheadKm);
    if (parts.includes(lastWith.get('rangeKm'))) {
      rangeReadAtKm = reading.odometerKm;
    } else if (reading.odometerKm !== rangeReadAtKm) {
      // An old range beside a new odometer would say that driving cost nothing.
      reading.rangeKm = reading.shownRangeKm = null;
    }
    // A file with rows only while charging never tells of the unplugging.
    if (isDriving(reading) && reading.chargingState !== null) {
      Object.assign(reading, { chargingState: 'Disconnected', chargerKw: 0 });
    }
    if (parts.includes(lastWith.get('chargingState'))) {
      counters = reading.energyAddedKwh === null ? meter(reading) : null;
    } else if (!isCharging(reading)) {
      counters = null;
    }
    return joinedEntry(reading, counters);
  }

  return entries => {
    const looks = looksIn(entries);
    const aheadKm = odometersAhead(looks);
    return looks.map((parts, index) => entryOf(parts, aheadKm[index]));
  };
}
