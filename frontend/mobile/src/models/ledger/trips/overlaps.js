import { greatest, sort, sum } from 'd3-array';

// GPS and the odometer never agree exactly. A difference within either bound is error, not another trip.
const GPS_ERROR_SHARE = 0.15;
const GPS_ERROR_KM = 0.5;
const ROUNDING_KM = 1e-6;

const isGpsError = (differenceKm, ofKm) =>
  differenceKm < ofKm &&
  differenceKm <= Math.max(GPS_ERROR_KM, ofKm * GPS_ERROR_SHARE);

const sharedMs = (one, other) =>
  Math.min(one.endAtMs, other.endAtMs) -
  Math.max(one.startAtMs, other.startAtMs);

const kwhOver = (km, { recordedKm, recordedKwh }) =>
  recordedKwh === null ? null : recordedKwh * (km / recordedKm);

const claimsOf = trips =>
  trips.map(trip => ({ trip, openKm: trip.distanceKm, taken: [] }));

function take(claim, giver, wantedKm) {
  const km = Math.min(wantedKm, claim.openKm, giver.distanceKm);
  if (km > 0) {
    giver.distanceKm -= km;
    claim.openKm -= km;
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
    const { trip } = claim;
    const kmPerMs = trip.distanceKm / (trip.endAtMs - trip.startAtMs);
    overlapped.forEach(giver =>
      take(claim, giver, kmPerMs * sharedMs(giver, trip)),
    );
  }
  for (const [claim, overlapped] of dealings) {
    overlapped.forEach(giver => take(claim, giver, Infinity));
  }
}

/** Where a HUD drive and the odometer nearly agree, the odometer is right, and the drive gets the energy that goes with it. */
function trustOdometer(hudClaims, gaps) {
  for (const gap of gaps.filter(each =>
    isGpsError(each.distanceKm, each.recordedKm),
  )) {
    const takers = hudClaims.filter(({ taken }) =>
      taken.some(({ giver }) => giver === gap),
    );
    const longest = greatest(takers, ({ trip }) => trip.distanceKm);
    if (longest) {
      longest.trip.distanceKm += gap.distanceKm;
      longest.openKm += gap.distanceKm;
      take(longest, gap, Infinity);
    }
  }
  for (const { trip, openKm, taken } of hudClaims) {
    if (isGpsError(openKm, trip.recordedKm)) {
      const energies = taken.map(({ giver, km }) => kwhOver(km, giver));
      trip.distanceKm = sum(taken, ({ km }) => km);
      trip.energyKwh = energies.includes(null) ? null : sum(energies);
    }
  }
}

/**
 * Makes each kilometre count once among trips that may describe the same driving. What the owner typed stands; then
 * come the car's readings, the HUD, and last the estimates. It starts from what each source recorded, so removing a
 * trip gives its kilometres back.
 */
export function settleOverlaps(recorded) {
  const trips = sort(
    recorded,
    trip => trip.startAtMs,
    trip => trip.id,
  ).map(trip => ({
    ...trip,
    distanceKm: trip.recordedKm,
    energyKwh: trip.recordedKwh,
  }));
  const [readings, hudDrives, gaps] = ['readings', 'hud', 'gap'].map(source =>
    trips.filter(trip => trip.source === source && !trip.edited),
  );
  // An odometer trip that the owner edited neither gives nor takes.
  const typed = trips.filter(
    ({ source, edited }) => source === 'manual' || (source === 'hud' && edited),
  );

  deduct(claimsOf(typed), [...readings, ...gaps]);
  deduct(claimsOf([...typed, ...readings]), hudDrives);
  const hudClaims = claimsOf(hudDrives);
  deduct(hudClaims, gaps);
  trustOdometer(hudClaims, gaps);

  for (const trip of [...readings, ...gaps]) {
    trip.distanceKm = trip.distanceKm < ROUNDING_KM ? 0 : trip.distanceKm;
    trip.energyKwh = kwhOver(trip.distanceKm, trip);
  }
  return trips;
}

/**
 * `{removed, added}`: what goes with an odometer trip that the owner edits or deletes, and what stays. The owner acts
 * on the kilometres on show, so HUD drives lose their hidden copy of those, and any that others cover are kept.
 */
export function withdrawal(trip, overlapping, id) {
  const copies = overlapping.filter(
    ({ source }) => source === 'hud' && trip.source === 'readings',
  );
  const coveredKm = ['readings', 'gap'].includes(trip.source)
    ? trip.recordedKm - trip.distanceKm
    : 0;
  return {
    removed: [trip, ...copies],
    added: [
      {
        ...trip,
        id,
        recordedKm: coveredKm,
        recordedKwh: kwhOver(coveredKm, trip),
      },
      ...copies.map(drive => ({ ...drive, recordedKm: drive.distanceKm })),
    ].filter(({ recordedKm }) => recordedKm > ROUNDING_KM),
  };
}
