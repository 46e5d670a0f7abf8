import { pairs } from 'd3-array';
import { bandRoute, odometerRulesOut, speedTrace } from './driveRecap';
import { SPEED_UNITS } from './speedUnits';

const points = [
  [0, 10],
  [10, 20],
  [20, 40],
  [40, 100],
  [300, 100],
  [340, null],
  [341, 90],
  [600, 90],
].map(([atS, speedKmh]) => ({ atS, speedKmh }));

test('a route is cut into round bands of the owner’s unit, with none for a gap', () => {
  const { limits, stretches } = bandRoute(
    { points, topKmh: 100 },
    SPEED_UNITS.mi,
  );
  expect(limits).toEqual([0, 10, 20, 30, 40, 50, 60, 70]);
  expect(stretches.map(({ band }) => band)).toEqual([0, 1, 4, 6, null, 5]);
});

test('the trace breaks where there was no GPS, and not on a long steady stretch', () => {
  const trace = speedTrace(points);
  const breaks = pairs(trace.points.map(({ atS }) => atS)).filter(
    ([fromS, toS]) => toS - fromS > trace.stepS,
  );
  expect(breaks).toEqual([[300, 341]]);
});

test.each([
  ['has not moved', { odometerKm: 500 }, true],
  ['has moved only a little', { odometerKm: 502 }, true],
  ['shows the drive', { odometerKm: 605 }, false],
  [
    'was last read during the drive',
    { odometerKm: 500, takenAtMs: 900 },
    false,
  ],
  [
    'was missing from the later reading',
    { odometerKm: 500, carriedFromMs: { odometerKm: 0 } },
    false,
  ],
  ['is unknown', { odometerKm: null }, false],
])('108 km against an odometer that %s', (_, reading, isRuledOut) => {
  expect(
    odometerRulesOut(
      { endAtMs: 1000, distanceKm: 108 },
      { odometerKm: 500 },
      { takenAtMs: 2000, carriedFromMs: {}, ...reading },
    ),
  ).toBe(isRuledOut);
});
