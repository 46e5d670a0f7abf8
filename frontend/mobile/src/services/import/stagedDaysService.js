import { clock } from '@/device/clock';
import { fillInRepeats } from '@/models/import/csv/rowReader';
import { zoneNamed } from '@/models/import/time/zones';
import { calendarOf, timeRows } from '@/models/import/writtenDays';

/**
 * Goes through the staged rows of `sources` by written day, oldest first. `takeRow(source, row, atMs)` gets each row,
 * and `endDay(dayMs)` follows each day. Resolves to the number of rows whose time cannot be right in their zone.
 */
export async function eachStagedDay(job, sources, { takeRow, endDay }) {
  const { staging, answers, advance } = job;
  const zone = zoneNamed(answers.zone);
  const nowMs = clock.now();
  let mistimedCount = 0;
  for (const [dayMs, days] of calendarOf(sources, answers.dateOrder)) {
    for (const written of days) {
      const rows = fillInRepeats(await staging.rowsOf(written.day));
      for (const { row, atMs } of timeRows(rows, written, zone)) {
        if (atMs === null || atMs > nowMs) {
          mistimedCount += 1;
        } else {
          takeRow(written.source, row, atMs);
        }
      }
      advance(rows.length);
    }
    await endDay?.(dayMs);
  }
  return mistimedCount;
}
