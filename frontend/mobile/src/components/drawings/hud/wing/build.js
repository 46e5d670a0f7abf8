import { between, mix, pillPath, times } from '../geometry';
import { createLettering } from '../lettering';
import { buildMeters } from '../Meters';
import { buildBadge } from '../WarningBadge';
import { FEATHER_LENGTH, featherLayers, HUES, meterLayers } from './feather';

const FEATHER_COUNT = 11;

function pointAlong(curve, share) {
  const [start, control, end] = curve
    .split(' ')
    .map(point => point.split(',').map(Number));
  return between(
    between(start, control, share),
    between(control, end, share),
    share,
  );
}

function reach([rootX, rootY], [tipX, tipY]) {
  return {
    length: Math.hypot(tipX - rootX, tipY - rootY),
    radians: Math.atan2(tipY - rootY, tipX - rootX),
  };
}

function placeFeather(layout, index) {
  const share = index / (FEATHER_COUNT - 1);
  const root = pointAlong(layout.roots, share);
  return {
    share,
    root,
    resting: reach(root, pointAlong(layout.restingTips, share)),
    lifted: reach(root, pointAlong(layout.liftedTips, share)),
  };
}

function bakeFeather({ share, lifted: { length } }, width, { inks, bake }) {
  const girth = width * Math.sqrt(length / FEATHER_LENGTH);
  const inHue = hue => bake(featherLayers({ length, girth, hue }, inks));
  return {
    plain: inHue(mix(HUES.lowest, HUES.highest, share)),
    gold: inHue(HUES.warning),
  };
}

export default function buildWing(layout, kit) {
  const { typefaces, inks } = kit;
  const { numerals, badgeCentre, featherWidth, twoDigitInset } = layout;
  const feathers = times(FEATHER_COUNT, index => placeFeather(layout, index));
  return {
    art: {
      numerals: createLettering(
        typefaces,
        inks.numeralFace,
        numerals.size,
        -0.025,
      ),
      feathers: feathers.map(feather =>
        bakeFeather(feather, featherWidth, kit),
      ),
      meters: buildMeters(layout, meterLayers, kit),
      badge: buildBadge(pillPath(52, 28), 'strong', kit),
      badgeCentre,
    },
    rig: { feathers, twoDigitInset },
  };
}
