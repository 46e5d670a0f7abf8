import { saturate } from '../geometry';
import { setCentred } from '../lettering';
import { poseNumerals } from '../numerals';
import { SEGMENT_COUNT, THRUST_CELLS } from './build';
import inks from './inks';
import { poseTape } from './tape';

const FULL_THRUST_G = 0.5;

// Three fixed places as on a counter: the speed fills them from the right, after unlit zeros.
function poseCounter(gauge, { metrics, centre }) {
  'worklet';
  const spare = gauge.speed === null ? 0 : Math.max(0, 3 - gauge.digitSpan);
  const x = centre[0] + (spare * metrics.glyphs[0].width) / 2;
  return {
    ...poseNumerals(gauge, metrics, [x, centre[1]], inks.figure),
    spareZeros: setCentred(metrics, '000', centre).slice(0, spare),
  };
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
  const pose = {
    ...poseCounter(frame.gauge, rig),
    ...poseTape(frame, rig.tape),
    thrustWindow: thrustWindow(frame.forwardG, rig.thrust),
  };
  for (let index = 0; index < SEGMENT_COUNT; index++) {
    pose[`light${index}`] = saturate(frame.sweep * SEGMENT_COUNT - index);
  }
  return pose;
}
