const FAILURES = {
  bad_request: [400, 'The body must be a flat JSON object.'],
  refused: [401, 'The car maker refused this sign-in. Connect again.'],
  not_found: [404, 'Only POST /auth/exchange and /auth/refresh are served.'],
  too_large: [413, 'The body is too large.'],
  rate_limited: [429, 'Too many requests. Try again later.'],
  internal: [500, 'The broker failed.'],
  misconfigured: [502, "The car maker refused the publisher's settings."],
  upstream_down: [502, 'The car maker is unavailable.'],
  upstream_malformed: [502, "The car maker's reply could not be read."],
  upstream_timeout: [504, 'The car maker did not answer in time.'],
};

/** Every way in which a call can fail. Its text never quotes a request or a reply. */
export class BrokerFailure extends Error {
  constructor(code, { message, retryAfterS, upstreamStatus } = {}) {
    const [status, usualMessage] = FAILURES[code];
    super(message ?? usualMessage);
    this.code = code;
    this.status = status;
    this.retryAfterS = retryAfterS;
    this.upstreamStatus = upstreamStatus;
  }
}
