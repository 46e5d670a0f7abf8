import fs from 'node:fs';
import Papa from 'papaparse';

const MAX_MEGABYTES = 200;
const HEADER_WITHIN_LINES = 50;
const DELIMITERS = [',', ';', '\t', '|'];

const REMARK = /^#+\s/;
const UNIT_OF_TIME = /^\W?s(ec|econds)?\W?$/i;
const NO_VALUE = /^(|-|nan|n\/?a|#n\/a|null|none)$/i;
const SPELLINGS = {
  point: {
    pattern: /^[+-]?(\d{1,3}([,' ]\d{3})+|\d*)(\.\d*)?(e[+-]?\d+)?$/i,
    plain: text => text.replace(/[,' ]/g, ''),
  },
  comma: {
    pattern: /^[+-]?(\d{1,3}([.' ]\d{3})+|\d*)(,\d*)?(e[+-]?\d+)?$/i,
    plain: text => text.replace(/[.' ]/g, '').replace(',', '.'),
  },
};

const asName = cell => cell.toLowerCase().replace(/[^a-z]/g, '');

const tidy = (cell = '') =>
  cell.trim().replace(/^[−–]/, '-').replace(/[\s’]/g, ' ');

function readText(file) {
  if (fs.statSync(file).size > MAX_MEGABYTES * 2 ** 20) {
    throw new Error(`${file} is larger than ${MAX_MEGABYTES} MB.`);
  }
  const text = new TextDecoder().decode(fs.readFileSync(file));
  if (text.includes('\0')) {
    throw new Error(`${file} is not UTF-8 text. Save it as “CSV UTF-8”.`);
  }
  return text.replace(/\r\n?/g, '\n');
}

/** The header is the first row that names the first column, whatever titles come before it. */
function findHeader(text, firstName) {
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse(text, {
      delimiter,
      preview: HEADER_WITHIN_LINES,
    }).data.map(row => row.map(asName));
    const index = rows.findIndex(row => row.includes(asName(firstName)));
    if (index >= 0) {
      return { delimiter, index, names: rows[index] };
    }
  }
  return null;
}

/** "1,250" alone could be either. A point after the last comma of any number settles it. */
const spellingOf = rows =>
  rows.some(({ cells }) => cells.some(cell => /\.[^,]*$/.test(cell)))
    ? SPELLINGS.point
    : SPELLINGS.comma;

/**
 * The rows of a CSV file of numbers, each holding the `required` and then the `optional`
 * columns. The first is a time, and the others are null where they have no value.
 */
export function readColumns(file, required, optional = []) {
  const text = readText(file);
  const header = findHeader(text, required[0]);
  const missing = required.find(name => !header?.names.includes(asName(name)));
  if (missing) {
    throw new Error(
      `${file} has no column “${missing}”. Its header must name ${required.join(', ')}.`,
    );
  }

  const names = [...required, ...optional];
  const places = names.map(name => header.names.indexOf(asName(name)));
  const fail = (line, problem) => {
    throw new Error(`${file}, line ${line}: ${problem}`);
  };

  const rows = Papa.parse(text, { delimiter: header.delimiter }).data.flatMap(
    (row, index) => {
      const cells = places.map(place => tidy(row[place]));
      const skipped =
        index <= header.index ||
        REMARK.test(row[0]) ||
        UNIT_OF_TIME.test(cells[0]) ||
        asName(cells[0]) === asName(names[0]) ||
        cells.every(cell => cell === '');
      if (!skipped && row.slice(header.names.length).some(tidy)) {
        fail(
          index + 1,
          'there are more cells than columns. Put quotes around numbers with a decimal comma.',
        );
      }
      return skipped ? [] : [{ line: index + 1, cells }];
    },
  );

  const { pattern, plain } = spellingOf(rows);
  return rows.map(({ line, cells }) =>
    cells.map((cell, column) => {
      if (column > 0 && NO_VALUE.test(cell)) {
        return null;
      }
      const value = cell && pattern.test(cell) ? Number(plain(cell)) : NaN;
      return Number.isFinite(value)
        ? value
        : fail(
            line,
            `${names[column]} is “${cell}”, which is not a number written like the others.`,
          );
    }),
  );
}
