import { formatMoney, formatPrice } from '@/utils/money';

export const SITES = {
  home: { label: 'Home', icon: 'home-lightning-bolt-outline' },
  public: { label: 'Public', icon: 'ev-station' },
  unknown: { label: 'Unknown', icon: 'map-marker-question-outline' },
};

export const formatCost = ({ costMinor, currency }) =>
  costMinor === null ? 'Unpriced' : formatMoney(costMinor, currency);

export const formatTariff = ({ pricePerKwh, currency }) =>
  `${formatPrice(pricePerKwh, currency)}/kWh`;

export const placeName = ({ stationName, fastCharger }) =>
  stationName ?? (fastCharger ? 'Fast charger' : 'Unknown place');
