const PATTERNS_MS = {
  nudge: 30,
  thump: 80,
  success: [40, 60, 40],
  warning: [120, 60, 120],
  failure: [80, 40, 80, 40, 80],
};

// Safari cannot vibrate.
export const playHaptic = effect => navigator.vibrate?.(PATTERNS_MS[effect]);
