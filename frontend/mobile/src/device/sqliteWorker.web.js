import loadSqlite from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';

const engine = loadSqlite();
const pool = engine.then(sqlite =>
  sqlite.installOpfsSAHPoolVfs({ initialCapacity: 8 }),
);
const connections = new Map();

/** Bulk writes repeat one statement and hold mostly numbers, for which the library's `bind` is slow. */
function runAll(connection, statements, { sqlite3_bind_double: bindNumber }) {
  const prepared = new Map();
  try {
    for (const [sql, values] of statements) {
      if (!prepared.has(sql)) {
        prepared.set(sql, connection.prepare(sql));
      }
      const statement = prepared.get(sql).clearBindings();
      const { pointer } = statement;
      values.forEach((value, index) => {
        if (typeof value === 'number') {
          bindNumber(pointer, index + 1, value);
        } else if (value !== null) {
          statement.bind(index + 1, value);
        }
      });
      statement.stepReset();
    }
  } finally {
    prepared.forEach(statement => statement.finalize());
  }
}

expose({
  async open(name) {
    const { OpfsSAHPoolDb } = await pool;
    connections.set(name, new OpfsSAHPoolDb(`/${name}`));
  },
  query: (name, sql, values) =>
    connections
      .get(name)
      .selectObjects(sql, values.length ? values : undefined),
  async batch(name, statements) {
    const { wasm } = await engine;
    connections
      .get(name)
      .transaction(connection => runAll(connection, statements, wasm.exports));
  },
  async erase(name) {
    connections.get(name).close();
    (await pool).unlink(`/${name}`);
  },
});
