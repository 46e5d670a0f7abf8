import { isCharging, isDriving } from '@/models/status/reading';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

// The longest steps over which the power at their ends tells the energy: within a charge, and at its start or end.
const STEADY_STEP_MS = 65 * MINUTE_MS;
const EDGE_STEP_MS = 2 * MINUTE_MS;
// A usual rating, which the first minutes of charging outweigh.
const FIRST_GUESS = { kwh: 0.15, km: 1 };
const NOTHING = { kwh: 0, km: 0 };

const plus = (a, b) => ({ kwh: a.kwh + b.kwh, km: a.km + b.km });

const isUnplugged = reading =>
  reading.chargingState === 'Disconnected' || isDriving(reading);

const powerKw = reading => (isCharging(reading) ? reading.chargerKw : 0);

function stepBetween(earlier, later) {
  const ms = later.takenAtMs - earlier.takenAtMs;
  const isSteady = isCharging(earlier) && isCharging(later);
  const km =
    earlier.rangeKm && later.rangeKm ? later.rangeKm - earlier.rangeKm : 0;
  return {
    km,
    kwh: (((powerKw(earlier) + powerKw(later)) / 2) * ms) / HOUR_MS,
    isMetered: ms <= (isSteady ? STEADY_STEP_MS : EDGE_STEP_MS),
    wasAway: ms > STEADY_STEP_MS && km < 0,
  };
}

/**
 * Gives `meter(reading)`, which stands in for the car's two charge counters during a charge and at its end, and else
 * gives null. It adds up the charger's power, and across a gap goes by the range gained.
 */
export function createChargeMeter() {
  let last = null;
  let added = NOTHING;
  let everMetered = FIRST_GUESS;

  function gainIn(step) {
    if (step.isMetered) {
      everMetered = plus(everMetered, step);
      return step;
    }
    const km = Math.max(step.km, 0);
    return { km, kwh: (km * everMetered.kwh) / Math.max(everMetered.km, 1) };
  }

  return reading => {
    if (reading.chargingState === null && !isDriving(reading)) {
      return null;
    }
    const earlier = last ?? reading;
    const step = stepBetween(earlier, reading);
    last = reading;
    if (step.wasAway || isUnplugged(earlier)) {
      added = NOTHING;
    }
    if (!(powerKw(earlier) || powerKw(reading))) {
      return null;
    }
    added = plus(added, gainIn(step));
    return {
      energyAddedKwh: Number(added.kwh.toFixed(2)),
      rangeAddedKm: Math.max(added.km, 0),
    };
  };
}
