import { linesPath, polar, shapesPath, times } from '../geometry';
import { createLettering, setCentred } from '../lettering';

export const RING_START_DEG = -135;
export const RING_SPAN_DEG = 270;
export const FULL_SCALE_G = 0.75;
const RINGS_G = [0.25, 0.5, FULL_SCALE_G];
const SPEED_PER_LABEL = 20;
const TICK_COUNT = 60;
const FIGURE_NAMES = ['FORWARD', 'LATERAL', 'PEAK'];

const spoke = (inner, outer, degrees) => [
  polar(inner, degrees),
  polar(outer, degrees),
];
const degreesAt = share => RING_START_DEG + RING_SPAN_DEG * share;

function buildRing(radius, metrics, unit) {
  const steps = unit.fullScale / SPEED_PER_LABEL;
  return {
    ticks: linesPath(
      times(TICK_COUNT + 1, index => {
        const length = index % (TICK_COUNT / steps) === 0 ? 0.125 : 0.085;
        const degrees = degreesAt(index / TICK_COUNT);
        return spoke(radius * (1 - length), radius * 0.955, degrees);
      }),
    ),
    scale: times(steps + 1, index =>
      setCentred(
        metrics,
        String(index * SPEED_PER_LABEL),
        polar(radius * 0.785, degreesAt(index / steps)),
      ),
    ).flat(),
  };
}

function figureCentres({ centre: [x, y], pitch, stacked }) {
  return [-pitch, 0, pitch].map(offset =>
    stacked ? [x, y + offset] : [x + offset, y],
  );
}

export default function buildScope(layout, typefaces, unit) {
  const { dial, figures } = layout;
  const letter = (size, trackingEm) =>
    createLettering(typefaces, 'strong', size, trackingEm);
  const numerals = letter(layout.numerals.size, -0.03);
  const figure = letter(figures.size);
  const name = letter(11, 0.12);
  const scale = letter(Math.max(9, dial.radius * 0.068), -0.02);
  const ring = buildRing(dial.radius, scale.metrics, unit);
  const scopeRadius = dial.radius * 0.68;
  const pxPerG = scopeRadius / FULL_SCALE_G;
  const centres = figureCentres(figures);

  return {
    art: {
      dial,
      numeralFont: numerals.font,
      figureFont: figure.font,
      nameFont: name.font,
      scaleFont: scale.font,
      ticks: ring.ticks,
      needle: shapesPath([
        [
          [-3, -dial.radius - 3],
          [3, -dial.radius - 3],
          [1, -dial.radius * 0.85],
          [-1, -dial.radius * 0.85],
        ],
      ]),
      ringRadii: RINGS_G.map(g => g * pxPerG),
      crosshair: linesPath(
        [0, 90].map(degrees => spoke(-scopeRadius, scopeRadius, degrees)),
      ),
      scale: [
        ...ring.scale,
        ...setCentred(scale.metrics, `${FULL_SCALE_G} g`, [
          0,
          scopeRadius + 12,
        ]),
      ],
      names: centres.flatMap(([x, y], index) =>
        setCentred(name.metrics, FIGURE_NAMES[index], [x, y + figures.size]),
      ),
    },
    rig: {
      metrics: numerals.metrics,
      centre: layout.numerals.centre,
      figureMetrics: figure.metrics,
      figureCentres: centres,
      pxPerG,
    },
  };
}
