import { NestFactory } from '@nestjs/core';
import { BrokerModule } from './broker.module';
import { FailureFilter } from './failures/failure.filter';

const BODY_LIMIT = '8kb';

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
    .useBodyParser('json', { limit: BODY_LIMIT, inflate: false })
    .useGlobalFilters(new FailureFilter())
    .init();
}
