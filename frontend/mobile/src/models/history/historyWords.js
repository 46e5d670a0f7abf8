import { formatKwh } from '@/utils/energy';
import { formatMonth } from '@/utils/month';
import { formatNumber, UNKNOWN } from '@/utils/text';
import { COMPARED_AFTER_DAYS } from './health';

export const formatPercent = (pct, decimals = 0) =>
  pct === null ? UNKNOWN : `${formatNumber(pct, decimals)}%`;

export const formatDrain = ({ pctPerDay }) =>
  `${formatPercent(pctPerDay, 1)} a day`;

/** A battery does not grow: more than 100% is the method's noise. */
export const formatRetention = ({ pct }) => formatPercent(Math.min(100, pct));

/** Claims a loss only where it is larger than the margin. */
export function describeRetention(retention) {
  if (retention === null) {
    return `Ageing shows once readings are over ${COMPARED_AFTER_DAYS} days apart`;
  }
  const { pct, uncertaintyPct, firstKwh, sinceMs } = retention;
  const month = formatMonth(sinceMs);
  return 100 - pct > uncertaintyPct
    ? `Down from ${formatKwh(firstKwh)} in ${month}`
    : `No loss beyond the margin since ${month}`;
}
