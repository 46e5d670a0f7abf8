import { pairs } from 'd3-array';
import fc from 'fast-check';
import { DAY_MS, HOUR_MS } from '@/utils/time';
import { numberAxis, timeAxis } from './chartAxes';
import { layOutChart } from './chartLayout';
import { pointsNearest } from './chartSeries';

const SIZE = { width: 320, height: 180, textScale: 1 };
const NOON_MS = new Date(2026, 5, 17, 12, 30).getTime();

const seriesAt = (xs, y = 42, name = 'FL') => ({
  name,
  endLabel: name,
  points: xs.map(x => ({ x, y })),
});
const layOut = (chart, size = SIZE) =>
  layOutChart(
    {
      fromX: 0,
      toX: 100,
      gapX: 5,
      bridgeX: 0,
      minSpanY: 4,
      xAxis: numberAxis(String),
      ...chart,
    },
    size,
  );

test('a line breaks at each gap, and only a short gap is bridged', () => {
  const [line] = layOut({
    series: [seriesAt([0, 3, 6, 20, 90, 94])],
    bridgeX: 30,
  }).lines;
  expect(line.runs.map(run => run.length)).toEqual([3, 1, 2]);
  expect(line.bridges).toEqual([[line.runs[0][2], line.runs[1][0]]]);
});

test('a line leads to the edge on its way to a point beyond it, and spans stay within the plot', () => {
  const { lines, spans, plot, scaleY } = layOut({
    series: [{ ...seriesAt([50], 40), before: { x: -150, y: 80 } }],
    domainY: [0, 100],
    spans: [
      { fromX: 60, toX: 60, icons: ['steering'] },
      { fromX: -150, toX: 50, icons: ['steering'] },
    ],
  });
  expect(lines[0].bridges[0][1]).toMatchObject({
    left: plot.left,
    top: scaleY(50),
  });
  expect(spans).toMatchObject([
    { left: plot.left, icons: ['steering'] },
    { width: 2, icons: [] },
  ]);
});

test('the y axis has round steps around the values and the reference', () => {
  const labelsOf = chart => layOut(chart).yTicks.map(({ label }) => label);
  expect(labelsOf({ series: [seriesAt([0])] })).toEqual([
    '40',
    '41',
    '42',
    '43',
    '44',
  ]);
  expect(
    labelsOf({
      series: [seriesAt([0], 2.55)],
      reference: { y: 2.9 },
      minSpanY: 0.3,
    }),
  ).toEqual(['2.5', '2.6', '2.7', '2.8', '2.9']);
});

test('the labels of four lines that end together stay apart', () => {
  const series = ['FL', 'FR', 'RL', 'RR'].map(name =>
    seriesAt([0, 1], 0, name),
  );
  const { endLabels, plot } = layOut({ series });
  expect(pairs(endLabels, (a, b) => b.top - a.top)).toEqual([12, 12, 12]);
  expect(endLabels[3].top).toBeLessThanOrEqual(plot.bottom);
});

test('scrubbing finds the nearest reading, and invents none for a series without it', () => {
  const series = [seriesAt([0, 10, 50]), seriesAt([0, 50]), seriesAt([])];
  expect(pointsNearest(series, 25)).toEqual({
    x: 10,
    points: [{ x: 10, y: 42 }, null, null],
  });
});

test.each([
  [1, ['18:00', '00:00', '06:00', '12:00']],
  [7, ['Thu', 'Fri', 'Sat', 'Sun', 'Mon', 'Tue', 'Wed']],
  [30, ['24 May', '31 May', '7 Jun', '14 Jun']],
  [365, ['Jul', 'Oct', 'Jan', 'Apr']],
  [3650, ['2018', '2020', '2022', '2024', '2026']],
])('%i days are labelled %j', (days, labels) => {
  const ticks = timeAxis.ticks(NOON_MS - days * DAY_MS, NOON_MS, 5);
  expect(ticks.map(({ label }) => label)).toEqual(labels);
});

test('any points lie inside the plot, under labels that do not collide', () => {
  const anyChart = fc.record({
    hours: fc.integer({ min: 0, max: 90_000 }),
    values: fc.array(fc.integer({ min: -400, max: 6000 }), { minLength: 1 }),
    width: fc.integer({ min: 240, max: 700 }),
    textScale: fc.constantFrom(1, 1.4),
  });
  fc.assert(
    fc.property(anyChart, ({ hours, values, ...size }) => {
      const spanMs = hours * HOUR_MS;
      const points = values.map((tenths, index) => ({
        x: NOON_MS + (spanMs * index) / values.length,
        y: tenths / 10,
      }));
      const { lines, plot, xTicks } = layOut(
        {
          series: [{ points }],
          fromX: NOON_MS,
          toX: NOON_MS + spanMs,
          xAxis: timeAxis,
        },
        { ...SIZE, ...size },
      );
      const inside = ({ left, top }) =>
        left >= plot.left &&
        left <= plot.right &&
        top >= plot.top - 0.01 &&
        top <= plot.bottom + 0.01;
      const apart = ([a, b]) => b.left - a.left >= (a.width + b.width) / 2;
      return lines[0].runs.flat().every(inside) && pairs(xTicks).every(apart);
    }),
    { seed: 7, numRuns: 300 },
  );
});
