import { isEarlySOrX } from '@/models/garage/vin';
import { MINUTE_MS } from '@/utils/time';
import { isCharging, isDriving } from './reading';

// The state request is free and never reaches the car. A data request is billed and restarts its sleep timer.
export const CHECK_EVERY_MS = MINUTE_MS;

const WAIT_MIN = {
  driving: 1,
  occupied: 1,
  fastCharging: 5,
  climate: 5,
  charging: 15,
  updating: 15,
  sentry: 25,
  // Longer than any car needs to fall asleep.
  idle: 25,
  failed: 5,
};
const LONGEST_WAIT_MS = 120 * MINUTE_MS;

// An early S or X shows online for up to 3 minutes an hour without being awake; a read would wake it.
const EARLY_CAR_SETTLE_MS = 4 * MINUTE_MS;
const UNBROKEN_POLLING_MS = 2.5 * CHECK_EVERY_MS;

/**
 * Whether to ask for data, straight after a state check. If not, `readAtMs` says when and `reason` why.
 * `state` comes from `stateAfterCheck`, and `pace` from `paceAfterReading` or `paceAfterFailure`.
 */
export function readPolicy({ vin, state, pace, nowMs, prompted = false }) {
  if (state?.carState !== 'online') {
    return { read: false, readAtMs: null, reason: 'resting' };
  }
  const waits = [];
  // A pace dated in the future means that the phone's clock was set back.
  const paced = pace !== null && pace.askedAtMs <= nowMs;
  if (paced && !(state.restedAtMs > pace.askedAtMs)) {
    waits.push({ readAtMs: pace.askedAtMs + pace.waitMs, reason: pace.reason });
  }
  if (isEarlySOrX(vin) && !(paced && pace.askedAtMs >= state.sinceMs)) {
    waits.push({
      readAtMs: state.sinceMs + EARLY_CAR_SETTLE_MS,
      reason: 'settling',
    });
  }
  const wait = waits.find(({ readAtMs }) => readAtMs > nowMs);
  return wait && !prompted
    ? { read: false, ...wait }
    : { read: true, readAtMs: nowMs, reason: 'due' };
}

/** `sinceMs` starts an unbroken run of checks with this answer; `restedAtMs` is the last one not online. */
export function stateAfterCheck(previous, carState, nowMs) {
  const gapMs = nowMs - previous?.checkedAtMs;
  const unbroken =
    previous?.carState === carState &&
    gapMs >= 0 &&
    gapMs <= UNBROKEN_POLLING_MS;
  const restedBefore =
    previous?.restedAtMs <= nowMs ? previous.restedAtMs : null;
  return {
    carState,
    checkedAtMs: nowMs,
    sinceMs: unbroken ? previous.sinceMs : nowMs,
    restedAtMs: carState === 'online' ? restedBefore : nowMs,
  };
}

/** What keeps the car awake in a reading, most telling first. */
export const activitiesOf = reading =>
  Object.entries({
    driving: isDriving(reading),
    occupied: reading.userPresent,
    fastCharging: isCharging(reading) && reading.fastCharger,
    climate: reading.climateOn,
    charging: isCharging(reading) && !reading.fastCharger,
    updating: reading.updating,
    sentry: reading.sentryOn,
  })
    .filter(([, active]) => active)
    .map(([activity]) => activity);

function paceFor(reason, askedAtMs, repeatOf) {
  const waitMs =
    repeatOf?.reason === reason
      ? Math.min(2 * repeatOf.waitMs, LONGEST_WAIT_MS)
      : WAIT_MIN[reason] * MINUTE_MS;
  return { askedAtMs, waitMs, reason };
}

const SIGNS_OF_USE = ['odometerKm', 'locked', 'chargingState'];

export function paceAfterReading({ pace, state, previous, reading, nowMs }) {
  const [reason = 'idle'] = activitiesOf(reading);
  const stillIdle =
    reason === 'idle' &&
    !(state.restedAtMs > pace?.askedAtMs) &&
    SIGNS_OF_USE.every(field =>
      [null, previous?.[field]].includes(reading[field]),
    );
  const next = paceFor(reason, nowMs, stillIdle ? pace : null);
  if (isCharging(reading) && reading.minutesToLimit > 0) {
    // A read just as the charge ends gets its total and costs the car no sleep.
    next.waitMs = Math.min(next.waitMs, reading.minutesToLimit * MINUTE_MS);
  }
  return next;
}

/** A parked car that does not answer is probably dozing off. One that was moving has only lost its signal. */
export function paceAfterFailure({ pace, kind, nowMs }) {
  const dozing = kind === 'carSilent' && pace?.reason !== 'driving';
  return paceFor(dozing ? 'idle' : 'failed', nowMs, pace);
}
