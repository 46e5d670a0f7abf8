import { mirrored } from '../geometry';

// `forces` is the middle of the row of g-forces, and the distance between its three columns.
export default [
  {
    width: 800,
    height: 320,
    numerals: { centre: [222, -72], size: 178 },
    caption: { centre: [222, 20], size: 23 },
    slots: {
      centres: [
        [136, 124],
        [312, 124],
      ],
      width: 150,
      size: 54,
    },
    dial: { centre: [-224, 22], radius: 164 },
    forces: { centre: [-4, 2], pitch: 70, size: 20, stacked: true },
  },
  {
    width: 400,
    height: 400,
    numerals: { centre: [0, -148], size: 126 },
    caption: { centre: [0, -86], size: 18 },
    slots: { centres: mirrored(-100, 170), width: 156, size: 42 },
    dial: { centre: [-70, 28], radius: 94 },
    forces: { centre: [112, 10], pitch: 50, size: 19, stacked: true },
  },
  {
    width: 390,
    height: 690,
    numerals: { centre: [0, -270], size: 180 },
    caption: { centre: [0, -180], size: 24 },
    slots: { centres: mirrored(-97, 304), width: 160, size: 58 },
    dial: { centre: [0, 22], radius: 168 },
    forces: { centre: [0, 184], pitch: 116, size: 21 },
  },
];
