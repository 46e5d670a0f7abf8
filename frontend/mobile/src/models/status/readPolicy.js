import { isEarlySOrX } from '@/models/garage/vin';
import { MINUTE_MS } from '@/utils/time';
import { TIME_TO_SLEEP_MS } from './readPace';

// The state request is free and never reaches the car. A data request is billed and restarts its sleep timer.
export const CHECK_EVERY_MS = MINUTE_MS;

const STALE_ON_OPENING_MS = 5 * MINUTE_MS;
// An early S or X shows online for up to 3 minutes an hour without being awake; a read would wake it.
const EARLY_CAR_SETTLE_MS = 4 * MINUTE_MS;
// Spans a missed background check, but not the hour between two of those spells.
const LONGEST_GAP_IN_RUN_MS = 40 * MINUTE_MS;

/** An opening cuts the wait short. Once that has found the car unused, the next one leaves it time to sleep. */
const waitOnOpeningMs = ({ waitMs, reopenedEarly }) =>
  Math.min(waitMs, reopenedEarly ? TIME_TO_SLEEP_MS : STALE_ON_OPENING_MS);

/** Whether a request's cause is a tap of the owner's. The others are 'opening' the app, leaving it 'open' and 'background'. */
export const isAskedFor = cause => cause === 'refresh' || cause === 'wake';

/**
 * Whether to ask for data, straight after a state check. If not, `readAtMs` says when and `reason` why.
 * `state` comes from `stateAfterCheck`, and `pace` from readPace.js.
 */
export function readPolicy({ vin, state, pace, nowMs, cause = 'open' }) {
  if (state?.carState !== 'online') {
    return { read: false, readAtMs: null, reason: 'resting' };
  }
  const waits = [];
  // A pace dated in the future means that the phone's clock was set back.
  const paced = pace !== null && pace.askedAtMs <= nowMs;
  if (paced && !(state.restedAtMs > pace.askedAtMs)) {
    const waitMs = cause === 'opening' ? waitOnOpeningMs(pace) : pace.waitMs;
    waits.push({ readAtMs: pace.askedAtMs + waitMs, reason: pace.reason });
  }
  if (isEarlySOrX(vin) && !(paced && pace.askedAtMs >= state.sinceMs)) {
    waits.push({
      readAtMs: state.sinceMs + EARLY_CAR_SETTLE_MS,
      reason: 'settling',
    });
  }
  const wait = waits.find(({ readAtMs }) => readAtMs > nowMs);
  return wait && !isAskedFor(cause)
    ? { read: false, ...wait }
    : { read: true, readAtMs: nowMs, reason: 'due' };
}

/** `sinceMs` starts an unbroken run of checks with this answer; `restedAtMs` is the last one not online. */
export function stateAfterCheck(previous, carState, nowMs) {
  const gapMs = nowMs - previous?.checkedAtMs;
  const unbroken =
    previous?.carState === carState &&
    gapMs >= 0 &&
    gapMs <= LONGEST_GAP_IN_RUN_MS;
  const restedBefore =
    previous?.restedAtMs <= nowMs ? previous.restedAtMs : null;
  return {
    carState,
    checkedAtMs: nowMs,
    sinceMs: unbroken ? previous.sinceMs : nowMs,
    restedAtMs: carState === 'online' ? restedBefore : nowMs,
  };
}
