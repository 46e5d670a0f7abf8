import { isCharging, PLUGGED_IN } from '@/models/status/reading';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';
import { firstRestMs } from './checks';

const TYPICAL_BATTERY_KWH = 75;
const TYPICAL_WALL_BOX_KW = 7;

// The shortest and longest that a charge takes, as a share of the time expected.
const TIMED_SPREAD = [0.75, 1.25];
const GUESSED_SPREAD = [0.4, 2.5];

/** How fast the level rose in a reading of a charging car, by the car's own time to its limit. */
const pctPerHourIn = ({ socPct, chargeLimitPct, minutesToLimit }) =>
  minutesToLimit > 0 && chargeLimitPct > socPct
    ? ((chargeLimitPct - socPct) * HOUR_MS) / (minutesToLimit * MINUTE_MS)
    : null;

const pctPerHourAt = (kw, { batteryCapKwhEst }) =>
  (100 * kw) / (batteryCapKwhEst ?? TYPICAL_BATTERY_KWH);

function paceOf(reading, lastSlowCharge) {
  const timing = isCharging(reading) ? reading : lastSlowCharge;
  const byTime = timing && pctPerHourIn(timing);
  const byPower = pctPerHourAt(
    reading.chargerKw || TYPICAL_WALL_BOX_KW,
    reading,
  );
  if (!byTime) {
    return { pctPerHour: byPower, timed: false };
  }
  // At a fast charger the car may count only to what the journey needs, well short of its limit.
  return reading.fastCharger && byPower < byTime
    ? { pctPerHour: byPower, timed: false }
    : { pctPerHour: byTime, timed: true };
}

/**
 * The charge that was running or scheduled in a reading, or null. A scheduled one goes at the pace of
 * `lastSlowCharge`, a snapshot of this car charging. One that is not `timed` has an end too rough to tell the owner.
 */
export function expectedCharge(reading, lastSlowCharge) {
  const { socPct: fromPct, chargeLimitPct: toPct } = reading;
  const scheduled = !isCharging(reading);
  const startsAtMs = scheduled ? reading.chargeStartsAtMs : reading.takenAtMs;
  const pluggedIn = PLUGGED_IN.includes(reading.chargingState);
  if (!pluggedIn || !startsAtMs || fromPct === null || !(toPct > fromPct)) {
    return null;
  }
  const { pctPerHour, timed } = paceOf(reading, lastSlowCharge);
  const after = share =>
    startsAtMs + Math.round((share * HOUR_MS * (toPct - fromPct)) / pctPerHour);
  const [earliestEndMs, latestEndMs] = (
    timed ? TIMED_SPREAD : GUESSED_SPREAD
  ).map(after);
  return {
    fromPct,
    toPct,
    scheduled,
    timed,
    startsAtMs,
    endsAtMs: after(1),
    earliestEndMs,
    latestEndMs,
  };
}

// A scheduled charge can start a little late.
const LATE_START_MS = 10 * MINUTE_MS;

/** A charging car is awake, so the charge was over by the first check that found it resting. */
export function endedByRest(charge, checks) {
  const fromMs = charge.startsAtMs + (charge.scheduled ? LATE_START_MS : 0);
  const restedAtMs = firstRestMs(checks, fromMs);
  return restedAtMs < charge.earliestEndMs
    ? { ...charge, cutShortAtMs: restedAtMs }
    : {
        ...charge,
        cutShortAtMs: null,
        endsAtMs: Math.min(charge.endsAtMs, restedAtMs),
        latestEndMs: Math.min(charge.latestEndMs, restedAtMs),
      };
}

export function levelDuring(charge, atMs) {
  const { fromPct, toPct, startsAtMs, endsAtMs, cutShortAtMs } = charge;
  const untilMs = Math.min(atMs, cutShortAtMs ?? endsAtMs);
  const share = Math.max(0, untilMs - startsAtMs) / (endsAtMs - startsAtMs);
  return fromPct + share * (toPct - fromPct);
}
