import { LAMPS } from '@/models/lamps/catalogue';
import { locateLamp } from '@/models/lamps/locateLamp';
import { inputAt } from '@/models/lamps/modelInput';
import { longSideOf } from '@/models/lamps/raster';
import { ARTWORK } from './artwork';
import { STRANGERS } from './artwork/strangers';
import { INKS } from './paint';
import { clutter, pictureOf, redrawn } from './scene';

const NONE = LAMPS.length;
const NONE_SHARE = 0.25;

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

function pictureFor(random, label) {
  if (label === NONE && random.chance(0.12)) {
    return clutter(random);
  }
  const { draw, ink } = subjectFor(random, label);
  const marks = draw(random, ink);
  return pictureOf(
    random,
    random.chance(0.8) ? redrawn(random, marks) : marks,
    { ink, size: random.between(24, 60), isPhoto: random.chance(0.4) },
  );
}

// On real pictures glow and clutter put the box a little out.
function misplaced(random, box) {
  const reach = longSideOf(box) * random.pick([0, 0.06, 0.06, 0.18]);
  const slack = () => reach * random.between(-0.25, 1);
  return {
    left: box.left - slack(),
    top: box.top - slack(),
    right: box.right + slack(),
    bottom: box.bottom + slack(),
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
