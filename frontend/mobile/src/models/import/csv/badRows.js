const MOST_NAMED = 20;
const LONGEST_QUOTE = 32;

/** Thrown for a row that cannot be read. Not an Error, whose stack would make a file of bad rows slow. */
export class BadRow {
  constructor(reason) {
    this.reason = reason;
  }
}

// In a shifted row any cell may be a secret token, so only what is short and has no run of letters is quoted.
const isSafeToQuote = cell =>
  cell.length <= LONGEST_QUOTE && !/\w{12}|[^ -~]/.test(cell);

/** `complaint` follows the column's name, as in "is not a number". */
export const badCell = (heading, cell, complaint) =>
  new BadRow(
    cell.trim() !== '' && isSafeToQuote(cell)
      ? `${heading} “${cell.trim()}” ${complaint}`
      : `${heading} ${complaint}`,
  );

/** A count of bad rows, of which the first are `named` as `{line, reason}`. */
export const noBadRows = () => ({ count: 0, named: [] });

export function noteBadRow(badRows, line, { reason }) {
  badRows.count += 1;
  if (badRows.named.length < MOST_NAMED) {
    badRows.named.push({ line, reason });
  }
}

export const joinBadRows = (some, others) => ({
  count: some.count + others.count,
  named: [...some.named, ...others.named]
    .sort((a, b) => a.line - b.line)
    .slice(0, MOST_NAMED),
});
