import { pillPath, polar, times } from '../geometry';
import { createLettering, setCentred } from '../lettering';
import { buildMeters } from '../Meters';
import { buildBadge } from '../WarningBadge';
import {
  degreesAt,
  dotLayers,
  FULL_SCALE_G,
  litRingLayers,
  needleLayers,
  peakLayers,
  RADII,
  ringLayers,
  scopeLayers,
} from './dial';
import { meterLayers } from './meter';
import { trailStretches } from './trail';

const SPEED_PER_LABEL = 20;
// Room for the dot and the peak mark, which hard braking puts on the scope's rim.
const RIM_CLEARANCE = 19;
const FULL_BADGE_FROM_RADIUS = 130;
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

export default function buildScope(layout, kit) {
  const { typefaces, unit, inks, bake } = kit;
  const { dial, forces } = layout;
  const { radius } = dial;
  const letter = (size, trackingEm) =>
    createLettering(typefaces, 'strong', size, trackingEm);
  const numerals = letter(layout.numerals.size, -0.03);
  const figure = letter(forces.size);
  const name = letter(11, 0.12);
  const scale = letter(Math.max(9, radius * 0.07), -0.02);
  const steps = unit.fullScale / SPEED_PER_LABEL;
  const centres = figureCentres(forces);

  return {
    art: {
      inks,
      badgeRadius: radius * RADII.badge,
      badgeScale: Math.min(1, radius / FULL_BADGE_FROM_RADIUS),
      dialCentre: dial.centre,
      numerals,
      figureFont: figure.font,
      nameFont: name.font,
      scaleFont: scale.font,
      backdrop: bake([
        ...scopeLayers(radius, inks),
        ...ringLayers(radius, steps, { ink: inks.unlit }),
      ]),
      litRing: bake(litRingLayers(radius, steps, inks)),
      needle: bake(needleLayers(radius, inks)),
      dot: bake(dotLayers(inks)),
      peak: bake(peakLayers(inks)),
      trail: trailStretches(inks),
      meters: buildMeters(layout, meterLayers, kit),
      badge: buildBadge(pillPath(42, 24), 'strong', kit),
      scale: setScale(scale.metrics, radius, steps),
      names: centres.flatMap(([x, y], index) =>
        setCentred(name.metrics, FIGURE_NAMES[index], [x, y + forces.size]),
      ),
    },
    rig: {
      figureMetrics: figure.metrics,
      figureCentres: centres,
      radius,
    },
  };
}
