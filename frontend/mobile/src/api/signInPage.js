import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import { openBrowserSession } from '@/device/browserSession';
import { UserFacingError } from '@/utils/errors';
import { serviceAddresses } from './addresses';

// None of these lets the app unlock, start or command the car.
const SCOPES = 'openid offline_access vehicle_device_data vehicle_location';

const unguessable = () => base64urlnopad.encode(randomBytes(32));

function queryOf(url) {
  const query = /\?([^#]*)/.exec(url)?.[1] ?? '';
  // React Native's URLSearchParams would cut a value at an `=` of its own.
  return new URLSearchParams(
    query.replace(
      /[=]([^&]*)/g,
      (pair, value) => `=${value.replaceAll('=', '%3D')}`,
    ),
  );
}

/** Shows the maker's sign-in. Resolves to `{code, codeVerifier}`, or null if the owner closed it. */
export async function askForCode() {
  const { signInUrl, clientId, redirectUrl } = serviceAddresses();
  const state = unguessable();
  const codeVerifier = unguessable();
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: clientId,
    redirect_uri: redirectUrl,
    scope: SCOPES,
    prompt_missing_scopes: 'true',
    state,
    code_challenge: base64urlnopad.encode(sha256(utf8ToBytes(codeVerifier))),
    code_challenge_method: 'S256',
  });

  const returnUrl = await openBrowserSession(`${signInUrl}?${query}`);
  if (returnUrl === null) {
    return null;
  }
  const answer = queryOf(returnUrl);
  if (answer.get('state') !== state) {
    throw new UserFacingError(
      'That answer did not belong to this sign-in, so it was ignored. Try again.',
    );
  }
  if (answer.get('error') === 'access_denied') {
    throw new UserFacingError(
      'Access was not allowed, so nothing was connected.',
    );
  }
  if (!answer.get('code')) {
    throw new UserFacingError(
      'The car account could not finish the sign-in. Try again.',
    );
  }
  return { code: answer.get('code'), codeVerifier };
}
