import fs from 'node:fs';
import { drawOffscreen, Group, Skia } from '@shopify/react-native-skia';
import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import fc from 'fast-check';
import light from '@/assets/fonts/Inter-Light.ttf';
import strong from '@/assets/fonts/Inter-SemiBold.ttf';
import angular from '@/assets/fonts/Oxanium-SemiBold.ttf';
import { THEME_IDS } from '@/models/hud/choices';
import { nextFrame, restingFrame } from '@/models/hud/frame';
import { BLANK_GAUGE, nextGauge } from '@/models/hud/gauge';
import { SPEED_UNITS } from '@/models/hud/speedUnits';
import bakeSprite from './bakeSprite';
import { poseNumerals } from './numerals';
import { fitLayout, HUD_THEMES } from './themes';

jest.mock('@shopify/react-native-skia', () => {
  const headless = require('@shopify/react-native-skia/lib/module/headless');
  return {
    ...headless,
    get Skia() {
      return headless.getSkiaExports().Skia;
    },
  };
});

const MARGIN = 12;
const FAINT_GLOW = 24;
const TEXT_INKS = 'numeral figure accent quiet caution alarm unknown'.split(
  ' ',
);
const unit = SPEED_UNITS.km;
const typefaces = {};

beforeAll(async () => {
  global.CanvasKit = await loadCanvasKit();
  for (const [name, file] of Object.entries({ light, strong, angular })) {
    typefaces[name] = Skia.Typeface.MakeFreeTypeFaceFromData(
      Skia.Data.fromBytes(fs.readFileSync(file)),
    );
  }
});

const build = (theme, layout = theme.layouts[0]) =>
  theme.build(layout, {
    typefaces,
    unit,
    inks: theme.palettes.day,
    bake: layers => bakeSprite(1, layers),
  });

/** The frame once everything has settled on a sample. */
function frameAt(kmh, { reducedMotion = false, ...rest } = {}) {
  const sample = {
    atMs: 0,
    speedMps: kmh && kmh / 3.6,
    headingDeg: 0,
    forwardG: 0,
    lateralG: 0,
    ...rest,
  };
  const gauge = nextGauge(BLANK_GAUGE, sample, { unit, warnAbove: null });
  return nextFrame(restingFrame(gauge), gauge, 10_000, reducedMotion);
}

/** Draws a pose, and sums its light inside the layout and around it. */
async function lightOf({ Backdrop, Scene }, layout, art, pose, props) {
  const [width, height] = [
    layout.width + 2 * MARGIN,
    layout.height + 2 * MARGIN,
  ];
  const surface = Skia.Surface.Make(width, height);
  const image = await drawOffscreen(
    surface,
    <Group transform={[{ translateX: width / 2 }, { translateY: height / 2 }]}>
      <Backdrop art={art} shares={[null, null]} {...props} />
      <Scene art={art} live={name => pose[name]} {...props} />
    </Group>,
  );
  const pixels = image.readPixels();
  const sums = { inside: 0, outside: 0 };
  const within = (at, size) => at >= MARGIN && at < size - MARGIN;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const at = 4 * (y * width + x);
      const green = (pixels[at + 1] * pixels[at + 3]) / 255;
      if (green > FAINT_GLOW) {
        sums[within(x, width) && within(y, height) ? 'inside' : 'outside'] +=
          green;
      }
    }
  }
  surface.dispose();
  return sums;
}

/** As WCAG defines it. */
function contrastOnBlack(ink) {
  const [red, green, blue] = Skia.Color(ink).map(
    part => ((part + 0.055) / 1.055) ** 2.4,
  );
  return (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05) / 0.05;
}

