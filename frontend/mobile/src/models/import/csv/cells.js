// A cell holds one character a byte, as it was read from the file. Only names need decoding.

const UNKNOWN =
  /^(none|null|nil|nan|#?n\/?a|unknown|undefined|<invalid>|-+|)$/i;
const FLAGS = new Map([
  ...'1 1.0 1,0 true yes y on wahr vrai waar vero verdadero sant sann sand'
    .split(' ')
    .map(word => [word, true]),
  ...'0 0.0 0,0 false no n off falsch faux onwaar falso falskt usann falsk'
    .split(' ')
    .map(word => [word, false]),
]);

// In UTF-8: the minus sign and the dash; and spaces of every kind, the Swiss thousands mark and a percent sign.
const MINUS_SIGN = /\xe2\x88\x92|\xe2\x80\x93/;
const PADDING = /\xc2\xa0|\xe2\x80[\x80-\x8f\x99\xaf]|[\s'%]/g;
// "(3.5)" and "3.5-".
const ACCOUNTING_MINUS = /^\((.+)\)$|^(.+)-$/;
// "1,234" and "1.234": a thousand or so, or one and a bit.
const READS_BOTH_WAYS = /^[-+]?[1-9]\d{0,2}[.,]\d{3}$/;
const SPELLINGS = {
  '.': /^[-+]?(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?(e[-+]?\d+)?$/i,
  ',': /^[-+]?(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?(e[-+]?\d+)?$/i,
};
const OTHER_MARK = { '.': ',', ',': '.' };

export const isUnknown = cell => UNKNOWN.test(cell.trim());

/** The cell's text, or null if it is not UTF-8. */
export function decodeText(cell) {
  try {
    return decodeURIComponent(escape(cell)).trim();
  } catch {
    return null;
  }
}

export const readFlag = cell =>
  FLAGS.get(cell) ?? FLAGS.get(cell.trim().toLowerCase()) ?? null;

const figureIn = cell =>
  cell
    .replace(MINUS_SIGN, '-')
    .replace(PADDING, '')
    .replace(ACCOUNTING_MINUS, '-$1$2');

/** The decimal mark that a cell proves, or undefined. */
export function decimalMarkIn(cell) {
  const figure = /[.,]/.test(cell) ? figureIn(cell.replace(/kwh/i, '')) : '';
  return Object.keys(SPELLINGS).find(
    mark =>
      figure.includes(mark) &&
      SPELLINGS[mark].test(figure) &&
      !READS_BOTH_WAYS.test(figure),
  );
}

/**
 * Null if unknown, and NaN if it is no number. The file's `decimalMark` settles what the cell leaves open. Where no
 * figure has shown it, as in a column of pressures such as "2,925", no thousands are grouped.
 */
export function readNumber(cell, decimalMark = cell.includes(',') ? ',' : '.') {
  if (!cell.includes(OTHER_MARK[decimalMark])) {
    const plain = Number(decimalMark === '.' ? cell : cell.replace(',', '.'));
    // Spaces alone also give 0.
    if (plain ? Number.isFinite(plain) : cell[0] === '0' && plain === 0) {
      return plain;
    }
  }
  if (isUnknown(cell)) {
    return null;
  }
  const figure = figureIn(cell);
  const mark = decimalMarkIn(figure) ?? decimalMark;
  const value = SPELLINGS[mark].test(figure)
    ? parseFloat(figure.replaceAll(OTHER_MARK[mark], '').replace(mark, '.'))
    : NaN;
  return Number.isFinite(value) ? value : NaN;
}

/** "Inside Temp (°F)" is `{key: 'insidetemp', unit: 'F'}`, and "inside_temp" has the same key. */
export function readHeading(cell, index) {
  const [name, unit = ''] = cell.replace(/[^ -~]|"/g, '').split(/[()[\]]/);
  return {
    index,
    name: name.trim(),
    key: name.toLowerCase().replace(/[^a-z\d]/g, ''),
    unit: unit.trim(),
  };
}
