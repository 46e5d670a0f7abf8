// A route is a list of `{atS, lat, lng, speedKmh}`, with seconds since setting off.
// The speed is null at a point that was reached without GPS.
import { minIndex } from 'd3-array';
import { offsetFrom } from '@/utils/mapFrame';
import { SECOND_MS } from '@/utils/time';
import { KMH_PER_MPS } from '@/utils/units';

const MOST_ROUTE_POINTS = 300;

const NEGLIGIBLE_M = 4;
const METRES_PER_KMH = 2;
const EDGE_OF_GAP_M = 1e6;

// Five decimals of a degree are about a metre.
const rounded = degrees => Number(degrees.toFixed(5));

const routePoint = (elapsedMs, { position, sureMps }) => ({
  atS: Math.round(elapsedMs / SECOND_MS),
  lat: rounded(position.lat),
  lng: rounded(position.lng),
  speedKmh: sureMps === null ? null : Math.round(sureMps * KMH_PER_MPS),
});

export const hasSpeed = point => point.speedKmh !== null;

/** How far a point's place and speed lie from what its neighbours imply for its time. */
function significanceM(before, point, after) {
  if ([before, after].some(other => hasSpeed(other) !== hasSpeed(point))) {
    return EDGE_OF_GAP_M;
  }
  const share = (point.atS - before.atS) / (after.atS - before.atS || 1);
  const between = (from, to) => from + (to - from) * share;
  const [from, to] = [before, after].map(other => offsetFrom(point, other));
  return Math.hypot(
    between(from.eastM, to.eastM),
    between(from.northM, to.northM),
    (between(before.speedKmh, after.speedKmh) - point.speedKmh) *
      METRES_PER_KMH,
  );
}

const isNews = (point, last) =>
  point.atS !== last?.atS &&
  (point.speedKmh === 0 || point.lat !== last?.lat || point.lng !== last?.lng);

/** Adds a sample's position, and drops the least significant point if it is negligible or the route is full. */
export function extendRoute(route, sample, elapsedMs) {
  const point = sample.position && routePoint(elapsedMs, sample);
  if (!point || !isNews(point, route.at(-1))) {
    return route;
  }
  const points = [...route, point];
  const significances = points
    .slice(1, -1)
    .map((inner, index) =>
      significanceM(points[index], inner, points[index + 2]),
    );
  const least = minIndex(significances);
  return points.length > MOST_ROUTE_POINTS ||
    significances[least] < NEGLIGIBLE_M
    ? points.filter((_, index) => index !== least + 1)
    : points;
}
