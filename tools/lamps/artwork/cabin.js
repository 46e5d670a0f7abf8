import { word } from './lettering';
import {
  arc,
  band,
  box,
  circle,
  cut,
  dot,
  eitherWay,
  fill,
  hollow,
  line,
  mirrored,
  placed,
  spread,
  turned,
  withMirror,
} from './marks';
import {
  carEnd,
  carSide,
  carTop,
  exclamation,
  slash,
  solidOrOutlined,
} from './parts';

function beltedPerson(random, body) {
  const width = random.between(5, 9);
  const lap = random.between(22, 30);
  const sash = `M${random.between(22, 36)} ${-random.between(26, 38)}L${-random.between(22, 34)} ${lap - 3}`;
  const strap = `M-34 ${lap + 2}Q0 ${lap - random.between(-4, 8)} 34 ${lap + 2}`;
  const belts = random.chance(0.15) ? sash : sash + strap;
  const isBeltDrawn = !random.chance(0.3);
  return eitherWay(
    random,
    [
      body,
      cut(band(belts, isBeltDrawn ? width + random.between(5, 9) : width)),
      isBeltDrawn && band(belts, width),
      dot(0, -random.between(36, 40), random.between(10, 14)),
    ],
    0.35,
  );
}

/** A seated person from the side, facing left. */
function passenger(random) {
  const lean = random.between(24, 36);
  const knee = random.between(12, 24);
  const belt = `M${lean + 10} -18L-2 30`;
  return [
    dot(lean + random.between(-4, 3), -37, random.between(9, 12)),
    band(`M${lean - 2} -12L16 22`, random.between(15, 24)),
    band(
      `M16 25L-16 ${knee} ${-random.between(28, 40)} 45`,
      random.between(10, 16),
    ),
    random.chance(0.5) && [
      cut(band(belt, random.between(4, 10))),
      random.chance(0.6) && band(belt, 3.5),
    ],
    random.chance(0.35) && line(`M${lean + 20} -16L32 42H-6`),
  ];
}

const airbag = random => {
  const [x, y, radius] = [
    -random.between(12, 24),
    -random.between(15, 25),
    random.between(17, 27),
  ];
  return [
    passenger(random),
    cut(dot(x, y, radius + 3)),
    solidOrOutlined(random, circle(x, y, radius), [], 0.12),
  ];
};

const childSeat = random => [
  line('M-40 -22L-24 30Q-20 38 -10 38H26', 1.3),
  dot(-18, -18, 10),
  band('M-13 0L-6 22 12 14 24 24', 12),
  solidOrOutlined(random, circle(28, -20, 18)),
];

const crossedOut = random => [
  random.pick([airbag, childSeat])(random),
  random.chance(0.3) ? line('M-44 -44L4 4M4 -44L-44 4') : slash(random, 44),
];

function passengerAirbag(state, figure) {
  const stateWord = (random, x, y, height) =>
    word(
      random,
      state,
      x,
      y,
      state.length * height * random.between(0.7, 0.95),
      height,
    );
  const either = random => eitherWay(random, figure(random), 0.3);
  return [
    random => [
      placed(either(random), 0, -16, 0.8),
      stateWord(random, 0, 44, 26),
    ],
    random => {
      const side = random.pick([1, -1]);
      return [
        placed(either(random), -42 * side, 0, 0.75),
        stateWord(random, 42 * side, random.between(-6, 16), 30),
        random.chance(0.4) && word(random, '2', -42 * side + 34, 30, 11, 16),
      ];
    },
    random => [
      word(random, 'PASSENGER', 0, -13, 120, 17),
      word(random, 'AIRBAG', -24, 13, 72, 17),
      stateWord(random, 41, 13, 17),
      random.chance(0.75) &&
        placed(either(random), random.pick([-90, 90]), 0, 0.5),
    ],
    random => [
      word(
        random,
        random.pick(['PASSENGER', 'PASS AIRBAG', 'AIRBAG']),
        0,
        -30,
        110,
        15,
      ),
      random.chance(0.4) && word(random, 'PASSENGER', 0, -51, 110, 15),
      random.pick([
        [placed(either(random), -32, 10, 0.5), stateWord(random, 28, 10, 24)],
        [placed(either(random), 34, 10, 0.5), stateWord(random, -26, 10, 24)],
      ]),
    ],
  ];
}

function openDoors(random) {
  const [reach, drop, hinge] = [
    random.between(38, 50),
    random.between(16, 28),
    -random.between(12, 22),
  ];
  const door = y =>
    line(`M21 ${y}L${reach} ${y + drop}`, random.between(1.1, 1.3));
  const doors = [door(hinge), random.chance(0.3) && door(hinge + 28)];
  return [
    carTop(random),
    random.chance(0.2) ? eitherWay(random, doors) : withMirror(doors),
    random.chance(0.12) && line('M-18 -57Q0 -64 18 -57M-18 57Q0 64 18 57'),
  ];
}

function windscreen(random) {
  const [top, foot, rise] = [
    random.between(44, 52),
    random.between(28, 40),
    random.between(10, 28),
  ];
  return `M${-top} -22Q0 ${-22 - rise} ${top} -22L${foot} 24Q0 ${24 - rise * 0.6} ${-foot} 24Z`;
}

