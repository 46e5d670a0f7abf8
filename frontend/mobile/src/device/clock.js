/** The app's only source of wall time, so that tests and simulations can replace it. */
export const clock = {
  now: () => Date.now(),
  /** Counts on evenly when the clock is set, but may stand still while the phone sleeps. */
  steadyMs: () => globalThis.performance.now(),
  sleep: ms => new Promise(resolve => setTimeout(resolve, ms)),
};
