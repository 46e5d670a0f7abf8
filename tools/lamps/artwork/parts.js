// Pieces that several lamps share.
import {
  band,
  box,
  circle,
  cut,
  dot,
  fill,
  line,
  placed,
  spread,
  turned,
  withMirror,
} from './marks';

/** An exclamation mark, `height` tall. */
export function exclamation(random, x, y, height) {
  const half = random.between(6, 12);
  const foot = half * random.pick([1, 1, 0.6]);
  const end = random.between(10, 22);
  const stem = fill(`M${-half} -50H${half}L${foot} ${end}H${-foot}Z`);
  const point = random.chance(0.35)
    ? fill(box(-half, 50 - 2 * half, half, 50))
    : dot(0, 41, half * 1.15);
  return placed([stem, point], x, y, height / 100);
}

export function arrow(random, fromX, fromY, toX, toY, head = 10) {
  const length = Math.hypot(toX - fromX, toY - fromY);
  const tip = `M${-head * 1.2} ${-head}L0 0 ${-head * 1.2} ${head}`;
  const marks = [
    line(`M${-length} 0H${-head / 2}`),
    random.chance(0.25) ? line(tip) : fill(`${tip}Z`),
  ];
  return placed(
    turned(marks, (Math.atan2(toY - fromY, toX - fromX) * 180) / Math.PI),
    toX,
    toY,
  );
}

export function slash(random, reach = 40) {
  const lean = random.pick([reach, -reach]);
  const path = `M${-lean} ${-reach}L${lean} ${reach}`;
  return [!random.chance(0.5) && cut(line(path, 2.2)), line(path)];
}

export function ripple(random, left, right, y, crests) {
  const step = (right - left) / crests / 2;
  const swing = random.between(4, 8);
  const isScalloped = random.chance(0.3);
  const curves = spread(crests * 2, left + step, right).map(
    (x, index) =>
      `Q${x - step / 2} ${y + (index % 2 || isScalloped ? swing : -swing)} ${x} ${y}`,
  );
  return `M${left} ${y}${curves.join('')}`;
}

/** A shape that is solid with its details cut out, or outlined with them drawn in. */
export const solidOrOutlined = (
  random,
  path,
  details = [],
  outlineChance = 0.35,
) =>
  random.chance(outlineChance)
    ? [line(path), details]
    : [fill(path), cut(details)];

export const bolt = fill('M10 -50L-28 8H-4L-10 50 28 -10H4Z');

export const thermometer = random => [
  line('M0 -46V18', random.between(1, 1.7)),
  dot(0, 22, random.between(8, 13)),
  spread(3, -36, random.between(-8, 2)).map(y =>
    line(`M0 ${y}H${random.between(19, 23)}`),
  ),
];

export function wheel(random, x, y, radius) {
  return [
    cut(dot(x, y, radius + Math.max(0, random.between(-2, 5)))),
    dot(x, y, radius),
    random.chance(0.5) && cut(dot(x, y, radius * 0.45)),
  ];
}

/** A car from the front or behind, about 80 wide and 64 tall. */
export function carEnd(random) {
  const roof = random.between(19, 27);
  const waist = random.between(-12, 2);
  const sill = random.between(18, 24);
  const lights = random.pick([
    dot(26, 7, 5.5),
    fill(box(17, 3, 33, 10, 2)),
    [],
  ]);
  return [
    line(
      `M-34 ${waist}L${-roof - 3} -27Q${-roof} -32 ${-roof + 5} -32H${roof - 5}Q${roof} -32 ${roof + 3} -27L34 ${waist}`,
    ),
    solidOrOutlined(
      random,
      box(-39, waist, 39, sill, random.between(2, 10)),
      withMirror(lights),
      0.25,
    ),
    withMirror(
      fill(box(random.between(21, 27), sill - 2, 37, 33, 2)),
      random.chance(0.3) && fill(box(36, waist - 7, 46, waist - 1, 2)),
    ),
  ];
}

