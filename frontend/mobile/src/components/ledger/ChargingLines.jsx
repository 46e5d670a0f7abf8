import FactLine from '@/components/common/FactLine';
import { formatKwh } from '@/utils/energy';
import { formatSubtotals } from '@/utils/money';
import { capitalize } from '@/utils/text';

/** A month's energy and cost at each type of site that was used. */
export default function ChargingLines({ totals }) {
  return totals.sites
    .filter(site => site.count > 0)
    .map(({ siteType, kwh, costs }) => (
      <FactLine
        key={siteType}
        label={`${capitalize(siteType)} · ${formatKwh(kwh)}`}
        value={costs.length > 0 ? formatSubtotals(costs) : 'Unpriced'}
      />
    ));
}
