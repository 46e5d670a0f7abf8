// Between the preview and the import, the files' rows wait in a database of their own, from which they come back by day.
import { chunk } from 'simple-statistics';
import { deleteSqlite, openSqlite } from '@/device/sqlite';
import { insertsInto } from '@/repositories/core/repository';

const FILE = 'import.db';
// Android cannot read back a page of over 2 MB, and a whole reading takes about 1 kB.
const MOST_ROWS_A_PAGE = 1000;

const asStatement = ([sql, values = []]) => ({ sql, values });

let connection = null;

/** Also erases what a run of the app that was cut off has left. */
export async function eraseStagedRows() {
  const open = connection ?? (await openSqlite(FILE));
  connection = null;
  await open.close();
  await deleteSqlite(FILE);
}

/** Gives `{add(rowsByDay), rowsOf(day)}`, where a day is any object and a row any list. */
export async function openStagedRows() {
  const db = (connection = await openSqlite(FILE));
  await db.run(
    [
      // Nothing here has to survive a crash.
      ['PRAGMA synchronous = OFF'],
      ['PRAGMA journal_mode = MEMORY'],
      ['CREATE TABLE page (dayId INTEGER NOT NULL, rowsJson TEXT NOT NULL)'],
      ['CREATE INDEX page_day ON page (dayId)'],
    ].map(asStatement),
  );
  const dayIds = new Map();
  const idOf = day => dayIds.get(day) ?? dayIds.set(day, dayIds.size).get(day);

  return {
    async add(rowsByDay) {
      const pages = [...rowsByDay].flatMap(([day, rows]) =>
        chunk(rows, MOST_ROWS_A_PAGE).map(page => [
          idOf(day),
          JSON.stringify(page),
        ]),
      );
      await db.run(
        insertsInto('page', ['dayId', 'rowsJson'], pages).map(asStatement),
      );
    },

    async rowsOf(day) {
      const pages = await db.query(
        'SELECT rowsJson FROM page WHERE dayId = ? ORDER BY rowid',
        [idOf(day)],
      );
      return pages.flatMap(({ rowsJson }) => JSON.parse(rowsJson));
    },
  };
}
