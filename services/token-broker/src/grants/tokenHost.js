import { BrokerFailure } from '../failures/brokerFailure';

const USUAL_WAIT_S = 60;

// The status cannot tell these two apart, and only the first may cost an owner their link.
const OWNER_ERRORS = ['login_required', 'invalid_auth_code', 'invalid_grant'];
const PUBLISHER_ERRORS = [
  'unauthorized_client',
  'invalid_client',
  'invalid_redirect_url',
  'invalid_audience',
];

const isText = value => typeof value === 'string' && value !== '';

function fieldsOf(text) {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}

async function post(url, timeoutMs, form) {
  try {
    const reply = await fetch(url, {
      method: 'POST',
      body: new URLSearchParams(form),
      // Following a redirect would hand the secret to another host.
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const { status, headers } = reply;
    return { status, headers, fields: fieldsOf(await reply.text()) };
  } catch (error) {
    throw new BrokerFailure(
      error.name === 'TimeoutError' ? 'upstream_timeout' : 'upstream_down',
    );
  }
}

function waitAskedS(headers) {
  const asked = headers.get('Retry-After') ?? headers.get('RateLimit-Reset');
  const waitS = /^[\d.]+$/.test(asked)
    ? Number(asked)
    : (Date.parse(asked) - Date.now()) / 1000;
  return waitS > 0 ? Math.ceil(waitS) : USUAL_WAIT_S;
}

function failureOf({ status, headers, fields: { error } }) {
  if (status === 429) {
    return new BrokerFailure('rate_limited', {
      retryAfterS: waitAskedS(headers),
    });
  }
  if ([400, 401].includes(status) && OWNER_ERRORS.includes(error)) {
    return new BrokerFailure('refused');
  }
  if (PUBLISHER_ERRORS.includes(error)) {
    return new BrokerFailure('misconfigured', {
      message: `The car maker refused the publisher's settings (${error}).`,
    });
  }
  return new BrokerFailure('upstream_down', {
    message: `The car maker answered ${status}.`,
    upstreamStatus: status,
  });
}

/** Posts one grant to the car maker's token host. Never retries: codes and refresh tokens are single use. */
export async function requestTokens(url, timeoutMs, form) {
  const reply = await post(url, timeoutMs, form);
  if (reply.status !== 200) {
    throw failureOf(reply);
  }
  const {
    access_token: accessToken,
    refresh_token: refreshToken,
    expires_in: expiresInS,
  } = reply.fields;
  const hasLife = Number.isFinite(expiresInS) && expiresInS > 0;
  if (!isText(accessToken) || !isText(refreshToken) || !hasLife) {
    throw new BrokerFailure('upstream_malformed');
  }
  return { accessToken, refreshToken, expiresInS };
}
