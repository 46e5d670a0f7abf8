import { saturate } from '../geometry';
import { poseNumerals } from '../numerals';
import { SEGMENT_COUNT, THRUST_CELLS } from './build';
import { poseTape } from './tape';

const FULL_THRUST_G = 0.5;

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
    ...poseNumerals(frame.gauge, rig),
    ...poseTape(frame, rig.tape),
    thrustWindow: thrustWindow(frame.forwardG, rig.thrust),
  };
  for (let index = 0; index < SEGMENT_COUNT; index++) {
    pose[`light${index}`] = saturate(frame.sweep * SEGMENT_COUNT - index);
  }
  return pose;
}
