import { createSignal } from './signal';

/** An error whose message is written for the owner. No other error's message reaches a screen. */
export class UserFacingError extends Error {
  /** `details`, such as `kind` and `cause`, become its properties. */
  constructor(message, details) {
    super(message);
    Object.assign(this, details);
  }
}

export const errorLogged = createSignal();

/** For every error that is caught and not thrown on. */
export const logError = error => errorLogged.emit(error);

// As SQLite, Android, iOS, the zip library and the browser each put it.
// The browser's SQLite knows its quota only as an I/O error.
const NO_SPACE =
  /disk is full|SQLITE_FULL|SQLITE_IOERR:|ENOSPC|no space|(out of|enough) space|failed to write|QuotaExceeded/i;

export const isOutOfSpace = ({ name, message }) =>
  NO_SPACE.test(`${name} ${message}`);

// As SQLite on each platform puts it.
const DAMAGE =
  /disk image is malformed|malformed database|not a database|SQLITE_CORRUPT|SQLiteDatabaseCorrupt/;

export const isDatabaseDamage = ({ message }) => DAMAGE.test(message);

function plainWordsFor(error) {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  if (isDatabaseDamage(error)) {
    return 'The records on this phone are damaged. Restore a backup in Settings.';
  }
  return isOutOfSpace(error)
    ? 'This phone’s storage is full. Free some space and try again.'
    : 'The app ran into a problem. Try again.';
}

/** Logs a caught error, and gives the words to show for it. */
export function explain(error) {
  logError(error);
  return plainWordsFor(error);
}

/** An error that tells the owner its `outcome`, such as "Nothing was saved.", and then why. It replaces an earlier outcome. */
export function withOutcome(outcome, error) {
  const cause = error.outcome ? error.cause : error;
  return new UserFacingError(`${outcome} ${plainWordsFor(cause)}`, {
    outcome,
    cause,
  });
}
