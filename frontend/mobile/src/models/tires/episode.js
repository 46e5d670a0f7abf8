// An alert is an episode: raised once, open until the tire recovers, and resumed if the recovery was false.
// A review of a wheel gives `{raise}` with a new alert's details; `{change}`, `{resolve}` or `{withdraw}` for its last alert; or null.

export const OPEN = { resolvedAtMs: null, resolvedTirePsi: null };

export const isOpen = alert => alert?.resolvedAtMs === null;

export const resolvedWithin = (alert, now, spanMs) =>
  Boolean(alert) && now.atMs - alert.resolvedAtMs <= spanMs;
