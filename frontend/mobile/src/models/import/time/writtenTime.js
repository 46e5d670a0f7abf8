// A written day is the UTC midnight of its date, whatever zone it was meant in.
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';
import { fixedOffsetMs, hourOfDay } from './zones';

export const DATE_ORDERS = ['monthFirst', 'dayFirst'];

const DATE_AND_TIME =
  /^(.{6,32}?)(?:[\s,T_]+|\sat\s)(\d\d?)[:.](\d\d)(?:[:.](\d\d(?:\.\d+)?))?\s*(?:([ap])\.?\s?m\.?)?\s*([a-z]*(?:[-+][\d:]+)?)$/i;
const SPREADSHEET_SERIAL = /^(\d{5})(?:[.,](\d+))?$/;
const SPREADSHEET_DAY_ZERO_MS = Date.UTC(1899, 11, 30);
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const LONGEST_TEXT = 64;

function splitSerial(text) {
  const [, date, fraction = 0] = SPREADSHEET_SERIAL.exec(text) ?? [];
  const seconds = Math.round((Number(`0.${fraction}`) * DAY_MS) / SECOND_MS);
  return date ? { date, clockMs: seconds * SECOND_MS, offsetMs: null } : null;
}

function splitText(text) {
  const parts = DATE_AND_TIME.exec(text);
  if (!parts) {
    return null;
  }
  const [, date, hours, minutes, seconds = 0, half, zone] = parts;
  const offsetMs = zone ? fixedOffsetMs(zone) : null;
  const isClock = hours < (half ? 13 : 24) && minutes < 60 && seconds < 60;
  if (!isClock || offsetMs === undefined) {
    return null;
  }
  const clockMs =
    hourOfDay(hours, half) * HOUR_MS +
    minutes * MINUTE_MS +
    Math.round(seconds * SECOND_MS);
  return { date, clockMs, offsetMs };
}

/** `{date, clockMs, offsetMs}`, with the date still as text and a null offset if none is written. Null if it is no time. */
export function splitWrittenTime(cell) {
  if (cell.length > LONGEST_TEXT) {
    return null;
  }
  // Some systems put a narrow space before AM and PM.
  const text = cell.replace(/[\x80-\xff]+/g, ' ').trim();
  return splitText(text) ?? splitSerial(text);
}

function dayMsOf(yearText, month, day) {
  const year = Number(yearText.length === 2 ? `20${yearText}` : yearText);
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists =
    date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(day);
  return exists ? date.getTime() : null;
}

function unambiguousDayMs(date, numbers) {
  const [first = '', second, third] = numbers;
  const month = MONTHS.findIndex(name => date.toLowerCase().includes(name)) + 1;
  if (numbers.length === 2 && month) {
    return first.length === 4
      ? dayMsOf(first, month, second)
      : dayMsOf(second, month, first);
  }
  if (numbers.length === 3) {
    return first.length === 4
      ? dayMsOf(first, second, third)
      : dayMsOf(third, second, first);
  }
  if (/^\d{8}$/.test(date)) {
    return dayMsOf(date.slice(0, 4), date.slice(4, 6), date.slice(6));
  }
  return /^\d{5}$/.test(date) ? SPREADSHEET_DAY_ZERO_MS + date * DAY_MS : null;
}

/** The day that a date means in each order: `{monthFirst, dayFirst}`, with null where it means none. */
export function readDate(date) {
  const numbers = date.match(/\d+/g) ?? [];
  const [first, second, year] = numbers;
  // Whoever writes dates with dots puts the day first.
  if (numbers.length === 3 && first.length <= 2 && !date.includes('.')) {
    return {
      monthFirst: dayMsOf(year, first, second),
      dayFirst: dayMsOf(year, second, first),
    };
  }
  const dayMs = unambiguousDayMs(date, numbers);
  return { monthFirst: dayMs, dayFirst: dayMs };
}
