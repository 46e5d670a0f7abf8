import { setTimeout as delay } from 'node:timers/promises';
import {
  applyDecorators,
  Dependencies,
  HttpCode,
  Injectable,
  SetMetadata,
  UseGuards,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { World } from '../world';
import { fleetError, tokenError } from './errors';
import { WireReply } from './wireReply';

const KIND = Symbol('kind of call');

function replyOf({ kind, status = 503, body, headers }) {
  const usual = kind === 'token' ? tokenError(status) : fleetError(status);
  return new WireReply(status, body ?? usual.body, headers);
}

@Injectable()
@Dependencies(World, Reflector)
class CallGuard {
  constructor(world, reflector) {
    this.world = world;
    this.reflector = reflector;
  }

  async canActivate(context) {
    const [request, response] = context.getArgs();
    const { fleet, log, faults } = this.world;
    const row = log.open({
      kind: this.reflector.get(KIND, context.getHandler()),
      vin: fleet.find(request.params.tag)?.profile.vin ?? null,
      method: request.method,
      path: request.path,
      endpoints: request.query.endpoints,
    });
    response.on('finish', () => {
      row.status = response.statusCode;
    });

    const fault = faults.take(row);
    if (fault?.delayMs) {
      await delay(fault.delayMs, null, { ref: false });
    }
    if (fault?.drop) {
      request.socket.destroy();
    }
    if (fault?.drop || fault?.status) {
      throw replyOf(fault);
    }
    return true;
  }
}

/** Marks a route as one of the car maker's: it is logged, and faults can be injected into it. */
export const Call = (kind, ...laterGuards) =>
  applyDecorators(
    SetMetadata(KIND, kind),
    UseGuards(CallGuard, ...laterGuards),
    HttpCode(200),
  );
