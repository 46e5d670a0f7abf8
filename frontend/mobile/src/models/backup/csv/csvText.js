import Papa from 'papaparse';

// Without it, Excel reads UTF-8 as the system's old code page.
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';

const ESCAPING = {
  escapeFormulae: /^[\t\r]|^\s*[=+\-@]/,
  // Where the list separator is a semicolon or a tab, a spreadsheet would start a new cell there.
  quotes: value => /[;\t]/.test(value),
};

/** Any value as a cell that a spreadsheet neither splits nor runs. */
export const escaped = value => Papa.unparse([[value]], ESCAPING);

/** `columns` maps each heading to the function that gives its finished cell for a record. */
export const csvHeader = columns =>
  BYTE_ORDER_MARK + Papa.unparse([Object.keys(columns)]) + NEWLINE;

export function csvLines(columns, records) {
  const cells = Object.values(columns);
  return records
    .map(record => cells.map(cellOf => cellOf(record)).join(',') + NEWLINE)
    .join('');
}
