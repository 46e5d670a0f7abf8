import { MINUTE_MS } from '@/utils/time';
import { aReading } from '../fixtures';

export const SAMPLE_START_MS = Date.UTC(2025, 4, 16, 11, 50);

/** An hour, a reading a minute: parked, a 20 km drive, and from minute 25 a fast charge of 30 kWh. */
export function sampleReadings({
  startMs = SAMPLE_START_MS,
  odometerKm = 12_000,
  ...changes
} = {}) {
  return Array.from({ length: 60 }, (_, minute) => {
    const km = Math.min(Math.max(minute - 2, 0), 20);
    const kwh = Math.min(Math.max(minute - 25, 0), 30);
    const rangeKm = 170 - km + kwh / 0.15;
    const socPct = Math.round(rangeKm / 5);
    const isCharging = minute >= 25 && minute < 55;
    return aReading(startMs + minute * MINUTE_MS, {
      odometerKm: odometerKm + km,
      lat: 48.125 + km / 128,
      lng: 11.5,
      gear: minute >= 2 && minute < 23 ? 'D' : 'P',
      rangeKm,
      socPct,
      shownSocPct: socPct,
      usableSocPct: socPct,
      chargingState: isCharging
        ? 'Charging'
        : minute === 55
          ? 'Complete'
          : 'Disconnected',
      chargerKw: isCharging ? 60 : 0,
      energyAddedKwh: kwh,
      rangeAddedKm: kwh / 0.15,
      ...changes,
    });
  });
}
