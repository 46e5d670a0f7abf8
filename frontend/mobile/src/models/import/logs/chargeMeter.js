import { isCharging } from '@/models/status/reading';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

// Over a longer step, the power at its ends says too little.
const LONGEST_STEP_MS = 65 * MINUTE_MS;
const MOVED_KM = 0.1;
// A usual rating, which the first minutes of charging outweigh.
const FIRST_GUESS = { kwh: 0.15, km: 1 };
const NOTHING = { kwh: 0, km: 0 };

const plus = (a, b) => ({ kwh: a.kwh + b.kwh, km: a.km + b.km });

const rise = (earlier, later, field) =>
  earlier[field] && later[field] ? later[field] - earlier[field] : 0;

const powerKw = reading => (isCharging(reading) ? reading.chargerKw : 0);

/**
 * Gives `meter(reading)`, which stands in for the car's two charge counters during a charge and at its end, and else
 * gives null. It adds up the charger's power. At the start and end, and across a gap, it goes by the range gained.
 */
export function createChargeMeter() {
  let last = null;
  let added = NOTHING;
  let everMetered = FIRST_GUESS;

  function gainBetween(earlier, later) {
    const ms = later.takenAtMs - earlier.takenAtMs;
    const km = rise(earlier, later, 'rangeKm');
    if (powerKw(earlier) && powerKw(later) && ms <= LONGEST_STEP_MS) {
      const meanKw = (powerKw(earlier) + powerKw(later)) / 2;
      const gain = { kwh: (meanKw * ms) / HOUR_MS, km };
      everMetered = plus(everMetered, gain);
      return gain;
    }
    const kwhPerKm = everMetered.kwh / Math.max(everMetered.km, 1);
    return km > 0 ? { kwh: km * kwhPerKm, km } : NOTHING;
  }

  return reading => {
    const wasAway =
      !last ||
      rise(last, reading, 'odometerKm') > MOVED_KM ||
      (reading.takenAtMs - last.takenAtMs > LONGEST_STEP_MS &&
        rise(last, reading, 'rangeKm') < 0);
    const earlier = wasAway ? reading : last;
    last = reading;
    if (wasAway || earlier.chargingState === 'Disconnected') {
      added = NOTHING;
    }
    if (!powerKw(earlier) && !powerKw(reading)) {
      return null;
    }
    added = plus(added, gainBetween(earlier, reading));
    return {
      energyAddedKwh: Number(added.kwh.toFixed(2)),
      rangeAddedKm: Math.max(added.km, 0),
      isMetered: true,
    };
  };
}
