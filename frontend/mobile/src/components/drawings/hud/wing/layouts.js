// The right wing's feathers stand along two curves, lowest first: one through their roots and
// one through their tips. A curve is its start, control point and end.
export default [
  {
    width: 800,
    height: 320,
    numerals: { centre: [0, -14], size: 198 },
    caption: { centre: [0, 98], size: 24 },
    featherWidth: 1,
    // How far each wing steps in until the speed needs a third digit.
    twoDigitInset: 52,
    roots: '196,78 186,20 212,-34',
    restingTips: '188,150 330,160 420,-40',
    liftedTips: '222,146 402,96 386,-148',
  },
  {
    width: 400,
    height: 380,
    numerals: { centre: [0, -84], size: 152 },
    caption: { centre: [0, 4], size: 21 },
    featherWidth: 0.8,
    twoDigitInset: 0,
    roots: '10,122 22,78 74,52',
    restingTips: '14,186 126,190 184,46',
    liftedTips: '30,184 192,160 190,-58',
  },
  {
    width: 390,
    height: 640,
    numerals: { centre: [0, -168], size: 190 },
    caption: { centre: [0, -58], size: 24 },
    featherWidth: 1,
    twoDigitInset: 0,
    roots: '16,170 20,108 62,58',
    restingTips: '24,274 150,262 174,36',
    liftedTips: '34,270 208,204 178,-64',
  },
];
