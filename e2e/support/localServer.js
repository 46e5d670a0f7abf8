const { spawn } = require('node:child_process');
const path = require('node:path');
const readline = require('node:readline');

const command = path.join(__dirname, '../../bin/ev-telemetry-dashboard.js');

/** Runs what `npm start` runs, on a free port. */
async function startLocalServer() {
  const child = spawn(process.execPath, [command], {
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  for await (const line of readline.createInterface({ input: child.stdout })) {
    const [origin] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
    if (origin) {
      return { origin, stop: () => child.kill() };
    }
  }
  throw new Error('The local server stopped before it printed its address.');
}

module.exports = { startLocalServer };
