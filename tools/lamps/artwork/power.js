import {
  band,
  box,
  cut,
  eitherWay,
  fill,
  line,
  placed,
  spread,
  turned,
  withMirror,
} from './marks';
import {
  bolt,
  carSide,
  exclamation,
  inDisc,
  inRing,
  ripple,
  solidOrOutlined,
  thermometer,
  triangle,
} from './parts';

function snowflake(random) {
  const [fork, twig] = [random.between(20, 38), random.between(9, 16)];
  const hasHollow = random.chance(0.35);
  const arm = [
    line(`M0 ${hasHollow ? -15 : 0}V${random.chance(0.3) ? -fork : -48}`),
    line(
      `M${-twig} ${-fork - twig * random.between(0.7, 1.1)}L0 ${-fork} ${twig} ${-fork - twig * 0.9}`,
      0.9,
    ),
    hasHollow && line('M0 -15L13 -7.5', 0.9),
    !hasHollow &&
      random.chance(0.2) &&
      line(`M-8 ${5 - fork}L0 ${12 - fork} 8 ${5 - fork}`, 0.7),
  ];
  return turned(
    spread(6, 0, 300).map(angle => turned(arm, angle)),
    random.pick([0, 0, 30]),
  );
}

function turtle(random) {
  const dome = random.between(28, 62);
  const neck = random.between(-30, 6);
  const head = random.between(6, 12);
  const plates =
    random.chance(0.4) &&
    line('M-32 -4H22M-16 -4L-22 10M6 -4L12 10M-5 -4V-26', 0.5);
  const splay = random.between(0, 12);
  const foot = random.between(22, 36);
  return eitherWay(random, [
    band(
      `M-24 12L${-24 - splay} ${foot}M12 12L${12 + splay} ${foot}`,
      random.between(9, 14),
    ),
    band(`M24 8L38 ${neck}`, 10),
    fill(
      box(30, neck - head, 30 + head * random.between(2, 3), neck + head, head),
    ),
    !random.chance(0.3) && fill('M-36 4L-52 14 -34 13Z'),
    solidOrOutlined(
      random,
      `M-38 12C-38 ${-dome} 28 ${-dome} 28 12Z`,
      plates,
      0.3,
    ),
    random.chance(0.3) && cut(band('M-40 8H26', 3)),
  ]);
}

function starterBattery(random) {
  const [top, foot] = [-random.between(22, 30), random.between(26, 36)];
  const y = random.between(-6, 4);
  const signs = eitherWay(
    random,
    line(`M-33 ${y}H-14M14 ${y}H34M24 ${y - 10}V${y + 10}`, 0.85),
    0.3,
  );
  const post = random.between(6, 11);
  return [
    solidOrOutlined(
      random,
      box(-46, top, 46, foot, random.between(0, 6)),
      signs,
      0.75,
    ),
    withMirror(
      fill(box(25 - post, top - random.between(9, 15), 25 + post, top)),
    ),
  ];
}

function plug(random) {
  const body = random.pick([
    'M-24 -22H24V0Q24 22 0 24Q-24 22 -24 0Z',
    'M-24 -22H24V6L9 24H-9L-24 6Z',
    box(-22, -22, 22, 20, 6),
  ]);
  return [
    solidOrOutlined(
      random,
      body,
      random.chance(0.25) && placed(bolt, 0, 0, 0.3),
      0.3,
    ),
    withMirror(band('M11 -24V-42', random.between(6, 10))),
    band('M0 24V42', random.between(7, 15)),
  ];
}

function emptyCell(random) {
  const half = random.between(19, 28);
  const inset = random.pick([8, 8, 0]);
  return [
    line(box(-46, -half, 40, half, random.between(1, 8))),
    fill(box(41, -10, 51, 10, 2)),
    fill(box(-46 + inset, inset - half, -random.between(20, 30), half - inset)),
  ];
}

export const pump = (random, face) => [
  solidOrOutlined(random, box(-34, -44, 14, 42, 5), face),
  line('M-42 44H22'),
  line('M14 0Q27 0 27 14V26Q34 40 41 26V-20L27 -36', 0.8),
];

export default {
  snowflake: [snowflake],
  turtle: [
    turtle,
    random => inRing(turtle(random), random.between(0.62, 0.76)),
    random =>
      random.chance(0.25) ? inDisc(turtle(random), 0.7) : turtle(random),
  ],
  starterBattery: [starterBattery],
  warningTriangle: [
    random => [
      line(triangle(random), 1.1),
      exclamation(random, 0, -2, random.between(30, 44)),
    ],
    random =>
      solidOrOutlined(
        random,
        triangle(random),
        exclamation(random, 0, -2, random.between(32, 48)),
      ),
  ],
  coolant: [
    random => [
      thermometer(random),
      withMirror(line(ripple(random, 18, 48, 22, random.pick([1, 1.5])), 0.9)),
      line(
        ripple(
          random,
          -46,
          46,
          random.between(40, 46),
          random.pick([3, 2.5, 4]),
        ),
        0.9,
      ),
    ],
  ],
  chargeCable: [
    random => [
      placed(turned(plug(random), 90), 22, -18, 0.7),
      line('M-6 -18H-26C-52 -18 -52 12 -26 12H0C22 12 22 38 0 38H-40'),
    ],
    random => turned(plug(random), random.pick([0, 0, 90, -90, 45])),
    random =>
      eitherWay(random, [
        placed(plug(random), 22, -16, 0.7),
        line('M22 12C22 52 -14 52 -14 20C-14 -4 -44 -4 -44 30'),
      ]),
    random =>
      eitherWay(random, [
        placed(carSide(random), 0, 20, 0.9),
        line('M44 18C70 10 60 -28 16 -28'),
        placed(turned(plug(random), -90), 0, -28, 0.45),
      ]),
  ],
  lowBattery: [
    emptyCell,
    random => turned(emptyCell(random), -90),
    random =>
      random.chance(0.5)
        ? pump(random, placed(bolt, -10, 0, 0.55))
        : emptyCell(random),
  ],
};
