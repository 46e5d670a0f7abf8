import { mix, saturate } from '../geometry';
import { setCentred } from '../lettering';
import { poseNumerals } from '../numerals';
import { COMPASS_POINTS, TAPE_PX_PER_DEGREE, THRUST_CELLS } from './build';
import inks from './inks';

export const UNLIT = 0.15;
const FULL_THRUST_G = 0.5;

function headingText(headingDeg) {
  'worklet';
  if (headingDeg === null) {
    return '– – –';
  }
  const point = COMPASS_POINTS[Math.round(headingDeg / 45) % 8];
  return `${point} ${String(Math.round(headingDeg) % 360).padStart(3, '0')}°`;
}

// Three fixed places as on a counter: the speed fills them from the right, over unlit zeros.
function poseCounter(gauge, { metrics, centre }) {
  'worklet';
  const spare = gauge.speed === null ? 0 : Math.max(0, 3 - gauge.digitSpan);
  const x = centre[0] + (spare * metrics.glyphs[0].width) / 2;
  const pose = poseNumerals(gauge, metrics, [x, centre[1]], inks.figure);
  pose.spareZeros = setCentred(metrics, '000', centre).slice(0, spare);
  return pose;
}

function thrustWindow(forwardG, { y, halfWidth }) {
  'worklet';
  const cells = Math.round(
    saturate(Math.abs(forwardG) / FULL_THRUST_G) * THRUST_CELLS,
  );
  const width = (cells * halfWidth) / THRUST_CELLS;
  return { x: forwardG < 0 ? -width : 0, y: y - 10, width, height: 20 };
}

export default function poseMecha(frame, rig) {
  'worklet';
  const { headingDeg } = frame.gauge;
  const pose = poseCounter(frame.gauge, rig);
  pose.heading = setCentred(
    rig.headingMetrics,
    headingText(headingDeg),
    rig.headingCentre,
  );
  pose.tapeShift = [{ translateX: -frame.headingDeg * TAPE_PX_PER_DEGREE }];
  pose.tapeLight = headingDeg === null ? 2 * UNLIT : 1;
  pose.thrustWindow = thrustWindow(frame.forwardG, rig.thrust);
  for (let index = 0; index < rig.segmentCount; index++) {
    const lit = saturate(frame.sweep * rig.segmentCount - index);
    pose[`light${index}`] = mix(UNLIT, 1, lit);
  }
  return pose;
}
