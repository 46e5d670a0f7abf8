import { tableNamed } from '@/models/storage/tables';
import { damaged } from './refusals';

/** A page is a JSON list of rows, each a list of values in the order of its table's columns. */
export const pageText = (rows, columns) =>
  JSON.stringify(rows.map(row => columns.map(column => row[column])));

/** Gives the function that finds the first row whose value at `place` is invalid, or -1. */
function invalidRowFinder({ isValid, required, requiredWith }, place, columns) {
  const partner = columns.indexOf(requiredWith);
  const isRequiredIn = row =>
    required || (partner !== -1 && row[partner] !== null);

  return rows =>
    rows.findIndex(row =>
      row[place] === null ? isRequiredIn(row) : !isValid(row[place]),
    );
}

/** Gives the function that refuses a page of a manifest's table unless all its values are valid. */
export function pageChecker({ name, columns }) {
  const described = new Map(Object.entries(tableNamed(name).columns));
  const finders = columns.map((column, place) => {
    if (!described.has(column)) {
      throw damaged(`its ${name} table has an unknown column`);
    }
    return [column, invalidRowFinder(described.get(column), place, columns)];
  });
  const isRow = row => Array.isArray(row) && row.length === columns.length;

  return (rows, file) => {
    if (!Array.isArray(rows) || !rows.every(isRow)) {
      throw damaged(`${file} is not a list of rows`);
    }
    for (const [column, findInvalidRow] of finders) {
      const index = findInvalidRow(rows);
      if (index !== -1) {
        throw damaged(`row ${index + 1} of ${file} has no valid ${column}`);
      }
    }
  };
}
