// A source is the rows of one car under one row of headings: `{layout, car, days, needsZone, forwardSteps}`.
import { DAY_MS } from '@/utils/time';
import { checkCarCount, checkRowsOfDay } from '../limits';
import { readDate } from '../time/writtenTime';
import { decodeText, isUnknown } from './cells';
import { cellUnder } from './rowReader';

const EARLIEST_DAY_MS = Date.UTC(2008, 0);
const CAR_CELLS = ['vin', 'id', 'name'];

// A cell can be a view of its whole chunk, which it would keep in memory.
const copyOf = text => [...text].join('');

const readCar = (cells, layout) =>
  Object.fromEntries(
    CAR_CELLS.map(part => {
      const cell = copyOf(cellUnder(layout.car[part], cells));
      return [part, isUnknown(cell) ? null : decodeText(cell)];
    }),
  );

/** Gives `sourceOf(cells)` for the rows under one layout. Each new source is added to `sources`. */
export function sourceFinder(layout, sources) {
  const { vin, id, name } = layout.car;
  const indexes = [vin, id, name].filter(Boolean).map(({ index }) => index);
  const byCar = new Map();
  let last = null;

  function find(cells) {
    const key = JSON.stringify(indexes.map(index => cells[index]));
    if (!byCar.has(key)) {
      byCar.set(key, {
        layout,
        car: readCar(cells, layout),
        days: new Map(),
        needsZone: false,
        // Below 0 if the newest row comes first.
        forwardSteps: 0,
      });
      checkCarCount(byCar.size);
      sources.push(byCar.get(key));
    }
    return byCar.get(key);
  }

  return cells => {
    if (!last || indexes.some(index => cells[index] !== last.cells[index])) {
      last = { cells, source: find(cells) };
    }
    return last.source;
  };
}

function newDay(date, nowMs) {
  const possible = dayMs =>
    dayMs >= EARLIEST_DAY_MS && dayMs < nowMs + DAY_MS ? dayMs : null;
  const { monthFirst, dayFirst } = readDate(date);
  return {
    date,
    monthFirst: possible(monthFirst),
    dayFirst: possible(dayFirst),
    rowCount: 0,
    lastClockMs: null,
  };
}

/** Counts a row of a source, and gives its day: `{date, monthFirst, dayFirst, rowCount}`. Null if there was no such day. */
export function countRow(source, { date, clockMs, offsetMs }, nowMs) {
  const day = source.days.get(date) ?? newDay(copyOf(date), nowMs);
  if (day.monthFirst === null && day.dayFirst === null) {
    return null;
  }
  if (day.rowCount === 0) {
    source.days.set(day.date, day);
  }
  checkRowsOfDay(++day.rowCount);
  source.forwardSteps += Math.sign(clockMs - (day.lastClockMs ?? clockMs));
  source.needsZone ||= offsetMs === null && !source.layout.zone;
  day.lastClockMs = clockMs;
  return day;
}
