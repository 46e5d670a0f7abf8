import { isCharging, isDriving } from '@/models/status/reading';
import { DAY_MS, MINUTE_MS } from '@/utils/time';
import { simulateWeek } from '../simulatedWeek';

/** A reading a minute, as a logger sees a car that falls asleep when left alone for `awakeMinutes`. */
export function* loggedDays(
  days,
  { seed = 1, startMs = Date.UTC(2025, 2, 3), awakeMinutes = 15 } = {},
) {
  const { readingAt } = simulateWeek(seed, days);
  const minutesADay = DAY_MS / MINUTE_MS;
  let idleMinutes = 0;
  for (let day = 0; day < days; day++) {
    yield Array.from({ length: minutesADay }, (_, minuteOfDay) => {
      const minute = day * minutesADay + minuteOfDay;
      const reading = readingAt(minute);
      idleMinutes =
        isDriving(reading) || isCharging(reading) ? 0 : idleMinutes + 1;
      const isAwake = idleMinutes <= awakeMinutes;
      return {
        ...reading,
        takenAtMs: startMs + minute * MINUTE_MS,
        carState: isAwake ? 'online' : 'asleep',
      };
    });
  }
}

export const loggedReadings = (days, options) =>
  [...loggedDays(days, options)].flat();
