import { bothSides, linesPath, shapesPath, times } from '../geometry';

const CHAMFER = 26;

/** A cut corner at the right, with arms of the given reach. `inward` is 1 at the top, -1 at the bottom. */
const corner = (x, y, inward, reachX, reachY) => [
  [x - reachX, y],
  [x - CHAMFER, y],
  [x, y + inward * CHAMFER],
  [x, y + inward * reachY],
];

/** The box around the numerals, with a lit clamp on each corner. */
export function housingLayers({ halfWidth, top, bottom }, inks) {
  const corners = (reachX, reachY) => [
    corner(halfWidth, top, 1, reachX, reachY),
    corner(halfWidth, bottom, -1, reachX, reachY).reverse(),
  ];
  const box = linesPath(bothSides([corners(halfWidth, CHAMFER).flat()]));
  const clamps = linesPath(bothSides(corners(CHAMFER + 22, CHAMFER + 18)));
  return [
    { path: box, ink: inks.line, stroke: 2 },
    { path: clamps, ink: inks.accent, stroke: 5, glow: 5, opacity: 0.6 },
    { path: clamps, ink: inks.accent, stroke: 4 },
  ];
}

/** The outer frame: four brackets, each with a stud and ending in hazard stripes. */
export function armourLayers({ x, y, reachX, reachY }, inks) {
  const atEachCorner = outlinesFor =>
    bothSides([1, -1].flatMap(inward => outlinesFor(-inward * y, inward)));
  const brackets = atEachCorner((edge, inward) => [
    corner(x, edge, inward, reachX, reachY),
  ]);
  const trim = atEachCorner((edge, inward) => [
    [
      [x - 15, edge],
      [x, edge],
      [x, edge + inward * 15],
    ],
    ...times(4, index => x - reachX + index * 11).map(from => [
      [from, edge],
      [from + 6, edge],
      [from + 13, edge + inward * 7],
      [from + 7, edge + inward * 7],
    ]),
  ]);
  return [
    { path: linesPath(brackets), ink: inks.line, stroke: 2 },
    { path: shapesPath(trim), ink: inks.line },
  ];
}

export const BADGE_PATH = 'M-17,-12H17L23,0L17,12H-17L-23,0Z';

/** The plate on which the caption stands. */
export function platePath({ centre: [, y], size }, widthEm) {
  const [halfWidth, halfHeight] = [(size * widthEm) / 2, size * 0.78];
  return shapesPath([
    [
      [-halfWidth - 11, y - halfHeight],
      [halfWidth + 11, y - halfHeight],
      [halfWidth, y + halfHeight],
      [-halfWidth, y + halfHeight],
    ],
  ]);
}
