import {
  isCharging,
  isDriving,
  rangeToShowKm,
  WHEELS,
} from '@/models/status/reading';
import { WHEEL_NAMES } from '@/models/tires/tireWords';
import { formatKwh } from '@/utils/energy';
import { capitalize, formatNumber, UNKNOWN } from '@/utils/text';
import {
  formatDistance,
  formatPressure,
  formatTemperature,
} from '@/utils/units';
import { formatPercent } from './historyWords';

/** What the car was doing: `{icon, label}`. */
export function activityOf(snapshot) {
  const { chargingState, chargerKw, gear, sentryOn } = snapshot;
  if (isDriving(snapshot)) {
    return { icon: 'steering', label: 'Driving' };
  }
  if (isCharging(snapshot)) {
    const power = chargerKw ? ` at ${formatNumber(chargerKw)} kW` : '';
    return { icon: 'lightning-bolt', label: `Charging${power}` };
  }
  if (chargingState !== null && chargingState !== 'Disconnected') {
    return { icon: 'power-plug-outline', label: 'Plugged in' };
  }
  if (sentryOn) {
    return { icon: 'shield-car', label: 'Sentry on' };
  }
  return gear === 'P'
    ? { icon: 'parking', label: 'Parked' }
    : { icon: 'car-connected', label: 'Online' };
}

const either = (flag, yes, no) => (flag === null ? UNKNOWN : flag ? yes : no);

/** A snapshot as `[label, value]` rows. */
export function factsOf(snapshot, units) {
  const { tirePsi, batteryCapKwhEst: capacityKwh } = snapshot;
  return [
    ['State', activityOf(snapshot).label],
    ['Charge', formatPercent(snapshot.socPct)],
    ['Range', formatDistance(rangeToShowKm(snapshot), units)],
    ['Odometer', formatDistance(snapshot.odometerKm, units)],
    ['Cabin', formatTemperature(snapshot.cabinC, units)],
    ['Outside', formatTemperature(snapshot.outsideC, units)],
    ['Doors', either(snapshot.locked, 'Locked', 'Unlocked')],
    ['Sentry', either(snapshot.sentryOn, 'On', 'Off')],
    ...WHEELS.map(wheel => [
      capitalize(WHEEL_NAMES[wheel]),
      formatPressure(tirePsi[wheel], units),
    ]),
    ['Capacity estimate', capacityKwh ? formatKwh(capacityKwh) : UNKNOWN],
  ];
}
