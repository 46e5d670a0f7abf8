import { mix, times } from '../geometry';
import { createLettering } from '../lettering';

const FEATHER_COUNT = 11;

// A flight feather split along its quill, and the covert that lies over its root.
const FEATHER_LENGTH = 100;
const FEATHER = [
  'M41,3.3 C38,0.5 35,-1 31,-2 C54,-3 78,0 100,-3 C82,5.4 62,6.2 41,3.3Z',
  'M41,4.4 C62,7.1 82,5.9 100,-3 C90,12 70,17 30,9 C34,8.4 38,7 41,4.4Z',
  'M0,0 C12,-2.5 28,-2.5 38,3.8 C28,10 12,5.5 0,0Z',
].join('');

function pointAlong(curve, share) {
  const [start, control, end] = curve
    .split(' ')
    .map(point => point.split(',').map(Number));
  return start.map((_, axis) =>
    mix(
      mix(start[axis], control[axis], share),
      mix(control[axis], end[axis], share),
      share,
    ),
  );
}

function reach([rootX, rootY], [tipX, tipY]) {
  return {
    length: Math.hypot(tipX - rootX, tipY - rootY),
    radians: Math.atan2(tipY - rootY, tipX - rootX),
  };
}

function placeFeather(layout, index) {
  const share = index / (FEATHER_COUNT - 1);
  const root = pointAlong(layout.roots, share);
  return {
    share,
    root,
    resting: reach(root, pointAlong(layout.restingTips, share)),
    lifted: reach(root, pointAlong(layout.liftedTips, share)),
  };
}

function featherLayers({ share, lifted: { length } }, width) {
  const stretch = length / FEATHER_LENGTH;
  const path = FEATHER.replace(
    /([\d.]+),([-\d.]+)/g,
    (_, x, y) => `${x * stretch},${y * width * Math.sqrt(stretch)}`,
  );
  // The wing runs from leaf green below to ice above, and each feather brightens to its tip.
  const hue = mix(148, 186, share);
  const inks = [
    `hsl(${hue - 4}, 62%, 22%)`,
    `hsl(${hue}, 62%, 47%)`,
    `hsl(${hue + 6}, 88%, 78%)`,
  ];
  const gradient = {
    inks,
    along: [
      [0, 0],
      [length, 0],
    ],
  };
  return [
    { path, gradient, glow: 4, opacity: 0.35 },
    { path, gradient },
  ];
}

export default function buildWing(layout, { typefaces, bake }) {
  const { size, centre } = layout.numerals;
  const { font, metrics } = createLettering(typefaces, 'light', size, -0.025);
  const feathers = times(FEATHER_COUNT, index => placeFeather(layout, index));
  return {
    art: {
      font,
      feathers: feathers.map(feather =>
        bake(featherLayers(feather, layout.featherWidth)),
      ),
    },
    rig: { metrics, centre, feathers, twoDigitInset: layout.twoDigitInset },
  };
}
