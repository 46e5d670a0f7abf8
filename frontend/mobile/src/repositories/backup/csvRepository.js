// SQLite words a row's numbers, times and flags and joins them, which is several times faster than handing each to
// JavaScript. Text and money come as they are stored, since escaping and a currency's decimals are rules of the app.
import { sort } from 'd3-array';
import { moneyCell, textCell } from '@/models/backup/csv/csvText';
import { eachPage } from '@/repositories/core/wholeTables';
import { PRICE_DECIMALS } from '@/utils/money';
import { fromCelsius, fromKm, fromPsi } from '@/utils/units';

// ROUND is several times quicker with no decimals. Adding 0 turns a negative zero into a plain one.
const rounded = (number, decimals) =>
  `printf('%.15g', ROUND((${number}) * 1e${decimals}) / 1e${decimals} + 0)`;

// Three digits are what the screens show in each unit: 42.1 psi, 2.90 bar, 290 kPa.
const threeDigits = number =>
  `CASE WHEN ABS(${number}) < 999 THEN printf('%.3g', ${number}) ELSE ${rounded(number, -1)} END`;

function sqlFormats(units) {
  // Every conversion is a straight line, which two points fix.
  const converted = (field, convert) =>
    `${field} * ${(convert(1000, units) - convert(0, units)) / 1000} + ${convert(0, units)}`;
  return {
    integer: { sql: field => field },
    flag: { sql: field => `CASE WHEN ${field} THEN 'true' ELSE 'false' END` },
    time: {
      unit: 'utc',
      sql: field =>
        `strftime('%Y-%m-%dT%H:%M:%S', ${field} / 1000, 'unixepoch') || printf('.%03dZ', ${field} % 1000)`,
    },
    decimal: { sql: field => rounded(field, 3) },
    price: { sql: field => rounded(field, PRICE_DECIMALS) },
    degrees: { unit: 'deg', sql: field => rounded(field, 6) },
    distance: {
      unit: units.distance,
      sql: field => rounded(converted(field, fromKm), 3),
    },
    temperature: {
      unit: units.temperature,
      sql: field => rounded(converted(field, fromCelsius), 1),
    },
    pressure: {
      unit: units.pressure,
      sql: field => threeDigits(converted(field, fromPsi)),
    },
  };
}

/** A file's columns as `{heading, sql}` where SQLite makes the cell, and else as `{heading, field, cellOf(row)}`. */
function columnsOf(table, { units, carNames }) {
  const inSql = sqlFormats(units);
  const exported = Object.entries(table.columns).filter(([, { csv }]) => csv);
  return sort(exported, ([, { since = 1 }]) => since).flatMap(
    ([field, { csv, format }]) => {
      if (format in inSql) {
        const { unit, sql } = inSql[format];
        return {
          heading: unit ? `${csv}_${unit.toLowerCase()}` : csv,
          sql: `CASE WHEN ${field} IS NOT NULL THEN ${sql(field)} END`,
        };
      }
      return {
        text: [{ heading: csv, cellOf: textCell(field) }],
        money: [{ heading: csv, cellOf: moneyCell(field) }],
        car: [
          { heading: csv, cellOf: textCell(field, id => carNames.get(id)) },
          { heading: 'vin', cellOf: textCell(field) },
        ],
      }[format].map(column => ({ ...column, field }));
    },
  );
}

/** Neighbours that SQLite words come back as one piece of text. */
function joinNeighbours(columns) {
  const pieces = [];
  for (const column of columns) {
    if (!column.sql) {
      pieces.push(column);
    } else if (pieces.at(-1)?.cells) {
      pieces.at(-1).cells.push(column.sql);
    } else {
      const alias = `piece${pieces.length}`;
      pieces.push({ alias, cells: [column.sql], cellOf: row => row[alias] });
    }
  }
  return pieces;
}

/** A table's listed rows as a CSV file: `{name, headings, cells, eachPage(take)}`. `owner` is `{units, carNames}`. */
export function csvFileOf(db, table, owner) {
  const columns = columnsOf(table, owner);
  const pieces = joinNeighbours(columns);
  const select = pieces.map(
    ({ field, alias, cells }) =>
      field ?? `printf('${cells.map(() => '%s')}', ${cells}) AS ${alias}`,
  );
  return {
    name: table.csv,
    headings: columns.map(({ heading }) => heading),
    cells: pieces.map(({ cellOf }) => cellOf),
    eachPage: take =>
      eachPage(db, table, take, { select, where: table.listedIf }),
  };
}
