import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import SQLite from 'react-native-sqlite-storage';
import { logError } from '@/utils/errors';

// The library's promise mode resolves before the file is open and hides a failure, so this uses its callbacks.
// Their failures are plain objects or text, with no stack.
const settled = call =>
  new Promise(call).catch(failure => {
    throw new Error(failure?.message ?? failure);
  });

// On iOS, 'default' is a folder that the library keeps out of iCloud backups.
const fileNamed = name => ({ name, location: 'default' });

const pathOf = name =>
  Platform.OS === 'ios'
    ? `${BlobUtil.fs.dirs.LibraryDir}/LocalDatabase/${name}`
    : `${BlobUtil.fs.dirs.MainBundleDir}/databases/${name}`;

export async function openSqlite(name) {
  const connection = await settled((done, fail) =>
    SQLite.openDatabase(fileNamed(name), done, fail),
  );
  const queue = new Mutex();
  const execute = (sql, values = []) =>
    settled((done, fail) => connection.executeSql(sql, values, done, fail));

  async function executeAll(statements) {
    for (const { sql, values } of statements) {
      await execute(sql, values);
    }
  }

  // A full disk makes SQLite roll back by itself. The library's `sqlBatch` would
  // run on after that, and the rest of the batch would be stored without its start.
  async function commit(statements) {
    await execute('BEGIN');
    try {
      await executeAll(statements);
      await execute('COMMIT');
    } catch (error) {
      await execute('ROLLBACK').catch(logError);
      throw error;
    }
  }

  return {
    query: (sql, values) =>
      queue.runExclusive(async () => (await execute(sql, values)).rows.raw()),
    batch: statements => queue.runExclusive(() => commit(statements)),
    /** As `batch`, but with no transaction of its own. */
    run: statements => queue.runExclusive(() => executeAll(statements)),
    close: () =>
      queue.runExclusive(() =>
        settled((done, fail) => connection.close(done, fail)),
      ),
  };
}

// The rest take a database that is closed.

export const deleteSqlite = name =>
  settled((done, fail) => SQLite.deleteDatabase(fileNamed(name), done, fail));

export async function renameSqlite(name, newName) {
  for (const suffix of ['-journal', '-wal', '-shm', '']) {
    if (await BlobUtil.fs.exists(pathOf(name + suffix))) {
      await BlobUtil.fs.mv(pathOf(name + suffix), pathOf(newName + suffix));
    }
  }
}

/** Keeps a file that will not be opened again. */
export const archiveSqlite = renameSqlite;
