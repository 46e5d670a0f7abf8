import { isDriving } from '@/models/status/reading';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';
import { newTrip } from './trip';

// Less is left on the odometer, for the next trip to count.
const SHORTEST_TRIP_KM = 0.05;
// Two readings belong to one drive if the way between them, at a town's pace, leaves no time for a long stop.
const ONE_DRIVE = { kmh: 30, longestStopMs: 15 * MINUTE_MS, withinMs: HOUR_MS };
// A short way between a drive's reading and a distant one is just leaving or finding a parking space.
const PARKING = { km: 1, kmh: 20 };
const GREATEST_LEAP = { km: 1000, kmh: 250 };
// Beyond these multiples of the rated consumption, the range also moved for another reason, such as an unseen charge.
const BELIEVABLE_USE = { least: 0.5, most: 2.5 };
const LEAST_MEASURED_SHARE = 0.5;

function canFollow(earlier, later) {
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

/** An observation with what its reply lacked worked out from the one before. */
function completed(seen, from) {
  const odometerKm = Math.max(seen.odometerKm, from.odometerKm);
  const km = odometerKm - from.odometerKm;
  const hasMoved = km >= SHORTEST_TRIP_KM;
  return {
    ...seen,
    odometerKm,
    driving: seen.driving ?? (hasMoved && fitsOneDrive(from, seen)),
    ...(seen.lat === null && !hasMoved && { lat: from.lat, lng: from.lng }),
    ...(seen.rangeKm === null && {
      rangeKm: from.rangeKm,
      kmSinceRange: kmSinceRangeOf(from, km),
    }),
  };
}

/** A cursor with the range that charging has added since. */
const recharged = (cursor, { addedKwh, kwhPerRangeKm }) =>
  cursor.rangeKm === null || kwhPerRangeKm === null
    ? cursor
    : { ...cursor, rangeKm: cursor.rangeKm + addedKwh / kwhPerRangeKm };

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
function energyOf({ distanceKm, source }, use, kwhPerRangeKm) {
  const rate = use.rangeKm / use.km;
  const believable =
    source === 'gap'
      ? rate >= BELIEVABLE_USE.least && rate <= BELIEVABLE_USE.most
      : rate > 0;
  return believable && use.km >= distanceKm * LEAST_MEASURED_SHARE
    ? distanceKm * rate * kwhPerRangeKm
    : null;
}

function extendTrip(from, to, { openTrip, kwhPerRangeKm, identity }) {
  const km = to.odometerKm - from.odometerKm;
  const { mostlyParked, ...leg } = timeLeg(from, to, km);
  const begun =
    leg.source === 'readings' && !openTrip?.edited ? openTrip : null;
  if (!begun && km < SHORTEST_TRIP_KM) {
    return { cursor: { ...to, odometerKm: from.odometerKm }, trip: null };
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
  const route = {
    ...(begun ?? {
      ...identity,
      ...leg,
      startLat: from.lat,
      startLng: from.lng,
    }),
    endAtMs: leg.endAtMs,
    endLat: to.lat,
    endLng: to.lng,
    distanceKm: (begun?.recordedKm ?? 0) + km,
  };
  const goesOn =
    to.driving && leg.source === 'readings' && leg.endAtMs === to.atMs;
  return {
    cursor: goesOn ? { ...to, tripId: route.id, use } : to,
    trip: newTrip({ ...route, energyKwh: energyOf(route, use, kwhPerRangeKm) }),
  };
}

/**
 * Turns the odometer's advance since `cursor` into a trip, or adds it to `openTrip`, the stored one that `cursor.tripId`
 * names. Gives `{cursor, trip}`: where the count now stands, and the trip to save or null.
 */
export function followOdometer(cursor, reading, context) {
  const seen = observationOf(reading);
  if (!cursor) {
    return { cursor: seen.odometerKm ? seen : null, trip: null };
  }
  const last = recharged(cursor, context);
  if (!seen.odometerKm) {
    return { cursor: last, trip: null };
  }
  // An odometer that leaps or runs back is doubted, until the next reading bears it out.
  const from = [last, last.doubted].find(
    earlier => earlier && canFollow(earlier, seen),
  );
  return from
    ? extendTrip(from, completed(seen, from), context)
    : { cursor: { ...last, doubted: seen }, trip: null };
}
