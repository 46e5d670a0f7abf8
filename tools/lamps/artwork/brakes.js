import { word } from './lettering';
import {
  arc,
  box,
  circle,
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
  carEnd,
  exclamation,
  inDisc,
  inRing,
  ripple,
  slash,
  solidOrOutlined,
  thermometer,
  triangle,
} from './parts';

function shoes(random) {
  const sweep = random.between(32, 58);
  return withMirror(line(arc(0, 0, random.between(46, 51), -sweep, sweep)));
}

/** The brake drum between its shoes, around `content`. */
export const drum = (random, content) => [
  solidOrOutlined(random, circle(0, 0, 36), content, 0.92),
  shoes(random),
];

const letter = (random, text) =>
  word(
    random,
    text,
    text === 'P' ? 2 : 0,
    0,
    random.between(22, 34),
    random.between(34, 46),
  );
const alert = random => exclamation(random, 0, 0, random.between(38, 54));
const label = (random, text) =>
  word(random, text, 0, 0, 100, random.between(95, 160) / text.length);

function captioned(random, marks, text) {
  const height = random.between(19, 34);
  const y =
    (42 + height / 2 + random.between(2, 12)) * (random.chance(0.25) ? -1 : 1);
  return [
    marks,
    word(random, text, 0, y, text.length * random.between(19, 30), height),
  ];
}

const parked = random => drum(random, letter(random, 'P'));

const parkingBrake = [
  parked,
  random => captioned(random, parked(random), 'PARK'),
  random => (random.chance(0.5) ? label(random, 'PARK') : parked(random)),
];

const markedFaulty = random =>
  random.pick([
    [parked(random), exclamation(random, 66, 0, 66)],
    [parked(random), slash(random)],
    drum(random, [
      placed(letter(random, 'P'), -8, 0, 0.9),
      exclamation(random, 17, 0, 38),
    ]),
  ]);

function skidding(random) {
  const swing = random.between(10, 22);
  const track = random.pick([
    `M4 10C${-swing} 18 ${-swing} 24 0 29C${swing} 35 ${swing * 0.6} 42 -12 48`,
    `M0 10C${-swing} 24 ${swing} 30 -4 48`,
    `M2 10L${-swing / 2} 20 ${swing / 2} 34 -10 46`,
    `M0 10Q${-swing} 18 -2 26Q${swing} 36 -18 42`,
  ]);
  const apart = random.between(15, 24);
  const tracks = [-apart, apart].map(x => placed(line(track, 1.15), x, 0));
  return [
    placed(
      turned(carEnd(random), random.chance(0.15) ? 10 : 0),
      random.between(-5, 5),
      -22,
      random.between(0.68, 0.92),
      0.78,
    ),
    placed(eitherWay(random, tracks, 0.3), 0, 2, 1, random.between(0.7, 1.1)),
  ];
}

const tc = (random, scale = 1) =>
  word(random, 'TC', 0, 0, 52 * scale, random.between(26, 38) * scale);

function circling(random, radius) {
  const start = random.between(35, 80);
  const loop = [
    line(arc(0, 0, radius, start, 355)),
    fill(`M${radius - 12} -6H${radius + 12}L${radius} 13Z`),
  ];
  return eitherWay(random, turned(loop, random.between(-240, 120)));
}

const twoArrows = (random, radius) => {
  const half = [
    line(arc(0, 0, radius, -140, -5)),
    fill(`M${radius - 11} -8H${radius + 11}L${radius} 11Z`),
  ];
  return eitherWay(
    random,
    turned([half, turned(half, 180)], random.between(-90, 90)),
  );
};

function energy(random) {
  const cell = [
    solidOrOutlined(
      random,
      box(-13, -19, 13, 22, 3),
      placed(bolt, 0, 2, 0.3),
      0.5,
    ),
    fill(box(-6, -26, 6, -19)),
  ];
  return random.pick([placed(bolt, 0, 0, 0.52), cell, turned(cell, 90)]);
}

function flatTire(random) {
  const [neck, belly, foot] = [
    random.between(24, 32),
    random.between(46, 58),
    random.between(27, 35),
  ];
  const wall = random.pick([
    `M${neck} -44V-36C${neck + 3} -26 ${belly - 8} -22 ${belly - 7} 4Q${belly - 8} 24 ${foot} 36H0`,
    `M${neck} -42C${belly} -20 ${belly} 16 ${foot} 36H0`,
    `M${neck + 5} -44Q${neck - 3} -40 ${neck + 2} -32C${belly} -14 ${belly} 16 ${foot} 36H0`,
  ]);
  const tooth = random.between(3, 5);
  const depth = random.between(43, 49);
  return [
    withMirror(line(wall, 1.1)),
    spread(random.pick([4, 5, 4, 6]), 3 - foot, foot - 3).map(x =>
      fill(box(x - tooth, 36, x + tooth, depth)),
    ),
    exclamation(random, 0, random.between(-7, 1), random.between(40, 58)),
  ];
}

