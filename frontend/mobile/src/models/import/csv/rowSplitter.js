import { cumsum } from 'd3-array';
import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t', '|'];
const BYTE_ORDER_MARK = /^\xef\xbb\xbf/;
const MOST_LINES_ABOVE_HEADINGS = 50;
const LONGEST_LINE = 100_000;

function parse(text, delimiter) {
  const rows = [];
  let hasFaults = false;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      rows.push(data);
      hasFaults ||= errors.length > 0;
    },
  });
  // A used parser lingers until a full collection, with all that it can reach.
  return { rows: rows.splice(0), hasFaults };
}

const cellsOf = (line, delimiter) => parse(line, delimiter).rows[0] ?? [];

function countBreaks(text) {
  let count = 0;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) {
    count += 1;
  }
  return count;
}

// Papa Parse's own guess is misled by a title row and by decimal commas.
function findDelimiter(text, isHeadings) {
  const lines = text.split('\n', MOST_LINES_ABOVE_HEADINGS + 1);
  return DELIMITERS.find(delimiter =>
    lines.some(line => isHeadings(cellsOf(line, delimiter))),
  );
}

/**
 * Gives `split(chunk, isLast)`, which takes a file's chunks in turn and gives their whole `rows`, with `lineOf(index)`.
 * It gives null for a file that is not CSV, or has no row near its top that `isHeadings(cells)`.
 */
export function createRowSplitter(isHeadings) {
  let delimiter;
  let unfinished = '';
  let nextLine = 1;

  function rowsIn(text) {
    const parsed = parse(text, delimiter);
    // A stray quotation mark would swallow the lines after it.
    const rows = parsed.hasFaults
      ? text.split('\n').map(line => cellsOf(line, delimiter))
      : parsed.rows;
    const lineCount = countBreaks(text) + 1;
    const firstLine = nextLine;
    nextLine += lineCount;
    // A quoted cell may hold line breaks.
    const breaks =
      rows.length < lineCount &&
      cumsum(rows, cells => countBreaks(cells.join()));
    return {
      rows,
      lineOf: at => firstLine + at + (breaks && at > 0 ? breaks[at - 1] : 0),
    };
  }

  return function split(chunk, isLast) {
    // A carriage return before a line feed stays, as white space. So does one at the very end, which may be such a one.
    const text = (unfinished + chunk + (isLast ? '\n' : ''))
      .replace(BYTE_ORDER_MARK, '')
      .replace(/\r(?!\n|$)/g, '\n');
    const end = text.lastIndexOf('\n');
    unfinished = text.slice(end + 1);
    delimiter ??= findDelimiter(text, isHeadings);
    if (!delimiter || unfinished.length > LONGEST_LINE) {
      return null;
    }
    return end < 0 ? { rows: [] } : rowsIn(text.slice(0, end));
  };
}
