import { efficiencyWhPerKm } from '@/models/ledger/trips/trip';
import { formatNumber } from '@/utils/text';
import { fromKm } from '@/utils/units';

/** "152 Wh/km", or null without an energy. */
export function formatEfficiency(trip, units) {
  const whPerKm = efficiencyWhPerKm(trip);
  return whPerKm === null
    ? null
    : `${formatNumber(whPerKm / fromKm(1, units))} Wh/${units.distance}`;
}

export const TRIP_SOURCES = {
  readings: {
    icon: 'car-connected',
    story:
      'The car was read during this drive. The distance is the odometer’s, and the energy comes from the range used.',
  },
  hud: {
    icon: 'speedometer',
    story:
      'The speed HUD recorded this drive. If it was in another car, delete it: what your odometer shows still counts.',
  },
  gap: {
    icon: 'approximately-equal',
    story:
      'The odometer moved this far between two readings, in one drive or several. The energy comes from the range used, parking included.',
  },
  manual: {
    icon: 'pencil-outline',
    story: 'Where the odometer shows the same driving, it counts once.',
  },
};
