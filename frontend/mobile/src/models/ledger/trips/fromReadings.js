import {
  derivedId,
  recordedStart,
  recordedTimes,
} from '@/models/ledger/recorded';
import { isDriving } from '@/models/status/reading';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';
import { newTrip } from './trip';

// Less is left on the odometer, for the next trip to count.
const SHORTEST_TRIP_KM = 0.05;
// Two readings belong to one drive if the way between them, at a town's pace, leaves no time for a long stop.
const ONE_DRIVE = { kmh: 30, longestStopMs: 15 * MINUTE_MS, withinMs: HOUR_MS };
// A short way between a drive's reading and a distant one is just leaving or finding a parking space.
const PARKING = { km: 1, kmh: 20 };
// Where the gear is unknown, a shorter standstill is traffic.
const LONGEST_HALT_MS = 5 * MINUTE_MS;
const GREATEST_LEAP = { km: 1000, kmh: 250 };
// Beyond these multiples of the rated consumption, the range also moved for another reason, such as an unseen charge.
const BELIEVABLE_USE = { least: 0.5, most: 2.5 };
const LEAST_MEASURED_SHARE = 0.5;

/** Whether a car can have got from one odometer reading to the other. */
export function canFollow(earlier, later) {
  const km = later.odometerKm - earlier.odometerKm;
  const hours = (later.atMs - earlier.atMs) / HOUR_MS;
  return (
    km >= -PARKING.km && km <= GREATEST_LEAP.km + GREATEST_LEAP.kmh * hours
  );
}

function fitsOneDrive(from, to) {
  const gapMs = to.atMs - from.atMs;
  const drivingMs =
    ((to.odometerKm - from.odometerKm) / ONE_DRIVE.kmh) * HOUR_MS;
  return (
    gapMs <= ONE_DRIVE.withinMs && gapMs - drivingMs <= ONE_DRIVE.longestStopMs
  );
}

const observationOf = reading => ({
  atMs: reading.takenAtMs,
  odometerKm: reading.odometerKm,
  rangeKm: reading.rangeKm,
  lat: reading.lat,
  lng: reading.lng,
  driving: reading.gear === null ? null : isDriving(reading),
});

const kmSinceRangeOf = (from, km) => (from.kmSinceRange ?? 0) + km;

/** Works out what an observation's reply lacked from the one before. */
function complete(seen, from) {
  seen.odometerKm = Math.max(seen.odometerKm, from.odometerKm);
  const km = seen.odometerKm - from.odometerKm;
  const hasMoved = km >= SHORTEST_TRIP_KM;
  seen.driving ??= hasMoved && fitsOneDrive(from, seen);
  if (seen.lat === null && !hasMoved) {
    seen.lat = from.lat;
    seen.lng = from.lng;
  }
  if (seen.rangeKm === null) {
    seen.rangeKm = from.rangeKm;
    seen.kmSinceRange = kmSinceRangeOf(from, km);
  }
}

/** When the car covered the way between two observations, and whether that was seen or is only a window. */
function timeLeg(from, to, km) {
  const window = { startAtMs: from.atMs, endAtMs: to.atMs };
  if (!from.driving && !to.driving) {
    return { ...window, source: 'gap' };
  }
  if (fitsOneDrive(from, to)) {
    return { ...window, source: 'readings' };
  }
  if (km > PARKING.km) {
    return { ...window, source: 'gap' };
  }
  const parkingMs = Math.ceil((km / PARKING.kmh) * HOUR_MS);
  const startAtMs = from.driving ? from.atMs : to.atMs - parkingMs;
  return {
    startAtMs,
    endAtMs: startAtMs + parkingMs,
    source: 'readings',
    mostlyParked: true,
  };
}

/** `use` is the rated range spent over `km`, which may be only a part of the trip. */
function energyOf({ recordedKm, source }, use, kwhPerRangeKm) {
  const rate = use.rangeKm / use.km;
  const believable =
    source === 'gap'
      ? rate >= BELIEVABLE_USE.least && rate <= BELIEVABLE_USE.most
      : rate > 0;
  return believable && use.km >= recordedKm * LEAST_MEASURED_SHARE
    ? recordedKm * rate * kwhPerRangeKm
    : null;
}

/** Enters the way between two observations in the book, as a trip or as more of `openTrip`. */
function enterLeg(book, from, to, openTrip) {
  const { vehicleId, kwhPerRangeKm } = book;
  const km = to.odometerKm - from.odometerKm;
  const { mostlyParked, ...leg } = timeLeg(from, to, km);
  const begun = leg.source === 'readings' ? openTrip : null;
  if (!begun && km < SHORTEST_TRIP_KM) {
    to.odometerKm = from.odometerKm;
    return;
  }

  const use = begun ? { ...from.use } : { km: 0, rangeKm: 0 };
  if (
    !mostlyParked &&
    !to.kmSinceRange &&
    ![from.rangeKm, kwhPerRangeKm].includes(null)
  ) {
    use.km += kmSinceRangeOf(from, km);
    use.rangeKm += from.rangeKm - to.rangeKm;
  }
  const trip = begun
    ? { ...begun }
    : newTrip({
        ...leg,
        id: derivedId(vehicleId, 'trip', to.atMs),
        vehicleId,
        distanceKm: 0,
        startLat: from.lat,
        startLng: from.lng,
      });
  Object.assign(trip, recordedTimes(trip, recordedStart(trip), leg.endAtMs));
  trip.endLat = to.lat;
  trip.endLng = to.lng;
  trip.recordedKm += km;
  trip.recordedKwh = energyOf(trip, use, kwhPerRangeKm);
  book.trips.set(trip.id, trip);
  if (to.driving && leg.source === 'readings' && leg.endAtMs === to.atMs) {
    Object.assign(to, { tripId: trip.id, use });
  }
}

/**
 * Enters the odometer's advance since the last reading in the book (see ../fold.js). `chargedKm` is the range that
 * charging has added meanwhile.
 */
export function followOdometer(book, reading, chargedKm) {
  const last = book.odometer;
  if (last && last.rangeKm !== null) {
    last.rangeKm += chargedKm;
  }
  const seen = observationOf(reading);
  if (!seen.odometerKm) {
    return;
  }
  if (!last) {
    book.odometer = seen;
    return;
  }
  // An odometer that leaps or runs back is doubted, until the next reading bears it out.
  const from = canFollow(last, seen) ? last : last.doubted;
  if (!from || !canFollow(from, seen)) {
    last.doubted = seen;
    return;
  }
  const trip = book.trips.get(from.tripId);
  const openTrip = trip?.statedKm === null ? trip : null;
  const isHalted =
    openTrip &&
    seen.driving === null &&
    seen.odometerKm - from.odometerKm < SHORTEST_TRIP_KM &&
    seen.atMs - from.atMs < LONGEST_HALT_MS;
  if (!isHalted) {
    complete(seen, from);
    enterLeg(book, from, seen, openTrip);
    book.odometer = seen;
  }
}
