// A point is `[x, y]`, measured from the middle of the instrument with y pointing down.
import { toRadians } from '@/utils/angles';

export function mix(from, to, share) {
  'worklet';
  return from + (to - from) * share;
}

export function between([fromX, fromY], [toX, toY], share) {
  'worklet';
  return [mix(fromX, toX, share), mix(fromY, toY, share)];
}

export function saturate(value) {
  'worklet';
  return Math.min(1, Math.max(0, value));
}

/** The point at `degrees` clockwise from straight up. */
export function polar(radius, degrees) {
  'worklet';
  const radians = toRadians(degrees);
  return [radius * Math.sin(radians), -radius * Math.cos(radians)];
}

export const times = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));

/** A point, and its reflection across the middle. */
export const mirrored = (x, y) => [
  [x, y],
  [-x, y],
];

/** Each outline, and its reflection across the middle. */
export const bothSides = outlines =>
  outlines.flatMap(points => [points, points.map(([x, y]) => [-x, y])]);

const pathOf = (outlines, ending) =>
  outlines.map(points => `M${points.join('L')}${ending}`).join('');

/** SVG path data from lists of points, left open or closed. */
export const linesPath = outlines => pathOf(outlines, '');
export const shapesPath = outlines => pathOf(outlines, 'Z');

/** A bar with round ends, about the middle. */
export function pillPath(width, height) {
  const radius = height / 2;
  const x = width / 2 - radius;
  const end = `A${radius},${radius} 0 0 1`;
  return `M${-x},${-radius}H${x}${end} ${x},${radius}H${-x}${end} ${-x},${-radius}Z`;
}

/** An arc about the middle, in two halves so that it may be a whole circle. */
export function arcPath(radius, fromDeg = 0, toDeg = 360) {
  const arcTo = degrees =>
    `A${radius},${radius} 0 0 1 ${polar(radius, degrees)}`;
  return `M${polar(radius, fromDeg)}${arcTo((fromDeg + toDeg) / 2)}${arcTo(toDeg)}`;
}
