// As SQLite, Android, iOS, the zip library and the browser each put it.
// The browser's SQLite knows its quota only as an I/O error.
const NO_SPACE =
  /disk is full|SQLITE_FULL|SQLITE_IOERR:|ENOSPC|no space|(out of|enough) space|failed to write|QuotaExceeded/i;

export const isOutOfSpace = ({ name, message }) =>
  NO_SPACE.test(`${name} ${message}`);

/** An error that tells the owner its `outcome`, such as "Nothing was saved.", and then why. */
export function failure(outcome, error) {
  const cause = error.cause ?? error;
  const reason = isOutOfSpace(cause)
    ? 'This phone’s storage is full. Free some space and try again.'
    : cause.message;
  return new Error(`${outcome} ${reason}`, { cause });
}
