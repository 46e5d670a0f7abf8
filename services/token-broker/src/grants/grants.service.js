import { Dependencies, Injectable } from '@nestjs/common';
import { BrokerFailure } from '../failures/brokerFailure';
import { SETTINGS } from '../settings';
import { requestTokens } from './tokenHost';

const notAllowed = field =>
  new BrokerFailure('bad_request', { message: `${field} is not allowed` });

@Injectable()
@Dependencies(SETTINGS)
export class GrantsService {
  constructor(settings) {
    this.settings = settings;
  }

  exchange({ code, codeVerifier, redirectUri, region }) {
    const { clientId, clientSecret, redirectUris, timeoutMs } = this.settings;
    const { tokenUrl, audience } = this.hostsOf(region);
    if (!redirectUris.includes(redirectUri)) {
      throw notAllowed('redirectUri');
    }
    return requestTokens(tokenUrl, timeoutMs, {
      grant_type: 'authorization_code',
      client_id: clientId,
      client_secret: clientSecret,
      code,
      code_verifier: codeVerifier,
      audience,
      redirect_uri: redirectUri,
    });
  }

  refresh({ refreshToken, region }) {
    const { clientId, timeoutMs } = this.settings;
    return requestTokens(this.hostsOf(region).tokenUrl, timeoutMs, {
      grant_type: 'refresh_token',
      client_id: clientId,
      refresh_token: refreshToken,
    });
  }

  hostsOf(region) {
    if (!Object.hasOwn(this.settings.regions, region)) {
      throw notAllowed('region');
    }
    return this.settings.regions[region];
  }
}
