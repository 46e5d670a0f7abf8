import {
  ENVIRONMENT,
  ISSUED,
  replyWith,
  startBrokerProcess,
  startTokenHost,
} from './test/support';

test('refuses to start without its settings', () =>
  expect(startBrokerProcess({})).rejects.toThrow(
    /Exit 1: The broker did not start.*CLIENT_SECRET is not set/s,
  ));

test('runs from its environment, and finishes a refresh when told to stop', async () => {
  const tokenHost = await startTokenHost();
  const broker = await startBrokerProcess({
    ...ENVIRONMENT,
    TOKEN_URL: tokenHost.url,
  });
  const untilClosed = () =>
    fetch(broker.url, { method: 'HEAD' }).then(untilClosed, () => {});
  let stopped;
  tokenHost.answer = async response => {
    stopped = broker.stop();
    await untilClosed();
    replyWith(200, ISSUED)(response);
  };

  const reply = await fetch(`${broker.url}/auth/refresh`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Connection: 'close' },
    body: JSON.stringify({ refreshToken: 'old', region: 'na' }),
  });
  const { refreshToken } = await reply.json();
  await stopped;
  tokenHost.stop();

  expect(refreshToken).toBe(ISSUED.refresh_token);
  expect(broker.output).toBe(`Token broker: ${broker.url}\n`);
});
