import { mirrored } from '../geometry';

// The right wing's feathers stand along two curves, lowest first: one through their roots and
// one through their tips. A curve is its start, control point and end.
export default [
  {
    width: 800,
    height: 320,
    numerals: { centre: [0, -16], size: 194 },
    caption: { centre: [0, 92], size: 24 },
    slots: { centres: mirrored(-276, 124), width: 170, size: 60 },
    badgeCentre: [0, -124],
    featherWidth: 0.66,
    // How far each wing steps in until the speed needs a third digit.
    twoDigitInset: 48,
    roots: '204,4 194,-36 212,-78',
    restingTips: '244,42 380,30 404,-84',
    liftedTips: '282,34 404,-10 386,-150',
  },
  {
    width: 400,
    height: 400,
    numerals: { centre: [0, -138], size: 144 },
    caption: { centre: [0, -60], size: 20 },
    slots: { centres: mirrored(-100, 164), width: 156, size: 50 },
    badgeCentre: [0, -20],
    featherWidth: 0.68,
    twoDigitInset: 0,
    roots: '10,42 26,2 80,-18',
    restingTips: '16,92 130,96 186,-20',
    liftedTips: '34,90 196,64 190,-100',
  },
  {
    width: 390,
    height: 690,
    numerals: { centre: [0, -258], size: 186 },
    caption: { centre: [0, -156], size: 24 },
    slots: { centres: mirrored(-97, 286), width: 160, size: 60 },
    badgeCentre: [0, -70],
    featherWidth: 1,
    twoDigitInset: 0,
    roots: '16,84 20,22 62,-28',
    restingTips: '24,188 150,176 174,-50',
    liftedTips: '34,184 208,118 178,-146',
  },
];
