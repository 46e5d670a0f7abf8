// A pace says when the car was last asked for data (`askedAtMs`), how long to leave it alone (`waitMs`) and why (`reason`).
// Its `quietMs` is how long the car had by then shown no sign of use, and `reopenedEarly` says that opening the app
// made this request before the unused car had had time to fall asleep.
import { MINUTE_MS } from '@/utils/time';
import { activitiesOf, hasMovedSince, isCharging } from './reading';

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

function paceFor(reason, askedAtMs, { quietMs, reopenedEarly }) {
  const { waitMs, quiet = false, grows } = REASONS[reason];
  return {
    askedAtMs,
    reason,
    waitMs: grows ? Math.min(waitMs + quietMs, LONGEST_WAIT_MS) : waitMs,
    quietMs: quiet ? quietMs : 0,
    reopenedEarly: quiet && reopenedEarly,
  };
}

/** What the last pace still says of the car: nothing, once it is so overdue that the car may have slept unseen. */
function carriedOver({ pace, cause, nowMs }) {
  const sinceMs = nowMs - pace?.askedAtMs;
  const holds = sinceMs >= 0 && sinceMs <= pace.waitMs + TIME_TO_SLEEP_MS;
  const { quiet = false, underWay } = (holds && REASONS[pace.reason]) || {};
  return {
    underWay,
    quietMs: quiet ? (pace.quietMs ?? 0) + sinceMs : 0,
    reopenedEarly: quiet && cause === 'opening' && sinceMs < TIME_TO_SLEEP_MS,
  };
}

const isPauseInDrive = ({ underWay, quietMs }) =>
  underWay && quietMs < LONGEST_PAUSE_IN_DRIVE_MS;

const SIGNS_OF_USE = ['odometerKm', 'locked', 'chargingState'];

export function paceAfterReading({
  pace,
  state,
  previous,
  reading,
  cause,
  nowMs,
}) {
  const unused =
    !(state.restedAtMs > pace?.askedAtMs) &&
    SIGNS_OF_USE.every(field =>
      [null, previous?.[field]].includes(reading[field]),
    );
  const carried = carriedOver({ pace: unused ? pace : null, cause, nowMs });
  const maybeDriving =
    reading.gear === null &&
    !isCharging(reading) &&
    (hasMovedSince(previous, reading) ||
      (isPauseInDrive(carried) && !reading.userPresent));
  const [activity = 'idle'] = activitiesOf(reading);

  const next = paceFor(
    maybeDriving ? 'maybeDriving' : activity,
    nowMs,
    carried,
  );
  if (isCharging(reading) && reading.minutesToLimit > 0) {
    // A read just as the charge ends gets its total and costs the car no sleep.
    next.waitMs = Math.min(next.waitMs, reading.minutesToLimit * MINUTE_MS);
  }
  return next;
}

/** Holds until the answer comes, so that quitting in mid-request earns no second one. */
export const paceWhileAsking = facts =>
  paceFor('unanswered', facts.nowMs, carriedOver(facts));

/** A car that was under way has only lost its signal. A parked one that does not answer is probably falling asleep. */
export function paceAfterFailure(facts, errorKind) {
  const carried = carriedOver(facts);
  if (isPauseInDrive(carried)) {
    return paceFor('outOfReach', facts.nowMs, carried);
  }
  const dozing = errorKind === 'carSilent' && !carried.underWay;
  return paceFor(dozing ? 'idle' : 'failed', facts.nowMs, carried);
}
