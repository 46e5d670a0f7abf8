import { estimateCapacityKwh } from '@/models/history/capacity';
import { blankReading, perWheel } from '@/models/status/reading';
import { DAY_MS, MINUTE_MS } from '@/utils/time';
import { tirePressuresAt } from './tirePressures';
import { outsideCelsiusAt } from './weather';

const CABIN_SETTING_C = 21;
const GREENHOUSE_C = 3;
const COOLING_MS = 50 * MINUTE_MS;

const rounded = (value, decimals) =>
  Math.round(value * 10 ** decimals) / 10 ** decimals;

export const capacityKwhOf = ({ car, startMs, atMs }) =>
  car.capacityKwh *
  (1 - (car.capacityLossPerYear * (atMs - startMs)) / (365 * DAY_MS));

/** What a simulated car in `state` would answer, as coarsely as a real one does. */
export function readingOf(state, moment) {
  const { car, atMs, nowMs, level, addedKwh } = state;
  const warmth = Math.exp((state.drivenAtMs - atMs) / COOLING_MS);
  const outsideC = outsideCelsiusAt(atMs);
  const socPct = Math.round(level * 100);
  const reading = Object.assign(blankReading(car.vehicle.id, atMs), {
    rangeKm: rounded((level * capacityKwhOf(state)) / car.ratedKwhPerKm, 2),
    socPct,
    shownSocPct: socPct,
    usableSocPct: socPct,
    chargingState: state.pluggedIn ? 'Complete' : 'Disconnected',
    chargerKw: 0,
    chargeLimitPct: car.chargeLimitPct,
    energyAddedKwh: rounded(addedKwh, 2),
    rangeAddedKm: rounded(addedKwh / car.ratedKwhPerKm, 0),
    fastCharger: false,
    cabinC: rounded(
      warmth * CABIN_SETTING_C + (1 - warmth) * (outsideC + GREENHOUSE_C),
      1,
    ),
    outsideC: Math.round(outsideC * 2) / 2,
    climateOn: false,
    locked: true,
    sentryOn: state.sentryOn,
    odometerKm: rounded(state.odometerKm, 2),
    gear: 'P',
    lat: state.place.lat,
    lng: state.place.lng,
    tirePsi: tirePressuresAt(atMs, { car, nowMs, warmth }),
    tireSeenAtMs: perWheel(() => atMs),
    recommendedFrontPsi: car.recommendedPsi,
    recommendedRearPsi: car.recommendedPsi,
    userPresent: false,
    updating: false,
    openings: [],
    ...moment,
  });
  reading.batteryCapKwhEst = estimateCapacityKwh(reading);
  return reading;
}
