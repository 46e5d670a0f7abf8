import { Glyphs, Group } from '@shopify/react-native-skia';
import { GROUND } from './inks';
import { createLettering, setCentred } from './lettering';
import Sprite, { SMOOTHED } from './Sprite';

/** The art of a badge whose edge is `path`, about the origin. */
export const buildBadge = (path, face, { typefaces, inks, bake }) => ({
  ...createLettering(typefaces, face, 16, -0.02),
  ink: inks.caution,
  plate: bake([
    { path, ink: GROUND, stroke: 7 },
    { path, ink: GROUND },
    { path, ink: inks.caution, stroke: 2 },
  ]),
});

/** The warning speed as a number, at a point of the dial. */
export default function WarningBadge({
  of: badge,
  speed,
  at: [x, y],
  scale = 1,
}) {
  return (
    <Group transform={[{ translateX: x }, { translateY: y }, { scale }]}>
      <Sprite of={badge.plate} sampling={SMOOTHED} />
      <Glyphs
        font={badge.font}
        glyphs={setCentred(badge.metrics, String(speed), [0, 0])}
        color={badge.ink}
      />
    </Group>
  );
}
