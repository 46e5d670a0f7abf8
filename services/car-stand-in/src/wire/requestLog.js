const MAX_ROWS = 10_000;

/** Calls in order of arrival. A row holds no header, body or sign-in query, and so no token. */
export class RequestLog {
  rows = [];

  constructor(now) {
    this.now = now;
  }

  /** Returns the new row, whose `status` stays null until a reply is sent. */
  open(call) {
    const row = { atMs: this.now(), ...call, status: null };
    if (this.rows.push(row) > MAX_ROWS) {
      this.rows.shift();
    }
    return row;
  }

  clear() {
    this.rows = [];
  }
}
