import { mirrored, mix } from '../geometry';

// `bar.edge(share)` is the line across the right-hand speed bar at that share of the scale, and
// `bar.labels(edge)` is where the figures for that line go. `armour` is a corner of the outer frame.
export default [
  {
    width: 800,
    height: 320,
    numerals: { centre: [0, 2], size: 190 },
    caption: { centre: [0, 98], size: 20 },
    slots: { centres: mirrored(-289, 106), width: 154, size: 54 },
    housing: { halfWidth: 188, top: -86, bottom: 98 },
    tape: { y: -94, halfWidth: 168 },
    thrust: { y: 138, halfWidth: 126 },
    bar: {
      edge(share) {
        const y = mix(34, -132, share);
        const inner = mix(204, 228, share);
        return [
          [inner, y],
          [inner + mix(56, 106, share), y],
        ];
      },
      labels: ([, [x, y]]) => mirrored(x + 27, y + 4),
    },
    armour: { x: 392, y: 152, reachX: 188, reachY: 96 },
  },
  {
    width: 400,
    height: 400,
    numerals: { centre: [0, -62], size: 136 },
    caption: { centre: [0, 8], size: 17 },
    slots: { centres: mirrored(-92, 142), width: 152, size: 42 },
    housing: { halfWidth: 160, top: -124, bottom: 8 },
    tape: { y: -132, halfWidth: 142 },
    thrust: { y: 187, halfWidth: 52 },
    bar: {
      edge(share) {
        const x = mix(3, 164, share);
        return [
          [x, 60],
          [x + 12 * share, mix(40, 26, share)],
        ];
      },
      labels: ([[x, y]]) => mirrored(x - 3, y + 14),
    },
    armour: { x: 194, y: 194, reachX: 80, reachY: 70 },
  },
  {
    width: 390,
    height: 690,
    numerals: { centre: [0, -168], size: 180 },
    caption: { centre: [0, -74], size: 20 },
    slots: { centres: mirrored(-89, 262), width: 148, size: 56 },
    housing: { halfWidth: 180, top: -254, bottom: -74 },
    tape: { y: -262, halfWidth: 158 },
    thrust: { y: 313, halfWidth: 92 },
    bar: {
      edge(share) {
        const y = mix(186, -10, share);
        const width = mix(50, 150, share);
        return [
          [26, y],
          [26 + width, y - width * 0.26],
        ];
      },
      labels: ([[, y]]) => [[0, y + 5]],
    },
    armour: { x: 186, y: 338, reachX: 96, reachY: 66 },
  },
];
