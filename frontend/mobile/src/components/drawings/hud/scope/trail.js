import { TRAIL_LENGTH } from '@/models/hud/frame';
import { mix, times } from '../geometry';

// The trail is a run of overlapping dots, which cost far less than a line with round joins.
const STRETCH_COUNT = 12;
const STEPS_PER_STRETCH = TRAIL_LENGTH / STRETCH_COUNT;
const DOT_SPACING = 2;
const MOST_DOTS_A_STEP = 12;

/** Oldest first. Each stretch is thinner and darker than the next. */
export const trailStretches = ({ trailLightness: { newest, oldest } }) =>
  times(STRETCH_COUNT, index => {
    const age = index / (STRETCH_COUNT - 1);
    return {
      name: `trail${index}`,
      width: 8.5 - index / 2,
      ink: `hsl(${mix(190, 216, age)}, 90%, ${mix(newest, oldest, age)}%)`,
    };
  }).reverse();

// Off this grid, rounding makes a dot very slightly oval, and Skia then draws it the slow way.
function onGrid(value) {
  'worklet';
  return Math.round(value * 8) / 8;
}

function dotsAlong(points) {
  'worklet';
  const dots = [];
  for (let step = 1; step < points.length; step++) {
    const from = points[step - 1];
    const to = points[step];
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    const count = Math.min(MOST_DOTS_A_STEP, Math.ceil(length / DOT_SPACING));
    for (let dot = 1; dot <= count; dot++) {
      dots.push({
        x: onGrid(mix(from.x, to.x, dot / count)),
        y: onGrid(mix(from.y, to.y, dot / count)),
      });
    }
  }
  return dots;
}

/** The dots of each stretch, given the points that the trail passes through, newest first. */
export function poseTrail(points) {
  'worklet';
  const pose = {};
  for (let index = 0; index < STRETCH_COUNT; index++) {
    const first = index * STEPS_PER_STRETCH;
    pose[`trail${index}`] = dotsAlong(
      points.slice(first, first + STEPS_PER_STRETCH + 1),
    );
  }
  return pose;
}
