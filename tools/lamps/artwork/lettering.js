import path from 'node:path';
import { convertSVGTextToPath, GlobalFonts } from '@napi-rs/canvas';
import { band, boundsOf, fill, fitted, placed } from './marks';

// Only the app's own font files, so that every machine draws the same letters.
const FONTS = ['Bold', 'SemiBold', 'Medium', 'Regular'].map(weight => {
  GlobalFonts.registerFromPath(
    path.join(
      __dirname,
      `../../../frontend/mobile/src/assets/fonts/Inter-${weight}.ttf`,
    ),
    `Lamp${weight}`,
  );
  return `Lamp${weight}`;
});

// A squared, single-stroke alphabet on a 6 by 10 grid, like the lettering of instrument panels.
const SQUARED = {
  A: 'M0 10V2Q0 0 2 0H4Q6 0 6 2V10M0 6H6',
  B: 'M0 5H4Q6 5 6 7V8Q6 10 4 10H0V0H4Q6 0 6 2V3Q6 5 4 5',
  C: 'M6 2Q6 0 4 0H2Q0 0 0 2V8Q0 10 2 10H4Q6 10 6 8',
  D: 'M0 0H4Q6 0 6 2V8Q6 10 4 10H0Z',
  E: 'M6 0H0V10H6M0 5H5',
  F: 'M6 0H0V10M0 5H5',
  H: 'M0 0V10M6 0V10M0 5H6',
  K: 'M0 0V10M6 0L0 6M2 4L6 10',
  L: 'M0 0V10H6',
  N: 'M0 10V0L6 10V0',
  O: 'M2 0H4Q6 0 6 2V8Q6 10 4 10H2Q0 10 0 8V2Q0 0 2 0Z',
  P: 'M0 10V0H4Q6 0 6 2V4Q6 6 4 6H0',
  R: 'M0 10V0H4Q6 0 6 2V3Q6 5 4 5H0M3 5L6 10',
  S: 'M6 0H2Q0 0 0 2V3Q0 5 2 5H4Q6 5 6 7V8Q6 10 4 10H0',
  T: 'M0 0H6M3 0V10',
};

const LETTER_GAP = 8;
const outlines = new Map();

function glyph(letter, font) {
  const key = `${font} ${letter}`;
  if (!outlines.has(key)) {
    const svg = convertSVGTextToPath(
      `<svg xmlns="http://www.w3.org/2000/svg" width="999" height="99"><text y="70" font-size="64" font-family="${font}">${letter}</text></svg>`,
    );
    outlines.set(key, fill(/ d="([^"]+)"/.exec(svg)[1]));
  }
  return outlines.get(key);
}

function typeset(letters, font) {
  let x = 0;
  return letters.map(letter => {
    x += LETTER_GAP;
    if (letter === ' ') {
      return null;
    }
    const { left, right } = boundsOf(glyph(letter, font));
    x += right - left;
    return placed(glyph(letter, font), x - right, 0);
  });
}

/** Text stretched to fill a box of the given centre and size. */
export function word(random, text, x, y, width, height) {
  const letters = [...text];
  if (letters.every(letter => SQUARED[letter]) && random.chance(0.3)) {
    const pen =
      Math.min(height, (1.5 * width) / letters.length) *
      random.between(0.12, 0.22);
    const strokes = letters.map((letter, index) =>
      placed(band(SQUARED[letter], pen), index * 9.5, 0),
    );
    return fitted(strokes, x, y, width - pen, height - pen);
  }
  return fitted(typeset(letters, random.pick(FONTS)), x, y, width, height);
}
