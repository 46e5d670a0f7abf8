const { spawn } = require('node:child_process');
const { once } = require('node:events');
const http = require('node:http');
const { text } = require('node:stream/consumers');

const ISSUED = {
  access_token: 'new-access-token',
  refresh_token: 'new-refresh-token',
  expires_in: 28_800,
};

const ENVIRONMENT = {
  CLIENT_ID: 'the-client',
  CLIENT_SECRET: 'the-client-secret',
  REDIRECT_URLS: 'https://example.com/signed-in.html',
  REGIONS: 'na,eu',
  PROXY_HOPS: '0',
};

const replyWith = (status, body, headers) => response =>
  response
    .writeHead(status, headers)
    .end(typeof body === 'string' ? body : JSON.stringify(body));

/** A token host on loopback that keeps the forms it receives and replies through its `answer`. */
async function startTokenHost() {
  const host = { forms: [], answer: replyWith(200, ISSUED) };
  const server = http.createServer(async (request, response) => {
    const form = new URLSearchParams(await text(request));
    host.forms.push(Object.fromEntries(form));
    host.answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  host.url = `http://127.0.0.1:${server.address().port}/token`;
  host.stop = () => server.close().closeAllConnections();
  return host;
}

/** Runs the broker as it is deployed. Rejects with what it printed if it does not start. */
async function startBrokerProcess(environment) {
  const child = spawn(process.execPath, [require.resolve('../main')], {
    env: { ...environment, PORT: '0' },
  });
  const broker = { output: '' };
  const closed = once(child, 'close');
  broker.stop = () => {
    child.kill();
    return closed;
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (broker.output += chunk));
  }
  await Promise.race([once(child.stdout, 'data'), closed]);
  if (child.exitCode !== null) {
    throw new Error(`Exit ${child.exitCode}: ${broker.output}`);
  }
  [broker.url] = /http:\S+/.exec(broker.output);
  return broker;
}

module.exports = {
  ENVIRONMENT,
  ISSUED,
  replyWith,
  startBrokerProcess,
  startTokenHost,
};
