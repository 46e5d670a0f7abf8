import { between, bothSides, shapesPath, times } from '../geometry';
import { createLettering, setCentred } from '../lettering';
import { buildMeters } from '../Meters';
import { buildBadge } from '../WarningBadge';
import { meterLayers } from './bay';
import { armourLayers, BADGE_PATH, housingLayers, platePath } from './frame';
import { buildTape } from './tape';

const SEGMENT_COUNT = 16;
export const THRUST_CELLS = 10;
const FIRST_RED_SEGMENT = 12;
const SEGMENT_FILL = 0.68;
const GLOW = 4;
const LABELLED_SHARES = [0.25, 0.5, 0.75, 1];

const barSegments = (bar, inks) =>
  times(SEGMENT_COUNT, index => ({
    ink: index < FIRST_RED_SEGMENT ? inks.accent : inks.alarm,
    outlines: [
      [
        ...bar.edge((index + 1 - SEGMENT_FILL) / SEGMENT_COUNT),
        ...bar.edge((index + 1) / SEGMENT_COUNT).reverse(),
      ],
    ],
  }));

function thrustCells({ y, halfWidth }) {
  const pitch = halfWidth / THRUST_CELLS;
  return times(THRUST_CELLS, index => {
    const [from, to] = [index * pitch + 1.5, (index + 1) * pitch - 1.5];
    const halfHeight = 2.5 + index * 0.4;
    return [
      [from, y - halfHeight],
      [to, y - halfHeight],
      [to, y + halfHeight],
      [from, y + halfHeight],
    ];
  });
}

const unlitLayer = ({ ink, outlines }) => ({
  path: shapesPath(bothSides(outlines)),
  ink,
  opacity: 0.18,
});

const litLayers = ({ ink, outlines }) => [
  { path: shapesPath(outlines), ink, glow: GLOW, opacity: 0.4 },
  { path: shapesPath(outlines), ink },
];

/** A line across the bar, made long enough to take in the glow at both ends. */
function withGlow([from, to]) {
  const extra = (2 * GLOW) / Math.hypot(to[0] - from[0], to[1] - from[1]);
  return [-extra, 1 + extra].map(share => between(from, to, share));
}

/** The scale's figures and the thrust bar's words, each as its `glyphs` and where they are `at`. */
const setLegend = ({ bar, thrust }, metrics, unit) =>
  [
    ...LABELLED_SHARES.flatMap(share =>
      bar
        .labels(bar.edge(share))
        .map(at => [String(share * unit.fullScale), at]),
    ),
    ['BRAKE', [-thrust.halfWidth - 30, thrust.y]],
    ['ACCEL', [thrust.halfWidth + 30, thrust.y]],
  ].map(([text, at]) => ({ at, glyphs: setCentred(metrics, text, at) }));

export default function buildMecha(layout, kit) {
  const { typefaces, unit, inks, bake } = kit;
  const numerals = createLettering(typefaces, 'angular', layout.numerals.size);
  const heading = createLettering(typefaces, 'angular', 21, 0.05);
  const small = createLettering(typefaces, 'angular', 13, 0.05);
  const segments = barSegments(layout.bar, inks);
  const cells = thrustCells(layout.thrust);
  return {
    art: {
      inks,
      bar: layout.bar,
      numerals,
      headingFont: heading.font,
      smallFont: small.font,
      backdrop: bake([
        ...armourLayers(layout.armour, inks),
        ...housingLayers(layout.housing, inks),
        ...segments.map(unlitLayer),
        unlitLayer({ ink: inks.accent, outlines: cells }),
      ]),
      litBar: bake(segments.flatMap(litLayers)),
      thrust: bake([{ path: shapesPath(bothSides(cells)), ink: inks.figure }]),
      tape: buildTape(layout.tape, kit),
      unitPlate: platePath(layout.caption, 4.4),
      noticePlate: platePath(layout.caption, 12),
      legend: setLegend(layout, small.metrics, unit),
      meters: buildMeters(layout, meterLayers, kit),
      badge: buildBadge(BADGE_PATH, 'angular', kit),
    },
    rig: {
      barEnds: [0, 1].map(share => withGlow(layout.bar.edge(share))),
      thrust: layout.thrust,
      tape: {
        y: layout.tape.y,
        headingMetrics: heading.metrics,
        labelMetrics: small.metrics,
      },
    },
  };
}
