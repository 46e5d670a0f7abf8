import { isDriving } from '@/models/status/reading';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';
import { newTrip } from './trip';

// Less is left on the odometer, for the next trip to count.
const SHORTEST_TRIP_KM = 0.05;
// Two readings belong to one drive if they are close, or if the car was evidently on the move all the while.
const CLOSE_MS = 15 * MINUTE_MS;
const STEADY = { kmh: 30, withinMs: HOUR_MS };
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

/** When the car covered the way between two sightings, and whether that was seen or is only a window. */
function timeLeg(from, to, km) {
  const gapMs = to.atMs - from.atMs;
  const window = { startAtMs: from.atMs, endAtMs: to.atMs };
  const steady =
    gapMs <= STEADY.withinMs && km >= (STEADY.kmh * gapMs) / HOUR_MS;
  if (!from.driving && !to.driving) {
    return { ...window, source: 'gap' };
  }
  if (gapMs <= CLOSE_MS || steady) {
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

function extendTrip(from, to, { openTrip, addedKwh, kwhPerRangeKm, identity }) {
  const km = to.odometerKm - from.odometerKm;
  const { mostlyParked, ...leg } = timeLeg(from, to, km);
  const begun =
    leg.source === 'readings' && !openTrip?.edited ? openTrip : null;
  if (!begun && km < SHORTEST_TRIP_KM) {
    return { mark: { ...to, odometerKm: from.odometerKm }, trip: null };
  }

  const use = begun ? { ...from.use } : { km: 0, rangeKm: 0 };
  if (
    !mostlyParked &&
    ![from.rangeKm, to.rangeKm, kwhPerRangeKm].includes(null)
  ) {
    use.km += km;
    use.rangeKm += from.rangeKm + addedKwh / kwhPerRangeKm - to.rangeKm;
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
    mark: goesOn ? { ...to, tripId: route.id, use } : to,
    trip: newTrip({ ...route, energyKwh: energyOf(route, use, kwhPerRangeKm) }),
  };
}

/**
 * Turns the odometer's advance since `mark` into a trip, or adds it to `openTrip`, the stored one that `mark.tripId`
 * names. Gives `{mark, trip}`: where the count now stands, and the trip to save or null.
 */
export function followOdometer(mark, reading, context) {
  const { takenAtMs: atMs, odometerKm, rangeKm, lat, lng } = reading;
  const seen = {
    atMs,
    odometerKm,
    rangeKm,
    lat,
    lng,
    driving: isDriving(reading),
  };
  if (!odometerKm || !mark) {
    return { mark: odometerKm ? seen : mark, trip: null };
  }
  // An odometer that leaps or runs back is doubted, until the next reading bears it out.
  const from = [mark, mark.doubted].find(
    earlier => earlier && canFollow(earlier, seen),
  );
  return from
    ? extendTrip(
        from,
        { ...seen, odometerKm: Math.max(odometerKm, from.odometerKm) },
        context,
      )
    : { mark: { ...mark, doubted: seen }, trip: null };
}
