import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { RequestHandler } from 'express';
import { AppModule } from '../app.module';
import { Clock } from '../common/clock';
import { DtoPipe } from '../common/input';
import { log } from '../common/log';
import { Scheduler } from '../common/scheduler';
import type { Settings } from '../common/settings';
import type { Core } from '../database/core.module';
import { openDatabase, type DatabaseLocation } from '../database/open-database';
import { ErrorFilter } from './error.filter';
import { serveApiDocs } from './openapi';
import { requestLog } from './request-log';
import { requireFreePort } from './require-free-port';
import { securityHeaders } from './security-headers';
import { serveWebApp } from './web-app';

const MAX_BODY = '2mb';

export interface StartOptions {
  clock?: Clock;
  /** Runs on the migrated database before the first request. */
  prepare?: (app: NestExpressApplication) => Promise<void>;
}

export interface RunningServer {
  app: NestExpressApplication;
  settings: Settings;
  /** Finishes the requests and jobs under way, then closes the database. */
  close: () => Promise<void>;
}

function defaultHeaders(clock: Clock): RequestHandler {
  return (_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    // The app's countdowns follow this, so it must be the clock that holds expire by.
    response.setHeader('Date', clock.now().toUTCString());
    next();
  };
}

async function createApp(core: Core): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.of(core),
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
    compression(),
  );
  serveWebApp(app);
  serveApiDocs(app);
  app.useBodyParser('json', { limit: MAX_BODY });
  app.useBodyParser('urlencoded', { limit: '20kb', extended: false });
  app.useGlobalPipes(new DtoPipe()).useGlobalFilters(new ErrorFilter());
  return app;
}

export async function startServer(
  settings: Settings,
  { clock = new Clock(), prepare }: StartOptions = {},
): Promise<RunningServer> {
  log.level = settings.logLevel;
  await requireFreePort(settings);
  const database = await openDatabase(settings as DatabaseLocation);
  let app: NestExpressApplication | undefined;
  const close = async (): Promise<void> => {
    await app?.close();
    await database.close();
  };
  try {
    await database.migrate();
    app = await createApp({ settings, clock, database });
    await app.init();
    await prepare?.(app);
    await app.listen(settings.port, settings.host);
    app.get(Scheduler).start();
    return { app, settings, close };
  } catch (error) {
    await close();
    throw error;
  }
}
