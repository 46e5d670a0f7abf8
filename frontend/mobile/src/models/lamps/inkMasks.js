import { percentile, tintOf } from './raster';

// Both in steps of a colour byte.
const LEAST_CONTRAST = 20;
export const LEAST_TINT = 40;
// A pixel is part of the symbol from this share of the symbol's peak strength.
const INK_SHARE = 0.36;
const HUE_BINS = 24;

/** How each pixel differs from the ground: in all (`contrasts`), and in colour alone (`tints`, toward `hues`). */
function differences({ rgb }, ground) {
  const contrasts = new Float32Array(rgb.length / 3);
  const tints = new Float32Array(contrasts.length);
  const hues = new Uint8Array(contrasts.length);
  for (let index = 0; index < contrasts.length; index++) {
    const red = rgb[index * 3] - ground[0];
    const green = rgb[index * 3 + 1] - ground[1];
    const blue = rgb[index * 3 + 2] - ground[2];
    contrasts[index] = Math.max(red, green, blue, -red, -green, -blue);
    tints[index] = tintOf(red, green, blue);
    if (tints[index] > LEAST_CONTRAST) {
      const turns =
        Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) /
        (2 * Math.PI);
      hues[index] = Math.round((turns + 1) * HUE_BINS) % HUE_BINS;
    }
  }
  return { contrasts, tints, hues };
}

const areAlike = (hue, other) => (hue - other + HUE_BINS + 2) % HUE_BINS <= 4;

/** The tints of the hue that dominates the middle, which leaves out neighbouring lamps of other colours. */
function centralTints({ tints, hues }, { width, height }) {
  const weights = new Array(HUE_BINS).fill(0);
  tints.forEach((tint, index) => {
    if (tint > LEAST_TINT) {
      const across = (index % width) / width - 0.5;
      const down = index / width / height - 0.5;
      weights[hues[index]] +=
        tint ** 2 * Math.exp(-20 * (across ** 2 + down ** 2));
    }
  });
  const central = weights.indexOf(Math.max(...weights));
  return tints.map((tint, index) =>
    areAlike(hues[index], central) ? tint : 0,
  );
}

const peakOf = values => percentile(values, 0.998);

function maskOf(strengths) {
  const least = Math.max(LEAST_CONTRAST, INK_SHARE * peakOf(strengths));
  return strengths.map(strength => (strength > least ? 1 : 0));
}

/** The pixels that stand out from the ground: `any` of them, and the `colored` ones, or null in a colourless picture. */
export function inkMasks(raster, ground) {
  const pixels = differences(raster, ground);
  const hasColor =
    peakOf(pixels.tints) > Math.max(LEAST_TINT, 0.3 * peakOf(pixels.contrasts));
  return {
    any: maskOf(pixels.contrasts),
    colored: hasColor ? maskOf(centralTints(pixels, raster)) : null,
  };
}
