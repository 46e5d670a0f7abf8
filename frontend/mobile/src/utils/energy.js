import { formatPrice } from './money';
import { formatNumber } from './text';

export const formatKwh = kwh => `${formatNumber(kwh, 1)} kWh`;

export const formatTariff = ({ pricePerKwh, currency }) =>
  `${formatPrice(pricePerKwh, currency)}/kWh`;
