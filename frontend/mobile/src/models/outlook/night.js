// Cars are seldom driven at night, so those hours raise no doubt. Hours are the phone's local ones.
import dayjs from 'dayjs';
import { PLUGGED_IN } from '@/models/status/reading';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

const DAY_STARTS = 5;
const DAY_ENDS = 22;
const NOON = 12;
const EVENING = 16;
const MORNING_DRIVES_START = 7.5;

const localMs = ms => ms + dayjs(ms).utcOffset() * MINUTE_MS;
const hourOf = ms => (localMs(ms) % DAY_MS) / HOUR_MS;

export const isNight = ms => hourOf(ms) < DAY_STARTS || hourOf(ms) >= DAY_ENDS;

const daytimeHoursUntil = ms =>
  Math.floor(localMs(ms) / DAY_MS) * (DAY_ENDS - DAY_STARTS) +
  Math.min(Math.max(hourOf(ms), DAY_STARTS), DAY_ENDS);

export const daytimeBetween = (fromMs, toMs) =>
  Math.max(0, daytimeHoursUntil(toMs) - daytimeHoursUntil(fromMs)) * HOUR_MS;

/**
 * Until when a car that was left for the night is taken to stay put, or null for any other car.
 * `atHome` is null where no home is saved or the car's position is unknown.
 */
export function leftUntilMs(reading, atHome) {
  const { takenAtMs, chargingState, sentryOn } = reading;
  const pluggedIn = PLUGGED_IN.includes(chargingState);
  const settled = pluggedIn ? atHome !== false : atHome && !sentryOn;
  const hour = hourOf(takenAtMs);
  const lateInTheDay = hour >= (pluggedIn ? NOON : EVENING);
  if (!settled || !(lateInTheDay || hour < DAY_STARTS)) {
    return null;
  }
  return dayjs(takenAtMs)
    .add(lateInTheDay ? 1 : 0, 'day')
    .startOf('day')
    .minute(MORNING_DRIVES_START * 60)
    .valueOf();
}
