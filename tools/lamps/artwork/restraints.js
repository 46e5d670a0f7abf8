import { word } from './lettering';
import {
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
  withMirror,
} from './marks';
import { slash, solidOrOutlined } from './parts';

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
  const lean = random.between(20, 40);
  const hip = random.between(10, lean - 2);
  const knee = random.between(10, 27);
  const belt = `M${lean + 10} -18L-2 30`;
  return [
    dot(lean + random.between(-4, 3), -37, random.between(9, 12)),
    band(`M${lean - 2} -12L${hip} 22`, random.between(12, 26)),
    band(
      `M${hip} ${random.between(24, 34)}L${hip - 32} ${knee} ${hip - random.between(38, 58)} 45`,
      random.between(8, 16),
    ),
    random.chance(0.5) && [
      cut(band(belt, random.between(4, 10))),
      random.chance(0.6) && band(belt, 3.5),
    ],
    random.chance(0.35) && line(`M${lean + 20} -16L${hip + 16} 42H-6`),
    random.chance(0.2) && band(`M${lean - 4} -14L8 4H-6`, 7),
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
};
