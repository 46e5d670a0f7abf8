import { execFileSync } from 'node:child_process';

// Jest cannot change its own time zone, so the services run in a process that starts in London's.
const DISTANCE_BY_MONTH = `
  const { givenOwner, givenPaidPlan, ownerScope: scope } = require('../../../test/fixtures');
  const { loadStatement } = require('./statementService');
  const { addTrip } = require('./tripService');
  (async () => {
    await givenOwner();
    await givenPaidPlan();
    for (const startAtMs of process.argv.slice(1).map(Date.parse)) {
      await addTrip(scope, { startAtMs, endAtMs: startAtMs + 3e6, distanceKm: 10 });
    }
    for (const month of ['2026-09', '2026-10', '2026-11']) {
      console.log(month + ' ' + (await loadStatement({ scope, month })).distanceKm);
    }
  })();`;

test('months follow the phone’s time zone by start time, across the change of clocks', () => {
  const starts = [
    '2026-09-30T23:30Z',
    '2026-10-25T00:30Z',
    '2026-10-25T01:30Z',
    '2026-10-31T23:30Z',
  ];
  const output = execFileSync(
    process.execPath,
    [
      '-r',
      '../../../../../tools/register.js',
      '-e',
      DISTANCE_BY_MONTH,
      ...starts,
    ],
    {
      cwd: __dirname,
      env: { ...process.env, TZ: 'Europe/London' },
      encoding: 'utf8',
    },
  );
  expect(output).toBe('2026-09 0\n2026-10 40\n2026-11 0\n');
});
