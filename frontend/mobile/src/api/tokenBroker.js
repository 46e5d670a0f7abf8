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

function brokerError({ status, data }) {
  // The broker keeps 401 for a sign-in that the maker says has ended.
  if (status === 401) {
    return apiError('reconnect');
  }
  // Only a 400 is about the request. A 404 comes from a host whose broker is down or has moved.
  return status === 400
    ? null
    : apiError('outage', {
        refusedWithoutReason: data?.upstreamStatus === 401,
      });
}

/** The access token tells where the account lives and what the owner allows. */
function claimsOf(accessToken) {
  try {
    return jwtDecode(accessToken);
  } catch {
    // Its refresh token is already spent, so the pair is kept even so.
    return {};
  }
}

async function askBroker(route, data) {
  const body = await send(
    {
      method: 'POST',
      url: `${serviceAddresses().brokerUrl}/auth/${route}`,
      data,
    },
    brokerError,
  );
  const { expiresInS, ...pair } = await readBody(tokenReply, body);
  const issuedAtMs = clock.now();
  const { ou_code: home, scp: scopes } = claimsOf(pair.accessToken);
  return {
    tokens: {
      ...pair,
      issuedAtMs,
      expiresAtMs: issuedAtMs + expiresInS * SECOND_MS,
    },
    home,
    scopes,
  };
}

/** `{tokens, region, mayLocate}`. */
export async function exchangeCode(code, codeVerifier) {
  const { redirectUrl, regions } = serviceAddresses();
  const { tokens, home, scopes } = await askBroker('exchange', {
    code,
    codeVerifier,
    redirectUri: redirectUrl,
    region: regions[0],
  });
  if (!scopes?.includes('vehicle_device_data')) {
    throw apiError('missingScope');
  }
  return {
    tokens,
    region:
      regions.find(region => region === home?.toLowerCase()) ?? regions[0],
    mayLocate: scopes.includes('vehicle_location'),
  };
}

/** `{tokens, mayLocate}`: the owner can change their consent at any time. */
export async function refreshTokens({ refreshToken, region, mayLocate }) {
  const { tokens, scopes } = await askBroker('refresh', {
    refreshToken,
    region,
  });
  return {
    tokens,
    mayLocate: scopes?.includes('vehicle_location') ?? mayLocate,
  };
}
