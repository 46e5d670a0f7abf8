// What the model learns to call "none": other cars' lamps, words, and icons that are no lamp at all.
import * as icons from '@mdi/js';
import { Path2D } from '@napi-rs/canvas';
import { drum } from './brakes';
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
  fitted,
  line,
  placed,
  spread,
  turned,
  withMirror,
} from './marks';
import {
  bolt,
  carEnd,
  carSide,
  exclamation,
  inDisc,
  inRing,
  ripple,
  solidOrOutlined,
  thermometer,
} from './parts';
import { pump } from './power';

// Icons that show or resemble a car's lamps. The benchmark draws on these, so training sees none of them.
const KEPT_OUT =
  /^mdi(Car(?!d)|Caravan|Seat|Airbag|Steering|Ship|Tire|Turtle|Tortoise|Wiper|Coolant|Hazard|Engine|Oil|GasStation|Fuel|Ev[A-Z]|PowerPlug|Key(?!board)|Truck|Tow|Rv|Speedometer|Gauge|Road|Highway|Lightbulb|Battery|Alert|Arrow(Left|Right)|Forward|AlphaH|Hospital|Triangle|Asterisk)|Snowflake/;

export const isKeptOutOfTraining = iconName => KEPT_OUT.test(iconName);

const iconMarks = new Map();

/** A Material Design icon as marks. */
export function icon(name) {
  if (!iconMarks.has(name)) {
    iconMarks.set(
      name,
      placed(fill(new Path2D(icons[name]).toSVGString()), -54, -54, 4.5),
    );
  }
  return iconMarks.get(name);
}

const OTHER_ICONS = Object.keys(icons).filter(
  name => name.startsWith('mdi') && !isKeptOutOfTraining(name),
);

export const otherIcon = random => icon(random.pick(OTHER_ICONS));

// These stand beside the lamps on a car's screen, and in a lamp's colours.
const statusBarSign = random =>
  icon(
    random.pick([
      'mdiBluetooth',
      'mdiBluetooth',
      'mdiBluetoothConnect',
      'mdiWifi',
      'mdiSignalCellular3',
      'mdiLock',
    ]),
  );

const WORDS =
  'CHECK,EPC,ECO,READY,SERVICE,4WD,O/D,SPORT,EV,PRND,D,R,N,mph,km/h,72,45,0,100,68%,12:40,21°C,LTE,MAX,SET,OIL,STOP,Start,Menu'.split(
    ',',
  );

export function otherWord(random) {
  const text = random.pick(WORDS);
  return word(
    random,
    text,
    0,
    0,
    Math.min(100, text.length * 50),
    Math.min(70, random.between(100, 160) / text.length),
  );
}

function engine(random) {
  const block = random.pick([
    'M-34 -16H-22V-24H14V-16H24V-6H34V-16H46V24H34V14H26V30H-10L-22 18H-34Z',
    'M-36 -14H-24L-16 -24H18L24 -12H32V-4H38V-14H44Q52 4 44 24H38V16H32V28H-14L-24 18H-36Z',
    'M-32 -20H20V-8H32L38 -16H48V26H38L32 18H22V32H-14L-22 22H-32Z',
  ]);
  const inside = random.pick([
    [],
    [],
    word(random, 'CHECK', 0, 2, 50, 14),
    placed(bolt, 0, 3, 0.35),
    exclamation(random, 0, 3, 32),
  ]);
  return eitherWay(
    random,
    [
      solidOrOutlined(random, block, inside, 0.65),
      line('M-18 -35H12M-3 -35V-24M-47 -12V18M-47 3H-35'),
    ],
    0.15,
  );
}

const oilCan = random => [
  solidOrOutlined(random, 'M-32 -8H0L8 0 42 -14 16 22H-32Z', [], 0.7),
  line('M-22 -19H-4M-13 -19V-8M-32 -6L-48 -14 -52 0 -32 8M42 -14L49 -9'),
  fill('M48 0Q58 18 48 18Q38 18 48 0Z'),
  random.chance(0.3) && line(ripple(random, -46, 46, 38, 3)),
];

const gear = random => [
  line(circle(0, 0, 36), 1.2),
  spread(8, 0, 315).map(angle => turned(band('M38 0H46', 14), angle)),
  random.pick([
    exclamation(random, 0, 0, 44),
    placed(thermometer(random), 0, 4, 0.6),
  ]),
];

const glowPlug = () =>
  line(
    'M-50 -22H-36C-40 40 0 40 -6 -6C-10 -34 -30 -20 -14 10C-4 30 8 30 16 8C30 -24 6 -34 6 -4C4 40 42 40 36 -22H50',
  );

const particleFilter = random => [
  line(box(-32, -22, 32, 22, random.between(2, 12))),
  line('M-50 0H-32M32 0H50'),
  spread(4, -20, 20).map(x => [dot(x, -8, 4), dot(x, 8, 4)]),
];

const spanner = random =>
  turned(
    [band('M-44 0H26', 14), dot(32, 0, 19), cut(band('M36 0H56', 15))],
    random.between(-180, 180),
  );

function scribble(random) {
  const point = () => `${random.between(-50, 50)} ${random.between(-50, 50)}`;
  const stroke = () =>
    random.pick([
      line(`M${point()}L${point()}`),
      line(`M${point()}C${point()} ${point()} ${point()}`),
      fill(`M${point()}Q${point()} ${point()}L${point()}Z`),
      line(
        arc(
          0,
          0,
          random.between(15, 50),
          random.between(0, 180),
          random.between(200, 400),
        ),
      ),
      solidOrOutlined(
        random,
        box(
          -random.between(8, 50),
          -random.between(8, 50),
          random.between(8, 50),
          random.between(8, 50),
          6,
        ),
      ),
      dot(
        random.between(-30, 30),
        random.between(-30, 30),
        random.between(5, 30),
      ),
    ]);
  return Array.from({ length: random.between(1, 7) }, stroke);
}

const otherLetter = random =>
  word(random, random.pick([...'ADEGKLMNSXZ358?', '50', '80']), 0, 0, 32, 40);

const combustionLamp = random =>
  random.pick([
    engine,
    engine,
    engine,
    oilCan,
    oilCan,
    gear,
    glowPlug,
    particleFilter,
    spanner,
    () => pump(random, fill(box(-25, -34, 5, -10))),
    () => pump(random, line(box(-23, -32, 3, -10), 0.7)),
  ])(random);

// A lamp's frame around the wrong content, or a part of a lamp alone.
const nearMiss = random =>
  random.pick([
    () => random.pick([inRing, inDisc])(otherIcon(random), 0.6),
    () => random.pick([inRing, inDisc])(otherLetter(random), 1.2),
    () =>
      drum(
        random,
        fitted(
          random.pick([otherIcon, otherWord])(random),
          0,
          0,
          52,
          random.between(20, 44),
        ),
      ),
    () => withMirror(fill('M50 0L26 -22V-9H6V9H26V22Z')),
    () =>
      drum(
        random,
        random.pick([
          otherLetter(random),
          placed(otherIcon(random), 0, 0, 0.45),
        ]),
      ),
    () => [
      random.pick([carEnd, carSide])(random),
      random.chance(0.5) && placed(otherIcon(random), 36, 26, 0.45),
    ],
  ])();

export const STRANGERS = [
  otherIcon,
  otherIcon,
  statusBarSign,
  combustionLamp,
  combustionLamp,
  nearMiss,
  otherWord,
  scribble,
];
