/**
 * A whole trip from at least `{id, vehicleId, startAtMs, endAtMs, distanceKm, source}`.
 *
 * `source` is 'readings' (the car was read during the drive), 'hud' (the phone's GPS), 'gap' (estimated from the
 * odometer, some time between its start and end) or 'manual'. `recordedKm` and `recordedKwh` are what that source
 * measured; `distanceKm` and `energyKwh` are what counts once overlaps with other trips are settled.
 */
export const newTrip = fields => ({
  energyKwh: null,
  startLat: null,
  startLng: null,
  endLat: null,
  endLng: null,
  edited: false,
  ...fields,
  recordedKm: fields.distanceKm,
  recordedKwh: fields.energyKwh ?? null,
});

export const efficiencyWhPerKm = ({ energyKwh, distanceKm }) =>
  energyKwh !== null && distanceKm > 0 ? (energyKwh * 1000) / distanceKm : null;
