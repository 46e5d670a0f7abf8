import { mix, saturate } from '../geometry';
import { poseNumerals } from '../numerals';
import { FEATHER_LENGTH } from './build';

// The wing has no scale, so it is whole at motorway speed and not at the end of the dial.
const FULL_SWEEP = 0.75;
const UNLIT = 0.15;
const STILL_LIFT = 0.8;
const RIPPLE = { radians: 0.014, periodMs: 3200, lagPerFeather: 0.45 };

export default function poseWing(frame, rig) {
  'worklet';
  const { gauge, flourish } = frame;
  const pose = poseNumerals(gauge, rig.metrics, rig.centre, '#FFFFFF');
  const spread = saturate(frame.sweep / FULL_SWEEP);
  const lift = mix(STILL_LIFT, spread * (2 - spread), flourish);
  const inset = flourish * (3 - frame.digitSpan) * rig.stepPerDigit;
  const phase = (2 * Math.PI * frame.timeMs) / RIPPLE.periodMs;

  rig.feathers.forEach(({ root, restingTip, liftedTip }, index) => {
    const reachX = mix(restingTip[0], liftedTip[0], lift) - root[0];
    const reachY = mix(restingTip[1], liftedTip[1], lift) - root[1];
    const ripple = Math.sin(phase + index * RIPPLE.lagPerFeather);
    const sway = flourish * spread * RIPPLE.radians * ripple;
    const stretch = Math.hypot(reachX, reachY) / FEATHER_LENGTH;
    pose[`place${index}`] = [
      { translateX: root[0] - inset },
      { translateY: root[1] },
      { rotate: Math.atan2(reachY, reachX) + sway },
      { scaleX: stretch },
      { scaleY: rig.featherWidth * Math.sqrt(stretch) },
    ];
    const lit = saturate(spread * rig.feathers.length - index);
    pose[`light${index}`] = mix(UNLIT, 1, lit);
  });
  return pose;
}
