import { MIGRATIONS, SCHEMA_VERSION } from '@database/migrations';
import { Mutex } from 'async-mutex';
import { openSqlite } from '@/device/sqlite';
import { logError, UserFacingError, withOutcome } from '@/utils/errors';
import { createSignal } from '@/utils/signal';

/** Emits the names of the tables that a committed write changed. */
export const tablesChanged = createSignal();

async function openMigrated(name) {
  const connection = await openSqlite(name);
  const [{ user_version: version }] = await connection.query(
    'PRAGMA user_version',
    [],
  );
  if (version > SCHEMA_VERSION) {
    throw new UserFacingError(
      'Your data was saved by a newer version of this app. Update the app to open it.',
    );
  }
  if (version < SCHEMA_VERSION) {
    const steps = [
      // Only Android does this unasked. Elsewhere the file would keep the room that a restore's copies took.
      'PRAGMA auto_vacuum = FULL',
      ...MIGRATIONS.slice(version).flat(),
      `PRAGMA user_version = ${SCHEMA_VERSION}`,
    ];
    await connection.batch(steps.map(sql => ({ sql, values: [] })));
  }
  return connection;
}

function failToSave(cause) {
  throw Object.assign(withOutcome('Nothing was saved.', cause), {
    kind: 'storage',
  });
}

const announce = tables =>
  tablesChanged.emit([...new Set(tables)].filter(Boolean));

function createDatabase(name) {
  const turn = new Mutex();
  let opening = null;

  // A failure is not remembered, so that the next call tries again.
  const open = attempt =>
    (opening = attempt.catch(error => {
      opening = null;
      throw error;
    }));
  const connect = () => opening ?? open(openMigrated(name));

  const query = async (sql, values = []) =>
    (await connect()).query(sql, values);

  async function write(statements) {
    if (statements.length === 0) {
      return;
    }
    await (await connect()).batch(statements).catch(failToSave);
    announce(statements.map(({ table }) => table));
  }

  async function writeInPieces(work) {
    const connection = await connect();
    const run = statements => connection.run(statements).catch(failToSave);
    const control = sql => run([{ sql, values: [] }]);
    const tables = new Set();
    await control('BEGIN');
    try {
      const result = await work(statements => {
        statements.forEach(({ table }) => tables.add(table));
        return run(statements);
      });
      await control('COMMIT');
      return result;
    } catch (error) {
      await control('ROLLBACK').catch(logError);
      throw error;
    } finally {
      // After a rollback too, since a screen may have read the pieces meanwhile.
      announce(tables);
    }
  }

  const database = {
    connect,
    query,
    first: async (sql, values) => (await query(sql, values))[0] ?? null,

    /**
     * The one way to write. Stores the statements that `prepare(db, afterCommit)` gives, all or none, with no other
     * commit between its reads and that write. An effect handed to `afterCommit` runs once they are stored; if it fails,
     * that is logged and the commit still counts. Not re-entrant.
     */
    async commit(prepare) {
      const effects = [];
      await turn.runExclusive(async () =>
        write(await prepare(database, effect => effects.push(effect))),
      );
      for (const effect of effects) {
        await Promise.resolve().then(effect).catch(logError);
      }
    },

    /**
     * A commit that is too large to hold in memory. `work(write)` stores statements piece by piece and can read what it
     * has written. If it throws, or the app is killed, none are stored. Resolves to what `work` gives.
     */
    commitInPieces: work => turn.runExclusive(() => writeInPieces(work)),

    /** Holds every commit back until `read` is done, so that the tables that it reads agree with each other. */
    readConsistently: read => turn.runExclusive(read),

    async erase() {
      const connection = await connect();
      const erased = connection.erase();
      // A query that arrives meanwhile waits for the new, empty file.
      await open(erased.then(() => openMigrated(name)));
    },
  };
  return database;
}

export const ownerDatabase = createDatabase('owner.db');

/** The demo has a file of its own, so no query, export or backup can mix it with the owner's data. */
export const demoDatabase = createDatabase('demo.db');

const refuseWrite = () =>
  Promise.reject(new UserFacingError('Demo cars are read-only.'));
const readOnlyDemo = {
  ...demoDatabase,
  commit: refuseWrite,
  commitInPieces: refuseWrite,
};

/** The database behind a scope: `{vehicleId, isDemo}`. */
export const databaseFor = ({ isDemo }) =>
  isDemo ? readOnlyDemo : ownerDatabase;
