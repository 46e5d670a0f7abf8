import request from 'supertest';
import {
  ENVIRONMENT,
  ISSUED,
  replyWith,
  startTokenHost,
} from '../test/support';
import { createBroker } from './createBroker';
import { GrantsService } from './grants/grants.service';
import { readSettings } from './settings';

const EXCHANGE = {
  code: 'private-code',
  codeVerifier: 'private-verifier'.padEnd(43, '0'),
  redirectUri: ENVIRONMENT.REDIRECT_URLS,
  region: 'eu',
};
const REFRESH = { refreshToken: 'private-refresh', region: 'na' };

let tokenHost;
let broker;
let logged;

async function startBroker(environment) {
  await broker?.close();
  const keep = (...parts) => logged.push(parts.join(' '));
  broker = await createBroker(
    readSettings({ ...ENVIRONMENT, TOKEN_URL: tokenHost.url, ...environment }),
    { log() {}, warn: keep, error: keep },
  );
  await broker.listen(0, '127.0.0.1');
}

const post = (route, body) =>
  request(broker.getHttpServer())
    .post(`/auth/${route}`)
    .type('json')
    .send(body);

beforeEach(async () => {
  logged = [];
  tokenHost = await startTokenHost();
  await startBroker();
});
afterEach(() => tokenHost.stop());
afterAll(() => broker.close());

test('exchanges a code, adding the secret and the audience of the region', async () => {
  tokenHost.answer = replyWith(200, { ...ISSUED, id_token: 'who-it-is' });

  await post('exchange', { ...EXCHANGE, audience: 'another' })
    .expect('Cache-Control', 'no-store')
    .expect(200, {
      accessToken: 'new-access-token',
      refreshToken: 'new-refresh-token',
      expiresInS: 28_800,
    });
  expect(tokenHost.forms).toEqual([
    {
      grant_type: 'authorization_code',
      client_id: 'the-client',
      client_secret: 'the-client-secret',
      code: EXCHANGE.code,
      code_verifier: EXCHANGE.codeVerifier,
      redirect_uri: EXCHANGE.redirectUri,
      audience: 'https://fleet-api.prd.eu.vn.cloud.tesla.com',
    },
  ]);
});

test('refreshes without the secret, and keeps form syntax in a token as text', async () => {
  const refreshToken = 'a&client_id=other+%';

  await post('refresh', { ...REFRESH, refreshToken }).expect(200);

  expect(tokenHost.forms).toEqual([
    {
      grant_type: 'refresh_token',
      client_id: 'the-client',
      refresh_token: refreshToken,
    },
  ]);
});

describe('a bad request never reaches the car maker', () => {
  afterEach(() => expect(tokenHost.forms).toEqual([]));

  test.each([
    ['code', undefined],
    ['code', 12345],
    ['code', 'line\nbreak'],
    ['codeVerifier', 'short'],
    ['redirectUri', `${EXCHANGE.redirectUri}?more`],
    ['redirectUri', 7],
    ['region', 'cn'],
    ['region', 'constructor'],
  ])('%s as %j', async (field, value) => {
    const reply = await post('exchange', { ...EXCHANGE, [field]: value });

    expect(reply.status).toBe(400);
    expect(reply.body.message).toMatch(new RegExp(`^${field} `));
  });

  test.each([
    ['no body', undefined],
    ['an array', [REFRESH]],
    ['broken JSON', '{"refreshToken":'],
    ['an empty token', { ...REFRESH, refreshToken: '' }],
    ['deep nesting', `{"refreshToken":${'['.repeat(4000)}${']'.repeat(4000)}}`],
  ])('%s', (name, body) => post('refresh', body).expect(400));

  test('a body that is not declared as JSON', () =>
    post('refresh', JSON.stringify(REFRESH)).type('text').expect(400));

  test('a body over 8 kB', () =>
    post('refresh', { ...REFRESH, padding: 'x'.repeat(9000) }).expect(413));

  test('any other route', async () => {
    await post('revoke', REFRESH).expect(404);
    await request(broker.getHttpServer()).get('/auth/refresh').expect(404);
  });
});

