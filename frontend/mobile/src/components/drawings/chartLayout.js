import { max, pairs } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { splitAtGaps, valueExtent } from './chartSeries';

export const LABEL = { fontSize: 11, height: 14, charWidth: 7 };
export const SPAN = { leastWidth: 2, gap: 1, iconSize: 14 };
const MARGIN = 8;
const Y_TICK_COUNT = 4;
const X_TICKS = { spacing: 56, fewest: 2, most: 7 };

function valueScale({ series, reference, domainY, minSpanY }) {
  if (domainY) {
    return scaleLinear().domain(domainY);
  }
  const [low, high] = valueExtent([
    ...series.flatMap(({ points }) => points),
    ...(reference ? [reference] : []),
  ]);
  const span = Math.max(high - low, minSpanY);
  const padded = (low + high - span) / 2;
  const start = low >= 0 ? Math.max(0, padded) : padded;
  return scaleLinear()
    .domain([start, start + span])
    .nice(Y_TICK_COUNT);
}

/** Moves labels apart until none overlaps, keeping their order and staying above `floor`. */
function spread(labels, spacing, floor) {
  const sorted = [...labels].sort((a, b) => a.top - b.top);
  let previousTop = -Infinity;
  return sorted.map((label, index) => {
    const lowest = floor - (sorted.length - 1 - index) * spacing;
    previousTop = Math.min(lowest, Math.max(label.top, previousTop + spacing));
    return { ...label, top: previousTop };
  });
}

/** Of the labels that clear the chart's edges, keeps every one, or every second or third so that none touch. */
function thin(labels, chartWidth, stride = 1) {
  const kept = labels
    .filter(
      ({ left, width }) =>
        left >= width / 2 && left + width / 2 <= chartWidth + MARGIN,
    )
    .filter((_, index) => index % stride === 0);
  const touch = ([a, b]) => b.left - a.left < (a.width + b.width + MARGIN) / 2;
  return pairs(kept).some(touch) ? thin(labels, chartWidth, stride + 1) : kept;
}

/** The ways from a line's ends to the points `before` and `after` the chart, cut off at its edges. */
function waysOut({ points, before, after }, { fromX, toX }) {
  const towards = (end, outside, x) => [
    end,
    { x, y: scaleLinear([end.x, outside.x], [end.y, outside.y])(x) },
  ];
  return [
    before && towards(points[0], before, fromX),
    after && towards(points.at(-1), after, toX),
  ].filter(Boolean);
}

/** Wide ones first, so that none hides a narrower one. Icons show where they fit. */
const placeSpans = (spans, scaleX) =>
  spans
    .map(({ fromX, toX, color, icons }) => {
      const left = scaleX(fromX);
      const width = Math.max(SPAN.leastWidth, scaleX(toX) - left - SPAN.gap);
      const fit = width >= icons.length * SPAN.iconSize;
      return { left, width, color, icons: fit ? icons : [] };
    })
    .sort((a, b) => b.width - a.width);

function placeLine(line, chart, scaleX, scaleY) {
  const { name, color, points } = line;
  const { gapX, bridgeX } = chart;
  const place = ({ x, y, low = y, high = y }) => ({
    left: scaleX(x),
    top: scaleY(y),
    lowTop: scaleY(low),
    highTop: scaleY(high),
  });
  return {
    name,
    color,
    runs: splitAtGaps(points, gapX).map(run => run.map(place)),
    bridges: pairs(points)
      .filter(([from, to]) => to.x - from.x > gapX && to.x - from.x <= bridgeX)
      .concat(waysOut(line, chart))
      .map(ends => ends.map(place)),
  };
}

/** Where everything of a chart goes, in pixels from its top left corner. */
export function layOutChart(chart, { width, height, textScale }) {
  const { series, reference, spans = [], fromX, toX, xAxis } = chart;
  const widthOf = (text = '') => text.length * LABEL.charWidth * textScale;
  const lineHeight = LABEL.height * textScale;

  const bottom = height - lineHeight - MARGIN;
  const scaleY = valueScale(chart).range([bottom, lineHeight / 2]);
  const formatTick = scaleY.tickFormat(Y_TICK_COUNT);
  const yTicks = scaleY
    .ticks(Y_TICK_COUNT)
    .map(y => ({ top: scaleY(y), label: formatTick(y) }));

  const left = max(yTicks, tick => widthOf(tick.label)) + MARGIN;
  const right = width - max(series, one => widthOf(one.endLabel)) - MARGIN;
  const scaleX = scaleLinear([fromX, toX], [left, right]).clamp(true);
  const room = Math.floor((right - left) / (X_TICKS.spacing * textScale));
  const tickCount = Math.min(X_TICKS.most, Math.max(X_TICKS.fewest, room));
  const xTicks = xAxis
    .ticks(fromX, toX, tickCount)
    .map(({ x, label }) => ({ label, left: scaleX(x), width: widthOf(label) }));

  const endLabels = series
    .filter(({ endLabel, points }) => endLabel && points.length > 0)
    .map(({ endLabel, color, points }) => ({
      label: endLabel,
      color,
      top: scaleY(points.at(-1).y),
    }));

  return {
    width,
    height,
    plot: { left, right, top: lineHeight / 2, bottom },
    textScale,
    scaleX,
    scaleY,
    yTicks,
    xTicks: thin(xTicks, width),
    endLabels: spread(endLabels, lineHeight - 2, bottom),
    spans: placeSpans(spans, scaleX),
    lines: series.map(one => placeLine(one, chart, scaleX, scaleY)),
    referenceTop: reference ? scaleY(reference.y) : null,
  };
}
