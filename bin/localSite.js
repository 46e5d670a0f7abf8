const path = require('node:path');
const express = require('express');
const {
  createStandIn,
} = require('../services/car-stand-in/dist/createStandIn');
const { REGIONS } = require('../services/car-stand-in/dist/wire/regions');
const { createBroker } = require('../services/token-broker/dist/createBroker');

const localClient = port => ({
  clientId: 'ev-telemetry-local',
  clientSecret: 'known-only-to-the-stand-in',
  redirectUris: [
    'evtelemetry://signed-in',
    `http://127.0.0.1:${port}/signed-in.html`,
    `http://localhost:${port}/signed-in.html`,
  ],
});

function localBrokerSettings(port) {
  const standInUrl = `http://127.0.0.1:${port}/stand-in`;
  const hostsOf = region => ({
    tokenUrl: `${standInUrl}/oauth2/v3/token`,
    audience: `${standInUrl}/${region}`,
  });
  return {
    ...localClient(port),
    regions: Object.fromEntries(REGIONS.map(name => [name, hostsOf(name)])),
    timeoutMs: 8000,
    // A whole test suite calls from one address.
    callsPerMinute: 6000,
    proxyHops: 0,
  };
}

function browserBuild(root) {
  return express
    .Router()
    .use(
      '/assets',
      // Their names carry a hash of their content.
      express.static(path.join(root, 'assets'), {
        immutable: true,
        maxAge: '1y',
      }),
      (request, response) => response.sendStatus(404),
    )
    .use(express.static(root))
    .get(/.*/, (request, response) =>
      response.sendFile('index.html', { root }),
    );
}

/** The request handler for the browser build in `appDir`, the broker and the stand-in, all on one port. */
async function createLocalSite({ port, appDir }) {
  const broker = await createBroker(localBrokerSettings(port));
  const standIn = await createStandIn(localClient(port));
  return express()
    .disable('x-powered-by')
    .use('/broker', broker.getHttpAdapter().getInstance())
    .use('/stand-in', standIn.getHttpAdapter().getInstance())
    .use(browserBuild(appDir));
}

module.exports = { createLocalSite };
