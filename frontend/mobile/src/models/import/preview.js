import { extent, sum } from 'd3-array';
import { WHEELS } from '@/models/status/reading';
import { holdsBills } from './bills';
import { choicesFor, LEFT_OUT } from './cars';
import { joinBadRows, noBadRows } from './csv/badRows';
import { isPartOfSet } from './formats/tessie';
import { daysOf } from './writtenDays';

const isWholeLog = ({ layout }) =>
  ['teslaFi', 'tessie'].includes(layout.format);

const holdsOnlyTires = ({ layout }) =>
  layout.columns.every(({ field }) => WHEELS.includes(field));

/** Stored by themselves, such files would take the places of the whole set's snapshots. */
const lacksSetFiles = sources =>
  !sources.some(isWholeLog) &&
  isPartOfSet(sources.filter(source => !holdsOnlyTires(source)));

function describeCar(car, { cars, vehicles }, dateOrder) {
  // Until the order is chosen, every row fits both.
  const days = daysOf(car.sources, dateOrder ?? 'monthFirst');
  const countRows = wanted =>
    sum(days, ({ source, day }) => (wanted(source) ? day.rowCount : 0));
  const isDated = dateOrder || car.sources.every(({ file }) => file.dateOrder);
  return {
    ...car,
    choices: choicesFor(car, cars, vehicles),
    daysMs: isDated ? extent(days, ({ dayMs }) => dayMs) : null,
    readingCount: countRows(source => !holdsBills(source)),
    feeCount: countRows(holdsBills),
    lacksSetFiles: lacksSetFiles(car.sources),
  };
}

function skippedIn(file, dateOrder) {
  const { name, sources, emptyRowCount, misfits } = file;
  const badRows = joinBadRows(
    file.badRows,
    misfits[file.dateOrder ?? dateOrder] ?? noBadRows(),
  );
  const holdsNothing = sources.length + emptyRowCount + badRows.count === 0;
  const problem = file.problem ?? (holdsNothing ? 'It has no rows.' : null);
  return { name, problem, emptyRowCount, badRows };
}

/**
 * What a draft would import with these answers.
 * - `cars`: each with its `choices`, counts, and first and last written day
 * - `skipped`: for each file, its `problem` or the rows that are left out
 * - `needsZone`, `needsCurrency`, and an `unclearDay` that could be read in either order: what the files leave open
 */
export function previewOf(draft, { dateOrder, carIds }) {
  const sources = draft.cars
    .filter(({ key }) => carIds[key] !== LEFT_OUT)
    .flatMap(car => car.sources);
  return {
    cars: draft.cars.map(car => describeCar(car, draft, dateOrder)),
    skipped: draft.files.map(file => skippedIn(file, dateOrder)),
    needsZone: sources.some(({ needsZone }) => needsZone),
    needsCurrency: sources.some(holdsBills),
    unclearDay: sources
      .filter(({ file }) => !file.dateOrder)
      .flatMap(({ days, file }) =>
        [...days.values()].map(day => ({ ...day, fileName: file.name })),
      )
      .find(day => day.monthFirst !== day.dayFirst),
  };
}