export default {
  brakeAlert: [
    random => drum(random, alert(random)),
    random => captioned(random, drum(random, alert(random)), 'BRAKE'),
    random =>
      random.chance(0.5) ? label(random, 'BRAKE') : drum(random, alert(random)),
  ],
  parkingBrake,
  parkingBrakeFault: [...parkingBrake, markedFaulty].map(
    draw =>
      (random, ink = 'amber') =>
        (ink === 'amber' ? draw : markedFaulty)(random),
  ),
  abs: [
    random =>
      drum(
        random,
        word(
          random,
          'ABS',
          0,
          0,
          random.between(50, 60),
          random.between(19, 30),
        ),
      ),
    random => [
      shoes(random),
      line(arc(0, 0, 37, 38, 142)),
      line(arc(0, 0, 37, 218, 322)),
      word(random, 'ABS', 0, 0, random.between(62, 78), random.between(24, 34)),
    ],
    random =>
      random.chance(0.4)
        ? label(random, 'ABS')
        : drum(random, word(random, 'ABS', 0, 0, 60, 24)),
  ],
  hold: [
    random => drum(random, letter(random, 'H')),
    random => random.pick([inRing, inRing, inDisc])(letter(random, 'H'), 1.2),
    random =>
      random.pick([
        label(random, 'HOLD'),
        drum(random, word(random, 'HOLD', 0, 0, 60, 20)),
        captioned(random, drum(random, letter(random, 'H')), 'HOLD'),
        drum(random, letter(random, 'H')),
      ]),
  ],
  brakeWear: [
    random => {
      const pitch = random.between(30, 40);
      const dash = pitch * random.between(0.22, 0.36);
      return [
        line(circle(0, 0, random.between(31, 37))),
        withMirror(
          [-pitch, 0, pitch].map(angle =>
            line(arc(0, 0, 49, angle - dash, angle + dash)),
          ),
        ),
      ];
    },
    random => [
      line(circle(0, 0, 35), 1.2),
      withMirror(
        spread(random.pick([4, 3]), -42, 42).map(angle =>
          line(arc(0, 0, 49, angle - 8, angle + 8)),
        ),
      ),
    ],
  ],
  brakeTemperature: [
    random => drum(random, placed(thermometer(random), -3, 4, 0.62)),
    random => [
      shoes(random),
      line(arc(0, 0, 36, 125, 415)),
      placed(thermometer(random), -1, random.between(10, 18), 0.8),
    ],
  ],
  brakeFluid: [
    random =>
      drum(
        random,
        fill(
          `${ripple(random, -34, 34, random.between(2, 14), random.pick([2, 3]))}Q24 36 0 36Q-24 36 -34 12Z`,
        ),
      ),
    random =>
      drum(random, [
        line(ripple(random, -33, 33, 8, 3), 0.8),
        random.chance(0.5) && line('M-20 22H-6M6 22H20', 0.8),
      ]),
  ],
  tirePressure: [flatTire, random => placed(flatTire(random), 0, 0, 1, 0.85)],
  stability: [
    skidding,
    random =>
      random.chance(0.2)
        ? [
            circling(random, 46),
            line(triangle(random, 27), 0.8),
            exclamation(random, 0, -2, 22),
          ]
        : skidding(random),
  ],
  stabilityOff: [
    random => [
      placed(skidding(random), 0, -14, 0.9, random.between(0.65, 0.9)),
      word(
        random,
        'OFF',
        0,
        46,
        random.between(56, 84),
        random.between(20, 30),
      ),
    ],
    random => [
      placed(skidding(random), 0, -12, 1, 0.8),
      word(random, 'OFF', 0, 42, 66, 22),
    ],
    random =>
      random.pick([
        [inRing(tc(random), 1.15), slash(random, 35)],
        [drum(random, tc(random, 0.9)), random.chance(0.6) && slash(random)],
        [circling(random, 44), tc(random), random.chance(0.5) && slash(random)],
        [tc(random, 1.7), random.chance(0.6) && slash(random)],
        [skidding(random), slash(random, 46)],
      ]),
    random =>
      random.pick([
        captioned(
          random,
          random.pick([
            drum(random, tc(random, 0.9)),
            [line(circle(0, 0, 38)), tc(random)],
          ]),
          'OFF',
        ),
        [
          word(
            random,
            random.pick(['TC', 'TC', 'ESC']),
            0,
            -24,
            random.between(60, 90),
            42,
          ),
          word(random, 'OFF', 0, 24, 88, random.between(26, 38)),
        ],
      ]),
  ],
  regeneration: [
    random => [circling(random, 42), energy(random)],
    random => [twoArrows(random, 42), energy(random)],
    random => [
      shoes(random),
      random.pick([circling, twoArrows])(random, 33),
      random.chance(0.7) && placed(energy(random), 0, 0, 0.8),
    ],
    random =>
      random.pick([
        drum(random, energy(random)),
        [
          line(arc(0, 0, 44, 90, 290)),
          spread(4, -48, 60).map(angle =>
            line(arc(0, 0, 44, angle - 7, angle + 7)),
          ),
          energy(random),
        ],
        [
          line(box(-46, -30, 42, 30, 6)),
          fill(box(42, -11, 52, 11)),
          placed(circling(random, 36), -2, 0, 0.5),
        ],
      ]),
  ],
};
