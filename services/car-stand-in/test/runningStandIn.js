import { once } from 'node:events';
import express from 'express';
import request from 'supertest';
import { answerSignIn, standInAt } from '../../../e2e/support/standIn';
import { createStandIn } from '../src/createStandIn';
import { CODE_VERIFIER, signInUrl } from './signInUrl';

const CLIENT = {
  clientId: 'ev-telemetry-local',
  clientSecret: 'secret',
  redirectUris: ['evtelemetry://signed-in'],
};

/** Runs a stand-in for the spec file, reset before each test, and returns the calls that an app makes. */
export function runningStandIn() {
  let server;
  const grant = form =>
    request(maker.origin)
      .post('/stand-in/oauth2/v3/token')
      .type('form')
      .send({ client_id: CLIENT.clientId, ...form });

  const maker = {
    async code(answer) {
      const returnUrl = await answerSignIn(signInUrl(maker.origin), answer);
      return new URL(returnUrl).searchParams.get('code');
    },
    exchange: (code, changes) =>
      grant({
        grant_type: 'authorization_code',
        client_secret: CLIENT.clientSecret,
        redirect_uri: CLIENT.redirectUris[0],
        audience: `${maker.origin}/stand-in/na`,
        code,
        code_verifier: CODE_VERIFIER,
        ...changes,
      }),
    link: async answer => (await maker.exchange(await maker.code(answer))).body,
    refresh: ({ refresh_token }) =>
      grant({ grant_type: 'refresh_token', refresh_token }),
    vehicles: (
      { access_token },
      path = '',
      { method = 'get', region = 'na' } = {},
    ) =>
      request(maker.origin)
        [method](`/stand-in/${region}/api/1/vehicles${path}`)
        .type('json')
        .auth(access_token, { type: 'bearer' }),
  };

  beforeAll(async () => {
    const standIn = await createStandIn(CLIENT);
    server = express()
      .use('/stand-in', standIn.getHttpAdapter().getInstance())
      .listen(0, '127.0.0.1');
    await once(server, 'listening');
    maker.origin = `http://127.0.0.1:${server.address().port}`;
    maker.control = standInAt(maker.origin);
  });
  beforeEach(() => maker.control.reset());
  afterAll(() => server.close().closeAllConnections());

  return maker;
}
