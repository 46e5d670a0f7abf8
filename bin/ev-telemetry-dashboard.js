#!/usr/bin/env node
const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');

const HOST = '127.0.0.1';
const USUAL_PORT = '4310';
const PORT_TROUBLES = {
  EADDRINUSE: 'is already in use',
  EACCES: 'needs more rights than this user has',
};

function quit(message) {
  console.error(message);
  process.exit(1);
}

async function listen(port) {
  if (!/^\d+$/.test(port) || Number(port) > 65535) {
    quit(`PORT must be a whole number from 0 to 65535, not "${port}".`);
  }
  const server = http.createServer().listen(Number(port), HOST);
  await once(server, 'listening').catch(({ code }) => {
    const trouble = PORT_TROUBLES[code] ?? `cannot be opened (${code})`;
    quit(`Port ${port} ${trouble}. Set PORT to another, or to 0 for any.`);
  });
  return server;
}

async function main() {
  const server = await listen(process.env.PORT?.trim() || USUAL_PORT);
  const { port } = server.address();
  const appDir = path.resolve(
    process.env.APP_DIR ?? path.join(__dirname, '../dist'),
  );

  // The services need the port, so they load after it opens. An early request waits for them.
  const site = require('./localSite').createLocalSite({ port, appDir });
  server.on('request', async (...call) => (await site)(...call));
  await site;

  console.log(`EV Telemetry:   http://${HOST}:${port}
Simulated cars: http://${HOST}:${port}/stand-in/`);
}

main();
