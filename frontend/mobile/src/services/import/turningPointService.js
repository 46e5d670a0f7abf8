import { mergeByTime } from '@/models/import/logs/overlap';

/** Keeps pages of readings on the disk, oldest first, until the ledger comes to their time. */
export function createTurningPointQueue(staging) {
  const pages = [];
  let loaded = [];
  let sinceMs;

  return {
    add(readings) {
      const page = { firstAtMs: readings[0].takenAtMs };
      pages.push(page);
      return staging.add([[page, readings]]);
    },

    /** A page of snapshots, with the readings up to its end among them. */
    async fillIn(snapshots) {
      const untilMs = snapshots.at(-1).takenAtMs;
      sinceMs ??= snapshots[0].takenAtMs;
      while (pages[0]?.firstAtMs <= untilMs) {
        const readings = await staging.rowsOf(pages.shift());
        loaded = loaded.concat(
          readings.filter(({ takenAtMs }) => takenAtMs >= sinceMs),
        );
      }
      const due = loaded.filter(({ takenAtMs }) => takenAtMs <= untilMs);
      loaded = loaded.slice(due.length);
      return mergeByTime(due, snapshots);
    },
  };
}
