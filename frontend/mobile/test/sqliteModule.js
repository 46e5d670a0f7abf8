// The native half of react-native-sqlite-storage over real SQLite, so the library's own JavaScript runs above it.
import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { phoneState } from './phoneState';

const MAX_BOUND_VALUES_ON_ANDROID = 999;
// Syntax that Android 8's SQLite 3.18 lacks and this far newer one would accept.
const TOO_NEW_FOR_ANDROID =
  /\b(DO (UPDATE|NOTHING)|(OVER|FILTER|IIF) ?\(|RETURNING|NULLS (FIRST|LAST)|TRUE|FALSE|(DROP|RENAME) COLUMN|json_\w+)/;

const files = (globalThis.sqliteFiles ??= new Map());

/** Set `folder` to keep databases on disk. `beforeStatement(sql, name, file)` may throw to play a failing disk. */
export const sqliteDisk = phoneState('sqlite', () => ({
  folder: null,
  beforeStatement: null,
  // A long simulation that times nothing may set a Map here, in which to keep one database's compiled statements.
  statements: null,
}));

function execute(name, sql, params) {
  sqliteDisk.beforeStatement?.(sql, name, files.get(name));
  if (params.length > MAX_BOUND_VALUES_ON_ANDROID) {
    throw new Error('too many SQL variables');
  }
  if (TOO_NEW_FOR_ANDROID.test(sql)) {
    throw new Error(`syntax error on Android 8: ${sql}`);
  }
  const statement =
    sqliteDisk.statements?.get(sql) ?? files.get(name).prepare(sql);
  sqliteDisk.statements?.set(sql, statement);
  if (statement.reader) {
    // Android binds a query's values as text, and null as ''.
    return {
      rows: [...statement.all(params.map(value => String(value ?? '')))],
    };
  }
  return { rowsAffected: statement.run(params).changes };
}

export const sqliteModule = {
  open({ name }, done, fail) {
    if (!files.get(name)?.open) {
      const { folder } = sqliteDisk;
      files.set(
        name,
        new Database(folder ? path.join(folder, name) : ':memory:'),
      );
    }
    try {
      // Both platforms read the schema on opening, and give up on a file that has none to read.
      files.get(name).exec('SELECT COUNT(*) FROM sqlite_master');
      Promise.resolve().then(done);
    } catch ({ message }) {
      files.get(name).close();
      Promise.resolve(`Unable to open database: ${message}`).then(fail);
    }
  },
  close({ path: name }, done) {
    if (!files.get(name).memory) {
      files.get(name).close();
    }
    Promise.resolve().then(done);
  },
  delete({ path: name }, done) {
    const file = files.get(name).close();
    if (!file.memory) {
      fs.rmSync(file.name, { force: true });
    }
    files.delete(name);
    Promise.resolve().then(done);
  },
  backgroundExecuteSqlBatch({ dbargs, executes }, done) {
    const results = executes.map(({ qid, sql, params }) => {
      try {
        return {
          qid,
          type: 'success',
          result: execute(dbargs.dbname, sql, params),
        };
      } catch ({ message }) {
        return { qid, type: 'error', result: { message } };
      }
    });
    Promise.resolve(results).then(done);
  },
};
