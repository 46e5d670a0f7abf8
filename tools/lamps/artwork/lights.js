import { word } from './lettering';
import {
  arc,
  box,
  cut,
  eitherWay,
  fill,
  line,
  mirrored,
  placed,
  spread,
  turned,
  withMirror,
} from './marks';
import {
  arrow,
  exclamation,
  inDisc,
  inRing,
  solidOrOutlined,
  triangle,
} from './parts';

/** A headlamp whose lens is at x = 0 and faces left. */
function headlamp(random, content = []) {
  const depth = random.between(36, 62);
  const half = random.between(27, 35);
  const bulge = random.between(0, 15);
  const back = random.pick([
    `C${depth * 0.7} ${-half} ${depth} ${-half / 2} ${depth} 0C${depth} ${half / 2} ${depth * 0.7} ${half} 5 ${half}`,
    `H${depth - half}Q${depth} ${-half * 0.9} ${depth} 0Q${depth} ${half * 0.9} ${depth - half} ${half}H5`,
    `Q${depth * 0.9} ${-half * 0.85} ${depth} 0Q${depth * 0.9} ${half * 0.85} 5 ${half}`,
  ]);
  return solidOrOutlined(
    random,
    `M5 ${-half}${back}Q${5 - bulge} 0 5 ${-half}Z`,
    content,
    0.82,
  );
}

function beams(random, count, drop, half = random.between(23, 31)) {
  const start = -random.between(9, 15);
  const end = start - random.between(18, 42);
  const weight = count > 4 ? 0.85 : 1;
  return spread(count, -half, half).map(y =>
    line(`M${start} ${y - drop * 0.2}L${end} ${y + drop * 0.8}`, weight),
  );
}

const straightBeams = random => beams(random, random.pick([5, 4, 5, 3]), 0);
const dippedBeams = random =>
  beams(
    random,
    random.pick([4, 5, 3]),
    random.between(8, 18),
    random.between(20, 28),
  );

function fogLamp(random, drop) {
  const x = -random.between(24, 31);
  const sway = random.pick([12, 8, 16, 0]);
  const reach = random.between(30, 39);
  return [
    headlamp(random),
    beams(random, 3, drop, random.between(15, 21)),
    line(
      `M${x} ${drop / 3 - reach}C${x - sway} -10 ${x + sway} 10 ${x} ${drop / 3 + reach}`,
    ),
  ];
}

const letterA = (random, x, y) =>
  word(random, 'A', x, y, random.between(20, 28), random.between(25, 34));

function sideLamps(random, isSolid) {
  const [inner, outer, half] = [
    random.between(3, 8),
    random.between(23, 29),
    random.between(12, 20),
  ];
  const lens = `M${outer} ${-half}Q${inner} ${-half} ${inner} 0Q${inner} ${half} ${outer} ${half}Q${outer + random.between(0, 6)} 0 ${outer} ${-half}Z`;
  const fan = random.between(4, 11);
  const reach = random.between(47, 56);
  return withMirror(
    isSolid ? fill(lens) : line(lens, 0.75),
    [-1, 0, 1].map(side =>
      line(
        `M${outer + 9 - Math.abs(side)} ${side * half * 0.75}L${reach - 2 * Math.abs(side)} ${side * (half * 0.75 + fan)}`,
        0.75,
      ),
    ),
  );
}

function blockArrow(random) {
  const [neck, wing, shaft] = [
    random.between(-12, 8),
    random.between(28, 48),
    random.between(9, 22),
  ];
  return `M-48 0L${neck} ${-wing}V${-shaft}H${random.between(36, 52)}V${shaft}H${neck}V${wing}Z`;
}

const strokeArrow = random =>
  line('M44 0H-42M-4 -38L-42 0 -4 38', random.between(1.4, 2.6));

const leftArrows = [
  random => fill(blockArrow(random)),
  random =>
    inDisc(
      random.pick([fill(blockArrow(random)), strokeArrow(random)]),
      random.between(0.52, 0.74),
    ),
  random =>
    random.pick([
      line(blockArrow(random)),
      fill(blockArrow(random)),
      strokeArrow(random),
      inRing(fill(blockArrow(random)), 0.62),
    ]),
];

