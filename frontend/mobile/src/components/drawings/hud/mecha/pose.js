import { between, saturate } from '../geometry';
import { THRUST_CELLS } from './build';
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

/** Two triangles over the bar as far as the speed, through which the lit bar shows. */
function litBand(sweep, [foot, head]) {
  'worklet';
  const level = foot.map((end, side) => between(end, head[side], sweep));
  return foot.concat(level).map(([x, y]) => ({ x, y }));
}

export default function poseMecha(frame, rig) {
  'worklet';
  return {
    ...poseTape(frame, rig.tape),
    litBand: litBand(frame.sweep, rig.barEnds),
    thrustWindow: thrustWindow(frame.forwardG, rig.thrust),
  };
}