function heated(random, glass) {
  const [top, sway, apart] = [
    -random.between(4, 16),
    random.between(8, 16),
    random.between(16, 22),
  ];
  const foot = random.between(36, 48);
  const plume = `M0 ${top}C${-sway} ${top + 20} ${sway} ${foot - 20} -2 ${foot}`;
  const head =
    !random.chance(0.35) && fill(`M-8 ${top + 3}L1 ${top - 11} 8 ${top + 4}Z`);
  const plumes = [-apart, 0, apart].map(x =>
    placed([line(plume, 0.9), head], x, 0),
  );
  return [
    line(glass),
    !random.chance(0.35) && cut(fill(box(-apart - 9, 4, apart + 9, 34))),
    eitherWay(random, plumes),
  ];
}

function washer(random) {
  const isDashed = !random.chance(0.3);
  const jet = isDashed
    ? [
        line(arc(15, -38, 15, 195, 245), 0.8),
        line(arc(15, -38, 15, 285, 335), 0.8),
      ]
    : line('M0 -30Q8 -58 32 -42', 0.8);
  const stem = random.pick([
    line('M0 -32V-22M0 -12V-2M0 8V16', 0.9),
    line('M0 -30V34'),
    [line('M0 -20V38'), dot(0, 40, 7)],
    line('M0 38L-18 -10'),
  ]);
  const glass = random.chance(0.3)
    ? 'M-46 -14Q0 -48 46 -14L16 20Q0 10 -16 20Z'
    : windscreen(random);
  return [placed(line(glass), 0, 12), withMirror(jet), stem];
}

function key(random) {
  const bow = random.between(17, 23);
  return eitherWay(
    random,
    [
      band('M-12 0H46', random.between(8, 13)),
      band(random.pick(['M38 0V16M24 0V13', 'M34 0V17']), 9),
      dot(-28, 0, bow),
      cut(dot(random.between(-35, -28), 0, bow * random.between(0.25, 0.6))),
    ],
    0.3,
  );
}

function sideDoor(random) {
  const nose = random.between(-14, 6);
  const details = [
    solidOrOutlined(random, `M-27 -4L${nose + 3} -34H32V-4Z`, [], 0.3),
    line(`M${random.between(8, 18)} 11H31`),
  ];
  const foot = random.pick(['V42H-42', 'V22Q24 24 20 42H-42']);
  return eitherWay(
    random,
    solidOrOutlined(random, `M-42 -2L${nose} -43H41${foot}Z`, details),
  );
}

const sometimesHollow = draw => random =>
  random.chance(0.1) ? hollow(draw(random)) : draw(random);

export default {
  seatBelt: [
    random =>
      beltedPerson(random, [
        fill(box(-22, -21, 22, 36, 10)),
        withMirror(band('M13 34V48', 14)),
      ]),
    random =>
      beltedPerson(
        random,
        fill(`M-27 46V-6Q-27 -22 -10 -22H10Q27 -22 27 -6V46Z`),
      ),
    random =>
      beltedPerson(random, [
        fill(box(-16, -21, 16, 34, 5)),
        withMirror(
          band(`M12 -16Q26 -16 ${random.between(25, 32)} 16`, 9),
          band('M9 32L19 38 17 54', 12),
        ),
      ]),
    random =>
      beltedPerson(random, [
        fill('M-26 -14Q0 -28 26 -14L18 30 24 48H8L0 38 -8 48H-24L-18 30Z'),
      ]),
  ].map(sometimesHollow),
  airbag: [
    airbag,
    random => mirrored(airbag(random)),
    random =>
      random.chance(0.15)
        ? [
            word(random, 'AIR', 0, -20, 70, 32),
            word(random, 'BAG', 0, 20, 80, 32),
          ]
        : airbag(random),
  ].map(sometimesHollow),
  passengerAirbagOff: passengerAirbag('OFF', crossedOut),
  passengerAirbagOn: passengerAirbag('ON', airbag),
  openDoor: [
    openDoors,
    random => placed(openDoors(random), 0, 0, 1, random.between(0.75, 1)),
    random =>
      random.pick([
        [
          carEnd(random),
          withMirror(solidOrOutlined(random, 'M42 -6L48 -28 64 -24V16L42 20Z')),
        ],
        [carSide(random), line('M-26 -8L-48 -28M34 -12L52 -32', 1.2)],
        sideDoor(random),
        openDoors(random),
      ]),
  ],
  frontDefrost: [random => heated(random, windscreen(random))],
  rearDefrost: [
    random =>
      heated(
        random,
        box(-44, -random.between(28, 38), 44, 22, random.between(0, 9)),
      ),
  ],
  washerFluid: [washer],
  missingKey: [
    random => [
      placed(key(random), -8, 0, 0.85),
      exclamation(random, 48, 0, 60),
    ],
    random => [
      placed(turned(key(random), 90), -14, 0),
      exclamation(random, 30, 0, random.between(50, 80)),
    ],
    random => [
      key(random),
      random.pick([
        slash(random),
        line('M0 26L26 52M26 26L0 52'),
        word(random, '?', 20, -32, 22, 36),
        exclamation(random, 20, -34, 40),
      ]),
    ],
    random => [
      solidOrOutlined(
        random,
        box(-34, -44, 10, 44, 16),
        spread(3, -22, 22).map(y => dot(-12, y, 6)),
      ),
      exclamation(random, 34, 0, 70),
    ],
  ],
};
