import { Group, Path } from '@shopify/react-native-skia';
import { FLIPPED, Stroke } from './carParts';
import { DOORS, LIDS } from './carShapes';

const SWING_RADIANS = -0.42;

const door = ({ x, y, length }) => ({
  path: `M-3,0 H4 Q8,${length / 2} 4,${length} H0 L-6,${length - 8} V10 Z`,
  transform: [{ translateX: x }, { translateY: y }, { rotate: SWING_RADIANS }],
});

const sideWindow = ({ y, length }) => ({
  path: `M72,${y + 16} a4,4 0 0 1 8,0 v${length - 26} a4,4 0 0 1 -8,0 Z`,
  transform: [],
});

const onLeft = shape => ({
  ...shape,
  transform: [...FLIPPED, ...shape.transform],
});

const allFour = (noun, shapeAt) => ({
  [`driver ${noun}`]: onLeft(shapeAt(DOORS.front)),
  [`passenger ${noun}`]: shapeAt(DOORS.front),
  [`rear driver-side ${noun}`]: onLeft(shapeAt(DOORS.rear)),
  [`rear passenger-side ${noun}`]: shapeAt(DOORS.rear),
});

const SHAPES = {
  ...allFour('door', door),
  ...allFour('window', sideWindow),
  frunk: { path: LIDS.frunk },
  trunk: { path: LIDS.trunk },
};

/** Marks whatever stands open, with the driver on the left. */
export default function CarOpenings({ inks, openings }) {
  return Object.entries(SHAPES)
    .filter(([name]) => openings.includes(name))
    .map(([name, { path, transform }]) => (
      <Group key={name} transform={transform}>
        <Path path={path} color={inks.open} />
        <Stroke path={path} color={inks.trim} width={1.2} />
      </Group>
    ));
}
