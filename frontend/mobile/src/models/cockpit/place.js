import { geofenceAt } from '@/models/ledger/charging/session';
import { isDriving, PLUGGED_IN } from '@/models/status/reading';
import { metresBetween } from '@/utils/geo';
import { formatShortDistance } from './driveWords';

const isHome = ({ type }) => type === 'home';

const hasOwnPosition = ({ lat, carriedFromMs }) =>
  lat !== null && !('lat' in carriedFromMs);

const isAtFastCharger = ({ fastCharger, chargingState }) =>
  fastCharger && PLUGGED_IN.includes(chargingState);

function whereabouts(reading, geofences, units) {
  const geofence = geofenceAt(reading, geofences);
  if (geofence) {
    return `at ${geofence.name}`;
  }
  if (hasOwnPosition(reading) && isAtFastCharger(reading)) {
    return 'at a fast charger';
  }
  const home = geofences.find(isHome);
  return (
    home &&
    `${formatShortDistance(metresBetween(reading, home) / 1000, units)} from ${home.name}`
  );
}

/** "Parked at Home", "Last seen 12 km from Home". The reading must have a position. */
export function describePlace({ reading, geofences, fresh, units }) {
  const where = whereabouts(reading, geofences, units);
  if (!fresh || !hasOwnPosition(reading)) {
    return where ? `Last seen ${where}` : 'Where it was last seen';
  }
  if (isDriving(reading)) {
    return 'On the road';
  }
  return where ? `Parked ${where}` : 'Where it is parked';
}

/** Whether it makes sense to ask "Is this home?" about the place of a reading. */
export const mayBeHome = (reading, geofences) =>
  hasOwnPosition(reading) &&
  !isDriving(reading) &&
  !isAtFastCharger(reading) &&
  !geofences.some(isHome) &&
  geofenceAt(reading, geofences) === null;
