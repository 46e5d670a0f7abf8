// How many repeats in a row are taken for stale before they are believed.
const PATIENCE = { trusted: 10, withMotion: 6, otherwise: 1 };

const HABIT_RATE = 0.03;
const HABIT_FROM = 0.05;

/** Tells a speed that the receiver has merely said again from one that it has measured. */
export function createRepeatWatch() {
  let lastMps = null;
  let run = 0;
  let repeatedShare = 0;

  function patienceFor(speedMps, expectedMps, trusted) {
    if (expectedMps === null) {
      return PATIENCE.otherwise;
    }
    if (speedMps > 0) {
      return trusted ? PATIENCE.trusted : PATIENCE.withMotion;
    }
    // A nudged phone feels like pulling away too, so 0 is doubted for long only if repeats are a habit.
    return repeatedShare > HABIT_FROM
      ? PATIENCE.withMotion
      : PATIENCE.otherwise;
  }

  /**
   * 'new', 'stale', or 'insistent' once a repeat has gone on too long to be stale.
   * `expectedMps` is what the accelerometer makes of this fix, or null without one;
   * it is `trusted` once it has been predicting the fixes.
   */
  return (speedMps, expectedMps, trusted) => {
    const same = speedMps === lastMps;
    lastMps = speedMps;
    if (speedMps > 0) {
      repeatedShare += HABIT_RATE * (Number(same) - repeatedShare);
    }
    // A standing car repeats 0 in earnest, until it is felt to pull away.
    run = same && (speedMps > 0 || expectedMps > 0.3) ? run + 1 : 0;
    if (run === 0) {
      return 'new';
    }
    return run <= patienceFor(speedMps, expectedMps, trusted)
      ? 'stale'
      : 'insistent';
  };
}
