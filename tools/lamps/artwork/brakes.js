import { word } from './lettering';
import { arc, circle, fill, line, placed, spread, withMirror } from './marks';
import {
  exclamation,
  inDisc,
  inRing,
  ripple,
  slash,
  solidOrOutlined,
  thermometer,
} from './parts';

export function shoes(random) {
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

export function captioned(random, marks, text) {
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
};
