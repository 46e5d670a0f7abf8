import { perWheel } from '@/models/status/reading';
import { DAY_MS } from '@/utils/time';
import { PSI_PER_BAR } from '@/utils/units';
import { outsideCelsiusAt } from './weather';

const SENSOR_STEP_PSI = 0.025 * PSI_PER_BAR;
const PSI_PER_CELSIUS = 0.12;
const WARM_TIRE_PSI = 0.5;
const SEEPAGE_PSI_PER_DAY = 0.02;
const TOP_UP_EVERY_MS = 35 * DAY_MS;
const LAST_TOP_UP_AGO_MS = 19 * DAY_MS;
const PUMP_ERROR_PSI = { fl: 0.5, fr: 0.4, rl: 0.1, rr: 0.8 };
const LEAK = { days: 6, psiPerDay: 0.5 };

/** The four sensors' values. `warmth` runs from 0 (cold) to 1 (just driven). */
export function tirePressuresAt(atMs, { car, nowMs, warmth }) {
  const lastTopUpMs = nowMs - LAST_TOP_UP_AGO_MS;
  const toppedUpMs =
    lastTopUpMs +
    Math.floor((atMs - lastTopUpMs) / TOP_UP_EVERY_MS) * TOP_UP_EVERY_MS;
  const pumpedAtC = outsideCelsiusAt(new Date(toppedUpMs).setHours(8));
  const sharedPsi =
    car.recommendedPsi +
    PSI_PER_CELSIUS * (outsideCelsiusAt(atMs) - pumpedAtC) +
    WARM_TIRE_PSI * warmth -
    (SEEPAGE_PSI_PER_DAY * (atMs - toppedUpMs)) / DAY_MS;
  const leakedPsi =
    LEAK.psiPerDay * Math.max(0, LEAK.days - (nowMs - atMs) / DAY_MS);

  return perWheel(wheel => {
    const psi =
      sharedPsi +
      PUMP_ERROR_PSI[wheel] -
      (wheel === car.leakingWheel ? leakedPsi : 0);
    return Math.round(psi / SENSOR_STEP_PSI) * SENSOR_STEP_PSI;
  });
}
