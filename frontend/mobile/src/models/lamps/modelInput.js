import { chunk } from 'simple-statistics';
import { withoutCaptions } from './captions';
import { colorsOf } from './colors';
import { locateLamp } from './locateLamp';
import {
  flattened,
  heightOf,
  longSideOf,
  percentile,
  resample,
  resized,
  tintOf,
  widthOf,
} from './raster';

const INPUT_SIDE = 40;
export const INPUT_SHAPE = [1, INPUT_SIDE, INPUT_SIDE, 3];

const MARGIN = 1.1;
const VIVID_TINT = 110;
const INK_CONTRAST = 0.3;

// A wide or tall symbol is stretched halfway to a square, which leaves its short side enough pixels.
function cropAround(box) {
  const [width, height] = [widthOf(box), heightOf(box)].map(
    side => MARGIN * Math.sqrt(side * longSideOf(box)),
  );
  return resized(box, width, height);
}

/**
 * A located symbol, centred and scaled. Each pixel holds its difference from the ground as contrast,
 * red against green and yellow against blue, so a lamp gives nearly the same input by day and by night.
 */
export function inputAt(picture, { box, ground }) {
  const { rgb } = resample(picture, cropAround(box), INPUT_SIDE, INPUT_SIDE);
  // A symbol cut out of a vivid tile has the tile's colour.
  const hueSign = tintOf(...ground) > VIVID_TINT ? -1 : 1;
  const input = new Float32Array(rgb.length);
  const contrasts = new Float32Array(rgb.length / 3);
  for (let at = 0; at < rgb.length; at += 3) {
    if (!Number.isNaN(rgb[at])) {
      const red = rgb[at] - ground[0];
      const green = rgb[at + 1] - ground[1];
      const blue = rgb[at + 2] - ground[2];
      input[at] = Math.sqrt(red * red + green * green + blue * blue);
      input[at + 1] = hueSign * (red - green);
      input[at + 2] = hueSign * ((red + green) / 2 - blue);
      contrasts[at / 3] = input[at];
    }
  }
  const peak = Math.max(1, percentile(contrasts, 0.97));
  return input.map(value => value / peak);
}

function inkOf(picture, { box, ground }) {
  if (tintOf(...ground) > VIVID_TINT) {
    return [ground];
  }
  const { rgb } = resample(picture, box, INPUT_SIDE, INPUT_SIDE);
  const pixels = chunk(Array.from(rgb), 3).filter(
    ([red]) => !Number.isNaN(red),
  );
  const contrasts = pixels.map(pixel =>
    Math.hypot(...pixel.map((value, channel) => value - ground[channel])),
  );
  const least = INK_CONTRAST * Math.max(...contrasts);
  return pixels.filter((_, at) => contrasts[at] >= least);
}

/** A picture's symbol as `{input, colors}`: what the model sees, and what colours it can be. Null if it is blank. */
export function symbolIn(original) {
  const picture = flattened(original);
  const found = locateLamp(picture);
  const bare = found && withoutCaptions(picture, found);
  const symbol = bare ? locateLamp(bare) : found;
  return (
    symbol && {
      input: inputAt(bare ?? picture, symbol),
      colors: colorsOf(inkOf(bare ?? picture, symbol)),
    }
  );
}
