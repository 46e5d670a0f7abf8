import { editedTimes } from '@/models/ledger/recorded';

/**
 * A whole trip from at least `{id, vehicleId, startAtMs, endAtMs, distanceKm, source}`.
 *
 * `source` is 'readings' (the car was read during the drive), 'hud' (the phone's GPS), 'gap' (estimated from the
 * odometer, some time between its start and end) or 'manual'. `recordedKm` and `recordedKwh` are what that source
 * measured, and `statedKm` and `statedKwh` what the owner put in their place. `distanceKm` and `energyKwh` are what
 * counts once overlaps with other trips are settled.
 */
export const newTrip = fields => ({
  energyKwh: null,
  startLat: null,
  startLng: null,
  endLat: null,
  endLng: null,
  edited: false,
  statedKm: null,
  statedKwh: null,
  recordedStartMs: null,
  recordedEndMs: null,
  ...fields,
  recordedKm: fields.distanceKm,
  recordedKwh: fields.energyKwh ?? null,
});

/** A trip's distance before others take their share of it. */
export const wholeKm = trip => trip.statedKm ?? trip.recordedKm;

export function kwhOver(km, trip) {
  const { statedKwh, recordedKwh, recordedKm } = trip;
  if (statedKwh !== null) {
    return km && statedKwh * (km / wholeKm(trip));
  }
  return recordedKwh === null ? null : km && recordedKwh * (km / recordedKm);
}

/** A trip with the fields that the owner changed. The owner speaks of the kilometres on show, not of those that others cover. */
export function reviseTrip(trip, changes) {
  const { distanceKm = trip.distanceKm, energyKwh } = changes;
  if (trip.source === 'manual') {
    return newTrip({ ...trip, ...changes, edited: true });
  }
  const coveredKm = trip.source === 'hud' ? 0 : wholeKm(trip) - trip.distanceKm;
  const km = distanceKm + coveredKm;
  return {
    ...trip,
    ...editedTimes(trip, changes),
    ...('distanceKm' in changes && { statedKm: km }),
    ...('energyKwh' in changes && {
      statedKwh: energyKwh === null ? null : energyKwh * (km / distanceKm),
    }),
    edited: true,
  };
}

/** An odometer's trip that the owner deletes stays stored, with only what others cover, so that it cannot come back. */
export const deletedTrip = trip => ({
  ...trip,
  statedKm: wholeKm(trip) - trip.distanceKm,
  statedKwh: null,
});

export const efficiencyWhPerKm = ({ energyKwh, distanceKm }) =>
  energyKwh !== null && distanceKm > 0 ? (energyKwh * 1000) / distanceKm : null;
