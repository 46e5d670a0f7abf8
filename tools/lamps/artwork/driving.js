import { word } from './lettering';
import {
  arc,
  band,
  box,
  cut,
  dot,
  eitherWay,
  fill,
  line,
  placed,
  spread,
  turned,
  withMirror,
} from './marks';
import {
  arrow,
  carEnd,
  carSide,
  carTop,
  exclamation,
  inDisc,
  solidOrOutlined,
  steeringWheel,
  wheel,
} from './parts';

function dial(random) {
  const opening = random.between(30, 65);
  return [
    line(arc(0, 0, 36, 90 + opening, 450 - opening)),
    spread(random.pick([5, 7]), 90 + opening, 450 - opening).map(angle =>
      turned(line('M26 0H36', 0.8), angle),
    ),
    dot(0, 0, random.between(5, 9)),
    turned(line('M0 0H22'), random.pick([-130, -130, -50])),
  ];
}

function burst(random) {
  const points = random.pick([8, 6, 10]);
  const corners = spread(points * 2 + 1, 0, 2 * Math.PI).map((angle, index) => {
    const reach = index % 2 ? 10 : random.between(19, 27);
    return [reach * Math.cos(angle), reach * Math.sin(angle)];
  });
  return solidOrOutlined(random, `M${corners.join(' ')}Z`, [], 0.2);
}

function lanes(random, top, foot) {
  const at = share => `${top + (foot - top) * share} ${-46 + 92 * share}`;
  return withMirror(
    line(
      random.chance(0.5)
        ? `M${at(0)}L${at(1)}`
        : `M${at(0)}L${at(0.18)}M${at(0.36)}L${at(0.58)}M${at(0.76)}L${at(1)}`,
    ),
  );
}

function trailer(random) {
  const top = -random.between(14, 46);
  const hitch = random.between(38, 58);
  const axle = random.between(-28, 2);
  const body = random.pick([
    box(-46, top, 26, 18, random.between(1, 15)),
    `M-46 18V${top + 12}Q-46 ${top} -32 ${top}H4Q26 ${top} 26 0V18Z`,
    box(-46, -6, 26, 18, 2),
  ]);
  return eitherWay(random, [
    solidOrOutlined(
      random,
      body,
      random.chance(0.35) && [
        fill(box(-35, top + 10, random.between(-18, 4), top + 23)),
        fill(box(0, top + 10, 15, random.pick([top + 23, 10]))),
      ],
      0.45,
    ),
    line(`M24 16H${hitch}${random.pick(['V26', '', 'V8'])}`),
    random.chance(0.25) && dot(hitch, 16, 6),
    random.chance(0.2)
      ? [-24, 2].map(x => wheel(random, x, 21, 11))
      : wheel(random, axle, 19, random.between(9, 15)),
  ]);
}

const towBall = random =>
  eitherWay(random, [
    band('M-40 26H4Q24 26 24 4V-12', random.between(10, 16)),
    dot(24, -24, 15),
    fill(box(-48, 8, -38, 44)),
  ]);

function strut(random) {
  const middle = random.pick([
    [solidOrOutlined(random, box(-13, -16, 13, 22, 3)), line('M-19 -18H19')],
    spread(4, -20, 16).map(y => line(`M-18 ${y + 7}L18 ${y}`)),
    spread(3, -17, 17).map(y =>
      solidOrOutlined(random, box(-22, y - 7, 22, y + 7, 7), [], 0),
    ),
  ]);
  return [
    line('M0 -34V34'),
    middle,
    [-42, 42].map(y => [dot(0, y, 10), cut(dot(0, y, 4))]),
  ];
}

const upAndDown = (random, x, y, reach) => [
  arrow(random, x, y, x, y - reach),
  arrow(random, x, y, x, y + reach),
];

function truck(random, cab = 18, roof = -14) {
  return [
    fill(`M-50 ${roof + 28}H${cab}V${roof}H36L50 ${roof + 18}V26H-50Z`),
    cut(fill(`M${cab + 6} ${roof + 6}H34L42 ${roof + 17}H${cab + 6}Z`)),
    [-28, 31].map(x => wheel(random, x, 27, random.between(8, 13))),
  ];
}

