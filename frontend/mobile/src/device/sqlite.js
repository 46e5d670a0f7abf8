import { Mutex } from 'async-mutex';
import SQLite from 'react-native-sqlite-storage';
import { logError } from '@/utils/errors';

// The library's promise mode resolves before the file is open and hides a failure, so this uses its callbacks.
const settled = call => new Promise(call);

export async function openSqlite(name) {
  // On iOS, 'default' is a folder that the library keeps out of iCloud backups.
  const file = { name, location: 'default' };
  const connection = await settled((done, fail) =>
    SQLite.openDatabase({ ...file }, done, fail),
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
    erase: () =>
      queue.runExclusive(() =>
        settled((done, fail) => SQLite.deleteDatabase(file, done, fail)),
      ),
  };
}
