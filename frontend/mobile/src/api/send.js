import axios from 'axios';
import { clock } from '@/device/clock';
import { apiError } from '@/models/status/apiErrors';
import { SECOND_MS } from '@/utils/time';

const TIMEOUT_MS = 20 * SECOND_MS;

/** How long a 429 asks for, in a header or in its plain text. Retry-After may also be a date. */
function askedWaitMs({ headers, data }) {
  const retryAfter = headers['retry-after'];
  const inText = /Retry in (\d+) seconds/i.exec(JSON.stringify(data))?.[1];
  const waits = [retryAfter, headers['ratelimit-reset'], inText].map(
    seconds => seconds * SECOND_MS,
  );
  if (/GMT$/.test(retryAfter)) {
    waits.push(Date.parse(retryAfter) - clock.now());
  }
  return Math.max(0, ...waits.filter(Number.isFinite));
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
