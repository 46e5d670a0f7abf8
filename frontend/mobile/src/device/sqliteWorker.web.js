import loadSqlite from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';

// In a private window a call to a file costs far more than its bytes. Large pages need fewer,
// and so does a connection that need not look for another's changes.
const TUNING = `
  PRAGMA page_size = 65536;
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = TRUNCATE`;

const engine = loadSqlite();
const pool = engine.then(sqlite =>
  sqlite.installOpfsSAHPoolVfs({ initialCapacity: 8 }),
);
const connections = new Map();

// The library's `get` and `bind` are too slow for millions of values, so these two use its low-level exports.

function readRows(statement, { capi, wasm }) {
  const { sqlite3_column_type: typeAt, sqlite3_column_double: numberAt } =
    wasm.exports;
  const { SQLITE_NULL, SQLITE_TEXT, sqlite3_column_text: textAt } = capi;
  const { pointer } = statement;
  const columns = statement.getColumnNames();

  function valueAt(_, index) {
    const type = typeAt(pointer, index);
    if (type === SQLITE_TEXT) {
      return textAt(pointer, index);
    }
    return type === SQLITE_NULL ? null : numberAt(pointer, index);
  }

  const rows = [];
  while (statement.step()) {
    rows.push(columns.map(valueAt));
  }
  return { columns, rows };
}

/** Each distinct text is copied into SQLite's memory once, and stays until the allocation scope ends. */
function createBinder({ capi, wasm }) {
  const { sqlite3_bind_double: bindNumber, sqlite3_bind_text: bindText } =
    wasm.exports;
  const texts = new Map();

  return (statement, values) => {
    const { pointer } = statement.clearBindings();
    values.forEach((value, index) => {
      if (typeof value === 'string') {
        if (!texts.has(value)) {
          texts.set(value, wasm.scopedAllocCString(value, true));
        }
        const [address, bytes] = texts.get(value);
        bindText(pointer, index + 1, address, bytes, capi.SQLITE_STATIC);
      } else if (value !== null) {
        bindNumber(pointer, index + 1, value);
      }
    });
    return statement;
  };
}

function runAll(connection, statements, bind) {
  const prepared = new Map();
  try {
    for (const { sql, values } of statements) {
      if (!prepared.has(sql)) {
        prepared.set(sql, connection.prepare(sql));
      }
      bind(prepared.get(sql), values).stepReset();
    }
  } finally {
    prepared.forEach(statement => statement.finalize());
  }
}

expose({
  async open(name) {
    const { OpfsSAHPoolDb } = await pool;
    const connection = new OpfsSAHPoolDb(`/${name}`);
    try {
      connections.set(name, connection.exec(TUNING));
    } catch (error) {
      connection.close();
      throw error;
    }
  },
  async query(name, sql, values) {
    const sqlite = await engine;
    const statement = connections.get(name).prepare(sql);
    try {
      return readRows(
        values.length ? statement.bind(values) : statement,
        sqlite,
      );
    } finally {
      statement.finalize();
    }
  },
  async batch(name, statements) {
    const sqlite = await engine;
    sqlite.wasm.scopedAllocCall(() =>
      connections
        .get(name)
        .transaction(connection =>
          runAll(connection, statements, createBinder(sqlite)),
        ),
    );
  },
  async run(name, statements) {
    const sqlite = await engine;
    sqlite.wasm.scopedAllocCall(() =>
      runAll(connections.get(name), statements, createBinder(sqlite)),
    );
  },

  close(name) {
    connections.get(name).close();
  },
  bytesOf: async name => (await pool).exportFile(`/${name}`),
  remove: async name => (await pool).unlink(`/${name}`),
  async rename(name, newName) {
    const files = await pool;
    files.importDb(`/${newName}`, files.exportFile(`/${name}`));
    files.unlink(`/${name}`);
  },
});
