import { layoutOf } from '../formats/layout';
import { settleDateOrder } from '../time/dateOrder';
import { DATE_ORDERS } from '../time/writtenTime';
import { badCell, BadRow, noBadRows, noteBadRow } from './badRows';
import {
  checkWidth,
  findDecimalMark,
  haveSameValues,
  isBlank,
  readTime,
  readValues,
  rowWithNoValues,
} from './rowReader';
import { createRowSplitter } from './rowSplitter';
import { countRow, sourceFinder } from './sources';

const NOT_TEXT =
  'It is not a CSV file in UTF-8. Unpack a zip first, and save a spreadsheet as “CSV UTF-8”.';
const NOT_KNOWN =
  'It lacks the headings of TeslaFi’s or Tessie’s raw data, or of Tesla’s charging history.';

/**
 * Reads one file, chunk by chunk, without keeping its rows.
 * - `read(chunk, isLast)` gives that chunk's rows in a Map by day, or null once the file has a `problem`.
 * - `summary()` gives `{name, format, problem, sources, dateOrder, emptyRowCount, badRows, misfits}`, where `misfits`
 *   are the rows that are bad in each date order.
 */
export function createFileReader(name, nowMs) {
  const split = createRowSplitter(layoutOf);
  const file = {
    name,
    format: null,
    problem: null,
    sources: [],
    emptyRowCount: 0,
    badRows: noBadRows(),
    misfits: { monthFirst: noBadRows(), dayFirst: noBadRows() },
  };
  let layout, sourceOf, decimalMark, firstWidth, previous;

  // Files that were joined into one repeat their headings, not always the same.
  function tookHeadings(cells, rows) {
    const found = layoutOf(cells);
    if (found) {
      layout = found;
      sourceOf = sourceFinder(layout, file.sources);
      decimalMark ??= findDecimalMark(rows, layout);
      file.format = layout.format;
      file.problem = layout.problem || null;
    }
    return found !== null;
  }

  function takeRow(cells, line, rowsByDay) {
    if (layout.isResting(cells)) {
      file.emptyRowCount += 1;
      return;
    }
    const time = readTime(cells, layout);
    firstWidth ??= cells.length;
    if (cells.length !== firstWidth) {
      checkWidth(cells, layout);
    }
    const repeats =
      previous?.date === time.date &&
      haveSameValues(cells, previous.cells, layout) &&
      sourceOf(cells) === previous.source;
    const row = repeats
      ? rowWithNoValues(cells, layout, time)
      : readValues(cells, layout, time, decimalMark);
    if (!row) {
      file.emptyRowCount += 1;
      return;
    }
    const source = sourceOf(cells);
    const day = countRow(source, time, nowMs);
    const noSuchDay = () =>
      badCell(layout.time.name, time.date, 'is not a day from 2008 to today');
    if (!day) {
      throw noSuchDay();
    }
    for (const order of DATE_ORDERS) {
      if (day[order] === null) {
        noteBadRow(file.misfits[order], line, noSuchDay());
      }
    }
    if (!rowsByDay.has(day)) {
      rowsByDay.set(day, []);
    }
    rowsByDay.get(day).push(row);
    previous = { source, date: time.date, cells };
  }

  function takeOrSkip(cells, line, rows, rowsByDay) {
    try {
      takeRow(cells, line, rowsByDay);
    } catch (fault) {
      if (!(fault instanceof BadRow)) {
        throw fault;
      }
      if (!cells.every(isBlank) && !tookHeadings(cells, rows)) {
        noteBadRow(file.badRows, line, fault);
      }
    }
  }

  return {
    read(chunk, isLast) {
      const { rows, lineOf } = split(chunk, isLast) ?? {};
      if (!rows) {
        file.problem = layout || chunk.includes('\0') ? NOT_TEXT : NOT_KNOWN;
        return null;
      }
      decimalMark ??= layout && findDecimalMark(rows, layout);
      const rowsByDay = new Map();
      rows.forEach((cells, at) => {
        if (layout && !file.problem) {
          takeOrSkip(cells, lineOf(at), rows, rowsByDay);
        } else {
          tookHeadings(cells, rows);
        }
      });
      return file.problem ? null : rowsByDay;
    },

    summary() {
      const sources = file.sources.filter(
        ({ days }) => days.size > 0 && !file.problem,
      );
      const days = sources.flatMap(source => [...source.days.values()]);
      return { ...file, sources, dateOrder: settleDateOrder(file, days) };
    },
  };
}
