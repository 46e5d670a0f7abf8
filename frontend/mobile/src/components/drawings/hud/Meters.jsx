import { Group } from '@shopify/react-native-skia';
import Sprite from './Sprite';

const HALF_HEIGHT = 20;

/**
 * The art under each large figure. `layersFor(slot, inks)` describes a meter `empty` and `full`,
 * and the `plain` ornament for a figure that is no share of anything.
 */
export const buildMeters = ({ slots }, layersFor, { inks, bake }) =>
  slots.centres.map(centre => {
    const { plain, empty, full } = layersFor({ ...slots, centre }, inks);
    return {
      centre,
      width: slots.width,
      plain: bake(plain),
      empty: bake(empty),
      full: bake(full),
    };
  });

const filledPart = ({ centre: [x, y], width }, share) => ({
  x: x - width / 2,
  y: y - HALF_HEIGHT,
  width: width * share,
  height: 2 * HALF_HEIGHT,
});

/** Each of `shares` is from 0 to 1, or null for the plain ornament. */
export default function Meters({ of: meters, shares }) {
  return meters.map((meter, index) =>
    shares[index] === null ? (
      <Sprite key={index} of={meter.plain} />
    ) : (
      <Group key={index}>
        <Sprite of={meter.empty} />
        <Sprite of={meter.full} clip={filledPart(meter, shares[index])} />
      </Group>
    ),
  );
}
