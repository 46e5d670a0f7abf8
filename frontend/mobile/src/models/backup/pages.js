import { damaged } from './refusals';
import { BACKUP_TABLES } from './tables';
import { checkByName, isNumber, isText } from './valueChecks';

/** A page is a JSON list of rows, each a list of values in the order of its table's columns. */
export const pageText = (rows, columns) =>
  JSON.stringify(rows.map(row => columns.map(column => row[column])));

const checkOf = (table, { name, type }) =>
  BACKUP_TABLES[table].checks?.[name] ??
  checkByName(name) ??
  (type === 'TEXT' ? isText : isNumber);

/** Gives the function that finds the first row whose value in one column is invalid, or -1. */
function faultFinder({ name: table, columns }, stored) {
  const place = columns.indexOf(stored.name);
  const isValid = checkOf(table, stored);
  const partner = columns.indexOf(
    BACKUP_TABLES[table].neededWith?.[stored.name],
  );
  const isNeededIn = row =>
    stored.required || (partner !== -1 && row[partner] !== null);

  return rows =>
    rows.findIndex(row =>
      row[place] === null ? isNeededIn(row) : !isValid(row[place]),
    );
}

/**
 * Gives the function that refuses a page of a manifest's table unless all its values are valid.
 * `storedColumns` are the `{name, type, required}` of that table on this phone.
 */
export function pageChecker(table, storedColumns) {
  const { columns } = table;
  const finders = columns.map(column => {
    const stored = storedColumns.find(({ name }) => name === column);
    if (!stored) {
      throw damaged(`its ${table.name} table has an unknown column`);
    }
    return [column, faultFinder(table, stored)];
  });
  const isRow = row => Array.isArray(row) && row.length === columns.length;

  return (rows, file) => {
    if (!Array.isArray(rows) || !rows.every(isRow)) {
      throw damaged(`${file} is not a list of rows`);
    }
    for (const [column, findFault] of finders) {
      const index = findFault(rows);
      if (index !== -1) {
        throw damaged(`row ${index + 1} of ${file} has no valid ${column}`);
      }
    }
  };
}
