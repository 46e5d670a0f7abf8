import { toRadians } from './angles';

const EARTH_RADIUS_M = 6371008.8;

const haversine = degrees => Math.sin(toRadians(degrees) / 2) ** 2;
const cosine = degrees => Math.cos(toRadians(degrees));

/** Great-circle distance between two `{lat, lng}` points. */
export function metresBetween(from, to) {
  const arc =
    haversine(to.lat - from.lat) +
    cosine(from.lat) * cosine(to.lat) * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(arc)));
}
