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
    await (await connect()).batch(statements).catch(cause => {
      throw Object.assign(withOutcome('Nothing was saved.', cause), {
        kind: 'storage',
      });
    });
    const tables = new Set(statements.map(({ table }) => table));
    tablesChanged.emit([...tables].filter(Boolean));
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

const readOnlyDemo = {
  ...demoDatabase,
  commit: () => Promise.reject(new UserFacingError('Demo cars are read-only.')),
};

/** The database behind a scope: `{vehicleId, isDemo}`. */
export const databaseFor = ({ isDemo }) =>
  isDemo ? readOnlyDemo : ownerDatabase;
