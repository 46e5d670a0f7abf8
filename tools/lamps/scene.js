// Turns marks into a picture: a clean icon, or what a hand-held camera would make of it.
import { createCanvas } from '@napi-rs/canvas';
import { heightOf, longSideOf, widthOf } from '@/models/lamps/raster';
import { bent, boundsOf, fitted, listed, turned } from './artwork/marks';
import { otherIcon, otherWord } from './artwork/strangers';
import { captured } from './camera';
import { groundShade, INKS, inkShade, paint } from './paint';

/** The same symbol in another hand: other proportions, each part a little out of place. */
export function redrawn(random, marks) {
  const wave = size => {
    const [reach, rate, phase] = [
      random.normal(0, size),
      random.between(0.025, 0.07),
      random.between(0, 7),
    ];
    return value => reach * Math.sin(value * rate + phase);
  };
  const [alongX, alongY, acrossX, acrossY] = [4.5, 4.5, 1.1, 1.1].map(wave);
  const stretch = Math.exp(random.normal(0, 0.13));
  return listed(marks).flatMap(mark => {
    const [left, top] = [random.normal(0, 0.7), random.normal(0, 0.7)];
    return bent(mark, ([x, y]) => [
      (x + left + alongX(x) + acrossX(y)) * stretch,
      y + top + alongY(y) + acrossY(x),
    ]);
  });
}

function seenAtAnAngle(random, marks) {
  const [yaw, pitch, shear] = [
    random.normal(0, 0.001),
    random.normal(0, 0.001),
    random.normal(0, 0.06),
  ];
  return turned(
    bent(marks, ([x, y]) =>
      [x + shear * y, y].map(value => value / (1 + yaw * x + pitch * y)),
    ),
    random.normal(0, 6),
  );
}

function addNeighbour(random, context, size, style, isDark) {
  const { width, height } = context.canvas;
  const [across, down] = random.pick([
    [1, 0],
    [-1, 0],
    [0, 1],
    [0, -1],
  ]);
  const distance = size * random.between(1.05, 1.6);
  const [x, y] = [width / 2 + across * distance, height / 2 + down * distance];
  const marks = random.chance(0.5)
    ? fitted(otherIcon(random), x, y, size * 0.8, size * 0.8)
    : fitted(
        otherWord(random),
        x,
        y - down * size * 0.3,
        size * 0.9,
        size * 0.2,
      );
  const ink = inkShade(
    random,
    random.chance(0.6) ? 'grey' : random.pick(INKS),
    isDark,
  );
  paint(context, marks, { ...style, swell: 0, ink });
}

// A page or bezel of another shade around a round or square tile.
function addSurround(random, context) {
  const { width, height } = context.canvas;
  context.fillStyle = groundShade(random, random.chance(0.5));
  context.rect(0, 0, width, height);
  context.roundRect(2, 2, width - 4, height - 4, random.pick([0, 3, width]));
  context.fill('evenodd');
}

/** What a camera sees between lamps: edges and patches of anything. */
export function clutter(random) {
  const side = 56;
  const context = createCanvas(side, side).getContext('2d');
  const isDark = random.chance(0.5);
  const anywhere = () => random.between(0, side);
  context.fillStyle = groundShade(random, isDark);
  context.fillRect(0, 0, side, side);
  for (let count = 2 ** random.between(0, 5.5); count > 0; count--) {
    const radii = [0, 1].map(() => 2 ** random.between(-1, 5.5));
    context.fillStyle = inkShade(
      random,
      random.chance(0.7) ? 'grey' : random.pick(INKS),
      random.chance(0.5),
    );
    context.globalAlpha = random.between(0.15, 1);
    context.beginPath();
    context.ellipse(
      anywhere(),
      anywhere(),
      ...radii,
      anywhere(),
      0,
      2 * Math.PI,
    );
    context.fill();
  }
  return captured(random, context, { isPhoto: true, isDark });
}

/** A picture of `drawing` in one of the INKS, `size` pixels along its longer side. */
export function pictureOf(random, drawing, { ink, size, isPhoto }) {
  const marks = isPhoto ? seenAtAnAngle(random, drawing) : drawing;
  const bounds = boundsOf(marks);
  const unit = size / longSideOf(bounds);
  const [inkWidth, inkHeight] = [
    widthOf(bounds) * unit,
    heightOf(bounds) * unit,
  ];
  const margin =
    size * (isPhoto ? random.between(0.3, 0.9) : random.between(0.02, 0.5));
  const [width, height] = [inkWidth, inkHeight].map(side =>
    Math.ceil(side + margin),
  );
  const context = createCanvas(width, height).getContext('2d');

  const isDark = random.chance(0.55);
  const ground = groundShade(random, isDark);
  const style = {
    unit,
    pen: random.between(2.4, 11.5),
    swell: random.chance(0.3) ? random.between(-2, 3) : 0,
    ink: inkShade(random, ink, isDark),
    ground,
    face:
      ink === 'grey'
        ? ground
        : random.pick([ground, '#FFFFFF', '#FFFFFF', '#111111']),
  };
  context.fillStyle = ground;
  context.fillRect(0, 0, width, height);
  if (margin > size * 0.4 && random.chance(0.15)) {
    addSurround(random, context);
  }
  context.miterLimit = 3;
  [context.lineCap, context.lineJoin] = random.pick([
    ['round', 'round'],
    ['butt', 'miter'],
  ]);
  if (isPhoto && random.chance(0.3)) {
    addNeighbour(random, context, size, style, isDark);
  }
  const [x, y] = [width, height].map(
    side => side / 2 + margin * random.between(-0.2, 0.2),
  );
  const symbol = fitted(marks, x, y, inkWidth, inkHeight);
  const isGlowing = isDark && random.chance(isPhoto ? 0.5 : 0.1);
  if (isGlowing) {
    context.globalAlpha = random.between(0.03, 0.14);
    [4, 9, 16].forEach(swell => paint(context, symbol, { ...style, swell }));
    context.globalAlpha = 1;
  }
  paint(context, symbol, style);
  if (isGlowing && random.chance(0.3)) {
    // An overexposed lamp burns out toward white along its middle.
    context.globalAlpha = random.between(0.2, 0.7);
    paint(
      context,
      symbol.filter(mark => !mark.isFilled && !mark.isCut && !mark.width),
      { ...style, pen: style.pen * 0.6, swell: 0, ink: '#FFFFFF' },
    );
  }

  return captured(random, context, { isPhoto, isDark });
}
