import { formatKwh } from '@/utils/energy';
import { formatSubtotals } from '@/utils/money';
import { countOf } from '@/utils/text';
import { formatDistance } from '@/utils/units';

const listOf = parts => parts.filter(Boolean).join(' and ');

/** Why the savings are too high, or '' if nothing is known to be missing. */
export function describeOmissions({ unpricedCount, leftOut, lacksCharging }) {
  const uncounted = listOf([
    unpricedCount > 0 && countOf(unpricedCount, 'unpriced session'),
    leftOut.length > 0 && `${formatSubtotals(leftOut)} in another currency`,
  ]);
  return [
    uncounted && `The savings leave out ${uncounted}.`,
    lacksCharging &&
      'Less charging is recorded than this distance takes, so the savings may be too high.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function describeEstimates(
  { distanceKm, estimatedKm, charging },
  units,
) {
  if (distanceKm === 0 && charging.count === 0) {
    return 'No trips or charging sessions are recorded for this month.';
  }
  const estimates = listOf([
    estimatedKm > 0 &&
      formatDistance(estimatedKm, units, estimatedKm < 10 ? 1 : 0),
    charging.estimatedKwh > 0 && formatKwh(charging.estimatedKwh),
  ]);
  return estimates
    ? `Estimated from the car’s counters between readings: ${estimates}.`
    : 'None of this is estimated.';
}
