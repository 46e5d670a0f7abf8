import { wrap } from 'comlink';
import { UserFacingError } from '@/utils/errors';
import { keptPath, writeFile } from './files.web';

// Long enough for a reloading page to let go of the lock.
const LOCK_WAIT_MS = 1500;

let engine;

/** The browser gives its database files to one tab at a time; the lock is held until this tab closes. */
const claimFiles = () =>
  new Promise((claimed, refuse) => {
    navigator.locks
      .request(
        'sqlite',
        { signal: AbortSignal.timeout(LOCK_WAIT_MS) },
        () => new Promise(() => claimed()),
      )
      .catch(() =>
        refuse(
          new UserFacingError(
            'EV Telemetry is open in another tab. Close that tab, then try again.',
          ),
        ),
      );
  });

async function startEngine() {
  try {
    await claimFiles();
  } catch (error) {
    engine = undefined;
    throw error;
  }
  return wrap(
    new Worker(new URL('./sqliteWorker.web.js', import.meta.url), {
      type: 'module',
    }),
  );
}

/** Rows leave the worker as lists, which are copied much faster than objects. */
function toRecords({ columns, rows }) {
  const blank = Object.fromEntries(columns.map(column => [column, null]));
  return rows.map(values => {
    const record = { ...blank };
    columns.forEach((column, index) => {
      record[column] = values[index];
    });
    return record;
  });
}

export async function openSqlite(name) {
  const worker = await (engine ??= startEngine());
  await worker.open(name);
  return {
    query: (sql, values) => worker.query(name, sql, values).then(toRecords),
    batch: statements => worker.batch(name, statements),
    run: statements => worker.run(name, statements),
    close: () => worker.close(name),
  };
}

export const deleteSqlite = async name => (await engine).remove(name);

export const renameSqlite = async (name, newName) =>
  (await engine).rename(name, newName);

/** SQLite's own store takes only valid databases, so the bytes go with the app's other files. */
export async function archiveSqlite(name, newName) {
  await writeFile(keptPath(newName), await (await engine).bytesOf(name));
  await deleteSqlite(name);
}
