import { Catch, Logger } from '@nestjs/common';
import { BrokerFailure } from './brokerFailure';

// Nest's and the body parser's own errors quote the request, so only their status is kept.
const CODE_BY_STATUS = {
  400: 'bad_request',
  404: 'not_found',
  413: 'too_large',
  415: 'bad_request',
  429: 'rate_limited',
};

const stackFrames = error => error.stack?.match(/^ +at .*$/gm)?.join('\n');

@Catch()
export class FailureFilter {
  logger = new Logger('Broker');

  catch(error, host) {
    const { status, code, message, retryAfterS, upstreamStatus } =
      error instanceof BrokerFailure
        ? error
        : new BrokerFailure(CODE_BY_STATUS[error.status] ?? 'internal');

    if (code === 'internal') {
      this.logger.error(error.name, stackFrames(error));
    } else if (status >= 500) {
      this.logger.warn(message);
    }

    const response = host.switchToHttp().getResponse();
    if (retryAfterS) {
      response.set('Retry-After', String(retryAfterS));
    }
    response.status(status).json({ error: code, message, upstreamStatus });
  }
}
