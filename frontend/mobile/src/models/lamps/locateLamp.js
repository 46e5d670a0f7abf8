import { centralGroup, gapBetween, offCentre } from './blobs';
import { inkMasks, LEAST_TINT } from './inkMasks';
import {
  heightOf,
  longSideOf,
  resized,
  shrunk,
  tintOf,
  typicalColor,
  wholeOf,
  widthOf,
  within,
} from './raster';

const SURVEY_SIDE = 64;
const MOST_SURVEYS = 3;

/** The pixels of a raster on the outline of `box`, moved `inset` pixels inward. */
function outlineOf(box, { width, height }, inset = 0) {
  const [left, top] = [box.left + inset, box.top + inset];
  const [right, bottom] = [box.right - 1 - inset, box.bottom - 1 - inset];
  const indexes = [];
  for (let y = Math.max(0, top); y <= Math.min(bottom, height - 1); y++) {
    for (let x = Math.max(0, left); x <= Math.min(right, width - 1); x++) {
      if (x === left || x === right || y === top || y === bottom) {
        indexes.push(y * width + x);
      }
    }
  }
  return indexes;
}

// A tightly cropped symbol can cover most of the rim, so the rim's uncoloured pixels come first.
function rimColor(raster) {
  const rim = outlineOf(wholeOf(raster), raster);
  const uncolored = rim.filter(
    index =>
      tintOf(...raster.rgb.subarray(index * 3, index * 3 + 3)) < LEAST_TINT,
  );
  return typicalColor(
    raster,
    uncolored.length > rim.length / 8 ? uncolored : rim,
  );
}

// A coloured lamp may sit on a screen of another shade than the picture's rim.
function groundAround(group, raster, mask) {
  const ring = outlineOf(
    group,
    raster,
    -Math.ceil(longSideOf(group) / 16),
  ).filter(index => !mask[index]);
  return ring.length ? typicalColor(raster, ring) : null;
}

// A filled rectangle is a tile or a screen with the symbol inside it.
function isPanel(group, raster, mask) {
  const edge = outlineOf(group, raster, Math.ceil(longSideOf(group) / 32));
  return (
    group.area > 0.6 * widthOf(group) * heightOf(group) &&
    edge.filter(index => mask[index]).length > 0.9 * edge.length
  );
}

// Most lamps are coloured and little around them is, so colour wins unless a grey symbol is clearly what was aimed at.
function symbolIn(raster, ground) {
  const masks = inkMasks(raster, ground);
  const any = centralGroup(masks.any, raster);
  const colored = masks.colored && centralGroup(masks.colored, raster);
  const isAside =
    any &&
    colored &&
    gapBetween(any, colored) > 0 &&
    offCentre(colored, raster) > offCentre(any, raster) + 0.4;
  return colored && !isAside
    ? { mask: masks.colored, group: colored, isColored: true }
    : { mask: masks.any, group: any, isColored: false };
}

function survey(picture, region) {
  const raster = shrunk(picture, region, SURVEY_SIDE);
  const { width, height } = raster;
  const rim = rimColor(raster);
  const { mask, group, isColored } = symbolIn(raster, rim);
  const toX = x => region.left + (x * widthOf(region)) / width;
  const toY = y => region.top + (y * heightOf(region)) / height;
  return (
    group && {
      box: {
        left: toX(group.left),
        top: toY(group.top),
        right: toX(group.right),
        bottom: toY(group.bottom),
      },
      ground: (isColored && groundAround(group, raster, mask)) || rim,
      isPanel: isPanel(group, raster, mask),
    }
  );
}

/** Where to look again: around something too small to survey well, or inside a panel. */
function closerRegion(found, region) {
  const { box } = found;
  const side = longSideOf(box) * 2.2;
  if (longSideOf(region) > 1.3 * Math.max(side, SURVEY_SIDE)) {
    return within(resized(box, side, side), region);
  }
  return found.isPanel
    ? resized(box, widthOf(box) * 0.92, heightOf(box) * 0.92)
    : null;
}

// Otherwise the panel is itself a solid symbol, and what was found is a detail of it.
const isShownOn = (panel, box) =>
  Math.min(widthOf(box), heightOf(box)) > 0.12 * longSideOf(panel) &&
  Math.hypot(
    box.left + box.right - panel.left - panel.right,
    box.top + box.bottom - panel.top - panel.bottom,
  ) <
    0.4 * longSideOf(panel);

/** The `box` of the symbol nearest the middle of an opaque picture and the `ground` colour behind it, or null if it is blank. */
export function locateLamp(picture) {
  let region = wholeOf(picture);
  let best = null;
  for (let count = 0; region && count < MOST_SURVEYS; count++) {
    const found = survey(picture, region);
    if (!found || (best?.isPanel && !isShownOn(best.box, found.box))) {
      break;
    }
    best = found;
    region = closerRegion(found, region);
  }
  return best;
}
