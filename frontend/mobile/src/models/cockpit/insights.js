import { holdsBackCharge } from '@/models/history/capacity';
import { isCharging } from '@/models/status/reading';
import { formatMoment } from '@/utils/time';
import { formatShortDistance } from './driveWords';

const MIN_DRIVEN_KM = 0.5;
// Above this, cold is no believable reason for charge that cannot be used.
const COLD_UP_TO_C = 15;

function changesSinceOpening({
  readingOnOpen: before,
  reading: after,
  units,
  nowMs,
}) {
  if (!before) {
    return null;
  }
  const changed = field =>
    before[field] !== null && after[field] !== before[field];
  const drivenKm = after.odometerKm - before.odometerKm;
  const changes = [
    changed('odometerKm') &&
      drivenKm >= MIN_DRIVEN_KM &&
      `driven ${formatShortDistance(drivenKm, units)}`,
    changed('socPct') &&
      `charge ${after.socPct > before.socPct ? 'up' : 'down'} from ${before.socPct}% to ${after.socPct}%`,
    changed('chargingState') &&
      isCharging(before) !== isCharging(after) &&
      (isCharging(after) ? 'charging started' : 'charging ended'),
    changed('locked') && (after.locked ? 'now locked' : 'now unlocked'),
    changed('sentryOn') && `Sentry turned ${after.sentryOn ? 'on' : 'off'}`,
  ].filter(Boolean);
  return changes.length
    ? `Since ${formatMoment(before.takenAtMs, nowMs)}: ${changes.join(', ')}.`
    : null;
}

const coldBattery = ({ reading }) =>
  holdsBackCharge(reading) && !(reading.outsideC > COLD_UP_TO_C)
    ? `The car shows ${reading.shownSocPct}%. The rest becomes usable as the battery warms.`
    : null;

const INSIGHTS = [
  { icon: 'compare-horizontal', tell: changesSinceOpening },
  { icon: 'snowflake', tell: coldBattery },
];

/** What an owner would ask next, as `{icon, text}`, from `{reading, readingOnOpen, units, nowMs}`. */
export const insightsFrom = facts =>
  INSIGHTS.map(({ icon, tell }) => ({ icon, text: tell(facts) })).filter(
    ({ text }) => text,
  );
