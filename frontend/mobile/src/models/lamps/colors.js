import { percentile, tintOf } from './raster';

// In degrees. Neighbours overlap, since a camera's white balance shifts them.
const HUES = {
  red: [-45, 21],
  amber: [18, 76],
  green: [70, 182],
  blue: [175, 270],
};

// Between these two, a pale lamp and a grey one under tinted light look alike.
const LEAST_COLOR_TINT = 30;
const MOST_GREY_TINT = 60;

function hueOf([red, green, blue]) {
  const degrees =
    (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) /
    Math.PI;
  return degrees < HUES.red[0] ? degrees + 360 : degrees;
}

/** The lamp colours that a symbol's `[red, green, blue]` pixels can be: mostly one, and none for a purple. */
export function colorsOf(pixels) {
  const tints = Float32Array.from(pixels, pixel => tintOf(...pixel));
  // White lettering or a burnt-out middle may cover most of a coloured lamp.
  const tint = percentile(tints, 0.85);
  const hue = hueOf(
    [0, 1, 2].map(channel =>
      pixels.reduce(
        (total, pixel, at) => total + pixel[channel] * tints[at],
        0,
      ),
    ),
  );
  return [
    ...Object.keys(HUES).filter(
      color =>
        tint >= LEAST_COLOR_TINT &&
        hue >= HUES[color][0] &&
        hue <= HUES[color][1],
    ),
    ...(tint <= MOST_GREY_TINT ? ['grey'] : []),
  ];
}
