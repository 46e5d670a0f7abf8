import { capitalize, formatNumber, joined } from '@/utils/text';
import { formatMoment, MINUTE_MS } from '@/utils/time';
import { activitiesOf, isCharging, isDriving } from './reading';
import { CHECK_EVERY_MS, readPolicy } from './readPolicy';

const CHARGE_WORDS = {
  Disconnected: 'Not plugged in',
  NoPower: 'Plugged in, no power',
  Starting: 'Starting to charge',
  Complete: 'Charge complete',
  Stopped: 'Plugged in, not charging',
  Calibrating: 'Plugged in, calibrating',
};

/** "Charging at 11 kW · 80% by 23:25". */
export function describeCharge(reading, nowMs) {
  const { chargingState, chargerKw, chargeLimitPct, minutesToLimit } = reading;
  if (isDriving(reading)) {
    return 'Driving';
  }
  if (chargingState !== 'Charging') {
    return CHARGE_WORDS[chargingState] ?? 'Charging status unknown';
  }
  const power = chargerKw > 0 ? ` at ${formatNumber(chargerKw)} kW` : '';
  const doneAtMs = reading.takenAtMs + minutesToLimit * MINUTE_MS;
  const goal =
    chargeLimitPct !== null && minutesToLimit > 0 && doneAtMs > nowMs
      ? ` · ${chargeLimitPct}% by ${formatMoment(doneAtMs, nowMs)}`
      : '';
  return `Charging${power}${goal}`;
}

/** `describeCharge`, which does not pass off as current a drive or charge that may be over, or anything in doubt. */
export function describeChargeNow({ reading, state, freshness, nowMs }) {
  const mayBeOver =
    (isDriving(reading) || isCharging(reading)) &&
    (freshness !== 'fresh' || state?.restedAtMs > reading.takenAtMs);
  return mayBeOver || freshness === 'doubtful'
    ? `${describeCharge({ ...reading, minutesToLimit: null }, nowMs)} when last read`
    : describeCharge(reading, nowMs);
}

/** "Driver door and trunk open". */
export const describeOpenings = ({ openings }) =>
  openings?.length ? `${capitalize(joined(openings))} open` : null;

export const isResting = state => state !== null && state.carState !== 'online';

const STATE_HOLDS_MS = 3 * CHECK_EVERY_MS;

/** Whether checks have been missed since the last state. A demo car's is never checked, and stays current. */
export const isOutdated = ({ vehicle, state, nowMs }) =>
  !vehicle.isDemo && nowMs - state?.checkedAtMs > STATE_HOLDS_MS;

// Driving and charging are plain from the headline.
const AWAKE_BECAUSE = {
  occupied: 'someone is inside',
  climate: 'the climate is on',
  updating: 'it installs an update',
  sentry: 'Sentry is on',
};

const isAwake = ({ vehicle, state, nowMs }) =>
  state?.carState === 'online' && !isOutdated({ vehicle, state, nowMs });

/** Why a parked car is not asleep, or null if it is or there is no telling. */
export function describeWakefulness(status) {
  const { reading, state, pace } = status;
  const sleptSince =
    state?.restedAtMs > (pace?.askedAtMs ?? reading?.takenAtMs);
  if (!reading || !isAwake(status) || sleptSince || isDriving(reading)) {
    return null;
  }
  if (pace?.reason === 'idle') {
    return 'Awake now. The app is letting it fall asleep.';
  }
  const reasons = activitiesOf(reading).flatMap(
    activity => AWAKE_BECAUSE[activity] ?? [],
  );
  return reasons.length ? `It stays awake while ${joined(reasons)}.` : null;
}

const didNotArrive = next =>
  `The last reading did not arrive. The app tries again by ${next}, or tap Refresh.`;

const DELAYS = {
  settling: next =>
    `This model can show online in its sleep, so the app waits until ${next} to be sure. Refresh reads it now, and may wake it.`,
  failed: didNotArrive,
  outOfReach: didNotArrive,
};

/** Why an online car has no new reading when the owner would expect one, or null. */
export function describeDelay({ vehicle, state, pace, nowMs }) {
  const { readAtMs, reason } = readPolicy({
    vin: vehicle.id,
    state,
    pace,
    nowMs,
  });
  return DELAYS[reason]?.(formatMoment(readAtMs, nowMs)) ?? null;
}
