/** A drive's samples and fixes in order of arrival. `handTo` gives one to an estimator or a timer. */
export const sensorEvents = ({ fixes, samples }) =>
  [
    ...samples.map(sample => ({
      atMs: sample.atMs,
      handTo: model => model.addMotion(sample),
    })),
    ...fixes.map(fix => ({
      atMs: fix.atMs,
      handTo: model => model.addFix({ fixedAtMs: fix.atMs, ...fix }),
    })),
  ].sort((a, b) => a.atMs - b.atMs);
