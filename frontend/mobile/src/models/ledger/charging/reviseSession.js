import { editedTimes } from '@/models/ledger/recorded';
import { toMinor } from '@/utils/money';
import { priceSession, unplaced, withStatedKwh } from './session';

function withCost(session, { cost, currency }) {
  if (cost === null) {
    const hasTariff = session.pricePerKwh !== null;
    return {
      ...session,
      costEdited: false,
      ...(!hasTariff && { costMinor: null, currency: null }),
    };
  }
  return {
    ...session,
    costEdited: true,
    costMinor: toMinor(cost, currency),
    currency,
    pricePerKwh: currency === session.currency ? session.pricePerKwh : null,
  };
}

/** Coordinates with no name leave the place to the geofences. Anything else is the owner's word. */
function editedPlace(session, { values, changes }) {
  const { geofenceId, stationName = null } = values;
  const { lat = session.lat, lng = session.lng } = changes;
  const isMoved = 'lat' in changes || 'lng' in changes;
  if (!isMoved && !('geofenceId' in changes)) {
    return 'stationName' in changes && { stationName, placedBy: 'owner' };
  }
  const leavesPlace = session.geofenceId !== null && !isMoved;
  return {
    ...unplaced(session),
    geofenceId: geofenceId || null,
    placedBy: geofenceId || stationName || leavesPlace ? 'owner' : null,
    stationName,
    lat,
    lng,
  };
}

/**
 * A session as the owner's form leaves it. `values` is the whole form, and `changes` the part of it that the owner
 * touched. Only that part is pinned: the rest may have been rounded for display, and may still grow.
 */
export function reviseSession(session, form, geofences) {
  const { values, changes } = form;
  const revised = {
    ...('kwh' in changes ? withStatedKwh(session, changes.kwh) : session),
    ...editedTimes(session, changes),
    ...editedPlace(session, form),
    edited:
      session.edited ||
      ['kwh', 'startAtMs', 'endAtMs'].some(name => name in changes),
  };
  return priceSession(withCost(revised, values), geofences);
}
