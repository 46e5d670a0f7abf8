import { Bind, Body, Controller, Dependencies, Post } from '@nestjs/common';
import { Call } from '../wire/call';
import { tokenError } from '../wire/errors';
import { REGIONS } from '../wire/regions';
import { World } from '../world';

@Controller('oauth2/v3/token')
@Dependencies(World)
export class TokenController {
  constructor(world) {
    this.world = world;
  }

  @Post()
  @Call('token')
  @Bind(Body())
  grant(form = {}) {
    if (form.client_id !== this.world.client.clientId) {
      throw tokenError(400, 'unauthorized_client');
    }
    switch (form.grant_type) {
      case 'authorization_code':
        return this.exchange(form);
      case 'refresh_token':
        return this.refresh(form);
      default:
        throw tokenError(400, 'unsupported_grant_type');
    }
  }

  exchange(form) {
    const { account, client } = this.world;
    if (form.client_secret !== client.clientSecret) {
      throw tokenError(400, 'unauthorized_client');
    }
    if (!REGIONS.includes(String(form.audience).split('/').pop())) {
      throw tokenError(400, 'invalid_audience');
    }
    const consent = account.redeemCode(form.code, form.code_verifier);
    if (!consent) {
      throw tokenError(400);
    }
    if (form.redirect_uri !== consent.redirectUri) {
      throw tokenError(400, 'invalid_redirect_url');
    }
    return account.link(consent.scopes, form.audience);
  }

  refresh(form) {
    const pair = this.world.account.refresh(form.refresh_token);
    if (!pair) {
      throw tokenError(401);
    }
    return pair;
  }
}
