import { Path2D } from '@napi-rs/canvas';
import { pathOf } from './artwork/marks';

const HUES = {
  red: [-14, 13],
  amber: [26, 61],
  green: [85, 166],
  blue: [190, 244],
};

export const INKS = [...Object.keys(HUES), 'grey'];

const hsl = (hue, saturation, lightness) =>
  `hsl(${Math.round(hue + 360) % 360}, ${Math.round(saturation)}%, ${Math.round(lightness)}%)`;

export function groundShade(random, isDark) {
  if (random.chance(0.35)) {
    return isDark ? '#000000' : '#FFFFFF';
  }
  const hue = random.chance(0.6)
    ? random.between(195, 240)
    : random.between(0, 360);
  return isDark
    ? hsl(hue, random.between(0, 35), random.between(2, 24))
    : hsl(hue, random.between(0, 22), random.between(72, 98));
}

export function inkShade(random, ink, isDark) {
  if (ink === 'grey') {
    return hsl(
      random.between(180, 260),
      random.between(0, 7),
      isDark ? random.between(45, 100) : random.between(0, 60),
    );
  }
  return hsl(
    random.between(...HUES[ink]),
    random.between(55, 100),
    random.between(ink === 'green' ? 30 : 40, isDark ? 68 : 60),
  );
}

/** Draws marks given in pixels. `unit` is the pixels to one unit of the drawing; `pen` and `swell` are in those units. */
export function paint(
  context,
  marks,
  { unit, pen, swell = 0, ink, ground, face },
) {
  for (const mark of marks) {
    const path = new Path2D(pathOf(mark));
    const width =
      (mark.isFilled ? 0 : (mark.width ?? mark.weight * pen)) +
      (mark.isCut ? 0 : swell);
    const paper = mark.isFace ? face : ground;
    context.fillStyle = mark.isCut ? paper : ink;
    context.strokeStyle = mark.isCut || width < 0 ? paper : ink;
    if (mark.isFilled) {
      context.fill(path);
    }
    if (width) {
      context.lineWidth = Math.abs(width) * unit;
      context.stroke(path);
    }
  }
}
