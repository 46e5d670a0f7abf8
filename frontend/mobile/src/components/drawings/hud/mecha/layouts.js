import { mix } from '../geometry';

const mirrored = (x, y) => [
  [x, y],
  [-x, y],
];

// `bar.edge(share)` is the line across the right-hand speed bar at that share of the scale, and
// `bar.labels(edge)` is where the figures for that line go. `armour` is a corner of the outer frame.
export default [
  {
    width: 800,
    height: 320,
    numerals: { centre: [0, 2], size: 190 },
    caption: { centre: [0, 98], size: 20 },
    housing: { halfWidth: 192, top: -86, bottom: 98 },
    tape: { y: -94, halfWidth: 172 },
    thrust: { y: 138, halfWidth: 132 },
    bar: {
      edge(share) {
        const y = mix(132, -126, share);
        const inner = 262 - 100 * Math.abs(share - 0.5);
        return [
          [inner, y],
          [inner + mix(52, 84, share), y],
        ];
      },
      labels: ([, [x, y]]) => mirrored(x + 26, y + 6),
    },
    armour: { x: 392, y: 152, reachX: 188, reachY: 96 },
  },
  {
    width: 400,
    height: 380,
    numerals: { centre: [0, -32], size: 164 },
    caption: { centre: [0, 52], size: 18 },
    housing: { halfWidth: 168, top: -108, bottom: 52 },
    tape: { y: -116, halfWidth: 150 },
    thrust: { y: 160, halfWidth: 92 },
    bar: {
      edge(share) {
        const x = mix(3, 160, share);
        return [
          [x, 122],
          [x + 16 * share, mix(96, 74, share)],
        ];
      },
      labels: ([[x, y]]) => mirrored(x - 5, y + 14),
    },
    armour: { x: 194, y: 184, reachX: 80, reachY: 70 },
  },
  {
    width: 390,
    height: 660,
    numerals: { centre: [0, -132], size: 180 },
    caption: { centre: [0, -32], size: 20 },
    housing: { halfWidth: 180, top: -226, bottom: -32 },
    tape: { y: -234, halfWidth: 158 },
    thrust: { y: 290, halfWidth: 92 },
    bar: {
      edge(share) {
        const y = mix(266, 38, share);
        const width = mix(50, 154, share);
        return [
          [24, y],
          [24 + width, y - width * 0.26],
        ];
      },
      labels: ([[, y]]) => [[0, y + 6]],
    },
    armour: { x: 186, y: 322, reachX: 96, reachY: 76 },
  },
];
