// The car from above, nose up, in centimetres. x runs from the centre line; a one-sided shape is the right one.

/** `width` leaves room for open doors; `trackWidth` spans the tires. */
export const FRAME = { width: 272, trackWidth: 216, height: 484 };
export const AXLE_Y = { front: 102, rear: 380 };
export const CABIN_CENTRE_Y = 290;

/** A closed outline from its right half: cubic curves that run from `topY` down to the centre line. */
function symmetric(topY, curves) {
  const right = [[0, topY]];
  for (const [x1, y1, x2, y2, x, y] of curves) {
    right.push([x1, y1], [x2, y2], [x, y]);
  }
  const left = right.map(([x, y]) => [-x, y]).reverse();
  return `M0,${topY} C${[...right.slice(1), ...left.slice(1)].join(' ')} Z`;
}

export const BODY = symmetric(12, [
  [28, 12, 54, 15, 70, 29],
  [86, 43, 93, 62, 94, 94],
  [95, 120, 93, 138, 92, 162],
  [90, 210, 90, 270, 92, 316],
  [93, 340, 96, 356, 96, 382],
  [96, 412, 92, 436, 80, 451],
  [68, 465, 34, 468, 0, 468],
]);

export const GLASS = symmetric(116, [
  [26, 116, 50, 121, 66, 134],
  [74, 141, 77, 152, 77, 170],
  [78, 230, 78, 290, 74, 346],
  [71, 378, 66, 402, 57, 417],
  [48, 428, 24, 431, 0, 431],
]);

export const CABIN = symmetric(156, [
  [22, 156, 44, 158, 58, 163],
  [67, 166, 69, 172, 69, 184],
  [70, 240, 70, 300, 67, 350],
  [66, 368, 62, 377, 50, 379],
  [36, 381, 18, 382, 0, 382],
]);

export const LIDS = {
  frunk: symmetric(30, [
    [14, 30, 28, 31, 37, 36],
    [50, 44, 60, 84, 63, 122],
    [46, 112, 24, 108, 0, 108],
  ]),
  trunk: symmetric(437, [
    [24, 437, 48, 434, 61, 424],
    [62, 434, 60, 444, 54, 450],
    [42, 457, 20, 459, 0, 459],
  ]),
};

export const GLINTS =
  'M-30,112 h26 l-30,50 h-26 Z M4,112 h8 l-30,50 h-8 Z M22,378 h20 l-30,56 h-20 Z';
export const HEADLAMP = 'M48,23 C66,28 80,42 85,61 C72,53 57,39 48,23 Z';
export const TAIL_LAMP = 'M88,425 C85,439 77,451 63,456';
export const HOOD_CREASE = 'M20,42 C27,60 32,82 34,102';
export const HOOD_SHEEN = 'M-44,96 Q-40,46 10,44';
export const DOOR_SEAMS = 'M77,156 L92,151 M78,254 H91 M75,338 L93,334';
export const MIRROR =
  'M86,160 C95,158 107,162 111,169 C112,174 108,176 103,175 L86,170 Z';

/** Where each door is hinged, and its length. */
export const DOORS = {
  front: { x: 88, y: 152, length: 100 },
  rear: { x: 88, y: 255, length: 80 },
};

const rows = (count, draw) =>
  Array.from({ length: count }, (_, row) => draw(row)).join(' ');

/** Strokes that cover the whole body, by a wrap's `pattern`. */
export const PATTERNS = {
  stripes: { strokeWidth: 17, path: 'M-12,0 V484 M12,0 V484' },
  weave: {
    strokeWidth: 2.2,
    path: rows(
      78,
      row =>
        `M${-108 + (row % 2) * 6},${8 + row * 6} ${'l5,5 m7,-5 '.repeat(18)}`,
    ),
  },
  hexagons: {
    strokeWidth: 1,
    path: rows(
      35,
      row =>
        `M${-112 + (row % 2) * 8},${row * 14} ${'v9 l8,5 l8,-5 m0,-9 '.repeat(14)}`,
    ),
  },
  waves: {
    strokeWidth: 1.6,
    path: rows(
      50,
      row => `M-110,${row * 11} q28,-26 55,-14 t55,-14 t55,-14 t55,-14`,
    ),
  },
};
