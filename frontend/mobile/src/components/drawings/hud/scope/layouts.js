// `figures` is the middle of the row of g-forces, and the distance between its three columns.
export default [
  {
    width: 800,
    height: 320,
    numerals: { centre: [188, -58], size: 192 },
    caption: { centre: [188, 42], size: 24 },
    dial: { centre: [-206, 8], radius: 162 },
    figures: { centre: [188, 102], pitch: 124, size: 27 },
  },
  {
    width: 400,
    height: 380,
    numerals: { centre: [0, -124], size: 142 },
    caption: { centre: [0, -50], size: 20 },
    dial: { centre: [-74, 90], radius: 116 },
    figures: { centre: [128, 72], pitch: 62, size: 22, stacked: true },
  },
  {
    width: 390,
    height: 640,
    numerals: { centre: [0, -232], size: 184 },
    caption: { centre: [0, -136], size: 24 },
    dial: { centre: [0, 82], radius: 180 },
    figures: { centre: [0, 270], pitch: 120, size: 26 },
  },
];
