import mecha from './mecha';
import scope from './scope';
import wing from './wing';

/**
 * A theme draws in three steps, so that React has no work to do between frames:
 * - `build(layout, {typefaces, unit, bake})` runs once, giving `art` (sprites and fonts) and `rig` (plain data);
 * - `pose(frame, rig)` runs on the UI thread each frame, giving every value that moves, by name;
 * - `Scene` draws the art, and reads those values through `live(name)`.
 * Its optional `describe(gauge)` tells a screen reader what it shows besides the speed.
 */
export const HUD_THEMES = { wing, mecha, scope };

/** The theme's layout nearest in shape to a space, and the scale at which it fits. */
export function fitLayout({ layouts }, { width, height }) {
  const mismatch = layout =>
    Math.abs(Math.log((layout.width * height) / (layout.height * width)));
  const layout = layouts.reduce((best, other) =>
    mismatch(other) < mismatch(best) ? other : best,
  );
  return {
    layout,
    scale: Math.min(width / layout.width, height / layout.height),
  };
}
