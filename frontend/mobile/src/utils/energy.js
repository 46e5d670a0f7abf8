import { formatNumber } from './text';

export const formatKwh = kwh => `${formatNumber(kwh, 1)} kWh`;
