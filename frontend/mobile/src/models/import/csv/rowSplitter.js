import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t', '|'];
const BYTE_ORDER_MARK = /^\xef\xbb\xbf/;
const MOST_LINES_ABOVE_HEADINGS = 50;
const LONGEST_LINE = 100_000;

const parse = (text, delimiter) =>
  Papa.parse(text, { delimiter, newline: '\n' });
const cellsOf = (line, delimiter) => parse(line, delimiter).data[0] ?? [];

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
 * Gives `split(chunk, isLast)`, which takes a file's chunks in turn and gives their whole rows as `{cells, line}`.
 * It gives null for a file that is not CSV, or has no row near its top that `isHeadings(cells)`.
 */
export function createRowSplitter(isHeadings) {
  let delimiter;
  let unfinished = '';
  let nextLine = 1;

  function rowsIn(text) {
    const { data, errors } = parse(text, delimiter);
    // A stray quotation mark would swallow the lines after it.
    const rows = errors.length
      ? text.split('\n').map(line => cellsOf(line, delimiter))
      : data;
    const lineCount = countBreaks(text) + 1;
    let line = nextLine;
    nextLine += lineCount;
    return rows.map(cells => {
      const row = { cells, line };
      line += rows.length < lineCount ? countBreaks(cells.join()) + 1 : 1;
      return row;
    });
  }

  return function split(chunk, isLast) {
    // A carriage return at the very end may be half of a line ending.
    const text = (unfinished + chunk + (isLast ? '\n' : ''))
      .replace(BYTE_ORDER_MARK, '')
      .replace(/\r\n|\r(?!$)/g, '\n');
    const end = text.lastIndexOf('\n');
    unfinished = text.slice(end + 1);
    delimiter ??= findDelimiter(text, isHeadings);
    if (!delimiter || unfinished.length > LONGEST_LINE) {
      return null;
    }
    return end < 0 ? [] : rowsIn(text.slice(0, end));
  };
}