export default {
  autosteer: [
    steeringWheel,
    steeringWheel,
    random => inDisc(steeringWheel(random), random.between(0.66, 0.85)),
    random =>
      random.chance(0.25)
        ? [
            line('M-42 -28Q-52 26 -28 28H28Q52 26 42 -28', 1.6),
            band('M-44 -6H44M0 0V26', 11),
            fill(box(-18, -16, 18, 12, 6)),
          ]
        : steeringWheel(random),
  ],
  powerSteering: [
    (random, ink) => [
      steeringWheel(random),
      !(['red', 'amber'].includes(ink) && random.chance(0.2)) &&
        exclamation(
          random,
          random.between(60, 70),
          random.between(-4, 10),
          random.between(56, 90),
        ),
    ],
  ],
  cruise: [
    random => [dial(random), arrow(random, -54, -54, -30, -30)],
    random =>
      random.chance(0.35)
        ? [
            placed(
              [dial(random), arrow(random, -54, -54, -30, -30)],
              18,
              22,
              0.7,
            ),
            placed(carEnd(random), random.pick([-26, 20]), -32, 0.55),
          ]
        : [
            dial(random),
            turned(arrow(random, 0, -68, 0, -41), random.between(-55, -25)),
          ],
  ],
  speedLimiter: [
    random => [dial(random), word(random, 'LIM', 0, 44, 52, 22)],
    random => word(random, 'LIM', 0, 0, 90, random.between(32, 48)),
    random => [
      dial(random),
      random.pick([
        turned(line('M42 0H62M42 -11V11', 1.2), -45),
        [dot(50, -40, 11), line('M50 -36V-6')],
      ]),
    ],
  ],
  laneDeparture: [
    random => [
      lanes(random, 38, 38),
      placed(
        turned(carTop(random), random.pick([-20, 20])),
        random.between(-12, 12),
        0,
        0.72,
      ),
    ],
    random => [
      lanes(random, random.between(16, 30), 52),
      placed(
        turned(carEnd(random), random.between(-12, 12)),
        random.between(-14, 14),
        4,
        0.6,
      ),
    ],
    random => [
      lanes(random, 14, 46),
      eitherWay(random, placed(turned(carTop(random), 25), 18, 8, 0.62)),
    ],
  ],
  forwardCollision: [
    random => [
      placed(carEnd(random), 0, 20, 0.85),
      placed(burst(random), 0, -32, random.between(0.8, 1.3), 0.9),
    ],
    random => [
      withMirror(placed(carSide(random), 52, 16, 0.9)),
      cut(withMirror(fill(box(random.between(52, 62), -20, 104, 50)))),
      placed(burst(random), 0, -14),
    ],
    random =>
      eitherWay(random, [
        placed(carSide(random), 18, 8, 0.8),
        placed(burst(random), -42, 0),
      ]),
  ],
  airSuspension: [
    random => [
      placed(eitherWay(random, carSide(random)), 0, 24),
      upAndDown(random, 0, -28, 22),
    ],
    random => [
      turned(strut(random), random.pick([0, 0, 35, -35])),
      random.chance(0.7) && exclamation(random, 46, 0, 70),
    ],
    random => [
      carEnd(random),
      random.pick([
        upAndDown(random, 58, 0, 32),
        [arrow(random, 0, -38, 0, -64), arrow(random, 0, 30, 0, 58)],
      ]),
    ],
    random => [
      eitherWay(random, carSide(random)),
      random.pick([
        withMirror(arrow(random, 29, 56, 29, 30)),
        arrow(random, 0, -26, 0, -56),
        [line('M-50 32H50'), exclamation(random, 0, -46, 34)],
        upAndDown(random, 66, 0, 28),
      ]),
    ],
  ],
  transport: [
    random =>
      eitherWay(random, [truck(random), placed(carSide(random), -17, -5, 0.6)]),
    random =>
      eitherWay(random, [
        truck(random, random.between(4, 20), -random.between(12, 28)),
        line(`M0 14L-40 ${-random.between(16, 32)}V-4`, 1.2),
        line(arc(-44, -2, 5, 0, 200), 0.7),
      ]),
    random =>
      eitherWay(random, [
        turned(
          [carSide(random), random.chance(0.6) && line('M-56 29H56')],
          random.between(10, 22),
        ),
        random.pick([line('M-56 46H56'), line('M-48 -12L-64 -30V-50')]),
      ]),
  ],
  trailer: [
    trailer,
    random => placed(trailer(random), 0, 0, 1, 1.2),
    random => (random.chance(0.5) ? towBall(random) : trailer(random)),
  ],
};
