import SQLite from 'react-native-sqlite-storage';

// The library's promise mode resolves before the file is open and hides a failure, so this uses its callbacks.
const settled = call => new Promise(call);

export async function openSqlite(name) {
  // On iOS, 'default' is a folder that the library keeps out of iCloud backups.
  const file = { name, location: 'default' };
  const connection = await settled((done, fail) =>
    SQLite.openDatabase({ ...file }, done, fail),
  );
  return {
    async query(sql, values) {
      const { rows } = await settled((done, fail) =>
        connection.executeSql(sql, values, done, fail),
      );
      return rows.raw();
    },
    // Unlike the library's `transaction`, `sqlBatch` rolls back whole.
    batch: statements =>
      settled((done, fail) => connection.sqlBatch(statements, done, fail)),
    erase: () =>
      settled((done, fail) => SQLite.deleteDatabase(file, done, fail)),
  };
}
