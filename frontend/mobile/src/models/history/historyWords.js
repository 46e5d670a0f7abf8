import { formatNumber, UNKNOWN } from '@/utils/text';

export const formatPercent = (pct, decimals = 0) =>
  pct === null ? UNKNOWN : `${formatNumber(pct, decimals)}%`;

export const formatDrain = ({ pctPerDay }) =>
  `${formatPercent(pctPerDay, 1)} a day`;
