const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const request = require('supertest');
const { startLocalServer } = require('../e2e/support/localServer');
const { answerSignIn } = require('../e2e/support/standIn');
const {
  CODE_VERIFIER,
  signInUrl,
} = require('../services/car-stand-in/test/signInUrl');

const appDir = fs.mkdtempSync(path.join(os.tmpdir(), '.ev-telemetry-'));
let server;

beforeAll(async () => {
  fs.mkdirSync(path.join(appDir, 'assets'));
  fs.writeFileSync(path.join(appDir, 'index.html'), 'the app');
  fs.writeFileSync(path.join(appDir, 'assets/main-1a2b.js'), '');
  process.env.APP_DIR = appDir;
  server = await startLocalServer();
});

afterAll(() => {
  server.stop();
  fs.rmSync(appDir, { recursive: true });
});

async function link(redirectUri) {
  const returnUrl = await answerSignIn(
    signInUrl(server.origin, { redirect_uri: redirectUri }),
  );
  const code = new URL(returnUrl).searchParams.get('code');
  return request(server.origin)
    .post('/broker/auth/exchange')
    .send({ code, codeVerifier: CODE_VERIFIER, redirectUri, region: 'na' })
    .expect(200);
}

test('serves the app at every route, and lets only hashed files be kept', async () => {
  const site = request(server.origin);

  await site
    .get('/handbook/tires')
    .expect('Cache-Control', /max-age=0/)
    .expect(200, 'the app');
  await site.get('/assets/main-1a2b.js').expect('Cache-Control', /immutable/);
  await site.get('/assets/main-gone.js').expect(404);
});

test.each(['127.0.0.1', 'localhost'])('a browser at %s can sign in', name =>
  link(`${server.origin.replace('127.0.0.1', name)}/signed-in.html`),
);

test('a phone stays linked across a restart', async () => {
  const { refreshToken } = (await link('evtelemetry://signed-in')).body;
  const restarted = await startLocalServer();

  const { status } = await request(restarted.origin)
    .post('/broker/auth/refresh')
    .send({ refreshToken, region: 'na' });
  restarted.stop();

  expect(status).toBe(200);
});

test.each([
  ['a bad port', () => ({ PORT: 'web' }), /^PORT must be a whole number.*\n$/],
  [
    'a taken port',
    () => ({ PORT: new URL(server.origin).port }),
    /^Port \d+ is already in use.*\n$/,
  ],
])('%s gets one plain line', (name, environment, message) => {
  const { status, stderr } = spawnSync(
    process.execPath,
    [require.resolve('./ev-telemetry-dashboard')],
    { env: { ...process.env, ...environment() }, encoding: 'utf8' },
  );

  expect(stderr).toMatch(message);
  expect(status).toBe(1);
});

test('the package depends on all that the services do, as installing it skips workspaces', () => {
  expect(require('../package.json').dependencies).toEqual({
    ...require('../services/token-broker/package.json').dependencies,
    ...require('../services/car-stand-in/package.json').dependencies,
  });
});

test('the package holds the compiled services', () => {
  // A copy with no scripts, since packing would build again under the other tests.
  const copy = path.join(appDir, 'package');
  const { files, name, version } = require('../package.json');
  fs.cpSync(path.join(__dirname, '../services'), path.join(copy, 'services'), {
    recursive: true,
  });
  fs.writeFileSync(
    path.join(copy, 'package.json'),
    JSON.stringify({ name, version, files }),
  );
  const { stdout } = spawnSync('npm', ['pack', '--dry-run', '--json'], {
    cwd: copy,
    encoding: 'utf8',
  });

  expect(JSON.parse(stdout)[0].files.map(file => file.path)).toEqual(
    expect.arrayContaining([
      'services/car-stand-in/dist/createStandIn.js',
      'services/token-broker/dist/createBroker.js',
    ]),
  );
});

test('no compiler is installed with the process that holds the secret', () => {
  const { dependencies } = require('../services/token-broker/package.json');
  expect(Object.keys(dependencies).join()).not.toContain('babel');
});
