import axios from 'axios';
import { clock } from '@/device/clock';
import { apiError } from '@/models/status/apiErrors';
import { SECOND_MS } from '@/utils/time';

const TIMEOUT_MS = 20 * SECOND_MS;

// No wait is 30 years long: such a number is a time since 1970, in seconds or in milliseconds.
const EPOCH_FROM_S = 1e9;

/** A number of seconds, a time since 1970 or an HTTP date, as a wait. NaN for anything else. */
function waitMsIn(value) {
  if (/GMT$/.test(value)) {
    return Date.parse(value) - clock.now();
  }
  const ms =
    value >= EPOCH_FROM_S * SECOND_MS ? Number(value) : value * SECOND_MS;
  return value >= EPOCH_FROM_S ? ms - clock.now() : ms;
}

/** The resets of the quotas that are used up. Each quota has its own `ratelimit-…-reset` and `…-remaining`. */
const quotaResets = headers =>
  Object.keys(headers)
    .filter(name => /^ratelimit-(.+-)?reset$/.test(name))
    .filter(name => !(headers[name.replace(/reset$/, 'remaining')] > 0))
    .map(name => headers[name]);

/** How long a 429 asks for, in a header or in its plain text. */
function askedWaitMs({ headers, data }) {
  const inText = /Retry in (\d+) seconds/i.exec(JSON.stringify(data))?.[1];
  const waits = [headers['retry-after'], ...quotaResets(headers), inText];
  return Math.max(0, ...waits.map(waitMsIn).filter(Number.isFinite));
}

/** Resolves to the reply's body, or throws an API error. `errorFor(reply)` names those particular to the host. */
export async function send(request, errorFor) {
  // axios's own error holds the request, token included, so it goes no further than here.
  const reply = await axios({
    timeout: TIMEOUT_MS,
    validateStatus: null,
    ...request,
  }).catch(() => {
    throw apiError('unreachable');
  });
  if (reply.status === 200) {
    return reply.data;
  }
  if (reply.status === 429) {
    throw apiError('rateLimited', { waitMs: askedWaitMs(reply) });
  }
  throw (
    errorFor(reply) ?? apiError(reply.status >= 500 ? 'outage' : 'badRequest')
  );
}

/** The body as a yup schema reads it. yup's own error would quote the body. */
export const readBody = (schema, body) =>
  schema.validate(body, { stripUnknown: true }).catch(() => {
    throw apiError('unreadable');
  });
