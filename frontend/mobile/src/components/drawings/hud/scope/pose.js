import { TRAIL_LENGTH } from '@/models/hud/frame';
import { totalG } from '@/models/hud/gauge';
import { polar } from '../geometry';
import { setCentred } from '../lettering';
import { poseNumerals } from '../numerals';
import { degreesAt, FULL_SCALE_G, RADII } from './dial';

// The trail is drawn in stretches, each thinner and darker than the one before.
export const TRAIL_STRETCHES = 12;
const BAND = { facets: 14, inner: 0.8, outer: 1.1 };

// A force beyond the scope stays on its rim.
function plot(force, radius) {
  'worklet';
  const pxPerG = (radius * RADII.scope) / Math.max(FULL_SCALE_G, totalG(force));
  return { x: force.lateralG * pxPerG, y: -force.forwardG * pxPerG };
}

// Off this grid, rounding makes a dot very slightly oval, and Skia then draws it the slow way.
function onGrid({ x, y }) {
  'worklet';
  return { x: Math.round(x * 8) / 8, y: Math.round(y * 8) / 8 };
}

function moveTo({ x, y }) {
  'worklet';
  return [{ translateX: x }, { translateY: y }];
}

/** A strip of triangles over the ring as far as the needle, through which the lit ring shows. */
function litBand(sweep, radius) {
  'worklet';
  const corners = [];
  for (let facet = 0; facet <= BAND.facets; facet++) {
    const degrees = degreesAt((sweep * facet) / BAND.facets);
    corners.push(
      polar(radius * BAND.inner, degrees),
      polar(radius * BAND.outer, degrees),
    );
  }
  return corners.map(([x, y]) => ({ x, y }));
}

function setForce(g, metrics, [x, y]) {
  'worklet';
  const text = `${Math.abs(g).toFixed(2)} g`;
  // A minus sign hangs outside the column, so that the digits stay put.
  return g <= -0.005
    ? setCentred(metrics, `–${text}`, [x - metrics.glyphs['–'].width / 2, y])
    : setCentred(metrics, text, [x, y]);
}

export default function poseScope(frame, rig) {
  'worklet';
  const { gauge, sweep } = frame;
  const { heldForce, peakForce } = gauge;
  const forces = [
    heldForce.forwardG,
    Math.abs(heldForce.lateralG),
    totalG(peakForce),
  ];
  const pose = {
    ...poseNumerals(gauge, rig.metrics, rig.centre, '#FFFFFF'),
    figures: forces.flatMap((g, index) =>
      setForce(g, rig.figureMetrics, rig.figureCentres[index]),
    ),
    litBand: litBand(sweep, rig.radius),
    needleTurn: [{ rotate: (degreesAt(sweep) * Math.PI) / 180 }],
    needleLight: gauge.speed === null ? 0 : 1,
    dotPlace: moveTo(plot(frame, rig.radius)),
    peakPlace: moveTo(plot(peakForce, rig.radius)),
  };
  const trail = frame.trail.map(force => onGrid(plot(force, rig.radius)));
  const dots = TRAIL_LENGTH / TRAIL_STRETCHES;
  for (let index = 0; index < TRAIL_STRETCHES; index++) {
    pose[`trail${index}`] = trail.slice(index * dots, (index + 1) * dots);
  }
  return pose;
}
