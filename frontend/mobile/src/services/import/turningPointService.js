import { mergeByTime } from '@/models/import/logs/overlap';

/** Keeps pages of readings on the disk, oldest first, until the ledger comes to their time. */
export function createTurningPointQueue(staging) {
  const pages = [];

  return {
    add(readings) {
      const page = {
        firstAtMs: readings[0].takenAtMs,
        lastAtMs: readings.at(-1).takenAtMs,
      };
      pages.push(page);
      return staging.add([[page, readings]]);
    },

    /** Gives `fillIn(snapshots)`, which takes pages of snapshots in turn and puts the readings up to each one's end among them. */
    startFilling() {
      let loaded = [];
      let sinceMs, ahead;

      return async snapshots => {
        const untilMs = snapshots.at(-1).takenAtMs;
        sinceMs ??= snapshots[0].takenAtMs;
        ahead ??= pages.filter(({ lastAtMs }) => lastAtMs >= sinceMs);
        while (ahead[0]?.firstAtMs <= untilMs) {
          const readings = await staging.rowsOf(ahead.shift());
          loaded = loaded.concat(
            readings.filter(({ takenAtMs }) => takenAtMs >= sinceMs),
          );
        }
        const due = loaded.filter(({ takenAtMs }) => takenAtMs <= untilMs);
        loaded = loaded.slice(due.length);
        return mergeByTime(due, snapshots);
      };
    },
  };
}
