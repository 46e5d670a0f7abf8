const EARTH_RADIUS_M = 6371008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

const haversine = degrees => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
const cosine = degrees => Math.cos(degrees * RADIANS_PER_DEGREE);

/** Great-circle distance between two `{lat, lng}` points. */
export function metresBetween(from, to) {
  const arc =
    haversine(to.lat - from.lat) +
    cosine(from.lat) * cosine(to.lat) * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(arc)));
}
