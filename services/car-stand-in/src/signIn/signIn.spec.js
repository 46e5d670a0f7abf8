import jwt from 'jsonwebtoken';
import { answerSignIn } from '../../../../e2e/support/standIn';
import { runningStandIn } from '../../test/runningStandIn';
import { signInUrl } from '../../test/signInUrl';

const maker = runningStandIn();

test('the access token names the region and the scopes that the owner granted', async () => {
  await maker.control.adjustAccount({ region: 'eu' });

  const tokens = await maker.link({ shareLocation: false });

  expect(jwt.decode(tokens.access_token)).toMatchObject({
    ou_code: 'EU',
    scp: ['openid', 'offline_access', 'vehicle_device_data'],
  });
});

test('Deny returns the state and no code', async () => {
  expect(await answerSignIn(signInUrl(maker.origin), { allow: false })).toBe(
    'evtelemetry://signed-in?error=access_denied&state=the-state',
  );
});

test.each([
  ['redirect_uri', 'otherapp://signed-in'],
  ['client_id', 'another'],
  ['code_challenge_method', 'plain'],
  ['code_challenge', ''],
  ['state', ''],
])('the sign-in page refuses %s=%j', (name, value) =>
  expect(
    answerSignIn(signInUrl(maker.origin, { [name]: value })),
  ).rejects.toThrow(new RegExp(`400.*${name}`)),
);

test.each([
  [{ code_verifier: 'another' }, 'invalid_auth_code'],
  [{ client_secret: 'another' }, 'unauthorized_client'],
  [{ redirect_uri: 'otherapp://signed-in' }, 'invalid_redirect_url'],
  [{ audience: '' }, 'invalid_audience'],
])('an exchange with %j fails as %s', async (changes, error) => {
  await maker.exchange(await maker.code(), changes).expect(400, { error });
});

test('a code works once, and for five minutes', async () => {
  const [first, second] = [await maker.code(), await maker.code()];

  await maker.exchange(first).expect(200);
  await maker.exchange(first).expect(400);
  await maker.control.advanceClock(301);
  await maker.exchange(second).expect(400);
});

test('a refresh ends both of the earlier tokens', async () => {
  const earlier = await maker.link();

  const { body: later } = await maker.refresh(earlier).expect(200);

  await maker.refresh(earlier).expect(401, { error: 'login_required' });
  await maker.vehicles(earlier).expect(401);
  await maker.vehicles(later).expect(200);
  await maker.vehicles({ access_token: later.refresh_token }).expect(401);
});

test.each([
  ['on request', () => maker.control.expireAccessTokens()],
  ['after 8 hours', () => maker.control.advanceClock(8 * 3600)],
])(
  'an access token expires %s, and a refresh mends it',
  async (when, expire) => {
    const tokens = await maker.link();

    await expire();

    await maker.vehicles(tokens).expect(401);
    await maker.vehicles((await maker.refresh(tokens)).body).expect(200);
  },
);

test('revoking ends a link until the owner signs in again', async () => {
  const tokens = await maker.link();

  await maker.control.revoke();

  await maker.vehicles(tokens).expect(401);
  await maker.refresh(tokens).expect(401);
  await maker.vehicles(await maker.link()).expect(200);
});

test('signing in finds the first car awake, unless it was put to sleep', async () => {
  const stateAfterSignIn = async () =>
    (await maker.vehicles(await maker.link())).body.response[0].state;

  await maker.control.advanceClock(3600);
  expect(await stateAfterSignIn()).toBe('online');

  await maker.control.car().sleep();
  expect(await stateAfterSignIn()).toBe('asleep');
});