describe.each(THEME_IDS)('%s', id => {
  const theme = HUD_THEMES[id];
  const numeralsOf = ({ art }, ...sample) =>
    poseNumerals(
      frameAt(...sample).gauge,
      art.numerals.metrics,
      theme.palettes.day,
    );

  test.each(theme.layouts)(
    'lights up with speed and stays inside $width × $height',
    async layout => {
      const { art, rig } = build(theme, layout);
      let before = 0;
      for (const kmh of [0, 57, 100, 188]) {
        const pose = theme.pose(frameAt(kmh), rig);
        const { inside, outside } = await lightOf(theme, layout, art, pose);
        expect({ kmh, outside }).toEqual({ kmh, outside: 0 });
        expect(inside).toBeGreaterThan(before);
        before = inside;
      }
    },
  );

  test.each(theme.layouts)(
    'fills its meters and marks any warning speed inside $width × $height',
    async layout => {
      const { art, rig } = build(theme, layout);
      const pose = theme.pose(frameAt(0), rig);
      const lightWith = props => lightOf(theme, layout, art, pose, props);
      const low = await lightWith({ shares: [0.2, 0] });
      const high = await lightWith({ shares: [0.2, 1] });
      expect(high.inside).toBeGreaterThan(low.inside);
      for (const warning of [
        { speed: 10, sweep: 0.05 },
        { speed: 250, sweep: 1 },
      ]) {
        const marked = await lightWith({ shares: [0.2, 1], warning });
        expect(marked.inside).toBeGreaterThan(high.inside);
        expect(marked.outside).toBe(0);
      }
    },
  );

  test.each(theme.layouts)(
    'has room for three digits inside $width × $height',
    layout => {
      const built = build(theme, layout);
      const [first] = numeralsOf(built, 188).numerals;
      const [x, y] = layout.numerals.centre.map(Math.abs);
      expect(x - first.pos.x).toBeLessThanOrEqual(layout.width / 2);
      expect(y + first.pos.y).toBeLessThanOrEqual(layout.height / 2);
    },
  );

  test('draws an estimate hollow', () => {
    const built = build(theme);
    const [measured, estimated] = [false, true].map(isEstimate =>
      numeralsOf(built, 73, { isEstimate }),
    );
    expect(measured.numerals).toHaveLength(2);
    expect(measured.outline).toEqual([]);
    expect(estimated.outline).toEqual(measured.numerals);
    expect(contrastOnBlack(estimated.numeralInk)).toBeLessThan(1.5);
  });

  test.each(TEXT_INKS)(
    'has its %s ink dimmer by night, and still legible',
    name => {
      const { day, night } = theme.palettes;
      expect(contrastOnBlack(night[name])).toBeLessThan(
        contrastOnBlack(day[name]),
      );
      expect(contrastOnBlack(night[name])).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('keeps each digit in its place', () => {
    const built = build(theme);
    const numerals = kmh => numeralsOf(built, kmh).numerals;
    const places = kmh => numerals(kmh).map(({ pos }) => pos);
    expect(places(111)).toEqual(places(188));
    expect(places(11)).toEqual(places(47));
    const ids = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9].map(kmh => numerals(kmh)[0].id);
    expect(new Set(ids).size).toBe(10);
  });

  test('poses any sample', () => {
    const built = build(theme);
    const upTo = (min, max) => fc.double({ min, max, noNaN: true });
    const motion = fc.record({
      headingDeg: fc.option(upTo(0, 360)),
      forwardG: upTo(-20, 20),
      lateralG: upTo(-20, 20),
    });
    fc.assert(
      fc.property(fc.option(upTo(0, 1200)), motion, (kmh, rest) => {
        // JSON writes NaN and Infinity as null.
        expect(
          JSON.stringify([
            theme.pose(frameAt(kmh, rest), built.rig),
            numeralsOf(built, kmh, rest),
          ]),
        ).not.toContain('null');
      }),
      { seed: 4 },
    );
  });

  test('has a layout each for landscape, half a flip phone and portrait', () => {
    const chosen = [
      [834, 320],
      [380, 400],
      [380, 714],
    ].map(([width, height]) => fitLayout(theme, { width, height }).layout);
    expect(chosen).toEqual(theme.layouts);
  });
});

test('with reduced motion the feathers light but do not move', () => {
  const { wing } = HUD_THEMES;
  const { rig } = build(wing);
  const [slow, fast] = [5, 150].map(kmh =>
    wing.pose(frameAt(kmh, { reducedMotion: true }), rig),
  );
  expect(fast.place8).toEqual(slow.place8);
  expect(fast.light8).toBeGreaterThan(slow.light8);
  expect(wing.pose(frameAt(150), rig).place8).not.toEqual(fast.place8);
});

test('the scope plots speeding up upward and a right turn to the right', () => {
  const { scope } = HUD_THEMES;
  const frame = frameAt(50, { forwardG: 0.2, lateralG: 0.4 });
  const [{ translateX }, { translateY }] = scope.pose(
    frame,
    build(scope).rig,
  ).dotPlace;
  expect(translateY).toBeLessThan(0);
  expect(translateX).toBeCloseTo(-2 * translateY);
});
