import { bothSides, linesPath, shapesPath, times } from '../geometry';
import { createLettering, setCentred } from '../lettering';

const SEGMENT_COUNT = 16;
const SEGMENT_FILL = 0.7;
const LABELLED_SHARES = [0.25, 0.5, 0.75, 1];
const CHAMFER = 26;
export const THRUST_CELLS = 10;
export const TAPE_PX_PER_DEGREE = 3;
export const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** A cut corner at the right, with arms of the given reach. `inward` is 1 at the top, -1 at the bottom. */
const corner = (x, y, inward, reachX, reachY) => [
  [x - reachX, y],
  [x - CHAMFER, y],
  [x, y + inward * CHAMFER],
  [x, y + inward * reachY],
];

function buildFrame({ housing, armour }) {
  const { halfWidth, top, bottom } = housing;
  const corners = (reachX, reachY) => [
    corner(halfWidth, top, 1, reachX, reachY),
    corner(halfWidth, bottom, -1, reachX, reachY).reverse(),
  ];
  const [right, left] = bothSides([corners(halfWidth, CHAMFER).flat()]);
  const { x, y, reachX, reachY } = armour;
  return {
    housing: shapesPath([[...right, ...left.reverse()]]),
    clamps: linesPath(bothSides(corners(CHAMFER + 22, CHAMFER + 18))),
    armour: linesPath(
      bothSides([
        corner(x, -y, 1, reachX, reachY),
        corner(x, y, -1, reachX, reachY),
        ...times(5, index => [
          [x - 7, index * 10 - 16],
          [x + 1, index * 10 - 24],
        ]),
      ]),
    ),
  };
}

function buildPlate({ centre: [, y], size }, widthEm) {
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

const buildSegments = bar =>
  times(SEGMENT_COUNT, index =>
    bothSides([
      [
        ...bar.edge((index + 1 - SEGMENT_FILL) / SEGMENT_COUNT),
        ...bar.edge((index + 1) / SEGMENT_COUNT).reverse(),
      ],
    ]),
  ).map(shapesPath);

// The tape runs a quarter turn past north at both ends, so that its window is always full.
function buildTape({ y, halfWidth }, metrics) {
  const every = step => times(540 / step + 1, index => index * step - 90);
  return {
    ticks: linesPath(
      every(5).map(degrees => [
        [degrees * TAPE_PX_PER_DEGREE, y],
        [degrees * TAPE_PX_PER_DEGREE, y - (degrees % 15 === 0 ? 11 : 6)],
      ]),
    ),
    labels: every(15).flatMap(degrees => {
      const bearing = (degrees + 360) % 360;
      const text = COMPASS_POINTS[bearing / 45] ?? String(bearing);
      return setCentred(metrics, text, [degrees * TAPE_PX_PER_DEGREE, y - 21]);
    }),
    window: { x: -halfWidth, y: y - 30, width: 2 * halfWidth, height: 31 },
    pointer: shapesPath([
      [
        [0, y - 5],
        [8, y + 8],
        [-8, y + 8],
      ],
    ]),
  };
}

function buildThrust({ y, halfWidth }) {
  const pitch = halfWidth / THRUST_CELLS;
  const cells = times(THRUST_CELLS, index => {
    const [from, to] = [index * pitch + 1.5, (index + 1) * pitch - 1.5];
    const halfHeight = 2.5 + index * 0.4;
    return [
      [from, y - halfHeight],
      [to, y - halfHeight],
      [to, y + halfHeight],
      [from, y + halfHeight],
    ];
  });
  return shapesPath(bothSides(cells));
}

const buildLegend = ({ bar, thrust }, metrics, unit) => [
  ...LABELLED_SHARES.flatMap(share =>
    bar
      .labels(share)
      .flatMap(at => setCentred(metrics, String(share * unit.fullScale), at)),
  ),
  ...setCentred(metrics, 'BRAKE', [-thrust.halfWidth - 30, thrust.y]),
  ...setCentred(metrics, 'ACCEL', [thrust.halfWidth + 30, thrust.y]),
];

export default function buildMecha(layout, typefaces, unit) {
  const numerals = createLettering(typefaces, 'angular', layout.numerals.size);
  const heading = createLettering(typefaces, 'angular', 21, 0.05);
  const small = createLettering(typefaces, 'angular', 12, 0.06);
  return {
    art: {
      ...buildFrame(layout),
      numeralFont: numerals.font,
      headingFont: heading.font,
      smallFont: small.font,
      unitPlate: buildPlate(layout.caption, 4.4),
      noticePlate: buildPlate(layout.caption, 11),
      segments: buildSegments(layout.bar),
      tape: buildTape(layout.tape, small.metrics),
      thrust: buildThrust(layout.thrust),
      legend: buildLegend(layout, small.metrics, unit),
    },
    rig: {
      metrics: numerals.metrics,
      centre: layout.numerals.centre,
      headingMetrics: heading.metrics,
      headingCentre: [0, layout.tape.y - 47],
      thrust: layout.thrust,
      segmentCount: SEGMENT_COUNT,
    },
  };
}
