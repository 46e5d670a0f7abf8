import { fromKm, toKm } from '@/utils/units';
import { SPEED_UNITS } from './speedUnits';

export const THEME_IDS = ['wing', 'mecha', 'scope'];
const BRIGHTNESS_LEVELS = [1, 0.65, 0.4];
const WARNING = { step: 5, lowest: 10, highest: 250 };
const FIRST_WARNING = { km: 120, mi: 70 };

const OPTIONS = {
  themeId: THEME_IDS,
  distanceUnit: Object.keys(SPEED_UNITS),
  brightness: BRIGHTNESS_LEVELS,
  mirrored: [false, true],
  warns: [false, true],
};

/** What is `stored` of the owner's choices, completed. The unit follows the app's until one is chosen. */
export function resolveChoices(stored, appUnits) {
  const pick = (name, fallback = OPTIONS[name][0]) =>
    OPTIONS[name].includes(stored[name]) ? stored[name] : fallback;
  const distanceUnit = pick('distanceUnit', appUnits.distance);
  const unit = SPEED_UNITS[distanceUnit];
  const warns = pick('warns');
  const limit = Number.isFinite(stored.warnAboveKmh)
    ? Math.round(fromKm(stored.warnAboveKmh, unit))
    : FIRST_WARNING[distanceUnit];

  return {
    themeId: pick('themeId'),
    distanceUnit,
    unit,
    brightness: pick('brightness'),
    mirrored: pick('mirrored'),
    warns,
    warnAbove: warns ? limit : null,
  };
}

/** The change that moves a choice on to its next option, or with -1 back to the one before. */
export function cycleChoice(choices, name, direction = 1) {
  const options = OPTIONS[name];
  const index = options.indexOf(choices[name]) + direction;
  return { [name]: options[(index + options.length) % options.length] };
}

/** The change that moves the warning to the next round speed up (1) or down (-1). */
export function stepWarning({ warnAbove, unit }, direction) {
  const { step, lowest, highest } = WARNING;
  const snap = direction > 0 ? Math.floor : Math.ceil;
  const next = (snap(warnAbove / step) + direction) * step;
  return {
    warnAboveKmh: toKm(Math.min(highest, Math.max(lowest, next)), unit),
  };
}
