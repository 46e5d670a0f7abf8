const HOUR_MS = 3_600_000;

/**
 * When a car is awake. Nothing ticks: the state is worked out from `now()` when asked for.
 *
 * - `sleepAfterS`: the quiet time after which it falls asleep.
 * - `wakeDelayS`: how long a wake takes; null for one that never completes.
 * - `hourlyCheckInS`: how long it shows as online at the end of each hour asleep, as older cars do.
 */
export class SleepCycle {
  constructor(now, { state, sleepAfterS, wakeDelayS, hourlyCheckInS }) {
    this.now = now;
    this.timing = { sleepAfterS, wakeDelayS, hourlyCheckInS };
    this.restingState = 'asleep';
    this.force(state);
  }

  get state() {
    this.finishWake();
    const restedMs = this.now() - this.sleepsAtMs;
    const checksIn =
      restedMs % HOUR_MS >= HOUR_MS - this.timing.hourlyCheckInS * 1000;
    return restedMs < 0 || checksIn ? 'online' : this.restingState;
  }

  force(state) {
    this.wakesAtMs = Infinity;
    this.sleepsAtMs = this.now();
    if (state === 'online') {
      this.disturb();
    } else {
      this.restingState = state;
    }
  }

  /** Changes the timing; a car that is awake starts its sleep timer again. */
  retime(timing) {
    const { state } = this;
    Object.assign(this.timing, timing);
    if (state === 'online') {
      this.force(state);
    }
  }

  /** Restarts the sleep timer. */
  disturb(atMs = this.now()) {
    this.sleepsAtMs = Math.max(
      this.sleepsAtMs,
      atMs + this.timing.sleepAfterS * 1000,
    );
  }

  wake() {
    if (this.state === 'online') {
      this.disturb();
      return;
    }
    const delayMs = (this.timing.wakeDelayS ?? Infinity) * 1000;
    this.wakesAtMs = Math.min(this.wakesAtMs, this.now() + delayMs);
  }

  finishWake() {
    if (this.now() >= this.wakesAtMs) {
      this.disturb(this.wakesAtMs);
      this.wakesAtMs = Infinity;
    }
  }
}
