import { longSideOf } from './raster';

// The parts of one symbol lie closer together than this share of its size.
const WIDEST_GAP = 0.33;
const SPECK_SHARE = 0.012;

/** The connected patches of a mask, each as a box with its `area` in pixels. */
function blobsIn(mask, { width, height }) {
  const unvisited = mask.slice();
  const blobs = [];
  const pending = [];
  const visit = index => {
    if (unvisited[index]) {
      unvisited[index] = 0;
      pending.push(index);
    }
  };
  for (let start = 0; start < mask.length; start++) {
    if (!unvisited[start]) {
      continue;
    }
    const blob = { left: width, top: height, right: 0, bottom: 0, area: 0 };
    visit(start);
    while (pending.length) {
      const index = pending.pop();
      const x = index % width;
      const y = (index - x) / width;
      blob.left = Math.min(blob.left, x);
      blob.top = Math.min(blob.top, y);
      blob.right = Math.max(blob.right, x + 1);
      blob.bottom = Math.max(blob.bottom, y + 1);
      blob.area += 1;
      visit(x > 0 ? index - 1 : index);
      visit(x < width - 1 ? index + 1 : index);
      visit(y > 0 ? index - width : index);
      visit(y < height - 1 ? index + width : index);
    }
    blobs.push(blob);
  }
  return blobs;
}

export const gapBetween = (a, b) =>
  Math.max(
    a.left - b.right,
    b.left - a.right,
    a.top - b.bottom,
    b.top - a.bottom,
  );

const joined = (a, b) => ({
  left: Math.min(a.left, b.left),
  top: Math.min(a.top, b.top),
  right: Math.max(a.right, b.right),
  bottom: Math.max(a.bottom, b.bottom),
  area: a.area + b.area,
});

function grown(group, blobs) {
  const isNear = blob =>
    gapBetween(group, blob) <= WIDEST_GAP * longSideOf(group);
  const near = blobs.filter(isNear);
  return near.length
    ? grown(
        near.reduce(joined, group),
        blobs.filter(blob => !isNear(blob)),
      )
    : group;
}

/** 0 for a box in the middle of a raster, 1 for one centred on a side. */
export const offCentre = (box, { width, height }) =>
  Math.hypot(
    (box.left + box.right) / width - 1,
    (box.top + box.bottom) / height - 1,
  );

/** The large patch nearest the middle of a mask, joined with the patches around it. Null for an empty mask. */
export function centralGroup(mask, raster) {
  const prominence = blob =>
    Math.sqrt(blob.area) * Math.exp(-3 * offCentre(blob, raster) ** 2);
  const [main, ...others] = blobsIn(mask, raster)
    .map(blob => ({ ...blob, prominence: prominence(blob) }))
    .sort((a, b) => b.prominence - a.prominence);
  return main
    ? grown(
        main,
        others.filter(blob => blob.area > SPECK_SHARE * main.area),
      )
    : null;
}
