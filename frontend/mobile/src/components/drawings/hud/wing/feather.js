// A flight feather split along its quill, and the covert that lies over its root.
export const FEATHER_LENGTH = 100;
const FEATHER = [
  'M41,3.3 C38,0.5 35,-1 31,-2 C54,-3 78,0 100,-3 C82,5.4 62,6.2 41,3.3Z',
  'M41,4.4 C62,7.1 82,5.9 100,-3 C90,12 70,17 30,9 C34,8.4 38,7 41,4.4Z',
  'M0,0 C12,-2.5 28,-2.5 38,3.8 C28,10 12,5.5 0,0Z',
].join('');
const HUE_SHIFTS = [-4, 0, 6];

/** The wing runs from leaf green below to ice above. Gold marks the warning speed. */
export const HUES = { lowest: 148, middle: 166, highest: 186, warning: 40 };

/** A feather that lies level, and brightens from `root` to its tip. A negative `length` points it left. */
export function featherLayers(
  { root: [rootX, rootY] = [0, 0], length, girth, hue },
  { plumage },
) {
  const path = FEATHER.replace(
    /([\d.]+),([-\d.]+)/g,
    (_, x, y) =>
      `${rootX + (x * length) / FEATHER_LENGTH},${rootY + y * girth}`,
  );
  const gradient = {
    inks: plumage.map((tone, at) => `hsl(${hue + HUE_SHIFTS[at]}, ${tone})`),
    along: [
      [rootX, 0],
      [rootX + length, 0],
    ],
  };
  return [{ path, gradient }];
}

/** One feather that fills from its root, or as an ornament a small pair of them. */
export function meterLayers({ centre: [x, y], width }, inks) {
  const feather = (fromX, length, girth) =>
    featherLayers(
      { root: [fromX, y - 4 * girth], length, girth, hue: HUES.middle },
      inks,
    );
  const [{ path }] = feather(x - width / 2, width, 0.85);
  return {
    plain: [-1, 1].flatMap(side => feather(x + side, side * width * 0.3, 0.45)),
    empty: [{ path, ink: inks.accent, opacity: 0.22 }],
    full: [{ path, ink: inks.accent }],
  };
}
