import { bisector, extent, least } from 'd3-array';

const { center: indexNearest } = bisector(point => point.x);

export const valueExtent = points =>
  extent(points.flatMap(({ y, low = y, high = y }) => [low, high]));

/** Splits points wherever two neighbours lie more than `gapX` apart. */
export function splitAtGaps(points, gapX) {
  const runs = [];
  points.forEach((point, index) => {
    if (index === 0 || point.x - points[index - 1].x > gapX) {
      runs.push([]);
    }
    runs.at(-1).push(point);
  });
  return runs;
}

/** The measured x nearest to `targetX`, and each series' point there, or null if it has none. */
export function pointsNearest(series, targetX) {
  const candidates = series.map(
    ({ points }) => points[indexNearest(points, targetX)],
  );
  const { x } = least(candidates.filter(Boolean), point =>
    Math.abs(point.x - targetX),
  );
  return {
    x,
    points: candidates.map(point => (point?.x === x ? point : null)),
  };
}

/** What a screen reader says in place of the picture. */
export function summarize({ label, series, reference, gapX, xAxis, formatY }) {
  const [firstX, lastX] = extent(
    series.flatMap(({ points }) => points),
    point => point.x,
  );
  const describeSeries = ({ name, points }) => {
    if (points.length === 0) {
      return `${name}: no readings`;
    }
    const [lowest, highest] = valueExtent(points).map(y => formatY(y));
    const gaps = splitAtGaps(points, gapX).length > 1 ? ', with gaps' : '';
    return `${name}: from ${formatY(points[0].y)} to ${formatY(points.at(-1).y)}, lowest ${lowest}, highest ${highest}${gaps}`;
  };
  return [
    `${label}, ${xAxis.describe(firstX)} to ${xAxis.describe(lastX)}`,
    ...series.map(describeSeries),
    ...(reference ? [`${reference.label}: ${formatY(reference.y)}`] : []),
  ].join('. ');
}
