import { Skia } from '@shopify/react-native-skia';

const DIGITS = '0123456789';
const LETTERS = ' .–°ABCDEFGHIJKLMNOPQRSTUVWXYZg';
// Skia's plain text applies no font features, but Inter also keeps its equal-width digits here.
const INTER_TABULAR_DIGITS =
  '\uE071\uE072\uE073\uE074\uE075\uE076\uE077\uE078\uE079\uE07A';

const INTER = { digits: INTER_TABULAR_DIGITS, capHeightEm: 0.727 };
const FACES = {
  light: INTER,
  strong: INTER,
  angular: { digits: DIGITS, capHeightEm: 0.69 },
};

/** A font, and its `metrics` as plain data with which the UI thread can set text. */
export function createLettering(typefaces, face, size, trackingEm = 0) {
  const { digits, capHeightEm } = FACES[face];
  const font = Skia.Font(typefaces[face], size);
  font.setLinearMetrics(true);
  font.setSubpixel(true);
  const ids = font.getGlyphIDs(digits + LETTERS);
  const widths = font.getGlyphWidths(ids);
  const glyphs = Object.fromEntries(
    [...(DIGITS + LETTERS)].map((character, index) => [
      character,
      { id: ids[index], width: widths[index] },
    ]),
  );
  return {
    font,
    metrics: {
      glyphs,
      tracking: size * trackingEm,
      capHeight: size * capHeightEm,
    },
  };
}

/** The glyphs of `text`, centred on a point. */
export function setCentred({ glyphs, tracking, capHeight }, text, [x, y]) {
  'worklet';
  const line = text.split('').map(character => glyphs[character]);
  const span = line.reduce((sum, { width }) => sum + width + tracking, 0);
  let pen = x - (span - tracking) / 2;
  return line.map(({ id, width }) => {
    const pos = { x: pen, y: y + capHeight / 2 };
    pen += width + tracking;
    return { id, pos };
  });
}
