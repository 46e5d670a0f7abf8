import FactLine from '@/components/common/FactLine';
import { estimatesMatter } from '@/models/ledger/charging/totals';
import { formatKwh } from '@/utils/energy';
import { formatPrice, formatSubtotals } from '@/utils/money';
import { about } from '@/utils/text';

const SITE_NAMES = { home: 'Home', public: 'Public', unknown: 'Elsewhere' };

/** A month's priced energy and its cost at each type of site, and the `remainder` at the owner's usual price. */
export default function ChargingLines({ totals, remainder }) {
  return (
    <>
      {totals.sites
        .filter(site => site.count > 0)
        .map(site => (
          <FactLine
            key={site.siteType}
            label={`${SITE_NAMES[site.siteType]} · ${formatKwh(site.kwh)}`}
            value={about(estimatesMatter(site), formatSubtotals(site.costs))}
          />
        ))}
      {remainder.needsPrice && (
        <FactLine
          label={`No price yet · ${formatKwh(remainder.kwh)}`}
          value="Unpriced"
        />
      )}
      {remainder.currency && (
        <FactLine
          label={`At your usual ${formatPrice(remainder.pricePerKwh, remainder.currency)} · ${formatKwh(remainder.kwh)}`}
          value={about(true, formatSubtotals([remainder]))}
        />
      )}
    </>
  );
}
