import { splitWrittenTime } from '../time/writtenTime';
import { badCell, BadRow } from './badRows';
import { decimalMarkIn } from './cells';

// A read row is a list, since millions of them wait on the disk: these three, then a value for each column.
// A parked car mostly repeats itself, so a row that ends after the three has the values of the one before it.
export const CLOCK_MS = 0;
export const OFFSET_MS = 1;
export const SEQUENCE = 2;
export const FIRST_VALUE = 3;

export const cellUnder = (heading, cells) => cells[heading?.index] ?? '';

export const isBlank = cell => cell.trim() === '';

/** The decimal mark of the first figure among `rows` that can be read only one way, or undefined. */
export function findDecimalMark(rows, { columns }) {
  for (const cells of rows) {
    for (const column of columns) {
      const mark = decimalMarkIn(cellUnder(column, cells));
      if (mark) {
        return mark;
      }
    }
  }
}

export function readTime(cells, { time }) {
  const cell = cellUnder(time, cells);
  const written = splitWrittenTime(cell);
  if (!written) {
    throw badCell(time.name, cell, 'is not a date and time');
  }
  return written;
}

/** In a row with cells too many, they have shifted. In one with too few, the last may be cut short. */
export function checkWidth(cells, { width, columns }) {
  const isDamaged =
    cells.length > width
      ? !cells.slice(width).every(isBlank)
      : cells.length < width &&
        columns.some(({ index }) => index >= cells.length - 1);
  if (isDamaged) {
    throw new BadRow(`It has ${cells.length} cells under ${width} headings`);
  }
}

export const rowWithNoValues = (cells, { sequence }, time) => [
  time.clockMs,
  time.offsetMs,
  Number(cellUnder(sequence, cells)) || 0,
];

export const haveSameValues = (cells, others, { columns }) =>
  columns.every(({ index }) => cells[index] === others[index]);

/** Gives each of a day's rows, in the order they were read, the values that it repeats. */
export function fillInRepeats(rows) {
  rows.forEach((row, at) => {
    if (row.length === FIRST_VALUE) {
      const full = (rows[at] = rows[at - 1].slice());
      row.forEach((part, place) => (full[place] = part));
    }
  });
  return rows;
}

/** The read row, or null if it holds no value. */
export function readValues(cells, layout, time, decimalMark) {
  const row = rowWithNoValues(cells, layout, time);
  let holdsValue = false;
  for (const { index, name, kind } of layout.columns) {
    const cell = cells[index];
    const value = cell ? kind.read(cell, decimalMark) : null;
    if (Number.isNaN(value)) {
      throw badCell(name, cell, 'is not a number');
    }
    holdsValue ||= value !== null;
    row.push(value);
  }
  return holdsValue ? row : null;
}
