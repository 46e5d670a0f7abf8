import { groups } from 'd3-array';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';
import { CLOCK_MS, OFFSET_MS, SEQUENCE } from './csv/rowReader';
import { clockOfDay } from './time/zones';

// Rows may be written a little out of turn.
const LEAST_STEP_BACK_MS = 2 * MINUTE_MS;
const LONGEST_STEP_AWAKE_MS = 5 * MINUTE_MS;
// Every country turns its clocks back to between 23:00 and 04:00.
const isAtNight = clockMs => clockMs < 4 * HOUR_MS || clockMs >= 23 * HOUR_MS;

/** The days of `sources` as `{source, day, dayMs}`. `dateOrder` serves the files that leave theirs open. */
export const daysOf = (sources, dateOrder) =>
  sources
    .flatMap(source =>
      [...source.days.values()].map(day => ({
        source,
        day,
        dayMs: day[source.file.dateOrder ?? dateOrder],
      })),
    )
    .filter(({ dayMs }) => dayMs);

/** The same as `[dayMs, days]`, oldest first. */
export const calendarOf = (sources, dateOrder) =>
  groups(daysOf(sources, dateOrder), ({ dayMs }) => dayMs).sort(
    ([a], [b]) => a - b,
  );

/** Where the clock was turned back, in a day's rows that are otherwise in order. Past the end if it was not. */
function findClockChange(rows) {
  const stepBackMs = index => rows[index - 1][CLOCK_MS] - rows[index][CLOCK_MS];
  const steps = [...rows.keys()].filter(
    index => index > 0 && stepBackMs(index) >= LEAST_STEP_BACK_MS,
  );
  const [index] = steps;
  return steps.length === 1 &&
    stepBackMs(index) <= HOUR_MS &&
    isAtNight(rows[index][CLOCK_MS])
    ? index
    : rows.length;
}

/** A car that slept through the change shows no step back. Its rows that run on past the hour are of the second pass. */
function joinUpSecondPass(timed, utcOf) {
  for (let index = timed.length - 1; index > 0; index--) {
    const earlier = timed[index - 1];
    const later = timed[index];
    const stepMs = later.row[CLOCK_MS] - earlier.row[CLOCK_MS];
    if (
      stepMs >= 0 &&
      stepMs <= LONGEST_STEP_AWAKE_MS &&
      earlier.atMs !== null &&
      later.atMs - earlier.atMs > stepMs
    ) {
      earlier.atMs = utcOf(earlier.row, true);
    }
  }
  return timed;
}

/**
 * One day's rows of a source, as `{row, atMs}` in UTC. `atMs` is null for a time that the zone does not have: in the
 * hour that it leaves out, or in an hour that only the file repeats, whose two passes must not be mixed.
 */
export function timeRows(rows, { source, dayMs }, ownerZone) {
  const written = (source.forwardSteps < 0 ? rows.reverse() : rows).sort(
    (a, b) => a[SEQUENCE] - b[SEQUENCE],
  );
  const toUtc = clockOfDay(source.layout.zone ?? ownerZone, dayMs);
  const utcOf = (row, isRepeat) =>
    row[OFFSET_MS] === null
      ? toUtc(row[CLOCK_MS], isRepeat)
      : dayMs + row[CLOCK_MS] - row[OFFSET_MS];
  const changeAt =
    source.layout.format === 'bills'
      ? written.length
      : findClockChange(written);
  const changedAtMs = utcOf(written[changeAt - 1], false);
  const timed = written.map((row, index) => {
    const isRepeat = index >= changeAt;
    const atMs = utcOf(row, isRepeat);
    return { row, atMs: isRepeat && atMs <= changedAtMs ? null : atMs };
  });
  return joinUpSecondPass(timed, utcOf);
}
