// A frame is `{lat, lng, spanM}`: a map's centre, and the metres across its shorter side.
import { extent, tickStep } from 'd3-array';
import { toRadians } from './angles';
import { KM_PER_MILE } from './units';

const METRES_PER_DEGREE = 111_195;
const SMALLEST_SPAN_M = 300;
const MARGIN = { wide: 1.8, high: 1.8 };

const metresPerDegreeEast = ({ lat }) =>
  METRES_PER_DEGREE * Math.max(0.01, Math.cos(toRadians(lat)));
const wrapLongitude = degrees => ((degrees + 540) % 360) - 180;

export const offsetFrom = (centre, { lat, lng }) => ({
  eastM: wrapLongitude(lng - centre.lng) * metresPerDegreeEast(centre),
  northM: (lat - centre.lat) * METRES_PER_DEGREE,
});

export const pointFrom = (centre, { eastM, northM }) => ({
  lat: centre.lat + northM / METRES_PER_DEGREE,
  lng: wrapLongitude(centre.lng + eastM / metresPerDegreeEast(centre)),
});

/** The frame that shows some points, with the `radiusM` of the first if it has one. Null for no points. */
export function frameAround(points, margin = MARGIN) {
  if (points.length === 0) {
    return null;
  }
  const [first] = points;
  const offsets = points.map(point => offsetFrom(first, point));
  const [west, east] = extent(offsets, offset => offset.eastM);
  const [south, north] = extent(offsets, offset => offset.northM);
  return {
    ...pointFrom(first, {
      eastM: (west + east) / 2,
      northM: (south + north) / 2,
    }),
    spanM: Math.max(
      SMALLEST_SPAN_M,
      (east - west) * margin.wide,
      Math.max(north - south, 2 * (first.radiusM ?? 0)) * margin.high,
    ),
  };
}

/** Whether the frame on show will do for the one wanted, so that the map need not move under the owner's finger. */
export function servesFor(shown, wanted) {
  const { eastM, northM } = offsetFrom(shown, wanted);
  return (
    shown.spanM === wanted.spanM &&
    Math.hypot(eastM, northM) < shown.spanM * 0.4
  );
}

const SCALE_UNITS = {
  km: { m: 1, km: 1000 },
  mi: { ft: 0.3048, mi: KM_PER_MILE * 1000 },
};

/** A round length `{metres, label}` of about a quarter of a frame, in the owner's units. */
export function scaleOf({ spanM }, units) {
  const [small, large] = Object.entries(SCALE_UNITS[units.distance]);
  const [name, unitM] = spanM > 3 * large[1] ? large : small;
  const count = tickStep(0, spanM / unitM, 4);
  return { metres: count * unitM, label: `${count} ${name}` };
}

export const toRegion = frame => ({
  latitude: frame.lat,
  longitude: frame.lng,
  latitudeDelta: Math.min(90, frame.spanM / METRES_PER_DEGREE),
  longitudeDelta: Math.min(180, frame.spanM / metresPerDegreeEast(frame)),
});
