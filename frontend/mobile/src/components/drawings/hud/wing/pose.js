import { mix, saturate } from '../geometry';

// The wing has no scale: it is half lit in town, and whole on the motorway.
const FULL_SWEEP = 0.7;
const EAGERNESS = 0.7;
const UNLIT = 0.2;
const UNKNOWN_LIGHT = 0.1;
const STILL_LIFT = 0.8;
const RIPPLE = { radians: 0.014, periodMs: 3200, lagPerFeather: 0.45 };

/** The share of the wing that is lit at a share of the speed scale. */
export function spreadAt(sweep) {
  'worklet';
  return saturate(sweep / FULL_SWEEP) ** EAGERNESS;
}

export default function poseWing(frame, rig) {
  'worklet';
  const { gauge, flourish } = frame;
  const pose = {};
  const spread = spreadAt(frame.sweep);
  const lift = mix(STILL_LIFT, spread, flourish);
  const inset = flourish * saturate(3 - frame.digitSpan) * rig.twoDigitInset;
  const phase = (2 * Math.PI * frame.timeMs) / RIPPLE.periodMs;
  const unlit = gauge.speed === null ? UNKNOWN_LIGHT : UNLIT;

  rig.feathers.forEach(({ root, resting, lifted }, index) => {
    const ripple = Math.sin(phase + index * RIPPLE.lagPerFeather);
    const sway = flourish * spread * RIPPLE.radians * ripple;
    pose[`place${index}`] = [
      { translateX: root[0] - inset },
      { translateY: root[1] },
      { rotate: mix(resting.radians, lifted.radians, lift) + sway },
      { scaleX: mix(resting.length / lifted.length, 1, lift) },
    ];
    const lit = saturate(spread * rig.feathers.length - index);
    pose[`light${index}`] = mix(unlit, 1, lit);
  });
  return pose;
}
