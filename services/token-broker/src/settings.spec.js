import { ENVIRONMENT } from '../test/support';
import { readSettings } from './settings';

test('names every missing setting at once', () => {
  for (const name of Object.keys(ENVIRONMENT)) {
    expect(() => readSettings({ CLIENT_SECRET: ' ' })).toThrow(
      `${name} is not set`,
    );
  }
});

test.each([
  ['REDIRECT_URLS', 'http://example.com/signed-in.html'],
  ['REDIRECT_URLS', '*'],
  ['REDIRECT_URLS', ','],
  ['REGIONS', 'na,mars'],
  ['REGIONS', 'na,cn'],
  ['TOKEN_URL', 'http://example.com/token'],
  ['PROXY_HOPS', 'true'],
  ['CALLS_PER_MINUTE', '0'],
  ['TIMEOUT_MS', '8s'],
  ['PORT', '70000'],
  ['NODE_TLS_REJECT_UNAUTHORIZED', '0'],
])('refuses %s=%s', (name, value) => {
  expect(() => readSettings({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

test('reads settings as people type them', () => {
  const typed = {
    ...ENVIRONMENT,
    CLIENT_SECRET: `${ENVIRONMENT.CLIENT_SECRET}\n`,
    REGIONS: ' NA, eu,',
    PORT: '',
  };

  expect(readSettings(typed)).toEqual(readSettings(ENVIRONMENT));
});
