import dayjs from 'dayjs';
import { getPosition } from 'suncalc';

// Halfway through civil twilight, about when drivers switch their lights on.
const DARK_BELOW_DEG = -3;
const USUAL_DAY = { fromHour: 7, untilHour: 19 };

/** Whether it is dark outside: by the sun at `position`, or by the clock while there is none. */
export function isDark(atMs, position) {
  if (position) {
    const sun = getPosition(new Date(atMs), position.lat, position.lng);
    return sun.altitude < DARK_BELOW_DEG;
  }
  const hour = dayjs(atMs).hour();
  return hour < USUAL_DAY.fromHour || hour >= USUAL_DAY.untilHour;
}
