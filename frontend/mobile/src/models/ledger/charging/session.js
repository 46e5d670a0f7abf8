import { least } from 'd3-array';
import { metresBetween } from '@/utils/geo';
import { toMinor } from '@/utils/money';

// A bill is higher than the car's count by the charging losses, and typed figures are rounded.
const SAME_CHARGE = { kwhShare: 0.25, metres: 1000 };

/**
 * A whole, unpriced session from at least `{id, vehicleId, startAtMs, endAtMs, kwh, source}`.
 *
 * `source` is 'readings' (seen charging), 'gap' (estimated from the charge counter, some time between its start and
 * end) or 'manual'. Readings leave the energy and times of an `edited` one alone, and tariffs a `costEdited` one.
 */
export const newSession = fields => ({
  costMinor: null,
  currency: null,
  pricePerKwh: null,
  geofenceId: null,
  siteType: 'unknown',
  stationName: null,
  lat: null,
  lng: null,
  fastCharger: null,
  edited: false,
  costEdited: false,
  ...fields,
});

/** The geofence that holds a `{lat, lng}`. Of several, the one with the nearest centre. */
export function geofenceAt(point, geofences) {
  const metresTo = geofence => metresBetween(point, geofence);
  const around = geofences.filter(
    geofence => point.lat !== null && metresTo(geofence) <= geofence.radiusM,
  );
  return least(around, metresTo) ?? null;
}

/** Works the cost out from the tariff that the session was given, which later tariff changes do not touch. */
const atOwnTariff = session =>
  session.costEdited || session.pricePerKwh === null
    ? session
    : {
        ...session,
        costMinor: toMinor(session.kwh * session.pricePerKwh, session.currency),
      };

export const assignTo = (session, { id, type, name, pricePerKwh, currency }) =>
  atOwnTariff({
    ...session,
    geofenceId: id,
    siteType: type,
    stationName: name,
    ...(session.costMinor === null && { pricePerKwh, currency }),
  });

/** Classifies and prices a session by its position. Outside every geofence it stays as it is. */
export function priceSession(session, geofences) {
  const geofence =
    session.geofenceId === null && geofenceAt(session, geofences);
  return geofence ? assignTo(session, geofence) : atOwnTariff(session);
}

const knownToDiffer = (one, other) =>
  one !== null && other !== null && one !== other;

/** Whether two sessions that share time look like two records of one charge. */
export const isSameCharge = (one, other) =>
  Math.abs(one.kwh - other.kwh) <=
    Math.max(one.kwh, other.kwh) * SAME_CHARGE.kwhShare &&
  !knownToDiffer(one.geofenceId, other.geofenceId) &&
  (one.lat === null ||
    other.lat === null ||
    metresBetween(one, other) <= SAME_CHARGE.metres);
