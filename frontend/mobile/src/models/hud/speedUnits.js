import { fromKm, KMH_PER_MPS } from '@/utils/units';

/** Each also serves as the `units` of the distance helpers. `fullScale` is where a dial ends. */
export const SPEED_UNITS = {
  km: { distance: 'km', label: 'km/h', fullScale: 200 },
  mi: { distance: 'mi', label: 'mph', fullScale: 120 },
};

/** The share of the dial that a speed in `unit` takes. */
export const sweepOf = (unit, speed) => Math.min(1, speed / unit.fullScale);

export const speedIn = (unit, speedMps) => fromKm(speedMps * KMH_PER_MPS, unit);
