import { formatMonth } from '@/utils/month';
import { countOf } from '@/utils/text';
import { formatDate } from '@/utils/time';
import { formatDistance } from '@/utils/units';
import { formatPercent } from './historyWords';

// A battery does not grow: more than 100% is the method's noise.
const formatShare = pct => formatPercent(Math.min(100, pct));

/** "95% of new", or null until the owner has entered that range. */
export const describeShareOfNew = ({ estimate, newRangeKm }) =>
  newRangeKm &&
  `${formatShare((100 * estimate.fullRangeKm) / newRangeKm)} of new`;

/** Claims a loss only where it is larger than the margin. */
export function describeRetention(retention, units) {
  if (retention === null) {
    return 'Too early to tell any ageing';
  }
  const { pct, uncertaintyPct, firstKm, sinceMs } = retention;
  const month = formatMonth(sinceMs);
  return 100 - pct > uncertaintyPct
    ? `Down from ${formatDistance(firstKm, units)} in ${month}`
    : `No clear loss since ${month}`;
}

export function describeBasis({ dayCount, estimate }) {
  const date = formatDate(estimate.toMs);
  if (dayCount === 0) {
    return `A rough figure: on ${date} the battery was cold or low.`;
  }
  return `Measured on ${countOf(dayCount, 'day')}, ${dayCount > 1 ? 'up to ' : ''}${date}.`;
}
