const IN_PLACE = { shift: 0, scale: 1 };

/**
 * How far down to `shift` a drawing that is centred in `box`, and how to `scale` it, for it to
 * lie within `clearing`, if there is one. Both are `{y, height}`.
 */
export function duckInto(clearing, box, drawnHeight) {
  if (!clearing) {
    return IN_PLACE;
  }
  const top = Math.max(clearing.y, box.y);
  const bottom = Math.min(clearing.y + clearing.height, box.y + box.height);
  return bottom > top
    ? {
        shift: (top + bottom) / 2 - (box.y + box.height / 2),
        scale: Math.min(1, (bottom - top) / drawnHeight),
      }
    : IN_PLACE;
}
