const VINS = {
  juniper: '7SAYGDEE0RF482913',
  model3: '5YJ3E1EB0NF207356',
  oldModelS: '5YJSA1E20JF264180',
};

async function expectStatus(reply, isExpected) {
  const text = await reply.text();
  if (!isExpected) {
    throw new Error(`The stand-in answered ${reply.status}: ${text}`);
  }
  return text;
}

/** Plays the owner on the sign-in page, and returns the address that the browser is sent back to. */
async function answerSignIn(
  authorizeUrl,
  { allow = true, shareLocation = true } = {},
) {
  const page = await fetch(authorizeUrl);
  await expectStatus(page, page.ok);
  const answer = await fetch(authorizeUrl, {
    method: 'POST',
    redirect: 'manual',
    body: new URLSearchParams({
      answer: allow ? 'allow' : 'deny',
      ...(shareLocation && { shareLocation: 'on' }),
    }),
  });
  await expectStatus(answer, answer.status === 302);
  return answer.headers.get('Location');
}

/** The control API of the stand-in under `origin`; services/car-stand-in/README.md describes it. */
function standInAt(origin) {
  async function sendBytes(method, path, body) {
    const reply = await fetch(`${origin}/stand-in/control/${path}`, {
      method,
      body,
    });
    const text = await expectStatus(reply, reply.ok);
    return text ? JSON.parse(text) : undefined;
  }
  const send = (method, path, fields) =>
    sendBytes(method, path, JSON.stringify(fields));

  function car(vin = VINS.juniper) {
    const act = (action, fields) =>
      send('POST', `cars/${vin}/${action}`, fields);
    return {
      sleep: () => act('state', { state: 'asleep' }),
      goOffline: () => act('state', { state: 'offline' }),
      goOnline: () => act('state', { state: 'online' }),
      drive: (speedMph, routeMiles) => act('drive', { speedMph, routeMiles }),
      park: () => act('park'),
      charge: (charger, startsInS) => act('charge', { charger, startsInS }),
      puncture: wheel => act('puncture', { wheel }),
      repair: () => act('repair'),
      skip: seconds => act('skip', { seconds }),
      adjust: changes => send('PATCH', `cars/${vin}`, changes),
    };
  }

  const log = () => send('GET', 'log');

  return {
    car,
    cars: () => send('GET', 'cars'),
    reset: options => send('POST', 'reset', options),
    advanceClock: seconds => send('POST', 'clock/advance', { seconds }),
    adjustAccount: changes => send('PATCH', 'account', changes),
    expireAccessTokens: () => send('POST', 'account/expire'),
    revoke: () => send('POST', 'account/revoke'),
    withdrawLocation: () => send('POST', 'account/withdraw-location'),
    fail: fault => send('POST', 'faults', fault),
    clearFaults: () => send('DELETE', 'faults'),
    play: (bytes, chosen) =>
      sendBytes('POST', `recordings?${new URLSearchParams(chosen)}`, bytes),
    clearRecordings: () => send('DELETE', 'recordings'),
    log,
    kinds: async () => (await log()).map(row => row.kind),
    clearLog: () => send('DELETE', 'log'),
  };
}

module.exports = { answerSignIn, standInAt, VINS };
