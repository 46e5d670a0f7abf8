import { LAMPS } from '@/models/lamps/catalogue';
import { locateLamp } from '@/models/lamps/locateLamp';
import { inputAt } from '@/models/lamps/modelInput';
import { longSideOf } from '@/models/lamps/raster';
import { ARTWORK } from './artwork';
import { box, centred, cut, dot, line } from './artwork/marks';
import { inDisc } from './artwork/parts';
import { STRANGERS } from './artwork/strangers';
import { INKS } from './paint';
import { clutter, pictureOf, redrawn } from './scene';

const NONE = LAMPS.length;
const NONE_SHARE = 0.17;

/** How much likelier "none" is than an average lamp among the examples, as a logit. */
export const NONE_HEAD_START = Math.log(
  (NONE_SHARE * LAMPS.length) / (1 - NONE_SHARE),
);

// A lamp with more drawings has more to learn, and Tesla's own are the ones that owners will meet.
const LAMP_DRAW = LAMPS.flatMap((lamp, label) =>
  Array(
    2 + ARTWORK[lamp.id].drawings.length + (lamp.isInTeslaManuals ? 2 : 0),
  ).fill(label),
);

function subjectFor(random, label) {
  if (label === NONE) {
    return { draw: random.pick(STRANGERS), ink: random.pick(INKS) };
  }
  const { id, color } = LAMPS[label];
  const { drawings, inks = random.chance(0.55) ? [color] : [...INKS, 'grey'] } =
    ARTWORK[id];
  return { draw: random.pick(drawings), ink: random.pick(inks) };
}

// Icon sets put symbols on badges, and a missing detail should not hide the whole.
function dressed(random, marks) {
  const anywhere = () => random.between(-45, 45);
  if (random.chance(0.15)) {
    return [marks, cut(dot(anywhere(), anywhere(), random.between(4, 10)))];
  }
  if (random.chance(0.92)) {
    return marks;
  }
  const symbol = centred(marks, random.between(62, 76));
  return random.pick([
    inDisc(symbol, 1),
    [symbol, line(box(-50, -50, 50, 50, random.between(0, 40)), 0.6)],
  ]);
}

function pictureFor(random, label) {
  if (label === NONE && random.chance(0.12)) {
    return clutter(random);
  }
  const { draw, ink } = subjectFor(random, label);
  const marks = dressed(random, draw(random, ink));
  return pictureOf(
    random,
    random.chance(0.8) ? redrawn(random, marks) : marks,
    { ink, size: random.between(24, 60), isPhoto: random.chance(0.4) },
  );
}

// On real pictures glow and clutter put the box a little out.
function misplaced(random, found) {
  const reach = longSideOf(found) * random.pick([0, 0.06, 0.06, 0.18]);
  const slack = () => reach * random.between(-0.25, 1);
  return {
    left: found.left - slack(),
    top: found.top - slack(),
    right: found.right + slack(),
    bottom: found.bottom + slack(),
  };
}

/** The `input` that the app would make of a fresh picture, and its `label`. */
export function example(random) {
  const label = random.chance(NONE_SHARE) ? NONE : random.pick(LAMP_DRAW);
  const picture = pictureFor(random, label);
  const found = locateLamp(picture);
  return found
    ? {
        input: inputAt(picture, {
          ...found,
          box: misplaced(random, found.box),
        }),
        label,
      }
    : example(random);
}