const CAR_PROFILES = [
  [
    'M-50 12V2Q-48 -4 -28 -6Q-14 -20 4 -20Q24 -20 38 -8L50 -5V12Z',
    'M-19 -6Q-9 -15 4 -15Q18 -15 28 -6Z',
  ],
  [
    'M-50 12V0L-44 -6H-28L-16 -24H20L32 -6H46L50 0V12Z',
    'M-20 -6L-12 -18H17L24 -6Z',
  ],
  ['M-50 12V-2L-26 -8 -12 -24H38L50 -6V12Z', 'M-18 -8L-9 -18H34L40 -8Z'],
];

/** A car facing left, 100 long. */
export function carSide(random) {
  const [body, glass] = random.pick(CAR_PROFILES);
  return [
    random.chance(0.35)
      ? line(body)
      : [fill(body), !random.chance(0.25) && cut(fill(glass))],
    withMirror(wheel(random, 29, 13, random.between(8, 11))),
  ];
}

/** A car from above with its nose up, about 44 wide and 100 long. */
export function carTop(random) {
  const half = random.between(19, 25);
  const glass = half - 5;
  const windows = [
    fill(
      `M${-glass} -20Q0 -30 ${glass} -20L${glass - 3} -7Q0 -11 ${3 - glass} -7Z`,
    ),
    !random.chance(0.15) &&
      fill(
        `M${3 - glass} 24Q0 27 ${glass - 3} 24L${glass - 1} 35Q0 42 ${1 - glass} 35Z`,
      ),
    random.chance(0.35) && withMirror(band(`M${glass} -6V22`, 2.5)),
  ];
  const panes = random.chance(0.15)
    ? fill(box(-glass, -24, glass, 34, 8))
    : windows;
  return solidOrOutlined(
    random,
    box(-half, -50, half, 50, random.between(8, 19)),
    panes,
    0.3,
  );
}

export function steeringWheel(random) {
  const droop = random.between(-2, 8);
  const spoke = random.between(8, 16);
  const spokes = random.pick([
    [
      fill(`M-42 -8Q0 -20 42 -8V4Q12 6 7 24V42H-7V24Q-12 6 -42 4Z`),
      random.chance(0.4) && cut(dot(0, 0, 6)),
    ],
    [
      band(`M-40 ${droop}L0 0 40 ${droop}M0 0V40`, spoke),
      dot(0, 2, random.between(10, 18)),
    ],
    [
      line(circle(0, 0, 12)),
      line(`M-42 ${-droop}L-12 0M42 ${-droop}L12 0M0 12V42`),
    ],
    [line('M-41 -8Q0 -20 41 -8'), withMirror(line('M41 8Q10 8 8 41'))],
    [band('M-40 -2H40M0 0V40', spoke * 0.7), fill(box(-17, -13, 17, 14, 7))],
    [
      dot(0, 0, 42),
      cut(
        fill('M-33 -9Q-26 -34 0 -34Q26 -34 33 -9Q0 -20 -33 -9Z'),
        withMirror(fill('M33 7Q29 29 7 34Q7 9 33 7Z')),
      ),
      random.chance(0.5) && cut(dot(0, 0, random.between(4, 8))),
    ],
  ]);
  return [spokes, line(circle(0, 0, 43), random.between(1, 1.6))];
}

export function triangle(random, size = 50) {
  const corner = random.pick([0.08, 0, 0.14]);
  const corners = [
    [0, -size * 1.1],
    [size, size * 0.6],
    [-size, size * 0.6],
  ];
  const toward = (from, to) =>
    from.map((value, axis) => value + (to[axis] - value) * corner);
  const turns = corners.map(
    (point, index) =>
      `${toward(point, corners[(index + 2) % 3])}Q${point} ${toward(point, corners[(index + 1) % 3])}`,
  );
  return `M${turns.join('L')}Z`;
}

/** A symbol on a disc. Its face may be painted in a colour of its own, where other cuts show the ground. */
export const inDisc = (marks, scale) => [
  dot(0, 0, 50),
  cut(placed(marks, 0, 0, scale)).map(mark => ({ ...mark, isFace: true })),
];
export const inRing = (marks, scale) => [
  line(circle(0, 0, 48)),
  placed(marks, 0, 0, scale),
];
