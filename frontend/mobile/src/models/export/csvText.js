import Papa from 'papaparse';

// Without it, Excel reads UTF-8 as the system's old code page.
const BYTE_ORDER_MARK = '\uFEFF';
const STARTS_LIKE_FORMULA = /^[\t\r]|^\s*[=+\-@]/;
const NEWLINE = '\r\n';

// Where the list separator is a semicolon or a tab, a spreadsheet would start a new cell there.
const needsQuotes = value => typeof value === 'string' && /[;\t]/.test(value);

const linesOf = rows =>
  rows.length === 0
    ? ''
    : Papa.unparse(rows, {
        newline: NEWLINE,
        escapeFormulae: STARTS_LIKE_FORMULA,
        quotes: needsQuotes,
      }) + NEWLINE;

/** `columns` maps each heading to the function that gives its value for a record. */
export const csvHeader = columns =>
  BYTE_ORDER_MARK + linesOf([Object.keys(columns)]);

export function csvLines(columns, records) {
  const cells = Object.values(columns);
  return linesOf(records.map(record => cells.map(cellOf => cellOf(record))));
}
