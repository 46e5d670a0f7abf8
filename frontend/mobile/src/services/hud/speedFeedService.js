import { clock } from '@/device/clock';
import { watchFixes } from '@/device/location';
import { watchMotion } from '@/device/motion';
import { createDemoDrive } from '@/models/hud/speed/demoDrive';
import { isFresh } from '@/models/hud/speed/reception';
import { createSpeedEstimator } from '@/models/hud/speed/speedEstimator';

const DEMO_TICK_MS = 20;
// Keeps the feed going with no accelerometer, and notices a lost signal.
const IDLE_TICK_MS = 50;

function playDemo(estimator, listener) {
  const playUntil = createDemoDrive(clock.now(), estimator);
  const timer = setInterval(() => {
    const nowMs = clock.now();
    playUntil(nowMs);
    listener(estimator.read(nowMs));
  }, DEMO_TICK_MS);
  return () => clearInterval(timer);
}

function followSensors(estimator, listener) {
  // The watch complains every two seconds for as long as location stays off.
  let complaint = null;
  let sampledSinceTick = false;

  function report() {
    const reading = estimator.read(clock.now());
    listener(
      isFresh(complaint, reading.atMs)
        ? { ...reading, status: 'locationOff', speedMps: null }
        : reading,
    );
  }

  const stopFixes = watchFixes(
    fix => {
      complaint = null;
      estimator.addFix(fix);
      report();
    },
    () => {
      complaint = { atMs: clock.now() };
      report();
    },
  );
  const stopMotion = watchMotion(sample => {
    sampledSinceTick = true;
    estimator.addMotion(sample);
    report();
  });
  const timer = setInterval(() => {
    if (!sampledSinceTick) {
      report();
    }
    sampledSinceTick = false;
  }, IDLE_TICK_MS);

  return () => {
    clearInterval(timer);
    stopFixes();
    stopMotion();
  };
}

/**
 * Calls `listener` with the estimator's reading at sensor rate, and at least ten times a
 * second, until the returned function is called. The demo drive touches no sensor.
 */
export const startSpeedFeed = ({ demo }, listener) =>
  (demo ? playDemo : followSensors)(createSpeedEstimator(), listener);
