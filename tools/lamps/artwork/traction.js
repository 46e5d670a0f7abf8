import { captioned, drum, shoes } from './brakes';
import { word } from './lettering';
import {
  arc,
  bent,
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
  inRing,
  slash,
  solidOrOutlined,
  triangle,
} from './parts';

function skidding(random) {
  const swing = random.between(9, 30);
  const track = random.pick([
    `M4 10C${-swing} 18 ${-swing} 24 0 29C${swing} 35 ${swing * 0.6} 42 -12 48`,
    `M0 10C${-swing} 24 ${swing} 30 -4 48`,
    `M2 10L${-swing / 2} 20 ${swing / 2} 34 -10 46`,
    `M0 10Q${-swing} 18 -2 26Q${swing} 36 -18 42`,
  ]);
  const apart = random.between(15, 24);
  const widening = Math.max(0, random.between(-0.015, 0.02));
  const tracks = bent(
    [-apart, apart].map(x => placed(line(track, 1.15), x, -10)),
    ([x, y]) => [x * (1 + widening * y), y],
  );
  return eitherWay(
    random,
    [
      placed(
        turned(carEnd(random), random.chance(0.15) ? 10 : 0),
        random.between(-12, 12),
        -22,
        random.between(0.62, 0.95),
        0.78,
      ),
      placed(tracks, 0, random.between(8, 16), 1, random.between(0.65, 1.45)),
    ],
    0.3,
  );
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
