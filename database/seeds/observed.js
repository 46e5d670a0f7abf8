// What the app would have seen of a simulated car's life, given how often its owner looks.
import { HOUR_MS } from '@/utils/time';

// Three glances a day catch a car awake about this many hours apart.
const CASUAL_GAP_H = [6, 54];
// Long enough for the car to have been driven since, at whatever hour the demo opens.
const UNREAD_FOR_MS = 30 * HOUR_MS;

function casualReadings(readings, { nowMs, random }) {
  let nextAtMs = 0;
  return readings.filter(({ takenAtMs }) => {
    const caught = takenAtMs >= nextAtMs && takenAtMs < nowMs - UNREAD_FOR_MS;
    if (caught) {
      nextAtMs = takenAtMs + random.between(...CASUAL_GAP_H) * HOUR_MS;
    }
    return caught;
  });
}

function untilLastPlugIn({ readings, charges }) {
  const { startAtMs } = charges.at(-1);
  return {
    readings: readings.filter(({ takenAtMs }) => takenAtMs <= startAtMs),
    charges: charges.slice(0, -1),
  };
}

export function observed(life, setting) {
  const { rarelyRead, ending } = life.car;
  return {
    ...life,
    ...(ending === 'charged' && untilLastPlugIn(life)),
    ...(rarelyRead && { readings: casualReadings(life.readings, setting) }),
  };
}
