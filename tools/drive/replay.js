import { createSpeedEstimator } from '@/models/speed/speedEstimator';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

const STEP_MS = 100;

/** Yields the estimator's reading for every 0.1 s of a drive, from what had arrived by then. */
export function* replay({ fixes, samples }) {
  const estimator = createSpeedEstimator();
  const events = [
    ...samples,
    ...fixes.map(fix => ({ fixedAtMs: fix.atMs, ...fix })),
  ].sort((a, b) => a.atMs - b.atMs);
  // A log that begins in its first minute counts from 0. Any other is on a clock of its own.
  const firstSecondMs = Math.floor(events[0].atMs / SECOND_MS) * SECOND_MS;
  const startMs =
    firstSecondMs < MINUTE_MS ? Math.min(0, firstSecondMs) : firstSecondMs;

  let next = 0;
  for (let atMs = startMs; next < events.length; atMs += STEP_MS) {
    for (; events[next]?.atMs <= atMs; next++) {
      const event = events[next];
      ('fixedAtMs' in event ? estimator.addFix : estimator.addMotion)(event);
    }
    yield estimator.read(atMs);
  }
}
