import { Skia } from '@shopify/react-native-skia';
import { mix, times } from '../geometry';
import { createLettering } from '../lettering';

const FEATHER_COUNT = 11;
export const FEATHER_LENGTH = 100;

// A flight feather split along its quill, and the covert that lies over its root.
const FEATHER = `
  M41,3.2 C38,0.5 35,-1 31,-2 C54,-3 78,0 100,-3 C82,5 62,6 41,3.2Z
  M41,4.6 C62,7.4 82,6.2 100,-3 C90,12 70,17 30,9 C34,8.4 38,7 41,4.6Z
  M0,0 C12,-2.5 28,-2.5 38,3.8 C28,10 12,5.5 0,0Z`;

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

const shareOf = index => index / (FEATHER_COUNT - 1);

// From root to tip. The wing runs from leaf green below to ice above.
function featherInks(index) {
  const hue = mix(146, 184, shareOf(index));
  return [
    `hsl(${hue - 6}, 60%, 26%)`,
    `hsl(${hue}, 66%, 54%)`,
    `hsl(${hue + 6}, 90%, 86%)`,
  ];
}

export default function buildWing(layout, typefaces) {
  const { size, centre } = layout.numerals;
  const { font, metrics } = createLettering(typefaces, 'light', size, -0.05);
  return {
    art: {
      font,
      feather: Skia.Path.MakeFromSVGString(FEATHER),
      featherInks: times(FEATHER_COUNT, featherInks),
    },
    rig: {
      metrics,
      centre,
      featherWidth: layout.featherWidth,
      stepPerDigit: layout.stepPerDigit,
      feathers: times(FEATHER_COUNT, shareOf).map(share => ({
        root: pointAlong(layout.roots, share),
        restingTip: pointAlong(layout.restingTips, share),
        liftedTip: pointAlong(layout.liftedTips, share),
      })),
    },
  };
}
