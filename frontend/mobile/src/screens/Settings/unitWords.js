import { UNIT_CHOICES } from '@/utils/units';

export const QUANTITIES = Object.keys(UNIT_CHOICES);

export const unitLabel = (quantity, unit) =>
  quantity === 'temperature' ? `°${unit}` : unit;

/** "km · °C · bar". */
export const describeUnits = units =>
  QUANTITIES.map(quantity => unitLabel(quantity, units[quantity])).join(' · ');
