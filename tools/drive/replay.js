import { createSpeedEstimator } from '@/models/hud/speed/speedEstimator';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';
import { sensorEvents } from './sensorEvents';

const STEP_MS = 100;

/** Yields the estimator's reading for every 0.1 s of a drive, from what had arrived by then. */
export function* replay(drive) {
  const estimator = createSpeedEstimator();
  const events = sensorEvents(drive);
  // A log that begins in its first minute counts from 0. Any other is on a clock of its own.
  const firstSecondMs = Math.floor(events[0].atMs / SECOND_MS) * SECOND_MS;
  const startMs =
    firstSecondMs < MINUTE_MS ? Math.min(0, firstSecondMs) : firstSecondMs;

  let next = 0;
  for (let atMs = startMs; next < events.length; atMs += STEP_MS) {
    for (; events[next]?.atMs <= atMs; next++) {
      events[next].handTo(estimator);
    }
    yield estimator.read(atMs);
  }
}
