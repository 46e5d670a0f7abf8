import { arcPath, linesPath, polar, shapesPath, times } from '../geometry';
import { GROUND } from '../inks';

export const FULL_SCALE_G = 0.75;
const RING_COUNT = 3;
const TICK_COUNT = 60;

/** Radii, as shares of the dial's. */
export const RADII = {
  scope: 0.66,
  labels: 0.765,
  ticks: 0.86,
  badge: 0.95,
  rim: 0.975,
};

/** Where a share of the speed scale lies on the ring. */
export function degreesAt(share) {
  'worklet';
  return 270 * share - 135;
}

const spoke = (inner, outer, degrees) => [
  polar(inner, degrees),
  polar(outer, degrees),
];

/** The speed ring in the given `look`, with `steps` long ticks after the first. */
export function ringLayers(radius, steps, look) {
  const ticks = times(TICK_COUNT + 1, index => {
    const inner = index % (TICK_COUNT / steps) === 0 ? RADII.ticks : 0.895;
    return spoke(radius * inner, radius * 0.93, degreesAt(index / TICK_COUNT));
  });
  const rim = arcPath(radius * RADII.rim, degreesAt(0), degreesAt(1));
  return [
    { path: rim, stroke: radius * 0.05, ...look },
    { path: linesPath(ticks), stroke: 2, ...look },
  ];
}

export function litRingLayers(radius, steps, inks) {
  const gradient = {
    inks: [inks.deep, inks.accent, inks.figure],
    along: spoke(-1.2 * radius, 1.7 * radius, 65),
  };
  return [
    ...ringLayers(radius, steps, { gradient, glow: 5, opacity: 0.8 }),
    ...ringLayers(radius, steps, { gradient }),
  ];
}

/** The scope's glass, with a ring every quarter g. */
export function scopeLayers(dialRadius, inks) {
  const radius = dialRadius * RADII.scope;
  const rings = times(RING_COUNT, index =>
    arcPath((radius * (index + 1)) / RING_COUNT),
  );
  const marks = times(24, index =>
    spoke(index % 6 === 0 ? 0 : radius - 5, radius, index * 15),
  );
  const glass = { radius, inks: [GROUND, GROUND, inks.hollow] };
  return [
    { path: arcPath(radius), gradient: glass },
    { path: rings.join('') + linesPath(marks), ink: inks.line, stroke: 1.2 },
  ];
}

export function needleLayers(radius, inks) {
  const [outer, inner] = [-radius - 4, -radius * RADII.ticks];
  const path = shapesPath([
    [
      [-3, outer],
      [3, outer],
      [1, inner],
      [-1, inner],
    ],
  ]);
  return [
    { path, ink: inks.accent, stroke: 4, glow: 5 },
    { path, ink: inks.numeral },
  ];
}

export const dotLayers = inks => [
  { path: arcPath(12), ink: inks.accent, glow: 7, opacity: 0.85 },
  { path: arcPath(7), ink: inks.numeral },
];

export const peakLayers = inks => [
  {
    path: shapesPath([times(4, index => polar(6, index * 90))]),
    ink: inks.figure,
    stroke: 1.5,
  },
];
