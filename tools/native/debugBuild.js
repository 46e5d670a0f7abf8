const assert = require('node:assert/strict');
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');
const { text } = require('node:stream/consumers');
const { setTimeout: sleep } = require('node:timers/promises');

const HOST = '127.0.0.1';

async function freePort() {
  const server = http.createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

// Not `fetch`, which gives up sooner than a slow machine makes its first bundle.
async function download(url) {
  const [response] = await once(http.get(url, { agent: false }), 'response');
  const body = await text(response);
  assert.equal(response.statusCode, 200, `${url}: ${body.slice(0, 500)}`);
  return body;
}

async function untilRunning(metro, origin) {
  while (!(await download(`${origin}/status`).catch(() => false))) {
    assert.equal(metro.exitCode, null, 'Metro did not start.');
    await sleep(500);
  }
}

/** Asks Metro's dev server for the app as a debug build does, and then for each part that loads later. */
async function serveDebugBuild(platform) {
  const port = await freePort();
  const origin = `http://${HOST}:${port}`;
  const metro = spawn(
    process.execPath,
    [
      path.join(__dirname, '../../node_modules/react-native/cli.js'),
      'start',
      `--host=${HOST}`,
      `--port=${port}`,
      '--no-interactive',
    ],
    { cwd: path.join(__dirname, '../../frontend/mobile'), stdio: 'ignore' },
  );
  try {
    await untilRunning(metro, origin);
    const parts = new Set([
      `/index.bundle?platform=${platform}&dev=true&lazy=true&minify=false`,
    ]);
    let served = '';
    for (const part of parts) {
      const code = await download(origin + part);
      served += code;
      for (const [, lazyPart] of code.matchAll(
        /"\d+":"(\/[^"]+\.bundle\?[^"]+)"/g,
      )) {
        parts.add(lazyPart);
      }
    }
    assert.ok(
      served.includes('function generateDemo('),
      'The demo was not served.',
    );
    return `${(served.length / 1e6).toFixed(1)} MB, lazy parts: ${parts.size - 1}`;
  } finally {
    metro.kill();
  }
}

module.exports = { serveDebugBuild };
