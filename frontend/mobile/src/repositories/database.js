import { MIGRATIONS, SCHEMA_VERSION } from '@database/migrations';
import { Mutex } from 'async-mutex';
import { openSqlite } from '@/device/sqlite';
import { failure } from '@/utils/failure';
import { createSignal } from '@/utils/signal';

const WRITTEN_TABLE =
  /^\s*(?:INSERT(?: OR \w+)? INTO|UPDATE|DELETE FROM|ALTER TABLE \w+ RENAME TO)\s+(\w+)/;

/** Emits the names of the tables that a committed write changed. */
export const tablesChanged = createSignal();

async function openMigrated(name) {
  const connection = await openSqlite(name);
  const [{ user_version: version }] = await connection.query(
    'PRAGMA user_version',
    [],
  );
  if (version > SCHEMA_VERSION) {
    throw new Error(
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
    await connection.batch(steps.map(sql => [sql, []]));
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

  return {
    connect,
    query,
    first: async (sql, values) => (await query(sql, values))[0] ?? null,

    /** Commits `[sql, values]` statements, all or none. */
    async write(statements) {
      if (statements.length === 0) {
        return;
      }
      await (await connect()).batch(statements).catch(cause => {
        throw Object.assign(failure('Nothing was saved.', cause), {
          kind: 'storage',
        });
      });
      const tables = statements.map(([sql]) => WRITTEN_TABLE.exec(sql)?.[1]);
      tablesChanged.emit([...new Set(tables)].filter(Boolean));
    },

    /** For work that writes what it has just read: one such piece runs at a time. Not re-entrant. */
    exclusive: work => turn.runExclusive(work),

    async erase() {
      const connection = await connect();
      const erased = connection.erase();
      // A query that arrives meanwhile waits for the new, empty file.
      await open(erased.then(() => openMigrated(name)));
    },
  };
}

export const ownerDatabase = createDatabase('owner.db');

/** The demo has a file of its own, so no query, export or backup can mix it with the owner's data. */
export const demoDatabase = createDatabase('demo.db');

const readOnlyDemo = {
  ...demoDatabase,
  write: () => Promise.reject(new Error('Demo cars are read-only.')),
};

/** The database behind a scope: `{vehicleId, isDemo}`. */
export const databaseFor = ({ isDemo }) =>
  isDemo ? readOnlyDemo : ownerDatabase;
