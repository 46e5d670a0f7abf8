import { damaged } from './refusals';
import { BACKUP_TABLES } from './tables';
import { checkByName, isNumber, isText } from './valueChecks';

/** A page is a JSON list of rows, each a list of values in the order of its table's columns. */
export const pageText = (rows, columns) =>
  JSON.stringify(rows.map(row => columns.map(column => row[column])));

function cellCheck(table, { name, type, required }) {
  const check =
    BACKUP_TABLES[table].checks?.[name] ??
    checkByName(name) ??
    (type === 'TEXT' ? isText : isNumber);
  return value => (value === null ? !required : check(value));
}

/**
 * Gives the function that checks one page of a manifest's table and turns it into rows.
 * `storedColumns` are the `{name, type, required}` of that table on this phone.
 */
export function pageReader({ name: table, columns }, storedColumns) {
  const { neededWith = {} } = BACKUP_TABLES[table];
  const checks = columns.map(column => {
    const stored = storedColumns.find(({ name }) => name === column);
    if (!stored) {
      throw damaged(`its ${table} table has an unknown column`);
    }
    return cellCheck(table, stored);
  });
  const isRow = values =>
    Array.isArray(values) && values.length === columns.length;

  return (page, file) => {
    if (!Array.isArray(page) || !page.every(isRow)) {
      throw damaged(`${file} is not a list of rows`);
    }
    return page.map((values, index) => {
      const row = {};
      columns.forEach((column, place) => {
        row[column] = values[place];
      });
      const invalid =
        columns.find((_, place) => !checks[place](values[place])) ??
        Object.keys(neededWith).find(
          column => row[column] === null && row[neededWith[column]] !== null,
        );
      if (invalid) {
        throw damaged(`row ${index + 1} of ${file} has no valid ${invalid}`);
      }
      return row;
    });
  };
}
