// A zone is a function from a UTC time to its offset in milliseconds.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

// IST is left out, since it is Indian, Irish and Israeli time.
const ABBREVIATIONS_BY_HOURS = {
  '-10': 'HST',
  '-9': 'AKST',
  '-8': 'PST AKDT',
  '-7': 'MST PDT',
  '-6': 'CST MDT',
  '-5': 'EST CDT',
  '-4': 'AST EDT',
  '-3.5': 'NST',
  '-3': 'ADT',
  '-2.5': 'NDT',
  0: 'Z UTC GMT WET',
  1: 'CET BST WEST',
  2: 'EET CEST SAST',
  3: 'EEST IDT MSK',
  8: 'AWST HKT SGT',
  9: 'JST KST',
  9.5: 'ACST',
  10: 'AEST',
  10.5: 'ACDT',
  11: 'AEDT',
  12: 'NZST',
  13: 'NZDT',
};
const OFFSET_MS_OF = new Map(
  Object.entries(ABBREVIATIONS_BY_HOURS).flatMap(([hours, names]) =>
    names.split(' ').map(name => [name, hours * HOUR_MS]),
  ),
);
const WRITTEN_OFFSET = /^(?:UTC|GMT)?\s*([-+])(0?\d|1[0-4])(?::?([0-5]\d))?$/i;
// Clocks change only on a quarter of an hour.
const CHANGE_STEP_MS = 15 * MINUTE_MS;

/** The offset that "PDT", "GMT+2" or "-07:00" stands for, or undefined. */
export function fixedOffsetMs(name) {
  const [, sign, hours, minutes = 0] = WRITTEN_OFFSET.exec(name) ?? [];
  return sign
    ? Number(`${sign}1`) * (hours * HOUR_MS + minutes * MINUTE_MS)
    : OFFSET_MS_OF.get(name.toUpperCase());
}

/** `half` is the first letter of AM or PM, or undefined on a 24-hour clock. */
export const hourOfDay = (hours, half) =>
  half ? (hours % 12) + ('pP'.includes(half) ? 12 : 0) : hours % 24;

// Hermes on iOS gets `formatToParts` and the names of offsets wrong, so this reads the zone's clock from plain text.
// The phone's own setting can decide whether that clock has 12 or 24 hours, whatever is asked for.
function regionalZone(timeZone) {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  const offsets = new Map();
  function measure(ms) {
    const text = formatter.format(ms);
    const [month, day, year, hours, minutes] = text.match(/\d+/g);
    const hour = hourOfDay(hours, /[ap](?=\.?m)/i.exec(text)?.[0]);
    return Date.UTC(year, month - 1, day, hour, minutes) - ms;
  }
  return ms => {
    const step = Math.floor(ms / CHANGE_STEP_MS);
    if (!offsets.has(step)) {
      offsets.set(step, measure(step * CHANGE_STEP_MS));
    }
    return offsets.get(step);
  };
}

/** The zone called "Europe/Oslo", "PDT" or "+02:00", or null if this phone does not know it. */
export function zoneNamed(name) {
  const offsetMs = fixedOffsetMs(name);
  if (offsetMs !== undefined) {
    return () => offsetMs;
  }
  try {
    // Intl would take a guess at some abbreviations.
    return name.length > 4 ? regionalZone(name) : null;
  } catch {
    return null;
  }
}

/**
 * Gives `toUtc(clockMs, isRepeat)` for one written day. In the hour that autumn repeats, `isRepeat` chooses the second
 * pass. A time in the hour that spring leaves out gives null.
 */
export function clockOfDay(zone, dayMs) {
  const before = zone(dayMs - DAY_MS);
  const after = zone(dayMs + 2 * DAY_MS);
  if (before === after) {
    return clockMs => dayMs + clockMs - before;
  }
  return (clockMs, isRepeat) => {
    const offsetMs = (isRepeat ? [after, before] : [before, after]).find(
      offset => zone(dayMs + clockMs - offset) === offset,
    );
    return offsetMs === undefined ? null : dayMs + clockMs - offsetMs;
  };
}
