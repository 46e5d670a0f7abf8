import { Skia } from '@shopify/react-native-skia';

// A point is `[x, y]`, measured from the middle of the instrument with y pointing down.

export function mix(from, to, share) {
  'worklet';
  return from + (to - from) * share;
}

export function saturate(value) {
  'worklet';
  return Math.min(1, Math.max(0, value));
}

/** The point at `degrees` clockwise from straight up. */
export function polar(radius, degrees) {
  const radians = (degrees * Math.PI) / 180;
  return [radius * Math.sin(radians), -radius * Math.cos(radians)];
}

export const times = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));

/** Each outline, and its reflection across the middle. */
export const bothSides = outlines =>
  outlines.flatMap(points => [points, points.map(([x, y]) => [-x, y])]);

const pathOf = (outlines, ending) =>
  Skia.Path.MakeFromSVGString(
    outlines.map(points => `M${points.join('L')}${ending}`).join(''),
  );

/** One path from lists of points, left open or closed. */
export const linesPath = outlines => pathOf(outlines, '');
export const shapesPath = outlines => pathOf(outlines, 'Z');
