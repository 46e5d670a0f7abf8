import loadSqlite from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';

const pool = loadSqlite().then(sqlite =>
  sqlite.installOpfsSAHPoolVfs({ initialCapacity: 8 }),
);
const connections = new Map();

const bound = values => (values.length ? values : undefined);

expose({
  async open(name) {
    const { OpfsSAHPoolDb } = await pool;
    connections.set(name, new OpfsSAHPoolDb(`/${name}`));
  },
  query: (name, sql, values) =>
    connections.get(name).selectObjects(sql, bound(values)),
  batch(name, statements) {
    connections.get(name).transaction(connection => {
      for (const [sql, values] of statements) {
        connection.exec({ sql, bind: bound(values) });
      }
    });
  },
  async erase(name) {
    connections.get(name).close();
    (await pool).unlink(`/${name}`);
  },
});
