import { greatest, range, sum } from 'd3-array';
import { inkMasks } from './inkMasks';
import {
  heightOf,
  longSideOf,
  resized,
  shrunk,
  wholeOf,
  widthOf,
  within,
} from './raster';

// The square searched, in sizes of the symbol, and enough pixels across it to part small letters.
const REACH = 1.4;
const SIDE = 96;
// A caption's line is longer than a lamp's own word, such as OFF, denser than its rays, and unlike a wave in pieces.
const LINE = {
  leastAspect: 5.5,
  mostHeightShare: 0.45,
  leastCover: 0.5,
  leastPieces: 3,
};

/** The unbroken `{from, to}` stretches of the indexes below `count` that pass. */
function runsOf(count, passes) {
  const runs = [];
  for (let at = 0; at < count; at++) {
    if (!passes(at)) {
      continue;
    }
    if (runs.at(-1)?.to === at) {
      runs.at(-1).to += 1;
    } else {
      runs.push({ from: at, to: at + 1 });
    }
  }
  return runs;
}

/** A mask's boxes between its empty rows, each with its `pieces` between empty columns. */
function bandsIn(mask, { width, height }) {
  const rowAt = y => mask.subarray(y * width, (y + 1) * width);
  return runsOf(height, y => rowAt(y).includes(1)).map(({ from, to }) => {
    const rows = range(from, to).map(rowAt);
    const pieces = runsOf(width, x => rows.some(row => row[x]));
    return {
      left: pieces[0].from,
      right: pieces.at(-1).to,
      top: from,
      bottom: to,
      pieces,
    };
  });
}

const isCaptionOf = (symbol, band) =>
  widthOf(band) > LINE.leastAspect * heightOf(band) &&
  heightOf(band) < LINE.mostHeightShare * heightOf(symbol) &&
  sum(band.pieces, ({ from, to }) => to - from) >
    LINE.leastCover * widthOf(band) &&
  band.pieces.length >= LINE.leastPieces;

/** An opaque picture with the lines of words over and under a located symbol painted out, or null if it has none. */
export function withoutCaptions(picture, { box, ground }) {
  const side = longSideOf(box) * REACH;
  const region = within(resized(box, side, side), wholeOf(picture));
  const raster = shrunk(picture, region, SIDE);
  const bands = bandsIn(inkMasks(raster, ground).any, raster);
  const symbol = greatest(bands, heightOf);
  const captions = bands.filter(band => isCaptionOf(symbol, band));
  if (captions.length === 0) {
    return null;
  }
  const { width, height } = picture;
  const data = picture.data.slice();
  const startOfRow = y =>
    Math.round(region.top + (y * heightOf(region)) / raster.height) * width * 4;
  for (const { top, bottom } of captions) {
    const end = Math.min(startOfRow(bottom + 1), data.length);
    for (let at = Math.max(startOfRow(top - 1), 0); at < end; at += 4) {
      data.set(ground, at);
    }
  }
  return { width, height, data };
}
