import { Mutex } from 'async-mutex';
import { clock } from '@/device/clock';
import { archiveSqlite, deleteSqlite, renameSqlite } from '@/device/sqlite';
import { TABLES } from '@/models/storage/tables';
import {
  isDatabaseDamage,
  logError,
  UserFacingError,
  withOutcome,
} from '@/utils/errors';
import { createSignal } from '@/utils/signal';
import { openMigrated } from './openMigrated';

/** Emits the names of the tables that a committed write changed. */
export const tablesChanged = createSignal();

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

  const damageFound = createSignal();
  const withConnection = work =>
    connect()
      .then(work)
      .catch(error => {
        if (isDatabaseDamage(error)) {
          damageFound.emit();
        }
        throw error;
      });
  const query = (sql, values = []) =>
    withConnection(connection => connection.query(sql, values));

  async function close() {
    const closing = opening;
    opening = null;
    await closing?.then(connection => connection.close(), logError);
  }

  // A query that arrives meanwhile waits for the new file.
  const reopenAfter = changeFiles =>
    open(
      close()
        .then(changeFiles)
        .then(() => openMigrated(name)),
    );

  async function write(statements) {
    if (statements.length === 0) {
      return;
    }
    await withConnection(connection => connection.batch(statements)).catch(
      failToSave,
    );
    announce(statements.map(({ table }) => table));
  }

  async function writeInPieces(work) {
    const run = statements =>
      withConnection(connection => connection.run(statements)).catch(
        failToSave,
      );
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
    name,
    connect,
    close,
    damageFound,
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

    /** Reads the whole file, so it takes a while. */
    async isSound() {
      try {
        const [verdict] = await (
          await connect()
        ).query('PRAGMA quick_check(1)', []);
        return Object.values(verdict)[0] === 'ok';
      } catch (error) {
        if (isDatabaseDamage(error)) {
          return false;
        }
        throw error;
      }
    },

    async erase() {
      // Only a file that exists can be deleted.
      await connect().catch(logError);
      await reopenAfter(() => deleteSqlite(name));
    },

    /** Keeps this file under another name, and goes on with the database `replacement` or else an empty one. */
    async setAside(replacement) {
      await turn.runExclusive(() =>
        reopenAfter(async () => {
          await archiveSqlite(name, `damaged-${clock.now()}-${name}`);
          if (replacement) {
            await replacement.close();
            await renameSqlite(replacement.name, name);
          }
        }),
      );
      tablesChanged.emit(TABLES.map(table => table.name));
    },
  };
  return database;
}

export const ownerDatabase = createDatabase('owner.db');

/** The demo has a file of its own, so no query, export or backup can mix it with the owner's data. */
export const demoDatabase = createDatabase('demo.db');

/** Takes a backup's rows while the owner's file is damaged, and then its place. */
export const spareDatabase = createDatabase('spare.db');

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
