import { capitalize, formatNumber, joined } from '@/utils/text';
import { formatMoment, MINUTE_MS } from '@/utils/time';
import { formatDistance } from '@/utils/units';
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

// Well beyond what the read policy leaves between readings of each.
const DRIVE_GOES_ON_MS = 5 * MINUTE_MS;
const CHARGE_GOES_ON_MS = 30 * MINUTE_MS;

/** `describeCharge`, which does not pass off as current a drive or charge that may be over. */
export function describeChargeNow({ reading, state, nowMs }) {
  const goesOnMs = isDriving(reading) ? DRIVE_GOES_ON_MS : CHARGE_GOES_ON_MS;
  const mayBeOver =
    (isDriving(reading) || isCharging(reading)) &&
    (state?.restedAtMs > reading.takenAtMs ||
      nowMs - reading.takenAtMs > goesOnMs);
  return describeCharge(reading, nowMs) + (mayBeOver ? ' when last read' : '');
}

/** "Driver door and trunk open". */
export const describeOpenings = ({ openings }) =>
  openings?.length ? `${capitalize(joined(openings))} open` : null;

const STATE_HOLDS_MS = 3 * CHECK_EVERY_MS;

/** Whether checks have been missed since the last state. A demo car's is never checked, and stays current. */
export const isOutdated = ({ vehicle, state, nowMs }) =>
  !vehicle.isDemo && nowMs - state?.checkedAtMs > STATE_HOLDS_MS;

const AWAKE_BECAUSE = {
  driving: 'it is being driven',
  occupied: 'someone is inside',
  fastCharging: 'it is fast charging',
  charging: 'it is charging',
  climate: 'the climate is on',
  updating: 'it is getting an update',
  sentry: 'Sentry is on',
};

function whyAwake({ vehicle, reading, state, pace, nowMs }) {
  const sleptSince =
    state?.restedAtMs > (pace?.askedAtMs ?? reading?.takenAtMs);
  const awake =
    state?.carState === 'online' && !isOutdated({ vehicle, state, nowMs });
  if (!reading || !awake || sleptSince) {
    return null;
  }
  const activities = isDriving(reading) ? ['driving'] : activitiesOf(reading);
  return activities.length
    ? `Probably awake because ${joined(activities.map(activity => AWAKE_BECAUSE[activity]))}.`
    : null;
}

const WAITING_BECAUSE = {
  idle: next =>
    `Holding back so the car can sleep. Next reading ${next}, if it is still awake.`,
  settling: next =>
    `Holding back until ${next}: this car can show online in its sleep, and a reading would wake it. Refresh reads it now.`,
  failed: next =>
    `The last reading did not arrive. Next try ${next}, or tap Refresh.`,
};

function whyNoReading({ vehicle, state, pace, canAsk, nowMs }) {
  const { read, readAtMs, reason } = readPolicy({
    vin: vehicle.id,
    state,
    pace,
    nowMs,
  });
  return read || !canAsk
    ? null
    : WAITING_BECAUSE[reason]?.(formatMoment(readAtMs, nowMs));
}

const MIN_DRIVEN_KM = 0.5;

function changesSinceOpening({ readingOnOpen: before, reading: after, units }) {
  if (!before || !after) {
    return null;
  }
  const changed = field =>
    before[field] !== null && after[field] !== before[field];
  const drivenKm = after.odometerKm - before.odometerKm;
  const changes = [
    changed('odometerKm') &&
      drivenKm >= MIN_DRIVEN_KM &&
      `driven ${formatDistance(drivenKm, units, drivenKm < 10 ? 1 : 0)}`,
    changed('socPct') &&
      `charge ${after.socPct > before.socPct ? 'up' : 'down'} from ${before.socPct}% to ${after.socPct}%`,
    changed('chargingState') &&
      isCharging(before) !== isCharging(after) &&
      (isCharging(after) ? 'charging started' : 'charging ended'),
    changed('locked') && (after.locked ? 'now locked' : 'now unlocked'),
    changed('sentryOn') && `Sentry turned ${after.sentryOn ? 'on' : 'off'}`,
  ].filter(Boolean);
  return changes.length ? `Since your last look: ${changes.join(', ')}.` : null;
}

const heldBackCharge = ({ reading }) =>
  reading?.usableSocPct !== null && reading?.shownSocPct > reading?.usableSocPct
    ? `The car shows ${reading.shownSocPct}%. The rest becomes usable as the battery warms.`
    : null;

const INSIGHTS = [
  { icon: 'eye-outline', tell: whyAwake },
  { icon: 'sleep', tell: whyNoReading },
  { icon: 'compare-horizontal', tell: changesSinceOpening },
  { icon: 'snowflake', tell: heldBackCharge },
];

/** What an owner would ask next, as `{icon, text}`, from `{vehicle, reading, state, pace, readingOnOpen, canAsk, units, nowMs}`. */
export const insightsFrom = facts =>
  INSIGHTS.map(({ icon, tell }) => ({ icon, text: tell(facts) })).filter(
    ({ text }) => text,
  );
