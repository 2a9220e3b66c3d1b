import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { RequestHandler } from 'express';
import { AppModule } from '../app.module';
import type { Clock } from '../common/clock';
import { DtoPipe } from '../common/input';
import { Scheduler } from '../common/scheduler';
import type { Settings } from '../common/settings';
import type { Core } from '../database/core.module';
import { ErrorFilter } from './error.filter';
import { HttpAdapter } from './http-adapter';
import { readJsonBodies } from './json-bodies';
import { serveApiDocs } from './openapi';
import { requestLog } from './request-log';
import { securityHeaders } from './security-headers';
import { serveWebApp } from './web-app';

function defaultHeaders(clock: Clock): RequestHandler {
  return (_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    // The app's countdowns follow this, so it must be the clock that holds expire by.
    response.setHeader('Date', clock.now().toUTCString());
    next();
  };
}

export async function createApp(core: Core): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.of(core),
    new HttpAdapter(),
    {
      logger: ['error', 'fatal'],
      abortOnError: false,
      bodyParser: false,
      rawBody: true,
    },
  );
  app
    .set('trust proxy', core.settings.trustedProxies)
    .set('etag', false)
    .disable('x-powered-by');
  app.use(
    requestLog,
    securityHeaders(core.settings),
    defaultHeaders(core.clock),
    // A reply this small arrives in one round trip as it is.
    compression({ threshold: '8kb' }),
  );
  serveWebApp(app);
  serveApiDocs(app);
  readJsonBodies(app);
  app.useBodyParser('urlencoded', { limit: '20kb', extended: false });
  app.useGlobalPipes(new DtoPipe()).useGlobalFilters(new ErrorFilter());
  return app;
}

export async function beginServing(
  app: NestExpressApplication,
  { port, host }: Settings,
): Promise<void> {
  await app.listen(port, host);
  app.get(Scheduler).start();
}
