import { totalG } from '@/models/hud/speed/forces';
import { toRadians } from '@/utils/angles';
import { polar } from '../geometry';
import { setCentred } from '../lettering';
import { degreesAt, FULL_SCALE_G, RADII } from './dial';
import { poseTrail } from './trail';

const BAND = { facets: 14, inner: 0.8, outer: 1.1 };

// A force beyond the scope stays on its rim.
function plot(force, radius) {
  'worklet';
  const pxPerG = (radius * RADII.scope) / Math.max(FULL_SCALE_G, totalG(force));
  return { x: force.lateralG * pxPerG, y: -force.forwardG * pxPerG };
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
  if (g === null) {
    return setCentred(metrics, '–', [x, y]);
  }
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
  // Which way is forward is learnt from GPS.
  const known = gauge.speed !== null;
  const forces = [
    known ? heldForce.forwardG : null,
    known ? Math.abs(heldForce.lateralG) : null,
    totalG(peakForce),
  ];
  return {
    figures: forces.flatMap((g, index) =>
      setForce(g, rig.figureMetrics, rig.figureCentres[index]),
    ),
    litBand: litBand(sweep, rig.radius),
    needleTurn: [{ rotate: toRadians(degreesAt(sweep)) }],
    needleLight: known ? 1 : 0,
    dotPlace: moveTo(plot(frame, rig.radius)),
    peakPlace: moveTo(plot(peakForce, rig.radius)),
    ...poseTrail([frame, ...frame.trail].map(force => plot(force, rig.radius))),
  };
}
