import Papa from 'papaparse';
import { fromMinor } from '@/utils/money';

// Without it, Excel reads UTF-8 as the system's old code page.
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';

const ESCAPING = {
  escapeFormulae: /^[\t\r]|^\s*[=+\-@]/,
  // Where the list separator is a semicolon or a tab, a spreadsheet would start a new cell there.
  quotes: value => /[;\t]/.test(value),
};

/** Any value as a cell that a spreadsheet neither splits nor runs. */
const escaped = value => Papa.unparse([[value]], ESCAPING);

/** Gives the function that makes a field's cell. Most text repeats from row to row, so it remembers the last. */
export function textCell(field, wordsFor = value => value) {
  let value = null;
  let cell = '';
  return record => {
    if (record[field] !== value) {
      value = record[field];
      cell = escaped(wordsFor(value));
    }
    return cell;
  };
}

export const moneyCell =
  field =>
  ({ [field]: minor = null, currency }) =>
    minor === null ? '' : fromMinor(minor, currency);

export const csvHeader = headings =>
  BYTE_ORDER_MARK + Papa.unparse([headings]) + NEWLINE;

export const csvLines = (cells, records) =>
  records
    .map(record => cells.map(cellOf => cellOf(record)).join(',') + NEWLINE)
    .join('');
