import { shapesPath, times } from '../geometry';

const CELL_COUNT = 10;
const CHAMFER = 12;
const PADDING = { side: 10, above: 10, below: 32 };

function plateOutline({ centre: [x, y], width, size }) {
  const [top, bottom] = [y - size - PADDING.above, y + PADDING.below];
  // The cut corners face away from the middle of the instrument.
  const outward = Math.sign(x);
  const across = reach => x + outward * reach;
  const reach = width / 2 + PADDING.side;
  return [
    [across(-reach), top],
    [across(reach - CHAMFER), top],
    [across(reach), top + CHAMFER],
    [across(reach), bottom - CHAMFER],
    [across(reach - CHAMFER), bottom],
    [across(-reach), bottom],
  ];
}

function cellsPath({ centre: [x, y], width }, halfHeight) {
  const pitch = width / CELL_COUNT;
  return shapesPath(
    times(CELL_COUNT, index => x - width / 2 + index * pitch).map(from => [
      [from + halfHeight, y - halfHeight],
      [from + pitch - 4 + halfHeight, y - halfHeight],
      [from + pitch - 4, y + halfHeight],
      [from, y + halfHeight],
    ]),
  );
}

/** An armoured bay with a row of cells, each a tenth of the battery. */
export function meterLayers(slot, inks) {
  const path = shapesPath([plateOutline(slot)]);
  const plate = [
    { path, ink: inks.hollow, opacity: 0.5 },
    { path, ink: inks.line, stroke: 2 },
  ];
  const cells = { path: cellsPath(slot, 4), ink: inks.accent };
  return {
    plain: [...plate, { path: cellsPath(slot, 1), ink: inks.line }],
    empty: [...plate, { ...cells, opacity: 0.2 }],
    full: [cells],
  };
}
