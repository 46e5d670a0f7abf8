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
  carEnd,
  carSide,
  carTop,
  exclamation,
  slash,
  solidOrOutlined,
} from './parts';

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
    random.between(26, 43),
    random.between(8, 30),
  ];
  return `M${-top} -22Q0 ${-22 - rise} ${top} -22L${foot} 24Q0 ${24 - rise * 0.6} ${-foot} 24Z`;
}

function heated(random, glass) {
  const [top, sway, apart] = [
    -random.between(4, 16),
    random.between(6, 26),
    random.between(14, 23),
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
  const pivot = random.between(4, 22);
  const spray = random.between(12, 22);
  const jet = isDashed
    ? [190, 280].map(angle =>
        line(
          arc(spray, -36, spray, angle, angle + random.between(35, 60)),
          0.9,
        ),
      )
    : line(`M0 -30Q8 -60 ${spray * 2} -42`, 0.9);
  const stem = random.pick([
    line('M0 -32V-22M0 -12V-2M0 8V16', 0.9),
    line('M0 -30V34'),
    [line('M0 -20V38'), dot(0, 40, 7)],
    line('M0 38L-18 -10'),
  ]);
  const glass = random.chance(0.4)
    ? `M-46 -14Q0 -48 46 -14L${pivot} 20Q0 12 ${-pivot} 20Z`
    : windscreen(random);
  return [placed(line(glass), 0, 12), withMirror(jet), stem];
}

function key(random) {
  const bow = random.between(16, 28);
  return eitherWay(
    random,
    [
      band('M-12 0H46', random.between(8, 17)),
      band(
        random.pick(['M38 0V16M24 0V13', 'M34 0V22']),
        random.between(7, 14),
      ),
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

export default {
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
      exclamation(random, 30, 0, random.between(40, 84)),
    ],
    random => [
      key(random),
      random.pick([
        slash(random),
        placed(
          line('M0 0L26 26M26 0L0 26'),
          random.between(-12, 16),
          30,
          random.between(0.9, 1.5),
        ),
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
