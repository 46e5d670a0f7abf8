// `figures` is the middle of the row of g-forces, and the distance between its three columns.
export default [
  {
    width: 800,
    height: 320,
    numerals: { centre: [188, -62], size: 192 },
    caption: { centre: [188, 36], size: 24 },
    dial: { centre: [-204, 22], radius: 166 },
    figures: { centre: [188, 96], pitch: 124, size: 27 },
  },
  {
    width: 400,
    height: 380,
    numerals: { centre: [0, -124], size: 142 },
    caption: { centre: [0, -50], size: 20 },
    dial: { centre: [-68, 89], radius: 115 },
    figures: { centre: [128, 72], pitch: 62, size: 22, stacked: true },
  },
  {
    width: 390,
    height: 640,
    numerals: { centre: [0, -232], size: 184 },
    caption: { centre: [0, -136], size: 24 },
    dial: { centre: [0, 88], radius: 178 },
    figures: { centre: [0, 272], pitch: 120, size: 26 },
  },
];