function bulb(random) {
  const glass = `${arc(0, -6, 24, 125, 415)}L11 28H-11Z`;
  const isAlertInside = !random.chance(0.4);
  const rays = random.pick([
    spread(5, -180, 0),
    spread(7, -225, 45),
    [-210, -150, -90, -30, 30],
  ]);
  const lamp = [
    solidOrOutlined(random, glass, [], isAlertInside ? 1 : 0.6),
    fill(box(-10, random.between(27, 35), 10, 42, 3)),
    !random.chance(isAlertInside ? 0.15 : 0.45) &&
      rays.map(angle => placed(turned(line('M34 0H47'), angle), 0, -6)),
  ];
  const flip = random.chance(0.45) ? -1 : 1;
  return [
    placed(lamp, 0, 0, 1, flip),
    isAlertInside
      ? exclamation(random, 0, -4 * flip, 30)
      : exclamation(
          random,
          random.between(36, 60),
          random.between(-8, 4),
          random.between(36, 62),
        ),
  ];
}

export default {
  highBeam: [
    random => eitherWay(random, [headlamp(random), straightBeams(random)], 0.2),
  ],
  lowBeam: [
    random => eitherWay(random, [headlamp(random), dippedBeams(random)], 0.2),
  ],
  automaticBeam: [
    random => [headlamp(random, letterA(random, 22, 0)), straightBeams(random)],
    random => [
      headlamp(random, letterA(random, random.between(19, 25), -1)),
      straightBeams(random),
    ],
    random =>
      random.pick([
        [
          headlamp(random),
          straightBeams(random),
          word(random, 'AUTO', 2, random.pick([54, -54]), 86, 22),
        ],
        [headlamp(random, letterA(random, 22, 0)), beams(random, 5, 0)],
      ]),
  ],
  // Green means the front lamp whichever way it faces.
  frontFog: [
    random => fogLamp(random, random.between(6, 16)),
    (random, ink) =>
      eitherWay(
        random,
        fogLamp(random, random.pick([ink === 'amber' ? 5 : 0, 10])),
        ink === 'green' ? 0.35 : 0,
      ),
  ],
  rearFog: [random => mirrored(fogLamp(random, 0))],
  parkingLights: [
    random => sideLamps(random, false),
    random => sideLamps(random, random.chance(0.4)),
  ],
  adaptiveHeadlight: [
    random => [
      turned([headlamp(random), dippedBeams(random)], -12),
      arrow(random, 10, -48, -26, -44),
      arrow(random, 10, -48, 46, -52),
    ],
    random => [
      headlamp(random),
      random.pick([dippedBeams, straightBeams])(random),
      exclamation(random, 70, 0, 62),
    ],
    random => [
      headlamp(random, exclamation(random, 22, 0, 38)),
      random.pick([dippedBeams, straightBeams])(random),
    ],
    random => [
      headlamp(random),
      random.pick([
        [
          dippedBeams(random),
          arrow(random, 70, 0, 70, -38),
          arrow(random, 70, 0, 70, 38),
        ],
        [
          arrow(random, -10, -12, -50, -34),
          arrow(random, -10, 12, -50, 34),
          random.chance(0.5) && line('M-12 0H-48'),
        ],
        [
          dippedBeams(random),
          line('M40 -42Q20 -60 -14 -50'),
          arrow(random, -10, -51, -32, -44),
        ],
      ]),
    ],
  ],
  leftArrow: leftArrows,
  rightArrow: leftArrows.map(draw => random => mirrored(draw(random))),
  bulbFailure: [bulb],
  hazard: [
    random => [
      line(triangle(random)),
      line(triangle(random, random.between(19, 28)), 0.9),
    ],
    random => [
      fill(triangle(random, 54)),
      cut(fill(triangle(random, 39))),
      fill(triangle(random, 29)),
      cut(fill(triangle(random, random.between(10, 17)))),
    ],
  ],
};
