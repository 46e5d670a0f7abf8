import { estimatesMatter } from '@/models/ledger/charging/totals';
import { formatKwh } from '@/utils/energy';
import { formatSubtotals } from '@/utils/money';

export const describeLeftOut = ({ leftOut }) =>
  leftOut.length > 0
    ? `The savings leave out ${formatSubtotals(leftOut)} in another currency.`
    : null;

/** The one thing that the owner most needs to know about a month's figures, or null. */
export function caveatOf({ distanceKm, charging, versus, lacksCharging }) {
  if (distanceKm === 0 && charging.count === 0) {
    return 'No trips or charging sessions are recorded for this month.';
  }
  const caveats = [
    versus && describeLeftOut(versus),
    lacksCharging &&
      'Less charging is recorded than this distance takes, so the cost may be too low.',
    estimatesMatter(charging) &&
      `For ${formatKwh(charging.estimatedKwh)} of this, the amount, place or price is an estimate.`,
  ];
  return caveats.find(Boolean) ?? null;
}
