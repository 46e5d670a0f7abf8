import { toMinor } from '@/utils/money';
import { assignTo, priceSession } from './session';

const UNPLACED = { geofenceId: null, siteType: 'unknown', pricePerKwh: null };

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

/**
 * A session as the owner's form leaves it. `values` is the whole form, and `changes` the part of it that the owner
 * touched: the rest may have been rounded for display, or have grown since.
 */
export function reviseSession(session, { values, changes }, geofences) {
  const { geofenceId, cost, currency, ...fields } = changes;
  const touched = names => names.some(name => name in changes);
  const revised = withCost(
    {
      ...session,
      ...fields,
      ...(touched(['geofenceId', 'lat', 'lng']) && {
        ...UNPLACED,
        stationName: values.stationName ?? null,
      }),
      edited: session.edited || touched(['kwh', 'startAtMs', 'endAtMs']),
    },
    values,
  );
  const chosen = geofences.find(({ id }) => id === values.geofenceId);
  return chosen ? assignTo(revised, chosen) : priceSession(revised, geofences);
}
