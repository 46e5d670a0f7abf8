import FactLine from '@/components/common/FactLine';
import { formatNumber } from '@/utils/text';

const LABELS = {
  cars: 'Cars',
  snapshots: 'Snapshots',
  trips: 'Trips',
  sessions: 'Charging sessions',
  places: 'Charging places',
  expenses: 'Expenses',
  tireAlerts: 'Tire alerts',
  launchRuns: 'Launch runs',
  inspections: 'Inspections',
  photos: 'Photos',
};

export const holdsAnything = holdings =>
  Object.values(holdings).some(count => count > 0);

/** A line for each kind of record that there is. `replacing` holds the counts that these would replace. */
export default function Holdings({ holdings, replacing = holdings }) {
  const describe = kind =>
    formatNumber(holdings[kind]) +
    (replacing[kind] === holdings[kind]
      ? ''
      : ` (now ${formatNumber(replacing[kind])})`);

  return Object.keys(LABELS)
    .filter(kind => holdings[kind] + replacing[kind] > 0)
    .map(kind => (
      <FactLine key={kind} label={LABELS[kind]} value={describe(kind)} />
    ));
}
