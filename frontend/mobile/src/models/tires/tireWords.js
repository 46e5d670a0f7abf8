import { difference, max, min } from 'd3-array';
import { WHEELS } from '@/models/status/reading';
import { capitalize, joined } from '@/utils/text';
import { formatAge, formatRoughDuration } from '@/utils/time';
import { formatPressure } from '@/utils/units';
import { isPuncture } from './leakRule';
import { limitPassedPsi } from './lowEpisode';

export const WHEEL_NAMES = {
  fl: 'front left',
  fr: 'front right',
  rl: 'rear left',
  rr: 'rear right',
};

/** A puncture is stored as a leak, and told by how fast the air went. */
export function badgeOf(alert) {
  if (alert.kind === 'low') {
    return 'low';
  }
  return isPuncture(alert) ? 'puncture' : 'slow leak';
}

function nameWheels(alerts) {
  if (alerts.length === WHEELS.length) {
    return 'all four tires';
  }
  return joined(alerts.map(({ wheel }) => WHEEL_NAMES[wheel]));
}

function describeLeak(alert, alsoLow, units) {
  const advice = isPuncture(alert)
    ? 'Stop somewhere safe and look at it before you drive on.'
    : 'Check it for a nail or a leaking valve.';
  return {
    alerts: [alert, ...alsoLow],
    title: `${capitalize(badgeOf(alert))}${alsoLow.length > 0 ? ' and low pressure' : ''}, ${WHEEL_NAMES[alert.wheel]}`,
    message: `Down ${formatPressure(alert.lostPsi, units)} in ${formatRoughDuration(alert.lostOverMs)} against the other tires. ${advice}`,
  };
}

function describeLow(alerts, units) {
  const limitsPsi = alerts.map(limitPassedPsi);
  const cause = limitsPsi.includes(null)
    ? 'The car shows its own pressure warning.'
    : `Fell below ${formatPressure(max(limitsPsi), units)}.`;
  return {
    alerts,
    title: `Low pressure, ${nameWheels(alerts)}`,
    message: `${cause} Add air while the tires are cold.`,
  };
}

/** `{title, message, alerts}` for each leaking tire, and one for all other low tires: a cold night lowers them together. */
export function describeAlerts(alerts, units) {
  const low = alerts.filter(({ kind }) => kind === 'low');
  const leaks = alerts.filter(({ kind }) => kind === 'slowLeak');
  const lowOn = ({ wheel }) => low.filter(alert => alert.wheel === wheel);
  const onlyLow = [...difference(low, leaks.flatMap(lowOn))];
  return [
    ...leaks.map(alert => describeLeak(alert, lowOn(alert), units)),
    ...(onlyLow.length > 0 ? [describeLow(onlyLow, units)] : []),
  ];
}

/** The cold pressure that the car asks for, or null if it does not say. */
export function describeRecommended(reading, units) {
  const { recommendedFrontPsi, recommendedRearPsi } = reading;
  if (recommendedFrontPsi === null && recommendedRearPsi === null) {
    return null;
  }
  const front = formatPressure(recommendedFrontPsi, units);
  const rear = formatPressure(recommendedRearPsi, units);
  return `Recommended ${front === rear ? front : `${front} front, ${rear} rear`}`;
}

/** The age of the oldest pressure, or null if the car gives none. */
export function describeSensorAge({ tireSeenAtMs }, nowMs) {
  const seenAtMs = min(Object.values(tireSeenAtMs));
  return seenAtMs ? `Tires measured ${formatAge(seenAtMs, nowMs)}` : null;
}
