import { MIGRATIONS, SCHEMA_VERSION } from '@database/migrations';
import { openSqlite } from '@/device/sqlite';
import { UserFacingError } from '@/utils/errors';

async function migrate(connection) {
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
}

export async function openMigrated(name) {
  const connection = await openSqlite(name);
  try {
    await migrate(connection);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
