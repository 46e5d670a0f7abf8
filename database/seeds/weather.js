import { DAY_MS, HOUR_MS } from '@/utils/time';

const YEAR_MS = 365.25 * DAY_MS;
const WARMEST_DAY_MS = 200 * DAY_MS;
const WARMEST_HOUR_MS = 15 * HOUR_MS;

const wave = (ms, periodMs) => Math.cos((2 * Math.PI * ms) / periodMs);

/** A mild climate: the season, spells of a few days, and the time of day. */
export function outsideCelsiusAt(atMs) {
  const sinceMidnightMs = atMs - new Date(atMs).setHours(0, 0, 0, 0);
  return (
    17 +
    6 * wave(atMs - WARMEST_DAY_MS, YEAR_MS) +
    1.5 * wave(atMs, 11 * DAY_MS) +
    wave(atMs, 4.3 * DAY_MS) +
    3.5 * wave(sinceMidnightMs - WARMEST_HOUR_MS, DAY_MS)
  );
}
