import { polar, times } from '../geometry';
import { createLettering, setCentred } from '../lettering';
import {
  degreesAt,
  DOT_LAYERS,
  FULL_SCALE_G,
  litRingLayers,
  needleLayers,
  PEAK_LAYERS,
  RADII,
  ringLayers,
  scopeLayers,
} from './dial';
import inks from './inks';

const SPEED_PER_LABEL = 20;
// Room for the dot and the peak mark, which hard braking puts on the scope's rim.
const RIM_CLEARANCE = 19;
const FIGURE_NAMES = ['FORWARD', 'LATERAL', 'PEAK'];

const setScale = (metrics, radius, steps) =>
  [
    ...times(steps + 1, index =>
      setCentred(
        metrics,
        String(index * SPEED_PER_LABEL),
        polar(radius * RADII.labels, degreesAt(index / steps)),
      ),
    ),
    setCentred(metrics, `${FULL_SCALE_G} g`, [
      0,
      radius * RADII.scope + RIM_CLEARANCE,
    ]),
  ].flat();

const figureCentres = ({ centre: [x, y], pitch, stacked }) =>
  [-pitch, 0, pitch].map(offset =>
    stacked ? [x, y + offset] : [x + offset, y],
  );

export default function buildScope(layout, { typefaces, unit, bake }) {
  const { dial, figures } = layout;
  const { radius } = dial;
  const letter = (size, trackingEm) =>
    createLettering(typefaces, 'strong', size, trackingEm);
  const numerals = letter(layout.numerals.size, -0.03);
  const figure = letter(figures.size);
  const name = letter(11, 0.12);
  const scale = letter(Math.max(9, radius * 0.07), -0.02);
  const steps = unit.fullScale / SPEED_PER_LABEL;
  const centres = figureCentres(figures);

  return {
    art: {
      dialCentre: dial.centre,
      numeralFont: numerals.font,
      figureFont: figure.font,
      nameFont: name.font,
      scaleFont: scale.font,
      backdrop: bake([
        ...scopeLayers(radius),
        ...ringLayers(radius, steps, { ink: inks.unlit }),
      ]),
      litRing: bake(litRingLayers(radius, steps)),
      needle: bake(needleLayers(radius)),
      dot: bake(DOT_LAYERS),
      peak: bake(PEAK_LAYERS),
      scale: setScale(scale.metrics, radius, steps),
      names: centres.flatMap(([x, y], index) =>
        setCentred(name.metrics, FIGURE_NAMES[index], [x, y + figures.size]),
      ),
    },
    rig: {
      metrics: numerals.metrics,
      centre: layout.numerals.centre,
      figureMetrics: figure.metrics,
      figureCentres: centres,
      radius,
    },
  };
}
