import { clock } from '@/device/clock';
import { watchFixes } from '@/device/location';
import { watchMotion } from '@/device/motion';
import { createDemoDrive } from '@/models/hud/speed/demoDrive';
import { createSpeedEstimator } from '@/models/hud/speed/speedEstimator';
import { isFresh } from '@/models/hud/speed/timeliness';

const DEMO_TICK_MS = 20;
// Keeps the feed going with no accelerometer, and notices a lost signal.
const IDLE_TICK_MS = 50;
const CLOCK_CHANGE_MS = 2000;

const NO_SPEED = { speedMps: null, sureMps: null };

function playDemo(listener) {
  const estimator = createSpeedEstimator();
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
  let hasHadFix = false;
  let sampledSinceTick = false;

  function report() {
    const reading = estimator.read(clock.now());
    if (isFresh(complaint, reading.atMs)) {
      listener({ ...reading, ...NO_SPEED, status: 'locationOff' });
    } else {
      listener(
        hasHadFix ? reading : { ...reading, ...NO_SPEED, status: 'searching' },
      );
    }
  }

  const stopFixes = watchFixes(
    fix => {
      complaint = null;
      hasHadFix = true;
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

/** Adds `clockSetByMs` to the first reading after the phone's clock is set, which would pass for time gone by. */
function withClockChanges(listener) {
  let lastOffsetMs = null;
  return reading => {
    const offsetMs = reading.atMs - clock.steadyMs();
    const clockSetByMs = Math.round(offsetMs - (lastOffsetMs ?? offsetMs));
    lastOffsetMs = offsetMs;
    listener(
      Math.abs(clockSetByMs) > CLOCK_CHANGE_MS
        ? { ...reading, clockSetByMs }
        : reading,
    );
  };
}

/**
 * Returns a function that starts the feed. That calls `listener` with the estimator's reading at
 * sensor rate, and at least ten times a second, until the function that it returns is called.
 * What was learnt of the receiver lasts from one start to the next. The demo drive touches no sensor.
 */
export function createSpeedFeed() {
  const estimator = createSpeedEstimator();
  return ({ demo }, listener) =>
    demo
      ? playDemo(listener)
      : followSensors(estimator, withClockChanges(listener));
}
