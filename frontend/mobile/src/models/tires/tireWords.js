import { difference, min } from 'd3-array';
import { WHEELS } from '@/models/status/reading';
import { countOf, joined } from '@/utils/text';
import { DAY_MS, formatAge } from '@/utils/time';
import { formatPressure } from '@/utils/units';
import { LOW_PSI } from './tireAlerts';

export const WHEEL_NAMES = {
  fl: 'front left',
  fr: 'front right',
  rl: 'rear left',
  rr: 'rear right',
};

export const ALERT_BADGES = { slowLeak: 'slow leak', low: 'low' };

function nameWheels(alerts) {
  if (alerts.length === WHEELS.length) {
    return 'all four tires';
  }
  return joined(alerts.map(({ wheel }) => WHEEL_NAMES[wheel]));
}

function describeLeak(alert, alsoLow, units) {
  const days = Math.round(alert.lostOverMs / DAY_MS);
  const span = days === 0 ? 'under a day' : countOf(days, 'day');
  return {
    alerts: [alert, ...alsoLow],
    title: `Slow leak${alsoLow.length > 0 ? ' and low pressure' : ''}, ${WHEEL_NAMES[alert.wheel]}`,
    message: `Down ${formatPressure(alert.lostPsi, units)} in ${span} against the other tires. Check it for a nail or a leaking valve.`,
  };
}

const describeLow = (alerts, units) => ({
  alerts,
  title: `Low pressure, ${nameWheels(alerts)}`,
  message: `Fell below ${formatPressure(LOW_PSI, units)}. Add air while the tires are cold.`,
});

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
