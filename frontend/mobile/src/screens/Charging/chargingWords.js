import { isApproximate } from '@/models/ledger/charging/session';
import { partIn } from '@/models/ledger/charging/totals';
import { isFromCar } from '@/models/ledger/recorded';
import { formatKwh } from '@/utils/energy';
import { formatMoney } from '@/utils/money';
import { formatMonth, monthPeriod } from '@/utils/month';

export const SITES = {
  home: { label: 'Home', icon: 'home-lightning-bolt-outline' },
  public: { label: 'Public', icon: 'ev-station' },
  unknown: { label: 'Unknown', icon: 'map-marker-question-outline' },
};

function qualifierOf(session) {
  if (!isApproximate(session)) {
    return '';
  }
  return session.basis === 'partial' ? 'At least ' : 'About ';
}

export const formatEnergy = session =>
  qualifierOf(session) + formatKwh(session.kwh);

export function formatCost(session) {
  const { costMinor, currency, costEdited } = session;
  return costMinor === null
    ? 'Unpriced'
    : (costEdited ? '' : qualifierOf(session)) +
        formatMoney(costMinor, currency);
}

export function placeName({ stationName, fastCharger, placedBy }) {
  if (placedBy === 'guess') {
    return `Probably ${stationName ?? 'at home'}`;
  }
  if (placedBy === 'away') {
    return 'Probably away';
  }
  const nameless = placedBy === 'owner' ? 'Away from home' : 'Unknown place';
  return stationName ?? (fastCharger ? 'Fast charger' : nameless);
}

const ENERGY_STORIES = {
  counter:
    'The energy is what the car counted into its battery. Charging losses make a meter show somewhat more.',
  power:
    'The imported files lack the car’s own count, so the energy is added up from the charger’s power. It includes charging losses.',
  partial:
    'The car was still charging when it was last read. The next reading completes this session, or you can enter its energy.',
  balance:
    'The energy is worked out from the battery’s level, the distance driven and what this car usually uses. It may be several charges.',
};

/** Where a session's energy comes from, or null if it is from the owner or a bill. */
export const energyStory = session =>
  isFromCar(session) && session.statedKwh === null
    ? ENERGY_STORIES[session.basis ?? 'counter']
    : null;

/** For an estimate whose window reaches beyond a month: "12.0 kWh of it counts in February 2027". */
export function describeShare(session, month) {
  const { kwh } = partIn(session, monthPeriod(month));
  return kwh < session.kwh
    ? `${formatKwh(kwh)} of it counts in ${formatMonth(month)}`
    : null;
}
