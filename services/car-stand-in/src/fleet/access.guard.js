import { Dependencies, Injectable } from '@nestjs/common';
import { fleetError } from '../wire/errors';
import { REGIONS, regionUrl } from '../wire/regions';
import { World } from '../world';

/** What the Fleet API demands of every call. It leaves the token's `scopes` on the request. */
@Injectable()
@Dependencies(World)
export class AccessGuard {
  constructor(world) {
    this.world = world;
  }

  canActivate(context) {
    const request = context.switchToHttp().getRequest();
    const { account } = this.world;
    if (!REGIONS.includes(request.params.region)) {
      throw fleetError(404);
    }
    if (!/^application\/json\b/i.test(request.get('Content-Type'))) {
      throw fleetError(406);
    }
    const [, token] = /^Bearer (.+)$/.exec(request.get('Authorization')) ?? [];
    const claims = account.verify('access', token);
    if (!claims) {
      throw fleetError(401);
    }
    if (request.params.region !== account.region) {
      throw fleetError(
        421,
        `user out of region, use base URL: ${regionUrl(request, account.region)}, see https://developer.tesla.com/docs/fleet-api#regional-requirements`,
      );
    }
    request.scopes = account.stillGranted(claims.scp);
    if (!request.scopes.includes('vehicle_device_data')) {
      throw fleetError(403);
    }
    return true;
  }
}
