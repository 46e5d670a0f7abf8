import { cumsum } from 'd3-array';
import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t', '|'];
const BYTE_ORDER_MARK = /^\xef\xbb\xbf/;
// A carriage return before a line feed stays, as white space. So does one at the very end, which may be such a one.
const BARE_RETURN = /\r(?!\n|$)/g;
const MOST_LINES_ABOVE_HEADINGS = 50;
const LONGEST_ROW = 100_000;

/** The rows of text that ends a line. A row whose quotation marks do not pair up is given as its text. */
function parse(text, delimiter) {
  const rows = [];
  let start = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta: { cursor } }) {
      if (start < text.length) {
        rows.push(errors.length > 0 ? text.slice(start, cursor) : data);
      }
      start = cursor;
    },
  });
  // A used parser lingers until a full collection, with all that it can reach.
  return rows.splice(0);
}

const isText = row => typeof row === 'string';

/** Each line as a row of its own, so that a stray quotation mark swallows no others. */
const lineByLine = (text, delimiter) =>
  text
    .split(/\r?\n/)
    .slice(0, -1)
    .map(line => Papa.parse(line, { delimiter, newline: '\n' }).data[0] ?? []);

function countBreaks(text) {
  let count = 0;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) {
    count += 1;
  }
  return count;
}

// Papa Parse's own guess is misled by a title row and by decimal commas.
function findDelimiter(text, isHeadings) {
  const top = `${text.split('\n', MOST_LINES_ABOVE_HEADINGS + 1).join('\n')}\n`;
  return DELIMITERS.find(delimiter =>
    lineByLine(top, delimiter).some(isHeadings),
  );
}

/**
 * Gives `split(chunk, isLast)`, which takes a file's chunks in turn and gives their whole `rows`, with `lineOf(index)`.
 * It gives null for a file that is not CSV, or has no row near its top that `isHeadings(cells)`.
 */
export function createRowSplitter(isHeadings) {
  let delimiter, hasBareReturns;
  let unfinished = '';
  let nextLine = 1;

  function rowsIn(text, isLast) {
    const parsed = parse(text, delimiter);
    // A quoted cell may go on in the next chunk.
    const goesOn =
      !isLast && isText(parsed.at(-1)) && parsed.at(-1).length < LONGEST_ROW;
    const begun = goesOn ? parsed.pop() : '';
    unfinished = begun + unfinished;
    const rows = parsed.some(isText)
      ? parsed.flatMap(row =>
          isText(row) ? lineByLine(row, delimiter) : [row],
        )
      : parsed;
    const lineCount = countBreaks(text) - countBreaks(begun);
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
    const raw = (unfinished + chunk + (isLast ? '\n' : '')).replace(
      BYTE_ORDER_MARK,
      '',
    );
    hasBareReturns ??= raw.search(BARE_RETURN) >= 0;
    const text = hasBareReturns ? raw.replace(BARE_RETURN, '\n') : raw;
    const end = text.lastIndexOf('\n') + 1;
    unfinished = text.slice(end);
    delimiter ??= findDelimiter(text, isHeadings);
    if (!delimiter || unfinished.length > LONGEST_ROW) {
      return null;
    }
    return rowsIn(text.slice(0, end), isLast);
  };
}
