import mecha from './mecha';
import scope from './scope';
import wing from './wing';

/**
 * A theme draws in three steps, so that React has no work to do between frames:
 * - `build(layout, {typefaces, unit, inks, bake})` runs once, giving `art` (sprites and fonts, with the lettering
 *   of the `numerals`) and `rig` (plain data);
 * - `pose(frame, rig)` runs on the UI thread each frame, giving every value that moves, by name;
 * - `Scene` draws the art that moves, and reads those values through `live(name)`. `Backdrop` draws the rest
 *   beneath it. Both take what seldom changes as props: the meters' `shares`, the `warning` as `{speed, sweep}`
 *   or null, and the caption's `noticeInk`.
 * Each layout leaves places for text: the `caption`, and two `slots` for large figures, centred on their meters.
 * Its optional `describe(gauge)` tells a screen reader what it shows besides the speed.
 */
export const HUD_THEMES = { wing, mecha, scope };

/** A theme with the `inks` of its 'day' or 'night' palette. */
export const inPalette = (theme, name) => ({
  ...theme,
  key: `${theme.name} by ${name}`,
  inks: theme.palettes[name],
});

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