describe('only a refusal of the owner is a 401', () => {
  test.each([
    [401, { error: 'login_required' }, 401, 'refused'],
    [400, { error: 'invalid_auth_code' }, 401, 'refused'],
    [400, { error: 'invalid_grant' }, 401, 'refused'],
    [400, { error: 'unauthorized_client' }, 502, 'misconfigured'],
    [401, { error: 'invalid_client' }, 502, 'misconfigured'],
    [400, { error: 'invalid_redirect_url' }, 502, 'misconfigured'],
    [401, '', 502, 'upstream_down'],
    [403, '<html>Access denied</html>', 502, 'upstream_down'],
    [503, { error: 'login_required' }, 502, 'upstream_down'],
    [200, '<html>Maintenance</html>', 502, 'upstream_malformed'],
    [200, 'null', 502, 'upstream_malformed'],
    [200, { ...ISSUED, refresh_token: null }, 502, 'upstream_malformed'],
    [200, { ...ISSUED, expires_in: 0 }, 502, 'upstream_malformed'],
  ])('%i %j becomes %i %s', async (upstream, body, status, error) => {
    tokenHost.answer = replyWith(upstream, body);

    const reply = await post('refresh', REFRESH);

    expect([reply.status, reply.body.error]).toEqual([status, error]);
    expect(tokenHost.forms).toHaveLength(1);
  });

  test('a cut connection is a 502', () => {
    tokenHost.answer = response => response.destroy();
    return post('refresh', REFRESH).expect(502);
  });

  test.each([
    ['silence', () => {}],
    ['a reply that never ends', response => response.write('{')],
  ])('%s is a 504', async (name, answer) => {
    await startBroker({ TIMEOUT_MS: '100' });
    tokenHost.answer = answer;
    await post('refresh', REFRESH).expect(504);
  });
});

test('does not carry the secret through a redirect', async () => {
  tokenHost.answer = replyWith(307, '', { Location: tokenHost.url });

  await post('exchange', EXCHANGE).expect(502);

  expect(tokenHost.forms).toHaveLength(1);
});

describe('rate limits', () => {
  const from = address =>
    post('refresh', REFRESH).set('X-Forwarded-For', address);

  test.each([
    [{ 'Retry-After': '37829' }, '37829'],
    [{ 'RateLimit-Reset': '7' }, '7'],
    [{ 'Retry-After': 'Fri, 01 Jan 2999 00:00:00 GMT' }, /^\d{11}$/],
    [{ 'Retry-After': 'soon' }, '60'],
    [{}, '60'],
  ])("passes on the car maker's %j", (headers, retryAfter) => {
    tokenHost.answer = replyWith(429, 'Slow down', headers);
    return post('refresh', REFRESH)
      .expect(429)
      .expect('Retry-After', retryAfter);
  });

  test('limits a caller whatever address it claims', async () => {
    await startBroker({ CALLS_PER_MINUTE: '1' });

    await from('192.0.2.1').expect(200);
    await from('192.0.2.2').expect(429).expect('Retry-After', /^\d+$/);
    expect(tokenHost.forms).toHaveLength(1);
  });

  test('counts owners apart behind a trusted proxy', async () => {
    await startBroker({ CALLS_PER_MINUTE: '1', PROXY_HOPS: '1' });

    await from('192.0.2.1').expect(200);
    await from('192.0.2.9, 192.0.2.1').expect(429);
    await from('192.0.2.2').expect(200);
  });
});

test('no failure puts a token or the secret in the log or the reply', async () => {
  tokenHost.answer = response =>
    replyWith(400, { error: JSON.stringify(tokenHost.forms) })(response);
  const replies = [
    await post('exchange', EXCHANGE),
    await post('refresh', '{"a":private-refresh}'),
    await post('private-refresh', REFRESH),
  ];
  jest
    .spyOn(broker.get(GrantsService), 'refresh')
    .mockRejectedValue(new TypeError('Bad private-refresh'));
  replies.push(await post('refresh', REFRESH));

  expect(replies.map(reply => reply.status)).toEqual([502, 400, 404, 500]);
  expect(logged).toHaveLength(2);
  expect([...logged, ...replies.map(reply => reply.text)].join()).not.toMatch(
    /private-|the-client-secret/,
  );
});
