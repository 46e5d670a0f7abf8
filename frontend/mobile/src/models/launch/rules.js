export const TARGETS = [
  { kmh: 96.56, label: '0–60 mph', distance: 'mi' },
  { kmh: 100, label: '0–100 km/h', distance: 'km' },
];

export const targetOf = targetKmh =>
  TARGETS.find(({ kmh }) => kmh === targetKmh);

export const START_G = 0.1;
export const WORST_ACCURACY_M = 10;
export const LONGEST_RUN_S = 30;

/** Below this (20 km/h) a car may roll up to the line and stop again. Above it, it has set off. */
export const STAGING_MPS = 5.6;

/** A fall in speed smaller than this (3 km/h) is within a receiver's noise. */
export const DROP_ALLOWANCE_MPS = 0.83;

export const isAccurate = ({ accuracyM }) =>
  accuracyM !== null && accuracyM <= WORST_ACCURACY_M;
