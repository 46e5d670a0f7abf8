import { greatest, max, min, sort, sum } from 'd3-array';
import { recordedEnd, recordedStart, sharedMs } from '@/models/ledger/recorded';
import { kwhOver, wholeKm } from './trip';

// GPS and the odometer never agree exactly. A difference within these bounds is error, not another trip.
const GPS_ERROR = { km: 0.5, mostShare: 0.15, usualShare: 0.05 };
const ROUNDING_KM = 1e-6;

const gpsErrorKm = km => Math.max(GPS_ERROR.km, km * GPS_ERROR.mostShare);

const claimsOf = trips =>
  trips.map(trip => ({ trip, openKm: trip.distanceKm, taken: [] }));

function take(claim, giver, wantedKm) {
  const km = Math.min(wantedKm, giver.distanceKm);
  if (km > 0) {
    giver.distanceKm -= km;
    claim.openKm = Math.max(0, claim.openKm - km);
    claim.taken.push({ giver, km });
  }
}

/** Takes each claim's kilometres out of the trips that share its time: by that share first, then wherever any are left. */
function deduct(claims, givers) {
  const dealings = sort(
    claims.map(claim => [
      claim,
      givers.filter(giver => sharedMs(giver, claim.trip) > 0),
    ]),
    ([, overlapped]) => overlapped.length,
  );
  for (const [claim, overlapped] of dealings) {
    for (const giver of overlapped) {
      // An estimate's own pace is unknown.
      const paced = giver.source === 'gap' ? claim.trip : giver;
      const share = sharedMs(giver, claim.trip) / sharedMs(paced, paced);
      take(claim, giver, Math.min(claim.openKm, wholeKm(paced) * share));
    }
  }
  for (const [claim, overlapped] of dealings) {
    overlapped.forEach(giver => take(claim, giver, claim.openKm));
  }
}

/** A HUD drive takes in the rest of a drive that the car was read on, and what only GPS error leaves of an estimate. */
function takeInRemainders(hudClaims, odometerTrips) {
  for (const trip of odometerTrips) {
    const claim = greatest(hudClaims, each => sharedMs(each.trip, trip));
    if (!claim || sharedMs(claim.trip, trip) <= 0) {
      continue;
    }
    const errorKm = Math.max(
      gpsErrorKm(wholeKm(trip)),
      wholeKm(claim.trip) * GPS_ERROR.usualShare,
    );
    if (trip.source === 'readings' || trip.distanceKm <= errorKm) {
      take(claim, trip, Infinity);
    }
  }
}

/** Where a HUD drive and the odometer nearly agree, the odometer is right, and the drive gets the energy that goes with it. */
function trustOdometer({ trip, openKm, taken }) {
  const takenKm = sum(taken, ({ km }) => km);
  const isCovered = takenKm > 0 && openKm <= gpsErrorKm(wholeKm(trip));
  const energies = taken.map(({ giver, km }) => kwhOver(km, giver));
  if (trip.statedKm === null) {
    trip.distanceKm = takenKm + (isCovered ? 0 : openKm);
  }
  trip.energyKwh =
    trip.statedKwh ??
    (isCovered && !energies.includes(null) ? sum(energies) : trip.recordedKwh);
}

/** A HUD drive that was switched on or off along the way lasts as long as the car's readings of it. */
function coverReadings({ trip, taken }, hudDrives) {
  const parts = [
    trip,
    ...taken
      .map(({ giver }) => giver)
      .filter(
        giver =>
          giver.source === 'readings' &&
          hudDrives.every(
            drive => drive === trip || sharedMs(drive, giver) <= 0,
          ),
      ),
  ];
  Object.assign(trip, {
    recordedStartMs: recordedStart(trip),
    recordedEndMs: recordedEnd(trip),
    startAtMs: min(parts, recordedStart),
    endAtMs: max(parts, recordedEnd),
  });
}

function settle(recorded) {
  const trips = sort(recorded, recordedStart, trip => trip.id).map(trip => ({
    ...trip,
    distanceKm: wholeKm(trip),
  }));
  const standing = source =>
    trips.filter(trip => trip.source === source && trip.distanceKm > 0);
  const typed = standing('manual');
  const odometerTrips = [...standing('readings'), ...standing('gap')];

  deduct(claimsOf(typed), odometerTrips);
  deduct(claimsOf(typed), standing('hud'));
  const hudDrives = standing('hud');
  const hudClaims = claimsOf(hudDrives);
  deduct(hudClaims, odometerTrips);
  takeInRemainders(hudClaims, odometerTrips);

  for (const trip of trips) {
    trip.distanceKm = trip.distanceKm < ROUNDING_KM ? 0 : trip.distanceKm;
    trip.energyKwh = kwhOver(trip.distanceKm, trip);
  }
  for (const claim of hudClaims) {
    trustOdometer(claim);
    if (!claim.trip.edited) {
      coverReadings(claim, hudDrives);
    }
  }
  return { trips, hudClaims };
}

/**
 * Makes each kilometre count once among trips that may describe the same driving. What the owner typed stands; then
 * comes the HUD, and last the odometer. It starts from what each source recorded, so removing a trip gives its
 * kilometres back.
 */
export const settleTrips = recorded => settle(recorded).trips;

/**
 * The odometer's trips, less what goes with a HUD drive that the owner deletes. Readings along the way show that it was
 * this car's drive; with none it may have been another's, and the odometer's kilometres count again.
 */
export function deletedWithDrive(id, recorded) {
  const { taken = [] } =
    settle(recorded).hudClaims.find(({ trip }) => trip.id === id) ?? {};
  if (!taken.some(({ giver }) => giver.source === 'readings')) {
    return [];
  }
  taken.forEach(({ giver, km }) => (giver.statedKm = wholeKm(giver) - km));
  return taken.map(({ giver }) => giver);
}
