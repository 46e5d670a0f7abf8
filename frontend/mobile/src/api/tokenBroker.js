import { jwtDecode } from 'jwt-decode';
import { number, object, string } from 'yup';
import { clock } from '@/device/clock';
import { apiError } from '@/models/status/apiErrors';
import { SECOND_MS } from '@/utils/time';
import { serviceAddresses } from './addresses';
import { readBody, send } from './send';

const tokenReply = object({
  accessToken: string().required(),
  refreshToken: string().required(),
  expiresInS: number().positive().required(),
});

async function askBroker(route, data) {
  const body = await send(
    {
      method: 'POST',
      url: `${serviceAddresses().brokerUrl}/auth/${route}`,
      data,
    },
    // The broker keeps 401 for a refusal by the maker.
    ({ status }) => (status === 401 ? apiError('reconnect') : null),
  );
  const { expiresInS, ...pair } = await readBody(tokenReply, body);
  return { ...pair, expiresAtMs: clock.now() + expiresInS * SECOND_MS };
}

/** `{tokens, region, mayLocate}`: the access token tells where the account lives and what the owner allowed. */
export async function exchangeCode(code, codeVerifier) {
  const { redirectUrl, regions } = serviceAddresses();
  const tokens = await askBroker('exchange', {
    code,
    codeVerifier,
    redirectUri: redirectUrl,
    region: regions[0],
  });
  const { ou_code: home, scp: scopes = [] } = jwtDecode(tokens.accessToken);
  if (!scopes.includes('vehicle_device_data')) {
    throw apiError('missingScope');
  }
  return {
    tokens,
    region:
      regions.find(region => region === home?.toLowerCase()) ?? regions[0],
    mayLocate: scopes.includes('vehicle_location'),
  };
}

export const refreshTokens = ({ refreshToken, region }) =>
  askBroker('refresh', { refreshToken, region });
