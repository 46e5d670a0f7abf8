import initial from './001-initial';
import estimatesAndImports from './002-estimates-and-imports';

/**
 * Migration n is the list of statements that takes the schema from version n - 1 to n.
 * A released one never changes. Android 8 ships SQLite 3.18: no UPSERT, window functions or JSON1.
 */
export const MIGRATIONS = [initial, estimatesAndImports];

export const SCHEMA_VERSION = MIGRATIONS.length;
