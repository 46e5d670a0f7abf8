import { NestFactory } from '@nestjs/core';
import { BrokerModule } from './broker.module';
import { FailureFilter } from './failures/failure.filter';

const isContainer = value => typeof value === 'object' && value !== null;

// Validation recurses, and even a small body can nest deeply enough to overflow the stack.
function refuseNesting(key, value) {
  if (isContainer(value) && Object.values(value).some(isContainer)) {
    throw new SyntaxError('The body is nested.');
  }
  return value;
}

const BODY_RULES = { limit: '8kb', inflate: false, reviver: refuseNesting };

/** The broker as an initialised Nest application that is not yet listening. See settings.js for `settings`. */
export async function createBroker(settings, logger = ['warn', 'error']) {
  const broker = await NestFactory.create(BrokerModule.with(settings), {
    bodyParser: false,
    logger,
  });
  broker
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', settings.proxyHops);
  return broker
    .use((request, response, next) => {
      response.set('Cache-Control', 'no-store');
      next();
    })
    .useBodyParser('json', BODY_RULES)
    .useGlobalFilters(new FailureFilter())
    .init();
}
