import { isIP } from 'node:net';
import { ForbiddenException, Injectable } from '@nestjs/common';

/** Admits the stand-in's own pages and programs on this machine, but no other website. */
@Injectable()
export class OwnPagesGuard {
  canActivate(context) {
    const request = context.switchToHttp().getRequest();
    const ownOrigin = `${request.protocol}://${request.host}`;
    // A website can point its own name at this machine, and would then pass as the same origin.
    const isOwnName =
      request.hostname === 'localhost' || isIP(request.hostname);
    if (!isOwnName || (request.get('Origin') ?? ownOrigin) !== ownOrigin) {
      throw new ForbiddenException('Other websites cannot use the stand-in.');
    }
    return true;
  }
}
