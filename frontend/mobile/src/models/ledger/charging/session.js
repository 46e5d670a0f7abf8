import { least } from 'd3-array';
import { recordedTimes } from '@/models/ledger/recorded';
import { metresBetween } from '@/utils/geo';
import { toMinor } from '@/utils/money';

export const roundKwh = kwh => Math.round(kwh * 1000) / 1000;

/**
 * A whole, unpriced session from at least `{id, vehicleId, startAtMs, endAtMs, kwh, source}`.
 * - `source`: 'readings' (seen charging), 'gap' (some time between its start and end), 'manual' or 'billed'
 * - `basis`, for the car's: 'counter', 'partial' (last seen still charging), 'balance' (estimated from the range)
 *   or 'power' (added up from the charger's, in an imported log with no counter)
 * - `recordedKwh`: what the source measured; `statedKwh`: what the owner put in its place; `kwh`: what counts once
 *   overlaps with other sessions are settled
 * - `placedBy`: 'owner', 'guess' (probably at home), 'away' (probably not), or null where its position decides
 * - `separate`: the owner says that it is not the car's session of the same time
 * - `costEdited`: its cost does not follow a tariff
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
  separate: false,
  basis: null,
  placedBy: null,
  statedKwh: null,
  recordedStartMs: null,
  recordedEndMs: null,
  ...fields,
  recordedKwh: roundKwh(fields.kwh),
});

/** A session's energy before others take their share of it. Version 1 stored only `kwh`. */
export const wholeKwh = ({ statedKwh, recordedKwh, kwh }) =>
  statedKwh ?? recordedKwh ?? kwh;

/** Whether a session is the balance's estimate for a window, which may hold several charges. */
export const isPooled = ({ source, basis }) =>
  source === 'gap' && basis === 'balance';

/** Whether a session's energy is an estimate, or only what it had reached when last seen. */
export const isApproximate = ({ basis, statedKwh }) =>
  statedKwh === null && ['balance', 'partial', 'power'].includes(basis);

/** Whether nothing but a guess says where a session was. */
export const isPlaceInDoubt = session =>
  session.placedBy === 'guess' ||
  (session.source === 'gap' &&
    session.placedBy === null &&
    session.stationName === null &&
    session.lat === null &&
    !session.fastCharger &&
    !session.costEdited);

export const isSameName = (one, other) =>
  one?.toLowerCase() === other?.toLowerCase();

/** A session with what the car now says of it, behind whatever the owner has edited. */
export const withRecorded = (
  session,
  { startAtMs, endAtMs, kwh, ...fields },
) => ({
  ...session,
  ...fields,
  ...recordedTimes(session, startAtMs, endAtMs),
  recordedKwh: roundKwh(kwh),
});

/** The owner speaks of the energy on show, not of what others cover. At 0 it is deleted, and cannot come back. */
export const withStatedKwh = (session, kwh) => ({
  ...session,
  kwh,
  recordedKwh: session.recordedKwh ?? session.kwh,
  statedKwh: roundKwh(kwh + wholeKwh(session) - session.kwh),
});

/** The fields that take a session out of its place, and off that place's tariff. */
export const unplaced = ({ costEdited }) => ({
  geofenceId: null,
  siteType: 'unknown',
  stationName: null,
  placedBy: null,
  pricePerKwh: null,
  ...(!costEdited && { costMinor: null, currency: null }),
});

/** The fields that give a session its position, which ends any guessing. */
export const placedAt = (session, { lat, lng }) => ({
  ...(session.placedBy === 'guess' && unplaced(session)),
  lat,
  lng,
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
export const atOwnTariff = session =>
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

/** A session that is already there keeps its tariff. */
export const moveTo = (session, geofence) =>
  session.geofenceId === geofence.id
    ? session
    : assignTo({ ...session, ...unplaced(session) }, geofence);

/** Classifies and prices a session by the geofence that it names, or else by its position. */
export function priceSession(session, geofences) {
  const { geofenceId, placedBy } = session;
  const geofence =
    geofenceId === null
      ? placedBy !== 'owner' && geofenceAt(session, geofences)
      : geofences.find(({ id }) => id === geofenceId);
  return geofence ? assignTo(session, geofence) : atOwnTariff(session);
}
