/** When a state check first found the car asleep or offline, or Infinity. */
export const firstRestMs = (checks, afterMs = 0) =>
  checks.find(({ atMs, awake }) => !awake && atMs > afterMs)?.atMs ?? Infinity;
