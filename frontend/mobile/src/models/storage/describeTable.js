/**
 * All that the app knows of a table. Its repository, CSV file, backup checks and counts follow from this.
 * - `columns`: by name, in the order of the CSV file
 * - `csv`: the name of that file, if it has one
 * - `order`: a unique, indexed order in which to read all of it; by rowid otherwise
 * - `listedIf`: the SQL condition for a row that the owner sees
 * - `counted`: the name under which those rows are counted for the owner; `alsoCounted` maps more names to conditions
 * - `notStored`: the fields that a record may carry without a column. Any other throws
 * - `derived`: SQLite fills it from other tables, so a backup leaves it out
 * - `cacheOf`: the table whose triggers only remove rows from this one, which may be emptied at any time
 */
export function describeTable(name, description) {
  const table = { name, listedIf: '1', notStored: [], ...description };
  const unheaded = Object.keys(table.columns).find(
    field => table.columns[field].csv === undefined,
  );
  if (table.csv && unheaded) {
    throw new Error(`${name}.${unheaded} needs a CSV heading, or csv: false`);
  }
  return table;
}
