import { withError } from './entries';

const logged = error => withError([], error, 0)[0].text;

test.each([
  [
    'GET /vehicles/7SAYGDEE0RF482913/vehicle_data',
    'GET /vehicles/[VIN]/vehicle_data',
  ],
  ['refused Bearer abc', 'refused [token]'],
  ['bad eyJhbGciOi.eyJzY3Ai.c2ln', 'bad [token]'],
  [`used NA_${'0f'.repeat(32)} twice`, 'used [token] twice'],
  [
    'evtelemetry://signed-in?code=abc&state=def',
    'evtelemetry://signed-in?[query]',
  ],
  ['no place at -33.8688, 151.21', 'no place at [number], [number]'],
  [
    'Unexpected token, "{"accessToken":"abc" is not JSON',
    'Unexpected token, [text] is not JSON',
  ],
])('%s is logged as %s', (message, expected) => {
  expect(logged(message)).toBe(expected);
});

test('an entry has the stack of the error and of its cause', () => {
  const error = new Error('Nothing was saved.', { cause: new TypeError('x') });
  expect(logged(error)).toMatch(
    /^Error: Nothing was saved\.\n +at .*Caused by TypeError: x\n +at /s,
  );
});

test('the log keeps the newest hundred problems, and counts repeats', () => {
  let entries = [];
  for (let atMs = 0; atMs < 300; atMs++) {
    entries = withError(
      withError(entries, `${atMs} ${'x'.repeat(9000)}`, atMs),
      'Offline',
      atMs,
    );
  }
  expect(entries).toHaveLength(100);
  expect(entries[0]).toEqual({ atMs: 299, text: 'Offline', count: 300 });
  expect(JSON.stringify(entries).length).toBeLessThan(110_000);
});
