import { fromKm, toKm } from '@/utils/units';
import { FIGURE_NAMES } from './figures/arrange';
import { SPEED_UNITS } from './speedUnits';

export const THEME_IDS = ['wing', 'mecha', 'scope'];
const WARNING = { step: 5, lowest: 10, highest: 250 };
const FIRST_WARNING = { km: 120, mi: 70 };
const FIGURE_SLOTS = ['leftFigure', 'rightFigure'];

const OPTIONS = {
  themeId: THEME_IDS,
  distanceUnit: Object.keys(SPEED_UNITS),
  palette: ['auto', 'night', 'day'],
  mirrored: [false, true],
  warns: [false, true],
  chimes: [false, true],
  leftFigure: Object.keys(FIGURE_NAMES),
  rightFigure: Object.keys(FIGURE_NAMES),
};

/** What is `stored` of the owner's choices, completed. The unit follows the app's until one is chosen. */
export function resolveChoices(stored, appUnits) {
  const pick = (name, fallback = OPTIONS[name][0]) =>
    OPTIONS[name].includes(stored[name]) ? stored[name] : fallback;
  const distanceUnit = pick('distanceUnit', appUnits.distance);
  const unit = SPEED_UNITS[distanceUnit];
  const warns = pick('warns');
  const warnAboveKmh =
    stored.warnAboveKmh >= WARNING.lowest
      ? stored.warnAboveKmh
      : toKm(FIRST_WARNING[distanceUnit], unit);
  // The first release stored a brightness in place of a palette.
  const wasDimmed = stored.brightness > 0 && stored.brightness < 1;

  return {
    themeId: pick('themeId'),
    distanceUnit,
    unit,
    palette: pick('palette', wasDimmed ? 'night' : 'auto'),
    mirrored: pick('mirrored'),
    warns,
    warnAboveKmh,
    warnAbove: warns ? Math.round(fromKm(warnAboveKmh, unit)) : null,
    chimes: pick('chimes'),
    figureIds: FIGURE_SLOTS.map(slot => pick(slot)),
  };
}

/** What to store after `changes`. A warning speed that has been in use is kept, so that no change of unit moves it. */
export function withChanges(stored, changes, appUnits) {
  function withWarningKept(hud) {
    const { warns, warnAboveKmh } = resolveChoices(hud, appUnits);
    return warns ? { ...hud, warnAboveKmh } : hud;
  }
  return withWarningKept({ ...withWarningKept(stored), ...changes });
}

/** The change that moves a choice on to its next option, or with -1 back to the one before. */
export function cycleChoice(choices, name, direction = 1) {
  const options = OPTIONS[name];
  const index = options.indexOf(choices[name]) + direction;
  return { [name]: options[(index + options.length) % options.length] };
}

/** The change that puts a figure in slot 0 or 1. Taking the other slot's figure swaps the two. */
export function chooseFigure({ figureIds }, slot, id) {
  const other = 1 - slot;
  const swaps = id !== 'auto' && id === figureIds[other];
  return {
    [FIGURE_SLOTS[slot]]: id,
    [FIGURE_SLOTS[other]]: figureIds[swaps ? slot : other],
  };
}

export const canWarnAt = speed => speed >= WARNING.lowest;

/** The change that warns above a speed in the chosen unit. */
export function warnAt({ unit }, speed) {
  const within = Math.min(WARNING.highest, Math.max(WARNING.lowest, speed));
  return { warns: true, warnAboveKmh: toKm(within, unit) };
}

/** The change that moves the warning to the next round speed up (1) or down (-1). */
export function stepWarning(choices, direction) {
  const snap = direction > 0 ? Math.floor : Math.ceil;
  const steps = snap(choices.warnAbove / WARNING.step) + direction;
  return warnAt(choices, steps * WARNING.step);
}
