import { mix } from '../geometry';

// `bar.edge(share)` is the line across the right-hand speed bar at that share of the scale, and
// `bar.labels(share)` is where its figures go. `armour` is the right half of the outer frame.
const knee = share => Math.abs(share - 0.375) / 0.625;

export default [
  {
    width: 800,
    height: 320,
    numerals: { centre: [0, 4], size: 190 },
    caption: { centre: [0, 98], size: 20 },
    housing: { halfWidth: 192, top: -86, bottom: 98 },
    tape: { y: -94, halfWidth: 172 },
    thrust: { y: 138, halfWidth: 132 },
    bar: {
      edge(share) {
        const y = mix(128, -128, share);
        const inner = 252 - 30 * knee(share);
        return [
          [inner, y],
          [inner + mix(46, 112, share), y],
        ];
      },
      labels(share) {
        const [, [x, y]] = this.edge(share);
        return [
          [x + 24, y + 7],
          [-x - 24, y + 7],
        ];
      },
    },
    armour: { x: 392, y: 152, reachX: 170, reachY: 96 },
  },
  {
    width: 400,
    height: 380,
    numerals: { centre: [0, -30], size: 164 },
    caption: { centre: [0, 52], size: 18 },
    housing: { halfWidth: 168, top: -108, bottom: 52 },
    tape: { y: -116, halfWidth: 150 },
    thrust: { y: 164, halfWidth: 92 },
    bar: {
      edge(share) {
        const x = mix(3, 160, share);
        return [
          [x, 122],
          [x + 16 * share, mix(96, 74, share)],
        ];
      },
      labels(share) {
        const [[x, y]] = this.edge(share);
        return [
          [x - 5, y + 13],
          [5 - x, y + 13],
        ];
      },
    },
    armour: { x: 194, y: 184, reachX: 70, reachY: 70 },
  },
  {
    width: 390,
    height: 620,
    numerals: { centre: [0, -122], size: 176 },
    caption: { centre: [0, -30], size: 20 },
    housing: { halfWidth: 174, top: -210, bottom: -30 },
    tape: { y: -218, halfWidth: 154 },
    thrust: { y: 276, halfWidth: 92 },
    bar: {
      edge(share) {
        const y = mix(246, 26, share);
        const width = mix(44, 146, share);
        return [
          [24, y],
          [24 + width, y - width * 0.22],
        ];
      },
      labels(share) {
        const [[, y]] = this.edge(share);
        return [[0, y + 7]];
      },
    },
    armour: { x: 188, y: 303, reachX: 84, reachY: 76 },
  },
];
