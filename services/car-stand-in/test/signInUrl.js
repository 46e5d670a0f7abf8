const { createHash } = require('node:crypto');

const CODE_VERIFIER = 'a-verifier'.padEnd(43, '0');

/** The address at which an app would open the sign-in page, with `changes` to its query. */
const signInUrl = (origin, changes) =>
  `${origin}/stand-in/oauth2/v3/authorize?${new URLSearchParams({
    response_type: 'code',
    client_id: 'ev-telemetry-local',
    redirect_uri: 'evtelemetry://signed-in',
    scope: 'openid offline_access vehicle_device_data vehicle_location',
    state: 'the-state',
    code_challenge: createHash('sha256')
      .update(CODE_VERIFIER)
      .digest('base64url'),
    code_challenge_method: 'S256',
    ...changes,
  })}`;

module.exports = { CODE_VERIFIER, signInUrl };
