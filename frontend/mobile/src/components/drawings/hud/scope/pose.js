import { TRAIL_LENGTH } from '@/models/hud/frame';
import { totalG } from '@/models/hud/gauge';
import { setCentred } from '../lettering';
import { poseNumerals } from '../numerals';
import { FULL_SCALE_G, RING_SPAN_DEG, RING_START_DEG } from './build';

// The trail is drawn in stretches, each thinner and darker than the one before.
export const TRAIL_STRETCHES = 12;

// A force beyond the scope stays on its rim.
function plot(force, pxPerG) {
  'worklet';
  const scale = pxPerG / Math.max(1, totalG(force) / FULL_SCALE_G);
  return { x: force.lateralG * scale, y: -force.forwardG * scale };
}

function figureTexts({ heldForce, peakForce }) {
  'worklet';
  const { forwardG, lateralG } = heldForce;
  const text = g => `${Math.abs(g).toFixed(2)} g`;
  const sign = forwardG <= -0.005 ? '–' : '';
  return [sign + text(forwardG), text(lateralG), text(totalG(peakForce))];
}

function setFigures(gauge, { figureMetrics, figureCentres }) {
  'worklet';
  return figureTexts(gauge).flatMap((text, index) => {
    const [x, y] = figureCentres[index];
    // A minus sign hangs outside the column, so that the digits stay put.
    const overhang = text[0] === '–' ? figureMetrics.glyphs['–'].width : 0;
    return setCentred(figureMetrics, text, [x - overhang / 2, y]);
  });
}

export default function poseScope(frame, rig) {
  'worklet';
  const { gauge, sweep } = frame;
  const pose = poseNumerals(gauge, rig.metrics, rig.centre, '#FFFFFF');
  pose.figures = setFigures(gauge, rig);

  const sweptDeg = RING_SPAN_DEG * sweep;
  pose.sweptDeg = Math.max(0.01, sweptDeg);
  pose.needleTurn = [{ rotate: ((RING_START_DEG + sweptDeg) * Math.PI) / 180 }];
  pose.needleLight = gauge.speed === null ? 0 : 1;

  pose.dot = plot(frame, rig.pxPerG);
  pose.peak = plot(gauge.peakForce, rig.pxPerG);
  const trail = [pose.dot].concat(frame.trail.map(at => plot(at, rig.pxPerG)));
  const steps = TRAIL_LENGTH / TRAIL_STRETCHES;
  for (let index = 0; index < TRAIL_STRETCHES; index++) {
    pose[`trail${index}`] = trail.slice(index * steps, (index + 1) * steps + 1);
  }
  return pose;
}
