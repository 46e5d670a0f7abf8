// A pace says when the car was last asked for data (`askedAtMs`), how long to leave it alone (`waitMs`) and why (`reason`).
// Its `quietMs` is how long the car had by then shown no sign of use.
import { MINUTE_MS } from '@/utils/time';
import { activitiesOf, isCharging } from './reading';

// Longer than any car needs to fall asleep.
export const TIME_TO_SLEEP_MS = 25 * MINUTE_MS;
const LONGEST_WAIT_MS = 120 * MINUTE_MS;
// A red light or a tunnel.
const LONGEST_PAUSE_IN_DRIVE_MS = 4 * MINUTE_MS;

// `quiet`: the car showed no sign of use. `grows`: the quiet time is added to the wait.
const REASONS = {
  driving: { waitMs: MINUTE_MS, underWay: true },
  // Without the location scope there is no gear, only an odometer that has lately moved.
  maybeDriving: { waitMs: MINUTE_MS, underWay: true, quiet: true },
  outOfReach: { waitMs: MINUTE_MS, underWay: true, quiet: true },
  occupied: { waitMs: MINUTE_MS, underWay: true },
  fastCharging: { waitMs: 5 * MINUTE_MS },
  climate: { waitMs: 5 * MINUTE_MS },
  charging: { waitMs: 15 * MINUTE_MS },
  updating: { waitMs: 15 * MINUTE_MS },
  sentry: { waitMs: 25 * MINUTE_MS },
  idle: { waitMs: TIME_TO_SLEEP_MS, quiet: true, grows: true },
  failed: { waitMs: 5 * MINUTE_MS, quiet: true, grows: true },
  unanswered: { waitMs: 5 * MINUTE_MS, quiet: true, grows: true },
};

function paceFor(reason, askedAtMs, quietMs) {
  const { waitMs, quiet, grows } = REASONS[reason];
  return {
    askedAtMs,
    reason,
    waitMs: grows ? Math.min(waitMs + quietMs, LONGEST_WAIT_MS) : waitMs,
    quietMs: quiet ? quietMs : 0,
  };
}

/** What the last pace still says of the car: nothing, once it is so overdue that the car may have slept unseen. */
function carriedOver(pace, nowMs) {
  const sinceMs = nowMs - pace?.askedAtMs;
  const holds = sinceMs >= 0 && sinceMs <= pace.waitMs + TIME_TO_SLEEP_MS;
  const { quiet, underWay } = (holds && REASONS[pace.reason]) || {};
  return { underWay, quietMs: quiet ? (pace.quietMs ?? 0) + sinceMs : 0 };
}

const SIGNS_OF_USE = ['odometerKm', 'locked', 'chargingState'];

export function paceAfterReading({ pace, state, previous, reading, nowMs }) {
  const unused =
    !(state.restedAtMs > pace?.askedAtMs) &&
    SIGNS_OF_USE.every(field =>
      [null, previous?.[field]].includes(reading[field]),
    );
  const { underWay, quietMs } = carriedOver(unused ? pace : null, nowMs);
  const maybeDriving =
    reading.gear === null &&
    !isCharging(reading) &&
    (reading.odometerKm > (previous?.odometerKm ?? Infinity) ||
      (underWay &&
        !reading.userPresent &&
        quietMs < LONGEST_PAUSE_IN_DRIVE_MS));
  const [activity = 'idle'] = activitiesOf(reading);

  const next = paceFor(
    maybeDriving ? 'maybeDriving' : activity,
    nowMs,
    quietMs,
  );
  if (isCharging(reading) && reading.minutesToLimit > 0) {
    // A read just as the charge ends gets its total and costs the car no sleep.
    next.waitMs = Math.min(next.waitMs, reading.minutesToLimit * MINUTE_MS);
  }
  return next;
}

/** Holds until the answer comes, so that quitting in mid-request earns no second one. */
export const paceWhileAsking = ({ pace, nowMs }) =>
  paceFor('unanswered', nowMs, carriedOver(pace, nowMs).quietMs);

/** A car that was under way has only lost its signal. A parked one that does not answer is probably falling asleep. */
export function paceAfterFailure({ pace, kind, nowMs }) {
  const { underWay, quietMs } = carriedOver(pace, nowMs);
  if (underWay && quietMs < LONGEST_PAUSE_IN_DRIVE_MS) {
    return paceFor('outOfReach', nowMs, quietMs);
  }
  const dozing = kind === 'carSilent' && !underWay;
  return paceFor(dozing ? 'idle' : 'failed', nowMs, quietMs);
}
