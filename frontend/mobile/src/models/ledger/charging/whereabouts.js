// Where an observation was made, seen from the owner's home.
import { least } from 'd3-array';
import { metresBetween } from '@/utils/geo';
import { geofenceAt } from './session';

// From further away, a car does not come home for the night.
export const FAR_KM = 150;
// Rated range for each kilometre as the crow flies, and what a morning's parking takes besides.
const FROM_HOME = { rangeKmPerKm: 2, slackKm: 15 };

/** The owner's home nearest to a point, which may have no position. Undefined without one. */
export const homeNear = (point, geofences) =>
  least(
    geofences.filter(({ type }) => type === 'home'),
    home => (point.lat === null ? 0 : metresBetween(point, home)),
  );

/** A car that gives no position, or has no home yet, may be there. */
export function kmFromHome(seen, geofences) {
  const home = homeNear(seen, geofences);
  return home && seen.lat !== null
    ? Math.max(0, metresBetween(seen, home) - home.radiusM) / 1000
    : 0;
}

export const isAtHome = (seen, geofences) =>
  geofenceAt(seen, geofences)?.type === 'home';

export const mayBeAtHome = (seen, geofences) =>
  !(seen.pluggedIn && seen.fastCharger) && kmFromHome(seen, geofences) === 0;

/** Whether the battery is as full as a charge at home, and the way from there, would leave it. */
export function leftHomeFull(seen, geofences) {
  const km = kmFromHome(seen, geofences);
  return (
    !seen.pluggedIn &&
    seen.roomKm !== null &&
    km < FAR_KM &&
    seen.roomKm >= km - FROM_HOME.slackKm / 2 &&
    seen.roomKm <= km * FROM_HOME.rangeKmPerKm + FROM_HOME.slackKm
  );
}
